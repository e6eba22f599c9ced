import { type Excerpt, joinWithSpaces, spanOf, split, standingFor, trim } from '../excerpt';
import type { MentionFinder } from '../mentions/find-mentions';
import { hasDay, isDated } from '../mentions/when';
import { hasWords, pattern } from '../patterns';
import { WEEKDAY } from '../words/calendar';
import { DETAIL_LABEL, NAME_LABEL, NOTHING_ON, WHEN_LABEL } from '../words/messages';
import { headsTimes, rowReader } from './columns';
import type { Line } from './segment';

const TAB = /\t/g;
const PIPE = /\|/g;
const SPACES = /(?<![.!?:, ]) {2,}/g;
const EVERY_SPACE_DOUBLED = /^(?:\S+ {2}){3,}\S+$/;
const COMMA = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/g;
const SEMICOLON = /;/g;
const ANY_SEPARATOR = /[\t|,;]| {2}/;

const SPREADSHEET_HEADING = pattern`(?:^|[,;])[" ]*(?:(?:start |due )?date|day|time|when|due|deadline|start)[" ]*(?:[,;]|$)`;
const IS_FREE = pattern`^(?:day )?${NOTHING_ON}$`;
const LABEL = pattern`^(?:${WHEN_LABEL}|${NAME_LABEL}|${DETAIL_LABEL}):?$`;
const WEEKDAY_AND_NUMBER = pattern`^${WEEKDAY} \d\d?$`;
const OPENS_QUOTED_CELL = /(?:^|[,;\t])"[^"]*$/;
const MAX_CELL_LINES = 8;
const MAX_ROW_CHARS = 600;
const MAX_HEADING_CHARS = 30;

interface Row {
  line: Line;
  cells: Excerpt[];
  texts: string[];
}

interface Table {
  top: Row;
  body: Row[];
  separator: RegExp;
  isDated(text: string): boolean;
  isOnlyADay(text: string): boolean;
}

function rowOf(line: Line, separator: RegExp): Row {
  const { excerpt, indent } = line;
  const cells = split(excerpt, separator).map(trim);
  if (excerpt.text.startsWith('|')) cells.shift();
  else if (separator === TAB)
    cells.unshift(...Array<Excerpt>(Math.min(indent, cells.length)).fill({ ...excerpt, text: '' }));
  return { line, cells, texts: cells.map(({ text }) => text.replace(/^"|"$/g, '').replace(/\s+/g, ' ')) };
}

const setAside = (line: Line, excerpt = line.excerpt): Line => ({ ...line, excerpt, role: 'aside' });

/** Cells joined by tabs, all of it pointing at the text that it came from. */
function asRow(line: Line, texts: string[] | undefined, from = line.excerpt): Line {
  const isFree =
    texts?.some((text) => IS_FREE.test(text.replace(/^(?:at|Vs) | shift$/g, ''))) &&
    !texts.some((text) => /\d[:.]\d\d|\d ?[ap]m/i.test(text));
  const text = texts?.filter(hasWords).join('\t');
  if (!text || isFree) return setAside(line, from);
  return { ...line, role: 'row', excerpt: standingFor(spanOf(from), text) };
}

/** Days across the top: each filled cell is a thing, at its row's time or for its row's name. */
function asGrid({ top, body, isOnlyADay }: Table): Line[] | undefined {
  // Over a column, "Mon 8" is the 8th and not 8 o'clock.
  const headings = top.texts.map((text) => text.replace(WEEKDAY_AND_NUMBER, '$&th'));
  const hasDaysAcross = headings.filter(isOnlyADay).length >= Math.max(2, headings.filter(hasWords).length - 1);
  if (body.length === 0 || !hasDaysAcross || body.some(({ texts }) => texts.some(isOnlyADay))) return undefined;
  if (isOnlyADay(headings[0] ?? '') && body.some(({ cells }) => cells.length > headings.length)) headings.unshift('');

  const hasLabels = !isOnlyADay(headings[0] ?? '');
  const things = body.flatMap(({ line, cells, texts }) =>
    cells.flatMap((cell, index) => {
      const [text = '', day = ''] = [texts[index], headings[index]];
      if (!hasWords(text)) return [];
      return isOnlyADay(day) && !IS_FREE.test(text)
        ? asRow(line, [text, day, hasLabels ? (texts[0] ?? '') : ''], cell)
        : setAside(line, cell);
    }),
  );
  return [setAside(top.line), ...things];
}

function underHeadings({ top, body, isDated }: Table): Line[] | undefined {
  const couldHead = body.length > 0 && top.texts.every((text) => text.length <= MAX_HEADING_CHARS && !isDated(text));
  const isLabelPair = top.texts.length === 2 && body.every(({ texts }) => LABEL.test(texts[0] ?? ''));
  if (!couldHead || isLabelPair) return undefined;
  if (top.texts.some(headsTimes)) {
    const read = rowReader(top.texts, isDated);
    return [setAside(top.line), ...body.map(({ line, texts }) => asRow(line, read(texts)))];
  }
  const headsDatedRows = body.length > 1 && body.every(({ texts }) => texts.some(isDated));
  return headsDatedRows ? [setAside(top.line), ...body.map(({ line, texts }) => asRow(line, texts))] : undefined;
}

function withoutHeadings({ top, body, separator, isDated }: Table): Line[] | undefined {
  const rows = [top, ...body];
  const isAligned =
    body.length > 0 &&
    rows.some(({ texts }) => texts.some(isDated)) &&
    !rows.some(({ line }) => /[a-z]{3}[.!?](?: |$)/.test(line.excerpt.text));
  const isTable =
    separator === TAB ||
    (separator === PIPE && rows.some(({ texts }) => texts.some(isDated))) ||
    (separator === SPACES && isAligned);
  if (!isTable) return undefined;
  return rows.map(({ line, texts }) => {
    const [label = '', value, ...more] = texts.filter(hasWords);
    return asRow(
      line,
      value && more.length === 0 && LABEL.test(label) ? [`${label.replace(':', '')}: ${value}`] : texts,
    );
  });
}

const hasOpenQuote = ({ excerpt }: Line): boolean => excerpt.text.split('"').length % 2 === 0;

/** A spreadsheet puts quotes around a cell that holds line breaks. This makes one line of each such row. */
function withQuotedCellsJoined(lines: Line[]): Line[] {
  if (!lines.some(({ excerpt: { text } }) => OPENS_QUOTED_CELL.test(text))) return lines;
  let end = 0;
  return lines.flatMap((line, index) => {
    if (index < end) return [];
    if (!OPENS_QUOTED_CELL.test(line.excerpt.text) || !hasOpenQuote(line)) return line;
    end = index + 2 + lines.slice(index + 1, index + MAX_CELL_LINES).findIndex(hasOpenQuote);
    return { ...line, excerpt: joinWithSpaces(lines.slice(index, end).map(({ excerpt }) => excerpt)) };
  });
}

/** Rewrites each run of lines that is a table as rows that can be read alone. */
export function withTablesRead(rawLines: Line[], findMentions: MentionFinder): Line[] {
  const lines = withQuotedCellsJoined(rawLines);
  const splits = (line: Line | undefined, separator: RegExp): boolean =>
    line !== undefined &&
    line.role !== 'aside' &&
    line.excerpt.text.length <= MAX_ROW_CHARS &&
    line.excerpt.text.search(separator) >= 0 &&
    !EVERY_SPACE_DOUBLED.test(line.excerpt.text);
  const cellTests = {
    isDated: (text: string) => findMentions(text).some(({ when }) => isDated(when)),
    isOnlyADay: (text: string) =>
      findMentions(text).some(({ start, end, when }) => hasDay(when) && end - start >= text.length - 3),
  };

  let end = 0;
  return lines.flatMap((line, index) => {
    if (index < end) return [];
    if (!ANY_SEPARATOR.test(line.excerpt.text)) return line;
    const separators = [TAB, PIPE, SPACES, ...(SPREADSHEET_HEADING.test(line.excerpt.text) ? [SEMICOLON, COMMA] : [])];
    const separator = separators.find((candidate) => splits(line, candidate));
    if (!separator) return line;
    for (end = index + 1; splits(lines[end], separator);) end++;
    const body = lines.slice(index + 1, end).map((below) => rowOf(below, separator));
    const table = { top: rowOf(line, separator), body, separator, ...cellTests };
    return asGrid(table) ?? underHeadings(table) ?? withoutHeadings(table) ?? lines.slice(index, end);
  });
}
