import * as z from 'zod/mini';
import { changedFields } from '../../model/changed-fields';
import { idSchema } from '../../model/fields';
import { type ReadItem, readItemSchema } from '../../model/reading';
import { itemSchema } from '../../model/records';
import { touches } from '../spans';

/** The box may hold more than can be read. */
export const draftSpanSchema = z.object({ start: z.int(), end: z.int() });

export const reachSchema = z.enum(['one', 'following', 'all']);

const patchSchema = z.partial(z.omit(readItemSchema, { source: true }));

/** Ties an edit to a row's words, so that it can follow them as the text changes. */
const anchorSchema = z.object({
  span: draftSpanSchema,
  role: z.enum(['item', 'change', 'pick', 'question']),
  /** Whether other rows share those words, and which of that day's this one is. */
  isShared: z.boolean(),
  nth: z.int(),
  /** A fingerprint of the words, and what was read from them before any edit. */
  words: z.string(),
  asRead: patchSchema,
});

const choicesSchema = z.partial(
  z.object({
    patch: patchSchema,
    included: z.boolean(),
    /** The planned item that the row is about, or null to make it a new one. */
    targetId: z.nullable(idSchema),
    reach: reachSchema,
    /** In place of a new item's defaults. */
    own: z.pick(itemSchema, { reminderOffsetMin: true, targetCalendarId: true }),
  }),
);

export const rowEditSchema = z.object({ ...anchorSchema.shape, ...choicesSchema.shape });

export type RowPatch = z.infer<typeof patchSchema>;
export type RowAnchor = z.infer<typeof anchorSchema>;
export type RowChange = z.infer<typeof choicesSchema>;
export type RowEdit = z.infer<typeof rowEditSchema>;
export type RowChanges = readonly (readonly [RowAnchor, RowChange])[];

export function editAt(edits: Iterable<RowEdit>, anchor: RowAnchor): RowEdit | undefined {
  for (const edit of edits) {
    if (edit.role !== anchor.role || !touches(edit.span, anchor.span)) continue;
    if (!(anchor.isShared || edit.isShared)) return edit;
    if (edit.nth === anchor.nth && edit.asRead.date === anchor.asRead.date) return edit;
  }
  return undefined;
}

const only = (fields: RowPatch, isWanted: (field: string) => boolean): RowPatch =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => isWanted(field)));

/** What is no longer known to be wanted once a field is retyped. */
const DEPENDENTS: Record<string, (keyof ReadItem)[]> = {
  date: ['doubts', 'timeWords', 'span'],
  start: ['doubts', 'timeWords', 'allDay', 'span'],
};

/** What was retyped after an edit is the user's last word. The rest of the edit stands. */
export function standingPatch({ patch = {}, words, asRead }: RowEdit, now: RowAnchor): RowPatch {
  if (words === now.words) return patch;
  const retyped = Object.keys(changedFields(now.asRead, asRead));
  const outdated = retyped.flatMap((field) => [field, ...(DEPENDENTS[field] ?? [])]);
  return only(patch, (field) => !outdated.includes(field));
}

export function withEdits(edits: readonly RowEdit[], changes: RowChanges): RowEdit[] {
  const others = new Set(edits);
  const newer = changes.map(([anchor, change]) => {
    const earlier = editAt(others, anchor);
    if (earlier) others.delete(earlier);
    const patch = { ...(earlier && standingPatch(earlier, anchor)), ...change.patch };
    const asRead = only(anchor.asRead, (field) => field in patch || field in DEPENDENTS);
    return { ...earlier, ...anchor, ...change, patch, asRead };
  });
  return [...others, ...newer];
}
