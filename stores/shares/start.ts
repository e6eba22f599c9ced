import { inboxOf } from '@/core/shares/share';
import { loadShares, onSharesChangedByOtherTab } from '@/services/shares/stored-shares';
import { watchArrivals } from '@/services/shares/watch';
import { currentPlan, onPlanChange } from '../plan/plan-store';
import { announceArrival, forgetShare, useInboxStore } from './inbox-store';

/** A share that was dealt with is kept until now, because Undo could still bring its proposals back. */
async function openInbox(): Promise<void> {
  const stored = await loadShares();
  if (stored.length === 0) return;
  const shares = inboxOf(stored, currentPlan().proposals()).waiting.map(({ share }) => share);
  useInboxStore.setState({ shares });
  await Promise.all(stored.filter((share) => !shares.includes(share)).map(forgetShare));
}

async function emptyInbox(): Promise<void> {
  useInboxStore.setState({ shares: [] });
  await Promise.all((await loadShares()).map(forgetShare));
}

export async function startShares(): Promise<void> {
  onPlanChange(({ origin }) => origin === 'wipe' && void emptyInbox());
  onSharesChangedByOtherTab((shares) => useInboxStore.setState({ shares }));
  await openInbox().finally(() => watchArrivals(announceArrival));
}
