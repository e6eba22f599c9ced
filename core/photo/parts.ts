import { linesIn, type Page, type PlacedLine, shiftLine } from '../model/page';
import type { Reading, TextSpan } from '../model/reading';
import { holds, spansMatching, touches, touchesAny, widened } from '../model/spans';

const MAX_HEADING_CHARS = 90;
/** A heading that others take their date from, though it names no one day. */
const MONTH_OR_YEAR = /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|\b20\d\d\b/i;

interface Row extends TextSpan {
  cells: TextSpan[];
}

function cellsOf(text: string, { start, end }: TextSpan): TextSpan[] {
  let next = start;
  return text
    .slice(start, end)
    .split('\t')
    .map(({ length }) => ({ start: next, end: (next += length + 1) - 1 }));
}

function blocksOf(text: string): Row[][] {
  return spansMatching(/.+(?:\n.+)*/g, text, { start: 0, end: text.length }).map((block) =>
    spansMatching(/.+/g, text, block).map((row) => ({ ...row, cells: cellsOf(text, row) })),
  );
}

const tableIn = (block: Row[]): Row[] => block.filter(({ cells }) => cells.length > 1);

export type PartName = 'row' | 'column' | 'block';

/** The parts of its page that a line is in: a table's row and column, or else its paragraph or panel. */
export function partsAround({ text, lines }: Page, line: TextSpan): { name: PartName; lines: PlacedLine[] }[] {
  const block = blocksOf(text).find((rows) => touchesAny(rows, line)) ?? [];
  const table = tableIn(block);
  const row = table.find((one) => holds(one, line));
  const column = row?.cells.findIndex((cell) => holds(cell, line)) ?? 0;
  const parts: [PartName, TextSpan[]][] =
    row && table.length > 1
      ? [
          ['row', [row]],
          ['column', column > 0 && row.cells.length > 2 ? table.flatMap(({ cells }) => cells[column] ?? []) : []],
        ]
      : [['block', block]];
  return parts
    .map(([name, spans]) => ({ name, lines: linesIn(lines, spans) }))
    .filter((part) => part.lines.length > 0 && part.lines.length < lines.length);
}

function assembled({ text, lines }: Page, blocks: TextSpan[][][]): Page {
  const part: Page = { text: '', lines: [] };
  for (const rows of blocks) {
    rows.forEach((cells, row) =>
      cells.forEach((cell, column) => {
        part.text += column > 0 ? '\t' : row > 0 ? '\n' : part.text && '\n\n';
        part.lines.push(...linesIn(lines, [cell]).map((line) => shiftLine(line, part.text.length - cell.start)));
        part.text += text.slice(cell.start, cell.end);
      }),
    );
  }
  return part;
}

/**
 * A page of only the chosen lines, and what they can't be read without: the rest of their cells, their table's headings
 * along the top and down the side, and the titles and months above them. `reading` is the whole page's.
 */
export function partOfPage(page: Page, chosen: PlacedLine[], { items, times }: Reading): Page {
  const { text, lines } = page;
  const isChosen = (span: TextSpan): boolean => touchesAny(chosen, span);
  const namesTime = (span?: TextSpan): boolean => times.some(({ words }) => span && touches(span, words));
  const itemsOn = (row: Row): TextSpan[][] =>
    items.map(({ source }) => source).filter((source) => touchesAny(source, row));
  const end = Math.max(...chosen.map((line) => line.end));

  const isHeading = (row: Row): boolean => {
    if (row.cells.length > 1 || row.start > end || row.end - row.start > MAX_HEADING_CHARS) return false;
    const sources = itemsOn(row);
    if (sources.length > 0) return sources.some((source) => source.some(isChosen));
    const next = widened({ start: row.end + 2, end: row.end + 2 }, text);
    const isTitle =
      linesIn(lines, [row]).some(({ size }) => size > 1.2) || text.slice(next.start, next.end).includes('\t');
    return isTitle || namesTime(row) || MONTH_OR_YEAR.test(text.slice(row.start, row.end));
  };

  const keptOf = (block: Row[]): TextSpan[][] => {
    const [first, ...body] = tableIn(block);
    const isOnlyOn = (row: Row) => (source: TextSpan[]) =>
      !source.some((span) => touchesAny(body, span) && !holds(row, span));
    const hasHeader = first && body.some(isChosen) && !itemsOn(first).some(isOnlyOn(first));
    const datesRows = (heading: TextSpan, column: number): boolean =>
      !(hasHeader && namesTime(heading)) &&
      2 * body.filter(({ cells }) => namesTime(cells[column])).length > body.length;
    const sideWidth = Math.max(1, first?.cells.findIndex((heading, column) => !datesRows(heading, column)) ?? 0);
    const isColumnKept = (column: number): boolean =>
      column < sideWidth || tableIn(block).some(({ cells }) => cells.slice(column, column + 1).some(isChosen));
    return block.flatMap((row) => {
      if (row.cells.length === 1) return isChosen(row) || isHeading(row) ? [row.cells] : [];
      return isChosen(row) || (row === first && hasHeader)
        ? [row.cells.filter((_, column) => isColumnKept(column))]
        : [];
    });
  };
  return assembled(page, blocksOf(text).map(keptOf));
}
