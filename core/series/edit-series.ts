import { type Change, netChanges, put, remove } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { dayOfItem } from '../model/item';
import { idOnDay, originalDayOf, rootIdOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Series } from '../model/records';
import { uidAfterCut } from '../model/uids';
import type { Day } from '../time/day';
import { toInstant } from '../time/zone';
import {
  asSeries,
  endBefore,
  placeInSeries,
  putItem,
  type Reach,
  removeRecordsFrom,
  skipDay,
  withWholeTiming,
} from './edit-item';
import { daysOfSeries, occurrenceOn } from './occurrences';
import { reschedule, type Schedule } from './reschedule';
import { rhythmOf } from './rule';

export interface ItemEdit {
  changes: Change[];
  /** The item, occurrence or series that now holds the prep of what was edited. */
  itemId: string;
  /** The edited item's own id now. Null if a new end has left it out of its series. */
  editedId: string | null;
  /** The id that one of the edited item's prep tasks has under `itemId`. */
  prepIdOf(shownId: string): string;
}

/** A series, and what takes its place from one of its days on. */
interface Succession extends Pick<ItemEdit, 'prepIdOf'> {
  series: Series;
  /** The original day of the edited occurrence. */
  day: Day;
  from: Day;
  identity: Pick<Item, 'id' | 'updatedAt'>;
}

type Successor = Pick<ItemEdit, 'changes' | 'editedId'>;

/** The edited occurrence stays, with its tick and its prep as they were shown. */
function asSingle(plan: Plan, { rootId, ...edited }: Item, { series, identity, prepIdOf }: Succession): Successor {
  const itemId = identity.id;
  const changes = [
    ...plan.prepsOf(series.id).flatMap(({ id }) => (itemId === series.id ? remove('preps', id) : [])),
    put('items', { ...edited, ...identity }),
    ...plan.prepsOf(edited.id).map((prep) => {
      const id = prepIdOf(prep.id);
      return put('preps', { ...prep, id, itemId, updatedAt: plan.find('preps', id)?.updatedAt ?? 0 });
    }),
  ];
  return { changes, editedId: itemId };
}

function scheduled({ series, day }: Succession, changed: Partial<Item>, { rule, first }: Schedule): Series {
  const { clock, zone } = series.repeat;
  const next = asSeries({ ...occurrenceOn(series, day), ...changed }, rule, changed.repeat?.zone ?? zone, first);
  // On the day of a clock change, an occurrence's start may not show the series' own clock.
  const keepsClock = clock !== null && next.repeat.zone === zone && !('start' in changed);
  return keepsClock ? { ...next, start: toInstant(next.date, clock, zone), repeat: { rule, clock, zone } } : next;
}

/** Ticks, skipped days, changes and prep go with their occurrences. The edited one gives up what was changed again. */
export function carryRecords(
  plan: Plan,
  { series, day, identity, prepIdOf }: Omit<Succession, 'from'>,
  newDayOf: (oldDay: Day) => Day | undefined,
  changed: Partial<Item>,
): Change[] {
  const { occurrences, preps } = plan.recordsUnder(series.id);
  return [
    ...occurrences.flatMap((own) => {
      const oldDay = originalDayOf(own.id) ?? '';
      const newDay = newDayOf(oldDay);
      const kept = Object.entries(own.changes).filter(([field]) => oldDay !== day || !(field in changed));
      if (!newDay) return [];
      return put('occurrences', { ...own, id: idOnDay(identity.id, newDay), changes: Object.fromEntries(kept) });
    }),
    ...preps.flatMap((prep) => {
      const newDay = newDayOf(originalDayOf(prep.itemId) ?? '');
      if (!newDay) return [];
      const id = originalDayOf(prep.id) ? idOnDay(prepIdOf(prep.id), newDay) : prep.id;
      return put('preps', { ...prep, id, itemId: idOnDay(identity.id, newDay) });
    }),
  ];
}

function asNextSeries(plan: Plan, before: Item, edited: Series, succession: Succession): Successor {
  const { series, day, from, identity, prepIdOf } = succession;
  const { rule, zone } = edited.repeat;
  const changed = withWholeTiming(changedFields(before, edited), edited);
  const shownDay = dayOfItem(edited, zone);
  const keepsDay =
    shownDay === dayOfItem(before, series.repeat.zone) && rhythmOf(rule) === rhythmOf(series.repeat.rule);
  const schedule = reschedule(series, { from, day, to: keepsDay ? day : shownDay, rule });
  const root = identity.id !== series.id && { rootId: rootIdOf(series) };
  const successor = { ...scheduled(succession, changed, schedule), ...identity, ...root };

  const days = daysOfSeries(successor);
  const isKept = (other: Day | undefined): other is Day =>
    other !== undefined && days.has(other) && !schedule.skipped.includes(other);
  const landing = [schedule.imageOf(day)].find(isKept);
  const newDayOf = (oldDay: Day): Day | undefined => {
    if (oldDay < from) return undefined;
    if (oldDay === day) return landing;
    if (isKept(oldDay)) return oldDay === landing ? undefined : oldDay;
    const isFree = (other: Day): boolean => other !== landing && (other < from || !daysOfSeries(series).has(other));
    return [schedule.imageOf(oldDay)].filter(isKept).find(isFree);
  };
  const prepCopies = (identity.id === series.id ? [] : plan.prepsOf(series.id)).map((prep) =>
    put('preps', { ...prep, id: prepIdOf(prep.id), updatedAt: 0, itemId: identity.id }),
  );
  const changes = [
    put('items', successor),
    ...prepCopies,
    ...schedule.skipped.map((skipped) => skipDay(identity.id, skipped, plan)),
    ...carryRecords(plan, succession, newDayOf, changed),
  ];
  return { changes, editedId: landing ? idOnDay(identity.id, landing) : null };
}

/**
 * Stores an edited item. For an occurrence, `reach` says how much of its series takes on what was changed, its
 * `repeat` included: "following" ends the series and begins another. For a user's edit, see `editThroughout`.
 */
export function editItem(plan: Plan, edited: Item, reach: Reach, newId: () => string): ItemEdit {
  const { id, repeat } = edited;
  const within = reach === 'one' ? null : placeInSeries(plan, id);
  const before = within && plan.find('items', id);
  if (!within || !before)
    return { changes: [putItem(plan, edited)], itemId: id, editedId: id, prepIdOf: (shownId) => shownId };

  const { series, day } = within;
  const from = reach === 'all' ? series.date : day;
  const isSplit = from > series.date;
  const identity = isSplit
    ? { id: newId(), updatedAt: 0, uid: series.uid && uidAfterCut(series.uid, from), externalRefs: [] }
    : { id: series.id, updatedAt: series.updatedAt };
  const newPrepIds = new Map((isSplit ? plan.prepsOf(series.id) : []).map((prep) => [prep.id, newId()]));
  const prepIdOf = (shownId: string): string => newPrepIds.get(seriesIdOf(shownId)) ?? seriesIdOf(shownId);

  const succession = { series, day, from, identity, prepIdOf };
  const { changes, editedId } = repeat
    ? asNextSeries(plan, before, { ...edited, repeat }, succession)
    : asSingle(plan, edited, succession);
  const ending = isSplit ? endBefore(plan, series, from) : removeRecordsFrom(plan, series.id, from);
  return { changes: netChanges([...ending, ...changes], plan), itemId: identity.id, editedId, prepIdOf };
}
