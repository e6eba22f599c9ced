import { splitKey } from '../model/entry';
import { type Collection, COLLECTIONS } from '../model/records';
import type { Instant } from '../time/zone';
import type { Cursor, Position } from './ledger';
import type { LocalPlan, RemotePage, RemoteRow, SyncParts } from './ports';
import { seriesIn } from './stranded';
import { takeIn } from './take-in';

/** The server stamps a write when it arrives, and shows it up to this much later: perhaps after a younger one. */
export const WRITE_LAG_MS = 15_000;

const FROM_THE_START: Cursor = { after: null, furthest: null, lookBack: null };
const LOWEST_ID = '-';

function isPast(position: Position, other: Position | null): boolean {
  if (!other) return true;
  if (position.stampMicros !== other.stampMicros) return position.stampMicros > other.stampMicros;
  return position.id > other.id;
}

/** A look back moves the cursor itself, so one that is cut short goes on from where it was. */
function rewoundIfDue(cursor: Cursor, now: Instant): Cursor {
  const { lookBack } = cursor;
  if (!lookBack?.endedAt || Math.abs(now - lookBack.endedAt) < WRITE_LAG_MS) return cursor;
  return { ...cursor, after: { stampMicros: lookBack.fromMicros, id: LOWEST_ID }, lookBack: null };
}

function advanced(cursor: Cursor, { rows, hasMore }: RemotePage, askedAt: Instant, now: Instant): Cursor {
  const last = rows.at(-1)?.position;
  const owed = cursor.lookBack;
  const endedAt = hasMore ? null : now;
  if (!last || !isPast(last, cursor.furthest)) {
    return { ...cursor, after: last ?? cursor.after, lookBack: owed && { ...owed, endedAt: owed.endedAt ?? endedAt } };
  }
  const beganAt = owed?.beganAt ?? askedAt;
  const reachMicros = (WRITE_LAG_MS + Math.abs(now - beganAt)) * 1000;
  const fromMicros = Math.max(last.stampMicros - reachMicros, owed?.fromMicros ?? 0);
  return { after: last, furthest: last, lookBack: { fromMicros, beganAt, endedAt } };
}

function isOfKnownSeries({ collection, position, record }: RemoteRow, plan: LocalPlan): boolean {
  const rootId = 'rootId' in record && record.rootId;
  if (typeof rootId === 'string') return plan.find(collection, rootId) !== undefined;
  return seriesIn(plan.find(collection, position.id)?.record) !== undefined;
}

/** Brings in what was written since this device last read. A collection that fails holds up no other. */
export async function pull(parts: SyncParts): Promise<void> {
  const { remote, plan, ledger, now } = parts;
  const failures: unknown[] = [];
  const cursors = { ...ledger.cursors };
  const rows: RemoteRow[] = [];

  async function nextPage(
    collection: Collection,
  ): Promise<(RemotePage & { collection: Collection; cursor: Cursor })[]> {
    const askedAt = now();
    const cursor = rewoundIfDue(cursors[collection] ?? FROM_THE_START, askedAt);
    try {
      const page = await remote.pull(collection, cursor.after);
      return [{ ...page, collection, cursor: advanced(cursor, page, askedAt, now()) }];
    } catch (error) {
      failures.push(error);
      return [];
    }
  }

  for (let unread = COLLECTIONS; unread.length > 0;) {
    const pages = (await Promise.all(unread.map(nextPage))).flat();
    rows.push(...pages.flatMap((page) => page.rows));
    for (const { collection, cursor } of pages) cursors[collection] = cursor;
    unread = pages.filter(({ hasMore }) => hasMore).map(({ collection }) => collection);
    // A series that is known here is settled with its other pieces, which may be on the next page.
    if (unread.length > 0 && rows.some((row) => isOfKnownSeries(row, plan))) continue;
    await takeIn(rows.splice(0), parts);
    Object.assign(ledger.cursors, cursors);
  }
  if (failures.length > 0) throw failures[0];
}

/** Reads a collection again where this device lacks what it has seen on the server, as after damage to its storage. */
export function rewindIfMissing(keys: readonly string[], { plan, ledger }: Pick<SyncParts, 'plan' | 'ledger'>): void {
  for (const key of keys) {
    const [collection, id] = splitKey(key);
    if (!ledger.cursors[collection]?.after) continue;
    const heldAt = plan.find(collection, id)?.record.updatedAt ?? -Infinity;
    if (heldAt < (ledger.markAt(key)?.heldAt ?? heldAt)) ledger.cursors[collection] = FROM_THE_START;
  }
}
