import { groupBy, memoise } from '../model/collections';
import { type Entry, entryKey, keyOf, splitKey } from '../model/entry';
import { idOnDay, rootIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { Day } from '../time/day';
import type { Instant } from '../time/zone';
import { settle } from './deletion';
import { carriedToLaterPieces, type Settled } from './later-pieces';
import type { LostEdit } from './lost-edit';
import { withWholeSchedules } from './lost-schedule';
import { baseOf, isDeleted, isLive, type Outcome, type Pair } from './pair';
import type { SyncParts } from './ports';
import { rootOf, rulingsOnSchedules } from './rival-cuts';
import { isSkipped, withSkipsAsTombstones, withTombstoneAsSkip } from './skipped-days';
import { dayOfRecord, droppedDayOf, strandedEdits } from './stranded';

/** The server's versions, by key. One that was asked for and is not there is null. */
export type Arrivals = Map<string, { entry: Entry; arrivedAt: Instant } | null>;

/** An item, an occurrence or a weekly plan, and those of the arrivals that would be deleted with it. */
interface Family {
  owner: Pair;
  members: Pair[];
}

const hasTombstone = ({ mine, theirs }: Pair): boolean => isDeleted(mine) || isDeleted(theirs);

function pairAt(key: string, arrivals: Arrivals, { plan, ledger, now }: SyncParts): Pair {
  const [collection, id] = splitKey(key);
  const { entry, arrivedAt = 0 } = arrivals.get(key) ?? {};
  const [held, theirs, mark] = [plan.find(collection, id)?.record, entry?.record, ledger.markAt(key)];
  // Damage to storage can leave an older version in a record's place.
  const mine = held && mark && held.updatedAt < mark.heldAt ? undefined : held;
  return { key, collection, mine, theirs, base: baseOf(mark, mine, theirs), arrivedAt, now: now() };
}

/** Prep can move to another item, so the newer version says where it belongs. */
function newestLive({ collection, mine, theirs }: Pair): Entry | undefined {
  const [record] = [theirs, mine].filter(isLive).sort((left, right) => right.updatedAt - left.updatedAt);
  return record && ({ collection, record } as Entry);
}

function familiesIn(arrivals: Arrivals, parts: SyncParts): Family[] {
  const pairs = Array.from(arrivals.keys(), (key) => pairAt(key, arrivals, parts));
  const byOwner = groupBy(pairs, (pair) => {
    const live = newestLive(pair);
    return live ? ownerKeyOf(live) : pair.key;
  });
  return Array.from(byOwner, ([ownerKey, all]) => ({
    owner: pairAt(ownerKey, arrivals, parts),
    members: all.filter(({ key }) => key !== ownerKey),
  }));
}

/** Each occurrence of a series is a family with its prep. */
function daysOf({ owner, members }: Family, arrivals: Arrivals, parts: SyncParts): (Family & { day: Day })[] {
  const byDay = groupBy(members, (pair) => dayOfRecord(newestLive(pair)?.record));
  return [...byDay].flatMap(([day, all]) => {
    const own = day && pairAt(entryKey('occurrences', idOnDay(splitKey(owner.key)[1], day)), arrivals, parts);
    if (!day || !own || (hasTombstone(own) && !isSkipped(own.theirs))) return [];
    return { day, owner: withSkipsAsTombstones(own), members: all.filter(({ key }) => key !== own.key) };
  });
}

/** A tombstone doesn't say which series it was part of, so any may be. */
function unsentPieces(families: Family[], { plan, ledger }: SyncParts): string[] {
  const roots = new Set(families.flatMap(({ owner }) => (owner.theirs && rootOf(owner)) ?? []));
  const mayBelong = ({ record }: Entry): boolean => isDeleted(record) || roots.has(rootIdOf(record));
  const isUnsent = (entry: Entry): boolean =>
    entry.record.updatedAt > (ledger.markAt(keyOf(entry))?.heldAt ?? Infinity);
  return roots.size > 0 ? plan.all().filter(mayBelong).filter(isUnsent).map(keyOf) : [];
}

/** A family's deletion, or a series' schedule, is settled at once. These are the records to see on the server before that. */
export function relatedKeys(arrivals: Arrivals, parts: SyncParts): string[] {
  const held = memoise(() => groupBy(parts.plan.all(), (entry) => entry.record.deletedAt ?? ownerKeyOf(entry)));
  const heldUnder = (ownerOrDeletion: string | Instant): Entry[] => held(null).get(ownerOrDeletion) ?? [];

  function wantedBy({ owner, members }: Family, heldMembers: () => Entry[]): string[] {
    const { key, mine, theirs, base } = owner;
    if (!theirs) return isDeleted(mine) || members.some((pair) => isDeleted(pair.theirs)) ? [key] : [];
    if (isDeleted(theirs)) return heldMembers().map(keyOf);
    if (isDeleted(mine)) return mine.updatedAt > base.heldAt ? heldUnder(mine.deletedAt).map(keyOf) : [];
    const mayBeStranded = mine && 'repeat' in mine && mine.repeat ? heldMembers() : [];
    return mayBeStranded.filter(({ record }) => droppedDayOf(record, mine, theirs)).map(keyOf);
  }

  const families = familiesIn(arrivals, parts);
  const ofFamilies = families.flatMap((family) => {
    const all = (): Entry[] => heldUnder(family.owner.key);
    const ofDays = daysOf(family, arrivals, parts).flatMap((each) =>
      wantedBy(each, () => all().filter(({ record }) => dayOfRecord(record) === each.day)),
    );
    return [...wantedBy(family, all), ...ofDays];
  });
  return [...ofFamilies, ...unsentPieces(families, parts)];
}

/** What this device is to hold now, and which of its edits gave way. */
export function reconcile(arrivals: Arrivals, parts: SyncParts): { outcomes: Outcome[]; lost: LostEdit[] } {
  const families = familiesIn(arrivals, parts);
  const outcomes = families.flatMap((family) => {
    const settled = settle(family.owner, family.members);
    const owner = settled.find(({ entry }) => keyOf(entry) === family.owner.key)?.entry.record ?? family.owner.mine;
    const ofSkippedDays = (isDeleted(owner) ? [] : daysOf(family, arrivals, parts))
      .flatMap((day) => (hasTombstone(day.owner) ? settle(day.owner, day.members) : []))
      .map(withTombstoneAsSkip);
    return [...new Map([...settled, ...ofSkippedDays].map((outcome) => [keyOf(outcome.entry), outcome])).values()];
  });
  const byKey = new Map(outcomes.map((outcome) => [keyOf(outcome.entry), outcome]));
  const settled: Settled = {
    pairAt: (key) => pairAt(key, arrivals, parts),
    outcomeAt: (key) => byKey.get(key),
    membersOf: (key) => families.find(({ owner }) => owner.key === key)?.members ?? [],
    isOnlyHere: (key) => !arrivals.get(key) && !parts.ledger.markAt(key),
    all: () => [
      ...parts.plan.all().filter((entry) => !byKey.has(keyOf(entry))),
      ...Array.from(byKey.values(), ({ entry }) => entry),
    ],
  };
  const lost = new Set(outcomes.flatMap((outcome) => outcome.lost ?? []));
  const include = (outcome: Outcome): void => {
    byKey.set(keyOf(outcome.entry), outcome);
    if (outcome.lost) lost.add(outcome.lost);
  };
  const rulings = rulingsOnSchedules(
    families.map(({ owner }) => owner),
    settled,
  );
  for (const outcome of rulings.flatMap((ruling) => ruling.outcomes)) {
    const overruled = byKey.get(keyOf(outcome.entry))?.lost;
    if (overruled) lost.delete(overruled);
    include(outcome);
  }
  carriedToLaterPieces(families, settled).forEach(include);
  const stranded = families.flatMap(({ owner, members }) =>
    strandedEdits({ ...owner, theirs: byKey.get(owner.key)?.entry.record }, members),
  );
  return {
    outcomes: [...byKey.values()],
    lost: withWholeSchedules(
      [...lost, ...rulings.flatMap((ruling) => ruling.lost), ...stranded],
      parts.plan.all,
      settled,
    ),
  };
}
