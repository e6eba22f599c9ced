import { startOfItem } from '../model/item';
import type { Item } from '../model/records';
import { type Clock, DAY_MINUTES, MINUTE_MS } from '../time/clock';
import { shiftDay } from '../time/day';
import { type Instant, toInstant, type Zone } from '../time/zone';

type Remindable = Pick<Item, 'kind' | 'date' | 'start' | 'span'> & { reminderOffsetMin: number };

export interface RingTimes {
  /** The moment that the user asked for. */
  due: Instant;
  /** The item's start, or with none, the start of its waking day. */
  latest: Instant;
}

/** An item with no start has no minutes to count back from, so only whole days of its offset count. */
export function daysOfNotice(offsetMin: number): number {
  return Math.floor(offsetMin / DAY_MINUTES);
}

export function ringTimesOf(item: Remindable, wakeStart: Clock, zone: Zone): RingTimes {
  const { kind, date, span, reminderOffsetMin } = item;
  const start = startOfItem(item, zone);
  if (start !== null) return { due: start - reminderOffsetMin * MINUTE_MS, latest: start };
  // A task that spans days is due on the last.
  const day = kind === 'task' && span ? span.lastDay : date;
  const due = toInstant(shiftDay(day, -daysOfNotice(reminderOffsetMin)), wakeStart, zone);
  return { due, latest: toInstant(day, wakeStart, zone) };
}

/** Names a reminder at its moment, so that an item that moves is reminded of afresh. */
export const ringKey = (itemId: string, due: Instant): string => `${itemId} ${due}`;

/** One whose moment has passed rings at the start instead, unless it is among those that have `rung`. */
export function nextRing(
  itemId: string,
  { due, latest }: RingTimes,
  now: Instant,
  rung: ReadonlySet<string>,
): Instant | null {
  if (due > now) return due;
  return latest > now && !rung.has(ringKey(itemId, due)) ? latest : null;
}
