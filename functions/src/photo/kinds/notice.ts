import { isNamed } from '@/core/reading/clauses/wording';
import { pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { best } from '../numbers';
import { runsOf, usualSize, without } from '../layout/box';
import { eventTitle } from './event-title';
import { fieldOf, valueOf } from '../layout/fields';
import { headlineOf, namesSomething } from '../layout/headline';
import { finishedRows, hasWhen, isOnlyWhen, isSentence, type Phrase, splitWhen, wordCount } from '../layout/phrase';
import { DEADLINE, leadsOn, SALUTATION } from '../layout/words';
import { type PageKind, prepLinesOf, textsOf } from './page';

const BEFORE_THE_START = pattern`\b(?:doors?|gates?|board(?:s|ing)|check[ -]?in|arrive by|bag drop|registration|warm[ -]?up)\b`;
const THE_END = pattern`^\W*(?:ends?|finish(?:es)?|until|till|to|arr|arriv(?:es|al|ing|e(?! by))|carriages)\b`;
const SPELT_YEAR = pattern`\btwo thousand\b.*`;
const PLACE_AFTER = pattern`(?:^|\s)(?:at|in|@|[·|,-])\s.*`;

/** A line that says when and leaves the naming to the lines around it. */
function isBareWhen(line: Phrase, isPoster: boolean): boolean {
  if (!hasWhen(line) || (line.day !== '' && DEADLINE.test(line.rest))) return false;
  if (isOnlyWhen(line) || fieldOf(line).label) return true;
  const words = line.rest.replace(SPELT_YEAR, '');
  if (!namesSomething(words)) return isPoster || !isSentence(line);
  if (!isPoster || wordCount(words) > 8) return false;
  return line.day === '' || !(namesEvent(words) || namesSomething(words.replace(PLACE_AFTER, '')));
}

/** The start, not the doors or the boarding, and the end where one is given. */
function timeAmong(lines: Phrase[]): string {
  const times = lines
    .flatMap(({ text }) =>
      text.split(
        / [·|/] |(?<=\d|\d ?[ap]m)[,.;]? (?=(?:show|start|kick|music|film|curtain|depart|arriv|doors|ends?\b)\w*)/i,
      ),
    )
    .map(splitWhen)
    .filter(({ time }) => time);
  const start = best(times, ({ rest }) =>
    BEFORE_THE_START.test(rest) || THE_END.test(rest) ? 0 : isNamed(rest.replace(PLACE_AFTER, '')) ? 1 : 2,
  );
  const end = times.find((words) => words !== start && THE_END.test(words.rest));
  return [start?.time, end?.time].filter(Boolean).join(' - ');
}

function eventRow(title: string, whens: Phrase[], lines: Phrase[]): string[] {
  const days = [...new Set(whens.map(({ day }) => day))];
  const length = valueOf(lines, 'duration|length');
  return [title, [...days, timeAmong(whens), length ? `for ${length}` : ''].join(' ')];
}

/** Several dates, each with the name over it or each with the name under it. */
function programmeRows(dates: Phrase[][], lines: Phrase[], names: Phrase[]): string[][] {
  const starts = dates.map(([first]) => lines.findIndex((line) => line === first));
  const between = (from = -1, to = lines.length): Phrase[] =>
    lines.slice(from + 1, to).filter((line) => names.includes(line));
  const gap = (upper?: Phrase, lower?: Phrase): number =>
    upper && lower ? Math.abs(lower.top - upper.bottom) : Infinity;
  const hugsLineAbove = (start: number): boolean =>
    gap(lines[start - 1], lines[start]) <= gap(lines[start], between(start)[0]);
  const namesLead = between(starts.at(-1)).length === 0 || 2 * starts.filter(hugsLineAbove).length > starts.length;
  let title = eventTitle(between(-1, starts[0]));
  return dates.map((whens, index) => {
    const near = namesLead
      ? between(starts[index - 1], starts[index]).slice(index === 0 ? -1 : -2)
      : between(starts[index], starts[index + 1]).slice(0, 2);
    const sharesName = starts.slice(1).every((start, before) => between(starts[before], start).length === 0);
    if (!sharesName) title = eventTitle(namesLead ? near.toReversed() : near) || title;
    return eventRow(title, whens, []);
  });
}

/** A page that sets its dates apart from their names: a poster, a card, an invitation, a ticket, a booking. */
export const asNotice: PageKind = (page) => {
  const { lines } = page;
  const headline = headlineOf(lines);
  const isPoster = !lines.some(({ text }) => SALUTATION.test(text)) && lines.filter(isSentence).length <= 3;
  const dated = lines.filter((line) => line.day && !DEADLINE.test(line.rest));
  const standsOut = headline !== undefined && !hasWhen(headline) && headline.size > 1.4 * usualSize(lines);
  const onlyDate =
    isPoster && standsOut && dated.length === 1
      ? dated.find(({ day, time, rest }) => /\d/.test(day + time) && wordCount(rest) <= 8 && !namesEvent(rest))
      : undefined;
  const whens = lines.filter((line) => line === onlyDate || isBareWhen(line, isPoster));
  if (!whens.some(({ day }) => day)) return undefined;

  const leadIn = lines[lines.findIndex((line) => whens.includes(line)) - 1];
  const preps = without(prepLinesOf(page), whens);
  const isPartOfEvent = (line: Phrase): boolean =>
    line.text === headline?.text || (line === leadIn && leadsOn(line.text));
  const tasks = without(lines, [...whens, ...preps]).filter((line) => line.day && !isPartOfEvent(line));
  const names = without(lines, [...whens, ...preps, ...tasks]);
  const hasNumber = ({ day }: Phrase): boolean => /\d| /.test(day);
  const dates = runsOf(
    whens,
    (_, next, date) =>
      !next.day || !date.some((line) => line.day && line.day !== next.day && hasNumber(line) === hasNumber(next)),
  );

  const rows =
    dates.length > 1 ? programmeRows(dates, lines, names) : [eventRow(eventTitle(names, leadIn), whens, lines)];
  return {
    plans: [textsOf([finishedRows(whens, rows), ...preps]).join('\n'), ...textsOf(tasks)],
    spent: [
      ...whens.filter(isOnlyWhen),
      ...preps,
      ...tasks,
      ...names.filter(({ text }) => rows.some(([title]) => title?.toLowerCase().includes(text.toLowerCase()))),
    ],
  };
};
