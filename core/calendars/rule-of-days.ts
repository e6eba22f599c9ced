import {
  endingOn,
  firstDayOf,
  type Rule,
  ruleOf,
  type RuleParts,
  WEEKDAY_CODES,
  weekdayCodeOf,
  weekOfMonth,
} from '../series/rule';
import { daysOfRule } from '../series/rule-days';
import { type Day, daysBetween } from '../time/day';

const LONGEST_INTERVAL = 12;

/**
 * The plainest rule that gives just these days, up to `readUntil`. It is worked out from them because Android's
 * calendar library doesn't hand over a whole rule.
 */
export function ruleOfDays(days: Day[], readUntil: Day): Rule | undefined {
  const [first, second] = days;
  const last = days.at(-1);
  if (!first || !second || !last) return undefined;
  const weekdays = WEEKDAY_CODES.filter((code) => days.some((day) => weekdayCodeOf(day) === code));
  const shapes: RuleParts[] = [
    { FREQ: 'YEARLY' },
    { FREQ: 'WEEKLY', BYDAY: weekdays.length > 1 ? weekdays.join() : undefined },
    { FREQ: 'MONTHLY' },
    { FREQ: 'MONTHLY', BYDAY: weekOfMonth(first) + weekdayCodeOf(first) },
    { FREQ: 'MONTHLY', BYDAY: `-1${weekdayCodeOf(first)}` },
  ];
  const every = (interval: number, parts: RuleParts): Rule =>
    ruleOf({ ...parts, INTERVAL: interval > 1 ? String(interval) : undefined });
  const rule = [
    'FREQ=DAILY',
    ...Array.from({ length: LONGEST_INTERVAL }, (_, index) => shapes.map((parts) => every(index + 1, parts))).flat(),
    every(daysBetween(first, second), { FREQ: 'DAILY' }),
  ].find(
    (one) => firstDayOf(one, first) === first && daysOfRule(one, first).between(first, last).join() === days.join(),
  );
  const hasEnded = rule && daysOfRule(rule, first).between(first, readUntil).length > days.length;
  return hasEnded ? endingOn(rule, last) : rule;
}
