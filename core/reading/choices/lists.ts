// The entries of one dated list are alike, so a choice that is unsure for one follows the others.
import type { Anchor } from '../candidates/anchors';
import type { Ranked } from '../learned/clues';
import type { Candidate, Timed } from './candidate';

const MIN_RECORDS = 3;
/** A time that stands beside a list is taken for it more readily than for a lone date. */
const SHARED_TIME_FROM = 0.3;
const LEAST_SUPPORT = 0.15;

export function groupsOf<Thing, Key>(things: Thing[], keyOf: (thing: Thing) => Key | undefined): Thing[][] {
  const groups = new Map<Key, Thing[]>();
  for (const thing of things) {
    const key = keyOf(thing);
    if (key !== undefined && !groups.get(key)?.push(thing)) groups.set(key, [thing]);
  }
  return [...groups.values()];
}

/** The mean chance of each kind of option over several choices. */
function meanChances<Thing, Key>(
  choices: Ranked<Thing>[][],
  keyOf: (value: Thing, choice: number) => Key,
): Map<Key, number> {
  const means = new Map<Key, number>();
  choices.forEach((options, choice) => {
    for (const { value, chance } of options) {
      const key = keyOf(value, choice);
      means.set(key, (means.get(key) ?? 0) + chance / choices.length);
    }
  });
  return means;
}

/** For each untimed entry of a list, the time that is given once for them all: "Meetings start at 7". */
export function sharedTimes(all: Timed[]): Map<Anchor, Anchor> {
  const shared = new Map<Anchor, Anchor>();
  for (const entries of groupsOf(all, ({ anchor, joins }) => joins.time && anchor.sentence.block.diary)) {
    const means = meanChances(
      entries.map(({ joins }) => joins.time ?? []),
      (giver) => giver,
    );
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

/** Where each date has a line of its own, the names all stand on the same side of them. */
export function alignTitles(candidates: Candidate[]): void {
  const dated = candidates.filter(
    ({ anchor }) => anchor.sentence.block.shape === 'date' && anchor.when.day?.form === 'date' && !anchor.role,
  );
  for (const records of groupsOf(dated, ({ anchor }) => anchor.kind)) {
    if (new Set(records.map(({ timing }) => timing.date)).size < MIN_RECORDS) continue;
    const offsetOf = ({ sentence }: Candidate['titles'][number]['value'], record: number): number =>
      sentence.index - (records[record]?.anchor.sentence.index ?? 0);
    const means = meanChances(
      records.map(({ titles }) => titles),
      offsetOf,
    );
    records.forEach(({ titles }, record) => {
      const worth = ({ value, chance }: Candidate['titles'][number]): number =>
        chance * (LEAST_SUPPORT + (means.get(offsetOf(value, record)) ?? 0)) ** 2;
      titles.sort((left, right) => worth(right) - worth(left));
    });
  }
}
