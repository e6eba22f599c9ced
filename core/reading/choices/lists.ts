// The entries of one dated list are alike, so a choice that is unsure for one follows the others.
import type { Anchor } from '../candidates/anchors';
import type { Timed } from './candidate';

/** A time that stands beside a list is taken for it more readily than for a lone date. */
const SHARED_TIME_FROM = 0.3;

export function groupsOf<Thing, Key>(things: Thing[], keyOf: (thing: Thing) => Key | undefined): Thing[][] {
  const groups = new Map<Key, Thing[]>();
  for (const thing of things) {
    const key = keyOf(thing);
    if (key !== undefined && !groups.get(key)?.push(thing)) groups.set(key, [thing]);
  }
  return [...groups.values()];
}

/** For each untimed entry of a list, the time that is given once for them all: "Meetings start at 7". */
export function sharedTimes(all: Timed[]): Map<Anchor, Anchor> {
  const shared = new Map<Anchor, Anchor>();
  for (const entries of groupsOf(all, ({ anchor, joins }) => joins.time && anchor.sentence.block.diary)) {
    const means = new Map<Anchor | null, number>();
    for (const { value, chance } of entries.flatMap(({ joins }) => joins.time ?? []))
      means.set(value, (means.get(value) ?? 0) + chance / entries.length);
    const [giver] =
      [...means]
        .sort(([, left], [, right]) => right - left)
        .find(([date, mean]) => date && !date.sentence.block.diary && mean >= SHARED_TIME_FROM) ?? [];
    for (const { anchor, joins } of entries) {
      const hasItsOwn = joins.time?.[0]?.value?.sentence.block === anchor.sentence.block;
      if (giver && entries.length > 1 && !hasItsOwn && giver.sentence.block.shape !== 'date') shared.set(anchor, giver);
    }
  }
  return shared;
}
