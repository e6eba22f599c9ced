import type { Change } from '@/core/model/change';
import type { Plan } from '@/core/model/plan';
import { removeItem } from '@/core/series/edit-item';
import { spentSuggestions } from '@/core/weekly/upkeep';
import { logged } from '@/services/log';
import { useClockStore } from '../clock-store';
import { inOrder, type Stop } from '../features';
import { commit, currentPlan, onPlanChange } from '../plan/plan-store';

/** As bookkeeping, so that it never beats an Add made meanwhile on another device. */
function withdrawals(plan: Plan): Change[] {
  const { today, zone } = useClockStore.getState();
  return spentSuggestions(plan, today, zone)
    .flatMap(({ id }) => removeItem(plan, id))
    .map((change) => ({ ...change, isBookkeeping: true }));
}

/** Rubs out a weekly plan's suggestions once they are of no more use. */
export function startWithdrawingSuggestions(): Stop {
  let saving: Promise<void> | undefined;
  const withdraw = (): void => {
    if (withdrawals(currentPlan()).length > 0) saving = commit(withdrawals).catch(logged('withdrawing suggestions'));
  };
  withdraw();
  return inOrder(
    onPlanChange(withdraw),
    useClockStore.subscribe(({ today }, before) => today !== before.today && withdraw()),
    () => saving,
  );
}
