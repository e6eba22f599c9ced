import { type Entry, entryKey } from '../model/entry';
import type { Collection } from '../model/records';
import type { Instant } from '../time/zone';
import type { Ledger, Mark } from './ledger';
import type { LocalPlan } from './ports';

function staysOnDevice({ collection, record }: Entry): boolean {
  return collection === 'captures' && record.deletedAt === null && record.fromFile;
}

function isNewsTo(mark: Mark | undefined, record: Entry['record']): boolean {
  return !mark || record.updatedAt > mark.heldAt;
}

/** The records that may differ from the server's. It is never stored: each launch fills it from the plan itself. */
export class Outbox {
  /** When the server last refused this very version, sent alone. */
  readonly refusedAt = new WeakMap<Entry['record'], Instant>();
  private readonly candidates = new Map<string, { collection: Collection; id: string }>();

  constructor(private readonly plan: LocalPlan) {}

  /** Given a ledger, it leaves out at once what the server is known to hold. */
  consider(entries: readonly Entry[], ledger?: Ledger): void {
    for (const { collection, record } of entries) {
      const key = entryKey(collection, record.id);
      if (isNewsTo(ledger?.markAt(key), record)) this.candidates.set(key, { collection, id: record.id });
    }
  }

  /** Newest first. */
  unsent(ledger: Ledger): Entry[] {
    const unsent: Entry[] = [];
    for (const [key, { collection, id }] of this.candidates) {
      const entry = this.plan.find(collection, id);
      if (entry && !staysOnDevice(entry) && isNewsTo(ledger.markAt(key), entry.record)) unsent.push(entry);
      else this.candidates.delete(key);
    }
    return unsent.sort((left, right) => right.record.updatedAt - left.record.updatedAt);
  }
}
