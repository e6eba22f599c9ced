import { type Change, put, remove, unchangedOccurrence } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { spanMovedTo } from '../model/item';
import { idOnDay, originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import { type Item, type Occurrence, ownFieldsSchema, type Prep, type Series } from '../model/records';
import { type Day, shiftDay } from '../time/day';
import { toInstant, toWallTime, type Zone } from '../time/zone';
import { occurrenceBefore, occurrenceFrom } from './nearest-occurrence';
import { daysOfSeries, isSeries, occurrenceOn } from './occurrences';
import { endingOn, firstDayOf, type Rule } from './rule';

/** How much of a series a change to one of its occurrences is meant for. */
export type Reach = 'one' | 'following' | 'all';

/** The fields that say when an item is make sense only together, so one brings the others. */
export function withWholeTiming(
  changed: Partial<Item>,
  { date, start, durationMin, allDay, span }: Item,
): Partial<Item> {
  const timing = { date, start, durationMin, allDay, span };
  return Object.keys(timing).some((field) => field in changed) ? { ...changed, ...timing } : changed;
}

export function placeInSeries(plan: Plan, itemId: string): { series: Series; day: Day } | null {
  const day = originalDayOf(itemId);
  const series = day ? plan.find('items', seriesIdOf(itemId)) : undefined;
  return day && series && isSeries(series) ? { series, day } : null;
}

function ownRecord(plan: Plan | undefined, id: string, fields: Pick<Occurrence, 'status' | 'changes'>): Change {
  return put('occurrences', { ...(plan?.find('occurrences', id) ?? unchangedOccurrence(id)), ...fields });
}

/** Leaves a day out of a series. One that is new in the same commit needs no plan. */
export function skipDay(seriesId: string, day: Day, plan?: Plan): Change {
  return ownRecord(plan, idOnDay(seriesId, day), { status: 'removed', changes: {} });
}

export function skippedDaysOf(plan: Plan, seriesId: string): Day[] {
  const removed = plan.recordsUnder(seriesId).occurrences.filter(({ status }) => status === 'removed');
  return removed.flatMap(({ id }) => originalDayOf(id) ?? []).sort();
}

export function restoreDay(seriesId: string, day: Day, plan: Plan): Change {
  return ownRecord(plan, idOnDay(seriesId, day), { status: 'planned', changes: {} });
}

/** The item as a series that keeps its clock in `zone`. It begins on the rule's first day from `from`, or from its own. */
export function asSeries(item: Item, rule: Rule, zone: Zone, from?: Day): Series {
  const wall = item.start === null ? null : toWallTime(item.start, zone);
  const earliest = from ?? wall?.day ?? item.date;
  const date = firstDayOf(rule, earliest);
  if (!date) throw new TypeError('The rule gives no day');
  return {
    ...item,
    date,
    start: wall && toInstant(date, wall.clock, zone),
    span: spanMovedTo(date, item),
    repeat: { rule, clock: wall?.clock ?? null, zone },
    status: item.status === 'proposal' ? 'proposal' : 'planned',
  };
}

/** Stores an item as it now is. Of an occurrence, it stores only what differs from its series. */
export function putItem(plan: Plan, item: Item): Change {
  const within = placeInSeries(plan, item.id);
  if (!within) return put('items', item);
  const differing = withWholeTiming(changedFields(occurrenceOn(within.series, within.day), item), item);
  const own = Object.entries(differing).filter(([field]) => field in ownFieldsSchema.shape);
  return ownRecord(plan, item.id, {
    status: item.status === 'done' ? 'done' : 'planned',
    changes: Object.fromEntries(own),
  });
}

/** Takes a prep task off its item. An occurrence's copy is marked instead, or the series would supply it again. */
export function removePrep(prep: Prep): Change {
  return originalDayOf(prep.id) ? put('preps', { ...prep, isLeftOut: true }) : remove('preps', prep.id);
}

export function removeRecordsFrom(plan: Plan, seriesId: string, first: Day): Change[] {
  const { occurrences, preps } = plan.recordsUnder(seriesId);
  const isReached = (id: string): boolean => (originalDayOf(id) ?? '') >= first;
  return [
    ...occurrences.filter(({ id }) => isReached(id)).map(({ id }) => remove('occurrences', id)),
    ...preps.filter(({ itemId }) => isReached(itemId)).map(({ id }) => remove('preps', id)),
  ];
}

export function endBefore(plan: Plan, series: Series, day: Day): Change[] {
  const rule = endingOn(series.repeat.rule, daysOfSeries(series).latestBefore(day) ?? series.date);
  return [put('items', { ...series, repeat: { ...series.repeat, rule } }), ...removeRecordsFrom(plan, series.id, day)];
}

/** Deletes an item with its prep. For an occurrence, `reach` says how much of its series goes; the last takes it all. */
export function removeItem(plan: Plan, itemId: string, reach: Reach = 'one'): Change[] {
  const within = placeInSeries(plan, itemId);
  if (!within && originalDayOf(itemId)) return [];
  if (within && reach !== 'all') {
    const { series, day } = within;
    const hasEarlier = occurrenceBefore(plan, series, day) !== undefined;
    if (reach === 'following' && hasEarlier) return endBefore(plan, series, day);
    if (reach === 'one' && (hasEarlier || occurrenceFrom(plan, series, shiftDay(day, 1)))) {
      const preps = plan.recordsUnder(series.id).preps.filter((prep) => prep.itemId === itemId);
      return [skipDay(series.id, day, plan), ...preps.map(({ id }) => remove('preps', id))];
    }
  }
  const id = seriesIdOf(itemId);
  const under = plan.find('items', id)?.repeat ? removeRecordsFrom(plan, id, '') : [];
  return [remove('items', id), ...plan.prepsOf(id).map((prep) => remove('preps', prep.id)), ...under];
}
