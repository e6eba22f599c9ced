import { type Change, put } from '@/core/model/change';
import { seriesIdOf } from '@/core/model/occurrence-ids';
import type { Plan } from '@/core/model/plan';
import type { Item } from '@/core/model/records';
import { countOf } from '@/core/model/text';
import { removeItem } from '@/core/series/edit-item';
import type { Instant } from '@/core/time/zone';
import { currentPlan } from '../plan/plan-store';
import { saveWithUndo } from '../plan/save';
import { settleOverlaps } from './overlap-warning';

/** Empty once it has been added or dismissed, so a double tap acts once. */
function stillProposed(plan: Plan, itemId: string): Item[] {
  return plan.proposals().filter(({ id }) => id === seriesIdOf(itemId));
}

/** A share's capture enters the history when something of it is added. */
function listingCaptures(items: readonly Item[], plan: Plan, now: Instant): Change[] {
  return [...new Set(items.flatMap(({ captureId }) => captureId ?? []))]
    .flatMap((id) => plan.find('captures', id) ?? [])
    .map((capture) => put('captures', { ...capture, status: 'succeeded', createdAt: now }));
}

/** Inks proposals into the plan, after warning of any overlap. Returns whether they were added. */
export async function addProposals(itemIds: readonly string[]): Promise<boolean> {
  const settled = await settleOverlaps(itemIds.flatMap((id) => stillProposed(currentPlan(), id)));
  if (!settled?.[0]) return false;
  return saveWithUndo(
    `Added ${settled.length === 1 ? `“${settled[0].title}”` : countOf(settled.length, 'item')}`,
    (plan, now) => {
      const items = settled.flatMap(({ id, date, start }) =>
        stillProposed(plan, id).map((item): Item => ({ ...item, date, start, status: 'planned' })),
      );
      return [...items.map((item) => put('items', item)), ...listingCaptures(items, plan, now)];
    },
    new Set(itemIds),
  );
}

export function addProposal(itemId: string): Promise<boolean> {
  return addProposals([itemId]);
}

export async function dismissProposal(itemId: string): Promise<boolean> {
  const [proposal] = stillProposed(currentPlan(), itemId);
  if (!proposal) return false;
  return saveWithUndo(`Dismissed “${proposal.title}”`, (plan) =>
    stillProposed(plan, itemId).flatMap(({ id }) => removeItem(plan, id)),
  );
}
