import { formatISO } from 'date-fns/formatISO';
import { DAY_MS, twoDigits } from './clock';

/** A calendar date with no zone, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** Noon in the host's zone, which no clock change can push into another day. For date-fns and pickers. */
export function dayToDate(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export function dateToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Days are counted in UTC, where each is as long as the next. */
function utcMidnightOf(day: Day): number {
  return Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));
}

/** The date of `toISOString`, which takes several times as long. */
export function utcDayOf(date: Date): Day {
  const year = date.getUTCFullYear();
  if (!(year >= 1000 && year <= 9999)) return date.toISOString().slice(0, 10);
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export function shiftDay(day: Day, days: number): Day {
  return days === 0 ? day : utcDayOf(new Date(utcMidnightOf(day) + days * DAY_MS));
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnightOf(to) - utcMidnightOf(from)) / DAY_MS;
}

/** For sorting. On a phone, each `localeCompare` is a call into the system's collator. */
export function compareDays(left: Day, right: Day): number {
  return Number(left > right) - Number(left < right);
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

/** Both ends included. */
export const daysThrough = (first: Day, last: Day): Day[] => daysFrom(first, daysBetween(first, last) + 1);

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMidnightOf(day)).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}
