import { nextRight, rowsOf, runsOf, stacksOf, without } from './arrange';
import { gapBelow, gapBeside, isInLine, merge, ofOneSize, type TextBox, textOf, usualSize } from './box';
import { figuresIn, isFigures, isMonthHeading, type Phrase, phraseOf } from './phrase';

const CLOCK_ALONE = /^\d\d?:\d\d(?: ?[ap]m)?\W*$/i;
const CLOCK_AND_ICONS = /^\d\d?[:.]\d\d(?: ?[ap]m)?(?: (?![a-z]{3}|\d+[ap]m)\S{1,4}){0,4}$/i;
const CLOCK_AND_SIGNAL = /^(?=.*\b\d\d?:\d\d)(?=.*(?:\b[345]g|\blte|\bwi-?fi|\d ?%)).{0,45}$/i;
const RULED_BLANK = / ?(?:_{2,}|\b_|_\b|(?:[.…] ?){5,}) ?/g;
const MARKER = /^(?:[^\p{L}\d|]|\d\d?[.)])$/u;

/** A phone's clock, signal and battery along the top of a screenshot, or the great clock of its lock screen. */
function statusBarOf(lines: TextBox[]): TextBox[] {
  const [row, second = []] = rowsOf(lines);
  if (!row) return [];
  const lockScreen = [...row, ...second];
  const hasGreatClock = lockScreen.some(({ text, size }) => CLOCK_ALONE.test(text) && size > 2.5 * usualSize(lines));
  if (hasGreatClock && figuresIn(textOf(lockScreen)).length > 0) return lockScreen;
  const isInCorner = row[0].frame.top < 0.04 && row[0].frame.left < 0.25;
  return CLOCK_AND_SIGNAL.test(textOf(row)) || (isInCorner && CLOCK_AND_ICONS.test(textOf(row))) ? row : [];
}

/** How many characters end one text and start the next, where their outlines overlap. */
function sharedLength(first: TextBox, second: TextBox): number {
  if (gapBeside(first, second) > (second.text.length > 1 ? -0.3 : 0)) return 0;
  const length = 1 + [...second.text].findLastIndex((_, at) => first.text.endsWith(second.text.slice(0, at + 1)));
  return length > 1 || first.text.at(-2) === ' ' || (second.text[1] ?? ' ') === ' ' ? length : 0;
}

/** "Tue 2" and "e 2/23" are one line that was outlined twice. */
function spliced(row: TextBox[]): TextBox[] {
  return runsOf(row, (last, next) => sharedLength(last, next) > 0).map((run) =>
    run.reduce((whole, next) => merge([whole, next], whole.text + next.text.slice(sharedLength(whole, next)))),
  );
}

/** A gap is a gutter where other rows nearby start just after it. */
function isSpace(last: TextBox, next: TextBox, pieces: TextBox[]): boolean {
  const gap = gapBeside(last, next);
  if (MARKER.test(last.text)) return gap < 2.5;
  if (gap > 1.6 || !ofOneSize(last, next, 1.8)) return false;
  const [small, large] = last.size < next.size ? [last, next] : [next, last];
  if (CLOCK_ALONE.test(small.text) && small.size < 0.87 * large.size) return false;
  const near = pieces.filter((other) => other !== next && Math.abs(other.top - next.top) < 8 * next.size);
  const aligned = near.filter(({ left }) => Math.abs(left - next.left) < next.size / 2);
  return aligned.length <= 2 && gap < (aligned.length > 0 ? 0.8 : 1);
}

/** The outline of a thin digit or two is much tighter than that of the words beside it. */
function atItsRowsSize(piece: TextBox, index: number, row: TextBox[]): TextBox {
  const { size, top, bottom } = row[index + 1] ?? row[index - 1] ?? piece;
  return /^\d\d?$/.test(piece.text) && size > piece.size && size < 2.3 * piece.size
    ? { ...piece, size, top, bottom }
    : piece;
}

/** A date set as a badge, "SAT" over "14" over "MARCH", or a range that ran out of room. */
function withFiguresStacked(phrases: Phrase[]): Phrase[] {
  const isDatePart = ({ figures }: Phrase): boolean => figures.length > 0 && !figures.includes('clock');
  const leadsRow = (one: Phrase, beside = nextRight(one, phrases)): boolean =>
    beside !== undefined && ofOneSize(one, beside, 1.25) && Math.abs(beside.top - one.top) < one.size / 4;
  const monthNames = phrases.filter(isMonthHeading).filter(({ text }) => /^(?:[a-z]{5}|june|july|may)/i.test(text));
  const carriesOn = (last: Phrase, next: Phrase, run: Phrase[]): boolean => {
    if (/(?:[-–&]|\bto)$|\d.*(?:[-–]|\bto) \p{L}+,?$/iu.test(last.text) || /^(?:[-–]|to\b|until\b)/i.test(next.text))
      return true;
    if (!isDatePart(last) || !isDatePart(next) || !isInLine(last, next)) return false;
    if (monthNames.length > 1 && (monthNames.includes(last) || monthNames.includes(next))) return false;
    if (monthNames.includes(last) ? leadsRow(next) : monthNames.includes(next) && run.length === 1 && leadsRow(last))
      return false;
    // "Tue 26" can stand alone, so a month well under it is the next heading.
    if (last.figures.length > 1 && gapBelow(last, next) > 0.6) return false;
    return !run.some(({ figures }) => figures.some((figure) => next.figures.includes(figure)));
  };
  const areClose = (a: Phrase, b: Phrase): boolean => isFigures(a) && isFigures(b) && gapBelow(a, b) < 1.5;
  return stacksOf(phrases, areClose).flatMap((stack) => runsOf(stack, carriesOn).map(phraseOf));
}

/** Puts together what was found in pieces, and leaves out what says nothing. */
export function phrasesOf(pieces: TextBox[]): Phrase[] {
  const lines = rowsOf(pieces)
    .flatMap((row) => runsOf(spliced(row).map(atItsRowsSize), (last, next) => isSpace(last, next, pieces)))
    .map((run) => merge(run, textOf(run).replace(RULED_BLANK, ' ').trim()))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
  return withFiguresStacked(without(lines, statusBarOf(lines)).map((line) => phraseOf([line])));
}
