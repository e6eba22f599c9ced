import AsyncStorage from '@react-native-async-storage/async-storage';
import { groupBy } from '@/core/model/collections';
import type { Entry } from '@/core/model/entry';
import { createQueue, forEachWithPauses } from '../queue';
import { squeeze, type StoredPlan } from './in-place';
import { Journal } from './journal';
import { KEY_PREFIX, type KeyPrefixes, keysUnder, prefixesOf, shelfOfKey } from './keys';
import { type NeedOf, needOfMerge } from './need';
import { unpackPiece } from './piece';
import { currentProfileId } from './profile';
import { RecordIndex } from './record-index';
import { fits, keepReserve, StorageFullError, usingReserve } from './room';
import { settleShelf } from './settle-shelf';
import { writeEntries } from './write-entries';

const READ_TRIES = 3;

async function readRows(
  prefixes: KeyPrefixes,
  triesLeft = READ_TRIES,
): Promise<readonly (readonly [string, string | null])[]> {
  const keys = await keysUnder(prefixes.shelf, prefixes.journal);
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  // A piece that vanished was just replaced by another tab.
  return triesLeft > 1 && rows.some(([, value]) => value === null) ? readRows(prefixes, triesLeft - 1) : rows;
}

/** The plan on AsyncStorage. A save goes to the journal; settling later moves it to its shelves. */
export class PlanStorage {
  index = new RecordIndex();
  private prefixes = KEY_PREFIX;
  private isClosed = false;
  private journal = new Journal(KEY_PREFIX.journal);
  private readonly inTurn = createQueue();
  private readonly settleInTurn = createQueue();

  async open(profileId: string = currentProfileId()): Promise<void> {
    this.prefixes = prefixesOf(profileId);
    const rows = await readRows(this.prefixes);
    this.index = new RecordIndex();
    this.journal = new Journal(this.prefixes.journal);
    this.isClosed = false;
    const journalled = rows.flatMap(([key, value]) => {
      if (value === null) return [];
      if (key.startsWith(this.prefixes.journal)) return this.journal.readPart(key, value);
      this.index.addPiece(shelfOfKey(key), value);
      return [];
    });
    this.admitJournalled(journalled);
  }

  /** A device that an earlier version filled gets its reserve out of the room that tighter rows leave. */
  claimReserve(): Promise<unknown> {
    return this.inTurn(async () => (await keepReserve()) || squeeze(this.stored()).then(keepReserve));
  }

  /** Saves all of the entries or none. They are worked out in turn, so they build on every earlier save. */
  save(entriesToSave: () => Entry[] | Promise<Entry[]>, needOf: NeedOf = needOfMerge): Promise<Entry[]> {
    return this.inTurn(async () => {
      if (this.isClosed) throw new Error('The plan is closed.');
      const entries = await entriesToSave();
      await writeEntries(this.stored(), entries, needOf(entries, this.index));
      return entries;
    });
  }

  settle(): Promise<void> {
    return this.settleInTurn(async () => {
      if (!this.isClosed && !(await fits(this.settleShelves()))) await usingReserve(() => this.settleInSteps());
    });
  }

  /** Returns the entries that another tab's write brought. */
  follow(key: string, value: string, isRewrite = false): Entry[] {
    if (key.startsWith(this.prefixes.journal)) {
      return this.admitJournalled(isRewrite ? unpackPiece(value).entries : this.journal.readPart(key, value));
    }
    if (!isRewrite || !key.startsWith(this.prefixes.shelf)) return [];
    const winners = this.index.winnersAmong(unpackPiece(value).entries);
    for (const entry of winners) this.index.place(entry, shelfOfKey(key));
    return winners;
  }

  /** Waits for the saves and the settling that are under way, and refuses later saves. */
  close(): Promise<void> {
    return this.settleInTurn(() => this.inTurn(async () => void (this.isClosed = true)));
  }

  private stored(): StoredPlan {
    return { index: this.index, journal: this.journal, shelfPrefix: this.prefixes.shelf };
  }

  private async settleShelves(): Promise<void> {
    const [spentKeys, shelves] = await this.inTurn(
      async () => [this.journal.spentKeys(), [...this.index.unsettled]] as const,
    );
    const storedKeys = groupBy(shelves.length > 0 ? await keysUnder(this.prefixes.shelf) : [], shelfOfKey);
    await forEachWithPauses(shelves, (shelf) =>
      this.inTurn(() => settleShelf(this.index, this.prefixes.shelf, shelf, storedKeys.get(shelf) ?? [])),
    );
    await this.inTurn(() => this.journal.discard(spentKeys));
  }

  /** Where the journal and the shelves can't both hold a save, what has reached its shelf leaves the journal. */
  private async settleInSteps(): Promise<void> {
    for (let leftBefore = Infinity; ;) {
      const left = (await this.inTurn(() => squeeze(this.stored()))) + this.index.unsettled.size;
      if (left >= leftBefore) throw new StorageFullError();
      if (await fits(this.settleShelves())) return;
      leftBefore = left;
    }
  }

  private admitJournalled(entries: Entry[]): Entry[] {
    // The search also opens the shelves that hold older versions, so that settling clears those.
    const winners = this.index.winnersAmong(entries);
    for (const entry of entries) this.index.admit(entry);
    return winners;
  }
}
