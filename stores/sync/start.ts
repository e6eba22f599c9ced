import { savedSyncSwitch } from '@/services/sync/device-state';
import { afterOwnSyncTurn } from '@/services/sync/sync-turn';
import { currentAccount, useAccountStore } from '../cloud/account-store';
import { forgetting, inOrder, type Stop } from '../features';
import { onPlanChange } from '../plan/plan-store';
import { restartSync, stopSync } from './sync';
import { useSyncStore } from './sync-store';
import { keepTakenAlong } from './taken-along';

const AFTER_FIRST_PAINT_MS = 500;

/** For anyone who is not signed in, it reads nothing and loads no Firebase. */
export function startSync(): Stop {
  if (!currentAccount()) return inOrder();
  const timer = setTimeout(restartSync, useAccountStore.getState().hasJustSignedIn ? 0 : AFTER_FIRST_PAINT_MS);
  return inOrder(
    onPlanChange(keepTakenAlong),
    savedSyncSwitch.onWriteByOtherTab(restartSync),
    () => clearTimeout(timer),
    stopSync,
    afterOwnSyncTurn,
    forgetting(useSyncStore),
  );
}
