import { LIMITS } from '../../model/limits';
import type { Doubt, ReadItem } from '../../model/reading';
import { shorten } from '../../model/text';
import { DAY_MINUTES, MINUTE_MS } from '../../time/clock';
import { type Day, daysBetween, shiftDay } from '../../time/day';
import { toInstant } from '../../time/zone';
import { shiftMonths } from '../dates/day-rules';
import type { When } from '../dates/when';
import { HALF_DAY, lengthOf, type Start, startOf } from './clock';
import { doubtOf } from './doubts';
import { firstOccasion, isAhead, type Setting, type Slot, slotAt, slotOf, writtenZoneOf } from './placing';
import { lastDayOf, seriesOf } from './series';

export type Timing = Slot & Pick<ReadItem, 'durationMin' | 'allDay' | 'span' | 'repeat' | 'timeWords'>;

const SMALL_HOURS_END = '04:00';

function dayRuleOf({ day, lastDay, repeat }: When, today: Day): When['day'] {
  if (!day) return repeat ? undefined : lastDay;
  // Days with no year that are under way began this year, not next.
  const isUnderWay =
    day.form === 'date' && !day.hasYear && lastDay?.form === 'date' && lastDay.on(today) < day.on(today);
  return isUnderWay ? { form: 'date', on: () => shiftMonths(day.on(today), -12) } : day;
}

/** "Pay rent monthly" says nothing of when to begin. */
const isAnchored = ({ repeat, day, start }: When): boolean =>
  Boolean(repeat && (repeat.unit === 'day' || repeat.weekdays || repeat.monthly || day || start));

function asSeries(when: When, first: Day, start: Start | undefined, setting: Setting): Partial<Timing> | undefined {
  const comes = (day: Day): boolean => isAhead(day, start?.minutes, when, setting);
  const series = when.repeat && isAnchored(when) && seriesOf(when, when.repeat, first, setting.written.day, comes);
  if (!series) return undefined;
  const zone = start && writtenZoneOf(when.zone, setting.zone);
  const repeat = { rule: series.rule, zone: zone && zone !== setting.zone ? zone : null, skipped: [] };
  return { ...slotOf(series.first, start?.minutes, when, setting), repeat };
}

/** "3 to 7 May at 9" is daily, but "Tue 7pm until 30 March" and "Mon-Fri 9am for 2 weeks" are weekly. */
function repeated(when: When, days: number): When {
  const [from, to] = [when.day, when.lastDay].map((day) => (day?.form === 'date' ? undefined : day?.weekday));
  const isWeekly = days >= 14 && (from ?? (when.day?.weekday && when.dayCount && when.dayCount % 7 === 0));
  if (from && to && to > from && when.dayCount) {
    const weekdays = Array.from({ length: to - from + 1 }, (_, index) => from + index);
    return { ...when, lastDay: undefined, repeat: { unit: 'week', interval: 1, weekdays } };
  }
  return { ...when, repeat: { unit: isWeekly ? 'week' : 'day', interval: 1 } };
}

/** Several days are one span, unless the same hours are kept on each. */
function overDays(when: When, first: Day, start: Start | undefined, setting: Setting): Partial<Timing> | undefined {
  const lastDay = when.day && !when.repeat && lastDayOf(when, first, setting.written.day);
  if (!lastDay || lastDay === first) return undefined;
  if (start && !when.unbroken) return asSeries(repeated(when, daysBetween(first, lastDay)), first, start, setting);
  const isOvernight =
    start && lastDay === shiftDay(first, 1) && start.minutes + (lengthOf(when, start.minutes) ?? 0) >= DAY_MINUTES;
  if (isOvernight && !when.allDay) return undefined;
  const clockAt = (minutes?: number): string | null => slotOf(first, minutes, when, setting).start;
  const leaving = clockAt(startOf({ start: when.end }, setting.words)?.minutes);
  const span = { lastDay, arrival: clockAt(start?.minutes), leaving };
  return { date: first, start: null, durationMin: null, allDay: true, span };
}

/** Where on the timeline a stated time falls. */
export function timingOf(when: When, setting: Setting): Timing {
  const { written, zone } = setting;
  const { first, start } = firstOccasion(when, dayRuleOf(when, written.day), setting);
  const countsFrom = (): number => (when.day ? toInstant(first, written.clock, zone) : written.instant);
  const slot =
    when.minutesFromNow !== undefined && !start
      ? slotAt(countsFrom() + when.minutesFromNow * MINUTE_MS, zone)
      : slotOf(first, start?.minutes, when, setting);
  const timing: Timing = {
    date: slot.date,
    start: slot.start,
    durationMin: lengthOf(when, start?.minutes),
    allDay: !slot.start && Boolean(when.allDay),
    span: null,
    repeat: null,
    timeWords: !slot.start && when.loose ? shorten(when.loose.words, LIMITS.timeWordsChars) : null,
  };
  return Object.assign(timing, asSeries(when, first, start, setting) ?? overDays(when, first, start, setting));
}

/** A doubt for each way in which a sensible person could have meant another time. */
export function doubtsAbout(when: When, timing: Timing, setting: Setting): Doubt[] {
  const rule = dayRuleOf(when, setting.written.day);
  const { first, start } = firstOccasion(when, rule, setting);
  const { written, read } = setting;
  const onDay = (day: Day, minutes = start?.minutes): Slot => slotOf(day, minutes, when, setting);
  const doubts: Doubt[] = [];

  const aboutTheDay = rule?.doubt?.(written.day);
  if (aboutTheDay) doubts.push(doubtOf(aboutTheDay.kind, aboutTheDay.other ? onDay(aboutTheDay.other) : null));
  if (rule?.form === 'tomorrow' && written.clock < SMALL_HOURS_END)
    doubts.push(doubtOf('small-hours', onDay(written.day)));
  if (start?.doubtful && timing.start) {
    const minutes = (start.minutes + HALF_DAY) % DAY_MINUTES;
    const nextSuchDay = isAhead(written.day, minutes, when, setting) ? written.day : shiftDay(written.day, 1);
    doubts.push(doubtOf('half-day', onDay(when.repeat ? timing.date : rule ? first : nextSuchDay, minutes)));
  }
  if ((timing.span?.lastDay ?? timing.date) < read.day) {
    const next = [rule?.on(read.day), rule?.on(shiftDay(read.day, 31))].find((day) => day && day >= read.day);
    doubts.push(doubtOf('past-day', onDay(next ?? read.day)));
  } else if (timing.date === read.day && timing.start && timing.start < read.clock) doubts.push(doubtOf('past-time'));
  const other = when.alternative && timingOf({ ...when, ...when.alternative }, setting);
  if (other && (other.date !== timing.date || other.start !== timing.start)) doubts.push(doubtOf('choice', other));
  return doubts;
}
