import * as z from 'zod/mini';
import { create } from 'zustand';
import type { CloudFailure } from '@/core/cloud/endpoint';
import { type Account, accountSchema } from '@/core/cloud/sign-in';
import { knownFailure } from '@/services/cloud/call-function';
import { setAccountKeeper, withCloud } from '@/services/cloud/connection';
import { savedValue } from '@/services/storage/saved-value';
import { dismissNotice, showNotice } from '../notice-store';

const NOTICE_ID = 'account-lost';

/** A copy of who Firebase holds, so that the app knows at start without loading it. */
const savedAccount = savedValue('account', z.nullable(accountSchema));

/** Who is signed in by code. A guest is never an account. */
export const useAccountStore = create<{ account: Account | null }>(() => ({ account: null }));

export function currentAccount(): Account | null {
  return useAccountStore.getState().account;
}

function setAccount(account: Account | null): void {
  useAccountStore.setState({ account });
  dismissNotice(NOTICE_ID);
  // If this is lost, Firebase corrects it when it next loads, or the user signs in again.
  savedAccount.write(account).catch(() => undefined);
}

export async function openAccount(): Promise<void> {
  useAccountStore.setState({ account: (await savedAccount.read()) ?? null });
  savedAccount.onWriteByOtherTab((account) => useAccountStore.setState({ account }));
  setAccountKeeper({ hasAccount: () => currentAccount() !== null, onAccountLost: loseAccount });
}

/** Takes what `verifyCode` returned. Resolves to the failure, if there is one. */
export async function startSession(account: Account, token: string): Promise<CloudFailure | null> {
  const result = await withCloud((cloud) => cloud.signIn(token).then(() => setAccount(account)));
  return result.ok ? null : knownFailure(result);
}

/** Signs out, with or without a connection, and leaves the plan as it is. */
export async function endSession(): Promise<void> {
  setAccount(null);
  await withCloud((cloud) => cloud.signOut());
}

/** Drops to local mode and says so, for an account that was deleted or signed out somewhere else. */
export function loseAccount(): void {
  if (!currentAccount()) return;
  void endSession();
  showNotice({
    id: NOTICE_ID,
    tone: 'info',
    text: 'Your account was deleted or signed out elsewhere. Your plan is still here on this device.',
  });
}
