import * as z from 'zod/mini';
import { isCalendarText } from '../../ics/calendar-text';
import { instantSchema } from '../../model/fields';
import type { Page } from '../../model/page';
import { type Reading, readingSchema } from '../../model/reading';
import { captureSchema } from '../../model/records';
import { shifted } from '../../model/spans';
import { dayOf, type Instant, type Zone } from '../../time/zone';
import { followSpan, keptParts, retypingOf } from './follow-span';
import { draftPageSchema, followPage } from './pages';
import { draftSpanSchema, rowEditSchema } from './row-edit';

/** A keyboard can put in a whole word at once. */
const MAX_KEYSTROKE_CHARS = 20;

/** A reading made elsewhere. It stands for as long as its text is in the draft unchanged. */
const suppliedReadingSchema = z.object({
  text: z.string(),
  reading: readingSchema,
  parser: captureSchema.shape.parser,
});

/** Words that the user made an item of, and the day or time in them that was tapped. */
const pickSchema = z.object({ span: draftSpanSchema, time: z.nullable(draftSpanSchema) });

export const draftSchema = z.object({
  text: z.string(),
  source: z.enum(['typed', 'voice', 'photo', 'share']),
  /** When the text last changed, and the stretches of it from before that day. "Tomorrow" counts from these. */
  writtenAt: z.nullable(instantSchema),
  older: z.array(z.object({ ...draftSpanSchema.shape, at: instantSchema })),
  edits: z.array(rowEditSchema),
  picks: z.array(pickSchema),
  pages: z.array(draftPageSchema),
  supplied: z.nullable(suppliedReadingSchema),
});

export type SuppliedReading = z.infer<typeof suppliedReadingSchema>;
export type WordsPick = z.infer<typeof pickSchema>;
export type Draft = z.infer<typeof draftSchema>;

export interface Moment {
  now: Instant;
  zone: Zone;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  source: 'typed',
  writtenAt: null,
  older: [],
  edits: [],
  picks: [],
  pages: [],
  supplied: null,
};

/** The text of a photo, a share or a calendar file never syncs. */
export function staysOnDevice({ source, text }: Draft): boolean {
  return source === 'photo' || source === 'share' || isCalendarText(text);
}

export function joinParagraphs(first: string, second: string): string {
  if (!first.trim()) return second;
  return second.trim() ? `${first}\n\n${second}` : first;
}

/** As against a paste, a photo or an undo. */
export function isKeystroke(before: Draft, after: Draft): boolean {
  const { start, end, growth } = retypingOf(before.text, after.text);
  return before.text !== after.text && end - start + Math.max(0, growth) <= MAX_KEYSTROKE_CHARS;
}

/** When each part of the text was written. The first that holds a word counts. */
export function stretchesOf({ text, older, writtenAt }: Draft): Draft['older'] {
  return writtenAt === null ? older : [...older, { start: 0, end: text.length, at: writtenAt }];
}

export function wasWrittenToday({ writtenAt }: Draft, { now, zone }: Moment): boolean {
  return dayOf(writtenAt ?? now, zone) === dayOf(now, zone);
}

/** All that is tied to the draft's words follows them into the new text. */
export function withText(draft: Draft, text: string, moment: Moment): Draft {
  if (!text.trim()) return { ...EMPTY_DRAFT, text };
  if (text === draft.text) return draft;
  const retyping = retypingOf(draft.text, text);
  const following = <T extends Pick<WordsPick, 'span'>>(tied: T): T[] => {
    const span = followSpan(tied.span, retyping);
    return span ? [{ ...tied, span }] : [];
  };
  const older = wasWrittenToday(draft, moment) ? draft.older : stretchesOf(draft);
  return {
    ...draft,
    text,
    writtenAt: moment.now,
    older: older.flatMap((stretch) => keptParts(stretch, retyping)),
    edits: draft.edits.flatMap(following),
    picks: draft.picks.flatMap(following).map(({ span, time }) => ({ span, time: time && followSpan(time, retyping) })),
    pages: draft.pages.flatMap((page) => followPage(page, retyping)),
  };
}

/** One draft above another, each keeping its corrections and the day that it was written on. */
export function joinDrafts(upper: Draft, lower: Draft): Draft {
  if (!lower.text.trim() || lower.text === upper.text) return upper;
  if (!upper.text.trim()) return lower;
  const text = joinParagraphs(upper.text, lower.text);
  const by = text.length - lower.text.length;
  return {
    text,
    source: staysOnDevice(upper) && !staysOnDevice(lower) ? upper.source : lower.source,
    writtenAt: lower.writtenAt,
    older: [...stretchesOf(upper), ...lower.older.map((stretch) => shifted(stretch, by))],
    edits: [
      ...upper.edits,
      ...lower.edits.map((edit) => ({ ...edit, id: `${edit.id}+${by}`, span: shifted(edit.span, by) })),
    ],
    picks: [
      ...upper.picks,
      ...lower.picks.map(({ span, time }) => ({ span: shifted(span, by), time: time && shifted(time, by) })),
    ],
    pages: [...upper.pages, ...lower.pages.map((page) => shifted(page, by))],
    supplied: lower.supplied ?? upper.supplied,
  };
}

/** Puts a page under whatever is in the box, or in the place of the one with its id. */
export function withPage(draft: Draft, id: string, page: Page, reading: Reading | null, moment: Moment): Draft {
  const { text, lines } = page;
  const old = draft.pages.find((other) => other.id === id);
  const whole = old
    ? draft.text.slice(0, old.start) + text + draft.text.slice(old.end)
    : joinParagraphs(draft.text, text);
  const start = old?.start ?? whole.length - text.length;
  const next = withText({ ...draft, pages: draft.pages.filter((other) => other !== old) }, whole, moment);
  if (!text) return next;
  return { ...next, source: 'photo', pages: [...next.pages, { id, start, end: start + text.length, lines, reading }] };
}
