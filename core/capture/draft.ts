import * as z from 'zod/mini';
import { readingSchema, readItemSchema, type TextSpan } from '../model/reading';
import { captureSchema } from '../model/records';

/** What the user changed on one preview row. It is tied to the row's words, and follows them as the text changes. */
const rowEditSchema = z.object({
  span: z.object({ start: z.int(), end: z.int() }),
  /** Which of the items that share those words, as in a repeat. */
  nth: z.int(),
  patch: z.partial(z.omit(readItemSchema, { source: true })),
  included: z.optional(z.boolean()),
});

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

export type RowEdit = z.infer<typeof rowEditSchema>;
export type SuppliedReading = z.infer<typeof suppliedReadingSchema>;
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', source: 'typed', edits: [], supplied: null };

export function joinParagraphs(first: string, second: string): string {
  if (!first.trim()) return second;
  return second.trim() ? `${first}\n\n${second}` : first;
}

/** The one stretch of `before` that was replaced to give `after`. */
function replacedSpan(before: string, after: string): TextSpan {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start += 1;
  let kept = 0;
  while (kept < shorter && before[before.length - 1 - kept] === after[after.length - 1 - kept]) kept += 1;
  if (start + kept <= shorter) return { start, end: before.length - kept };
  // Repeated words leave a choice of places; a whole line is the likeliest thing to be added or removed.
  const lineStart = start === 0 ? 0 : before.lastIndexOf('\n', start - 1) + 1;
  if (lineStart >= shorter - kept) start = lineStart;
  return { start, end: start + before.length - shorter };
}

function followSpan(span: TextSpan, before: string, after: string, replaced: TextSpan): TextSpan | null {
  const growth = after.length - before.length;
  if (span.end <= replaced.start) return span;
  if (span.start >= replaced.end) return { start: span.start + growth, end: span.end + growth };
  const around = { start: Math.min(span.start, replaced.start), end: Math.max(span.end, replaced.end) + growth };
  const words = before.slice(span.start, span.end);
  const offset = after.slice(around.start, around.end).indexOf(words);
  if (offset >= 0) return { start: around.start + offset, end: around.start + offset + words.length };
  const head = Math.max(0, replaced.start - span.start);
  const tail = Math.max(0, span.end - replaced.end);
  // With most of its words gone, or its first word swapped for another, it is a different thing.
  const isRenamed = head === 0 && replaced.end - span.start >= words.search(/\s|$/);
  if (isRenamed || head + tail < words.length / 2) return null;
  return { start: head > 0 ? span.start : around.end - tail, end: tail > 0 ? around.end : replaced.start };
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

export type RowAnchor = Pick<RowEdit, 'span' | 'nth'>;

export function editAt(edits: readonly RowEdit[], { span, nth }: RowAnchor): RowEdit | undefined {
  return edits.find((edit) => edit.nth === nth && edit.span.start < span.end && edit.span.end > span.start);
}

export function withRowEdit(
  draft: Draft,
  anchor: RowAnchor,
  change: Partial<Pick<RowEdit, 'patch' | 'included'>>,
): Draft {
  const earlier = editAt(draft.edits, anchor);
  const edit = {
    ...anchor,
    included: change.included ?? earlier?.included,
    patch: { ...earlier?.patch, ...change.patch },
  };
  return { ...draft, edits: [...draft.edits.filter((other) => other !== earlier), edit] };
}
