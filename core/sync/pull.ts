import { entryKey, parseEntry } from '../model/entry';
import type { Collection } from '../model/records';
import { joinSettings } from './join-settings';
import { type Cursor, markOf, type Position } from './ledger';
import type { RemotePage, SyncParts } from './ports';

/** The server stamps a write when it arrives, and shows it up to this much later: perhaps after a younger one. */
export const WRITE_LAG_MS = 15_000;

const FROM_THE_START: Cursor = { after: null, lookBack: null };
const LOWEST_ID = '-';

function isPast(position: Position, other: Position | null): boolean {
  if (!other) return true;
  if (position.stampMicros !== other.stampMicros) return position.stampMicros > other.stampMicros;
  return position.id > other.id;
}

async function takeIn(
  collection: Collection,
  { rows }: RemotePage,
  { plan, ledger, outbox }: SyncParts,
): Promise<void> {
  const read = rows.map((row) => ({ ...row, entry: parseEntry({ collection, record: row.record }) }));
  const entries = read.flatMap(({ entry }) => entry ?? []);
  await plan.merge(ledger.cursors[collection] ? entries : entries.map((entry) => joinSettings(entry, plan)));
  // A record that only a newer app can read is marked too, so `rewindIfMissing` asks for it again.
  for (const { position, record, entry } of read) {
    ledger.setMark(entryKey(collection, position.id), markOf(entry?.record ?? record));
  }
  outbox.consider(entries);
}

/** Brings in what was written to a collection since this device last read it. */
export async function pull(collection: Collection, parts: SyncParts): Promise<void> {
  const { remote, ledger, now } = parts;
  const startedAt = now();
  const cursor = { ...(ledger.cursors[collection] ?? FROM_THE_START) };
  const owed = cursor.lookBack;
  const looksBack = owed !== null && Math.abs(startedAt - owed.readAt) >= WRITE_LAG_MS;
  let position = looksBack ? { stampMicros: owed.fromMicros, id: LOWEST_ID } : cursor.after;
  let newlyOwed: Cursor['lookBack'] = null;
  let page: RemotePage;
  do {
    page = await remote.pull(collection, position);
    await takeIn(collection, page, parts);
    position = page.rows.at(-1)?.position ?? null;
    if (position && isPast(position, cursor.after)) {
      const fromMicros = position.stampMicros - (WRITE_LAG_MS + Math.abs(now() - startedAt)) * 1000;
      newlyOwed = { fromMicros, readAt: now() };
      cursor.after = position;
      cursor.lookBack = { ...newlyOwed, fromMicros: Math.min(fromMicros, owed?.fromMicros ?? fromMicros) };
    }
    if (looksBack && !page.hasMore) cursor.lookBack = newlyOwed;
    ledger.cursors[collection] = { ...cursor };
  } while (page.hasMore);
}

/** Reads a collection again where this device lacks what it has seen on the server, as after damage to its storage. */
export function rewindIfMissing(keys: readonly string[], { plan, ledger }: Pick<SyncParts, 'plan' | 'ledger'>): void {
  for (const key of keys) {
    const [collection, id] = key.split('/') as [Collection, string];
    if (!ledger.cursors[collection]?.after) continue;
    const heldAt = plan.find(collection, id)?.record.updatedAt ?? -Infinity;
    if (heldAt < (ledger.markAt(key)?.[0] ?? heldAt)) ledger.cursors[collection] = FROM_THE_START;
  }
}
