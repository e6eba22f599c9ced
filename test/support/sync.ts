// A server and a device in memory, for the cases that need control of every request.
import { put, remove, stamp } from '@/core/model/change';
import { entryKey, keyOf, outranks, parseEntry } from '@/core/model/entry';
import { Outbox } from '@/core/sync/outbox';
import { RemoteFailure } from '@/core/sync/ports';
import { rewindIfMissing } from '@/core/sync/pull';
import { syncRound } from '@/core/sync/round';
import { NOW } from './records';

const compare = (left, right) => left.stampMicros - right.stampMicros || +(left.id > right.id) - +(left.id < right.id);

/** As in firestore.rules. A write without `baseAt` is a 1.0 client's. */
function follows({ record, baseAt }, stored) {
  if (!stored) return true;
  const { updatedAt } = stored.record;
  if (baseAt === undefined) return stored.baseAt === undefined && record.updatedAt >= updatedAt;
  return baseAt === updatedAt && record.updatedAt > updatedAt;
}

/** Refuses a stale write, and whatever `refuses` picks. */
export class MemoryServer {
  time = NOW;
  pageSize = 250;
  /** How long after its stamp a write shows. */
  lagMs = 0;
  documents = new Map();
  counts = { pushes: 0, writes: 0, reads: 0 };
  refuses = (_entry) => false;

  async pull(collection, after) {
    const rows = [...this.documents.values()]
      .filter((stored) => stored.collection === collection && (!after || compare(stored.position, after) > 0))
      .sort((left, right) => compare(left.position, right.position))
      .slice(0, this.pageSize);
    this.counts.reads += rows.length;
    return { rows, hasMore: rows.length === this.pageSize };
  }

  async fetch(collection, ids) {
    this.counts.reads += ids.length;
    return ids.flatMap((id) => this.documents.get(entryKey(collection, id)) ?? []);
  }

  async push(writes, arrivedAt = ++this.time - this.lagMs) {
    this.counts.pushes += 1;
    const isRefused = (write) => !follows(write, this.documents.get(keyOf(write))) || this.refuses(write);
    if (writes.some(isRefused)) throw new RemoteFailure('refused');
    this.counts.writes += writes.length;
    for (const write of writes) {
      this.documents.set(keyOf(write), { ...write, position: { stampMicros: arrivedAt * 1000, id: write.record.id } });
    }
  }

  record(collection, id) {
    return this.documents.get(entryKey(collection, id))?.record;
  }
}

export class MemoryDevice {
  entries = new Map();
  lost = [];
  private savedLedger = { marks: new Map(), cursors: {} };
  private parts;

  constructor(
    private remote,
    private now = () => remote.time,
  ) {
    this.restart();
  }

  /** Forgets all that was not saved. */
  restart() {
    const { marks, cursors } = structuredClone(this.savedLedger);
    const ledger = {
      cursors,
      markAt: (key) => marks.get(key),
      setMark: (key, mark) => marks.set(key, mark),
      markedKeys: () => [...marks.keys()],
      save: async () => void (this.savedLedger = structuredClone({ marks, cursors })),
    };
    const plan = {
      find: (collection, id) => this.entries.get(entryKey(collection, id)),
      all: () => [...this.entries.values()],
      merge: async (entriesToSave) => this.merge(await entriesToSave()),
    };
    const keepLost = async (edits) => void this.lost.push(...edits);
    this.parts = { remote: this.remote, now: this.now, ledger, plan, keepLost, outbox: new Outbox(plan) };
    this.parts.outbox.consider([...this.entries.values()], ledger);
    rewindIfMissing(ledger.markedKeys(), this.parts);
  }

  merge(entries) {
    for (const entry of entries.map(parseEntry)) {
      const held = this.entries.get(keyOf(entry));
      if (held && !outranks(entry.record, held.record)) continue;
      this.entries.set(keyOf(entry), entry);
      this.parts.outbox.consider([entry]);
    }
  }

  commit(change) {
    const entry = stamp(change, this.record(change.collection, change.id), this.now());
    this.merge([entry]);
    return entry.record;
  }

  put = (collection, record) => this.commit(put(collection, record));
  remove = (collection, id) => this.commit(remove(collection, id));
  record = (collection, id) => this.entries.get(entryKey(collection, id))?.record;
  unsent = () => this.parts.outbox.unsent(this.parts.ledger).map(({ record }) => record);
  sync = () => syncRound(this.parts, { reads: true });
}
