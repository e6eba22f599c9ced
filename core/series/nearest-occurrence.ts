import { idOnDay } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Series } from '../model/records';
import { type Day, shiftDay } from '../time/day';
import { daysOfSeries, isSeries } from './occurrences';

/** The first that was not removed, by original day. */
export function occurrenceFrom(plan: Plan, series: Series, from: Day): Item | undefined {
  const day = daysOfSeries(series).firstFrom(from);
  return day
    ? (plan.find('items', idOnDay(series.id, day)) ?? occurrenceFrom(plan, series, shiftDay(day, 1)))
    : undefined;
}

export function occurrenceBefore(plan: Plan, series: Series, before: Day): Item | undefined {
  const day = daysOfSeries(series).latestBefore(before);
  return day ? (plan.find('items', idOnDay(series.id, day)) ?? occurrenceBefore(plan, series, day)) : undefined;
}

/** What stands for a stored item on a screen: itself, or of a series, its next occurrence, or else its last. */
export function nearestOccurrence(plan: Plan, itemId: string, today: Day): Item | undefined {
  const item = plan.find('items', itemId);
  return item && isSeries(item) ? (occurrenceFrom(plan, item, today) ?? occurrenceBefore(plan, item, today)) : item;
}
