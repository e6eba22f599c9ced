import { put, stamp } from '../model/change';
import { type Entry, entryKey } from '../model/entry';
import type { Settings } from '../model/records';
import { seriesIdOf } from '../series/ids';
import type { Instant } from '../time/zone';
import type { BackupEntry } from './backup-file';

/** A backup's entries, by what restoring does with them. Those that are the same here are in none of the lists. */
export interface Restoration {
  /** Not on this device. */
  added: BackupEntry[];
  /** Newer in the backup. */
  updated: BackupEntry[];
  /** Deleted here, and dated so as to beat the deletion. */
  revived: BackupEntry[];
  /** Newer here, so they stay as they are. */
  outdated: BackupEntry[];
}

/** The record that this one is deleted with: a prep's item, a session's weekly plan, or else itself. */
function ownerKey(entry: BackupEntry): string {
  if (entry.collection === 'preps') return entryKey('items', seriesIdOf(entry.record.itemId));
  if (entry.collection === 'occurrences') return entryKey('items', seriesIdOf(entry.record.id));
  if (entry.collection === 'sessions') return entryKey('plans', entry.record.planId);
  return entryKey(entry.collection, entry.record.id);
}

function revive(entry: BackupEntry, replaced: Entry['record'] | undefined, now: Instant): BackupEntry {
  // An item's calendar copies were deleted with it.
  const record = entry.collection === 'items' ? { ...entry.record, externalRefs: [] } : entry.record;
  return stamp(put(entry.collection, record), replaced, now) as BackupEntry;
}

/** Only the user gives or withdraws consent, never a file. */
function keepingConsent(entry: BackupEntry, { cloudConsent }: Settings): BackupEntry {
  return entry.collection === 'settings' ? { ...entry, record: { ...entry.record, cloudConsent } } : entry;
}

export function planRestoration(
  backedUp: readonly BackupEntry[],
  here: { entries: readonly Entry[]; settings: Settings },
  now: Instant,
): Restoration {
  const stored = new Map(here.entries.map(({ collection, record }) => [entryKey(collection, record.id), record]));
  const restoration: Restoration = { added: [], updated: [], revived: [], outdated: [] };
  for (const entry of backedUp.map((each) => keepingConsent(each, here.settings))) {
    const held = stored.get(entryKey(entry.collection, entry.record.id));
    const owner = stored.get(ownerKey(entry));
    if (owner && owner.deletedAt !== null) restoration.revived.push(revive(entry, held, now));
    else if (!held) restoration.added.push(entry);
    else if (entry.record.updatedAt > held.updatedAt) restoration.updated.push(entry);
    else if (entry.record.updatedAt < held.updatedAt) restoration.outdated.push(entry);
  }
  return restoration;
}
