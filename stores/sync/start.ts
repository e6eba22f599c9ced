import { savedOwner, savedSyncSwitch } from '@/services/sync/device-state';
import { currentAccount, useAccountStore } from '../cloud/account-store';
import { inOrder, type Stop } from '../features';
import { askAboutForeignPlan } from './foreign-plan';
import { restartSync, stopSync, syncNow } from './sync';

const AFTER_FIRST_PAINT_MS = 500;

/** For anyone who is not signed in, it reads nothing and loads no Firebase. */
export function startSync(): Stop {
  if (!currentAccount()) return inOrder();
  const timer = useAccountStore.getState().hasJustSignedIn
    ? setTimeout(() => restartSync().then(askAboutForeignPlan))
    : setTimeout(restartSync, AFTER_FIRST_PAINT_MS);
  return inOrder(
    savedOwner.onWriteByOtherTab(syncNow),
    savedSyncSwitch.onWriteByOtherTab(restartSync),
    () => clearTimeout(timer),
    stopSync,
  );
}
