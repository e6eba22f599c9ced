import type { Item } from '@/core/model/records';
import type { Placeable } from '@/core/schedule/placing';
import type { Reach } from '@/core/series/edit-item';
import { describeWhen } from '@/core/timeline/describe-when';
import { type Destination, movedTo, moveOf } from '@/core/timeline/move';
import { newId } from '@/services/ids';
import { useClockStore } from '../clock-store';
import { currentPlan } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { ask } from '../question-store';
import { settleOverlaps } from './overlap-warning';
import { askReach } from './reach';

function whenOf(item: Item): string {
  const { wording, zone } = useClockStore.getState();
  return describeWhen(item, wording, zone);
}

/** Gives a planned item a start or another day, after warning of any overlap. */
export async function scheduleItem(item: Item, wanted: Destination, reach: Reach = 'one'): Promise<boolean> {
  const { zone } = useClockStore.getState();
  const { series } = moveOf(currentPlan(), item.id, { to: wanted, reach, zone }, newId);
  const settled = await settleOverlaps<Placeable>(series ?? [movedTo(item, wanted, zone)], [{ ...item, reach }]);
  if (!settled) return false;
  const to = series ? wanted : (settled[0]?.start ?? wanted);
  return saveWithUndo(
    `Moved “${item.title}” to ${whenOf(movedTo(item, to, zone))}`,
    (plan) => moveOf(plan, item.id, { to, reach, zone }, newId).changes,
    item.start === null ? new Set([item.id]) : undefined,
  );
}

/** Null if the user cancels. For an occurrence, saying how much of its series moves is the confirmation. */
async function confirmMove(item: Item, moved: Item): Promise<Reach | null> {
  const question = {
    title: `Move “${item.title}”?`,
    lines: [`From ${whenOf(item)}`, `To ${whenOf(moved)}`],
  };
  if (item.repeat) return askReach(item, question);
  return (await ask({ ...question, answers: ['Move', 'Cancel'] })) === 'Move' ? 'one' : null;
}

/** Ends a drag: the user confirms, then the overlap check runs. A proposal is only pencil, so it just moves. */
export async function moveItem(itemId: string, to: Destination): Promise<boolean> {
  const { zone } = useClockStore.getState();
  const item = currentPlan().find('items', itemId);
  if (!item || (item.start ?? item.date) === to) return false;
  if (item.status === 'proposal')
    return save((plan) => moveOf(plan, itemId, { to, reach: 'all', zone }, newId).changes);
  const reach = await confirmMove(item, movedTo(item, to, zone));
  return reach !== null && scheduleItem(item, to, reach);
}
