import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date with no zone, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** Noon in the host's zone, which no clock change can push into another day. For date-fns and pickers. */
export function dayToDate(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export function dateToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(dayToDate(day));
}

export function mondayOf(day: Day): Day {
  return dateToDay(startOfISOWeek(dayToDate(day)));
}
