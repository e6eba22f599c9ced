import { createStore } from 'zustand';
import { onReturnToApp } from '@/services/app-state';
import { logError, logged } from '@/services/log';
import { onReconnect } from '@/services/network';
import { savedSyncSwitch } from '@/services/sync/device-state';
import { currentAccount } from '../cloud/account-store';
import { loseAccount } from '../cloud/leave-account';
import { showNotice } from '../notice-store';
import { onPlanChange } from '../plan/plan-store';
import type { SyncSession } from './sync-session';
import { useSyncStore } from './sync-store';

const running = createStore<{ session?: SyncSession; stops: (() => void)[] }>(() => ({ stops: [] }));

/** People who never sign in never load it. */
const loadSession = (): Promise<typeof import('./sync-session')> => import('./sync-session');

/** Abandons any request on its way. */
export function stopSync(): void {
  for (const stop of running.getState().stops) stop();
  running.setState({ session: undefined, stops: [] });
}

/** Starts afresh for whoever is signed in, and resolves after the first round. */
export async function restartSync(): Promise<void> {
  stopSync();
  const account = currentAccount();
  if (!account) return;
  useSyncStore.setState(useSyncStore.getInitialState());
  // A browser that is offline can't load it yet.
  const untilLoaded = [onReturnToApp(restartSync), onReconnect(restartSync)];
  running.setState({ stops: untilLoaded });
  const loaded = await loadSession().catch(logged('loading sync'));
  if (!loaded || running.getState().stops !== untilLoaded) return;
  stopSync();
  const session = new loaded.SyncSession(account.uid, loseAccount);
  const stops = [
    onPlanChange(({ entries }) => session.noteChanges(entries)),
    onReturnToApp(syncNow),
    onReconnect(syncNow),
    () => session.stop(),
  ];
  running.setState({ session, stops });
  await syncNow();
}

export async function syncNow(): Promise<void> {
  await running.getState().session?.sync();
}

/** For when the user may be about to edit. */
export function catchUp(): void {
  running.getState().session?.catchUp();
}

export async function countUnsent(uid: string): Promise<number> {
  const { SyncSession } = await loadSession();
  return (running.getState().session ?? new SyncSession(uid, loseAccount)).countUnsent();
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
