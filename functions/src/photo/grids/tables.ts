import type { ReadingContext } from '@/core/model/reading';
import { isNamed } from '@/core/reading/clauses/wording';
import { best } from '../numbers';
import { centreY, topDown, without } from '../layout/box';
import { entryRow } from './cells';

import { findTable, type Table } from './find-table';
import { completeDay } from './headed-days';
import { headlineOf } from '../layout/headline';
import { finishedRows, isOnlyWhen, type Phrase, splitWhen } from '../layout/phrase';

type Cells = Table['rows'][number]['cells'];

const MAX_TABLES = 12;

const isDayCell = (cell?: Phrase): cell is Phrase =>
  cell !== undefined && ((isOnlyWhen(cell) && cell.day !== '') || /^\d\d?(?:st|nd|rd|th)$/.test(cell.text));
const isNameCell = (cell?: Phrase): cell is Phrase =>
  cell !== undefined && /\p{L}{2}/u.test(cell.rest) && isNamed(cell.rest);

/** Each row's day: its own, or else the last one above it, in a row or a heading. */
function daysOf({ rows }: Table, outside: Phrase[], context: ReadingContext): string[] {
  const dayCells = rows.flatMap(({ cells }) => cells.filter(isDayCell));
  return rows.map(({ top, cells }) => {
    const isAbove = (phrase: Phrase): boolean => centreY(phrase) < top;
    const own = cells.filter(isDayCell).map(({ day, text }) => day || text);
    const inherited = topDown([...outside, ...dayCells]).findLast((phrase) => phrase.day && isAbove(phrase));
    return completeDay(own.join(' ') || (inherited?.day ?? ''), topDown(outside.filter(isAbove)), context);
  });
}

/** Days down the side, and a thing in every cell: at its column's time, or with a time of its own. */
function gridRows({ headings, rows }: Table, days: string[]): string[][] | undefined {
  const times = headings.map((heading) => splitWhen(heading).time);
  const timedColumns = headings.filter(
    (_, column) => times[column] || rows.some(({ cells }) => isNameCell(cells[column]) && cells[column].time),
  );
  if (timedColumns.length < 2) return undefined;
  return rows.flatMap(({ cells }, row) =>
    cells.flatMap((cell, column) =>
      isNameCell(cell) ? entryRow(cell.rest, days[row] ?? '', cell.time || (times[column] ?? '')) : [],
    ),
  );
}

/** One thing a row, each with its whole date. The core reader knows what the headings mean. */
function listRows({ headings, rows }: Table, days: string[], title: string): string[][] {
  const columnCells = (column: number): Cells => rows.map(({ cells }) => cells[column]).filter(Boolean);
  const isSpent = (column: number): boolean =>
    columnCells(column).every(
      (cell) =>
        cell &&
        ((isDayCell(cell) && !cell.time) || (/^\d{1,3}$/.test(cell.text) && !/[a-z]/i.test(headings[column] ?? ''))),
    );
  const kept = <Cell>(cells: Cell[]): Cell[] => cells.filter((_, column) => !isSpent(column));
  const isUnnamed =
    rows.every(({ cells }) => !cells.some(isNameCell) || !cells.some((cell) => cell?.time)) &&
    rows.some(({ cells }) => cells.some((cell) => cell?.time));
  const body = rows.map(({ cells }, row) => [
    ...(days.some(Boolean) ? [days[row] ?? ''] : []),
    ...kept(cells).map((cell) => (isDayCell(cell) ? cell.time : ((cell as Phrase | undefined)?.text ?? ''))),
    ...(isUnnamed ? [title] : []),
  ]);
  if (!headings.some(Boolean)) return body.map((cells) => cells.filter(Boolean));
  return [[...(days.some(Boolean) ? ['Date'] : []), ...kept(headings), ...(isUnnamed ? ['What'] : [])], ...body];
}

/** Rewrites each table as rows of text. Opening hours become a line that nothing takes for a plan. */
export function withTablesRead(page: Phrase[], context: ReadingContext, tablesLeft = MAX_TABLES): Phrase[] {
  const table = tablesLeft > 0 && findTable(page);
  if (!table) return page;
  const outside = without(page, table.phrases);
  const above = outside.filter((phrase) => centreY(phrase) < (table.rows[0]?.top ?? 0));
  const days = daysOf(table, outside, context);
  const rows = finishedRows(
    table.phrases,
    gridRows(table, days) ?? listRows(table, days, headlineOf(above)?.rest ?? ''),
  );
  const caption = best(above, ({ bottom }) => bottom)?.text ?? '';
  const areHours = /\b(?:hours|open|opening times)\W*$/i.test(caption);
  return withTablesRead([...outside, { ...rows, aside: areHours }], context, tablesLeft - 1);
}
