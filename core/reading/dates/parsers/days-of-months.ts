import type { Day } from '../../../time/day';
import { glossary, pattern, piece } from '../../text/patterns';
import { MONTH, MONTHS, NEXT, WEEKDAY, WEEKDAYS } from '../../words/calendar';
import { numberOf, ORDINAL } from '../../words/numbers';
import { calendarDay, monthly, monthOf, nthWeekday, yearly, yearOf } from '../day-rules';
import { type Found, type Parser, phraseParser } from '../phrase-parser';
import type { When } from '../when';
import { monthlyOn } from './repeats';
import { YEAR } from './written-dates';

const LAST = 31;
const WHICH_MONTH = piece`
  (?:(?:this |next )?(?<month>${MONTH})(?: (?<year>${YEAR}))?(?! \d\d?\b(?![:.]\d))
  |(?:the )?(?:this |current |(?<next>${NEXT} |following )|(?<every>every |each ))?month)`;

const WEEK_STARTS = glossary({ week: 1, weekend: 6 });
const PARTS_OF_MONTH = glossary({ 'start of, beginning of, early': 1, 'middle of, mid': 15, 'end of, end': LAST });

function inNamedMonth(inMonth: (year: number, month: number) => Day, groups: Found['groups']): When {
  const { month, year, next } = groups;
  if (month)
    return { day: yearly((inYear) => inMonth(inYear, MONTHS.lookUp(month) ?? 1), year ? Number(year) : undefined) };
  if (next) return { day: { form: 'relative', on: (today) => inMonth(yearOf(today), monthOf(today) + 1) } };
  return { day: monthly(inMonth) };
}

const NTH = piece`(?<nth>${ORDINAL}|\d\d?|last|final)`;
/** "The last Friday of October", "the first day of next month", "the 20th of every month". */
const countedDay = phraseParser(
  piece`(?<each>every )?${NTH}(?: (?<unit>day|week|weekend|${WEEKDAY}))? (?:(?:of|in) |(?=this|next))${WHICH_MONTH}`,
  ({ groups, before }) => {
    if (/(?:\bat |[:.])$/i.test(before)) return undefined;
    const { nth = '', unit, month, each } = groups;
    const count = /last|final/i.test(nth) ? -1 : numberOf(nth);
    const weekday = WEEK_STARTS.lookUp(unit ?? '') ?? WEEKDAYS.lookUp(unit ?? '');
    if ((month && !unit) || count === 0 || count > (weekday ? 5 : LAST)) return undefined;
    if (!month && (groups.every ?? each))
      return { repeat: weekday ? monthlyOn([count], [weekday]) : monthlyOn([count]) };
    return inNamedMonth(
      (year, inMonth) =>
        weekday ? nthWeekday(year, inMonth, weekday, count) : calendarDay(year, inMonth, count < 0 ? LAST : count),
      groups,
    );
  },
  pattern`month|(?:of|in|this|next) ${MONTH}\b`,
);

const partOfMonth = phraseParser(
  piece`(?<part>${PARTS_OF_MONTH.piece})[ -]${WHICH_MONTH}`,
  ({ groups }) => {
    const day = PARTS_OF_MONTH.lookUp(groups.part ?? '') ?? 1;
    if (groups.every) return { repeat: monthlyOn([day === LAST ? -1 : day]) };
    return inNamedMonth((year, month) => calendarDay(year, month, day), groups);
  },
  /(?:start|beginning|middle) of|early |\b(?:mid|end)[ -]/i,
);

const PERIODS = glossary<(year: number, month: number) => Day>({
  'eom, month[ -]end(?! [a-z])': (year, month) => calendarDay(year, month, LAST),
  'eoq, end of (the |this )?quarter(?! \\d)': (year, month) => calendarDay(year, Math.ceil(month / 3) * 3, LAST),
  'eoy, end of (the|this) year, (end of year|year[ -]end)(?! [a-z])': (year) => calendarDay(year, 12, LAST),
  [`end of ${NEXT} year`]: (year) => calendarDay(year + 1, 12, LAST),
  [`(start|beginning) of ${NEXT} year`]: (year) => calendarDay(year + 1, 1, 1),
  [`${NEXT} month(?!')`]: (year, month) => calendarDay(year, month + 1, 1),
});

const period = phraseParser(
  PERIODS.piece,
  ({ text }) => {
    const dayOf = PERIODS.lookUp(text);
    return dayOf && { day: { form: 'relative', on: (today) => dayOf(yearOf(today), monthOf(today)) } };
  },
  /\beo[mqy]|month|quarter|(?:of|the|this|xt) year|year.end/i,
);

export const DAY_OF_MONTH_PARSERS: Parser[] = [countedDay, partOfMonth, period];
