import { format } from 'date-fns/format';
import { MERGED_CELL } from '../../model/page';
import { type Excerpt, prefixed, reworded, slice, split, trim } from '../text/excerpt';
import { anyOf, hasWords, pattern } from '../text/patterns';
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

const FROM_ITS_CLOCK = /(?:\b\d\d? ?- ?)?(?:\d\d?[:.]\d\d|\d\d? ?[ap]\.?m)(?:.*[\dm])?/i;
const UNTIL = / ?- ?| to /i;
const PAUSE = pattern`^(?:(?:${anyOf`lunch, break, recess, snack, tea, morning, short, free, period`}\W*)+|\w(?: \w)*)$`;
const ONE_WEEK = pattern`\b(?:this|next) week\b|\b${MONTH}\.? \d\d?\b|\d(?:st|nd|rd|th)? ${MONTH}\b|\b(?:camp|exams?|\w+ week)\b`;
const TERM = /\b(?:term|semester|autumn|spring)\b/i;
const [OPENS, CLOSES] = [anyOf`starts?, begins?, opens?, first day`, anyOf`ends?, finish(es)?, closes?, last day`];
const END_OF_TERM = pattern`^(?:${OPENS}|${CLOSES})(?: date)?:?$`;
const PARTS_OF_A_TERM = pattern`\b${OPENS}\b[^\t]{0,20}\t[^\t]{1,30}\t[^\t]{0,20}\b${CLOSES}\b`;
const CAPTION_LINES = 4;

const entriesOf = (row: Row, cell: Excerpt, labels: (Excerpt | undefined)[]): GridCell[] =>
  filled(split(cell, /;/g).map(trim)).map((entry) => ({ row, cell: entry, labels: filled(labels) }));

/** The month that the lines name, or one before or after it, with its year where they give one. */
function monthIn(lines: string[], later: number): string | undefined {
  const naming = lines.filter((text) => MONTH_AND_YEAR.test(text));
  const line = naming.find(({ length }) => length < 16) ?? naming[0] ?? '';
  const [name = '', year] = MONTH_AND_YEAR.exec(line)?.[0].split(' ') ?? [];
  const month = MONTHS.lookUp(name);
  return month ? format(new Date(Number(year ?? 2000), month - 1 + later), year ? 'MMM yyyy' : 'MMM') : undefined;
}

/** A wall calendar: a week across, with each day's number in its cell or in the row above. */
function monthGrid(rows: Row[], above: string[]): GridCell[] | undefined {
  const numbers = rows.map(({ cells }) => cells.map(({ text }) => Number(DAY_NUMBER.exec(text)?.[0])));
  const weeks = numbers.filter((week) => week.filter((day, column) => day + 1 === week[column + 1]).length > 2);
  const isHeaded = filled(rows[0]?.cells ?? []).filter(({ text }) => WEEKDAY_ALONE.test(text)).length > 4;
  if (isHeaded ? numbers.flat().filter(Boolean).length < 5 : weeks.length < 3) return undefined;
  const days: (Excerpt | undefined)[] = [];
  let latest = 0;
  return rows.flatMap((row, week) =>
    row.cells.flatMap((cell, column) => {
      const number = numbers[week]?.[column];
      const digits = number ? String(number).length : 0;
      if (number) {
        const later = latest === 0 && number > 21 && weeks.length > 2 ? -1 : Number(number < latest - 14);
        if (later === 0) latest = number;
        const month = monthIn(above, later);
        const day = reworded(slice(cell, 0, digits), month ? `${number} ${month}` : `the ${number}th`);
        days[column] = month || later === 0 ? day : undefined;
      }
      return days[column] ? entriesOf(row, slice(cell, digits), [days[column]]) : [];
    }),
  );
}

/** Beside a grid, "Mon 8" is the 8th and not 8 o'clock. */
function dayIn(cell: Excerpt | undefined, holds: CellTest): Excerpt | undefined {
  const day = cell && reworded(cell, cell.text.replace(WEEKDAY_AND_NUMBER, '$&th'));
  return holds(day) === 'day' ? day : undefined;
}

/** Of "Period 2 9:45-10:30", only the hours say anything of its cells. */
function asLabel(cell: Excerpt | undefined): Excerpt | undefined {
  const hours = cell && FROM_ITS_CLOCK.exec(cell.text);
  return hours ? slice(cell, hours.index, hours.index + hours[0].length) : cell;
}

/** A lesson that is merged with the next cell ends when that period does. */
function hoursOf(own: Excerpt | undefined, next: Excerpt | undefined, nextCell?: Excerpt): Excerpt | undefined {
  const end = nextCell?.text === MERGED_CELL && next?.text.split(UNTIL)[1];
  return own && end ? reworded(own, `${own.text.split(UNTIL)[0]}-${end}`) : own;
}

/**
 * Returns a function that reads a cell. A bare weekday lies in the week that its row or the caption names, and on a
 * timetable that names none, in every week. A bare number is in the caption's month or the next.
 */
function cellReader(firstDay: Excerpt | undefined, above: string[], holds: CellTest) {
  const caption = above.slice(0, CAPTION_LINES);
  const numberOf = (day?: Excerpt): number => Number(/^\w+ (\d\d?)th$/.exec(day?.text ?? '')?.[1]);
  return (row: Row, cell: Excerpt, day: Excerpt | undefined, label: Excerpt | undefined): GridCell[] => {
    if (!day || !hasWords(cell.text)) return [];
    const kind = holds(label);
    const week = kind === 'day' ? label?.text : WEEK_CAPTION.exec(caption.join('\n'))?.[1];
    const isBare = WEEKDAY_ALONE.test(day.text);
    const isWeekly = isBare && !week && kind === 'time' && !caption.some((line) => ONE_WEEK.test(line));
    const nextMonth = numberOf(day) < numberOf(firstDay) && !MONTH_AND_YEAR.test(day.text) && monthIn(caption, 1);
    const words = [isWeekly && 'every', day.text, isBare && week && `of the week beginning ${week}`, nextMonth];
    const isSpent = kind === 'day' || (kind === 'time' && HAS_CLOCK.test(cell.text));
    const labels = [reworded(day, words.filter(Boolean).join(' ')), isSpent ? undefined : label];
    return PAUSE.test(cell.text) && (isWeekly || !label?.text) ? [] : entriesOf(row, cell, labels);
  };
}

/** Days across the top, and again over each later week. */
function daysAcross(rows: Row[], above: string[], holds: CellTest): GridCell[] | undefined {
  const daysIn = ({ cells }: Row): (Excerpt | undefined)[] | undefined => {
    const days = cells.map((cell) => dayIn(cell, holds));
    return filled(days).length < Math.max(2, filled(cells).length - 2) ? undefined : days;
  };
  const headings = rows.slice(0, 1).some(daysIn) ? rows.map(daysIn) : [];
  const body = rows.filter((_, index) => !headings[index]);
  let [days] = headings;
  if (!days || 2 * body.length < rows.length - 1) return undefined;
  if (body.some(({ cells }) => cells.slice(days?.[0] ? 0 : 1).some((cell) => holds(cell) === 'day'))) return undefined;
  if (days[0] && body.some(({ cells }) => cells.length > (days?.length ?? 0))) days.unshift(undefined);
  return rows.flatMap((row, index) => {
    const own = (days = headings[index] ?? days ?? []);
    const [side, next] = [row, rows[index + 1]].map((one) => {
      const sides = one?.cells.slice(0, own.findIndex(Boolean)).map(asLabel);
      return sides?.find(holds) ?? sides?.[0];
    });
    const read = cellReader(own.find(Boolean), above, holds);
    const cells = headings[index] ? [] : row.cells;
    return cells.flatMap((cell, at) => read(row, cell, own[at], hoursOf(side, next, rows[index + 1]?.cells[at])));
  });
}

/** Days down the side, under times or under people's names. */
function daysDown(rows: Row[], above: string[], holds: CellTest): GridCell[] | undefined {
  const start = rows.slice(0, 3).findIndex(({ cells }) => dayIn(cells[0], holds));
  const [corner, ...headings] = rows[start - 1]?.cells.map(asLabel) ?? [];
  const hasOpenCorner = !hasWords(corner?.text ?? '') && !filled(headings).some(({ text }) => isKnownHeading(text));
  const areTimes = headings.filter((cell) => holds(cell) === 'time').length >= 0.6 * filled(headings).length;
  if (filled(headings).length < 2 || !(areTimes || hasOpenCorner)) return undefined;
  const days = rows.map(({ cells }) => dayIn(cells[0], holds));
  if (!areTimes && !days.slice(1).every(Boolean)) return undefined;
  const read = cellReader(days[start], above, holds);
  return rows.flatMap((row, index) => {
    const day = row.cells[0]?.text ? days[index] : (days[index] = days[index - 1]);
    const cells = row.cells.slice(1);
    return cells.flatMap((cell, at) => read(row, cell, day, hoursOf(headings[at], headings[at + 1], cells[at + 1])));
  });
}

/** Terms along one side, and their first days, breaks and last days along the other. */
function termDates(rows: Row[], above: string[], holds: CellTest): GridCell[] | undefined {
  let headings = rows[0]?.cells.some(holds) ? [] : (rows[0]?.cells ?? []);
  const [across, down] = [headings.map(({ text }) => text), rows.map(({ cells }) => cells[0]?.text)];
  const [isAcross, isDown] = [across, down].map((labels) => PARTS_OF_A_TERM.test(labels.join('\t')));
  if (!(isAcross || isDown) || !TERM.test([above[0], across, down].join())) return undefined;
  return rows.flatMap((row) => {
    const [side, ...cells] = row.cells;
    if (side && filled(cells).length === 0) headings = row.cells.map(() => side);
    return cells.flatMap((cell, column) => {
      const [part, term] = isAcross ? [headings[column + 1], side] : [side, headings[column + 1]];
      if (!part || part === cell || term === cell || !hasWords(cell.text)) return [];
      const isBare = END_OF_TERM.test(part.text);
      return { row, cell: isBare ? prefixed(`${term?.text ?? above[0] ?? ''} `, part) : part, labels: [cell] };
    });
  });
}

/** The things in a timetable, rota or calendar, or nothing for any other table. `above` has the nearest line first. */
export function gridCells(rows: Row[], above: string[], holds: CellTest): GridCell[] | undefined {
  if (rows.length < 2) return undefined;
  const grid = monthGrid(rows, above) ?? termDates(rows, above, holds) ?? daysAcross(rows, above, holds);
  // A caption or a spreadsheet's letters may have been taken for the first row.
  return grid ?? daysDown(rows, above, holds) ?? (rows[2] && daysAcross(rows.slice(1), above, holds));
}
