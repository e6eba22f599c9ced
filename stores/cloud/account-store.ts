import * as z from 'zod/mini';
import { create } from 'zustand';
import type { CloudFailure } from '@/core/cloud/endpoint';
import { type Account, accountSchema } from '@/core/cloud/sign-in';
import { knownFailure } from '@/services/cloud/call-function';
import { setAccountKeeper, withCloud } from '@/services/cloud/connection';
import { logged } from '@/services/log';
import { WIPED_KEY } from '@/services/storage/keys';
import { onWriteByOtherTab } from '@/services/storage/other-tabs';
import { savedValue } from '@/services/storage/saved-value';
import { inOrder, restartFeatures, type Stop } from '../features';
import { showNotice } from '../notice-store';

const NOTICE_ID = 'account-lost';

/** A copy of who Firebase holds, so that the app knows at start without loading it. */
const savedAccount = savedValue('account', z.nullable(accountSchema));

interface AccountState {
  /** Who is signed in by code. A guest is never an account. */
  account: Account | null;
  /** Whether the features were last started by a sign-in. */
  hasJustSignedIn: boolean;
}

export const useAccountStore = create<AccountState>(() => ({ account: null, hasJustSignedIn: false }));

export function currentAccount(): Account | null {
  return useAccountStore.getState().account;
}

function setAccount(account: Account | null): Promise<void> {
  return restartFeatures(async () => {
    useAccountStore.setState({ hasJustSignedIn: account !== null });
    await savedAccount.write(account).catch(logged('saving the sign-in'));
  });
}

export async function startAccount(): Promise<Stop> {
  useAccountStore.setState({ account: (await savedAccount.read()) ?? null });
  setAccountKeeper({ hasAccount: () => currentAccount() !== null, onAccountLost: loseAccount });
  const follow = (): Promise<void> => restartFeatures(() => undefined);
  return inOrder(
    savedAccount.onWriteByOtherTab(follow),
    onWriteByOtherTab((key) => key === WIPED_KEY && void follow()),
    () => useAccountStore.setState({ hasJustSignedIn: false }),
  );
}

/** Takes what `verifyCode` returned. Resolves to the failure, if there is one. */
export async function startSession(account: Account, token: string): Promise<CloudFailure | null> {
  const result = await withCloud((cloud) => cloud.signIn(token).then(() => setAccount(account)));
  return result.ok ? null : knownFailure(result);
}

/** Signs out, with or without a connection, and leaves the plan as it is. */
export async function endSession(): Promise<void> {
  await setAccount(null);
  await withCloud((cloud) => cloud.signOut());
}

/** Drops to local mode and says so, for an account that was deleted or signed out somewhere else. */
export async function loseAccount(): Promise<void> {
  if (!currentAccount()) return;
  await endSession();
  showNotice({
    id: NOTICE_ID,
    tone: 'info',
    text: 'Your account was deleted or signed out elsewhere. Your plan is still here on this device.',
  });
}
