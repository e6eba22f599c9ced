import { isConsentWindow } from '@/services/calendars/consent-return';
import { useAccountStore } from '../cloud/account-store';
import { onPlanChange } from '../plan/plan-store';
import { linkedKinds, openLinks } from './links-store';
import { withSyncing } from './with-syncing';

export async function startCalendars(): Promise<void> {
  if (isConsentWindow()) return withSyncing((syncing) => syncing.handBackConsent());

  const opening = openLinks(() => withSyncing((syncing) => syncing.openEventCache()));
  const ifLinked: typeof withSyncing = async (work) => {
    await opening;
    if (linkedKinds().length > 0) await withSyncing(work);
  };
  onPlanChange((event) => ifLinked((syncing) => syncing.followPlan(event)));
  useAccountStore.subscribe(({ account }, previous) => {
    if (account?.uid === previous.account?.uid) return;
    // The web link belongs to the account, so it leaves and arrives with it.
    if (previous.account) void ifLinked((syncing) => syncing.forgetLink('web'));
    if (account) void opening.then(() => withSyncing((syncing) => syncing.adoptAccountLink()));
  });
  await ifLinked((syncing) => syncing.syncAll());
}
