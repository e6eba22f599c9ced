import { everyMatch, pattern } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { repairDates } from '../repair';
import { gapBelow, gapBeside, ofOneSize, rowsOf, runsOf, stacksOf, type TextBox, textOf, without } from './box';
import { isOnlyTime, isOnlyWhen, joined, type Phrase, phraseOf } from './phrase';

const DATE_PARTS = [WEEKDAY, MONTH, String.raw`\d\d?(?:st|nd|rd|th)?`, String.raw`20\d\d`].map(
  (part) => pattern`(?:^| )${part}[.,]?(?= |$)`,
);
const DATE_FRAGMENT = pattern`^(?:(?:${WEEKDAY}|${MONTH}|\d\d?(?:st|nd|rd|th)?|20\d\d)[.,]?(?: |$)){1,2}$`;
const BLANK_LINES = / ?_+ ?/g;
/** The printed words between the blanks of a card: "Day Wed Date 27/1 Time 11.40". */
const FORM_CAPTION = everyMatch`(?<=^|(?:\d|${WEEKDAY}|${MONTH}) )(?:day (?=${WEEKDAY})|(?:date|time) (?=\d|${MONTH}\b|${WEEKDAY}\b))`;
const MAX_DATE_GAP = 1.6;

/** Where two outlines overlap, the character on the seam is read by both. */
function withoutEchoes(box: TextBox, index: number, row: TextBox[]): TextBox {
  const [before, after] = [row[index - 1], row[index + 1]];
  let { text } = box;
  if (before && gapBeside(before, box) < 0.1) text = text.replace(/^[^aAI&@\d-] |^\d (?=[A-Z])/, '');
  if (after && gapBeside(box, after) < 0.1 && text.endsWith(` ${after.text[0]}`)) text = text.slice(0, -2);
  return { ...box, text };
}

const isSmallStamp = (box: TextBox, words: TextBox): boolean =>
  /^\d\d?:\d\d(?: ?[ap]m)?\W*$/i.test(box.text) && box.size < 0.87 * words.size;

function joinWords(boxes: TextBox[]): Phrase[] {
  const runs = rowsOf(boxes).flatMap((row) =>
    runsOf(
      row.map(withoutEchoes),
      (last, next) => gapBeside(last, next) < 0.8 && ofOneSize(last, next, 1.8) && !isSmallStamp(next, last),
    ),
  );
  return runs.map((run) =>
    phraseOf(run, repairDates(textOf(run).replace(BLANK_LINES, ' ').replace(FORM_CAPTION, '').trim())),
  );
}

/** Joins the fragments in each run if they make one date, with no part of it twice. */
function joinDates(phrases: Phrase[], group: (fragments: Phrase[]) => Phrase[][]): Phrase[] {
  const runs = group(phrases).flatMap((run) =>
    runsOf(run, (_, next, date) => !DATE_PARTS.some((part) => part.test(next.text) && part.test(textOf(date)))),
  );
  const dates = runs.filter((run) => run.length > 1 && isOnlyWhen(phraseOf(run)));
  return [...without(phrases, dates.flat()), ...dates.map((run) => phraseOf(run))];
}

/** Puts together what was found in pieces along a line. */
export function phrasesOf(boxes: TextBox[]): Phrase[] {
  return joinWords(boxes).filter(({ text }) => /[\p{L}\d&]/u.test(text));
}

/** Once tables are out of the way, a wide gap along a row is a wide space if a neighbouring line bridges it, or a time follows it. */
export function withGapsClosed(phrases: Phrase[]): Phrase[] {
  const isBridged = (first: Phrase, second: Phrase): boolean =>
    phrases.some(
      (line) =>
        line.left < first.right &&
        line.right > second.left &&
        ofOneSize(line, first, 1.25) &&
        Math.abs(line.top - first.top) < 1.3 * line.size,
    );
  const isOneLine = (first: Phrase, second: Phrase): boolean =>
    !first.finished &&
    !second.finished &&
    gapBeside(first, second) < 2 &&
    (isBridged(first, second) ||
      (isOnlyTime(second) && !first.time) ||
      (isOnlyWhen(first) && gapBeside(first, second) < 1.4 && !second.day));
  return joined(rowsOf(phrases).flatMap((row) => runsOf(row, isOneLine)));
}

/** Joins a date that is set as a badge, "SAT" over "14" over "MARCH", or spread along a line. */
export function withDatesJoined(phrases: Phrase[]): Phrase[] {
  const areFragments = (a: Phrase, b: Phrase): boolean => DATE_FRAGMENT.test(a.text) && DATE_FRAGMENT.test(b.text);
  const stacked = joinDates(phrases, (all) =>
    stacksOf(all, (a, b) => areFragments(a, b) && gapBelow(a, b) < MAX_DATE_GAP),
  );
  return joinDates(stacked, (all) =>
    rowsOf(all).flatMap((row) => runsOf(row, (a, b) => areFragments(a, b) && gapBeside(a, b) < MAX_DATE_GAP)),
  );
}
