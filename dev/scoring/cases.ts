import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod/mini';

export const CORPUS = join(__dirname, '../../corpus');

const keysSchema = z.nullish(z.union([z.string(), z.array(z.string())]));
/** Some words of the text, and which of their occurrences. */
const quoteSchema = z.nullish(z.tuple([z.string(), z.number()]));

const labelSchema = z.object({
  title: z.string(),
  keys: z.array(z.string()),
  date: z.string(),
  start: z.nullish(z.string()),
  durationMin: z.nullish(z.number()),
  allDay: z.optional(z.boolean()),
  prep: z.optional(z.array(z.string())),
  optional: z.optional(z.boolean()),
  task: z.nullish(z.boolean()),
  place: keysSchema,
  link: keysSchema,
  quotes: z.nullish(z.object({ title: quoteSchema, day: quoteSchema, time: quoteSchema })),
});

export const caseSchema = z.object({
  id: z.string(),
  kind: z.string(),
  now: z.string(),
  tz: z.string(),
  locale: z.string(),
  text: z.string(),
  items: z.array(labelSchema),
});

export type Label = z.infer<typeof labelSchema>;
export type LabelledCase = z.infer<typeof caseSchema>;

export function recordsIn(path: string): unknown[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}

export const casesIn = (path: string): LabelledCase[] => recordsIn(path).map((one) => caseSchema.parse(one));

export function corpusCases(): LabelledCase[] {
  const files = readdirSync(CORPUS).filter((name) => name.endsWith('.jsonl'));
  return files.sort().flatMap((name) => casesIn(join(CORPUS, name)));
}

/** A case that tests insist on. */
export const mustBeRight = ({ kind }: LabelledCase): boolean => ['fault', 'report', 'example'].includes(kind);

export function isHeldOut(labelled: LabelledCase): boolean {
  return labelled.id.endsWith('0') && !mustBeRight(labelled);
}
