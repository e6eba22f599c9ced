import type { Frame, Page, PlacedLine } from '@/core/model/page';
import { median } from '../numbers';
import { blocksOf, inReadingOrder, withMonthsAttached } from './blocks';
import { rowsOf } from './arrange';
import { merge, type TextBox } from './box';
import { phrasesOf } from './lines';
import { findMonthGrid } from './month-grid';
import { type Block, blockOf, phraseOf } from './phrase';
import { findSmallMonths, listsOfMonths } from './small-months';
import { findTables } from './tables';

/** Finding a layout compares every piece with every other, so a sheet of more is taken row by row. */
const MAX_LAYOUT_PIECES = 1200;

function layOut(pieces: TextBox[]): Block[] {
  if (pieces.length > MAX_LAYOUT_PIECES) return [blockOf(rowsOf(pieces).map((row) => [[phraseOf([merge(row)])]]))];
  const small = findSmallMonths(pieces);
  const { lists, rest: phrases } = listsOfMonths(small.months, phrasesOf(small.rest));
  const month = findMonthGrid(phrases.flatMap(({ lines }) => lines.map((line) => phraseOf([line]))));
  const { tables, rest } = findTables(month?.rest ?? phrases);
  const blocks = [...(month ? [month.grid] : []), ...tables, ...blocksOf(rest)];
  return inReadingOrder([...lists, ...withMonthsAttached(blocks)]);
}

const rounded = (value: number): number => Math.round(10_000 * value) / 10_000;

const roundedFrame = ({ left, top, width, height }: Frame): Frame => ({
  left: rounded(left),
  top: rounded(top),
  width: rounded(width),
  height: rounded(height),
});

function placed(line: TextBox, start: number, usualSize: number): PlacedLine {
  const unclear = line.unclear.flatMap(({ words, other }) => {
    const at = ` ${line.text} `.indexOf(` ${words} `);
    return at < 0 ? [] : { start: start + at, end: start + at + words.length, other };
  });
  const [size, box] = [rounded(line.size / usualSize), roundedFrame(line.frame)];
  return { start, end: start + line.text.length, size, sheet: 0, box, ...(line.turn && { turn: line.turn }), unclear };
}

/** Sets the text that was found on a sheet in reading order. */
export function pageOf(pieces: TextBox[]): Page {
  const page: Page = { text: '', lines: [] };
  const parted = <Part>(parts: Part[], mark: string, write: (part: Part) => void): void =>
    parts.forEach((part, index) => {
      if (index > 0) page.text += mark;
      write(part);
    });
  const usualSize = median(pieces.flatMap(({ text, size }) => text.split(' ').map(() => size)));
  const writeLine = (line: TextBox): void => {
    page.lines.push(placed(line, page.text.length, usualSize));
    page.text += line.text;
  };
  parted(layOut(pieces), '\n\n', ({ rows }) =>
    parted(rows, '\n', (cells) =>
      parted(cells, '\t', (cell) => parted(cell, '; ', ({ lines }) => parted(lines, ' ', writeLine))),
    ),
  );
  return page;
}
