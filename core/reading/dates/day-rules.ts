import { addMonths } from 'date-fns/addMonths';
import { dateToDay, type Day, daysBetween, dayToDate, mondayOf, shiftDay, weekdayOf } from '../../time/day';
import { remembering } from '../text/memo';
import type { DayRule } from './when';

/** A date with no year this recently gone stays in the past. */
const RECENT_DAYS = 14;
const FAR_AHEAD_MONTHS = 9;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): number => Number(day.slice(5, 7));
const dayOfMonthOf = (day: Day): number => Number(day.slice(8));

/** Months past 12 run into the next year, and a day past the month's end is its last. */
export function calendarDay(year: number, month: number, dayOfMonth: number): Day {
  const lastOfMonth = new Date(year, month, 0, 12).getDate();
  return dateToDay(new Date(year, month - 1, Math.min(dayOfMonth, lastOfMonth), 12));
}

export function shiftMonths(day: Day, months: number): Day {
  return dateToDay(addMonths(dayToDate(day), months));
}

/** The next such weekday, `from` included. */
export function comingWeekday(from: Day, weekday: number): Day {
  return shiftDay(from, (weekday - weekdayOf(from) + 7) % 7);
}

/** `nth` is -1 for the last. */
export function nthWeekday(year: number, month: number, weekday: number, nth: number): Day {
  const first = comingWeekday(calendarDay(year, nth < 0 ? month + 1 : month, 1), weekday);
  return shiftDay(first, 7 * (nth < 0 ? nth : nth - 1));
}

export function daysAhead(days: number): DayRule {
  return { form: days < 0 ? 'past' : 'relative', on: (today) => shiftDay(today, days) };
}

/** The "Sunday" of "check-in is 12 March and check-out is Sunday". */
export function countedFrom(anchor: DayRule, rule: DayRule): DayRule {
  return { form: 'relative', weekday: rule.weekday, on: (today) => rule.on(anchor.on(today)) };
}

export function bareWeekday(weekday: number): DayRule {
  return { form: 'weekday', weekday, on: remembering((today) => comingWeekday(today, weekday)) };
}

/** "This week" is today; a later week is its Monday. */
export function weeksAhead(weeks: number): DayRule {
  return { form: 'week', on: (today) => (weeks === 0 ? today : shiftDay(mondayOf(today), 7 * weeks)) };
}

export function weekdayInWeek(weekday: number, week: DayRule): DayRule {
  const on = (today: Day): Day => {
    const day = shiftDay(mondayOf(week.on(today)), weekday - 1);
    // Said at the weekend, "Tuesday this week" is the one to come.
    return day < today ? shiftDay(day, 7) : day;
  };
  return { form: 'relative', weekday, week, on };
}

/** The next day that a yearly rule gives, today included. */
export function yearly(inYear: (year: number) => Day, year?: number): DayRule {
  const on = (today: Day): Day => {
    const day = inYear(year ?? yearOf(today));
    return year === undefined && day < today ? inYear(yearOf(today) + 1) : day;
  };
  return { form: 'date', on };
}

/** The next such month, this one included, as its first day. */
export function wholeMonth(month: number): DayRule {
  const first = yearly((year) => calendarDay(year, month, 1));
  return { form: 'month', on: (today) => first.on(calendarDay(yearOf(today), monthOf(today), 1)) };
}

/** The next day that a monthly rule gives, today included. */
export function monthly(inMonth: (year: number, month: number) => Day): DayRule {
  const on = (today: Day): Day => {
    const day = inMonth(yearOf(today), monthOf(today));
    return day < today ? inMonth(yearOf(today), monthOf(today) + 1) : day;
  };
  return { form: 'relative', on };
}

/** The first month, counting in steps from a given one, that has the day on or after `earliest`. */
function firstRealDay(earliest: Day, month: number, dayOfMonth: number, stepMonths: number): Day {
  let nearest: Day | undefined;
  for (let step = 0; step <= 4; step++) {
    const day = calendarDay(yearOf(earliest), month + step * stepMonths, dayOfMonth);
    if (day < earliest) continue;
    if (dayOfMonthOf(day) === dayOfMonth) return day;
    nearest ??= day;
  }
  return nearest ?? earliest;
}

export function nextDayOfMonth(dayOfMonth: number): DayRule {
  return { form: 'dayOfMonth', dayOfMonth, on: (today) => firstRealDay(today, monthOf(today), dayOfMonth, 1) };
}

/** "The 3rd" in "the 3rd and 10th of May". A weekday can show that it is the month after. */
export function inMonthOf(dayOfMonth: number, date: DayRule, weekday?: number): DayRule {
  const on = (today: Day, monthsOn = 0): Day =>
    calendarDay(yearOf(date.on(today)), monthOf(date.on(today)) + monthsOn, dayOfMonth);
  const isLater = (today: Day): boolean => weekdayOf(on(today)) !== weekday && weekdayOf(on(today, 1)) === weekday;
  return { form: 'date', on: (today) => on(today, Number(isLater(today))) };
}

export function writtenDate(month: number, dayOfMonth: number, year?: number): DayRule {
  const on = remembering((today) =>
    year ? calendarDay(year, month, dayOfMonth) : firstRealDay(shiftDay(today, -RECENT_DAYS), month, dayOfMonth, 12),
  );
  const doubt: DayRule['doubt'] = (today) => {
    const day = on(today);
    if (dayOfMonthOf(day) !== dayOfMonth) return { kind: 'no-such-day', other: shiftDay(day, 1) };
    if (year || day <= shiftMonths(today, FAR_AHEAD_MONTHS)) return undefined;
    return { kind: 'far-ahead', other: shiftMonths(day, -12) };
  };
  return { form: 'date', hasYear: year !== undefined, on, doubt };
}

/** A date such as 3/4, in doubt when the other order is nearer. */
export function eitherOrder(date: DayRule, swapped: DayRule): DayRule {
  const doubt: DayRule['doubt'] = (today) => {
    const other = swapped.on(today);
    const isNearer = Math.abs(daysBetween(today, other)) < Math.abs(daysBetween(today, date.on(today)));
    return isNearer ? { kind: 'date-order', other } : date.doubt?.(today);
  };
  return { ...date, doubt };
}

/** A date written with its weekday. The date wins, in doubt when the two disagree. */
export function checkedAgainst(date: DayRule, weekday: number): DayRule {
  const on = (today: Day): Day => {
    const day = date.on(today);
    if (date.form !== 'dayOfMonth' || weekdayOf(day) === weekday) return day;
    const around = [shiftDay(today, -RECENT_DAYS), shiftDay(day, 1)].map(date.on);
    return around.find((other) => weekdayOf(other) === weekday) ?? day;
  };
  const doubt: DayRule['doubt'] = (today) => {
    const day = on(today);
    if (weekdayOf(day) === weekday) return undefined;
    const other = date.doubt?.(today)?.other;
    const fits = other && weekdayOf(other) === weekday;
    return { kind: 'weekday-mismatch', other: fits ? other : comingWeekday(shiftDay(day, -3), weekday) };
  };
  return { ...date, weekday, on, doubt };
}
