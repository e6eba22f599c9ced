import type { Doubt, ReadItem } from '../../model/reading';
import { DAY_MINUTES, MINUTE_MS, minutesToClock } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import { type Instant, toInstant, toWallTime, type Zone } from '../../time/zone';
import type { When } from '../mentions/when';
import { HALF_DAY, lengthOf, startOf } from './clock';
import { daysOf } from './days';
import { doubtOf } from './doubts';
import type { Moment } from './sent-at';

type Place = Pick<ReadItem, 'date' | 'start'>;
export type Slot = Place & Pick<ReadItem, 'durationMin' | 'allDay' | 'doubts'>;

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

const SMALL_HOURS_END = '04:00';
const NOON = '12:00';

function instantOf(day: Day, minutes: number, written: When['zone'], zone: Zone): Instant {
  if (typeof written === 'number') return Date.parse(day) + (minutes - written) * MINUTE_MS;
  const writtenZone = !written || written.includes(zone) ? zone : (written[0] ?? zone);
  return toInstant(minutes < DAY_MINUTES ? day : shiftDay(day, 1), minutesToClock(minutes % DAY_MINUTES), writtenZone);
}

function placeAt(instant: Instant, zone: Zone): Place {
  const { day, clock } = toWallTime(instant, zone);
  return { date: day, start: clock };
}

/** Where on the timeline a stated time falls: one slot, or one for each day of a span or repeat. */
export function slotsOf(when: When, setting: Setting): Slot[] {
  const { written, readOn, zone, words, after } = setting;
  const { instant: writtenAt, day: today, clock } = written;
  if (when.minutesFromNow !== undefined && !when.start) {
    const from = when.day ? toInstant(when.day.on(today), clock, zone) : writtenAt;
    return [
      {
        ...placeAt(from + when.minutesFromNow * MINUTE_MS, zone),
        durationMin: lengthOf(when),
        allDay: false,
        doubts: [],
      },
    ];
  }

  const rule = when.day ?? (when.repeat ? undefined : when.lastDay);
  const isAhead = (day: Day, minutes?: number): boolean =>
    minutes === undefined ? day >= today : instantOf(day, minutes, when.zone, zone) > writtenAt - MINUTE_MS;
  let start = startOf(when, words, after);
  let first = rule?.on(today) ?? today;
  if (!rule && !start && when.loose?.half === 'am' && clock >= NOON) first = shiftDay(today, 1);
  if (start && !when.repeat && !isAhead(first, start.minutes)) {
    const tonight = start.minutes + HALF_DAY;
    if (!rule && start.guessed && tonight < DAY_MINUTES && isAhead(first, tonight))
      start = { ...start, minutes: tonight, doubtful: true };
    else if (!rule) first = shiftDay(first, 1);
    else if (rule.form === 'weekday' && !when.inheritsDay) first = shiftDay(first, 7);
  }

  const { days, cut } = daysOf(when, first, today, (day) => isAhead(day, start?.minutes));
  const durationMin = lengthOf(when, start?.minutes);
  const isOvernight = when.unbroken && days.length === 2 && start && start.minutes + (durationMin ?? 0) >= DAY_MINUTES;
  const isSpan = days.length > 1 && !when.repeat && !isOvernight && (!start || Boolean(when.unbroken));
  const place = (day: Day, minutes = start?.minutes): Place =>
    minutes === undefined || isSpan
      ? { date: day, start: null }
      : placeAt(instantOf(day, minutes, when.zone, zone), zone);

  const doubts: Doubt[] = [];
  const [day = first] = days;
  const dayDoubt = rule?.doubt?.(today);
  if (dayDoubt) doubts.push(doubtOf(dayDoubt.kind, dayDoubt.other ? place(dayDoubt.other) : null));
  if (rule?.form === 'tomorrow' && clock < SMALL_HOURS_END) doubts.push(doubtOf('small-hours', place(today)));
  if (start?.doubtful && !isSpan) {
    const other = (start.minutes + HALF_DAY) % DAY_MINUTES;
    doubts.push(
      doubtOf('half-day', place(rule || when.repeat ? day : isAhead(today, other) ? today : shiftDay(today, 1), other)),
    );
  }
  if ((days.at(-1) ?? day) < readOn && place(day).date < readOn) {
    const next = [rule?.on(readOn), rule?.on(shiftDay(readOn, 31))].find((other) => other && other >= readOn);
    doubts.push(doubtOf('past-day', place(next ?? readOn)));
  }
  if (when.alternative) {
    const [other] = slotsOf({ ...when, ...when.alternative, alternative: undefined }, setting);
    const picked = place(day);
    if (other && (other.date !== picked.date || other.start !== picked.start))
      doubts.push(doubtOf('choice', { date: other.date, start: other.start }));
  }
  if (cut) doubts.push(doubtOf(cut, null));

  const allDay = isSpan || (!start && Boolean(when.allDay));
  return (isOvernight ? [day] : days).map((each, index) => ({
    ...place(each),
    durationMin: allDay ? null : durationMin,
    allDay,
    doubts: index === 0 ? doubts : [],
  }));
}
