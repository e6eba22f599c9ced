import { type Excerpt, spanOf, split, trim } from '../excerpt';
import type { MentionFinder } from '../mentions/find-mentions';
import { hasDay, isDated } from '../mentions/when';
import { anyOf, hasWords, pattern } from '../patterns';
import { WEEKDAY } from '../words/calendar';
import { namesEvent } from '../words/events';
import { DETAIL_LABEL, NAME_LABEL, NOTHING_ON, WHEN_LABEL } from '../words/messages';
import type { Line } from './segment';

type Column = 'start' | 'end' | 'length' | 'when' | 'name' | 'person' | 'prep' | 'note' | 'status' | 'detail';

/** The first that matches a column's heading says what it holds. */
const COLUMNS: [Column, RegExp][] = [
  ['length', pattern`^${anyOf`duration, length, mins?, minutes, (total )?h(ou)?rs`}\b`],
  ['end', pattern`^${anyOf`ends?, finish, until, to, out, arr, arrives?, arrival, check-?out`}\b`],
  [
    'start',
    pattern`\b${anyOf`times?, timings?, starts?, from, in, ko, kick[ -]?off, dep, departs?, departure, slot, window`}\b`,
  ],
  ['when', pattern`\b${anyOf`dates?, day, when, due, deadline`}\b`],
  ['prep', pattern`\b${anyOf`bring, kit, wear, equipment, prep`}\b`],
  ['status', pattern`^${anyOf`status, done, paid, result`}\b`],
  ['note', pattern`^${anyOf`notes?, comments?, remarks?, info`}\b`],
  [
    'detail',
    pattern`^#|\b${anyOf`no, id, ref, code, week, wk, round, rd, location, venue, where, room, place, field, ground, court, address, amount, cost, price, fee, ticket, seat, priority, h/a, home/away, break, period`}\b`,
  ],
  [
    'name',
    pattern`\b${anyOf`${NAME_LABEL}, task, item, description, details, session, class, course, module, paper, exam, shift, duty, role, opponent, opposition, vs, fixture, match, game, bill, assignment, milestone, deliverable, programme, meeting, appointment, action`}s?\b`,
  ],
  ['person', pattern`\b${anyOf`name, who, child, kid, client, patient, student, candidate, owner, with, team`}\b`],
];

const SEPARATORS = [/ *\t */g, / ?\| ?/g, /(?<![.!?:, ]) {2,}/g];
const SPREADSHEET_SEPARATORS = [/,(?=(?:[^"]*"[^"]*")*[^"]*$)/g, /;/g];
const IS_FREE = pattern`^(?:day )?${NOTHING_ON}$`;
const FINISHED = pattern`^(?:done|completed?|paid|yes|y|closed|✓|[wld] ?\d+-\d+|\d+-\d+)$`;
const LABEL = pattern`^(?:${WHEN_LABEL}|${NAME_LABEL}|${DETAIL_LABEL}):?$`;
const WEEKDAY_AND_NUMBER = pattern`^${WEEKDAY} \d\d?$`;
const MAX_ROW_CHARS = 600;

const columnOf = (heading: string): Column | undefined => COLUMNS.find(([, words]) => words.test(heading))?.[0];
const cellText = (cell?: Excerpt): string => cell?.text.replace(/^"|"$/g, '').replace(/\s+/g, ' ') ?? '';

function cellsOf({ excerpt, indent }: Line, separator: RegExp): Excerpt[] {
  const cells = split(excerpt, separator).map(trim);
  if (excerpt.text.startsWith('|')) return cells.slice(1);
  return indent > 0 && separator === SEPARATORS[0] ? [{ ...excerpt, text: '' }, ...cells] : cells;
}

/** A row rewritten as tab-separated cells, its name first. All of it points at the cells that it came from. */
function row(line: Line, from: Excerpt, cells: string[]): Line {
  const span = spanOf(from);
  return { ...line, role: 'row', excerpt: { text: cells.filter(hasWords).join('\t'), originOf: () => span } };
}

function rowUnderHeadings(line: Line, cells: Excerpt[], headings: string[]): Line {
  const columns = headings.map(columnOf);
  const under = (...wanted: (Column | undefined)[]): { text: string; heading: string }[] =>
    wanted.flatMap((column) =>
      cells.flatMap((cell, index) =>
        columns[index] === column && hasWords(cell.text)
          ? { text: cellText(cell), heading: headings[index] ?? '' }
          : [],
      ),
    );
  if (under('status').some(({ text }) => FINISHED.test(text))) return { ...line, role: 'aside' };

  const [name, ...moreNames] = under('name', undefined, 'person');
  const kind =
    name &&
    /^\w+$/.test(name.heading) &&
    namesEvent(name.heading) &&
    !/^(?:event|session|item)/i.test(name.heading) &&
    !namesEvent(name.text)
      ? name.heading.toLowerCase()
      : '';
  const isOpponent = /^(?:opp|vs)/i.test(name?.heading ?? '') && !/^(?:vs?|at|@)\W/i.test(name?.text ?? '');
  const zone = headings.map((heading) => /\(?\b([A-Z]{1,3}T|UTC)\b\)?/.exec(heading)?.[1]).find(Boolean);
  return row(line, line.excerpt, [
    `${isOpponent ? 'Vs ' : ''}${name?.text ?? ''} ${kind}`.trim(),
    ...[...moreNames.filter(({ text }) => !/^\W?\d/.test(text)), ...under('when')].map(({ text }) => text),
    ...under('start')
      .slice(0, 1)
      .map(({ text }) => `at ${text}`),
    ...under('end').map(({ text }) => `until ${text}`),
    ...under('length').map(({ text, heading }) =>
      /^[\d.]+$/.test(text) ? `for ${text} ${/h(?:ou)?r/i.test(heading) ? 'hr' : 'min'}` : text,
    ),
    zone ? `(${zone})` : '',
    ...under('status', 'note').map(({ text }) => text),
    ...under('prep').map(({ text }) => (/^(?:bring|wear|pack)/i.test(text) ? text : `bring ${text}`)),
  ]);
}

/** A timetable with days across the top: each filled cell is a thing, at its row's time or for its row's name. */
function gridCells(line: Line, [label, ...cells]: Excerpt[], headings: string[], hasLabels: boolean): Line[] {
  const days = hasLabels ? cells : [label, ...cells];
  const labelLine: Line[] =
    hasLabels && label && hasWords(label.text) ? [{ ...line, excerpt: label, role: 'aside' }] : [];
  return labelLine.concat(
    days.flatMap((cell, index) => {
      if (!cell || !hasWords(cell.text)) return [];
      if (IS_FREE.test(cell.text)) return { ...line, excerpt: cell, role: 'aside' };
      return row(line, cell, [
        cellText(cell),
        headings[index + Number(hasLabels)] ?? '',
        hasLabels ? cellText(label) : '',
      ]);
    }),
  );
}

function readTable(lines: Line[], separator: RegExp, findMentions: MentionFinder): Line[] | undefined {
  const rows = lines.map((line) => ({ line, cells: cellsOf(line, separator) }));
  const [top, ...body] = rows;
  if (!top) return undefined;
  // Over a column, "Mon 8" is the 8th and not 8 o'clock.
  const headings = top.cells.map((cell) => cellText(cell).replace(WEEKDAY_AND_NUMBER, '$&th'));
  const dated = headings.map((heading) => findMentions(heading).some(({ when }) => isDated(when)));
  const isOnlyADay = (text: string): boolean =>
    findMentions(text).some(({ start, end, when }) => hasDay(when) && end - start >= text.length - 3);
  const headingLine: Line = { ...top.line, role: 'aside' };
  const isOff = (cells: Excerpt[]): boolean =>
    cells.some(({ text }) => IS_FREE.test(text)) && !cells.some(({ text }) => /\d[:.]\d\d|\d ?[ap]m/i.test(text));

  if (
    body.length > 0 &&
    headings.filter(isOnlyADay).length >= Math.max(2, headings.filter(hasWords).length - 1) &&
    !body.some(({ cells }) => cells.some(({ text }) => isOnlyADay(text)))
  ) {
    const lacksCorner = body.some(({ cells }) => cells.length > headings.length);
    const days = lacksCorner ? ['', ...headings] : headings;
    return [
      headingLine,
      ...body.flatMap(({ line, cells }) => gridCells(line, cells, days, !isOnlyADay(days[0] ?? ''))),
    ];
  }
  if (
    body.length > 0 &&
    !dated.includes(true) &&
    headings.some((heading) => /^(?:when|start)$/.test(columnOf(heading) ?? '')) &&
    headings.every(({ length }) => length <= 30)
  ) {
    return [
      headingLine,
      ...body.map(({ line, cells }): Line =>
        isOff(cells) ? { ...line, role: 'aside' } : rowUnderHeadings(line, cells, headings),
      ),
    ];
  }
  const isPlainlyATable =
    SEPARATORS.indexOf(separator) === 0 ||
    (SEPARATORS.includes(separator) && body.length > 0) ||
    (separator === SEPARATORS[1] && dated.includes(true));
  if (!isPlainlyATable) return undefined;
  return rows.map(({ line, cells }) => {
    const texts = cells.map(cellText).filter(hasWords);
    if (texts.length === 2 && LABEL.test(texts[0] ?? ''))
      return { ...row(line, line.excerpt, [texts.join(': ').replace('::', ':')]), role: 'row' };
    return isOff(cells) ? { ...line, role: 'aside' } : row(line, line.excerpt, texts);
  });
}

/** Rewrites each run of lines that is a table as rows that can be read alone. */
export function withTablesRead(lines: Line[], findMentions: MentionFinder): Line[] {
  const splits = (line: Line | undefined, separator: RegExp): boolean =>
    line !== undefined &&
    line.role !== 'aside' &&
    line.excerpt.text.length <= MAX_ROW_CHARS &&
    line.excerpt.text.search(separator) >= 0;
  const isSpreadsheetHeading = ({ excerpt }: Line): boolean =>
    /(?:^|[,;])"? ?(?:(?:start |due )?date|day|time|when|due|deadline|start)"?(?:[,;]|$)/i.test(excerpt.text);

  let skipUntil = 0;
  return lines.flatMap((line, index) => {
    if (index < skipUntil) return [];
    const separators = isSpreadsheetHeading(line) ? [...SEPARATORS, ...SPREADSHEET_SEPARATORS] : SEPARATORS;
    const separator = separators.find((candidate) => splits(line, candidate));
    if (!separator) return line;
    skipUntil = index + 1;
    while (splits(lines[skipUntil], separator)) skipUntil++;
    const run = lines.slice(index, skipUntil);
    return readTable(run, separator, findMentions) ?? run;
  });
}
