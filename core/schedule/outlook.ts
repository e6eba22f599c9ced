import { groupBy } from '../model/collections';
import { compareWithinDay, dayOfItem } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Day, shiftDay } from '../time/day';
import { dayOf, type Instant, type Zone } from '../time/zone';
import { periodOf } from './period';

export type DayOfItems = [Day, Item[]];

/** The first unfinished timed item that has not begun. */
export function nextItem(plan: Plan, now: Instant, zone: Zone): Item | undefined {
  for (const day of plan.daysWithItems(dayOf(now, zone), zone)) {
    const next = plan
      .itemsOn(day, zone)
      .find((item) => item.status === 'planned' && (periodOf(item)?.start ?? now) > now);
    if (next) return next;
  }
  return undefined;
}

export function itemUnderWay(plan: Plan, now: Instant, zone: Zone): Item | undefined {
  return plan.itemsOn(dayOf(now, zone), zone).find((item) => {
    const period = periodOf(item);
    return item.status === 'planned' && period && period.start <= now && now < period.end;
  });
}

/** The plan from the day after, each item once, on the day it starts. */
export function* itemsAfter(plan: Plan, day: Day, zone: Zone): Iterable<Item> {
  for (const later of plan.daysWithItems(shiftDay(day, 1), zone)) {
    yield* plan.itemsOn(later, zone).filter((item) => item.status !== 'proposal' && dayOfItem(item, zone) === later);
  }
}

export function byDay(items: Iterable<Item>, zone: Zone): DayOfItems[] {
  const days = groupBy([...new Set(items)].sort(compareWithinDay), (item) => dayOfItem(item, zone));
  return [...days].sort(([left], [right]) => (left < right ? -1 : 1));
}
