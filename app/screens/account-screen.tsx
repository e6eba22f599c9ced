import { type ReactNode, useEffect } from 'react';
import { LeaveButtons } from '@/components/account/leave-buttons';
import { SubscriptionPage } from '@/components/account/subscription-page';
import { SyncPage } from '@/components/account/sync-page';
import { Screen } from '@/components/ui/screen';
import { closeScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/cloud/account-store';

export default function AccountScreen(): ReactNode {
  const account = useAccountStore((state) => state.account);
  useEffect(() => {
    if (!account) closeScreen();
  }, [account]);
  return (
    <Screen title="Account">
      {account && (
        <>
          <SyncPage email={account.email} />
          <SubscriptionPage />
          <LeaveButtons account={account} />
        </>
      )}
    </Screen>
  );
}
