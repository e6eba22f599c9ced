import { best, median } from '../numbers';
import { columnsOf, nextAbove, rowsOf, type Run, runsOf } from './arrange';
import { centreX, centreY, gapBelow, inOneColumn, inOneRow, merge, overlapAcross, type TextBox } from './box';
import { withMergedCells } from './merged-cells';
import { type Block, blockOf, isFigures, isMonthHeading, type Phrase } from './phrase';
import { cellOf } from './wrapping';

export const isLevel = (box: TextBox, mark: TextBox): boolean =>
  centreY(box) > mark.top - box.size / 4 && centreY(box) < mark.bottom + box.size / 4;

/** How many of the columns a box reaches into. */
export const spanned = (box: TextBox, columns: TextBox[]): number =>
  columns.filter((column) => overlapAcross(box, column) > Math.min(box.size, column.right - column.left) / 2).length;

/** The columns that boxes stand in, leaving out any box that runs across two. */
export function columnsAmong(boxes: TextBox[]): TextBox[] {
  const narrow = boxes.filter((box) => {
    const under = boxes.filter((other) => overlapAcross(box, other) > box.size / 2);
    return !under.some((a) => under.some((b) => a.right < b.left + a.size / 2 && a !== b && inOneRow(a, b)));
  });
  // Outlines are a little wider than their ink.
  const inked = narrow.map((box) => ({
    ...box,
    left: Math.min(centreX(box) - box.size / 4, box.left + box.size / 4),
    right: Math.max(centreX(box) + box.size / 4, box.right - box.size / 4),
  }));
  return columnsOf(inked).map((column) => merge(column));
}

/** Parts printed rows into the table's rows: at the widest gap between each two marks, and at any other as wide. */
function bandsOf(printed: Run<Phrase>[], marks: Phrase[], isHeading: (row: Phrase[]) => boolean): Phrase[][] {
  const gapOver = (index: number): number =>
    gapBelow(merge(printed.slice(Math.max(0, index - 2), index).flat()), merge(printed[index] ?? []));
  const first = printed.findIndex((row) => row.some((one) => marks.includes(one)));
  const figures = printed.slice(0, first).findLastIndex((row) => row.filter(isFigures).length > 2);
  const heading = printed[figures]?.[0] ?? (marks[0] && nextAbove(marks[0], printed.flat()));
  const marked = printed.flatMap((row, at) => (row.some((one) => one === heading || marks.includes(one)) ? at : []));
  // Where the gaps say nothing, cells rise as far above each mark as they do above the first.
  const rise = figures < 0 ? 0 : first - figures - 1;
  const cuts = marked.slice(1).map((index, order) => {
    const choices = Array.from({ length: index - (marked[order] ?? 0) }, (_, back) => index - back);
    const likeliest = printed[index]?.length === 1 && gapOver(index) > 0 ? index : index - rise;
    return best(choices, (choice) => gapOver(choice) + (choice === likeliest ? 0.15 : 0)) ?? index;
  });
  const rowGap = median(cuts.map(gapOver));
  const startsRow = (row: Run<Phrase>, band: Phrase[]): boolean => {
    const index = printed.indexOf(row);
    const gap = gapOver(index);
    const isUnderItsLike = (phrase: Phrase): boolean =>
      isFigures(phrase) &&
      band.some((above) => inOneColumn(above, phrase) && /\w\W?$/.test(above.text) && !/[-–]$/.test(above.text));
    const isNamed = !isFigures(row[0]) && row[0].left < merge(band).left + row[0].size && row.some(isFigures);
    const isFresh =
      row.length > 1 && (isNamed || row.some(isUnderItsLike)) && !row.some(({ text }) => /^[a-z(]/.test(text));
    return (
      cuts.includes(index) ||
      gap > Math.max(0.6, Math.min(1, 0.7 * rowGap)) ||
      ((isFresh || index === marked[0]) && gap > Math.min(0.5, rowGap - 0.25))
    );
  };
  return runsOf(
    printed,
    (last, next, band) => !isHeading(last) && !isHeading(next) && !startsRow(next, band.flat()),
  ).map((band) => band.flat());
}

/** Every row has a cell for each column, but for a heading between rows, which stands alone. */
export function tableOf(phrases: Phrase[], marks: Run<Phrase>, columns: TextBox[]): Block {
  const columnOf = (phrase: Phrase): TextBox | undefined =>
    best(columns, (column) => (inOneColumn(column, phrase) ? Infinity : overlapAcross(column, phrase)));
  const isHeading = ([only, second]: Phrase[]): boolean =>
    only !== undefined &&
    !second &&
    !marks.includes(only) &&
    (isMonthHeading(only) ||
      (only.left < (columns[0]?.right ?? 0) && (columnOf(marks[0]) === columns[0] || spanned(only, columns) > 1))) &&
    !phrases.some((other) => other !== only && Math.abs(centreY(other) - centreY(only)) < 0.7 * only.size);
  const rows = bandsOf(rowsOf(phrases), marks, isHeading).flatMap((band) => {
    if (isHeading(band)) return [[band]];
    // A month's name at the side of its days heads them too.
    const month = band.find(
      (one) => isMonthHeading(one) && one.right < marks[0].left && marks[0].figures.includes('number'),
    );
    const cells = columns.map((column) => cellOf(band.filter((one) => one !== month && columnOf(one) === column)));
    return month ? [[[month]], cells] : [cells];
  });
  return blockOf(withMergedCells(rows));
}
