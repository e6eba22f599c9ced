import type { ReadingContext } from '@/core/model/reading';
import { isNamed } from '@/core/reading/clauses/wording';
import { pattern } from '@/core/reading/patterns';
import { WHEN_LABEL } from '@/core/reading/words/messages';
import { centreY, textOf, topDown, without } from '../layout/box';
import { headlineOf } from '../layout/headline';
import { finishedRows, type Phrase, splitWhen } from '../layout/phrase';
import { HOURS_CAPTION } from '../layout/words';
import { entriesIn, entryRow } from './cells';
import { findTable, isDayCell, type Table, type TableRow } from './find-table';
import { completeDay } from './headed-days';

const MAX_TABLES = 8;
const HEADS_A_TIME = pattern`\b(?:${WHEN_LABEL}|from|to|mins?|minutes|hours)\b`;

const isName = ({ rest }: Phrase): boolean => /\p{L}{2}/u.test(rest) && isNamed(rest);
const dayCellsOf = ({ cells }: TableRow): Phrase[] => cells.flat().filter(isDayCell);

/** Each row's day: its own, or else the last one above it, in a row or a heading. */
function daysOf({ rows }: Table, outside: Phrase[], context: ReadingContext): string[] {
  const dated = topDown([...outside, ...rows.flatMap(dayCellsOf)]).filter(({ day }) => day);
  return rows.map((row) => {
    const isAbove = (phrase: Phrase): boolean => centreY(phrase) < row.top;
    const own = dayCellsOf(row).map(({ day, text }) => day || text);
    return completeDay(own.join(' ') || (dated.findLast(isAbove)?.day ?? ''), outside.filter(isAbove), context);
  });
}

/** Several things a row, each at its column's time or with a time of its own. */
function gridRows({ headings, rows }: Table, days: string[]): string[][] | undefined {
  const times = headings.map((heading) => splitWhen(heading).time);
  const things = rows.map(({ cells }) =>
    cells.flatMap((cell, column) =>
      entriesIn(cell)
        .filter(isName)
        .map(({ rest, time }) => ({ name: rest, time: time || (times[column] ?? '') })),
    ),
  );
  if (things.every((row) => row.filter(({ time }) => time).length < 2) && !times.some(Boolean)) return undefined;
  return things.flatMap((row, index) => row.flatMap(({ name, time }) => entryRow(name, days[index] ?? '', time)));
}

/** One thing a row, with its whole date, and the page's title if it has no name. The core reader knows the headings. */
function listRows({ headings, rows }: Table, days: string[], title: string): string[][] {
  const isSpent = (heading: string, column: number): boolean =>
    rows
      .flatMap(({ cells }) => cells[column] ?? [])
      .every(
        (line) => (isDayCell(line) && !line.time) || (/^\d{1,3}%?$/.test(line.text) && !HEADS_A_TIME.test(heading)),
      );
  const spent = headings.map(isSpent);
  const timed = rows.map(({ cells }) => cells.flat()).filter((lines) => lines.some(({ time }) => time));
  const isUnnamed = timed.length > 0 && !timed.flat().some(isName);
  const asRow = (day: string, cells: string[], name: string): string[] => [
    ...(isUnnamed ? [name] : []),
    ...(days.some(Boolean) ? [day] : []),
    ...cells.filter((_, column) => !spent[column]),
  ];
  const withoutDay = (cell: Phrase[]): string =>
    textOf(cell.map((line) => (isDayCell(line) ? { ...line, text: line.time } : line)));
  const body = rows.map(({ cells }, index) => asRow(days[index] ?? '', cells.map(withoutDay), title));
  return headings.some(Boolean)
    ? [asRow('Date', headings, 'What'), ...body]
    : body.map((cells) => cells.filter(Boolean));
}

/** Rewrites each table as rows of text. */
export function withTablesRead(page: Phrase[], context: ReadingContext, tablesLeft = MAX_TABLES): Phrase[] {
  const table = tablesLeft > 0 && findTable(page);
  if (!table) return page;
  const outside = topDown(without(page, table.phrases));
  const above = outside.filter((phrase) => centreY(phrase) < (table.rows[0]?.top ?? 0));
  const days = daysOf(table, outside, context);
  const rows = finishedRows(
    table.phrases,
    gridRows(table, days) ?? listRows(table, days, headlineOf(above)?.rest ?? ''),
  );
  const areOpeningHours = HOURS_CAPTION.test(above.at(-1)?.text ?? '') && !/\d/.test(days.join());
  return withTablesRead([...outside, { ...rows, aside: areOpeningHours }], context, tablesLeft - 1);
}
