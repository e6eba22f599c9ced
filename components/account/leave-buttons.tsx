import { type ReactNode, useState } from 'react';
import type { Account } from '@/core/cloud/sign-in';
import { signOut } from '@/stores/account/sign-out';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { DeleteAccountDialog } from './delete-account-dialog';

export function LeaveButtons({ account }: { account: Account }): ReactNode {
  const [leavingBy, setLeavingBy] = useState<'sign-out' | 'deletion' | null>(null);
  const stay = (): void => setLeavingBy(null);

  function startSignOut(): void {
    setLeavingBy('sign-out');
    void signOut(account.uid).finally(stay);
  }

  return (
    <Column gap="sm">
      <Button
        kind="secondary"
        icon="log-out"
        label="Sign out"
        isBusy={leavingBy === 'sign-out'}
        onPress={startSignOut}
      />
      <Button kind="danger" icon="trash-2" label="Delete account" onPress={() => setLeavingBy('deletion')} />
      {leavingBy === 'deletion' && <DeleteAccountDialog account={account} onClose={stay} />}
    </Column>
  );
}
