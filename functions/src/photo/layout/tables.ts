import { best, median, usualStep } from '../numbers';
import { nextLeft, nextRight, rowsOf, type Run, runsOf, stacksOf, topDown, without } from './arrange';
import {
  centreX,
  centreY,
  gapBelow,
  inOneColumn,
  isInLine,
  merge,
  ofOneSize,
  overlapAcross,
  type TextBox,
  usualSize,
} from './box';
import {
  type Block,
  hasDate,
  hasFigure,
  isFigures,
  isMonthHeading,
  opensWithDay,
  type Phrase,
  wordCount,
} from './phrase';
import { columnsAmong, isLevel, spanned, tableOf } from './table-rows';

const shareOf = <Thing>(things: Thing[], holds: (thing: Thing) => unknown): number =>
  things.filter(holds).length / Math.max(1, things.length);

const namesDay = (phrase: Phrase): boolean =>
  phrase.figures.some((figure) => figure !== 'clock') && !isMonthHeading(phrase);
const isClock = ({ figures }: Phrase): boolean => figures[0] === 'clock';

/** Rows are known by their marks: dates, times, numbers or short labels, straight under one another. */
function markColumns(phrases: Phrase[]): Run<Phrase>[] {
  const between = (upper: Phrase, lower: Phrase): Phrase[] =>
    phrases.filter((other) => centreY(other) > upper.bottom && centreY(other) < lower.top && inOneColumn(other, lower));
  const figures = [(phrase: Phrase) => namesDay(phrase) && !isClock(phrase), isClock].flatMap((isMark) =>
    stacksOf(phrases.filter(isMark), (upper, lower) => {
      const others = between(upper, lower);
      const isNear =
        gapBelow(upper, lower) < 12 && others.length <= 2 && others.every((other) => wordCount(other) <= 6);
      return isNear && ofOneSize(upper, lower, 1.8);
    }),
  );
  const isLabel = (phrase: Phrase): boolean =>
    wordCount(phrase) <= 3 && /^\p{Lu}\p{Ll}+(?:\D*| \d\d?)$/u.test(phrase.text);
  const labels = stacksOf(phrases, (upper, lower) => {
    if (!isLabel(upper) || !isLabel(lower) || !isInLine(upper, lower) || gapBelow(upper, lower) > 4) return false;
    const [first, second] = [nextRight(upper, phrases), nextRight(lower, phrases)];
    return ofOneSize(upper, lower, 1.35) && first !== undefined && second !== undefined && isInLine(first, second);
  });
  const marks = figures.filter(({ length }) => length >= 2);
  // The lines of a timetable's cells look like labels too.
  const isLed = (stack: Run<Phrase>): boolean =>
    marks.flat().some((mark) => mark.left < stack[0].left && isLevel(mark, merge(stack)));
  const leading = labels.filter((stack) => stack.length >= 3 && !isLed(stack));
  return [...marks, ...leading].sort((a, b) => b.length - a.length || a[0].left - b[0].left);
}

/** Lists side by side each have dates or times, and words, in the same order. This gives where each list starts. */
function listStarts(columns: Phrase[][], mark: Phrase): number[] {
  const isFull = hasDate(mark) || !isFigures(mark);
  const opens = (one: Phrase): boolean =>
    isClock(mark) ? hasFigure(one.text.slice(0, 8), 'clock') : opensWithDay(one) && hasDate(one) === isFull;
  // A column has marks (M), words (W), both (B) or neither.
  const kinds = columns.map((cells) => {
    const [marked, worded] = [shareOf(cells, opens) > 0.2, shareOf(cells, isFigures) < 0.65];
    return marked ? (worded ? 'B' : 'M') : worded && cells.length > 0 ? 'W' : '-';
  });
  const [marksFirst = [], wordsFirst = []] = [/-*(?:M[M-]*W|B)(?:-*W)*/g, /W[W-]*[MB]|B/g].map((list) =>
    [...kinds.join('').matchAll(list)].map(({ index }) => index),
  );
  return (wordsFirst.length > marksFirst.length ? wordsFirst : marksFirst).slice(1);
}

/** Its cells start, end or are centred on the marks' rows, and it is no running text. */
function followsRows(column: Phrase[], marks: Phrase[]): boolean {
  const cells = runsOf(topDown(column), (upper, lower) => gapBelow(upper, lower) < 0.45);
  const isOnRow = (cell: Phrase[]): boolean =>
    marks.some((mark) =>
      [...cell, merge(cell)].some((box) =>
        [mark, ...mark.lines].some((line) => Math.abs(centreY(box) - centreY(line)) < 0.4 * line.size),
      ),
    );
  const runsOn = (line: Phrase): boolean => /^[a-z]/.test(line.text) && wordCount(line) > 3;
  const isProse =
    shareOf(column, runsOn) > 0.55 &&
    (column.length > 1.5 * marks.length || shareOf(column, (line) => wordCount(line) > 6) > 0.6);
  const isEven = shareOf(column, ({ size }) => Math.abs(Math.log(size / usualSize(column))) < 0.4) > 0.8;
  return shareOf(cells, isOnRow) >= 0.65 && isEven && !isProse;
}

/** A row of short headings, each over one column at most. */
function headingsOver([first]: Run<Phrase>, columns: TextBox[], phrases: Phrase[]): Phrase[] {
  // A column of labels may start with its own heading.
  const limit = isFigures(first) ? first.top : first.bottom;
  const rows = rowsOf(phrases.filter((phrase) => centreY(phrase) < limit && gapBelow(phrase, first) < 4));
  const isHeading = (phrase: Phrase): boolean =>
    wordCount(phrase) <= 4 && ofOneSize(phrase, first, 1.7) && (isClock(phrase) || spanned(phrase, columns) <= 1);
  const headings = rows.filter((row) => row.length >= 3 && shareOf(row, isHeading) > 0.8).reverse();
  const standing = (row: Phrase[]): number => (row.includes(first) ? -1 : +row.some((one) => inOneColumn(one, first)));
  return best(headings, standing) ?? [];
}

/** The columns on either side of the marks, as far as the first that goes its own way. */
function tiedColumns(marks: Run<Phrase>, phrases: Phrase[]): TextBox[] {
  const { top, bottom, size } = merge(marks);
  const beside = phrases.filter((phrase) => phrase.bottom > top + size / 4 && phrase.top < bottom - size / 4);
  const isCell = (one: Phrase): unknown =>
    namesDay(one) || marks.some((mark) => isLevel(one, mark)) || (nextRight(one, beside) && nextLeft(one, beside));
  const columns = columnsAmong(beside.filter(isCell));
  const headings = headingsOver(marks, columns, phrases);
  // A grid's cells may be merged or empty, so its columns are those of its days or times.
  const across = headings.filter((one) => one.left > merge(marks).right);
  if (across.filter((one) => (isClock(marks[0]) || !isFigures(marks[0]) ? namesDay(one) : isClock(one))).length > 2)
    return [merge(marks), ...across];
  const reach = usualStep(headings.map(centreX)) / 2;
  const members = columns.map((column) =>
    beside.filter((phrase) => inOneColumn(phrase, column) && spanned(phrase, columns) <= 1),
  );
  const own = columns.findIndex((column) => shareOf(marks, (mark) => inOneColumn(mark, column)) > 0.5);
  const isOneTable = new Set(headings.filter((one) => !isFigures(one)).map(({ text }) => text)).size >= columns.length;
  const starts = isOneTable ? [] : listStarts(members, marks[0]);
  const isTied = (index: number): boolean => {
    const column = columns[index];
    if (!column || starts.some((start) => index < start !== own < start)) return false;
    if (overlapAcross(column, merge(headings)) > -reach && starts.length === 0) return true;
    const isStray = Math.abs(index - own) > 1 && (members[index]?.length ?? 0) < 0.3 * marks.length;
    return !isStray && followsRows(members[index] ?? [], members[own] ?? []);
  };
  let [first, last] = [own, own];
  while (isTied(first - 1)) first--;
  while (isTied(last + 1)) last++;

  const cells = without(members.slice(first, last + 1).flat(), members[own] ?? []);
  const filled = marks.filter((mark) => cells.some((cell) => isLevel(cell, mark))).length;
  const isPanels =
    (members[own]?.length ?? 0) > 2 * marks.length ||
    (marks.length < 3 && cells.every((cell) => isFigures(cell) && isClock(cell) === isClock(marks[0])));
  return own >= 0 && filled >= 2 && (!headings.every(namesDay) || !isPanels) ? columns.slice(first, last + 1) : [];
}

/** The marks' rows, with the headings over them and any rows under them that keep to the same columns. */
function extentOf(marks: Run<Phrase>, columns: TextBox[], phrases: Phrase[]): Phrase[] {
  const [span, across] = [merge(marks), merge(columns)];
  const isOutdented = (phrase: Phrase): boolean =>
    overlapAcross(phrase, across) > -3 * span.size && phrase.left < across.left && isMonthHeading(phrase);
  const rows = rowsOf(phrases.filter((one) => overlapAcross(one, across) > one.size / 4 || isOutdented(one)));
  const inside = rows.filter((row) =>
    row.some(({ top, bottom, size }) => bottom > span.top + size / 4 && top < span.bottom - size / 4),
  );
  const rowGap = median(marks.slice(1).map((mark, index) => gapBelow(marks[index] ?? mark, mark)));
  const belongs = (row: Run<Phrase> | undefined, gapTo: (box: TextBox) => number): boolean => {
    if (!row?.every((phrase) => spanned(phrase, columns) <= 1 && ofOneSize(phrase, span, 1.6))) return false;
    // Prose over or under the marks is a column of the page.
    if (row.some((one) => inOneColumn(one, span) && wordCount(one) > 6 && !opensWithDay(one))) return false;
    const gap = gapTo(merge(row));
    if (row.length > 1) return gap < Math.max(2, 1.3 * rowGap);
    const isInFirstColumn = row[0].left < (columns[0]?.right ?? 0);
    return gap < (isInFirstColumn ? Math.min(0.3, rowGap - 0.6) : 0.6);
  };
  let [first, last] = [rows.indexOf(inside[0] ?? marks), rows.indexOf(inside.at(-1) ?? marks)];
  while (belongs(rows[first - 1], (box) => gapBelow(box, merge(rows[first] ?? [])))) first--;
  while (belongs(rows[last + 1], (box) => gapBelow(merge(rows[last] ?? []), box))) last++;
  return rows.slice(first, last + 1).flat();
}

/** Finds rows by a column of marks, and columns by the white strips between cells. */
export function findTables(phrases: Phrase[]): { tables: Block[]; rest: Phrase[] } {
  const tables: Block[] = [];
  let rest = phrases;
  for (const marks of markColumns(phrases)) {
    const columns = marks.every((mark) => rest.includes(mark)) ? tiedColumns(marks, rest) : [];
    if (columns.length < 2) continue;
    const members = extentOf(marks, columns, rest);
    tables.push(tableOf(members, marks, columns));
    rest = without(rest, members);
  }
  return { tables, rest };
}
