import { format } from 'date-fns/format';
import { type Excerpt, reworded, slice, split, trim } from '../text/excerpt';
import { hasWords, pattern } from '../text/patterns';
import { MONTH, MONTHS, WEEKDAY } from '../words/calendar';
import { filled, type Row } from './cells';
import { isKnownHeading } from './columns';
import { STAMP_DAY } from './stamps';

/** What a cell holds, if it is nothing but a day or a time. */
export type CellTest = (cell: Excerpt | undefined) => 'day' | 'time' | undefined;

/** A filled cell of a grid, with the day and label that its column and row give it. */
export interface GridCell {
  row: Row;
  cell: Excerpt;
  labels: Excerpt[];
}

const WEEKDAY_AND_NUMBER = pattern`^${WEEKDAY} \d\d?$`;
const WEEKDAY_ALONE = pattern`^(?:${WEEKDAY}\.?|[mtwfs][ouehra]?)$`;
const MONTH_AND_YEAR = pattern`\b${MONTH}\b(?: 20\d\d)?`;
const WEEK_CAPTION = pattern`\b(?:week (?:of|beginning|commencing|starting)|w/[cb]):? (${STAMP_DAY})`;
export const HAS_CLOCK = /\d[:.]\d\d|\d ?[ap]m/i;
const DAY_NUMBER = /^(?:[12]\d|3[01]|[1-9])(?=$|;? (?![ap]\.?m\b))/i;

const entriesOf = (row: Row, cell: Excerpt, labels: (Excerpt | undefined)[]): GridCell[] =>
  filled(split(cell, /;/g).map(trim)).map((entry) => ({ row, cell: entry, labels: filled(labels) }));

/** A wall calendar: weekdays across the top, and each day's number in its cell or in the row above. */
function monthGrid(top: Row, body: Row[], above: string): GridCell[] | undefined {
  const weekdays = filled(top.cells);
  const numbers = body.flatMap(({ cells }) => cells.filter(({ text }) => DAY_NUMBER.test(text)));
  if (weekdays.length < 5 || numbers.length < 5 || !weekdays.every(({ text }) => WEEKDAY_ALONE.test(text)))
    return undefined;
  const month = MONTH_AND_YEAR.exec(above)?.[0];
  const days: (Excerpt | undefined)[] = [];
  let latest = 0;
  return body.flatMap((row, week) =>
    row.cells.flatMap((cell, column) => {
      const [number = ''] = DAY_NUMBER.exec(cell.text) ?? [];
      if (number) {
        const isOtherMonth = (week === 0 && Number(number) > 21 && numbers.length > 14) || Number(number) < latest - 14;
        if (!isOtherMonth) latest = Number(number);
        const words = month ? `${number} ${month}` : `the ${number}th`;
        days[column] = isOtherMonth ? undefined : reworded(slice(cell, 0, number.length), words);
      }
      return days[column] ? entriesOf(row, slice(cell, number.length), [days[column]]) : [];
    }),
  );
}

/** Beside a grid, "Mon 8" is the 8th and not 8 o'clock. */
const asDay = (cell: Excerpt): Excerpt => reworded(cell, cell.text.replace(WEEKDAY_AND_NUMBER, '$&th'));

/** A bare weekday lies in the week that its row or the caption names, and a bare number in the caption's month or the next. */
function completed(day: Excerpt, firstDay: string, week: string | undefined, above: string): Excerpt {
  if (WEEKDAY_ALONE.test(day.text)) return week ? reworded(day, `${day.text} of the week beginning ${week}`) : day;
  const [own = 0, first = 0] = [day.text, firstDay].map((text) => Number(/ (\d\d?)th$/.exec(text)?.[1]));
  const month = MONTHS.lookUp(MONTH_AND_YEAR.exec(above)?.[0].split(' ')[0] ?? '');
  return month && own < first && !MONTH_AND_YEAR.test(day.text)
    ? reworded(day, `${day.text} ${format(new Date(2000, month), 'MMM')}`)
    : day;
}

function daysAcross(top: Row, body: Row[], above: string, holds: CellTest): GridCell[] | undefined {
  const days = top.cells.map(asDay).map((cell) => (holds(cell) === 'day' ? cell : undefined));
  if (filled(days).length < Math.max(2, filled(top.cells).length - 2)) return undefined;
  const hasWeeksDown = /^w(?:ee)?k|^w\/?[cb]/i.test(top.cells[0]?.text ?? '');
  if (body.some(({ cells }) => cells.slice(Number(hasWeeksDown)).some((cell) => holds(cell) === 'day')))
    return undefined;
  if (days[0] && body.some(({ cells }) => cells.length > days.length)) days.unshift(undefined);
  return body.flatMap((row) => {
    const side = days[0] ? undefined : row.cells[0];
    const week = holds(side) === 'day' ? side?.text : WEEK_CAPTION.exec(above)?.[1];
    return row.cells.flatMap((cell, column) => {
      const day = days[column];
      const isSideSpent = holds(side) === 'day' || (holds(side) === 'time' && HAS_CLOCK.test(cell.text));
      return day
        ? entriesOf(row, cell, [
            completed(day, filled(days)[0]?.text ?? '', week, above),
            isSideSpent ? undefined : side,
          ])
        : [];
    });
  });
}

/** Days down the side, under times or under people's names. */
function daysDown(top: Row, body: Row[], holds: CellTest): GridCell[] | undefined {
  const [corner, ...headings] = top.cells;
  const hasOpenCorner = !hasWords(corner?.text ?? '') && !headings.some(({ text }) => isKnownHeading(text));
  const areTimes = holds(corner) !== 'day' && filled(headings).every((cell) => holds(cell) === 'time');
  if (filled(headings).length < 2 || !(hasOpenCorner || areTimes)) return undefined;
  const days = body.map(({ cells: [first] }) => first && asDay(first));
  if (!days.every((day) => holds(day) === 'day')) return undefined;
  return body.flatMap((row, index) =>
    row.cells.slice(1).flatMap((cell, column) => entriesOf(row, cell, [days[index], headings[column]])),
  );
}

/** The things in a timetable, rota or calendar, or nothing for any other table. `above` is the text over it. */
export function gridCells([top, ...body]: Row[], above: string, holds: CellTest): GridCell[] | undefined {
  if (!top || body.length === 0) return undefined;
  const [second, ...rest] = body;
  const hasDatesBelow = second && filled(top.cells).filter(({ text }) => WEEKDAY_ALONE.test(text)).length > 2;
  return (
    monthGrid(top, body, above) ??
    daysAcross(top, body, above, holds) ??
    daysDown(top, body, holds) ??
    (hasDatesBelow ? daysAcross(second, rest, above, holds) : undefined)
  );
}
