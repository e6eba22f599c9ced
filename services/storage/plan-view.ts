import { compareWithinDay } from '@/core/model/item';
import type { Plan } from '@/core/model/plan';
import { type Collection, DEFAULT_SETTINGS, type Item, type LiveRecord } from '@/core/model/records';
import { overlaps, periodOf, periodOfDay } from '@/core/schedule/period';
import { DAY_MS } from '@/core/time/clock';
import { type Day, daysFrom, shiftDay } from '@/core/time/day';
import { dayOf, type Zone } from '@/core/time/zone';
import type { RecordIndex } from './record-index';
import { SHELF } from './shelves';

/** Make a new view after each change: it remembers its answers. */
export function viewOf(index: RecordIndex): Plan {
  const shelved = <C extends Collection>(shelf: string): LiveRecord<C>[] =>
    index.on(shelf).map(({ record }) => record as LiveRecord<C>);
  const itemsByDay = new Map<string, Item[]>();

  function findItemsOn(day: Day, zone: Zone): Item[] {
    const whole = periodOfDay(day, zone);
    const utcDays = [dayOf(whole.start - DAY_MS, 'UTC'), dayOf(whole.end, 'UTC')];
    const shelves = new Set([...utcDays.map(SHELF.week), SHELF.unscheduled(day), SHELF.proposals]);
    return [...shelves]
      .flatMap((shelf) => shelved<'items'>(shelf))
      .filter((item) => {
        const period = periodOf(item);
        return period ? overlaps(period, whole) : item.date === day;
      })
      .sort(compareWithinDay);
  }

  function itemsOn(day: Day, zone: Zone): Item[] {
    const items = itemsByDay.get(day + zone) ?? findItemsOn(day, zone);
    itemsByDay.set(day + zone, items);
    return items;
  }

  return {
    settings: shelved<'settings'>('settings').find(({ id }) => id === DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS,
    find<C extends Collection>(collection: C, id: string) {
      const record = index.find(collection, id)?.record;
      return record?.deletedAt === null ? (record as LiveRecord<C>) : undefined;
    },
    itemsOn,
    *daysWithItems(first, zone) {
      // A UTC week reaches from the local Sunday before it to the Tuesday after.
      const earliestMonday = shiftDay(first, -8);
      let last = shiftDay(first, -1);
      for (const monday of index.mondaysWithItems()) {
        if (monday < earliestMonday) continue;
        for (const day of daysFrom(shiftDay(monday, -1), 10)) {
          if (day <= last) continue;
          last = day;
          if (itemsOn(day, zone).length > 0) yield day;
        }
      }
    },
    *unscheduledBefore(day) {
      for (const monday of [...index.mondaysWithItems()].reverse()) {
        if (monday >= day) continue;
        yield* shelved<'items'>(SHELF.unscheduled(monday))
          .filter((item) => item.date < day)
          .sort((left, right) =>
            left.date === right.date ? compareWithinDay(left, right) : left.date < right.date ? 1 : -1,
          );
      }
    },
    proposals: () => shelved<'items'>(SHELF.proposals),
    prepsOf: (itemId) =>
      shelved<'preps'>(SHELF.preps(itemId))
        .filter((prep) => prep.itemId === itemId)
        .sort((left, right) => left.order - right.order),
    captures: () => shelved<'captures'>('captures').sort((left, right) => right.createdAt - left.createdAt),
    weeklyPlans: () => shelved<'plans'>('plans').sort((left, right) => left.createdAt - right.createdAt),
    sessionsInWeekOf: (day) => shelved<'sessions'>(SHELF.sessions(day)),
  };
}
