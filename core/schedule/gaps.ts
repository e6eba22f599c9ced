import { type Day, shiftDay } from '../time/day';
import { type Instant, toInstant } from '../time/zone';
import { conflictsWith } from './busy';
import type { Diary } from './diary';
import { minutesIn, type Period } from './period';

const MIN_GAP_MINUTES = 15;

export function wakingPeriod({ waking, zone }: Diary, day: Day): Period {
  const lastDay = waking.wakeEnd > waking.wakeStart ? day : shiftDay(day, 1);
  return { start: toInstant(day, waking.wakeStart, zone), end: toInstant(lastDay, waking.wakeEnd, zone) };
}

/** The parts of a period that nothing takes, however short. */
export function freeWithin(diary: Diary, period: Period): Period[] {
  const free: Period[] = [];
  let start = period.start;
  for (const busy of conflictsWith(diary, period)) {
    if (busy.start > start) free.push({ start, end: busy.start });
    start = Math.max(start, busy.end);
  }
  return start < period.end ? [...free, { start, end: period.end }] : free;
}

/** The waking window less busy time, from `notBefore` on, in pieces of at least 15 minutes. */
export function gapsOn(diary: Diary, day: Day, notBefore: Instant = -Infinity): Period[] {
  const { start, end } = wakingPeriod(diary, day);
  return freeWithin(diary, { start: Math.max(start, notBefore), end }).filter(
    (gap) => minutesIn(gap) >= MIN_GAP_MINUTES,
  );
}

/** Waking hours that began yesterday may still be running. */
export function gapsLeftToday(diary: Diary, today: Day, now: Instant): Period[] {
  return [shiftDay(today, -1), today].flatMap((day) => gapsOn(diary, day, now));
}
