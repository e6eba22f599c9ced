import { createInterface } from 'node:readline';
import * as z from 'zod/mini';
import type { Reading, ReadingContext, ReadItem } from '../core/model/reading';
import { toInstant } from '../core/time/zone';
import { listReading } from './listed-items';

const caseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.optional(z.string()),
  file: z.optional(z.string()),
  now: z.string(),
  tz: z.string(),
  locale: z.string(),
});

/** What a case gives to read: `text`, or the path of a photo in `file`. */
export type CaseInput = Pick<z.infer<typeof caseSchema>, 'text' | 'file'>;

export type CaseReader = (input: CaseInput, context: ReadingContext) => Reading | Promise<Reading | ReadItem[]>;

const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 });

/** `now` is wall-clock time in the zone, as `2027-01-07T10:00`. */
export function contextAt(now: string, zone: string, locale: string): ReadingContext {
  if (!wallTimeSchema.safeParse(now).success) throw new Error(`"${now}" is not a time like 2027-01-07T10:00.`);
  return { now: toInstant(now.slice(0, 10), now.slice(11, 16), zone), zone, locale };
}

/** Answers each JSON case on standard input with one line of `{ id, items, maybes }`. */
export async function answerCases(read: CaseReader): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    const { id, now, tz, locale, ...input } = caseSchema.parse(JSON.parse(line));
    const context = contextAt(now, tz, locale);
    const got = await read(input, context);
    console.log(JSON.stringify({ id, ...listReading(Array.isArray(got) ? { items: got, maybes: [] } : got, context) }));
  }
}
