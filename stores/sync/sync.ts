import { onReturnToApp } from '@/services/app-state';
import { discardExportedFile } from '@/services/backup-files';
import { onReconnect } from '@/services/network';
import { eraseShare, loadShares } from '@/services/shares/stored-shares';
import { eraseProfile } from '@/services/storage/profile';
import { savedOwner, savedSyncSwitch } from '@/services/sync/device-state';
import { inSyncTurn } from '@/services/sync/sync-turn';
import { currentAccount, loseAccount } from '../cloud/account-store';
import { restartFeatures } from '../features';
import { showNotice } from '../notice-store';
import { onPlanChange } from '../plan/plan-store';
import { SyncSession } from './sync-session';
import { useSyncStore } from './sync-store';

let session: SyncSession | undefined;
let subscriptions: (() => void)[] = [];

/** Abandons any request on its way. */
export function stopSync(): void {
  for (const unsubscribe of subscriptions) unsubscribe();
  subscriptions = [];
  session?.stop();
  session = undefined;
}

/** Starts afresh for whoever is signed in, and resolves after the first round. */
export async function restartSync(): Promise<void> {
  stopSync();
  const account = currentAccount();
  if (!account) return;
  useSyncStore.setState(useSyncStore.getInitialState());
  session = new SyncSession(account.uid, loseAccount);
  subscriptions = [
    onPlanChange(({ entries }) => session?.noteChanges(entries)),
    onReturnToApp(syncNow),
    onReconnect(syncNow),
  ];
  await syncNow();
}

export async function syncNow(): Promise<void> {
  await session?.sync();
}

export function countUnsent(uid: string): Promise<number> {
  return (session ?? new SyncSession(uid, loseAccount)).countUnsent();
}

/** Changes what is stored while no round runs. If that fails, it says so and returns false. */
async function betweenRounds(change: () => Promise<unknown>): Promise<boolean> {
  stopSync();
  try {
    await inSyncTurn(change);
    return true;
  } catch {
    const text = 'That couldn’t be saved. This device’s storage may be full. Free some space and try again.';
    showNotice({ id: 'sync-unsaved', tone: 'danger', text });
    return false;
  } finally {
    void restartSync();
  }
}

export function switchSync(isOn: boolean): Promise<boolean> {
  return betweenRounds(() => savedSyncSwitch.write(isOn));
}

export function givePlanTo(uid: string): Promise<boolean> {
  return betweenRounds(() => savedOwner.write(uid));
}

/** Erases this device's copy alone. It leaves no tombstones, so nothing is deleted anywhere else. */
export async function erasePlanHere(): Promise<boolean> {
  await restartFeatures(() =>
    inSyncTurn(async () => {
      for (const { id } of await loadShares()) await eraseShare(id);
      await eraseProfile();
      discardExportedFile();
    }),
  );
  return true;
}
