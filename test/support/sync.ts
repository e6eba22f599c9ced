// A server and a device in memory, for the cases that need control of every request.
import { put, remove, stamp } from '@/core/model/change';
import { entryKey, outranks, parseEntry } from '@/core/model/entry';
import { Outbox } from '@/core/sync/outbox';
import { RemoteFailure } from '@/core/sync/ports';
import { rewindIfMissing } from '@/core/sync/pull';
import { syncRound } from '@/core/sync/round';
import { NOW } from './records';

const keyOf = ({ collection, record }) => entryKey(collection, record.id);
const compare = (left, right) => left.stampMicros - right.stampMicros || +(left.id > right.id) - +(left.id < right.id);

/** Refuses an older `updatedAt`, as firestore.rules does, and whatever `refuses` picks. */
export class MemoryServer {
  time = NOW;
  pageSize = 250;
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

  async push(entries, arrivedAt = ++this.time) {
    this.counts.pushes += 1;
    const isStale = (entry) => entry.record.updatedAt < this.documents.get(keyOf(entry))?.record.updatedAt;
    if (entries.some((entry) => isStale(entry) || this.refuses(entry))) throw new RemoteFailure('refused');
    this.counts.writes += entries.length;
    for (const entry of entries) {
      this.documents.set(keyOf(entry), { ...entry, position: { stampMicros: arrivedAt * 1000, id: entry.record.id } });
    }
  }

  record(collection, id) {
    return this.documents.get(entryKey(collection, id))?.record;
  }
}

export class MemoryDevice {
  entries = new Map();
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
      merge: async (entries) => this.merge(entries),
    };
    this.parts = { remote: this.remote, now: this.now, ledger, plan, outbox: new Outbox(plan) };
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
  sync = () => syncRound(this.parts);
}
