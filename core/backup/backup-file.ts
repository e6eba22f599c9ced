import * as z from 'zod/mini';
import { type Entry, parseEntry } from '../model/entry';
import { instantSchema } from '../model/fields';
import type { Collection, LiveRecord } from '../model/records';
import type { Instant } from '../time/zone';

const FORMAT = 'dayleaf-backup';
const VERSION = 2;
/** Enough of a file's start to hold its format, however it was indented. */
const HEAD_CHARS = 100;

/** About 100,000 items. */
export const MAX_BACKUP_BYTES = 50_000_000;

type BackedUp = Exclude<Collection, 'captures'>;
export type BackupEntry = { [C in BackedUp]: { collection: C; record: LiveRecord<C> } }[BackedUp];

export interface Backup {
  savedAt: Instant;
  entries: BackupEntry[];
}

export type BackupFault = 'not-a-backup' | 'damaged' | 'newer';

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const contentSchema = z.object({ savedAt: instantSchema, entries: z.array(z.unknown()) });

/** No tombstones, so a restore deletes nothing; no captures, whose pasted and photographed text is not the plan. */
function isBackedUp(entry: Entry | null): entry is BackupEntry {
  return entry !== null && entry.collection !== 'captures' && entry.record.deletedAt === null;
}

export function backupOf(stored: readonly Entry[], now: Instant): Backup {
  const live = stored.filter(isBackedUp);
  const proposalIds = new Set(
    live.flatMap((entry) =>
      entry.collection === 'items' && entry.record.status === 'proposal' ? entry.record.id : [],
    ),
  );
  const entries = live.filter(
    (entry) => !proposalIds.has(entry.collection === 'preps' ? entry.record.itemId : entry.record.id),
  );
  return { savedAt: now, entries };
}

export function writeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...backup });
}

/** All of a file or none of it. */
export function readBackup(text: string): Backup | BackupFault {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return text.slice(0, HEAD_CHARS).includes(FORMAT) ? 'damaged' : 'not-a-backup';
  }
  const head = headSchema.safeParse(json).data;
  if (!head) return 'not-a-backup';
  if (head.version > VERSION) return 'newer';
  const content = contentSchema.safeParse(json).data;
  const entries = content?.entries.map(parseEntry);
  return content && entries?.every(isBackedUp) ? { savedAt: content.savedAt, entries } : 'damaged';
}
