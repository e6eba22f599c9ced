import { chunksOf, groupBy } from '../model/collections';
import { type Entry, keyOf } from '../model/entry';
import { NO_MARK } from './ledger';
import { ownFieldsOf } from './pair';
import { RemoteFailure, type SyncParts } from './ports';
import { pull } from './pull';
import { seriesIn } from './stranded';
import { fetchRows, takeIn } from './take-in';

const BATCH = { writes: 250, chars: 250_000 };
/** Bounds a round's requests when the server refuses everything. The next round goes on with the rest. */
const MAX_REFUSALS = 25;

/** Entries that are never sent apart: what was deleted together, so that no device sees half of it, or else just one. */
type Unit = Entry[];

const unitsOf = (entries: readonly Entry[]): Unit[] => [
  ...groupBy(entries, ({ record }) => record.deletedAt ?? record).values(),
];

function firstBatchOf(units: readonly Unit[]): Unit[] {
  const batch: Unit[] = [];
  let [writes, chars] = [0, 0];
  for (const unit of units) {
    batch.push(unit);
    writes += unit.length;
    chars += JSON.stringify(unit).length;
    if (writes >= BATCH.writes || chars >= BATCH.chars) break;
  }
  return batch;
}

async function isAccepted(batch: readonly Entry[], { remote, ledger }: SyncParts): Promise<boolean> {
  const writes = batch.map((entry) => {
    const mark = ledger.markAt(keyOf(entry));
    return { ...entry, baseAt: mark && !mark.mayBeStripped ? mark.at : null };
  });
  try {
    await remote.push(writes);
  } catch (error) {
    if (error instanceof RemoteFailure && error.reason === 'refused') return false;
    throw error;
  }
  for (const entry of batch) {
    const { updatedAt } = entry.record;
    const own = ownFieldsOf(entry.record, ledger.markAt(keyOf(entry)) ?? NO_MARK);
    ledger.setMark(keyOf(entry), { at: updatedAt, heldAt: updatedAt, own });
  }
  return true;
}

/**
 * Sends what is unsent. A refusal mostly means that the server has a newer version, which is then joined with the one
 * here. Otherwise the batch is halved until only the culprits stay unsent, and later rounds try those one by one.
 */
export async function push(parts: SyncParts): Promise<void> {
  const { remote, ledger, outbox, now } = parts;
  const refused = new Set<Entry>();
  const failures: unknown[] = [];
  let refusals = 0;
  let pulling: Promise<void> | undefined;

  async function findCulprits(batch: readonly Unit[]): Promise<void> {
    if (batch.length === 1) {
      refusals += 1;
      for (const entry of batch.flat()) {
        refused.add(entry);
        outbox.refusedAt.set(entry.record, now());
      }
      return;
    }
    for (const half of chunksOf(batch, Math.ceil(batch.length / 2))) {
      if (refusals < MAX_REFUSALS && !(await isAccepted(half.flat(), parts))) await findCulprits(half);
    }
  }

  async function wasStale(entries: readonly Entry[]): Promise<boolean> {
    const seen = (): string => entries.map((entry) => ledger.markAt(keyOf(entry))?.at).join();
    const seenBefore = seen();
    // A series may have been split, and only a pull brings its other piece with it.
    if (entries.some(({ record }) => seriesIn(record))) await pull(parts);
    else await (pulling ??= pull(parts).catch((error: unknown) => void failures.push(error)));
    if (seen() !== seenBefore) return true;
    try {
      return await takeIn(await fetchRows(entries.map(keyOf), remote), parts);
    } catch (error) {
      if (error instanceof RemoteFailure && error.reason !== 'refused') throw error;
      // The rest still go if the newer version can't be read, or the device is too full to store it.
      failures.push(error);
      return false;
    }
  }

  const refusedAt = ([entry]: Unit): number => (entry && outbox.refusedAt.get(entry.record)) ?? 0;
  while (refusals < MAX_REFUSALS) {
    const units = unitsOf(outbox.unsent(ledger).filter((entry) => !refused.has(entry)));
    const [next] = units.sort((left, right) => refusedAt(left) - refusedAt(right));
    if (!next) break;
    const batch = refusedAt(next) ? [next] : firstBatchOf(units.filter((unit) => !refusedAt(unit)));
    if (!(await isAccepted(batch.flat(), parts)) && !(await wasStale(batch.flat()))) await findCulprits(batch);
  }
  if (failures.length > 0) throw failures[0];
}
