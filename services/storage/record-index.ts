import { type Entry, entryKey, keyOf, outranks } from '@/core/model/entry';
import type { Collection, LiveRecord } from '@/core/model/records';
import type { Day } from '@/core/time/day';
import { looksWhole, unpackPiece } from './piece';
import { mondayOfShelf, SHELF, shelfOf } from './shelves';
import { reportTrouble } from './trouble';

/** Past this many look-ups, opening everything is cheaper than searching for each. */
const MAX_SEARCHES = 20;

interface Shelf {
  unopened: string[];
  entries: Map<string, Entry>;
}

function liveRecords<C extends Collection>(wanted: C, entries: Entry[]): LiveRecord<C>[] {
  return entries
    .filter(({ collection, record }) => collection === wanted && record.deletedAt === null)
    .map(({ record }) => record as LiveRecord<C>);
}

/** The newest version of each stored record. A piece is parsed and validated when first needed. */
export class RecordIndex {
  /** Shelves whose stored pieces may differ from what they should hold. */
  readonly unsettled = new Set<string>();
  private readonly shelves = new Map<string, Shelf>();
  private readonly newest = new Map<string, { entry: Entry; shelf: string }>();
  private mondays: Day[] | undefined;

  addPiece(shelf: string, piece: string): void {
    if (looksWhole(piece)) this.shelf(shelf).unopened.push(piece);
    else this.openPiece(shelf, piece);
  }

  shelfNames(): Iterable<string> {
    return this.shelves.keys();
  }

  /** The weeks that have shelves of items, in order. */
  mondaysWithItems(): readonly Day[] {
    this.mondays ??= [...new Set([...this.shelves.keys()].flatMap((shelf) => mondayOfShelf(shelf) ?? []))].sort();
    return this.mondays;
  }

  on(shelf: string): Entry[] {
    this.open(shelf);
    return [...(this.shelves.get(shelf)?.entries.values() ?? [])];
  }

  recordsOn<C extends Collection>(collection: C, shelf: string): LiveRecord<C>[] {
    return liveRecords(collection, this.on(shelf));
  }

  /** All the records that hold an id anywhere in them, among others. */
  recordsNaming<C extends Collection>(collection: C, id: string): LiveRecord<C>[] {
    for (const shelf of this.shelves.keys()) this.open(shelf, id);
    return liveRecords(
      collection,
      Array.from(this.newest.values(), ({ entry }) => entry),
    );
  }

  all(): Entry[] {
    for (const shelf of this.shelves.keys()) this.open(shelf);
    return Array.from(this.newest.values(), ({ entry }) => entry);
  }

  /** For a record that is new, deleted or already read: it searches no other shelves. */
  known(collection: Collection, id: string): Entry | undefined {
    this.open(SHELF.deleted(id), id);
    return this.newest.get(entryKey(collection, id))?.entry;
  }

  find(collection: Collection, id: string): Entry | undefined {
    return this.known(collection, id) ?? this.search(collection, id);
  }

  /** Those of the entries that beat what is held. It opens every shelf that has a version of one. */
  winnersAmong(entries: readonly Entry[]): Entry[] {
    const isMany = entries.length > MAX_SEARCHES;
    if (isMany) for (const shelf of this.shelves.keys()) this.open(shelf);
    return entries.filter(({ collection, record }) => {
      const held = isMany ? this.known(collection, record.id) : this.search(collection, record.id);
      return !held || outranks(record, held.record);
    });
  }

  /** Takes in an entry that is saved in the journal, and not yet on its shelf. */
  admit(entry: Entry): void {
    const shelf = shelfOf(entry);
    this.unsettled.add(shelf);
    this.place(entry, shelf);
  }

  /** Returns whether the entry is the newest version of its record. */
  place(entry: Entry, shelf: string): boolean {
    const key = keyOf(entry);
    const held = this.newest.get(key);
    if (held && outranks(held.entry.record, entry.record)) {
      this.unsettled.add(shelf);
      return false;
    }
    if (held && !outranks(entry.record, held.entry.record)) return true;
    if (held) {
      this.shelf(held.shelf).entries.delete(key);
      this.unsettled.add(held.shelf);
    }
    this.shelf(shelf).entries.set(key, entry);
    this.newest.set(key, { entry, shelf });
    return true;
  }

  private search(collection: Collection, id: string): Entry | undefined {
    for (const shelf of this.shelves.keys()) this.open(shelf, id);
    return this.known(collection, id);
  }

  private shelf(name: string): Shelf {
    let shelf = this.shelves.get(name);
    if (!shelf) {
      shelf = { unopened: [], entries: new Map() };
      this.shelves.set(name, shelf);
      if (this.mondays && mondayOfShelf(name)) this.mondays = undefined;
    }
    return shelf;
  }

  private open(name: string, onlyIfHoldingId?: string): void {
    const unopened = this.shelves.get(name)?.unopened;
    if (!unopened?.length) return;
    if (onlyIfHoldingId && !unopened.some((piece) => piece.includes(onlyIfHoldingId))) return;
    for (const piece of unopened.splice(0)) this.openPiece(name, piece);
  }

  private openPiece(shelf: string, piece: string): void {
    const { entries, trouble } = unpackPiece(piece);
    for (const entry of entries) this.place(entry, shelf);
    if (trouble) reportTrouble(trouble);
    if (trouble === 'damaged') this.unsettled.add(shelf);
  }
}
