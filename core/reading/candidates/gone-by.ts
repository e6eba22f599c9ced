import { daysBetween, weekdayOf } from '../../time/day';
import { shiftMonths } from '../dates/day-rules';
import type { Anchor } from './anchors';

const FAR_DAYS = 150;
const NEARLY_A_YEAR = 335;
const NEIGHBOURS = 30;

/** A list's date with no year has gone by where its weekday, or its place among the others, puts it a year earlier. */
export function hasGoneBy({ own, when: { day }, setting: { read } }: Anchor, at: number, list: Anchor[]): boolean {
  const ahead = daysBetween(read.day, own.span?.lastDay ?? own.date);
  if (ahead < FAR_DAYS || !day || day.hasYear) return ahead < 0;
  if (day.weekday) return day.weekday === weekdayOf(shiftMonths(own.date, -12));
  const isFarEarlier = (other: Anchor): boolean => daysBetween(other.own.date, own.date) > FAR_DAYS;
  const [before, after] = [list.slice(Math.max(0, at - NEIGHBOURS), at), list.slice(at, at + NEIGHBOURS)];
  return before.some(isFarEarlier)
    ? ahead > NEARLY_A_YEAR && before.slice(-1).every(isFarEarlier)
    : after.some(isFarEarlier);
}
