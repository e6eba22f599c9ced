// The entries of one dated list are alike, so a choice that is unsure for one follows the others.
import { groupBy } from '../../model/collections';
import type { Anchor } from '../candidates/anchors';
import { hasGoneBy } from '../candidates/gone-by';
import type { Judged, Timed } from './candidate';

/** A time that stands beside a list is taken for it more readily than for a lone date. */
const SHARED_TIME_FROM = 0.3;
const RULED_OUT = 0.002;
const ENTRY_FROM = 0.15;

/** Those of each list. */
const byList = <One extends Timed>(all: One[]): One[][] => [
  ...groupBy(
    all.filter(({ anchor }) => anchor.sentence.block.diary),
    ({ anchor }) => anchor.sentence.block.diary,
  ).values(),
];

/** The entries that are items because their neighbours are, and those that only seem to be ahead. */
export function entriesOf(judged: Judged[]): Record<'owed' | 'gone', Set<Judged>> {
  const [owed, gone] = [new Set<Judged>(), new Set<Judged>()];
  for (const list of byList(judged.filter(({ anchor }) => anchor.when.day))) {
    list.sort((left, right) => left.anchor.index - right.anchor.index);
    const dates = list.map(({ anchor }) => anchor);
    for (const [at, one] of list.entries()) if (hasGoneBy(one.anchor, at, dates)) gone.add(one);
    const coming = list.filter((one) => !gone.has(one));
    if (coming.filter(({ isKept }) => isKept).length < Math.max(2, coming.length / 2)) continue;
    for (const one of coming) if (one.chance >= ENTRY_FROM && !one.repeats) owed.add(one);
  }
  return { owed, gone };
}

/** For each untimed entry of a list, the time that is given once for them all: "Meetings start at 7". */
export function sharedTimes(all: Timed[]): Map<Anchor, Anchor> {
  const shared = new Map<Anchor, Anchor>();
  for (const entries of byList(all.filter(({ joins }) => joins.time))) {
    const means = new Map<Anchor | null, number>();
    for (const { value, chance } of entries.flatMap(({ joins }) => joins.time ?? []))
      means.set(value, (means.get(value) ?? 0) + chance / entries.length);
    const [giver] =
      [...means]
        .sort(([, left], [, right]) => right - left)
        .find(([date, mean]) => date && !date.sentence.block.diary && mean >= SHARED_TIME_FROM) ?? [];
    for (const { anchor, joins } of entries) {
      const hasItsOwn = joins.time?.[0]?.value?.sentence.block === anchor.sentence.block;
      if (joins.time?.some(({ value, chance }) => value === giver && chance < RULED_OUT)) continue;
      if (giver && entries.length > 1 && !hasItsOwn && giver.sentence.block.shape !== 'date') shared.set(anchor, giver);
    }
  }
  return shared;
}
