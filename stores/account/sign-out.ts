import { countOf } from '@/core/model/text';
import { endSession } from '../cloud/account-store';
import { ask } from '../question-store';
import { countUnsent, erasePlanHere } from '../sync/sync';
import { currentSyncStatus } from '../sync/sync-store';

const KEEP = 'Sign out and keep my plan';
const ERASE = 'Sign out and erase it here';

async function describeWhatIsAtStake(uid: string): Promise<string> {
  if (currentSyncStatus().phase === 'held') {
    return 'The plan on this device isn’t in this account. If you erase it, anything that was never synced is lost.';
  }
  const unsent = await countUnsent(uid);
  if (unsent === 0) return 'Your whole plan is in your account, so you can keep it here or erase it.';
  const [have, them] = unsent === 1 ? ['hasn’t', 'it'] : ['haven’t', 'them'];
  return `${countOf(unsent, 'change')} ${have} reached your account yet. If you erase the plan here, you lose ${them} for good.`;
}

export async function signOut(uid: string): Promise<void> {
  const message = `${await describeWhatIsAtStake(uid)} Drafts and text read from files are only on this device.`;
  const answer = await ask({ title: 'Sign out?', message, answers: [KEEP, ERASE, 'Stay signed in'], dangerous: ERASE });
  if (answer !== KEEP && answer !== ERASE) return;
  await Promise.all([endSession(), answer === ERASE && erasePlanHere()]);
}
