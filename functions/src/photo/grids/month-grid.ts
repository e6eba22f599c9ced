import type { ReadingContext } from '@/core/model/reading';
import { pattern } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { shiftDay } from '@/core/time/day';
import { best, median } from '../numbers';
import { centreY, rowsOf, topDown, without } from '../layout/box';
import { columnFinder, entriesIn, entryRow } from './cells';
import { monthIn, spelledOut } from './headed-days';
import { finishedRows, type Phrase, phraseOf } from '../layout/phrase';

const WEEKDAY_HEADING = pattern`^(?:${WEEKDAY}\.?|[mtwfs][ouehra]?)$`;
const DAY_NUMBER = pattern`^(?:${MONTH} )?(\d\d?)(?: ${MONTH})?(?= (?![ap]m\b)|$) ?`;
const MIN_DAY_NUMBERS = 12;

const numberOf = ({ text }: Phrase): number => Number(DAY_NUMBER.exec(text)?.[1]);
const isDayNumber = ({ text }: Phrase): boolean => text.replace(DAY_NUMBER, '') === '';

/** A wall calendar or a month view: each thing takes the date of the square that it stands in. */
export function withMonthGridRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  const headings = rowsOf(phrases.filter(({ text }) => WEEKDAY_HEADING.test(text))).find(({ length }) => length >= 5);
  if (!headings) return phrases;
  const body = phrases.filter((phrase) => centreY(phrase) > headings[0].bottom);
  const month = monthIn(topDown(without(phrases, body)), context);
  const weeks = rowsOf(body.filter(isDayNumber));
  if (!month || weeks.flat().length < MIN_DAY_NUMBERS || weeks.length < 3) return phrases;

  // The OCR misses small numbers, so those that it found vote on the date of the first square.
  const columnOf = columnFinder(headings, body);
  const pitch = median(weeks.slice(1).map(([{ top }], index) => top - (weeks[index]?.[0].top ?? 0)));
  const tops = weeks
    .map((week) => median(week.map(({ top }) => top)))
    .filter((top, index, all) => top - (all[index - 1] ?? -Infinity) > pitch / 2);
  const squareOf = (phrase: Phrase): number =>
    7 * tops.findLastIndex((top) => top < centreY(phrase)) + columnOf(phrase);
  const votes = weeks.flat().map((number) => numberOf(number) - squareOf(number));
  const firstNumber = best(votes, (vote) => votes.filter((other) => other === vote).length) ?? 1;

  const inGrid = body.filter(({ bottom }) => bottom < (tops.at(-1) ?? 0) + pitch);
  const written = inGrid.filter((phrase) => !isDayNumber(phrase));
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
  return [...without(phrases, [...headings, ...inGrid]), finishedRows([...headings, ...inGrid], rows)];
}
