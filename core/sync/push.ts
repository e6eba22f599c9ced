import { type Entry, entryKey } from '../model/entry';
import { markOf } from './ledger';
import { RemoteFailure, type SyncParts } from './ports';

const BATCH = { writes: 250, chars: 250_000 };
/** Bounds a round's requests when the server refuses everything. The next round goes on with the rest. */
const MAX_REFUSED_RECORDS = 25;

function* batchesOf(entries: readonly Entry[]): Iterable<Entry[]> {
  let batch: Entry[] = [];
  let chars = 0;
  for (const entry of entries) {
    batch.push(entry);
    chars += JSON.stringify(entry.record).length;
    if (batch.length < BATCH.writes && chars < BATCH.chars) continue;
    yield batch;
    batch = [];
    chars = 0;
  }
  if (batch.length > 0) yield batch;
}

/** One refused write fails its whole batch, so a refused batch is halved until only the culprits stay unsent. */
export async function push(unsent: readonly Entry[], { remote, ledger, outbox, now }: SyncParts): Promise<void> {
  let refusals = 0;

  async function send(batch: readonly Entry[]): Promise<void> {
    if (refusals >= MAX_REFUSED_RECORDS) return;
    try {
      await remote.push(batch);
      for (const { collection, record } of batch) ledger.setMark(entryKey(collection, record.id), markOf(record));
    } catch (error) {
      if (!(error instanceof RemoteFailure && error.reason === 'refused')) throw error;
      if (batch.length > 1) {
        const middle = Math.floor(batch.length / 2);
        await send(batch.slice(0, middle));
        await send(batch.slice(middle));
      } else {
        refusals += 1;
        for (const { record } of batch) outbox.refusedAt.set(record, now());
      }
    }
  }

  const refusedAt = ({ record }: Entry): number => outbox.refusedAt.get(record) ?? 0;
  const refusedBefore = unsent.filter(refusedAt).sort((left, right) => refusedAt(left) - refusedAt(right));
  for (const batch of batchesOf(unsent.filter((entry) => !refusedAt(entry)))) await send(batch);
  for (const entry of refusedBefore) await send([entry]);
}
