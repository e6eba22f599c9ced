import { daysBetween, weekdayOf } from '../../time/day';
import { shiftMonths } from '../dates/day-rules';
import type { Anchor } from './anchors';

const FAR_DAYS = 150;
const NEIGHBOURS = 30;

/** A list's date with no year has gone by where its weekday, or its place among the others, puts it a year earlier. */
export function hasGoneBy({ own, when: { day }, setting: { read } }: Anchor, at: number, list: Anchor[]): boolean {
  const ahead = daysBetween(read.day, own.span?.lastDay ?? own.date);
  if (ahead < FAR_DAYS || !day || day.hasYear) return ahead < 0;
  if (day.weekday) return day.weekday === weekdayOf(shiftMonths(own.date, -12));
  const isFarEarlier = (other: Anchor): boolean => daysBetween(other.own.date, own.date) > FAR_DAYS;
  if (list.slice(0, Math.min(at, NEIGHBOURS)).some(isFarEarlier))
    return ahead > 2 * FAR_DAYS && list.slice(at - 1, at).every(isFarEarlier);
  return list.slice(at, at + NEIGHBOURS).some(isFarEarlier);
}
