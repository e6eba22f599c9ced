// A skipped occurrence is stored as a live record, but to the user it is deleted. Sync settles it as a tombstone.
import { unchangedOccurrence } from '../model/change';
import { editsOf, REST, withEdits } from '../model/edits';
import type { Entry } from '../model/entry';
import type { Occurrence } from '../model/records';
import { isLive, type Outcome, type Pair, type Version } from './pair';

export const isSkipped = (version: Version | undefined): version is Occurrence & { status: 'removed' } =>
  isLive(version) && 'changes' in version && version.status === 'removed';

function asTombstone(skipped: Occurrence): Version {
  const { stamps, overruled } = editsOf(skipped);
  const made = stamps.status ?? stamps[REST];
  const { id, updatedAt } = skipped;
  return withEdits({ id, updatedAt, deletedAt: made.madeAt }, { stamps: { [REST]: made }, overruled });
}

export function withSkipsAsTombstones(pair: Pair): Pair {
  const { mine, theirs, base } = pair;
  const own = isSkipped(mine) && base.own.includes('status') ? [REST] : base.own;
  const held = mine ?? (isSkipped(theirs) ? unchangedOccurrence(theirs.id) : undefined);
  const [here, there] = [held, theirs].map((version) => (isSkipped(version) ? asTombstone(version) : version));
  return { ...pair, mine: here, theirs: there, base: { ...base, own } };
}

export function withTombstoneAsSkip(outcome: Outcome): Outcome {
  const { collection, record } = outcome.entry;
  if (collection !== 'occurrences' || record.deletedAt === null) return outcome;
  const skipped = { ...unchangedOccurrence(record.id), updatedAt: record.updatedAt, status: 'removed' } as const;
  const entry: Entry = { collection, record: withEdits(skipped, editsOf(record)) };
  return { ...outcome, entry };
}
