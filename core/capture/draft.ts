import * as z from 'zod/mini';
import { readingSchema } from '../model/reading';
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
