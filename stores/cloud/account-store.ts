import * as z from 'zod/mini';
import { create } from 'zustand';
import type { CloudFailure } from '@/core/cloud/endpoint';
import { type Account, accountSchema } from '@/core/cloud/sign-in';
import { knownFailure } from '@/services/cloud/call-function';
import { onFirebaseAccount, withCloud } from '@/services/cloud/connection';
import { savedValue } from '@/services/storage/saved-value';

/** A copy of who Firebase holds, so that the app knows at start without loading it. */
const savedAccount = savedValue('account', z.nullable(accountSchema));

/** Who is signed in by code. A guest is never an account. */
export const useAccountStore = create<{ account: Account | null }>(() => ({ account: null }));

export function currentAccount(): Account | null {
  return useAccountStore.getState().account;
}

function setAccount(account: Account | null): void {
  useAccountStore.setState({ account });
  // If this is lost, Firebase corrects it when it next loads, or the user signs in again.
  savedAccount.write(account).catch(() => undefined);
}

export async function openAccount(): Promise<void> {
  useAccountStore.setState({ account: (await savedAccount.read()) ?? null });
  savedAccount.onWriteByOtherTab((account) => useAccountStore.setState({ account }));
  onFirebaseAccount((uid) => {
    if (uid === null && currentAccount()) setAccount(null);
  });
}

/** Takes what `verifyCode` returned. Resolves to the failure, if there is one. */
export async function startSession(account: Account, token: string): Promise<CloudFailure | null> {
  const result = await withCloud((cloud) => cloud.signIn(token).then(() => setAccount(account)));
  return result.ok ? null : knownFailure(result);
}

/** Signs out, and leaves the plan as it is. Resolves to the failure, if there is one. */
export async function endSession(): Promise<CloudFailure | null> {
  const result = await withCloud((cloud) => cloud.signOut().then(() => setAccount(null)));
  return result.ok ? null : knownFailure(result);
}
