import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { type Day, shiftDay } from '../time/day';
import { idOnDay } from './ids';
import { daysOfSeries, isSeries } from './occurrences';

/** What stands for a stored item on a screen: itself, or of a series, its next occurrence, or else its last. */
export function nearestOccurrence(plan: Plan, itemId: string, today: Day): Item | undefined {
  const item = plan.find('items', itemId);
  if (!item || !isSeries(item)) return item;
  const days = daysOfSeries(item);
  const firstKept = (from: Day | undefined, step: (day: Day) => Day | undefined): Item | undefined => {
    for (let day = from; day; day = step(day)) {
      const occurrence = plan.find('items', idOnDay(item.id, day));
      if (occurrence) return occurrence;
    }
    return undefined;
  };
  return (
    firstKept(days.firstFrom(today), (day) => days.firstFrom(shiftDay(day, 1))) ??
    firstKept(days.latestBefore(today), (day) => days.latestBefore(day))
  );
}
