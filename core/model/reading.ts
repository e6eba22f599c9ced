import * as z from 'zod/mini';
import type { Instant, Zone } from '../time/zone';
import { clockSchema, daySchema, ruleSchema, textOf, textSpanSchema, zoneSchema } from './fields';
import { LIMITS } from './limits';
import { itemSchema, prepSchema } from './records';
import { remarkSchema } from './remark';

export interface ReadingContext {
  now: Instant;
  zone: Zone;
  /** A BCP 47 tag; its region decides the order of 3/4. */
  locale: string;
}

const { title, kind, durationMin, span, timeWords, place, notes, link, uid } = itemSchema.shape;

/** A day and a wall-clock start in the reader's zone. */
const slotSchema = z.object({ date: daySchema, start: z.nullable(clockSchema) });

const doubtSchema = z.object({
  kind: textOf(1, 40),
  /** One short sentence for the user on what was unclear. */
  reason: textOf(1, 200),
  /** The other reading, which one tap takes; null where there is nothing to offer. */
  other: z.nullable(slotSchema),
});

/** How one occurrence differs from its series. `day` is the one that the rule gave it. */
const readOccurrenceSchema = z.object({
  day: daySchema,
  ...slotSchema.shape,
  title,
  durationMin,
  allDay: z.boolean(),
  span,
  place,
  link,
  notes,
});

const readRepeatSchema = z.object({
  rule: ruleSchema,
  /** The zone whose days and clock it keeps. Null for the reader's own. */
  zone: z.nullable(zoneSchema),
  skipped: z.array(daySchema),
  changed: z.optional(z.array(readOccurrenceSchema)),
});

/** One thing, a span or a series. Its slot is its first day. */
export const readItemSchema = z.object({
  ...slotSchema.shape,
  title,
  /** The runners-up, likeliest first. */
  otherTitles: z.array(title).check(z.maxLength(3)),
  kind,
  durationMin,
  allDay: z.boolean(),
  /** Its start is when it is due, and takes no time. */
  isDeadline: z.optional(z.boolean()),
  span,
  repeat: z.nullable(readRepeatSchema),
  timeWords,
  place,
  link,
  /** Details worth keeping, such as a reference, passcode or phone number, a line each. */
  notes,
  prep: z.array(prepSchema.shape.text),
  /** Whose action it is, where minutes name someone. */
  owner: z.nullable(textOf(1, 60)),
  uid,
  doubts: z.array(doubtSchema),
  /** The sentences or lines that it came from, in text order. */
  source: z.array(textSpanSchema).check(z.minLength(1)),
});

/** What the text says has become of something that may be in the plan. */
const readChangeSchema = z.object({
  kind: z.enum(['moved', 'cancelled', 'amended']),
  /** The text's own name for it, which need not be the plan's. */
  title: z.nullable(title),
  uid,
  /** When it was to be, as far as the text says. */
  was: z.partial(z.object({ date: daySchema, lastDay: daySchema, start: clockSchema })),
  /** How much of a series is meant, where the text says. */
  reach: z.nullable(z.enum(['one', 'following', 'all'])),
  /** Only what the text states. */
  becomes: z.partial(readItemSchema),
  source: readItemSchema.shape.source,
});

/** A day, a time or both, wherever the text gives one. */
const readTimeSchema = z.object({
  words: textSpanSchema,
  date: z.nullable(daySchema),
  start: z.nullable(clockSchema),
  durationMin,
});

/** The text asks when the user is free. */
const readQuestionSchema = z.object({
  title,
  durationMin,
  /** Each is an offered start, or with `until`, a stretch of the day to find a gap in. */
  choices: z.array(z.object({ date: daySchema, start: clockSchema, until: z.nullable(clockSchema) })),
  source: readItemSchema.shape.source,
});

export const readingSchema = z.object({
  /** What the text adds to an empty plan. Something moved is here too, at its new time. */
  items: z.array(readItemSchema).check(z.maxLength(LIMITS.captureItems)),
  /** Plausible but left out, likeliest first. */
  maybes: z.array(readItemSchema),
  changes: z.array(readChangeSchema),
  remarks: z._default(z.array(remarkSchema), []),
  questions: z.array(readQuestionSchema),
  /** In text order. */
  times: z.array(readTimeSchema),
  /** Text that gave nothing, a sentence or line each. */
  leftovers: z.array(textSpanSchema),
});

export type TextSpan = z.infer<typeof textSpanSchema>;
export type Doubt = z.infer<typeof doubtSchema>;
export type ReadItem = z.infer<typeof readItemSchema>;
export type ReadOccurrence = z.infer<typeof readOccurrenceSchema>;
export type ReadChange = z.infer<typeof readChangeSchema>;
export type ReadTime = z.infer<typeof readTimeSchema>;
export type ReadQuestion = z.infer<typeof readQuestionSchema>;
export type Reading = z.infer<typeof readingSchema>;

export type ReadingLimit = 'captureChars' | 'captureItems';

export const CALENDAR_FAULTS = ['calendar-damaged', 'calendar-rule', 'calendar-empty'] as const;
export type CalendarFault = (typeof CALENDAR_FAULTS)[number];

/** Past a limit nothing is read, and the limit is named. */
export type ReadingResult = { ok: true; reading: Reading } | { ok: false; limit: ReadingLimit };

/** A text may be a calendar file, and so be refused for a fault in that. */
export type TextResult = ReadingResult | { ok: false; limit: CalendarFault };

export const EMPTY_READING: Reading = {
  items: [],
  maybes: [],
  changes: [],
  remarks: [],
  questions: [],
  times: [],
  leftovers: [],
};

export function newReadItem(seed: Pick<ReadItem, 'title' | 'date' | 'source'> & Partial<ReadItem>): ReadItem {
  return {
    otherTitles: [],
    kind: seed.start || seed.allDay ? 'event' : 'task',
    start: null,
    durationMin: null,
    allDay: false,
    span: null,
    repeat: null,
    timeWords: null,
    place: null,
    link: null,
    notes: null,
    prep: [],
    owner: null,
    uid: null,
    doubts: [],
    ...seed,
  };
}
