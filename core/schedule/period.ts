import { isDeadline } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Item } from '../model/records';
import { MINUTE_MS } from '../time/clock';
import { type Day, daysThrough, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant, type Zone } from '../time/zone';

/** `end` is exclusive. */
export interface Period {
  start: Instant;
  end: Instant;
}

/** Null for untimed and all-day items. A deadline's ends as it starts. */
export function periodOf(item: Pick<Item, 'start' | 'durationMin' | 'allDay'> & Partial<Item>): Period | null {
  if (item.start === null || item.allDay) return null;
  const minutes = item.durationMin ?? (isDeadline(item) ? 0 : DEFAULT_DURATION_MIN);
  return { start: item.start, end: item.start + minutes * MINUTE_MS };
}

export function periodOfDay(day: Day, zone: Zone): Period {
  return { start: toInstant(day, '00:00', zone), end: toInstant(shiftDay(day, 1), '00:00', zone) };
}

export function daysTouched(period: Period, zone: Zone): Day[] {
  const first = dayOf(period.start, zone);
  const last = dayOf(period.end - 1, zone);
  return first >= last ? [first] : daysThrough(first, last);
}

export function overlaps(left: Period, right: Period): boolean {
  return left.start < right.end && left.end > right.start;
}

export function minutesIn(period: Period): number {
  return (period.end - period.start) / MINUTE_MS;
}
