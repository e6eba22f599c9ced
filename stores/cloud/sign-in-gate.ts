import { create } from 'zustand';
import { afterRestart } from '../features';
import { currentAccount } from './account-store';

interface SignInNeed {
  /** One line on why. */
  reason: string;
  answer: (isSignedIn: boolean) => void;
}

export const useSignInGateStore = create<{ need: SignInNeed | null }>(() => ({ need: null }));

/** Asks the user to sign in, unless there is no need. Resolves to whether they are signed in. */
export async function signInFor(reason: string): Promise<boolean> {
  if (currentAccount()) return true;
  useSignInGateStore.getState().need?.answer(false);
  const isSignedIn = await new Promise<boolean>((answer) => useSignInGateStore.setState({ need: { reason, answer } }));
  await afterRestart();
  return isSignedIn;
}

export function leaveSignIn(): void {
  useSignInGateStore.getState().need?.answer(currentAccount() !== null);
  useSignInGateStore.setState({ need: null });
}
