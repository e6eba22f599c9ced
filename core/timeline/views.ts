import { addMonths } from 'date-fns/addMonths';
import { dateToDay, type Day, daysBetween, daysFrom, dayToDate, mondayOf, shiftDay } from '../time/day';

export type TimelineView = 'day' | 'week' | 'fortnight' | 'month';

const DAYS_IN = { week: 7, fortnight: 14 };

/** The first day of the month, some months on. */
export function monthFrom(day: Day, months = 0): Day {
  return dateToDay(addMonths(dayToDate(`${day.slice(0, 7)}-01`), months));
}

/** Two pages hold two days, or two months. */
export function daysShown(view: TimelineView, day: Day, pageCount: number): Day[] {
  if (view === 'day') return daysFrom(day, pageCount);
  if (view === 'month') return daysFrom(monthFrom(day), daysBetween(monthFrom(day), monthFrom(day, pageCount)));
  return daysFrom(view === 'week' ? mondayOf(day) : day, DAYS_IN[view]);
}

export function dayAfterTurns(view: TimelineView, day: Day, turns: number, pageCount: number): Day {
  if (view === 'month') return dateToDay(addMonths(dayToDate(day), turns * pageCount));
  return shiftDay(day, turns * (view === 'day' ? pageCount : DAYS_IN[view]));
}
