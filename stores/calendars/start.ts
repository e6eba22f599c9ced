import { isConsentWindow } from '@/services/calendars/consent-return';
import { logged } from '@/services/log';
import { useAccountStore } from '../cloud/account-store';
import { forgetting, inOrder, type Stop } from '../features';
import { onPlanChange } from '../plan/plan-store';
import { useEventsStore } from './events-store';
import { changeLinks, followedCalendarIds, linkedKinds, openLinks, useLinksStore } from './links-store';
import { giveOldProposalsDefaults } from './old-proposals';
import { stopSyncing, withSyncing } from './with-syncing';

export async function startCalendars(): Promise<Stop> {
  if (isConsentWindow()) {
    await withSyncing((syncing) => syncing.handBackConsent());
    return stopSyncing;
  }

  const opening = openLinks(() => withSyncing((syncing) => syncing.openEventCache()));
  const unsubscribe = onPlanChange(async (event) => {
    await opening;
    if (followedCalendarIds().length > 0) await withSyncing((syncing) => syncing.followPlan(event));
  });
  const closeLinks = await opening;
  await giveOldProposalsDefaults().catch(logged('upgrading proposals'));
  const { account, hasJustSignedIn } = useAccountStore.getState();
  if (hasJustSignedIn) changeLinks({ mayHaveAccountLink: true });
  if (account && useLinksStore.getState().mayHaveAccountLink) void withSyncing((syncing) => syncing.adoptAccountLink());
  if (linkedKinds().length > 0) {
    useEventsStore.setState({ calendarsOn: () => 'loading' });
    void withSyncing((syncing) => syncing.syncAll());
  }
  return inOrder(unsubscribe, stopSyncing, closeLinks, forgetting(useEventsStore));
}
