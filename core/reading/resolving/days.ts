import { LIMITS } from '../../model/limits';
import { type Day, daysBetween, daysFrom, mondayOf, shiftDay, weekdayOf } from '../../time/day';
import { shiftMonths } from '../mentions/day-rules';
import type { Repeat, When } from '../mentions/when';
import type { DoubtKind } from './doubts';

const OPEN_REPEAT_DAYS = 28;
const MAX_SPAN_DAYS = 31;

export interface Days {
  days: Day[];
  cut?: DoubtKind;
}

function lastDayOf({ lastDay, dayCount }: When, first: Day, today: Day): Day | undefined {
  if (!lastDay) return dayCount ? shiftDay(first, dayCount - 1) : undefined;
  return [lastDay.on(today), lastDay.on(first)].find((day) => day >= first);
}

/** The days of one turn of a repeat, counted from the day on which it begins. */
function turnOf({ unit, interval, weekdays, monthly }: Repeat, from: Day, turn: number): Day[] {
  if (unit === 'day') return [shiftDay(from, turn * interval)];
  if (unit === 'month') {
    const day = shiftMonths(from, turn * interval);
    return [monthly ? monthly.on(`${day.slice(0, 8)}01`) : day];
  }
  const inWeek = [...new Set(weekdays ?? [weekdayOf(from)])].sort();
  const firstWeek = inWeek.some((weekday) => weekday >= weekdayOf(from)) ? 0 : 1;
  return inWeek.map((weekday) => shiftDay(mondayOf(from), 7 * (firstWeek + turn * interval) + weekday - 1));
}

function repeatDays(when: When, repeat: Repeat, first: Day, today: Day, isAhead: (day: Day) => boolean): Days {
  const isOneWeek =
    when.day?.form === 'week' &&
    !when.dayCount &&
    !when.occurrences &&
    (repeat.unit === 'day' || (repeat.weekdays?.length ?? 0) >= 5);
  const days: Day[] = [];
  let last = when.lastDay ? lastDayOf(when, first, today) : isOneWeek ? shiftDay(mondayOf(first), 6) : undefined;
  const isOpen = !last && !when.occurrences && !when.dayCount;
  if (isOpen) last = shiftDay(daysBetween(today, first) < OPEN_REPEAT_DAYS ? today : first, OPEN_REPEAT_DAYS - 1);

  for (
    let turn = 0;
    days.length < Math.min(when.occurrences || Infinity, LIMITS.captureItems + 1) && turn <= 2 * LIMITS.captureItems;
    turn++
  ) {
    for (const day of turnOf(repeat, first, turn)) {
      if (day < first || !isAhead(day)) continue;
      last ??= lastDayOf(when, day, today);
      if (last && day > last) return { days: days.length > 0 ? days : [day], cut: isOpen ? 'repeat-cut' : undefined };
      days.push(day);
    }
  }
  return { days: days.length > 0 ? days.slice(0, when.occurrences || undefined) : [first] };
}

/** Every day that a thing falls on. `isAhead` tells whether its time on a day is still to come. */
export function daysOf(when: When, first: Day, today: Day, isAhead: (day: Day) => boolean): Days {
  const { repeat } = when;
  // "Pay rent monthly" says nothing of when to begin.
  const isAnchored = repeat && (repeat.unit === 'day' || repeat.weekdays || repeat.monthly || when.day || when.start);
  if (isAnchored) return repeatDays(when, repeat, first, today, isAhead);
  const last = when.day && lastDayOf(when, first, today);
  const count = last ? daysBetween(first, last) + 1 : 1;
  return {
    days: count === 1 ? [first] : daysFrom(first, Math.min(count, MAX_SPAN_DAYS)),
    cut: count > MAX_SPAN_DAYS ? 'span-cut' : undefined,
  };
}
