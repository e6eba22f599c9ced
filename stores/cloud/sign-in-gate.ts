import { openScreen } from '@/services/navigation';
import { afterRestart } from '../features';
import { currentAccount } from './account-store';

let answerWaiter: ((isSignedIn: boolean) => void) | undefined;

/** Opens the sign-in screen with one line on why, unless there is no need. Resolves to whether the user is signed in. */
export async function signInFor(reason: string): Promise<boolean> {
  if (currentAccount()) return true;
  answerWaiter?.(false);
  openScreen('SignIn', { reason });
  const isSignedIn = await new Promise<boolean>((resolve) => {
    answerWaiter = resolve;
  });
  await afterRestart();
  return isSignedIn;
}

export function leaveSignIn(): void {
  answerWaiter?.(currentAccount() !== null);
  answerWaiter = undefined;
}
