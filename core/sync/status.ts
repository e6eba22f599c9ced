import { countOf } from '../model/text';
import type { Instant } from '../time/zone';

export type SyncTrouble = 'unreachable' | 'refused' | 'storage';

export type SyncStatus =
  | { phase: 'syncing' | 'off' }
  | { phase: 'synced'; at: Instant }
  | { phase: 'pending'; unsent: number; trouble: SyncTrouble };

const HEADLINES = { syncing: 'Syncing…', synced: 'Synced', off: 'Sync is off' };

export function describeSync(status: SyncStatus): string {
  if (status.phase !== 'pending') return HEADLINES[status.phase];
  return status.unsent > 0 ? `${countOf(status.unsent, 'change')} pending` : 'Sync pending';
}
