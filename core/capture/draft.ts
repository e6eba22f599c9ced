import * as z from 'zod/mini';
import { type Reading, readingSchema, type TextSpan } from '../model/reading';
import { captureSchema } from '../model/records';
import { followSpan, replacedSpan } from './follow-span';
import { editAt, type RowAnchor, type RowChange, rowEditSchema, standingPatch } from './row-edit';

/** A reading made elsewhere. It stands for as long as its text is in the draft unchanged. */
const suppliedReadingSchema = z.object({
  text: z.string(),
  reading: readingSchema,
  parser: captureSchema.shape.parser,
});

export const draftSchema = z.object({
  text: z.string(),
  source: z.enum(['typed', 'voice', 'photo']),
  edits: z.array(rowEditSchema),
  supplied: z.nullable(suppliedReadingSchema),
});

export type SuppliedReading = z.infer<typeof suppliedReadingSchema>;
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', source: 'typed', edits: [], supplied: null };

export function joinParagraphs(first: string, second: string): string {
  if (!first.trim()) return second;
  return second.trim() ? `${first}\n\n${second}` : first;
}

/** `offset` is where the second reading's text starts within the first's. */
export function joinReadings(first: Reading, second: Reading, offset: number): Reading {
  const shift = ({ start, end }: TextSpan): TextSpan => ({ start: start + offset, end: end + offset });
  const shifted = <T extends { source: TextSpan[] }>(entry: T): T => ({ ...entry, source: entry.source.map(shift) });
  return {
    items: [...first.items, ...second.items.map(shifted)],
    maybes: [...first.maybes, ...second.maybes.map(shifted)],
    changes: [...first.changes, ...second.changes.map(shifted)],
    questions: [...first.questions, ...second.questions.map(shifted)],
    times: [...first.times, ...second.times.map((time) => ({ ...time, words: shift(time.words) }))],
    leftovers: [...first.leftovers, ...second.leftovers.map(shift)],
  };
}

/** Puts a photo's text under whatever is in the box. A letter's second page joins the reading of its first. */
export function withPhotoReading(draft: Draft, photo: SuppliedReading): Draft {
  const next: Draft = { ...draft, text: joinParagraphs(draft.text, photo.text), source: 'photo', supplied: photo };
  if (draft.source !== 'photo' || !draft.supplied) return next;
  const text = joinParagraphs(draft.supplied.text, photo.text);
  const reading = joinReadings(draft.supplied.reading, photo.reading, text.length - photo.text.length);
  // Past a capture's limits, the stored draft could not be opened again.
  return readingSchema.safeParse(reading).success ? { ...next, supplied: { ...photo, text, reading } } : next;
}

export function withText(draft: Draft, text: string): Draft {
  if (!text.trim()) return { ...EMPTY_DRAFT, text };
  if (draft.edits.length === 0) return { ...draft, text };
  const replaced = replacedSpan(draft.text, text);
  const edits = draft.edits.flatMap((edit) => {
    const span = followSpan(edit.span, draft.text, text, replaced);
    return span ? [{ ...edit, span }] : [];
  });
  return { ...draft, text, edits };
}

export function withRowEdit(draft: Draft, anchor: RowAnchor, change: RowChange): Draft {
  const earlier = editAt(draft.edits, anchor);
  const edit = {
    ...anchor,
    included: change.included ?? earlier?.included,
    patch: { ...(earlier && standingPatch(earlier, anchor)), ...change.patch },
  };
  return { ...draft, edits: [...draft.edits.filter((other) => other !== earlier), edit] };
}
