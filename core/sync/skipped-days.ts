// A skipped occurrence is stored as a live record, but to the user it is deleted. Sync settles it as a tombstone.
import { unchangedOccurrence } from '../model/change';
import { editsOf, REST, withEdits } from '../model/edits';
import type { Entry } from '../model/entry';
import type { Occurrence } from '../model/records';
import { NO_MARK } from './ledger';
import { isDeleted, isLive, type Outcome, type Pair, type Version } from './pair';

export const isSkipped = (version: Version | undefined): version is Occurrence & { status: 'removed' } =>
  isLive(version) && 'changes' in version && version.status === 'removed';

function asTombstone(skipped: Occurrence): Version {
  const { stamps, overruled } = editsOf(skipped);
  const made = stamps.status ?? stamps[REST];
  const { id, updatedAt } = skipped;
  return withEdits({ id, updatedAt, deletedAt: made.madeAt }, { stamps: { [REST]: made }, overruled });
}

export function withSkipsAsTombstones(pair: Pair): Pair {
  const { mine, base } = pair;
  const theirs = isSkipped(pair.theirs) ? asTombstone(pair.theirs) : pair.theirs;
  if (isDeleted(theirs) && !isLive(mine)) {
    // With no record of its own here, the occurrence is simply there.
    const plain = unchangedOccurrence(theirs.id);
    return {
      ...pair,
      theirs,
      mine: withEdits({ ...plain, updatedAt: mine?.updatedAt ?? 0 }, editsOf(plain)),
      base: NO_MARK,
    };
  }
  if (!isSkipped(mine)) return { ...pair, theirs };
  const own = base.own.includes('status') ? [REST] : base.own;
  return { ...pair, theirs, mine: asTombstone(mine), base: { ...base, own } };
}

export function withTombstoneAsSkip(outcome: Outcome): Outcome {
  const { collection, record } = outcome.entry;
  if (collection !== 'occurrences' || record.deletedAt === null) return outcome;
  const skipped = { ...unchangedOccurrence(record.id), updatedAt: record.updatedAt, status: 'removed' } as const;
  const entry: Entry = { collection, record: withEdits(skipped, editsOf(record)) };
  return { ...outcome, entry };
}
