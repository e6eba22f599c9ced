import { gapBeside, merge, ofOneSize, rowsOf, runsOf, type TextBox } from './box';

/** Other rows nearby start just where this does, so the gap before it is a gutter. */
function startsColumn(box: TextBox, boxes: TextBox[]): boolean {
  const aligned = boxes.filter(
    ({ left, top }) => Math.abs(left - box.left) < box.size / 2 && Math.abs(top - box.top) < 8 * box.size,
  );
  return aligned.length > 3;
}

/** Puts together what was found in pieces along a line. */
export function linesOf(pieces: TextBox[]): TextBox[] {
  const isSpace = (last: TextBox, next: TextBox): boolean => {
    const gap = gapBeside(last, next);
    return gap < 0.8 && ofOneSize(last, next, 1.8) && (gap < 0.4 || !startsColumn(next, pieces));
  };
  return rowsOf(pieces)
    .flatMap((row) => runsOf(row, isSpace))
    .map((run) => merge(run))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
}
