import type { MentionFinder } from '../dates/find-mentions';
import { hasClock, hasDay, isDated } from '../dates/when';
import { type Excerpt, join, slice, spanOf, trim } from '../text/excerpt';
import { pattern } from '../text/patterns';
import { FIELD_LABEL, NOTHING_ON } from '../words/labels';
import { filled, type Row, rowsFrom, type Separator, withQuotedCellsJoined } from './cells';
import { headsTimes, isKnownHeading, rowReader } from './columns';
import { type CellTest, gridCells, HAS_CLOCK } from './grids';
import type { Line } from './lines';

const IS_FREE = pattern`^(?:at |vs |day )?${NOTHING_ON}(?: shift)?$`;
const LABEL = pattern`^${FIELD_LABEL}:?$|:$`;
const OPENING_HOURS = pattern`^(?:(?:opening|store|shop|business|trading|library) (?:hours|times)|(?:we are |we're )?open)\W*$`;
const MAX_HEADING_CHARS = 30;
const CAPTION_LINES = 20;

interface CellTests {
  isDated(text: string): boolean;
  holds: CellTest;
}

const setAside = ({ line }: Row): Line => ({ ...line, role: 'aside' });

/** One line of cells parted by tabs. */
function asLine(row: Row, cells: Excerpt[] = [], from = trim(row.line.raw)): Line {
  const parts = filled(cells);
  const isFree = parts.some(({ text }) => IS_FREE.test(text)) && !parts.some(({ text }) => HAS_CLOCK.test(text));
  if (parts.length === 0 || isFree) return { ...setAside(row), excerpt: from };
  return { ...row.line, role: 'row', indent: 0, excerpt: join(parts, '\t'), span: spanOf(from) };
}

function underHeadings([top, ...body]: Row[], tests: CellTests): Line[] | undefined {
  if (!top || (body.length === 0 && !top.cells.every(({ text }) => isKnownHeading(text)))) return undefined;
  const headings = top.cells.map(({ text }) => text);
  const isLabelPair = filled(top.cells).length === 2 && body.some(({ cells }) => LABEL.test(cells[0]?.text ?? ''));
  if (isLabelPair || headings.some((text) => text.length > MAX_HEADING_CHARS || /\d/.test(text))) return undefined;
  if (!headings.some(headsTimes) || headings.some(tests.isDated)) return undefined;
  const read = rowReader(headings, tests.isDated);
  return [setAside(top), ...body.map((row) => asLine(row, read(row.cells)))];
}

function withoutHeadings(rows: Row[], separator: Separator, { holds }: CellTests): Line[] | undefined {
  const datedRows = separator === 'tab' ? rows : rows.filter(({ cells }) => cells.some(holds));
  if (datedRows.length < (separator === 'spaces' ? 2 : 1)) return undefined;
  return rows.map((row) => {
    const [label, value, ...more] = filled(row.cells);
    if (!label || !value || more.length > 0 || !LABEL.test(label.text)) return asLine(row, row.cells);
    return asLine(row, [join([slice(label, 0, label.text.replace(/:$/, '').length), value], ': ')]);
  });
}

/** A ticket sets its two ends side by side, each with its label, its day, its time and its place. */
function sideBySide(rows: Row[], { holds }: CellTests): Line[] | undefined {
  const both = (kind: string): Row[] => rows.filter(({ cells }) => cells.every((cell) => holds(cell) === kind));
  if (rows.length > 4 || rows.some(({ cells }) => cells.length !== 2)) return undefined;
  const [[days], times] = [both('day'), both('time')];
  if (!days || times.length !== 1) return undefined;
  return [0, 1].map((column) => asLine(days, filled(rows.map(({ cells }) => cells[column])), days.cells[column]));
}

function cellTestsOf(findMentions: MentionFinder): CellTests {
  return {
    isDated: (text) => findMentions(text).some(({ when }) => isDated(when)),
    holds(cell) {
      const mentions = cell && cell.text.length < 2 * MAX_HEADING_CHARS ? findMentions(cell.text) : [];
      const covered = mentions.reduce((sum, { start, end, inTitle }) => sum + (inTitle ? 0 : end - start + 3), 0);
      if (!cell || covered < cell.text.length) return undefined;
      if (mentions.some(({ when }) => hasDay(when))) return 'day';
      return mentions.some(({ when }) => hasClock(when) || when.loose) ? 'time' : undefined;
    },
  };
}

/** Rewrites each run of lines that is a table or grid as rows that can be read alone. */
export function withTablesRead(rawLines: Line[], findMentions: MentionFinder): Line[] {
  const lines = withQuotedCellsJoined(rawLines);
  const tests = cellTestsOf(findMentions);
  let end = 0;
  return lines.flatMap((line, index) => {
    if (index < end) return [];
    const { rows, separator } = rowsFrom(lines, index) ?? {};
    // A caption may have empty cells after it.
    if (!rows?.[0] || !separator || filled(rows[0].cells).length < 2) return line;
    end = index + rows.length;
    const caption = lines.slice(Math.max(0, index - CAPTION_LINES), index).map(({ excerpt }) => excerpt.text);
    if (OPENING_HOURS.test(caption.at(-1) ?? '') && !rows.some(({ cells }) => /\d/.test(cells[0]?.text ?? '')))
      return rows.map(setAside);
    const ends = sideBySide(rows, tests);
    if (ends) return ends;
    const grid = gridCells(rows, caption.reverse(), tests.holds);
    if (grid)
      return [
        ...(grid[0]?.row === rows[0] ? [] : [setAside(rows[0])]),
        ...grid.map(({ row, cell, labels }) => asLine(row, [cell, ...labels], cell)),
      ];
    return underHeadings(rows, tests) ?? withoutHeadings(rows, separator, tests) ?? lines.slice(index, end);
  });
}
