import { isConsentWindow } from '@/services/calendars/consent-return';
import { useAccountStore } from '../cloud/account-store';
import { inOrder, type Stop } from '../features';
import { onPlanChange } from '../plan/plan-store';
import { linkedKinds, openLinks } from './links-store';
import { stopSyncing, withSyncing } from './with-syncing';

export async function startCalendars(): Promise<Stop> {
  if (isConsentWindow()) {
    await withSyncing((syncing) => syncing.handBackConsent());
    return stopSyncing;
  }

  const opening = openLinks(() => withSyncing((syncing) => syncing.openEventCache()));
  const ifLinked: typeof withSyncing = async (work) => {
    await opening;
    if (linkedKinds().length > 0) await withSyncing(work);
  };
  const unsubscribe = onPlanChange((event) => ifLinked((syncing) => syncing.followPlan(event)));
  const closeLinks = await opening;
  if (useAccountStore.getState().hasJustSignedIn) void withSyncing((syncing) => syncing.adoptAccountLink());
  void ifLinked((syncing) => syncing.syncAll());
  return inOrder(unsubscribe, stopSyncing, closeLinks);
}
