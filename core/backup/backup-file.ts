import * as z from 'zod/mini';
import { type Entry, parseEntry } from '../model/entry';
import { instantSchema } from '../model/fields';
import { parseJson } from '../model/parsing';
import type { Collection, LiveRecord } from '../model/records';
import type { Instant } from '../time/zone';

const FORMAT = 'dayleaf-backup';
const VERSION = 2;
/** Enough of a file's start to hold its format, however it was indented. */
const HEAD_CHARS = 100;

/** About 100,000 items. */
export const MAX_BACKUP_BYTES = 50_000_000;

export type BackupEntry = { [C in Collection]: { collection: C; record: LiveRecord<C> } }[Collection];

export interface Backup {
  savedAt: Instant;
  entries: BackupEntry[];
}

export type BackupFault = 'not-a-backup' | 'damaged' | 'newer';

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const contentSchema = z.object({ savedAt: instantSchema, entries: z.array(z.unknown()) });

/** No tombstones, so a restore deletes nothing. The text of a photo or a shared file stays on its device. */
function isBackedUp(entry: Entry | null): entry is BackupEntry {
  return entry?.record.deletedAt === null && !('fromFile' in entry.record && entry.record.fromFile);
}

/** Those of the captures that hold the whole message of one of these items. */
export function messagesOf(entries: readonly BackupEntry[], captures: readonly BackupEntry[]): BackupEntry[] {
  const ids = new Set(entries.map(({ record }) => 'captureId' in record && record.captureId));
  return captures.filter(({ collection, record }) => collection === 'captures' && ids.has(record.id));
}

export function backupOf(stored: readonly Entry[], now: Instant): Backup {
  const live = stored.filter(isBackedUp);
  const plan = live.filter(({ collection }) => collection !== 'captures');
  return { savedAt: now, entries: [...plan, ...messagesOf(plan, live)] };
}

export function writeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, ...backup });
}

/** All of a file or none of it. */
export function readBackup(text: string): Backup | BackupFault {
  const json = parseJson(text.trim());
  if (json === undefined) return text.slice(0, HEAD_CHARS).includes(FORMAT) ? 'damaged' : 'not-a-backup';
  const head = headSchema.safeParse(json).data;
  if (!head) return 'not-a-backup';
  if (head.version > VERSION) return 'newer';
  const content = contentSchema.safeParse(json).data;
  const entries = content?.entries.map(parseEntry);
  return content && entries?.every(isBackedUp) ? { savedAt: content.savedAt, entries } : 'damaged';
}
