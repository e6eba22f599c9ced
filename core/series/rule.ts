import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { RRule } from 'rrule';
import { ruleSchema } from '../model/fields';
import { type Day, daysBetween, dayToDate, shiftDay, utcDayOf, weekdayOf } from '../time/day';

/** The value of an RFC 5545 RRULE that picks days. Its UNTIL is a date, and the series' first day is one of its days. */
export type Rule = string;

const PART_NAMES = [
  'FREQ',
  'INTERVAL',
  'BYMONTH',
  'BYWEEKNO',
  'BYYEARDAY',
  'BYMONTHDAY',
  'BYDAY',
  'BYSETPOS',
  'WKST',
  'COUNT',
  'UNTIL',
] as const;

export type RuleParts = Partial<Record<(typeof PART_NAMES)[number], string>>;

/** From Monday. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;

/** The library searches until this year for a day that fits. */
const LAST_YEAR = 9999;
/** Weekdays and leap days come round again in this many years. */
const CYCLE_YEARS = 28;

export const compactDay = (day: Day): string => day.replaceAll('-', '');
export const dayOfCompact = (digits: string): Day =>
  `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
export const weekdayCodeOf = (day: Day): string => WEEKDAY_CODES[weekdayOf(day) - 1] ?? '';
/** Which of its month's Mondays, say, a day is. A fifth counts as the last, which every month has. */
export const weekOfMonth = (day: Day): number => (day.slice(8) > '28' ? -1 : Math.ceil(Number(day.slice(8)) / 7));

export function partsOf(rule: Rule): RuleParts {
  return Object.fromEntries(rule.split(';').map((part) => part.split('='))) as RuleParts;
}

export function ruleOf(parts: RuleParts): Rule {
  return PART_NAMES.flatMap((name) => (parts[name] ? `${name}=${parts[name]}` : [])).join(';');
}

/** The rule's days from `first` on, for as long as `isWanted` holds. */
export function expand(rule: Rule, first: Day, isWanted: (day: Day, index: number) => boolean): Day[] {
  const days: Day[] = [];
  new RRule({ ...RRule.parseString(rule), dtstart: new Date(first) }, true).all((date, index) => {
    const day = utcDayOf(date);
    return isWanted(day, index) && days.push(day) > 0;
  });
  return days;
}

/** A year near the library's last whose dates fall on the same weekdays as this one's. */
function lateTwinOf(year: number): number {
  const shape = (of: number): string => `${weekdayOf(`${of}-01-01`)} ${weekdayOf(`${of}-03-01`)}`;
  let twin = LAST_YEAR - CYCLE_YEARS;
  while (shape(twin) !== shape(year)) twin -= 1;
  return twin;
}

/** Rules of these shapes come round whatever their first day. */
const SURE_RHYTHM =
  /^FREQ=(DAILY|MONTHLY|YEARLY)(;INTERVAL=\d+)?$|^FREQ=(WEEKLY|MONTHLY)(;INTERVAL=\d+)?(;BYDAY=(-?[1-4]?[A-Z]{2},?)+)?$/;

const isFirst = (_: Day, index: number): boolean => index === 0;

/** False for a rule that waits for a day like 30 February. */
export function namesADay(rule: Rule, from: Day): boolean {
  const rhythm = rhythmOf(rule);
  // Tried near the library's last year, where a search for a day that never comes is soon over.
  return (
    SURE_RHYTHM.test(rhythm) ||
    expand(`${rhythm};COUNT=1`, lateTwinOf(Number(from.slice(0, 4))) + from.slice(4), isFirst).length > 0
  );
}

/** The rule's first day from `from` on. Null for a rule that is malformed, has ended, or names no day. */
export function firstDayOf(rule: Rule, from: Day): Day | null {
  if (!ruleSchema.safeParse(rule).success || !namesADay(rule, from)) return null;
  return expand(ruleOf({ ...partsOf(rule), COUNT: '1' }), from, isFirst)[0] ?? null;
}

/** The rule without its end. */
export function rhythmOf(rule: Rule): Rule {
  return ruleOf({ ...partsOf(rule), COUNT: undefined, UNTIL: undefined });
}

export function withEndOf(rule: Rule, rhythm: Rule): Rule {
  const { COUNT, UNTIL } = partsOf(rule);
  return ruleOf({ ...partsOf(rhythm), COUNT, UNTIL });
}

export function endingOn(rule: Rule, lastDay: Day): Rule {
  return ruleOf({ ...partsOf(rule), COUNT: undefined, UNTIL: compactDay(lastDay) });
}

/** A list of numbers, such as a rule's dates of the month, with one exchanged. A list of one is left to the first day. */
function exchanged(list: string | undefined, gone: number[], added: number): string | undefined {
  const others = list?.split(',').filter((value) => !gone.includes(Number(value))) ?? [];
  if (others.length === 0) return undefined;
  return [...new Set([...others.map(Number), added])].sort((left, right) => left - right).join();
}

/** The rule after the occurrence on `from`, and each one like it, has moved to `to`. */
export function movedRule(rule: Rule, from: Day, to: Day): Rule {
  if (from === to) return rule;
  const parts = partsOf(rule);
  const { FREQ, INTERVAL, BYDAY, WKST, COUNT, UNTIL } = parts;
  const [, fromMonth = 1, fromDate = 1] = from.split('-').map(Number);
  const [, toMonth = 1, toDate = 1] = to.split('-').map(Number);
  const otherWeekdays = BYDAY?.split(',').filter((code) => code !== weekdayCodeOf(from)) ?? [];
  const isWeekly = FREQ === 'WEEKLY' || FREQ === 'DAILY';
  // The end moves too, or the last occurrence would be lost. With other weekdays, that would add some.
  const shift = isWeekly && otherWeekdays.length > 0 ? 0 : daysBetween(from, to);
  const kept = { FREQ, INTERVAL, WKST, COUNT, UNTIL: UNTIL && compactDay(shiftDay(dayOfCompact(UNTIL), shift)) };
  const ownMonth = FREQ === 'YEARLY' && BYDAY ? String(toMonth) : undefined;
  const weekdays = WEEKDAY_CODES.filter((code) => code === weekdayCodeOf(to) || otherWeekdays.includes(code)).join();
  const alike = ruleOf({
    ...parts,
    ...kept,
    BYMONTH: FREQ === 'YEARLY' ? (exchanged(parts.BYMONTH, [fromMonth], toMonth) ?? ownMonth) : parts.BYMONTH,
    BYMONTHDAY: exchanged(parts.BYMONTHDAY, [fromDate, fromDate - getDaysInMonth(dayToDate(from)) - 1], toDate),
    BYDAY: BYDAY && (isWeekly ? weekdays : BYDAY.replaceAll(weekdayCodeOf(from), weekdayCodeOf(to))),
  });
  if (firstDayOf(rhythmOf(alike), to) === to) return alike;
  const plainDay = isWeekly ? weekdays : `${weekOfMonth(to)}${weekdayCodeOf(to)}`;
  return ruleOf({ ...kept, BYMONTH: ownMonth, BYDAY: BYDAY && plainDay });
}
