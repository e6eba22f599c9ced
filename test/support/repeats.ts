import { RRule } from 'rrule';
import { toInstant, toWallTime } from '@/core/time/zone';

/** The starts of a repeating event up to `until`, as a calendar would find them: by the wall clock in its zone. */
export function startsOf(rule: string, first: number, zone: string, until: number): number[] {
  const { day, clock } = toWallTime(first, zone);
  const { until: end, ...options } = RRule.parseString(rule);
  const last = Math.min(until, end?.getTime() ?? Infinity);
  return new RRule({ ...options, dtstart: new Date(day) })
    .between(new Date(day), new Date(last + 2 * 86_400_000), true)
    .map((date) => toInstant(date.toISOString().slice(0, 10), clock, zone))
    .filter((start) => start <= last);
}
