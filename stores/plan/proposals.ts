import { put } from '@/core/model/change';
import type { Plan } from '@/core/model/plan';
import type { Item } from '@/core/model/records';
import { removeItem } from '@/core/series/edit-item';
import { seriesIdOf } from '@/core/series/ids';
import { startingAt } from '@/core/timeline/move';
import type { Instant } from '@/core/time/zone';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { useClockStore } from '../clock-store';
import { acceptOverlapsOf } from './overlap-warning';
import { currentPlan } from './plan-store';
import { save, saveWithUndo } from './save';

/** Empty once it has been added or dismissed, so a double tap acts once. */
function stillProposed(plan: Plan, itemId: string): Item[] {
  return plan.proposals().filter(({ id }) => id === seriesIdOf(itemId));
}

/** Inks a proposal into the plan, after warning of any overlap. Returns whether it was added. */
export async function addProposal(itemId: string): Promise<boolean> {
  const [proposal] = stillProposed(currentPlan(), itemId);
  if (!proposal || !(await acceptOverlapsOf(proposal))) return false;
  return saveWithUndo(
    `Added “${proposal.title}”`,
    (plan) =>
      stillProposed(plan, itemId).map((item) =>
        put('items', {
          ...item,
          status: 'planned',
          reminderOffsetMin: item.start === null ? null : (item.reminderOffsetMin ?? plan.settings.defaultReminderMin),
          targetCalendarId: item.targetCalendarId ?? defaultTargetCalendarId(),
        }),
      ),
    new Set([itemId]),
  );
}

export async function dismissProposal(itemId: string): Promise<boolean> {
  const [proposal] = stillProposed(currentPlan(), itemId);
  if (!proposal) return false;
  return saveWithUndo(`Dismissed “${proposal.title}”`, (plan) =>
    stillProposed(plan, itemId).flatMap(({ id }) => removeItem(plan, id)),
  );
}

/** Pencils a proposal in at another time. It stays a proposal. */
export function moveProposal(itemId: string, start: Instant): Promise<boolean> {
  const { zone } = useClockStore.getState();
  return save((plan) => stillProposed(plan, itemId).map((item) => put('items', startingAt(item, start, zone))));
}
