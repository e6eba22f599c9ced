import { minutesIn, periodOfDay } from '../schedule/period';
import { clockToMinutes, DAY_MINUTES, MINUTE_MS, minutesToClock } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { type Instant, toInstant, toWallTime, type Zone, zoneOffset } from '../time/zone';
import type { Extent } from './lanes';

const CHANGE_SEARCH_STEP_MS = 30 * MINUTE_MS;

/** The stretch of the clock that a day skips or lives twice. */
interface ClockChange extends Extent {
  kind: 'forward' | 'back';
}

/** Where an instant lies on a day's clock. It runs below 0 and past 24:00 for the days around. */
export function minuteOn(day: Day, instant: Instant, zone: Zone): number {
  const wall = toWallTime(instant, zone);
  return clockToMinutes(wall.clock) + (wall.day === day ? 0 : daysBetween(day, wall.day) * DAY_MINUTES);
}

export function instantAt(day: Day, minute: number, zone: Zone): Instant {
  const days = Math.floor(minute / DAY_MINUTES);
  return toInstant(shiftDay(day, days), minutesToClock(minute - days * DAY_MINUTES), zone);
}

export function clockChangeOn(day: Day, zone: Zone): ClockChange | null {
  const whole = periodOfDay(day, zone);
  const gained = minutesIn(whole) - DAY_MINUTES;
  if (gained === 0) return null;
  const offsetAfter = zoneOffset(whole.end, zone);
  let change = whole.start;
  while (change < whole.end && zoneOffset(change, zone) !== offsetAfter) change += CHANGE_SEARCH_STEP_MS;
  const after = minuteOn(day, change, zone);
  return gained > 0
    ? { kind: 'back', from: after, to: after + gained }
    : { kind: 'forward', from: after + gained, to: after };
}
