import { uniqueBy } from '../model/collections';
import { endingOn, partsOf, type Rule, ruleOf, weekdayCodeOf } from '../series/rule';
import { daysOfRule } from '../series/rule-days';
import { DAY_MS } from '../time/clock';
import { type Day, shiftDay } from '../time/day';
import { exceptionDaysOf, usualOn } from './copy';
import { type CopyRepeat, REACH, type SingleContent } from './model';

/** One event of the several that a series may need in a phone's calendar. */
export interface Piece extends SingleContent {
  rule?: Rule;
}

/** The days in which a rule shows each of its weekdays or dates, and what tells those apart. */
const ROUNDS: Record<string, [days: number, strandOf: (day: Day) => string]> = {
  DAILY: [1, () => ''],
  WEEKLY: [7, weekdayCodeOf],
  MONTHLY: [366, (day) => day.slice(8)],
  YEARLY: [8 * 366, (day) => day.slice(5)],
};

/** The rule as several that each give only a frequency, such as Mondays and Thursdays, where it can be put so. */
function strandsOf({ rule, first }: CopyRepeat): { plain: Rule; starts: Day[] } | null {
  const { FREQ = '', INTERVAL, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS, BYWEEKNO, BYYEARDAY } = partsOf(rule);
  const frequency = FREQ === 'DAILY' && BYDAY && !INTERVAL ? 'WEEKLY' : FREQ;
  const isPlain =
    !(BYSETPOS ?? BYWEEKNO ?? BYYEARDAY) &&
    (!BYDAY || frequency === 'WEEKLY') &&
    (!BYMONTH || frequency === 'YEARLY') &&
    (!BYMONTHDAY || (/MONTHLY|YEARLY/.test(frequency) && !BYMONTHDAY.includes('-')));
  const round = ROUNDS[frequency];
  if (!isPlain || !round) return null;
  const days = daysOfRule(rule, first).between(first, shiftDay(first, round[0] * Number(INTERVAL ?? 1)));
  const starts = uniqueBy(days, round[1]);
  return { plain: ruleOf({ FREQ: frequency, INTERVAL }), starts };
}

/** A strand as the runs between its gaps. A run of one day has no rule. */
function runsOf(plain: Rule, start: Day, end: Day | null, gaps: Day[]): { day: Day; rule?: Rule }[] {
  const days = daysOfRule(end ? endingOn(plain, end) : plain, start);
  const runs: { day: Day; rule?: Rule }[] = [];
  let day: Day | undefined = start;
  for (const gap of [...gaps.filter((one) => days.has(one)), ...(end ? [shiftDay(end, 1)] : [])]) {
    const last = days.latestBefore(gap);
    if (day && last && day <= last) runs.push({ day, rule: day < last ? endingOn(plain, last) : undefined });
    day = days.firstFrom(shiftDay(gap, 1));
  }
  return day ? [...runs, { day, rule: plain }] : runs;
}

/** An event for each occurrence, to the end of the year after next. It is renewed as that comes into reach. */
export function spelledOut(content: SingleContent, repeat: CopyRepeat, today: Day): Piece[] {
  const days = daysOfRule(repeat.rule, repeat.first);
  const [, now = today] = [repeat.first, today, days.end ?? '9999'].sort();
  const gaps = new Set(exceptionDaysOf(repeat));
  const from = days.latestBefore(shiftDay(now, -REACH.long.ahead)) ?? repeat.first;
  const usual = days.between(from, `${Number(now.slice(0, 4)) + 2}-12-31`).filter((day) => !gaps.has(day));
  return [...usual.map((day) => usualOn(content, repeat, day)), ...repeat.changed];
}

/**
 * A series as Android can take it, or null. Its library writes only a rule's frequency and end, and can't change one
 * occurrence; and Android loses a whole series that is given an exception before it has synced, or a repeating span's
 * length. So each weekday is a recurring event of its own, which stops at an exception and starts again after it.
 */
export function plainPieces(content: SingleContent, repeat: CopyRepeat): Piece[] | null {
  const strands = content.allDay && content.end - content.start > DAY_MS ? null : strandsOf(repeat);
  if (!strands) return null;
  const { end } = daysOfRule(repeat.rule, repeat.first);
  const runs = strands.starts.flatMap((start) => runsOf(strands.plain, start, end, exceptionDaysOf(repeat)));
  return [...runs.map(({ day, rule }) => ({ ...usualOn(content, repeat, day), rule })), ...repeat.changed];
}
