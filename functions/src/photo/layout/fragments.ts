import { everyMatch, pattern, piece } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { repairDates } from '../repair';
import { gapBelow, gapBeside, merge, ofOneSize, rowsOf, runsOf, stacksOf, type TextBox, textOf, without } from './box';
import { isOnlyTime, isOnlyWhen, joined, type Phrase, phraseOf, wordCount } from './phrase';

const DATE_PARTS = [WEEKDAY, MONTH, piece`\d\d?(?:st|nd|rd|th)?`, piece`20\d\d`];
const HAS_DATE_PART = DATE_PARTS.map((part) => pattern`(?:^| )${part}[.,]?(?= |$)`);
const DATE_FRAGMENT = pattern`^(?:(?:${DATE_PARTS.join('|')})[.,]?(?: |$)){1,2}$`;
const MAX_DATE_GAP = 1.6;
const CLOCK_ALONE = /^\d\d?:\d\d(?: ?[ap]m)?\W*$/i;
const UP_TO = /^(?:-|to\b|until\b|till\b) */i;
const BLANKS = / ?_+ ?/g;

/** The printed words between the blanks of a card: "Day Wed Date 27/1 Time 11.40". */
const FORM_CAPTION = everyMatch`(?<=^|(?:\d|${WEEKDAY}|${MONTH}) )(?:day (?=${WEEKDAY}\b)|(?:date|time) (?=\d|${MONTH}\b|${WEEKDAY}\b))`;

/** Other rows nearby start just where this does, so the gap before it is a gutter. */
function startsColumn(box: TextBox, boxes: TextBox[]): boolean {
  const aligned = boxes.filter(
    ({ left, top }) => Math.abs(left - box.left) < box.size / 2 && Math.abs(top - box.top) < 8 * box.size,
  );
  return aligned.length > 3;
}

/** Where two outlines overlap, the character on the seam is read by both. */
function withoutEchoes(box: TextBox, index: number, row: TextBox[]): TextBox {
  const [before, after] = [row[index - 1], row[index + 1]];
  let { text } = box;
  if (before && gapBeside(before, box) < -0.1) text = text.replace(/^[^aAI&@\d-] |^\d (?=[A-Z][a-z]{3})/, '');
  if (after && gapBeside(box, after) < -0.1 && text.endsWith(` ${after.text[0]}`)) text = text.slice(0, -2);
  return { ...box, text };
}

/** How many characters end one text and start the next, where their outlines overlap by more than one. */
function sharedLength(first: TextBox, second: TextBox): number {
  if (gapBeside(first, second) > -0.5) return 0;
  return 1 + [...second.text].findLastIndex((_, at) => at > 0 && first.text.endsWith(second.text.slice(0, at + 1)));
}

/** "Tue 2" and "e 2/23" are one line that was outlined twice. */
function withOverlapsSpliced(row: TextBox[]): TextBox[] {
  return runsOf(row, (last, next) => sharedLength(last, next) > 0).map((run) =>
    run.reduce((whole, next) => merge([whole, next], whole.text + next.text.slice(sharedLength(whole, next)))),
  );
}

/** Puts together what was found in pieces along a line. */
export function phrasesOf(boxes: TextBox[]): Phrase[] {
  const isSpace = (last: TextBox, next: TextBox): boolean => {
    const gap = gapBeside(last, next);
    if (gap > 0.8 || !ofOneSize(last, next, 1.8)) return false;
    if (CLOCK_ALONE.test(next.text)) return gap < 0.4 && next.size > 0.87 * last.size;
    return gap < 0.4 || !startsColumn(next, boxes);
  };
  return rowsOf(boxes)
    .flatMap((row) => runsOf(withOverlapsSpliced(row).map(withoutEchoes), isSpace))
    .map((run) => phraseOf(run, repairDates(textOf(run).replace(BLANKS, ' ').replace(FORM_CAPTION, '').trim())))
    .filter(({ text }) => /[\p{L}\d&]/u.test(text));
}

/** Once tables are out of the way, a wide gap is a space if the next line bridges it or it parts a thing from its time. */
export function withGapsClosed(phrases: Phrase[]): Phrase[] {
  const longLines = phrases.filter(({ text }) => wordCount(text) >= 4);
  const isBridged = (first: Phrase, second: Phrase): boolean =>
    longLines.some(
      (line) =>
        line.left < first.right &&
        line.right > second.left &&
        ofOneSize(line, first) &&
        Math.abs(line.top - first.top) < 2.6 * line.size,
    );
  const isOneLine = (first: Phrase, second: Phrase): boolean => {
    const gap = gapBeside(first, second);
    if (first.finished || second.finished || gap > 2) return false;
    if (startsColumn(second, [second, ...longLines]) && !(isOnlyWhen(first) && first.rest.length < 2)) return false;
    return (
      (isOnlyTime(second) && !first.time) || (gap < 1.4 && isOnlyWhen(first) && !second.day) || isBridged(first, second)
    );
  };
  return joined(rowsOf(phrases).flatMap((row) => runsOf(row, isOneLine)));
}

/** Joins the fragments in each run that make one date, with no part of it twice. */
function withDatesIn(runs: Phrase[][]): Phrase[] {
  const addsTo = (date: Phrase[], next: Phrase): boolean =>
    !HAS_DATE_PART.some((part) => part.test(next.text) && part.test(textOf(date)));
  return runs
    .flatMap((run) => runsOf(run, (_, next, date) => addsTo(date, next)))
    .flatMap((fragments) => joined([fragments]).find(isOnlyWhen) ?? fragments);
}

/** Joins a date that is set as a badge, "SAT" over "14" over "MARCH", or spread along a line. */
export function withDatesJoined(phrases: Phrase[]): Phrase[] {
  const areFragments = (a: Phrase, b: Phrase): boolean => DATE_FRAGMENT.test(a.text) && DATE_FRAGMENT.test(b.text);
  // "Tue 26" can stand alone, so a month well under it is the next heading.
  const reach = ({ day }: Phrase): number => (/\d/.test(day) ? 0.6 : MAX_DATE_GAP);
  const stacked = withDatesIn(stacksOf(phrases, (a, b) => areFragments(a, b) && gapBelow(a, b) < reach(a)));
  return withDatesIn(
    rowsOf(stacked).flatMap((row) => runsOf(row, (a, b) => areFragments(a, b) && gapBeside(a, b) < MAX_DATE_GAP)),
  );
}

/** Calendars, timetables and posters set an end time close under its start. */
export function withRangesJoined(phrases: Phrase[]): Phrase[] {
  const isClock = (phrase: Phrase): boolean =>
    isOnlyTime(phrase) && !/\d.*(?:-|to).*\d|[a-z]{3}/i.test(phrase.text.replace(UP_TO, ''));
  const stacks = stacksOf(phrases, (upper, lower) => isClock(upper) && isClock(lower) && gapBelow(upper, lower) < 0.5);
  const pairs = stacks.filter(({ length }) => length === 2);
  if (pairs.length < 2 && !pairs.some(([, end]) => UP_TO.test(end?.text ?? ''))) return phrases;
  return [
    ...without(phrases, pairs.flat()),
    ...pairs.map((pair) => phraseOf(pair, pair.map(({ time }) => time.replace(UP_TO, '')).join(' - '))),
  ];
}
