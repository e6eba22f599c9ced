import { type Day, shiftDay, weekdayOf } from '../../../time/day';
import { anyOf, glossary, pattern, piece } from '../../text/patterns';
import { MONTH, MONTHS, NEXT, TODAY, TOMORROW, WEEK, WEEKDAY, WEEKDAYS } from '../../words/calendar';
import { FOLLOWS_A_TIME } from '../../words/grammar';
import { HOLIDAYS } from '../../words/holidays';
import { NUMBER, numberOf, ORDINAL } from '../../words/numbers';
import { startsWithTaskVerb } from '../../words/verbs';
import {
  bareWeekday,
  comingWeekday,
  daysAhead,
  inMonthOf,
  nextDayOfMonth,
  weekdayInWeek,
  weeksAhead,
  wholeMonth,
} from '../day-rules';
import { FOUND_DAY, type Parser, phraseParser } from '../phrase-parser';
import type { DayRule } from '../when';
import { YEAR } from './written-dates';

const FRIDAY = 5;
const SATURDAY = 6;
const THIS = anyOf`this, (this |the )?(up)?coming, (the )?current`;
const WEEKEND = anyOf`week-?end, wknd, wkend`;

/** A weekday of this week, or today once it has gone by. */
function thisWeekFrom(weekday: number): DayRule {
  return { form: 'relative', on: (today) => (weekdayOf(today) > weekday ? today : comingWeekday(today, weekday)) };
}

const NAMED_DAYS = glossary<DayRule>({
  [TODAY]: daysAhead(0),
  [TOMORROW]: { ...daysAhead(1), form: 'tomorrow' },
  [`(the )?day after ${TOMORROW}, overmorrow`]: daysAhead(2),
  'yesterday, yday, last ni(ght|te)': daysAhead(-1),
  '(the )?day before yesterday': daysAhead(-2),
  [`(last|this past) (${WEEK}|${WEEKEND}|month|year|term)(?! of)`]: daysAhead(-7),
  [`this ${WEEK}, (the )?current ${WEEK}`]: weeksAhead(0),
  [`(the )?((start|beginning) of |early )?(${NEXT}|(this |the )?(following|coming|upcoming)) ${WEEK}`]: weeksAhead(1),
  [`(the )?${WEEK} after next`]: weeksAhead(2),
  [`(${THIS}|(at|on|over|by|for|before) the) ${WEEKEND}, this week end, ^${WEEKEND}(?=:|$)`]: thisWeekFrom(SATURDAY),
  [`${NEXT} ${WEEKEND}`]: nextWeeks(SATURDAY),
  [`(the )?end of (the |this )?(current |work(ing)? )?${WEEK}, eow`]: { ...bareWeekday(FRIDAY), form: 'relative' },
  [`(the )?end of (the )?(${NEXT}|following|coming) ${WEEK}`]: weekdayInWeek(FRIDAY, weeksAhead(1)),
  [`(the )?mid(dle of |-| )${NEXT} ${WEEK}`]: weekdayInWeek(3, weeksAhead(1)),
});

/** "Next Friday" is the Friday of next week, in doubt while this week's is still to come. */
function nextWeeks(weekday: number): DayRule {
  const doubt: DayRule['doubt'] = (today) =>
    weekdayOf(today) < weekday ? { kind: 'next-weekday', other: comingWeekday(today, weekday) } : undefined;
  return { ...weekdayInWeek(weekday, weeksAhead(1)), doubt };
}

const namedDay = phraseParser(
  piece`(?<name>${NAMED_DAYS.piece})(?:'?s)?`,
  ({ groups: { name = '' } }) => ({ day: NAMED_DAYS.lookUp(name) }),
  /\b(?:to[dm]|t[dm]|2[dm]|overm|y(?:ester)?day|last |past |week|wk|eow)/i,
);

const BEFORE_A_NAME = pattern`^(?:ask|tell|call|ring|text|e-?mail|thank|invite|buy|renew|read|watch) $|\b(?:with|the) $`;
const ENDS_WITH_HOLIDAY = pattern`\b${HOLIDAYS.piece}$`;
const STARTS_A_TIME = pattern`^ (?:${FOLLOWS_A_TIME}|morning|afternoon|evening|night|noon)\b`;
const ONLY_SPOKEN_OF = pattern`\b(?:(?:like|on|is) a|(?<!\b(?:how|what|me) )about|\w re) $`;

const weekday = phraseParser(
  piece`
    (?:(?:${THIS}|(?<next>${NEXT}|the following)|(?<last>(?<!the )last|this past)) )?(?<name>${WEEKDAY})(?:'s|\.(?=,| \S))?
    (?:(?<weekOn> week(?! \d| of\b))|(?<afterNext> after next(?! ${WEEKDAY}\b)))?`,
  ({ groups: { name = '', next, last, weekOn, afterNext }, before, after }) => {
    if (ONLY_SPOKEN_OF.test(before) && !/^ \w/.test(after) && !after.startsWith('?')) return undefined;
    if (BEFORE_A_NAME.test(before) && /^ [A-Z][a-z]{2}/.test(after) && !STARTS_A_TIME.test(after)) return undefined;
    // A holiday that is still here was found to be no date: "the Black Friday flyer".
    if (ENDS_WITH_HOLIDAY.test(before + name)) return undefined;
    const number = WEEKDAYS.lookUp(name) ?? 1;
    const weeksFromComing = (weeks: number) => (today: Day) => shiftDay(comingWeekday(today, number), 7 * weeks);
    if (last) return { day: { form: 'past', on: weeksFromComing(-1) } };
    if (afterNext) return { day: weekdayInWeek(number, weeksAhead(2)) };
    if (weekOn) return { day: { form: 'relative', on: weeksFromComing(1) } };
    return { day: next ? nextWeeks(number) : bareWeekday(number) };
  },
  pattern`\b${WEEKDAY}\b`,
);

const countedWeekdays = phraseParser(
  piece`(?<count>${NUMBER}) (?<name>${WEEKDAY})s? from (?:now|today)`,
  ({ groups: { count = '', name = '' } }) => {
    const first = (today: Day): Day => comingWeekday(shiftDay(today, 1), WEEKDAYS.lookUp(name) ?? 1);
    return { day: { form: 'relative', on: (today) => shiftDay(first(today), 7 * (numberOf(count) - 1)) } };
  },
  / from (?:now|today)/i,
);

/** A month's name alone on a line, over a list of its days. */
const monthHeading = phraseParser(
  piece`^(?<month>${MONTH})(?: ${YEAR})?(?=:?$)`,
  ({ groups: { month = '' }, before }) => (before === '' ? { day: wholeMonth(MONTHS.lookUp(month) ?? 1) } : undefined),
  /^\w+(?: \d+)?:?$/,
);

/** The bounds of "every Monday in February". */
const withinMonth = phraseParser(
  piece`(?:in|during|throughout) (?<month>${MONTH})`,
  ({ groups: { month = '' }, before }) => {
    const day = wholeMonth(MONTHS.lookUp(month) ?? 1);
    return before.includes(FOUND_DAY) ? { day, lastDay: inMonthOf(31, day) } : undefined;
  },
  pattern`${FOUND_DAY}.{0,30}(?:in|during|throughout) [jfmasond]`,
);

export const NAMED_DAY_PARSERS: Parser[] = [withinMonth, namedDay, weekday, countedWeekdays, monthHeading];

const AFTER_DAY = pattern`${FOUND_DAY},? \(?(?:the )?$`;
const AFTER_DATE_WORD = pattern`(?:^|\b(?:the|on|by|due|from|until|till|before|and|to) |- ?)$`;
const ENDS_THERE = pattern`^(?:$|[^\w ]| (?!\d+ [a-z]{4})[^a-z_]| (?!of\b)${FOLLOWS_A_TIME}\b)`;
const RANKED_NOUN = pattern`^[ -](?:of|birthday|bday|anniversary|class|time|round|half|session|team)\b`;
const CLOCK_FOLLOWS = pattern`^(?:,| at| @|:| -)?\s(?:at )?\d\d?(?:[:.]\d\d| ?[ap]m)`;
const LIST_BEFORE_DATE = pattern`^(?:, \d\d?)*(?:,| and| &| or| ?-| to)(?: the)? ?${FOUND_DAY}`;
/** "Monday 11 and Tuesday 12 October". */
const BEFORE_SECOND_DATE = pattern`^ (?:and|&) ${FOUND_DAY}+ ${FOUND_DAY}`;
const LIST_AFTER_DATE = pattern`${FOUND_DAY}(?:, \d\d?)*(?:,? (?:and|&|or|through|thru) |(?<more>,) | ?\+ ?)$`;

/** "The 15th", but not "the 3rd floor" or "Mia's 5th". */
const ordinalDay = phraseParser(
  piece`(?<ordinal>${ORDINAL})(?<ofMonth> of the month)?`,
  ({ groups, before, after }) => {
    const { ordinal = '', ofMonth } = groups;
    const inDigits = /^\d/.test(ordinal);
    const endsThere = ENDS_THERE.test(after) && !/^-[a-z]/i.test(after);
    const isIntroduced = /\b(?:on|by) the $/i.test(before) || AFTER_DAY.test(before);
    const isDay = inDigits
      ? (isIntroduced && !RANKED_NOUN.test(after)) ||
        (endsThere && (AFTER_DATE_WORD.test(before) || !/(?:'s?|his|her|my|our|came) $/i.test(before)))
      : (/\bthe $/i.test(before) || (/\b(?:on|by) $/i.test(before) && !/^(?:first|second)$/i.test(ordinal))) &&
        (endsThere || (isIntroduced && startsWithTaskVerb(after)));
    const number = numberOf(ordinal);
    return (isDay || ofMonth) && number >= 1 && number <= 31 ? { day: nextDayOfMonth(number) } : undefined;
  },
  /\d(?:st|nd|rd|th)|first|second|third|[rfxnhe]th\b/i,
);

/** A plain number as a day: "Sunday 10 16:00", "Mon 18", "3, 10 and 17 May", "May 3 and 10". */
function isADayNumber(number: number, before: string, after: string): boolean {
  const endsThere = ENDS_THERE.test(after) && !/^ ?(?:-|to|till?|until) ?\d/.test(after);
  const listed = LIST_AFTER_DATE.exec(before);
  if (endsThere && listed && (!listed.groups?.more || /^(?:,| and| &) \d/.test(after))) return true;
  if (endsThere && /\b(?:on|by) the $/i.test(before)) return true;
  const opensAList = LIST_BEFORE_DATE.test(after) && !/(?:\bat |@ ?|[-:./])$/i.test(before);
  if (!before.endsWith(`${FOUND_DAY} `)) return opensAList && !/^, \D/.test(after);
  if (BEFORE_SECOND_DATE.test(after) || (after === '' && /^\W+$/.test(before))) return true;
  if (CLOCK_FOLLOWS.test(after)) return number > 12 || !after.startsWith(' -') || /^ - [\d:.apm]+ ?-/i.test(after);
  return number > 12 ? endsThere || opensAList : opensAList && /^ ?(?:-|to)/.test(after);
}

const plainDayNumber = phraseParser(
  piece`(?:[12]\d|3[01]|0?[1-9])(?![:./]\d)`,
  ({ text, before, after }) => isADayNumber(Number(text), before, after) && { day: nextDayOfMonth(Number(text)) },
  /\d/,
);

export const DAY_NUMBER_PARSERS: Parser[] = [ordinalDay, plainDayNumber];
