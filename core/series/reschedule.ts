import type { Series } from '../model/records';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { daysOfSeries } from './occurrences';
import { endingOn, firstDayOf, movedRule, partsOf, rhythmOf, type Rule, ruleOf } from './rule';
import { daysOfRule } from './rule-days';

/** "The third Wednesday" and "the third Thursday" can lie most of a week apart, either way round. */
const DRIFT_DAYS = 7;
const MONTH_DAYS = 31;
const MAX_COUNT = 999;

/** A change to a series from one of its days on: the occurrence of `day` goes to `to`, and the rule becomes `rule`. */
interface Rescheduling {
  from: Day;
  day: Day;
  to: Day;
  rule: Rule;
}

export interface Schedule {
  rule: Rule;
  first: Day;
  /** Days that the rule gives, though no occurrence goes there. */
  skipped: Day[];
  /** Where the occurrence of an old day goes. */
  imageOf(day: Day): Day | undefined;
}

const hasSameEnd = (left: Rule, right: Rule): boolean =>
  partsOf(left).COUNT === partsOf(right).COUNT && partsOf(left).UNTIL === partsOf(right).UNTIL;

/** A count goes on from the occurrences that stay behind. */
function restOf(rule: Rule, series: Series, from: Day): Rule {
  const parts = partsOf(rule);
  if (!parts.COUNT || !hasSameEnd(rule, series.repeat.rule)) return rule;
  const behind = daysOfSeries(series).between(series.date, shiftDay(from, -1)).length;
  return ruleOf({ ...parts, COUNT: String(Number(parts.COUNT) - behind) });
}

/** A new rhythm is counted from the edited occurrence, so "every 2 weeks" and "monthly" keep its day. */
function withNewRhythm(series: Series, { from, day, to, rule }: Rescheduling): Schedule {
  const anchor = firstDayOf(rhythmOf(rule), to);
  if (!anchor) throw new TypeError('The rule gives no day');
  const first = (from < day && daysOfRule(rhythmOf(rule), anchor).rhythmBetween(from, anchor)[0]) || anchor;
  return { rule: restOf(rule, series, from), first, skipped: [], imageOf: (old) => (old === day ? anchor : undefined) };
}

/** Every occurrence like the edited one moves with it. None is lost or added at either end. */
function withMovedDays(series: Series, { from, day, to, rule: typed }: Rescheduling): Schedule {
  const old = daysOfSeries(series);
  const shift = daysBetween(day, to);
  const rhythm = movedRule(rhythmOf(typed), day, to);
  const days = daysOfRule(rhythm, to);
  const imageOf = (oldDay: Day): Day | undefined => {
    if (days.isInRhythm(oldDay) && !days.isInRhythm(day)) return oldDay;
    const aim = shiftDay(oldDay, shift);
    const distance = (other: Day): number => Math.abs(daysBetween(aim, other));
    const near = days.rhythmBetween(shiftDay(aim, -DRIFT_DAYS), shiftDay(aim, DRIFT_DAYS));
    return near.sort((left, right) => distance(left) - distance(right))[0];
  };

  const oldLast = old.end && hasSameEnd(typed, series.repeat.rule) && old.latestBefore(shiftDay(old.end, 1));
  const edges = oldLast ? [from, oldLast] : [from];
  const around = (edge: Day, reach: number): [Day, Day] => [shiftDay(edge, -reach), shiftDay(edge, reach)];
  const images = edges
    .flatMap((edge) => old.between(...around(edge, 2 * Math.abs(shift) + MONTH_DAYS)))
    .flatMap((oldDay) => (oldDay >= from && imageOf(oldDay)) || [])
    .concat(to)
    .sort();
  const [first = to, last = to] = [images[0], images.at(-1)];
  const hasWeekdaysThatStay = /^FREQ=(WEEKLY|DAILY).*BYDAY=\w\w,/.test(rhythm);
  const skipped = (hasWeekdaysThatStay ? edges : [])
    .flatMap((edge) => days.rhythmBetween(...around(edge, Math.abs(shift))))
    .filter((other) => first < other && other < last && !images.includes(other));

  const { COUNT, UNTIL } = partsOf(typed);
  const count = oldLast && COUNT ? String(Math.min(MAX_COUNT, days.rhythmBetween(first, last).length)) : COUNT;
  const rule = oldLast && !COUNT ? endingOn(rhythm, last) : ruleOf({ ...partsOf(rhythm), COUNT: count, UNTIL });
  return { rule, first, skipped, imageOf };
}

export function reschedule(series: Series, change: Rescheduling): Schedule {
  const { from, day, to, rule } = change;
  if (rhythmOf(rule) !== rhythmOf(series.repeat.rule)) return withNewRhythm(series, change);
  if (to !== day) return withMovedDays(series, change);
  return { rule: restOf(rule, series, from), first: from, skipped: [], imageOf: (old) => old };
}
