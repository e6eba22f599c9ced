// A tombstone has no content, and the device that brings an item back may never have seen some of its prep. So the
// device that deleted the item keeps its newest prep, ticks and sessions for a while, and supplies them if it returns.
import { put } from '@/core/model/change';
import { type Entry, keyOf, splitKey } from '@/core/model/entry';
import { holderKeysOf } from '@/core/model/owner';
import { isGone, wasDeletedAlone } from '@/core/model/stamp-all';
import { logged } from '@/services/log';
import { changeTakenAlong } from '@/services/sync/stored-taken-along';
import { commit, findEntry, type PlanEvent } from '../plan/plan-store';

const wentAlong = (entry: Entry | undefined): boolean =>
  typeof entry?.record.deletedAt === 'number' && !wasDeletedAlone(entry.record);

const isStillAway = ({ collection, record }: Entry): boolean => wentAlong(findEntry(collection, record.id));

const isMissed = (entry: Entry): boolean =>
  isStillAway(entry) && !holderKeysOf(entry).some((key) => isGone(findEntry(...splitKey(key))?.record));

export function keepTakenAlong({ origin, entries, replaced }: PlanEvent): void {
  if (origin !== 'commit') return;
  const taken = entries.flatMap((entry, index) => (wentAlong(entry) && replaced?.[index]) || []);
  if (taken.length === 0) return;
  const keys = new Set(taken.map(keyOf));
  changeTakenAlong(async (kept) => [...taken, ...kept.filter((entry) => !keys.has(keyOf(entry)))]).catch(
    logged('keeping deleted prep'),
  );
}

export function returnTakenAlong(): Promise<void> {
  return changeTakenAlong(async (kept) => {
    if (kept.some(isMissed)) {
      await commit(() =>
        kept
          .filter(isMissed)
          .flatMap(({ collection, record }) =>
            record.deletedAt === null ? { ...put(collection, record), isTakenAlong: true } : [],
          ),
      );
    }
    return kept.filter(isStillAway);
  });
}
