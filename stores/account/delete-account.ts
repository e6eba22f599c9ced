import { deleteAccountEndpoint } from '@/core/account/deletion';
import { describeCommonFailure } from '@/core/cloud/describe-failure';
import { askAfterAccount } from '@/services/cloud/account-standing';
import { callFunction } from '@/services/cloud/call-function';
import { useAccountStore } from '../cloud/account-store';
import { leaveAccount } from '../cloud/leave-account';
import { restartSync, stopSync } from '../sync/sync';

const DELETION_TIMEOUT_MS = 60_000;

/** Resolves to what went wrong, if anything did. The plan here is erased only once the account is known to be gone. */
export async function deleteAccount(uid: string, confirmation: string, keepsPlan: boolean): Promise<string | null> {
  stopSync();
  useAccountStore.setState({ isLeaving: true });
  const result = await callFunction(deleteAccountEndpoint, { confirmation }, DELETION_TIMEOUT_MS);
  // A deletion that has begun is finished by the server, even if its reply never came.
  if (!result.ok && (await askAfterAccount(uid)) !== 'deleted') {
    useAccountStore.setState({ isLeaving: false });
    void restartSync();
    return describeCommonFailure(result);
  }
  const here = keepsPlan ? 'Your plan is still on this device.' : 'Your plan is erased from this device too.';
  await leaveAccount(uid, keepsPlan ? 'left-in-view' : 'erased', `Your account is deleted. ${here}`);
  return null;
}
