import type { ReadingContext } from '@/core/model/reading';
import { pattern } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { shiftDay } from '@/core/time/day';
import { centreX, centreY, columnsOf, merge, rowsOf, type TextBox, topDown, without } from '../layout/box';
import { finishedRows, type Phrase, phraseOf } from '../layout/phrase';
import { best, median, usualStep } from '../numbers';
import { entriesIn, entryRow } from './cells';
import { monthIn, spelledOut } from './headed-days';

const WEEKDAY_HEADING = pattern`^(?:${WEEKDAY}\.?|[mtwfs][ouehra]?)$`;
const DAY_NUMBER = pattern`^(?:${MONTH} )?(\d\d?)(?: ${MONTH})?(?= (?![ap]m\b)|$) ?`;
const MIN_DAY_NUMBERS = 6;

const numberOf = ({ text }: Phrase): number => Number(DAY_NUMBER.exec(text)?.[1]);
const isDayNumber = ({ text }: Phrase): boolean => text.replace(DAY_NUMBER, '') === '';

/** How far a square's middle lies to the right of its number, which may be set left, right or centred. */
function middleOffset(columns: TextBox[], headings: TextBox[], width: number): number {
  const offsetOf = (edge: (box: TextBox) => number): number =>
    median(
      headings.map(
        (heading) =>
          best(
            columns.map((column) => edge(heading) - edge(column)),
            (offset) => -Math.abs(offset),
          ) ?? 0,
      ),
    );
  const [left = 0, centre = 0, right = 0] = [(box: TextBox) => box.left, centreX, (box: TextBox) => box.right].map(
    offsetOf,
  );
  const isFlush = (offset: number): boolean => Math.abs(offset) < Math.min(width / 25, Math.abs(centre) / 2);
  if (headings.length === 0 || isFlush(left)) return 0.4 * width;
  return isFlush(right) ? -0.4 * width : centre;
}

/** A wall calendar or a month view: each thing takes the date of the square that it stands in. */
export function withMonthGridRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  const found = columnsOf(phrases.filter(isDayNumber));
  const weekCount = Math.max(...found.map(({ length }) => length));
  const numberColumns = found.filter(({ length }) => length >= weekCount / 3);
  const numbers = numberColumns.flat();
  if (weekCount < 2 || numberColumns.length < 4 || numbers.length < MIN_DAY_NUMBERS) return phrases;
  const headings = phrases.filter(
    (phrase) => WEEKDAY_HEADING.test(phrase.text) && centreY(phrase) < merge(numbers).top,
  );
  const gridTop = headings.length > 0 ? merge(headings).bottom : merge(numbers).top;
  const month = monthIn(topDown(phrases.filter((phrase) => centreY(phrase) < gridTop)), context);

  const columns = numberColumns.map((column) => merge(column));
  const width = usualStep(columns.map(centreX));
  const firstMiddle = Math.min(...columns.map(centreX)) + middleOffset(columns, headings, width);
  const rowTops = rowsOf(numbers).map((week) => median(week.map(({ top }) => top)));
  const height = usualStep(rowTops);
  const weekTops = rowTops.filter((top, index) => top - (rowTops[index - 1] ?? -Infinity) > height / 2);
  const squareOf = (phrase: Phrase): number =>
    7 * weekTops.findLastIndex((top) => top < centreY(phrase)) + Math.round((centreX(phrase) - firstMiddle) / width);

  // The OCR misses small numbers, so those that it found vote on the date of the first square.
  const votes = numbers.map((number) => numberOf(number) - squareOf(number));
  const support = (vote: number): number => votes.filter((other) => other === vote).length;
  const firstNumber = best(votes, support) ?? 1;
  if (!month || support(firstNumber) <= votes.length / 2) return phrases;

  const inGrid = phrases.filter(
    (phrase) => centreY(phrase) > gridTop && phrase.bottom < Math.max(...weekTops) + height,
  );
  const written = inGrid.filter((phrase) => !isDayNumber(phrase) && phrase.text.length > 1);
  const rows = [...new Set(written.map(squareOf))]
    .sort((a, b) => a - b)
    .flatMap((square) => {
      const number = firstNumber + square;
      const lines = written
        .filter((phrase) => squareOf(phrase) === square)
        .map((line) => (numberOf(line) === number ? phraseOf([line], line.text.replace(DAY_NUMBER, '')) : line));
      return entriesIn(lines).flatMap(({ rest, time }) =>
        entryRow(rest, spelledOut(shiftDay(month, number - 1)), time),
      );
    });
  return [...without(phrases, [...headings, ...inGrid]), finishedRows(inGrid, rows)];
}
