import { chunksOf, groupBy } from '../model/collections';
import { entryKey, keyOf, parseEntry, splitKey } from '../model/entry';
import { type Arrivals, reconcile, relatedKeys } from './families';
import type { Outcome } from './pair';
import { MAX_FETCHED_IDS, type Remote, type RemoteRow, type SyncParts } from './ports';

/** A record that only a newer app can read gets no mark, so the server lets nothing here overwrite it. */
function addArrivals(arrivals: Arrivals, rows: readonly RemoteRow[]): void {
  for (const { collection, record, position } of rows) {
    const entry = parseEntry({ collection, record });
    if (entry) arrivals.set(keyOf(entry), { entry, arrivedAt: position.stampMicros / 1000 });
  }
}

function isNews({ collection, position, record }: RemoteRow, { plan, ledger }: SyncParts): boolean {
  const mark = ledger.markAt(entryKey(collection, position.id));
  if (mark?.at !== record.updatedAt || mark.mayBeStripped) return true;
  return (plan.find(collection, position.id)?.record.updatedAt ?? -Infinity) < mark.heldAt;
}

export async function fetchRows(keys: readonly string[], remote: Remote): Promise<RemoteRow[]> {
  const requests = [...groupBy(keys.map(splitKey), ([collection]) => collection)].flatMap(([collection, places]) =>
    chunksOf(
      places.map(([, id]) => id),
      MAX_FETCHED_IDS,
    ).map((ids) => remote.fetch(collection, ids)),
  );
  return (await Promise.all(requests)).flat();
}

/** Settles the server's rows against what is here, and saves the result. False if none of them was news. */
export async function takeIn(rows: readonly RemoteRow[], parts: SyncParts): Promise<boolean> {
  const { remote, plan, ledger, outbox, keepLost } = parts;
  const arrivals: Arrivals = new Map();
  addArrivals(
    arrivals,
    rows.filter((row) => isNews(row, parts)),
  );
  if (arrivals.size === 0) return false;

  const stillWanted = (): string[] => [...new Set(relatedKeys(arrivals, parts))].filter((key) => !arrivals.has(key));
  for (let keys = stillWanted(); keys.length > 0; keys = stillWanted()) {
    for (const key of keys) arrivals.set(key, null);
    addArrivals(arrivals, await fetchRows(keys, remote));
  }

  let outcomes: Outcome[] = [];
  await plan.merge(async () => {
    const reconciled = reconcile(arrivals, parts);
    // Kept first, so that a kill loses no edit unseen.
    if (reconciled.lost.length > 0) await keepLost(reconciled.lost);
    ({ outcomes } = reconciled);
    return outcomes.map(({ entry }) => entry);
  });
  for (const { entry, mark } of outcomes) if (mark) ledger.setMark(keyOf(entry), mark);
  outbox.consider(outcomes.map(({ entry }) => entry));
  return true;
}
