import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { startingAt } from '@/core/timeline/move';
import { describeTimeOf } from '@/core/timeline/wording';
import type { Instant } from '@/core/time/zone';
import { useClockStore } from '../clock-store';
import { acceptOverlapsOf } from './overlap-warning';
import { currentPlan } from './plan-store';
import { saveWithUndo } from './save';
import { moveProposal } from './proposals';
import { ask } from '../question-store';
import { putItem } from '@/core/series/edit-item';

function describeWhen(item: Item): string {
  const { wording, zone } = useClockStore.getState();
  return `${wording.date(dayOfItem(item, zone))}, ${describeTimeOf(item, wording)}`;
}

/** Gives a planned item a start, after warning of any overlap. One that had no time gets the default reminder. */
export async function scheduleItem(item: Item, start: Instant): Promise<boolean> {
  const { zone } = useClockStore.getState();
  const moved = startingAt(item, start, zone);
  if (!(await acceptOverlapsOf(moved))) return false;
  return saveWithUndo(
    `Moved “${item.title}” to ${describeWhen(moved)}`,
    (plan) => {
      const latest = plan.find('items', item.id);
      if (!latest) return [];
      const reminderOffsetMin =
        latest.reminderOffsetMin ?? (latest.start === null ? plan.settings.defaultReminderMin : null);
      return [putItem(plan, { ...startingAt(latest, start, zone), reminderOffsetMin })];
    },
    item.start === null ? new Set([item.id]) : undefined,
  );
}

/** Ends a drag: the user confirms, then the overlap check runs. A proposal is only pencil, so it just moves. */
export async function moveItem(itemId: string, start: Instant): Promise<boolean> {
  const item = currentPlan().find('items', itemId);
  if (!item || item.start === start) return false;
  if (item.status === 'proposal') return moveProposal(itemId, start);
  const moved = startingAt(item, start, useClockStore.getState().zone);
  const answer = await ask({
    title: `Move “${item.title}”?`,
    lines: [`From ${describeWhen(item)}`, `To ${describeWhen(moved)}`],
    answers: ['Move', 'Cancel'],
  });
  return answer === 'Move' && scheduleItem(item, start);
}
