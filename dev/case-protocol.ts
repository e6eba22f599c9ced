import { createInterface } from 'node:readline';
import * as z from 'zod/mini';
import type { ReadingContext, ReadItem } from '../core/model/reading';
import { toInstant } from '../core/time/zone';
import { listItems } from './listed-items';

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

export type CaseReader = (input: CaseInput, context: ReadingContext) => ReadItem[] | Promise<ReadItem[]>;

const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 });

/** `now` is wall-clock time in the zone, as `2027-01-07T10:00`. */
export function contextAt(now: string, zone: string, locale: string): ReadingContext {
  if (!wallTimeSchema.safeParse(now).success) throw new Error(`"${now}" is not a time like 2027-01-07T10:00.`);
  return { now: toInstant(now.slice(0, 10), now.slice(11, 16), zone), zone, locale };
}

/** Answers each JSON case on standard input with one line of `{ id, items }`. */
export async function answerCases(read: CaseReader): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    const { id, now, tz, locale, ...input } = caseSchema.parse(JSON.parse(line));
    const context = contextAt(now, tz, locale);
    console.log(JSON.stringify({ id, items: listItems(await read(input, context), context) }));
  }
}
