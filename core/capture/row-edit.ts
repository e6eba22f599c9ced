import * as z from 'zod/mini';
import { readItemSchema } from '../model/reading';

/** Ties an edit to a preview row's words, so that it can follow them as the text changes. */
const anchorSchema = z.object({
  span: z.object({ start: z.int(), end: z.int() }),
  /** Whether other items share those words, as in a repeat, and which of that day's this one is. */
  isShared: z.boolean(),
  nth: z.int(),
  /** The row before any edit. A leftover has none. */
  asRead: z.optional(
    z.object({ words: z.string(), date: readItemSchema.shape.date, start: readItemSchema.shape.start }),
  ),
});

export const rowEditSchema = z.object({
  ...anchorSchema.shape,
  patch: z.partial(z.omit(readItemSchema, { source: true })),
  included: z.optional(z.boolean()),
});

export type RowAnchor = z.infer<typeof anchorSchema>;
export type RowEdit = z.infer<typeof rowEditSchema>;
export type RowChange = Partial<Pick<RowEdit, 'patch' | 'included'>>;

export function leftoverAnchor(span: RowAnchor['span']): RowAnchor {
  return { span, isShared: false, nth: 0 };
}

export function editAt(edits: readonly RowEdit[], { span, isShared, nth, asRead }: RowAnchor): RowEdit | undefined {
  return edits.find(
    (edit) =>
      edit.span.start < span.end &&
      edit.span.end > span.start &&
      (!(isShared || edit.isShared) || (edit.nth === nth && edit.asRead?.date === asRead?.date)),
  );
}

/** A day or time that was retyped after the edit is the user's last word. */
export function standingPatch({ patch, asRead: then }: RowEdit, { asRead: now }: RowAnchor): RowEdit['patch'] {
  const retyped =
    then?.words === now?.words ? [] : (['date', 'start'] as const).filter((field) => then?.[field] !== now?.[field]);
  if (retyped.length === 0) return patch;
  const outdated: string[] = [...retyped, 'doubts', 'timeWords'];
  return Object.fromEntries(Object.entries(patch).filter(([field]) => !outdated.includes(field)));
}
