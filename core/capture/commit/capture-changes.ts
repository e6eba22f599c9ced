import { defaultReminderOf } from '../../alerts/default-reminder';
import { type Change, put } from '../../model/change';
import { LIMITS } from '../../model/limits';
import { originalDayOf } from '../../model/occurrence-ids';
import type { Plan } from '../../model/plan';
import type { Item } from '../../model/records';
import { PendingPlan } from '../../series/pending-plan';
import { editThroughout, removeThroughout } from '../../series/pieces';
import { compareDays } from '../../time/day';
import { dayOf, type Instant, type Zone } from '../../time/zone';
import { type Draft, staysOnDevice } from '../draft/draft';
import type { Removal, Update } from '../matching/effects';
import type { Preview, PreviewRow } from '../preview';
import { slotOf, storedItemOf } from '../read-item';
import { type ReceiptLine, receiptOf } from '../receipt';
import { exceptionChanges, itemChanges, prepChanges } from './item-records';
import { fingerprintOfSeries, stepOf, stepsOf } from './steps';

export interface Circumstances {
  /** A share's capture grows each time that more of it is accepted. */
  captureId: string;
  now: Instant;
  zone: Zone;
  targetCalendarId: string | null;
  newId: () => string;
  /** What is added waits in pencil. */
  isProposed?: boolean;
}

export class TooMuchToUndo extends RangeError {}

interface Changing {
  key: string;
  effect: Update | Removal;
}

interface Outcome {
  changes: Change[];
  line: ReceiptLine;
}

function adding(row: PreviewRow, order: number, draft: Draft, plan: Plan, circumstances: Circumstances): Outcome {
  const { captureId, now, zone, targetCalendarId, newId, isProposed } = circumstances;
  const fields = {
    id: newId(),
    captureId,
    status: isProposed ? 'proposal' : 'planned',
    source: draft.source,
    targetCalendarId,
    reminderOffsetMin: defaultReminderOf(row.item, plan.settings, dayOf(now, zone)),
    ...row.own,
    // A millisecond apart, so that untimed items keep the order they were written in.
    createdAt: now + order,
  } as const;
  // Items sync, and some texts must not.
  const item = storedItemOf(row.item, { ...fields, sourceText: staysOnDevice(draft) ? null : row.words }, zone);
  return {
    changes: itemChanges(item, row.item, zone, newId),
    line: { did: 'add', key: row.match.key, itemId: item.id },
  };
}

function change(
  { key, effect }: Changing,
  target: Item,
  pending: PendingPlan,
  { zone, newId }: Circumstances,
): ReceiptLine {
  const { plan } = pending;
  const { reach } = effect;
  const making = (changes: Change[]) => {
    const steps = stepsOf(changes, plan);
    pending.apply(changes);
    return { key, title: target.title, was: slotOf(target, zone), reach, steps };
  };
  if (effect.kind === 'remove')
    return { ...making(removeThroughout(plan, target.id, reach)), did: 'remove', itemId: target.id };

  const item = { ...target, ...effect.fields };
  const edit = editThroughout(plan, item, reach, newId);
  const lastOrder = Math.max(-1, ...plan.prepsOf(target.id).map(({ order }) => order));
  const preps = [edit.itemId, ...edit.pieceIds].flatMap((id) => prepChanges(id, effect.prep, lastOrder + 1, newId));
  const line = making([...edit.changes, ...exceptionChanges(item, effect.exceptions ?? null, zone, plan), ...preps]);
  const itemId = edit.editedId ?? edit.itemId;
  if (reach === 'one' || !originalDayOf(itemId)) return { ...line, did: 'update', itemId };
  const series = {
    asLeft: fingerprintOfSeries(edit.itemId, plan),
    occurrence: stepOf({ collection: 'items', id: itemId, record: item, shown: target }),
    prepIds: preps.map(({ id }) => id),
  };
  return { ...line, did: 'update', itemId, series };
}

const AFTER_EVERY_DAY = '9999-12-31';

/** Single days go first, then the latest cuts, since cutting a series gives its later days new ids. */
function inSafeOrder(rows: readonly PreviewRow[]): Changing[] {
  const day = ({ effect }: Changing): string => (effect.reach === 'one' ? AFTER_EVERY_DAY : effect.target.date);
  return rows
    .flatMap(({ match: { key }, effect }) => {
      if (effect.kind !== 'update') return effect.kind === 'remove' ? { key, effect } : [];
      const removals = (effect.dropped ?? []).map((target): Removal => ({
        kind: 'remove',
        target,
        reach: 'all',
        others: [],
      }));
      return [effect, ...removals].map((one): Changing => ({ key, effect: one }));
    })
    .sort((left, right) => compareDays(day(right), day(left)));
}

/** The box's state is worth keeping only while there is room. The reverse must fit. */
function packed(lines: ReceiptLine[], { text: _, ...draft }: Draft): string {
  const slim = { ...draft, pages: [], supplied: null };
  for (const kept of [draft, slim, { ...slim, edits: [] }]) {
    const receipt = JSON.stringify({ lines, draft: kept });
    if (receipt.length <= LIMITS.receiptChars) return receipt;
  }
  throw new TooMuchToUndo();
}

/** Does what the included rows say, and stores the capture with its reverse. */
export function captureChanges(
  { draft, parser, rows }: Pick<Preview, 'draft' | 'parser' | 'rows'>,
  plan: Plan,
  circumstances: Circumstances,
): { changes: Change[]; lines: ReceiptLine[] } {
  const included = rows.filter((row) => row.isIncluded);
  const pending = new PendingPlan(plan);
  const changed = inSafeOrder(included).flatMap(({ key, effect }) =>
    [effect.target, ...(effect.kind === 'remove' ? effect.others : [])].flatMap(({ id }) => {
      const target = pending.plan.find('items', id);
      return target ? change({ key, effect }, target, pending, circumstances) : [];
    }),
  );
  const added = included
    .filter(({ effect }) => effect.kind === 'add')
    .map((row, order) => adding(row, order, draft, plan, circumstances));
  const lines = [...changed, ...added.map(({ line }) => line)];

  const { captureId: id, now, isProposed } = circumstances;
  const earlier = draft.source === 'share' ? plan.find('captures', id) : undefined;
  const capture = put('captures', {
    ...(earlier ?? { id, updatedAt: 0, deletedAt: null }),
    rawText: draft.text,
    fromFile: staysOnDevice(draft),
    parser,
    status: isProposed && earlier?.status !== 'succeeded' ? 'pending' : 'succeeded',
    itemIds: [...(earlier?.itemIds ?? []), ...added.map(({ line }) => line.itemId)].slice(0, LIMITS.captureItems),
    receipt: packed([...(earlier && earlier.status !== 'undone' ? receiptOf(earlier).lines : []), ...lines], draft),
    createdAt: now,
  });
  return { changes: [...pending.changes(), ...added.flatMap(({ changes }) => changes), capture], lines };
}
