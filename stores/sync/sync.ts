import { onReturnToApp } from '@/services/app-state';
import { logError } from '@/services/log';
import { onReconnect } from '@/services/network';
import { savedSyncSwitch } from '@/services/sync/device-state';
import { currentAccount } from '../cloud/account-store';
import { loseAccount } from '../cloud/leave-account';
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

/** For when the user may be about to edit. */
export function catchUp(): void {
  session?.catchUp();
}

export function countUnsent(uid: string): Promise<number> {
  return (session ?? new SyncSession(uid, loseAccount)).countUnsent();
}

export async function switchSync(isOn: boolean): Promise<void> {
  stopSync();
  try {
    await savedSyncSwitch.write(isOn);
  } catch (error) {
    logError('switching sync', error);
    const text = 'That couldn’t be saved. This device’s storage may be full. Free some space and try again.';
    showNotice({ id: 'sync-unsaved', tone: 'danger', text });
  }
  void restartSync();
}
