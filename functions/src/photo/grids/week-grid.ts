import type { ReadingContext } from '@/core/model/reading';
import { hasWords } from '@/core/reading/patterns';
import {
  centreX,
  centreY,
  columnsOf,
  gapBelow,
  merge,
  rowsOf,
  type Run,
  runsOf,
  topDown,
  widthOf,
  without,
} from '../layout/box';
import { headlineOf } from '../layout/headline';
import { finishedRows, isOnlyDay, isOnlyTime, isSentence, joined, type Phrase, phraseOf } from '../layout/phrase';
import { best, usualStep } from '../numbers';
import { columnFinder, entriesIn, entryRow } from './cells';
import { completeDay } from './headed-days';

interface Grid {
  /** The days across the top. */
  headings: Phrase[];
  /** The times or names down the left side. */
  labels: Phrase[];
  cells: Phrase[];
  /** The page's lines over the grid, from the top down. */
  above: Phrase[];
}

const WHOLE_HOUR = /^\d\d?(?:[:.]00)?(?: ?[ap]m)?$/i;
const MIN_AXIS_HOURS = 6;

function rowsIn({ headings, labels, cells, above }: Grid, context: ReadingContext): string[][] {
  const columnOf = columnFinder(headings, cells);
  const labelOf = (cell: Phrase): Phrase | undefined =>
    best(labels, (label) => -Math.abs(centreY(label) - centreY(cell)));
  const shareACell = (upper: Phrase, lower: Phrase): boolean =>
    labelOf(upper) === labelOf(lower) || gapBelow(upper, lower) < 0.15;
  return headings.flatMap((heading, column) => {
    const lines = topDown(cells.filter((cell) => columnOf(cell) === column));
    // With no times of their own, only the labels tell where one cell ends and the next begins.
    const spaces = lines.some(({ time }) => time) ? [lines] : runsOf(lines, shareACell);
    return spaces.flatMap(entriesIn).flatMap((entry) => {
      const label = labelOf(entry);
      const name = hasWords(entry.rest) ? entry.rest : `${label?.rest ?? ''} ${headlineOf(above)?.rest ?? ''}`;
      const week = label?.day ? [phraseOf([label], `week of ${label.day}`)] : above;
      return entryRow(name, completeDay(heading.day, week, context), entry.time || (label?.time ?? ''));
    });
  });
}

/** The rows under the headings, down to the next week or a footnote that runs across the columns. */
function bodyUnder(headings: Phrase[], phrases: Phrase[], pitch: number): Phrase[] {
  const rows = rowsOf(phrases.filter((phrase) => centreY(phrase) > merge(headings).bottom));
  const isFootnote = ([first, second]: Run<Phrase>): boolean =>
    !second && (widthOf(first) > 1.3 * pitch || isSentence(first));
  const end = rows.findIndex((row) => isFootnote(row) || row.filter(isOnlyDay).length > 1);
  return rows.slice(0, end < 0 ? undefined : end).flat();
}

function withWeekRead(phrases: Phrase[], headings: Run<Phrase>, context: ReadingContext): Phrase[] {
  const [first] = headings;
  const pitch = usualStep(headings.map(centreX));
  const body = bodyUnder(headings, phrases, pitch);
  const margin = body.filter((phrase) => phrase.right < first.left && centreX(phrase) < centreX(first) - pitch / 2);
  const labels = joined(runsOf(rowsOf(margin).flat(), (upper, lower) => gapBelow(upper, lower) < 0.25));
  const cells = without(body, margin);
  // Two days side by side, with no times down the side, are two lists.
  if (cells.length === 0 || (headings.length < 3 && !labels.some(({ time }) => time))) return phrases;

  const above = topDown(phrases.filter((phrase) => centreY(phrase) < first.top));
  const grid = [...without(phrases, above).filter((phrase) => centreY(phrase) < first.bottom), ...headings, ...body];
  return [...without(phrases, grid), finishedRows(grid, rowsIn({ headings, labels, cells, above }, context))];
}

/** A timetable, planner or week view: days across the top, and perhaps times or names down the side. */
export function withWeekGridsRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  return rowsOf(phrases).reduce((page, row) => {
    const [first, ...others] = row.filter((phrase) => isOnlyDay(phrase) && page.includes(phrase));
    const isHeadingRow = first && others.length >= Math.max(1, row.length - 3) && row.indexOf(first) <= 2;
    return isHeadingRow ? withWeekRead(page, [first, ...others], context) : page;
  }, phrases);
}

/** One day of a calendar: every hour down the side, many of them empty. */
export function withDayViewRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  const [labels] = columnsOf(phrases.filter((phrase) => isOnlyTime(phrase) && WHOLE_HOUR.test(phrase.text)));
  if (!labels || labels.length < MIN_AXIS_HOURS) return phrases;
  const axis = merge(labels);
  const above = topDown(phrases.filter((phrase) => centreY(phrase) < axis.top));
  const heading = above.findLast(({ day }) => day);
  const cells = without(phrases, above).filter(
    ({ left, top, size }) => left > axis.right && top < axis.bottom + 2 * size,
  );
  if (!heading || entriesIn(cells).length >= labels.length) return phrases;
  const grid = [...labels, ...cells];
  return [
    ...without(phrases, grid),
    finishedRows(grid, rowsIn({ headings: [heading], labels, cells, above }, context)),
  ];
}
