import { blocksOf } from '../layout/blocks';
import {
  centreX,
  centreY,
  columnsOf,
  inOneColumn,
  merge,
  nextRight,
  overlapAcross,
  rowsOf,
  runsOf,
  type TextBox,
  textOf,
  topDown,
  without,
} from '../layout/box';
import { isLabel } from '../layout/fields';
import { hasWhen, isOnlyTime, isOnlyWhen, isSentence, type Phrase, wordCount } from '../layout/phrase';
import { best, usualStep } from '../numbers';

export interface TableRow {
  top: number;
  /** The lines of each cell; none where it is empty. */
  cells: Phrase[][];
}

export interface Table {
  /** Everything that the table is made of. */
  phrases: Phrase[];
  /** One for each column, '' where it has none. */
  headings: string[];
  rows: TableRow[];
}

const ORDINAL_ALONE = /^\d\d?(?:st|nd|rd|th)$/;
const PRICE_OR_TIME = /^\d+\.\d\d$/;

export const isDayCell = (cell: Phrase): boolean =>
  (isOnlyWhen(cell) && cell.day !== '') || ORDINAL_ALONE.test(cell.text);

/** Running text, which may stand beside a table and is no part of it. */
function proseIn(phrases: Phrase[]): Phrase[] {
  const isProse = (block: Phrase[]): boolean =>
    isSentence(merge(block)) && block.filter(({ text }) => /^[a-z]/.test(text) && wordCount(text) > 3).length >= 2;
  return blocksOf(phrases).filter(isProse).flat();
}

/** Rows are known by their marks: days or times straight under one another, each with something beside it. */
function markColumns(phrases: Phrase[]): Phrase[][] {
  const isAccompanied = (cell: Phrase): boolean =>
    phrases.some(
      (other) =>
        Math.abs(centreY(other) - centreY(cell)) < 0.75 * (cell.bottom - cell.top) &&
        !inOneColumn(cell, other) &&
        !isLabel(other),
    );
  const inOneTable = (upper: Phrase, lower: Phrase, markCount: number): boolean =>
    phrases
      .filter((other) => centreY(other) > upper.bottom && centreY(other) < lower.top && inOneColumn(other, lower))
      .every((other) => !isSentence(other) && (markCount >= 3 || hasWhen(other) || !isAccompanied(other)));
  return [isDayCell, isOnlyTime]
    .flatMap((isMark) => columnsOf(phrases.filter(isMark)))
    .map((column) => topDown(column).filter(isAccompanied))
    .flatMap((column) => runsOf(column, (upper, lower) => inOneTable(upper, lower, column.length)))
    .filter(({ length }) => length >= 2);
}

/** One mark for each row: the longest column of them, and any mark of another column that has a row to itself. */
function rowMarks(columns: Phrase[][]): Phrase[] {
  const marks = [...(best(columns, ({ length }) => length) ?? [])];
  const hasRow = (mark: Phrase): boolean => marks.some(({ top, bottom }) => top < mark.bottom && bottom > mark.top);
  for (const mark of columns.filter((column) => column.some(hasRow)).flat()) {
    if (!hasRow(mark)) marks.push(mark);
  }
  return topDown(marks);
}

function headingRow(first: Phrase, phrases: Phrase[], reach: number): Phrase[] {
  const isHeading = (row: Phrase[]): boolean =>
    row.length >= 2 &&
    (row.every((cell) => !hasWhen(cell) && wordCount(cell.text) <= 4) || row.slice(1).every(isOnlyTime));
  const rows = rowsOf(phrases.filter((phrase) => centreY(phrase) < first.top && phrase.bottom > first.top - reach));
  return best(rows.filter(isHeading).toReversed(), (row) => Number(row.some((cell) => inOneColumn(cell, first)))) ?? [];
}

/** A wrapped cell hangs below its row's mark more often than it rises above it. */
const distance = (phrase: Phrase, mark: Phrase): number =>
  Math.max(2 * (mark.top - centreY(phrase)), centreY(phrase) - mark.bottom);

/** The further lines of cells that wrap: each lies within one column and touches a line that is level with a mark. */
function wrappedLines(phrases: Phrase[], level: Phrase[], columns: TextBox[]): Phrase[] {
  return phrases.filter((phrase) => {
    const touched = level.find(
      (cell) => inOneColumn(cell, phrase) && Math.abs(centreY(cell) - centreY(phrase)) < 1.4 * cell.size,
    );
    const isInOneColumn = columns.filter((column) => overlapAcross(column, phrase) > phrase.size / 2).length === 1;
    return (
      touched &&
      isInOneColumn &&
      !(isSentence(phrase) && /^[A-Z]/.test(phrase.text)) &&
      (!isOnlyWhen(touched) || phrase.top < touched.top !== hasWhen(phrase))
    );
  });
}

/** Two or three dates among a form's values, as "Last visit" and "Next visit" over "Time". */
function isForm(marks: Phrase[], phrases: Phrase[]): boolean {
  const values = phrases.filter(isLabel).map((label) => nextRight(label, phrases));
  return (
    marks.length <= 3 &&
    values.filter(
      (value) =>
        value && !isLabel(value) && !nextRight(value, phrases) && marks.some((mark) => inOneColumn(mark, value)),
    ).length >= 2
  );
}

/** Finds rows by a column of days or times, and columns by the white strips between cells. */
export function findTable(page: Phrase[]): Table | undefined {
  if (page.filter(isOnlyWhen).length < 2) return undefined;
  const phrases = without(page, proseIn(page)).filter(({ finished }) => !finished);
  const marks = rowMarks(markColumns(phrases));
  const [first] = marks;
  if (!first) return undefined;
  const headings = headingRow(first, phrases, Math.max(usualStep(marks.map(({ top }) => top)), 2 * first.size));
  const arePrices = marks.every((mark) => PRICE_OR_TIME.test(mark.text) && !nextRight(mark, phrases));
  if ((arePrices && !headings.some(isLabel)) || isForm(marks, phrases)) return undefined;

  const markOf = (phrase: Phrase): Phrase => best(marks, (mark) => -distance(phrase, mark)) ?? first;
  const level = without(phrases, headings).filter((phrase) => distance(phrase, markOf(phrase)) <= 0.5 * phrase.size);
  const columns = columnsOf(level).map((column) => merge(column));
  const body = [...level, ...wrappedLines(without(phrases, [...headings, ...level]), level, columns)];
  const columnOf = (phrase: Phrase): TextBox | undefined =>
    best(columns, (column) => (inOneColumn(column, phrase) ? 0 : -Math.abs(centreX(column) - centreX(phrase))));
  const cellsOf = (row: Phrase[]): Phrase[][] =>
    columns.map((column) => rowsOf(row.filter((phrase) => columnOf(phrase) === column)).flat());
  const rows = runsOf(topDown(body), (upper, lower) => markOf(upper) === markOf(lower));
  return {
    phrases: [...headings, ...body],
    // The heading of an empty column falls to its neighbour, which has no use for it.
    headings: cellsOf(headings).map((cell) =>
      textOf(cell.filter((one) => cell.length === 1 || columns.some((column) => inOneColumn(one, column)))),
    ),
    rows: rows.map((row) => ({ top: markOf(row[0]).top, cells: cellsOf(row) })),
  };
}
