import { type Change, isRealEdit, netChanges, put } from '@/core/model/change';
import type { Settings } from '@/core/model/records';
import { undoOf } from '@/core/series/undo';
import { withSessionsInStep } from '@/core/weekly/sessions';
import { logError } from '@/services/log';
import { useClockStore } from '../clock-store';
import { inOrder, type Stop } from '../features';
import { dismissNotice, showNotice } from '../notice-store';
import { offerUndo, type UndoOffer, useUndoStore, withdrawUndo } from '../undo-store';
import { commit, type Edit, onPlanChange, type PlanEvent } from './plan-store';

const NOTICE_ID = 'save-failed';

/** Commits the records that a user's edit changes. If that fails, it says so and returns false. */
export async function save(edit: Edit): Promise<boolean> {
  try {
    await commit((plan, now) =>
      withSessionsInStep(netChanges(edit(plan, now), plan), plan, useClockStore.getState().zone),
    );
    dismissNotice(NOTICE_ID);
    return true;
  } catch (error) {
    logError('saving an edit', error);
    const cause =
      error instanceof TypeError
        ? 'A date or text in it is out of range. Correct it and try again.'
        : 'Dayleaf’s storage may be full. Delete some items that you no longer need, and try again.';
    showNotice({ id: NOTICE_ID, tone: 'danger', text: `Couldn’t save, so nothing was changed. ${cause}` });
    return false;
  }
}

/** How to take back changes that went through `netChanges`. */
export function undoOfferFor(changes: readonly Change[]): Pick<UndoOffer, 'undo' | 'recordIds'> {
  return { undo: () => save((plan) => undoOf(changes, plan)), recordIds: new Set(changes.map(({ id }) => id)) };
}

/** Saves, and offers to put back what was there. */
export async function saveWithUndo(message: string, edit: Edit, freshItemIds?: ReadonlySet<string>): Promise<boolean> {
  let changes: Change[] = [];
  const isSaved = await save((plan, now) => (changes = netChanges(edit(plan, now), plan)));
  if (isSaved && changes.length > 0) offerUndo({ message, freshItemIds, ...undoOfferFor(changes) });
  return isSaved;
}

export function saveSettings(patch: Partial<Settings>): Promise<boolean> {
  return save((plan) => [put('settings', { ...plan.settings, ...patch })]);
}

function withdrawIfOvertaken({ entries, replaced }: PlanEvent): void {
  const { offer } = useUndoStore.getState();
  const isOvertaken = entries.some(
    ({ record }, index) =>
      offer?.recordIds?.has(record.id) && isRealEdit(replaced?.[index]?.record.updatedAt ?? 0, record.updatedAt),
  );
  if (isOvertaken) withdrawUndo();
}

export const startUndo = (): Stop => inOrder(onPlanChange(withdrawIfOvertaken), withdrawUndo);
