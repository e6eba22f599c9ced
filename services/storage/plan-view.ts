import { memoise, mergeSorted } from '@/core/model/collections';
import { compareWithinDay, lastDayOfItem } from '@/core/model/item';
import { isOccurrenceOf, originalDayOf, seriesIdOf } from '@/core/model/occurrence-ids';
import type { Plan } from '@/core/model/plan';
import { type Collection, DEFAULT_SETTINGS, type Item, type LiveRecord, type Prep } from '@/core/model/records';
import { overlaps, periodOf, periodOfDay } from '@/core/schedule/period';
import { prepsOfOccurrence } from '@/core/series/occurrences';
import { DAY_MS } from '@/core/time/clock';
import { compareDays, type Day, daysFrom, mondayOf, shiftDay } from '@/core/time/day';
import { dayOf, type Zone } from '@/core/time/zone';
import { LastingItems } from './lasting-items';
import type { RecordIndex } from './record-index';
import { SHELF } from './shelves';

/** Make a new view after each change: it remembers its answers. */
export function viewOf(index: RecordIndex): Plan {
  const lasting = new LastingItems(index);

  const singlesOn = memoise((shelf: string) =>
    index.recordsOn('items', shelf).filter(({ span, repeat }) => !span && !repeat),
  );

  function findItemsOn(day: Day, zone: Zone): Item[] {
    const whole = periodOfDay(day, zone);
    const touchesDay = (item: Item): boolean => {
      const period = periodOf(item);
      return period ? overlaps(period, whole) : item.date <= day && day <= lastDayOfItem(item, zone);
    };
    const mondays = new Set([whole.start - DAY_MS, whole.end].map((instant) => mondayOf(dayOf(instant, 'UTC'))));
    const singles = [...mondays].map(singlesInWeek).concat([singlesOn(SHELF.proposals)]);
    const found = [...singles, lasting.near(day, zone)].flatMap((items) => items.filter(touchesDay));
    return [...new Set(found)].sort(compareWithinDay);
  }

  const singlesInWeek = memoise((monday: Day) => [SHELF.week(monday), SHELF.openTasks(monday)].flatMap(singlesOn));
  const itemsInZone = memoise((zone: Zone) => memoise((day: Day) => findItemsOn(day, zone)));

  function* daysOfShelvedWeeks(first: Day): Iterable<Day> {
    // A UTC week reaches from the local Sunday before it to the Tuesday after.
    const earliestMonday = shiftDay(first, -8);
    let next = first;
    for (const monday of index.mondaysWithItems()) {
      if (monday < earliestMonday) continue;
      yield* daysFrom(shiftDay(monday, -1), 10).filter((day) => day >= next);
      next = shiftDay(monday, 9);
    }
  }

  function* openTasksBefore(day: Day, zone: Zone): Iterable<Item> {
    const dueDay = (item: Item): Day => lastDayOfItem(item, zone);
    const latestFirst = (items: Item[]): Item[] =>
      items
        .filter((item) => item.status === 'planned' && dueDay(item) < day)
        .sort((left, right) => compareDays(dueDay(right), dueDay(left)) || compareWithinDay(left, right));
    let waiting = latestFirst(lasting.tasksBefore(day));
    for (const monday of [...index.mondaysWithItems()].reverse()) {
      const shelved = monday <= day ? index.recordsOn('items', SHELF.openTasks(monday)) : [];
      if (shelved.length === 0) continue;
      const sorted = latestFirst([...waiting, ...shelved]);
      yield* sorted.filter((item) => dueDay(item) >= monday);
      waiting = sorted.filter((item) => dueDay(item) < monday);
    }
    yield* waiting;
  }

  function longestNotice(first: Day, last: Day): number {
    const items = lasting.storedFor(first, last);
    for (let monday = mondayOf(shiftDay(first, -1)); monday <= shiftDay(last, 1); monday = shiftDay(monday, 7))
      items.push(...singlesInWeek(monday));
    return items.reduce((longest, { reminderOffsetMin }) => Math.max(longest, reminderOffsetMin ?? 0), 0);
  }

  function prepsOf(itemId: string): Prep[] {
    const own = index.recordsOn('preps', SHELF.preps(itemId)).filter((prep) => prep.itemId === itemId);
    const day = originalDayOf(itemId);
    const preps = day ? prepsOfOccurrence(prepsOf(seriesIdOf(itemId)), day, own) : own;
    return preps.sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));
  }

  return {
    settings: index.recordsOn('settings', 'settings').find(({ id }) => id === DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS,
    find<C extends Collection>(collection: C, id: string) {
      const isOccurrence = collection === 'items' && originalDayOf(id) !== null;
      const record = isOccurrence ? lasting.occurrence(id) : index.find(collection, id)?.record;
      return record?.deletedAt === null ? (record as LiveRecord<C>) : undefined;
    },
    itemsOn: (day, zone) => itemsInZone(zone)(day),
    *daysWithItems(first, zone, horizonDays) {
      for (const day of mergeSorted(daysOfShelvedWeeks(first), lasting.daysFrom(first, zone, horizonDays)))
        if (itemsInZone(zone)(day).length > 0) yield day;
    },
    openTasksBefore,
    longestNotice,
    seriesFrom: (day) => lasting.seriesFrom(day),
    recordsUnder(seriesId) {
      return {
        occurrences: index.recordsNaming('occurrences', seriesId).filter(({ id }) => isOccurrenceOf(seriesId, id)),
        preps: index.recordsNaming('preps', seriesId).filter(({ itemId }) => isOccurrenceOf(seriesId, itemId)),
      };
    },
    proposals: () => index.recordsOn('items', SHELF.proposals),
    prepsOf,
    *captures() {
      const shelves = [...index.shelfNames()].filter((shelf) => shelf.startsWith('captures'));
      for (const shelf of shelves.sort().reverse())
        yield* index.recordsOn('captures', shelf).sort((left, right) => right.createdAt - left.createdAt);
    },
    itemsOfCapture: (id) => index.recordsNaming('items', id).filter(({ captureId }) => captureId === id),
    itemsWithUid: () => index.recordsNaming('items', '"uid":"').filter(({ uid }) => uid !== null),
    weeklyPlans: () => index.recordsOn('plans', 'plans').sort((left, right) => left.createdAt - right.createdAt),
    sessionsInWeekOf: (day) => index.recordsOn('sessions', SHELF.sessions(day)),
  };
}
