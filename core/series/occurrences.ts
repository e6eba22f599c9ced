import { spanMovedTo } from '../model/item';
import { idOnDay, originalDayOf } from '../model/occurrence-ids';
import type { Item, Occurrence, Prep, Series } from '../model/records';
import type { Day } from '../time/day';
import { toInstant } from '../time/zone';
import { daysOfRule, type RuleDays } from './rule-days';

/** True of the stored series, and not of its occurrences, though they carry its `repeat`. */
export function isSeries(item: Item): item is Series {
  return item.repeat !== null && originalDayOf(item.id) === null;
}

const knownDays = new WeakMap<Series, RuleDays>();

export function daysOfSeries(series: Series): RuleDays {
  let days = knownDays.get(series);
  if (!days) knownDays.set(series, (days = daysOfRule(series.repeat.rule, series.date)));
  return days;
}

/** The series on one of its days, as an item like any other. `own` is what was ticked or changed for that day alone. */
export function occurrenceOn(series: Series, day: Day, own?: Occurrence): Item {
  const { repeat, date } = series;
  // A series is ticked only by a device that took it for a single item. That tick is its first day's.
  const status = series.status === 'done' && (own || day !== date) ? 'planned' : series.status;
  return {
    ...series,
    id: idOnDay(series.id, day),
    date: day,
    start: repeat.clock === null ? null : toInstant(day, repeat.clock, repeat.zone),
    span: spanMovedTo(day, series),
    ...own?.changes,
    status: own?.status === 'done' ? 'done' : status,
    updatedAt: Math.max(series.updatedAt, own?.updatedAt ?? 0),
  };
}

/** An occurrence as a new item that is in no series. */
export function detached({ rootId, ...occurrence }: Item, id: string): Item {
  return { ...occurrence, id, updatedAt: 0, repeat: null, uid: null, externalRefs: [] };
}

const knownOccurrences = new WeakMap<Series, Map<Day, { own?: Occurrence; item: Item }>>();

/** The same object for as long as nothing in it changes, so that screens need not draw it again. */
export function lastingOccurrenceOn(series: Series, day: Day, own?: Occurrence): Item {
  const known = knownOccurrences.get(series);
  const last = known?.get(day);
  if (last && last.own === own) return last.item;
  const item = occurrenceOn(series, day, own);
  knownOccurrences.set(series, (known ?? new Map()).set(day, { own, item }));
  return item;
}

/** An occurrence has a copy of each of its series' prep tasks, stored once it is ticked or changed, and any of its own. */
export function prepsOfOccurrence(ofSeries: readonly Prep[], day: Day, stored: readonly Prep[]): Prep[] {
  const copies = ofSeries.map((prep) => {
    const id = idOnDay(prep.id, day);
    return (
      stored.find((own) => own.id === id) ?? {
        ...prep,
        id,
        itemId: idOnDay(prep.itemId, day),
        updatedAt: 0,
        done: false,
      }
    );
  });
  return [...copies.filter(({ isLeftOut }) => !isLeftOut), ...stored.filter(({ id }) => originalDayOf(id) === null)];
}
