import { newItem, resolveTiming } from '@/core/model/item';
import type { Reading, ReadingContext, ReadItem } from '@/core/model/reading';
import { asSeries } from '@/core/series/edit-item';
import { daysOfSeries, occurrenceOn } from '@/core/series/occurrences';
import { daysBetween, daysFrom, shiftDay } from '@/core/time/day';
import { dayOf, toWallTime } from '@/core/time/zone';

const ENDLESS_DAYS = 28;

/** An item as labelled cases list it. */
export type ListedItem = ReadItem & { task: boolean };

export interface Answer {
  items: ListedItem[];
  maybes: ListedItem[];
}

function occurrencesOf(read: ReadItem, { now, zone }: ReadingContext): ReadItem[] {
  const { title, repeat, span } = read;
  if (!repeat) return [read];
  const first = newItem({ id: 'listed', createdAt: now, title, span, ...resolveTiming(read, zone) });
  const series = asSeries(first, repeat.rule, repeat.zone ?? zone);
  const days = daysOfSeries(series);
  const today = dayOf(now, zone);
  const horizon = shiftDay(today, ENDLESS_DAYS - 1);
  return days
    .between(today, days.end ?? (horizon > series.date ? horizon : series.date))
    .filter((day) => !repeat.skipped.includes(day))
    .map((day) => occurrenceOn(series, day))
    .map((item) => {
      const wall = item.start === null ? null : toWallTime(item.start, zone);
      return {
        ...read,
        date: wall?.day ?? item.date,
        start: wall?.clock ?? null,
        span: item.span,
        ...repeat.changed?.find(({ day }) => day === item.date),
      };
    });
}

/** A span a day at a time, and a series an occurrence at a time: to its end, or for 28 days if it has none. */
export function listItems(items: readonly ReadItem[], context: ReadingContext): ListedItem[] {
  return items
    .flatMap((item) => occurrencesOf(item, context))
    .flatMap((item) => {
      const days = daysFrom(item.date, daysBetween(item.date, item.span?.lastDay ?? item.date) + 1);
      return days.map((date) => ({ ...item, date, task: item.kind === 'task' }));
    });
}

export function listReading({ items, maybes }: Pick<Reading, 'items' | 'maybes'>, context: ReadingContext): Answer {
  return { items: listItems(items, context), maybes: listItems(maybes, context) };
}
