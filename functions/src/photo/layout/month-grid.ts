import { best, median, usualStep } from '../numbers';
import { MONTH, WEEKDAY } from '../ocr/english';
import { columnsOf, rowsOf, without } from './arrange';
import { centreX, centreY, merge, type TextBox, usualSize } from './box';
import { type Block, blockOf, type Cell, type Phrase, phraseOf } from './phrase';
import { cellOf } from './wrapping';

const WEEKDAY_HEADING = new RegExp(String.raw`^(?:${WEEKDAY}\.?|[mtwfs][ouehra]?)$`, 'i');
const DAY_NUMBER = new RegExp(String.raw`^(?:${MONTH} )?(\d\d?)(?: ${MONTH})?(?= (?![ap]m\b)|$) ?`, 'i');
const MIN_DAY_NUMBERS = 6;

const numberOf = ({ text }: TextBox): number => Number(DAY_NUMBER.exec(text)?.[1]);
const isDayNumber = ({ text }: Phrase): boolean => text.replace(DAY_NUMBER, '') === '';

/** How far a square's middle lies to the right of its number, which may be set left, right or centred. */
function middleOffset(columns: TextBox[], headings: TextBox[], width: number): number {
  const offsetOf = (edge: (box: TextBox) => number): number => {
    const offsets = (heading: TextBox): number[] => columns.map((column) => edge(heading) - edge(column));
    return median(headings.map((heading) => best(offsets(heading), (offset) => -Math.abs(offset)) ?? 0));
  };
  const centre = offsetOf(centreX);
  const isFlush = (offset: number): boolean => Math.abs(offset) < Math.min(width / 25, Math.abs(centre) / 2);
  if (headings.length === 0 || isFlush(offsetOf(({ left }) => left))) return 0.4 * width;
  return isFlush(offsetOf(({ right }) => right)) ? -0.4 * width : centre;
}

/** A square's things, after its number, which is supplied where the OCR missed it. */
function squareOf(phrases: Phrase[], day: number): Cell {
  const number = phrases.find(isDayNumber);
  const [first, ...others] = cellOf(without(phrases, [number]), 0.25);
  const [line, ...rest] = first?.lines ?? [];
  if (number) return [phraseOf(first ? [number, first] : [number]), ...others];
  if (!line) return [];
  const text = numberOf(line) === day || day < 1 || day > 31 ? line.text : `${day} ${line.text}`;
  return [phraseOf([{ ...line, text }, ...rest]), ...others];
}

/** A wall calendar or a month view, as a table with a row for each week. */
export function findMonthGrid(phrases: Phrase[]): { grid: Block; rest: Phrase[] } | undefined {
  const found = columnsOf(phrases.filter(isDayNumber));
  const weekCount = Math.max(...found.map(({ length }) => length));
  const numberColumns = found.filter(({ length }) => length >= weekCount / 3);
  const numbers = numberColumns.flat();
  const columns = numberColumns.map((column) => merge(column));
  const width = usualStep(columns.map(centreX));
  if (weekCount < 2 || columns.length < 4 || numbers.length < MIN_DAY_NUMBERS || width < 2.5 * usualSize(numbers))
    return undefined;

  const headings = phrases.filter((one) => WEEKDAY_HEADING.test(one.text) && centreY(one) < merge(numbers).top);
  const firstMiddle = Math.min(...columns.map(centreX)) + middleOffset(columns, headings, width);
  const rowTops = rowsOf(numbers).map((week) => median(week.map(({ top }) => top)));
  const height = usualStep(rowTops);
  const weekTops = rowTops.filter((top, index) => top - (rowTops[index - 1] ?? -Infinity) > height / 2);
  const weekOf = (box: TextBox): number => weekTops.findLastIndex((top) => top < centreY(box));
  const weekdayOf = (box: TextBox): number => Math.round((centreX(box) - firstMiddle) / width);

  // The numbers that were found vote on that of the first square.
  const votes = numbers.map((number) => numberOf(number) - 7 * weekOf(number) - weekdayOf(number));
  const support = (vote: number): number => votes.filter((other) => other === vote).length;
  const firstNumber = best(votes, support) ?? 1;
  if (support(firstNumber) <= votes.length / 2) return undefined;

  const weekdays = [...Array(Math.min(7, Math.max(...[...numbers, ...headings].map(weekdayOf)) + 1)).keys()];
  const isInAWeek = (box: TextBox): boolean => weekOf(box) >= 0 && box.top < Math.max(...weekTops) + height;
  const inGrid = phrases.filter(
    (one) => weekdays.includes(weekdayOf(one)) && (headings.includes(one) || isInAWeek(one)),
  );
  const at = (week: number, weekday: number): Phrase[] =>
    inGrid.filter((phrase) => weekOf(phrase) === week && weekdayOf(phrase) === weekday);
  const weeks = weekTops.map((_, week) =>
    weekdays.map((weekday) => squareOf(at(week, weekday), firstNumber + 7 * week + weekday)),
  );
  const rows = [weekdays.map((weekday) => at(-1, weekday)), ...weeks].filter((row) => row.flat().length > 0);
  return { grid: blockOf(rows), rest: without(phrases, inGrid) };
}
