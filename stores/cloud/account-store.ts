import { create } from 'zustand';
import type { Account } from '@/core/cloud/sign-in';

interface AccountState {
  /** Who is signed in by code. A guest is never an account. */
  account: Account | null;
  /** Whether the features were last started by a sign-in. */
  hasJustSignedIn: boolean;
  /** What becomes of the plan is being seen to, so the end of the session is no news. */
  isLeaving: boolean;
}

export const useAccountStore = create<AccountState>(() => ({
  account: null,
  hasJustSignedIn: false,
  isLeaving: false,
}));

export function currentAccount(): Account | null {
  return useAccountStore.getState().account;
}
