import { type ReactNode, useState } from 'react';
import { CONFIRMATION_WORD, confirmationSchema } from '@/core/account/deletion';
import type { Account } from '@/core/cloud/sign-in';
import { useAllowance } from '@/hooks/use-allowance';
import { deleteAccount } from '@/stores/account/delete-account';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/chip';
import { Dialog } from '../ui/dialog';
import { TextField } from '../ui/field';
import { Text } from '../ui/text';

const PLAN_CHOICES = [
  { label: 'Keep it', value: true },
  { label: 'Erase it too', value: false },
];

export function DeleteAccountDialog({ account, onClose }: { account: Account; onClose: () => void }): ReactNode {
  const [keepsPlan, setKeepsPlan] = useState(true);
  const [typed, setTyped] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isSubscriber = useAllowance().kind === 'subscription';

  async function confirm(): Promise<void> {
    setIsDeleting(true);
    setError(null);
    setError(await deleteAccount(account.uid, typed, keepsPlan));
    setIsDeleting(false);
  }

  return (
    <Dialog
      title="Delete your account?"
      onClose={() => isDeleting || onClose()}
      actions={
        <>
          {error && <Banner tone="danger" text={error} />}
          <Button
            kind="danger"
            label="Delete for good"
            disabled={!confirmationSchema.safeParse(typed).success}
            isBusy={isDeleting}
            onPress={confirm}
          />
          <Button kind="secondary" label="Cancel" disabled={isDeleting} onPress={onClose} />
        </>
      }
    >
      <Text>Everything on Dayleaf’s server for {account.email} is deleted. This can’t be undone.</Text>
      {isSubscriber && (
        <Banner tone="warning" text="Deleting doesn’t stop the store’s charges. Cancel under Manage first." />
      )}
      <ChoiceChips label="The plan on this device" options={PLAN_CHOICES} value={keepsPlan} onChange={setKeepsPlan} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        editable={!isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Dialog>
  );
}
