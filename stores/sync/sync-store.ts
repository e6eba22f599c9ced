import { create } from 'zustand';
import type { SyncStatus } from '@/core/sync/status';

/** It means something only while someone is signed in. */
export const useSyncStore = create<{ status: SyncStatus }>(() => ({ status: { phase: 'syncing' } }));

export function currentSyncStatus(): SyncStatus {
  return useSyncStore.getState().status;
}
