// For storage too full to hold a row beside its successor: these rewrite rows where they are.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Entry, keyOf, outranks } from '@/core/model/entry';
import type { Journal } from './journal';
import { keysUnder, shelfOfKey } from './keys';
import { isFromOlderVersion, packPiece, unpackPiece } from './piece';
import type { RecordIndex } from './record-index';
import { shelfOf } from './shelves';

export interface StoredPlan {
  index: RecordIndex;
  journal: Journal;
  shelfPrefix: string;
}

interface Row {
  key: string;
  stored: string;
  /** Null for a part of the journal. */
  shelf: string | null;
  entries: Entry[];
}

/** The sound rows among those wanted, shelves first. */
async function readRows(
  { journal, shelfPrefix }: StoredPlan,
  isWanted: (stored: string, shelf: string | null) => boolean,
): Promise<Row[]> {
  const keys = [...(await keysUnder(shelfPrefix)), ...journal.appliedKeys()];
  return (keys.length > 0 ? await AsyncStorage.multiGet(keys) : []).flatMap(([key, stored]) => {
    const shelf = key.startsWith(shelfPrefix) ? shelfOfKey(key) : null;
    if (stored === null || !isWanted(stored, shelf)) return [];
    const { entries, trouble } = unpackPiece(stored);
    return trouble ? [] : { key, stored, shelf, entries };
  });
}

/**
 * Drops what is stored twice or outdated, and packs format 1's rows tighter. No write needs any room.
 * Resolves to how many entries are left in the journal.
 */
export async function squeeze(plan: StoredPlan): Promise<number> {
  const { index } = plan;
  const rows = await readRows(
    plan,
    (stored, shelf) => !shelf || index.unsettled.has(shelf) || isFromOlderVersion(stored),
  );
  const safe = new Set<Entry>();
  let journalled = 0;
  for (const { key, stored, shelf, entries } of rows) {
    const shelved = new Set(shelf ? index.on(shelf) : []);
    const kept = entries.filter((entry) => {
      const newest = index.known(entry.collection, entry.record.id);
      // Another tab has only just written it.
      if (!newest || outranks(entry.record, newest.record)) return true;
      if (outranks(newest.record, entry.record) || safe.has(newest)) return false;
      if (!shelf) return index.unsettled.has(shelfOf(entry));
      if (shelved.has(newest)) safe.add(newest);
      return true;
    });
    if (!shelf) journalled += kept.length;
    const piece = packPiece(kept);
    // A save in several parts counts only while all of them are there.
    if (kept.length === 0 && (shelf || key.endsWith('/1/1'))) await AsyncStorage.removeItem(key);
    else if (piece.length <= stored.length && piece !== stored) await AsyncStorage.setItem(key, piece);
  }
  return journalled;
}

/** Saves each entry over its older version, so that a deletion, and its undo, need no more room than they free. */
export async function overwrite(plan: StoredPlan, entries: readonly Entry[]): Promise<void> {
  const incoming = new Map(entries.map((entry) => [keyOf(entry), entry]));
  const homes = new Map<Entry, string | null>();
  const rows = await readRows(plan, (stored) => entries.some(({ record }) => stored.includes(record.id)));
  const rewrites = rows.map((row) => {
    const kept = row.entries.flatMap((held) => {
      const next = incoming.get(keyOf(held));
      if (!next) return held;
      const isDeletion = next.record.deletedAt !== null;
      if (!homes.has(next) && (isDeletion || !row.shelf || row.shelf === shelfOf(next))) {
        homes.set(next, row.shelf);
        return next;
      }
      // A live version stays until its live successor is safe.
      return isDeletion || held.record.deletedAt !== null ? [] : held;
    });
    const piece = packPiece(kept);
    return { ...row, piece, growth: piece.length - row.stored.length };
  });

  const done: Row[] = [];
  try {
    for (const row of rewrites.sort((left, right) => left.growth - right.growth)) {
      await AsyncStorage.setItem(row.key, row.piece);
      done.unshift(row);
      if (!row.shelf) plan.journal.rewritten.add(row.key);
    }
    await plan.journal.write(entries.filter((entry) => !homes.has(entry)));
  } catch (error) {
    for (const { key, stored } of done) await AsyncStorage.setItem(key, stored);
    throw error;
  }
  for (const entry of entries) {
    const shelf = homes.get(entry);
    if (shelf) plan.index.place(entry, shelf);
    else plan.index.admit(entry);
  }
}
