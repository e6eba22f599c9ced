import { zoneAtStartOf } from '../dates/parsers/zones';
import { slice } from '../text/excerpt';
import { pattern, piece } from '../text/patterns';
import { runsOf } from '../text/runs';
import { MONTH, TODAY, TOMORROW, WEEKDAY } from '../words/calendar';
import { joinLines, type Line } from './lines';
import { STAMP_CLOCK, STAMP_DAY } from './stamps';

const FRAGMENT = pattern`^(?:${WEEKDAY}|${MONTH}|[0-3]?\d(?:st|nd|rd|th)?|20\d\d)[.,]?$`;
const WHOLE_DATE = pattern`^(?:${WEEKDAY},? )?(?:\d\d?\w{0,2} ${MONTH}|${MONTH}\.? \d\d?\w{0,2})(?:,? 20\d\d)?(?: ${WEEKDAY})?$|^${WEEKDAY} \d\d?$`;
const CLOCK = piece`(?:${STAMP_CLOCK}|\d\d? ?[ap]m)`;
const CLOCK_ALONE = pattern`^${CLOCK}$`;
const DUE_LINE = pattern`^(?<label>(?:due|deadline|scheduled):? )?<?(?:(?:${STAMP_DAY}|${TODAY}|${TOMORROW})(?: ${WEEKDAY})?,? ?(?:at )?)?(?<clock>${CLOCK})?>?$`;

/** A to-do app puts an entry's date on the line below it. */
function isDueLine(line: Line, above: Line): boolean {
  if (above.role !== 'box' || line.role !== 'text' || line.paragraph !== above.paragraph) return false;
  const parts = DUE_LINE.exec(line.excerpt.text);
  return Boolean(parts && (parts.groups?.label ?? parts.groups?.clock ?? line.indent > above.indent));
}

/** A date under its weekday, or "All day" or a zone under a date. */
function qualifies({ excerpt: { text }, paragraph }: Line, above: Line): boolean {
  if (paragraph === above.paragraph && /^[a-z]{3,6}day,?$/i.test(above.excerpt.text)) return WHOLE_DATE.test(text);
  if (text.length > 40 || !/(?:\d|[ap]m)$/i.test(above.excerpt.text)) return false;
  return /^all day$/i.test(text) || (text.length > 5 && zoneAtStartOf(text)?.length === text.length);
}

/** A web page sets a date as a tile, "Feb" over "12", and a start over its end. This makes one line of each. */
export function withDateLinesJoined(lines: Line[]): Line[] {
  const both = (form: RegExp, pair: Line[]): boolean =>
    pair.every(({ excerpt: { text } }) => text.length < 12 && form.test(text));
  const tiles = runsOf(lines, (...pair) => both(FRAGMENT, pair) || both(CLOCK_ALONE, pair)).flatMap((run) => {
    if (run.length === 2 && both(CLOCK_ALONE, run)) return joinLines(run, ' - ');
    return run.length > 1 && WHOLE_DATE.test(run.map(({ excerpt }) => excerpt.text).join(' ')) ? joinLines(run) : run;
  });
  const qualified = runsOf(tiles, qualifies).flatMap((run) => joinLines(run));
  return runsOf(qualified, isDueLine).flatMap(([entry, due]) => {
    if (!entry || !due) return entry ?? [];
    const label = DUE_LINE.exec(due.excerpt.text)?.groups?.label ?? '';
    return joinLines([entry, { ...due, excerpt: slice(due.excerpt, label.length) }], ', ');
  });
}
