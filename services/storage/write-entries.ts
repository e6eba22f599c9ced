import type { Entry } from '@/core/model/entry';
import { overwrite, squeeze, type StoredPlan } from './in-place';
import type { Need } from './need';
import { fits, fitsWithSpare, isReserveLow, StorageFullError, usingReserve } from './room';
import { shelfOf } from './shelves';

/** A save of no more than this settles within the reserve. */
const FEW_ENTRIES = 50;
/** A new piece's key and brackets, and elbow room for moving entries out of the journal. */
const SETTLING_CHARS = { shelf: 100, entry: 50 };

function roomToSettle(entries: readonly Entry[]): number {
  if (entries.length <= FEW_ENTRIES) return 0;
  return new Set(entries.map(shelfOf)).size * SETTLING_CHARS.shelf + entries.length * SETTLING_CHARS.entry;
}

async function tryWriting(plan: StoredPlan, entries: readonly Entry[], need: Need): Promise<boolean> {
  const journalAll = async (): Promise<void> => {
    await plan.journal.write(entries);
    for (const entry of entries) plan.index.admit(entry);
  };
  if (need === 'adding') return fitsWithSpare(roomToSettle(entries), journalAll);
  if (await fits(journalAll())) return true;
  if (need === 'editing' && (await isReserveLow())) return false;
  return usingReserve(async () => (await fits(journalAll())) || fits(overwrite(plan, entries)));
}

/** Writes all of the entries, or rejects and leaves the plan as it was. */
export async function writeEntries(plan: StoredPlan, entries: readonly Entry[], need: Need): Promise<void> {
  if (entries.length === 0 || (await tryWriting(plan, entries, need))) return;
  await squeeze(plan);
  if (!(await tryWriting(plan, entries, need))) throw new StorageFullError();
}
