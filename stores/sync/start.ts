import { savedOwner, savedSyncSwitch } from '@/services/sync/device-state';
import { currentAccount, useAccountStore } from '../cloud/account-store';
import { askAboutForeignPlan } from './foreign-plan';
import { restartSync, syncNow } from './sync';

const AFTER_FIRST_PAINT_MS = 500;

/** Follows who is signed in. For anyone who is not, it reads nothing and loads no Firebase. */
export async function startSync(): Promise<void> {
  useAccountStore.subscribe(({ account }, previous) => {
    if (account?.uid !== previous.account?.uid) void restartSync().then(askAboutForeignPlan);
  });
  savedOwner.onWriteByOtherTab(syncNow);
  savedSyncSwitch.onWriteByOtherTab(restartSync);
  if (currentAccount()) setTimeout(restartSync, AFTER_FIRST_PAINT_MS);
}
