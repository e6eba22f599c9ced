import * as z from 'zod/mini';
import type { Instant, Zone } from '../time/zone';
import { clockSchema, daySchema, intOf, textOf } from './fields';
import { LIMITS } from './limits';
import { itemSchema, prepSchema } from './records';

export interface ReadingContext {
  now: Instant;
  zone: Zone;
  /** A BCP 47 tag; it decides the order of 3/4. */
  locale: string;
}

/** Offsets into the text that was read; `end` is exclusive. */
const spanSchema = z.object({ start: intOf(0, LIMITS.captureChars), end: intOf(0, LIMITS.captureChars) });

/** A day and a wall-clock start in the reader's zone. */
const slotSchema = z.object({ date: daySchema, start: z.nullable(clockSchema) });

const doubtSchema = z.object({
  kind: textOf(1, 40),
  /** One short sentence for the user on what was unclear. */
  reason: textOf(1, 200),
  /** The other reading, which one tap takes; null where there is nothing to offer. */
  other: z.nullable(slotSchema),
});

export const readItemSchema = z.object({
  ...slotSchema.shape,
  title: itemSchema.shape.title,
  durationMin: itemSchema.shape.durationMin,
  allDay: z.boolean(),
  timeWords: itemSchema.shape.timeWords,
  link: itemSchema.shape.link,
  prep: z.array(prepSchema.shape.text),
  doubts: z.array(doubtSchema),
  /** The words that it came from, in text order. Occurrences of a repeat share them. */
  source: z.array(spanSchema).check(z.minLength(1)),
});

export const readingSchema = z.object({
  items: z.array(readItemSchema).check(z.maxLength(LIMITS.captureItems)),
  /** Text that gave no item, a sentence or line each. */
  leftovers: z.array(spanSchema),
});

export type TextSpan = z.infer<typeof spanSchema>;
export type Doubt = z.infer<typeof doubtSchema>;
export type ReadItem = z.infer<typeof readItemSchema>;
export type Reading = z.infer<typeof readingSchema>;

/** Past a limit nothing is read, and the limit is named. */
export type ReadingResult = { ok: true; reading: Reading } | { ok: false; limit: 'captureChars' | 'captureItems' };
