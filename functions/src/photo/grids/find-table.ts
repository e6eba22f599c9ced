import { best, median } from '../numbers';
import { blocksOf } from '../layout/blocks';
import {
  centreX,
  centreY,
  columnsOf,
  inOneColumn,
  inOneRow,
  merge,
  nextAbove,
  nextRight,
  rowsOf,
  runsOf,
  textOf,
  topDown,
  without,
} from '../layout/box';
import { isLabel } from '../layout/fields';
import { hasWhen, isOnlyTime, isOnlyWhen, isSentence, type Phrase, phraseOf, wordCount } from '../layout/phrase';

export interface Table {
  /** Everything that the table is made of. */
  phrases: Phrase[];
  /** One for each column, '' where it has none. */
  headings: string[];
  rows: { top: number; cells: (Phrase | undefined)[] }[];
}

const PRICE_LIKE = /^\d+\.\d\d$/;

/** The kinds of cell that can mark a table's rows, one to a row. */
const ROW_MARKS: ((phrase: Phrase) => boolean)[] = [
  (phrase) => (isOnlyWhen(phrase) && phrase.day !== '') || /^\d\d?(?:st|nd|rd|th)$/.test(phrase.text),
  isOnlyTime,
];

/** Running text, which may stand beside a table and is no part of it. */
function proseIn(phrases: Phrase[]): Phrase[] {
  const isProse = (block: Phrase[]): boolean =>
    isSentence(merge(block)) && block.filter(({ text }) => /^[a-z]/.test(text) && wordCount(text) > 3).length >= 2;
  return blocksOf(phrases).filter(isProse).flat();
}

/** Runs of like marks straight under one another, most of them with something beside them. */
function markColumns(phrases: Phrase[]): Phrase[][] {
  const isAccompanied = (mark: Phrase): boolean =>
    phrases.some((other) => other !== mark && inOneRow(mark, other) && !isLabel(other));
  return ROW_MARKS.flatMap((isMark) => columnsOf(phrases.filter(isMark)))
    .map((column) => topDown(column).filter(isAccompanied))
    .flatMap((column) =>
      runsOf(column, (upper, lower) => {
        const between = phrases.filter(
          (other) => centreY(other) > upper.bottom && centreY(other) < lower.top && inOneColumn(other, lower),
        );
        return !between.some(
          (other) => isSentence(other) || (column.length < 3 && !hasWhen(other) && isAccompanied(other)),
        );
      }),
    )
    .filter(({ length }) => length >= 2);
}

/** One phrase for each row: the longest column of marks, and any mark of another column that has a row to itself. */
function rowMarks(columns: Phrase[][]): Phrase[] {
  const main = best(columns, ({ length }) => length) ?? [];
  const partners = columns.filter(
    (column) => column !== main && column.some((mark) => main.some((other) => inOneRow(mark, other))),
  );
  const marks = [...main];
  for (const mark of partners.flat()) {
    if (marks.every((other) => Math.abs(centreY(other) - centreY(mark)) > 0.9 * mark.size)) marks.push(mark);
  }
  return topDown(marks);
}

function headingRow(first: Phrase, phrases: Phrase[], reach: number): Phrase[] {
  const isHeading = (row: Phrase[]): boolean =>
    row.length >= 2 &&
    (row.every((cell) => !hasWhen(cell) && wordCount(cell.text) <= 4) || row.slice(1).every(isOnlyTime));
  const rows = rowsOf(phrases.filter((phrase) => centreY(phrase) < first.top && phrase.bottom > first.top - reach));
  const over = nextAbove(first, phrases);
  return rows.find((row) => over && row.includes(over) && isHeading(row)) ?? rows.findLast(isHeading) ?? [];
}

/** Finds rows by a column of days or times, and columns by the white strips between cells. */
export function findTable(page: Phrase[]): Table | undefined {
  const phrases = without(page, proseIn(page)).filter(({ finished }) => !finished);
  const marks = rowMarks(markColumns(phrases));
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return undefined;
  const pitch = median(marks.slice(1).map((mark, index) => mark.top - (marks[index]?.top ?? 0)));
  const headings = headingRow(first, phrases, Math.max(pitch, 2 * first.size));
  const arePrices = marks.every((mark) => PRICE_LIKE.test(mark.text) && !nextRight(mark, phrases));
  if (arePrices && !headings.some(isLabel)) return undefined;

  // A wrapped cell hangs below its row's mark more often than it rises above it.
  const distance = (phrase: Phrase, mark: Phrase): number =>
    Math.max(2 * (mark.top - centreY(phrase)), centreY(phrase) - mark.bottom);
  const markOf = (phrase: Phrase): Phrase => best(marks, (mark) => -distance(phrase, mark)) ?? first;
  const level = without(phrases, headings).filter((phrase) => distance(phrase, markOf(phrase)) <= 0.4 * phrase.size);
  const columns = columnsOf(level).map((column) => merge(column));
  const isWrapped = (phrase: Phrase): boolean => {
    const [column, another] = columns.filter(
      (one) => inOneColumn(one, phrase) || (phrase.left < one.left && phrase.right > one.left + one.size),
    );
    const touches = level.some(
      (cell) => inOneColumn(cell, phrase) && Math.abs(centreY(cell) - centreY(phrase)) < 1.3 * cell.size,
    );
    return Boolean(
      column && !another && touches && !marks.some((mark) => inOneColumn(mark, column) && !isOnlyTime(phrase)),
    );
  };
  const body = [...level, ...without(phrases, [...headings, ...level]).filter(isWrapped)];
  const columnOf = (phrase: Phrase): unknown =>
    best(columns, (column) => (inOneColumn(column, phrase) ? 0 : -Math.abs(centreX(column) - centreX(phrase))));
  const cellsOf = (row: Phrase[]): Phrase[][] =>
    columns.map((column) => rowsOf(row.filter((phrase) => columnOf(phrase) === column)).flat());
  return {
    phrases: [...headings, ...body],
    headings: cellsOf(headings).map((cell, index) =>
      textOf(cell.length > 1 ? cell.filter((one) => inOneColumn(one, columns[index] ?? one)) : cell),
    ),
    rows: marks.map((mark) => ({
      top: mark.top,
      cells: cellsOf(body.filter((phrase) => markOf(phrase) === mark)).map((cell) =>
        cell.length > 1 ? phraseOf(cell) : cell[0],
      ),
    })),
  };
}
