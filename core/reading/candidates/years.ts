import { monthOf } from '../dates/day-rules';
import type { DayRule } from '../dates/when';
import type { Block } from '../page/outline';
import { pattern, piece } from '../text/patterns';
import { MONTH } from '../words/calendar';
import { type Anchor, restate, type Survey } from './anchors';

const HEADS_DATES = piece`(?=[\d\W]+$|.*\b(?:dates|calendar|diary|fixtures|schedule|programme|term|semester|season|events|meetings|holidays)\b)`;
const YEAR_HEADING = pattern`^${HEADS_DATES}(?!.*\b(?:${MONTH}|class of)\b)\D*(?:\d\D+)?(?<year>20\d\d)(?<next> ?[-/] ?(?:20)?\d\d)?\D*$`;
const MAX_LINES_BETWEEN = 3;
/** A year such as 2027-28 begins in this month or later. */
const SCHOOL_YEAR_FROM = 7;

/** Read in mid-January, a date with no year is in that year. */
const inYear = (rule: DayRule, year: number): DayRule => ({
  ...rule,
  hasYear: true,
  on: () => rule.on(`${year}-01-15`),
  doubt: undefined,
});

function applyYear(heading: RegExpExecArray, dates: Anchor[], { read }: Survey): void {
  let year = Number(heading.groups?.year);
  let month = monthOf(dates[0]?.own.date ?? '');
  if (heading.groups?.next && month < SCHOOL_YEAR_FROM) return;
  const years = dates.map(({ own }) => {
    // A school year's months may be printed in columns, and so come in any order.
    if (heading.groups?.next) return year + Number(monthOf(own.date) < month);
    if (monthOf(own.date) < month - 5) year++;
    month = monthOf(own.date);
    return year;
  });
  const days = dates.map(({ when }, index) => when.day?.on(`${years[index]}-01-15`) ?? '');
  const fits = dates.every(({ when }, index) => {
    const doubt = when.day?.doubt?.(`${years[index]}-01-15`);
    return days[index]?.startsWith(String(years[index])) && (!doubt || doubt.kind === 'far-ahead');
  });
  if (!fits || days.every((day) => day < read.day)) return;
  dates.forEach((date, index) => {
    if (date.own.date === days[index]) return;
    restate(
      date,
      date.whens.map((when) => ({ ...when, day: when.day && inYear(when.day, years[index] ?? year) })),
    );
  });
}

/** The dates under "Fixtures 2028" are in that year, and run on into the next. */
export function applyYearHeadings(survey: Survey): void {
  const under = new Map<RegExpExecArray, Anchor[]>();
  const headingOf = ({ shape, sentences }: Block): RegExpExecArray | null =>
    shape === 'name' || shape === 'label' || shape === 'intro'
      ? YEAR_HEADING.exec(sentences[0]?.wording.text ?? '')
      : null;
  let [heading, lastLine]: [RegExpExecArray | null | undefined, number] = [null, -1];
  for (const date of survey.dates.filter(({ when }) => when.day?.form === 'date')) {
    const { index, shape } = date.sentence.block;
    const above = survey.blocks.slice(Math.max(lastLine + 1, index - MAX_LINES_BETWEEN), index);
    heading = above.map(headingOf).findLast(Boolean) ?? (index - lastLine <= MAX_LINES_BETWEEN ? heading : null);
    lastLine = index;
    if (heading && shape !== 'prose' && !date.when.day?.hasYear && !under.get(heading)?.push(date))
      under.set(heading, [date]);
  }
  for (const [year, dates] of under) applyYear(year, dates, survey);
}
