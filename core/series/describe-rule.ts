import { format } from 'date-fns/format';
import { countOf, listInWords } from '../model/text';
import { type Day, dayToDate } from '../time/day';
import type { TimeWording } from '../time/time-wording';
import { dayOfCompact, partsOf, type Rule, type RuleParts, WEEKDAY_CODES, weekdayCodeOf } from './rule';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const WORKING_WEEK = 'MO,TU,WE,TH,FR';
export const UNITS: Record<string, string> = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

function ordinal(digits: string): string {
  const place = Math.abs(Number(digits));
  const counted =
    place + ((place % 100 < 11 || place % 100 > 13 ? [undefined, 'st', 'nd', 'rd'][place % 10] : undefined) ?? 'th');
  if (!digits.startsWith('-')) return counted;
  return place === 1 ? 'last' : `${counted} last`;
}

function weekdaysIn(byDay: string): string {
  if (byDay === WORKING_WEEK) return 'weekday';
  const names = WEEKDAY_NAMES.filter((_, index) => byDay.includes(WEEKDAY_CODES[index] ?? ''));
  return listInWords(names.length > 1 ? names.map((name) => name.slice(0, 3)) : names);
}

function daysOfMonth({ BYDAY, BYSETPOS, BYMONTHDAY }: RuleParts, first: Day): string {
  if (!BYDAY)
    return `the ${listInWords((BYMONTHDAY ?? first.slice(8)).split(',').map(ordinal))}${BYMONTHDAY?.includes('-') ? ' day' : ''}`;
  const places = [...new Set((BYSETPOS ?? BYDAY).match(/-?\d+/g))];
  return `${places.length > 0 ? `the ${listInWords(places.map(ordinal))}` : 'each'} ${weekdaysIn(BYDAY)}`;
}

function describeRhythm(parts: RuleParts, first: Day): string {
  const { FREQ = '', INTERVAL = '1', BYDAY, BYMONTH } = parts;
  const every = `Every ${INTERVAL === '1' ? UNITS[FREQ] : `${INTERVAL} ${UNITS[FREQ]}s`}`;
  if (FREQ === 'MONTHLY') return `${every} on ${daysOfMonth(parts, first)}`;
  if (FREQ === 'YEARLY') {
    if (parts.BYWEEKNO ?? parts.BYYEARDAY) return every;
    const months = (BYMONTH ?? first.slice(5, 7))
      .split(',')
      .map((month) => format(dayToDate(`2000-${month.padStart(2, '0')}-01`), 'MMMM'));
    return `${every} on ${daysOfMonth(parts, first)} of ${listInWords(months)}`;
  }
  if (FREQ === 'DAILY' && !BYDAY) return every;
  const weekdays = weekdaysIn(BYDAY ?? weekdayCodeOf(first));
  return INTERVAL === '1' ? `Every ${weekdays}` : `${every} on ${weekdays}`;
}

/** "Every Tuesday, until Tue 23 Mar". `day` is any day that the rule gives. */
export function describeRule(rule: Rule, day: Day, wording: Pick<TimeWording, 'date'>): string {
  const parts = partsOf(rule);
  const end = parts.UNTIL
    ? `until ${wording.date(dayOfCompact(parts.UNTIL))}`
    : parts.COUNT && countOf(Number(parts.COUNT), 'time');
  return [describeRhythm(parts, day), end].filter(Boolean).join(', ');
}
