import { afterLeaving, type PlanFate } from '@/core/account/people';
import { discardExportedFile } from '@/services/backup-files';
import { withCloudOf } from '@/services/cloud/connection';
import { logError } from '@/services/log';
import { dropKeptFile } from '@/services/shares/kept-files';
import { loadShares } from '@/services/shares/stored-shares';
import { eraseProfiles, readPeople, writePeople } from '@/services/storage/people';
import { restartFeatures } from '../features';
import { dismissNotice, showNotice } from '../notice-store';
import { currentPlan } from '../plan/plan-store';
import { saveSettings } from '../plan/save';
import { currentAccount, useAccountStore } from './account-store';
import { leaveTrialTo } from './entitlement-store';

const NOTICE_ID = 'account-left';

export const dismissNewsOfLeaving = (): void => dismissNotice(NOTICE_ID);

/** It leaves no tombstones, so nothing is deleted anywhere else. */
export async function eraseFromDevice(profileId: string): Promise<void> {
  for (const { id } of await loadShares(profileId)) await dropKeptFile(id);
  discardExportedFile();
  await eraseProfiles([profileId]);
}

/** False where it has been done already, as by another tab. */
export async function storeLeaving(uid: string, fate: PlanFate): Promise<boolean> {
  const people = await readPeople();
  const leaver = people.accounts.find((profile) => profile.uid === uid);
  // A plan that is put away comes out only for its owner.
  if (!leaver || (fate !== 'erased' && people.signedInUid !== uid)) return false;
  const next = afterLeaving(people, leaver, fate);
  await leaveTrialTo(next.signedOut.id, leaver.id);
  if (fate === 'erased') await eraseFromDevice(leaver.id);
  await writePeople(next);
  void withCloudOf(leaver.id, (cloud) => cloud.signOut());
  return true;
}

/** Signs an account out, with or without a connection, and then shows the news. */
export async function leaveAccount(uid: string, fate: PlanFate, news: string): Promise<void> {
  // Whoever picks the device up next has agreed to nothing.
  const leavesConsent = fate === 'left-in-view' && currentAccount()?.uid === uid && currentPlan().settings.cloudConsent;
  if (leavesConsent) await saveSettings({ cloudConsent: false });
  try {
    if (await restartFeatures(() => storeLeaving(uid, fate))) showNotice({ id: NOTICE_ID, tone: 'info', text: news });
  } catch (error) {
    logError('leaving an account', error);
    const text = 'That couldn’t be saved, since this device’s storage is full. Delete a few items and try again.';
    showNotice({ id: NOTICE_ID, tone: 'danger', text });
  }
}

/** Drops to local mode and says so, for an account that was deleted or signed out somewhere else. */
export async function loseAccount(): Promise<void> {
  const { account, isLeaving } = useAccountStore.getState();
  if (!account || isLeaving) return;
  useAccountStore.setState({ isLeaving: true });
  const news = 'Your account was deleted or signed out elsewhere. Your plan is still here on this device.';
  await leaveAccount(account.uid, 'left-in-view', news);
  // Where that couldn't be saved, sync would find the account gone again at once.
  if (currentAccount()?.uid === account.uid) useAccountStore.setState({ isLeaving: true });
}
