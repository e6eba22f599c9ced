import type { ReadItem } from '../../model/reading';
import { DAY_MINUTES, MINUTE_MS, minutesToClock } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import { type Instant, toInstant, toWallTime, type Zone } from '../../time/zone';
import type { DayRule, When } from '../mentions/when';
import { HALF_DAY, lengthOf, type Start, startOf } from './clock';
import { type Days, daysOf } from './days';
import type { Moment } from './sent-at';

export type Place = Pick<ReadItem, 'date' | 'start'>;

export interface Setting {
  written: Moment;
  /** The day on which the words are read. */
  readOn: Day;
  zone: Zone;
  /** The thing's own words, which may say am or pm. */
  words: string;
  /** The start of the thing before it on the same day. */
  after?: number;
}

/** The days and the start that were chosen for a stated time, still in the zone that it was written in. */
export interface Choice extends Days {
  when: When;
  rule?: DayRule;
  first: Day;
  start?: Start;
  durationMin: number | null;
  allDay: boolean;
}

const NOON = '12:00';

function instantOf(day: Day, minutes: number, written: When['zone'], zone: Zone): Instant {
  if (typeof written === 'number') return Date.parse(day) + (minutes - written) * MINUTE_MS;
  const writtenZone = !written || written.includes(zone) ? zone : (written[0] ?? zone);
  return toInstant(minutes < DAY_MINUTES ? day : shiftDay(day, 1), minutesToClock(minutes % DAY_MINUTES), writtenZone);
}

export function placeAt(instant: Instant, zone: Zone): Place {
  const { day, clock } = toWallTime(instant, zone);
  return { date: day, start: clock };
}

/** A written day and time in the reader's zone. */
export function placeOf(day: Day, minutes: number | undefined, when: When, { zone }: Setting): Place {
  return minutes === undefined ? { date: day, start: null } : placeAt(instantOf(day, minutes, when.zone, zone), zone);
}

export function isAhead(day: Day, minutes: number | undefined, when: When, { written, zone }: Setting): boolean {
  if (minutes === undefined) return day >= written.day;
  return instantOf(day, minutes, when.zone, zone) > written.instant - MINUTE_MS;
}

/** A time that has passed is tonight's or tomorrow's, and on a bare weekday it is next week's. */
function firstOccasion(when: When, rule: DayRule | undefined, setting: Setting): { first: Day; start?: Start } {
  const { day: today, clock } = setting.written;
  const start = startOf(when, setting.words, setting.after);
  const first = rule?.on(today) ?? today;
  const hasPassed = start
    ? !isAhead(first, start.minutes, when, setting)
    : !rule && /^in the morning/i.test(when.loose?.words ?? '') && clock >= NOON;
  if (!hasPassed || when.repeat) return { first, start };
  if (rule) return { first: rule.form === 'weekday' && !when.inheritsDay ? shiftDay(first, 7) : first, start };

  const isTonight =
    start?.guessed &&
    start.minutes + (lengthOf(when) ?? 0) < HALF_DAY &&
    isAhead(first, start.minutes + HALF_DAY, when, setting);
  if (isTonight) return { first, start: { minutes: start.minutes + HALF_DAY, guessed: true, doubtful: true } };
  return { first: shiftDay(first, 1), start };
}

export function choose(when: When, setting: Setting): Choice {
  const rule = when.day ?? (when.repeat ? undefined : when.lastDay);
  const { first, start } = firstOccasion(when, rule, setting);
  const { days, cut } = daysOf(when, first, setting.written.day, (day) => isAhead(day, start?.minutes, when, setting));
  const durationMin = lengthOf(when, start?.minutes);
  const isOvernight = when.unbroken && days.length === 2 && start && start.minutes + (durationMin ?? 0) >= DAY_MINUTES;
  const isSpan = days.length > 1 && !when.repeat && !isOvernight && (!start || Boolean(when.unbroken));
  const allDay = isSpan || (!start && Boolean(when.allDay));
  return {
    when,
    rule,
    first: days[0] ?? first,
    days: isOvernight ? [first] : days,
    cut,
    start: allDay ? undefined : start,
    durationMin: allDay ? null : durationMin,
    allDay,
  };
}
