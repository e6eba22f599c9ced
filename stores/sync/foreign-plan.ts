import { currentAccount } from '../cloud/account-store';
import { ask } from '../question-store';
import { erasePlanHere, givePlanTo } from './sync';
import { currentSyncStatus } from './sync-store';

const ADD = 'Add it to this account';
const ERASE = 'Erase it from this device';

/** One account's plan reaches another only on the user's word. */
export async function askAboutForeignPlan(): Promise<void> {
  const account = currentAccount();
  const isUndecided = (): boolean => currentAccount()?.uid === account?.uid && currentSyncStatus().phase === 'held';
  if (!account || !isUndecided()) return;
  const answer = await ask({
    title: 'This plan is from another account',
    message: `The plan on this device was made under a different or deleted account. Should it be added to ${account.email}? If you erase it, anything that was never synced is gone for good.`,
    answers: [ADD, ERASE, 'Not now'],
    dangerous: ERASE,
  });
  // Another tab may have answered meanwhile.
  if (!isUndecided()) return;
  if (answer === ADD) await givePlanTo(account.uid);
  if (answer === ERASE) await erasePlanHere();
}
