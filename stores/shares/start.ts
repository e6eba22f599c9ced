import { inboxOf } from '@/core/shares/share';
import { loadShares, onSharesChangedByOtherTab } from '@/services/shares/stored-shares';
import { inOrder, type Stop } from '../features';
import { currentPlan } from '../plan/plan-store';
import { forgetShare, useInboxStore } from './inbox-store';
import { startProgress } from './progress-store';

/** A share that was dealt with is kept until now, because Undo could still bring its proposals back. */
async function openInbox(): Promise<void> {
  const stored = await loadShares();
  if (stored.length === 0) return;
  const shares = inboxOf(stored, currentPlan().proposals()).waiting.map(({ share }) => share);
  useInboxStore.setState({ shares });
  await Promise.all(stored.filter((share) => !shares.includes(share)).map(forgetShare));
}

export async function startShares(): Promise<Stop> {
  await openInbox();
  return inOrder(
    onSharesChangedByOtherTab((shares) => useInboxStore.setState({ shares })),
    // This also cancels every reading. Arrivals are nobody's yet, and stay.
    () => useInboxStore.setState({ shares: [] }),
    startProgress(),
  );
}
