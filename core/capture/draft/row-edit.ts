import * as z from 'zod/mini';
import { changedFields } from '../../model/changed-fields';
import { daySchema, idSchema } from '../../model/fields';
import { type ReadItem, readItemSchema, type TextSpan } from '../../model/reading';
import { itemSchema } from '../../model/records';
import { touches } from '../../model/spans';

/** The box may hold more than can be read. */
export const draftSpanSchema = z.object({ start: z.int(), end: z.int() });

export const reachSchema = z.enum(['one', 'following', 'all']);

const patchSchema = z.partial(z.omit(readItemSchema, { source: true }));

/** Ties an edit to a row's words, so that it can follow them as the text changes. */
const anchorSchema = z.object({
  /** An edited row has its edit's. */
  id: z.string(),
  span: draftSpanSchema,
  role: z.enum(['item', 'change', 'pick', 'question']),
  /** Whether those words give the same title to other rows, as "swimming Mon and Wed" does. */
  isShared: z.boolean(),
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
    /** Format 1 had a row for each day of a repeat. This is the day whose row was edited. */
    day: daySchema,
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

const overlapOf = (left: TextSpan, right: TextSpan): number =>
  (Math.min(left.end, right.end) - Math.max(left.start, right.start)) /
  (Math.max(left.end, right.end) - Math.min(left.start, right.start));

/** How surely an edit was made to a row, or 0 where it can't have been. */
function likenessOf(edit: RowEdit, anchor: RowAnchor): number {
  if (edit.role !== anchor.role || !touches(edit.span, anchor.span)) return 0;
  if (edit.day && anchor.asRead.repeat) return 0;
  const isSameSlot = edit.asRead.date === anchor.asRead.date && edit.asRead.start === anchor.asRead.start;
  if (edit.isShared && !isSameSlot) return 0;
  const likeness =
    overlapOf(edit.span, anchor.span) + Number(isSameSlot) + Number(edit.asRead.title === anchor.asRead.title);
  return likeness > 1 / 2 ? likeness : 0;
}

/** Rows can share words, so each edit goes to the one row that is most like the one it was made to. */
export function editsByAnchor(edits: readonly RowEdit[], anchors: readonly RowAnchor[]): Map<RowAnchor, RowEdit> {
  const pairs = edits.flatMap((edit) =>
    anchors.filter((anchor) => likenessOf(edit, anchor) > 0).map((anchor) => ({ edit, anchor })),
  );
  pairs.sort((left, right) => likenessOf(right.edit, right.anchor) - likenessOf(left.edit, left.anchor));
  const [given, unused] = [new Map<RowAnchor, RowEdit>(), new Set(edits)];
  for (const { edit, anchor } of pairs) if (!given.has(anchor) && unused.delete(edit)) given.set(anchor, edit);
  return given;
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
  const byId = new Map(edits.map((edit) => [edit.id, edit]));
  for (const [anchor, change] of changes) {
    const earlier = byId.get(anchor.id);
    const patch = { ...(earlier && standingPatch(earlier, anchor)), ...change.patch };
    const asRead = only(anchor.asRead, (field) => field in patch || field in DEPENDENTS || field === 'title');
    byId.set(anchor.id, { ...earlier, ...anchor, ...change, patch, asRead });
  }
  return [...byId.values()];
}
