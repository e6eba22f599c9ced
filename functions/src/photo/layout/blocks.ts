import { columnsOf, gapBelow, rowsOf, runsOf, type TextBox } from './box';

/** The printed lines of one cell or paragraph. */
export type Cell = TextBox[];
export type Row = Cell[];
export type Block = Row[];

function asTable(rows: TextBox[][]): Block {
  const columns = columnsOf(rows.flat());
  return rows.map((row) => columns.map((column) => row.filter((line) => column.includes(line))));
}

function asParagraphs(lines: TextBox[]): Block {
  return runsOf(lines, (upper, lower) => /[\w,]$/.test(upper.text) && /^[a-z]/.test(lower.text)).map((run) => [run]);
}

export function blocksOf(lines: TextBox[]): Block[] {
  const blocks = runsOf(rowsOf(lines), (upper, lower) =>
    upper.length > 1 ? lower.length > 1 : lower.length === 1 && gapBelow(upper[0], lower[0]) < 0.9,
  );
  return blocks.map((rows) => (rows[0].length > 1 ? asTable(rows) : asParagraphs(rows.flat())));
}
