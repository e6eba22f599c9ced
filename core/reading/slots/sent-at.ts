import type { ReadingContext } from '../../model/reading';
import { DAY_MINUTES, DAY_MS, minutesToClock } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import { type Instant, toInstant, toWallTime, type WallTime, type Zone } from '../../time/zone';
import { shiftMonths } from '../dates/day-rules';
import { mentionFinder } from '../dates/find-mentions';
import { merged } from '../dates/phrases';
import type { DayRule, When } from '../dates/when';

/** A moment, with the day and clock time that it is in the reader's zone. */
export interface Moment extends WallTime {
  instant: Instant;
}

export function momentAt(instant: Instant, zone: Zone): Moment {
  return { instant, ...toWallTime(instant, zone) };
}

/** A stamp looks back: "Tuesday" is the last one, and 3/4 is whichever order is not in the future. */
function stampDay(rule: DayRule, today: Day): Day {
  if (rule.form === 'weekday') return rule.on(shiftDay(today, -6));
  const day = rule.on(today);
  const latest = shiftDay(today, 1);
  return [day, rule.doubt?.(today)?.other, rule.on(shiftMonths(today, -3))].find((one) => one && one <= latest) ?? day;
}

/** The moment that a chat stamp or a mail's date header gives. */
export function sentAt(stamp: string, { now, zone, locale }: ReadingContext): Instant {
  const { day, start } = mentionFinder(locale)(stamp).reduce<When>((known, { when }) => merged(known, when), {});
  const wall = toWallTime(now, zone);
  const clock = start ? minutesToClock(start.minutes % DAY_MINUTES) : wall.clock;
  const sent = toInstant(day ? stampDay(day, wall.day) : wall.day, clock, zone);
  // Zones can put a stamp some hours ahead of the reader's clock, but not days.
  return sent - now < (day ? DAY_MS : 0) ? sent : now;
}
