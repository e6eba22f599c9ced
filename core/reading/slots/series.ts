import { compactDay, type Rule, ruleOf, type RuleParts, WEEKDAY_CODES } from '../../series/rule';
import { daysOfRule } from '../../series/rule-days';
import { type Day, mondayOf, shiftDay } from '../../time/day';
import type { Repeat, When } from '../dates/when';

const MAX_COUNT = 999;

export function lastDayOf({ lastDay, dayCount }: When, first: Day, today: Day): Day | undefined {
  if (!lastDay) return dayCount ? shiftDay(first, dayCount - 1) : undefined;
  return [lastDay.on(today), lastDay.on(first)].find((day) => day >= first);
}

function partsOf({ unit, interval, weekdays, monthly }: Repeat): RuleParts {
  const isYearly = unit === 'month' && interval % 12 === 0 && !monthly;
  const steps = Math.min(isYearly ? interval / 12 : interval, MAX_COUNT);
  return {
    FREQ: isYearly ? 'YEARLY' : { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY' }[unit],
    INTERVAL: steps > 1 ? String(steps) : undefined,
    BYDAY: weekdays && WEEKDAY_CODES.filter((_, index) => weekdays.includes(index + 1)).join(),
    ...monthly,
  };
}

function firstFrom(parts: RuleParts, begins: Day, from: Day, isWanted: (day: Day) => boolean): Day | undefined {
  const days = daysOfRule(ruleOf(parts), begins);
  const within = (count: number): Day | undefined => days.between(from, shiftDay(from, count)).find(isWanted);
  return within(7) ?? within(62) ?? within(366);
}

/** A repeat's rule, and its first day that is still to come. Nothing if none is. */
export function seriesOf(
  when: When,
  repeat: Repeat,
  from: Day,
  today: Day,
  isAhead: (day: Day) => boolean,
): { rule: Rule; first: Day } | undefined {
  const parts = partsOf(repeat);
  const begins = firstFrom({ ...parts, INTERVAL: undefined }, from, from, (day) => from < today || isAhead(day));
  const first = begins && (begins < today ? firstFrom(parts, begins, today, isAhead) : begins);
  if (!begins || !first) return undefined;
  const isOneWeek =
    when.day?.form === 'week' && !when.occurrences && (repeat.unit === 'day' || (repeat.weekdays?.length ?? 0) >= 5);
  const counted = when.occurrences
    ? ruleOf({ ...parts, COUNT: String(Math.min(when.occurrences, MAX_COUNT)) })
    : undefined;
  if (counted && first === begins && !when.lastDay) return { rule: counted, first };
  const last =
    lastDayOf(when, begins, today) ??
    (counted ? daysOfRule(counted, begins).end : isOneWeek && shiftDay(mondayOf(from), 6));
  if (last && last < first) return undefined;
  const until = last && (daysOfRule(ruleOf(parts), first).latestBefore(shiftDay(last, 1)) ?? last);
  return { rule: ruleOf({ ...parts, UNTIL: until ? compactDay(until) : undefined }), first };
}
