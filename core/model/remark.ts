import * as z from 'zod/mini';
import { clockSchema, daySchema, textSpanSchema } from './fields';
import { itemSchema, prepSchema } from './records';

/** What a clause's words say of whatever it is about. The reader's `cues.ts` spells out each. */
export const CUES = [
  ...(['off', 'ordered', 'dropped', 'none', 'not', 'unable', 'excuse', 'shut', 'ending', 'last', 'afterThat'] as const),
  ...(['moved', 'instead', 'relative', 'proposed', 'early', 'sameTime', 'settled', 'length', 'bring'] as const),
  ...(['onward', 'once', 'every', 'list'] as const),
  ...([
    'same',
    'stands',
    'back',
    'denied',
    'refused',
    'if',
    'supposed',
    'past',
    'asked',
    'agreed',
    'booked',
    'extra',
    'sorry',
  ] as const),
];

const remarkTimeSchema = z.object({
  date: z.nullable(daySchema),
  /** The end of a range, a week or a month. */
  lastDay: z.nullable(daySchema),
  /** How its day is written. A weekday could be in another week, and `weekly from` has a first day. */
  form: z.nullable(z.enum(['date', 'near', 'weekday', 'next weekday', 'weekly', 'weekly from', 'week', 'month'])),
  start: z.nullable(clockSchema),
  /** From words such as "morning" and "tonight". */
  half: z.nullable(z.enum(['am', 'pm'])),
  /** The text leaves am or pm open. */
  isGuessed: z.boolean(),
  durationMin: itemSchema.shape.durationMin,
  role: z.nullable(z.enum(['old', 'new', 'from', 'after', 'until', 'back', 'same'])),
  /** The word before it and the word after, where they are small ones. */
  lead: z.string(),
  trail: z.string(),
});

/** A clause, with all that could make it a change to something planned. Only the plan can tell whether it is one. */
export const remarkSchema = z.object({
  /** Its sentence's number. */
  sentence: z.int(),
  /** The first thing that it names, in its own words. */
  subject: z.string(),
  /** Its words for things that happen, such as "lesson". */
  occasions: z.array(z.string()),
  /** Whom it says that the thing is for, or with. */
  people: z.array(z.string()),
  /** Who can't come, where it names someone. */
  absentee: z.string(),
  /** The hashes of its stems, with a stand-in for each name, occasion, number and date. */
  words: z.array(z.int()),
  /** Who wrote it, where a chat or mail says. */
  speaker: z.string(),
  cues: z.array(z.enum(CUES)),
  times: z.array(remarkTimeSchema),
  /** "An hour earlier", "put back a week". */
  laterByMin: z.optional(z.int()),
  /** "The next two weeks", "three more lessons". */
  weeks: z.optional(z.int()),
  prep: z.array(prepSchema.shape.text),
  /** It is in an older mail that the text quotes. */
  isQuoted: z.boolean(),
  source: z.tuple([textSpanSchema]),
});

export type Cue = (typeof CUES)[number];
export type RemarkTime = z.infer<typeof remarkTimeSchema>;
export type Remark = z.infer<typeof remarkSchema>;

export const says = ({ cues }: Remark, ...wanted: Cue[]): boolean => wanted.some((cue) => cues.includes(cue));
