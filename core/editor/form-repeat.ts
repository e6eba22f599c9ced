import type { ReadItem } from '../model/reading';
import { dayOfCompact, endingOn, firstDayOf, movedRule, partsOf, rhythmOf, type Rule, withEndOf } from '../series/rule';
import { daysOfRule } from '../series/rule-days';
import { type Day, daysBetween, shiftDay } from '../time/day';

/** A rule as it was opened or chosen. It is moved only when read, so the dates that typing passes through leave no trace. */
export interface FormRepeat extends NonNullable<ReadItem['repeat']> {
  /** The rule's own day for the item. */
  day: Day;
  /** The form's date then. It differs from `day` for a moved occurrence, or in another zone. */
  shownOn: Day;
  /** Where a count began, in a series that is stored already. */
  since?: Day;
}

/** The rule, having followed its item to a date. */
export function repeatOn(repeat: FormRepeat, date: Day): FormRepeat {
  if (date === repeat.shownOn) return repeat;
  const day = repeat.zone ? shiftDay(repeat.day, daysBetween(repeat.shownOn, date)) : date;
  const rhythm = movedRule(rhythmOf(repeat.rule), repeat.day, day);
  const { UNTIL } = partsOf(repeat.rule);
  const rule = UNTIL && dayOfCompact(UNTIL) < day ? endingOn(rhythm, day) : withEndOf(repeat.rule, rhythm);
  const skipped = repeat.skipped.map((old) =>
    daysOfRule(rhythm, day).isInRhythm(old) ? old : shiftDay(old, daysBetween(repeat.day, day)),
  );
  return { ...repeat, rule, skipped, day, shownOn: date, since: undefined };
}

/** A new rhythm is in the user's own zone, and takes the item to its first day. */
export function withChosenRule(
  before: FormRepeat | null,
  date: Day,
  rule: Rule,
): { date: Day; repeat: FormRepeat } | null {
  if (before && rhythmOf(before.rule) === rhythmOf(rule)) return { date, repeat: { ...before, rule } };
  const day = firstDayOf(rhythmOf(rule), date);
  return day ? { date: day, repeat: { rule, zone: null, skipped: before?.skipped ?? [], day, shownOn: day } } : null;
}

/** The days after the item's own, skipped ones too. */
export function* laterDaysOf({ rule, day, since = day }: FormRepeat): Iterable<Day> {
  const days = daysOfRule(rule, since);
  for (let next = days.firstFrom(shiftDay(day, 1)); next; next = days.firstFrom(shiftDay(next, 1))) yield next;
}
