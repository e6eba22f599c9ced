import { put, stamp } from '../model/change';
import { contentOf, differingParts, withContent } from '../model/content';
import { latestOf } from '../model/edits';
import { type Entry, keyOf } from '../model/entry';
import { ownerKeyOf } from '../model/owner';
import { DEFAULT_SETTINGS, type LiveRecord } from '../model/records';
import { regainedContent, stampsToJoin } from '../sync/format-1';
import type { Instant } from '../time/zone';
import { type BackupEntry, messagesOf } from './backup-file';

/** A backup's entries, by what restoring does with them. Those that are the same here are in none of the lists. */
export interface Restoration {
  /** Not on this device. */
  added: BackupEntry[];
  /** With the fields that are newer in the backup. */
  updated: BackupEntry[];
  /** Deleted here, and dated so as to beat the deletion. */
  revived: BackupEntry[];
  /** Newer here, so they stay as they are. */
  outdated: BackupEntry[];
}

function revive(entry: BackupEntry, replaced: Entry['record'] | undefined, now: Instant): BackupEntry {
  // An item's calendar copies were deleted with it.
  const record = entry.collection === 'items' ? { ...entry.record, externalRefs: [] } : entry.record;
  return stamp(put(entry.collection, record), replaced, now) as BackupEntry;
}

/** Only the user gives or withdraws consent, never a file. And only this device knows its calendar copies. */
const NEVER_RESTORED = ['cloudConsent', 'externalRefs'];

/** Of the fields that differ from those here, the ones that were changed later in the backup. */
function compare(backedUp: LiveRecord, held: LiveRecord): { restored: LiveRecord; newer: string[]; differs: boolean } {
  const content = regainedContent(backedUp, held);
  const [then, now] = [stampsToJoin(backedUp, true), stampsToJoin(held, true)];
  const parts = differingParts(content, contentOf(held)).filter(([field = '']) => !NEVER_RESTORED.includes(field));
  const newer = parts.filter((part) => latestOf(part, then).version > latestOf(part, now).version).flat();
  return { restored: withContent(held, content, newer), newer, differs: parts.length > 0 };
}

export function planRestoration(backedUp: readonly BackupEntry[], here: readonly Entry[], now: Instant): Restoration {
  const stored = new Map(here.map((entry) => [keyOf(entry), entry.record]));
  const restoration: Restoration = { added: [], updated: [], revived: [], outdated: [] };
  for (const entry of backedUp.filter(({ collection }) => collection !== 'captures')) {
    const { collection, record } = entry;
    const held = stored.get(keyOf(entry));
    const shown = held ?? (collection === 'settings' ? DEFAULT_SETTINGS : undefined);
    if (stored.get(ownerKeyOf(entry))?.deletedAt) restoration.revived.push(revive(entry, held, now));
    else if (!shown) restoration.added.push(entry);
    else if (shown.deletedAt !== null)
      restoration[record.updatedAt > shown.updatedAt ? 'added' : 'outdated'].push(entry);
    else {
      const { restored, newer, differs } = compare(record, shown);
      // Dated as the backup was, so that it beats no later edit on another device.
      const dated = (): Entry => stamp({ ...put(collection, restored), shown }, held, Math.min(record.updatedAt, now));
      if (newer.length > 0) restoration[held ? 'updated' : 'added'].push(dated() as BackupEntry);
      else if (differs) restoration.outdated.push(entry);
    }
  }
  const lacking = backedUp.filter(
    (entry) => entry.collection === 'captures' && stored.get(keyOf(entry))?.deletedAt !== null,
  );
  for (const entries of [restoration.added, restoration.revived]) {
    for (const message of messagesOf(entries, lacking)) {
      const tombstone = stored.get(keyOf(message));
      entries.push(tombstone ? revive(message, tombstone, now) : message);
    }
  }
  return restoration;
}
