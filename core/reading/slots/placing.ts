import type { ReadItem } from '../../model/reading';
import { DAY_MINUTES, MINUTE_MS, minutesToClock } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import { type Instant, toInstant, toWallTime, type Zone } from '../../time/zone';
import type { DayRule, When } from '../dates/when';
import { HALF_DAY, lengthOf, type Start, startOf } from './clock';
import type { Moment } from './sent-at';

export type Slot = Pick<ReadItem, 'date' | 'start'>;

export interface Setting {
  written: Moment;
  read: Moment;
  zone: Zone;
  /** The thing's own words, which may say am or pm. */
  words: string;
  /** The start of the thing before it on the same day. */
  after?: number;
}

const NOON = '12:00';

/** Of the zones that a name can mean, the reader's own if it is one. A bare offset has none, unless it is UTC. */
export function writtenZoneOf(written: When['zone'], own: Zone): Zone | undefined {
  if (typeof written === 'number') return written === 0 ? 'UTC' : undefined;
  return !written || written.includes(own) ? own : written[0];
}

function instantOf(day: Day, minutes: number, written: When['zone'], zone: Zone): Instant {
  if (typeof written === 'number') return Date.parse(day) + (minutes - written) * MINUTE_MS;
  const writtenZone = writtenZoneOf(written, zone) ?? zone;
  return toInstant(minutes < DAY_MINUTES ? day : shiftDay(day, 1), minutesToClock(minutes % DAY_MINUTES), writtenZone);
}

export function slotAt(instant: Instant, zone: Zone): Slot {
  const { day, clock } = toWallTime(instant, zone);
  return { date: day, start: clock };
}

/** A written day and time in the reader's zone. */
export function slotOf(day: Day, minutes: number | undefined, when: When, { zone }: Setting): Slot {
  return minutes === undefined ? { date: day, start: null } : slotAt(instantOf(day, minutes, when.zone, zone), zone);
}

export function isAhead(day: Day, minutes: number | undefined, when: When, { written, zone }: Setting): boolean {
  if (minutes === undefined) return day >= written.day;
  return instantOf(day, minutes, when.zone, zone) > written.instant - MINUTE_MS;
}

/** A time that has passed is tonight's or tomorrow's, and on a bare weekday it is next week's. */
export function firstOccasion(when: When, rule: DayRule | undefined, setting: Setting): { first: Day; start?: Start } {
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
