import type { Frame, Page, PlacedLine } from '@/core/model/page';
import { median } from '../numbers';
import { blocksOf } from './blocks';
import type { TextBox } from './box';
import { linesOf } from './lines';

const rounded = (value: number): number => Math.round(1000 * value) / 1000;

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
  const size = rounded(line.size / usualSize);
  return { start, end: start + line.text.length, size, sheet: 0, box: roundedFrame(line.frame), unclear };
}

/** Sets the text that was found on a sheet in reading order. */
export function pageOf(pieces: TextBox[]): Page {
  const page: Page = { text: '', lines: [] };
  const parted = <Part>(parts: Part[], mark: string, write: (part: Part) => void): void =>
    parts.forEach((part, index) => {
      if (index > 0) page.text += mark;
      write(part);
    });
  const printed = linesOf(pieces);
  const usualSize = median(printed.flatMap(({ text, size }) => text.split(' ').map(() => size)));
  parted(blocksOf(printed), '\n\n', (rows) =>
    parted(rows, '\n', (cells) =>
      parted(cells, '\t', (lines) =>
        parted(lines, ' ', (line) => {
          page.lines.push(placed(line, page.text.length, usualSize));
          page.text += line.text;
        }),
      ),
    ),
  );
  return page;
}
