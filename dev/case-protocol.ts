import { createInterface } from 'node:readline';
import * as z from 'zod/mini';
import type { Reading, ReadingContext } from '../core/model/reading';
import { toInstant } from '../core/time/zone';
import { listReading } from './listed-items';
import { casePlanSchema, planAfter } from './plan-case';

const caseSchema = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.optional(z.string()),
  file: z.optional(z.string()),
  now: z.string(),
  tz: z.string(),
  locale: z.string(),
  plan: z.optional(casePlanSchema),
});

/** What a case gives to read: `text`, or the path of a photo in `file`. */
export type CaseInput = Pick<z.infer<typeof caseSchema>, 'text' | 'file'>;

export type CaseReader = (input: CaseInput, context: ReadingContext) => Reading | Promise<Reading>;

const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 });

/** `now` is wall-clock time in the zone, as `2027-01-07T10:00`. */
export function contextAt(now: string, zone: string, locale: string): ReadingContext {
  if (!wallTimeSchema.safeParse(now).success) throw new Error(`"${now}" is not a time like 2027-01-07T10:00.`);
  return { now: toInstant(now.slice(0, 10), now.slice(11, 16), zone), zone, locale };
}

/** Answers each JSON case on standard input with one line of `{ id, items, maybes }`: for a case with a plan, that plan as changed. */
export async function answerCases(read: CaseReader): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    const { id, now, tz, locale, plan, ...input } = caseSchema.parse(JSON.parse(line));
    const context = contextAt(now, tz, locale);
    const reading = await read(input, context);
    const answer = plan ? planAfter(plan, input.text ?? '', reading, context) : reading;
    console.log(JSON.stringify({ id, ...listReading(answer, context) }));
  }
}
