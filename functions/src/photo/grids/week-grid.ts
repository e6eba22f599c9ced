import type { ReadingContext } from '@/core/model/reading';
import { best, median } from '../numbers';
import { centreX, centreY, gapBelow, merge, rowsOf, type Run, runsOf, topDown, without } from '../layout/box';
import { columnFinder, entriesIn, entryRow } from './cells';
import { completeDay } from './headed-days';
import { headlineOf } from '../layout/headline';
import { finishedRows, isOnlyDay, isOnlyTime, isSentence, type Phrase, phraseOf } from '../layout/phrase';

/** The times or names down the left side. "9:00" close over "10:00" is a range. */
function rowLabelsIn(margin: Phrase[]): Phrase[] {
  const labels = runsOf(rowsOf(margin).flat(), (upper, lower) => gapBelow(upper, lower) < 0.25);
  return labels.map((lines) =>
    phraseOf(lines, lines.map(({ text }) => text.replace(/^-|-$/, '')).join(lines.every(isOnlyTime) ? '-' : ' ')),
  );
}

/** The rows under the headings, down to a footnote that runs across the columns. */
function bodyUnder(headings: Run<Phrase>, phrases: Phrase[], pitch: number): Phrase[] {
  const rows = rowsOf(phrases.filter((phrase) => centreY(phrase) > merge(headings).bottom));
  const isFootnote = ([first, second]: Run<Phrase>): boolean =>
    !second && (first.right - first.left > 1.3 * pitch || isSentence(first));
  const end = rows.findIndex((row) => isFootnote(row) || row.filter(isOnlyDay).length > 1);
  return rows.slice(0, end < 0 ? undefined : end).flat();
}

function readGrid(headings: Run<Phrase>, phrases: Phrase[], context: ReadingContext): Phrase[] {
  const pitch = median(
    headings.slice(1).map((heading, index) => centreX(heading) - centreX(headings[index] ?? heading)),
  );
  const body = bodyUnder(headings, phrases, pitch);
  const [first] = headings;
  const margin = body.filter((phrase) => phrase.right < first.left && centreX(phrase) < centreX(first) - 0.5 * pitch);
  const labels = rowLabelsIn(margin);
  const cells = without(body, margin);
  if (cells.length === 0 || (headings.length < 3 && !labels.some(({ time }) => time))) return phrases;

  const above = topDown(phrases.filter((phrase) => centreY(phrase) < first.top));
  const columnOf = columnFinder(headings, cells);
  const labelOf = (cell: Phrase): Phrase | undefined =>
    best(labels, (label) => -Math.abs(centreY(label) - centreY(cell)));
  const rows = headings.flatMap((heading, column) => {
    const lines = topDown(cells.filter((cell) => columnOf(cell) === column));
    // With no times of their own, only the labels tell where one cell ends and the next begins.
    const spaces = lines.some(({ time }) => time)
      ? [lines]
      : runsOf(lines, (upper, lower) => labelOf(upper) === labelOf(lower) || gapBelow(upper, lower) < 0.15);
    return spaces.flatMap(entriesIn).flatMap((entry) => {
      const label = labelOf(entry);
      const name = isOnlyTime(entry) ? `${label?.rest ?? ''} ${headlineOf(above)?.rest ?? ''}` : entry.rest;
      return entryRow(name, completeDay(heading.day, above, context), entry.time || (label?.time ?? ''));
    });
  });
  const corner = phrases.filter((phrase) => !above.includes(phrase) && centreY(phrase) < first.bottom);
  return [...without(phrases, [...corner, ...headings, ...body]), finishedRows([...headings, ...body], rows)];
}

/** A timetable, planner or week view: days across the top, and perhaps times or names down the side. */
export function withWeekGridsRead(phrases: Phrase[], context: ReadingContext): Phrase[] {
  return rowsOf(phrases).reduce((page, row) => {
    const [first, ...others] = row.filter((phrase) => isOnlyDay(phrase) && page.includes(phrase));
    const isHeadingRow = first && others.length >= Math.max(1, row.length - 3) && row.indexOf(first) <= 1;
    return isHeadingRow ? readGrid([first, ...others], page, context) : page;
  }, phrases);
}
