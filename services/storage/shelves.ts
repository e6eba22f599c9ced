import type { Entry } from '@/core/model/entry';
import { dayOfItem } from '@/core/model/item';
import { originalDayOf } from '@/core/model/occurrence-ids';
import type { Item, Occurrence } from '@/core/model/records';
import { daysOfSeries, isSeries } from '@/core/series/occurrences';
import { type Day, daysBetween, mondayOf, shiftDay } from '@/core/time/day';
import { dayOf, type Instant } from '@/core/time/zone';

/** Records that are read together are stored together, on a named shelf. */
export const SHELF = {
  /** Events by their UTC day, with finished tasks. */
  week: (day: Day): string => `week/${mondayOf(day)}`,
  /** Apart, so that finding what is overdue need not open every past week. */
  openTasks: (day: Day): string => `unscheduled/${mondayOf(day)}`,
  /** Series, spans and moved occurrences, by the year they end in. Names sort by that year. */
  lasting: (lastDay: Day | null): string => `lasting/${lastDay?.slice(0, 4) ?? 'endless'}`,
  occurrences: (originalDay: Day): string => `occurrences/${originalDay.slice(0, 7)}`,
  proposals: 'proposals',
  preps: (itemId: string): string => `preps/${originalDayOf(itemId)?.slice(0, 7) ?? itemId.slice(-2)}`,
  sessions: (day: Day): string => `sessions/${mondayOf(day)}`,
  /** Names sort by week, after format 1's single shelf. */
  captures: (createdAt: Instant): string => `captures/${mondayOf(dayOf(createdAt, 'UTC'))}`,
  deleted: (id: string): string => `deleted/${id.slice(-2)}`,
};

function shelfOfItem(item: Item): string {
  if (item.status === 'proposal') return SHELF.proposals;
  if (isSeries(item)) {
    const { end } = daysOfSeries(item);
    return SHELF.lasting(end && shiftDay(end, daysBetween(item.date, item.span?.lastDay ?? item.date)));
  }
  const isOpenTask = item.kind === 'task' && item.status === 'planned';
  if (item.span) return SHELF.lasting(isOpenTask ? null : item.span.lastDay);
  return (isOpenTask ? SHELF.openTasks : SHELF.week)(dayOfItem(item, 'UTC'));
}

function shelfOfOccurrence({ id, status, changes }: Occurrence): string {
  if (changes.kind === 'task' && status === 'planned') return SHELF.lasting(null);
  const originalDay = originalDayOf(id) ?? '';
  const lastDay = changes.span?.lastDay ?? changes.date;
  return lastDay ? SHELF.lasting(lastDay > originalDay ? lastDay : originalDay) : SHELF.occurrences(originalDay);
}

export function shelfOf({ collection, record }: Entry): string {
  if (record.deletedAt !== null) return SHELF.deleted(record.id);
  if (collection === 'items') return shelfOfItem(record);
  if (collection === 'occurrences') return shelfOfOccurrence(record);
  if (collection === 'preps') return SHELF.preps(record.itemId);
  if (collection === 'captures') return SHELF.captures(record.createdAt);
  return collection === 'sessions' ? SHELF.sessions(record.date) : collection;
}

/** The Monday of a shelf that holds a week's items. */
export function mondayOfShelf(shelf: string): Day | undefined {
  return /^(?:week|unscheduled)\/(.+)/.exec(shelf)?.[1];
}
