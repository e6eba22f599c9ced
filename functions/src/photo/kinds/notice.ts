import { isNamed } from '@/core/reading/clauses/wording';
import { pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { CALLED_OFF, MOVED } from '@/core/reading/words/messages';
import { gapBelow, rowsOf, runsOf, usualSize, without } from '../layout/box';
import { ASKS_WHEN, fieldOf, valueOf } from '../layout/fields';
import { headlineOf, namesSomething } from '../layout/headline';
import {
  finishedRows,
  hasWhen,
  isOnlyTime,
  isOnlyWhen,
  isSentence,
  mayBeOneDay,
  type Phrase,
  splitWhen,
  wordCount,
} from '../layout/phrase';
import { DEADLINE, leadsOn, SALUTATION, STAGE_OF_EVENT } from '../layout/words';
import { best } from '../numbers';
import { eventTitle, withoutShouting } from './event-title';
import { journeyTitle, meansOf } from './journey';
import { datesAPlan, isPrep, type PageKind, prepIn, textsOf } from './page';

const BEFORE_THE_START = pattern`\b(?:doors?|gates?|board(?:s|ing)|check[ -]?in|arrive by|bag drop|registration|warm[ -]?up)\b`;
const THE_END = pattern`^\W*(?:ends?|finish(?:es)?|until|till|to|arr|arriv(?:es|al|ing|e(?! by))|return\w*|back|carriages)\b`;
const BETWEEN_STAGES = pattern` [·•|/] |(?<=\d|\d ?[ap]m)[,.;]? (?=for \d|${STAGE_OF_EVENT.source}|kick|music|film|curtain)`;
const CHANGE_OF_PLAN = pattern`\b(?:${MOVED}|${CALLED_OFF})`;
const LENGTH = pattern`(?:^|\b(?:allow|lasts|takes|approx\.?) (?:about )?)([\d.]+ ?(?:min(?:ute)?|h(?:ou)?r)s?)\b(?!'? (?:notice|before|early|prior|in advance|free|a day|of))`;
const SPELT_YEAR = pattern`\btwo thousand\b.*`;
const PLACE = pattern`(?:^|\s)(?:at|in|@|[·•|,-])\s.*`;

/** A line that says when and leaves the naming to the lines around it. */
function isBareWhen(line: Phrase, isPoster: boolean): boolean {
  if (!hasWhen(line) || (line.day !== '' && DEADLINE.test(line.rest))) return false;
  if (isOnlyWhen(line) || fieldOf(line).label || ASKS_WHEN.test(line.rest)) return true;
  if (line.text.endsWith('?')) return false;
  const words = line.rest.replace(SPELT_YEAR, '');
  const isStage = line.day === '' && wordCount(words) <= 4 && STAGE_OF_EVENT.test(words);
  if (isStage || !namesSomething(words)) return isPoster || !isSentence(line);
  if (!isPoster || wordCount(words) > 8) return false;
  return line.day === '' || !(namesEvent(words) || namesSomething(words.replace(PLACE, '')));
}

/** A poster's one date is its headline's, whatever words are around it. */
function headlineDate(lines: Phrase[]): Phrase | undefined {
  const headline = headlineOf(lines);
  const [date, another] = lines.filter((line) => line.day && !DEADLINE.test(line.rest) && line.text !== headline?.text);
  if (!date || another || CHANGE_OF_PLAN.test(date.text)) return undefined;
  if (!date.time && !isSentence(date) && lines.some(isOnlyTime)) return date;
  const isTerse = wordCount(date.rest) <= 2 && !namesEvent(date.rest) && !lines.some(isSentence);
  if (!headline || headline.size < (isTerse ? 1.1 : 1.4) * usualSize(lines)) return undefined;
  const isAboutHeadline = namesEvent(headline.text) || (wordCount(date.rest) <= 8 && !namesEvent(date.rest));
  return isAboutHeadline && /\d/.test(date.day + date.time) && wordCount(date.day) <= 5 ? date : undefined;
}

/** The start, not the doors or the boarding, and the end where one is given. A journey's second time is its end. */
function timeAmong(lines: Phrase[], isJourney: boolean): string {
  const times = lines
    .flatMap(({ text }) => text.split(BETWEEN_STAGES))
    .map(splitWhen)
    .filter(({ time }) => time);
  const main = times.filter(({ rest }) => !BEFORE_THE_START.test(rest));
  const start =
    best(
      main.filter(({ rest }) => !THE_END.test(rest)),
      ({ rest }) => (isJourney || !isNamed(rest.replace(PLACE, '')) ? 0 : -wordCount(rest)),
    ) ?? times[0];
  const end = main.find(({ time, rest }) => time !== start?.time && (isJourney || THE_END.test(rest)));
  return [start?.time, end?.time].filter(Boolean).join(' - ');
}

function whenCell(whens: Phrase[], lines: Phrase[]): string {
  const length = valueOf(lines, 'duration|length') ?? lines.map(({ rest }) => LENGTH.exec(rest)?.[1]).find(Boolean);
  const day = best(whens, (line) => line.day.length + 100 * Number(/\d/.test(line.day)))?.day;
  return `${day} ${timeAmong(whens, meansOf(lines) !== undefined)}${length ? ` for ${length}` : ''}`;
}

/** The names of several dates: one for all, or each with its name over it, or each with its name under it. */
function programmeTitles(dates: Phrase[], lines: Phrase[], names: Phrase[]): string[] {
  const between = (from?: Phrase, to?: Phrase): Phrase[] =>
    lines.slice(from ? lines.indexOf(from) : 0, to && lines.indexOf(to)).filter((line) => names.includes(line));
  const around = dates.map((date, index) => ({
    date,
    over: between(dates[index - 1], date),
    under: between(date, dates[index + 1]),
  }));
  const overall = eventTitle(around[0]?.over ?? []);
  if (dates.every((date) => namesSomething(fieldOf(date).label)))
    return dates.map((date) => `${fieldOf(date).label}, ${overall}`);
  if (around.slice(1).every(({ over }) => over.length === 0)) return dates.map(() => overall);

  const gap = (upper?: Phrase, lower?: Phrase): number =>
    upper && lower ? Math.abs(gapBelow(upper, lower)) : Infinity;
  const hugging = around.filter(({ date, over, under }) => gap(over.at(-1), date) <= gap(date, under[0]) + 0.2);
  const namesLead = around.at(-1)?.under.length === 0 || 2 * hugging.length > dates.length;
  return around.map(
    ({ over, under }, index) =>
      eventTitle(namesLead ? over.slice(index === 0 ? -1 : -2).toReversed() : under.slice(0, 2)) || overall,
  );
}

function titlesOf(dates: Phrase[], lines: Phrase[], names: Phrase[], leadIn?: Phrase): string[] {
  const means = meansOf(lines);
  if (!means) return dates.length > 1 ? programmeTitles(dates, lines, names) : [eventTitle(names, leadIn)];
  const legStarts = dates.map((date, index) => (index === 0 ? 0 : lines.indexOf(date) - 1));
  return legStarts.map((start, index) =>
    withoutShouting(journeyTitle(means, lines.slice(start, legStarts[index + 1]))),
  );
}

/** A page that sets its dates apart from their names: a poster, a card, an invitation, a ticket, a booking. */
export const asNotice: PageKind = (page) => {
  const lines = meansOf(page.lines) ? rowsOf(page.lines).flat() : page.lines;
  const isPoster =
    !page.hasDateline && !lines.some(({ text }) => SALUTATION.test(text)) && lines.filter(isSentence).length <= 3;
  const mainDate = isPoster ? headlineDate(lines) : undefined;
  const whens = lines.filter((line) => line === mainDate || isBareWhen(line, isPoster));
  if (!whens.some(({ day }) => day)) return undefined;

  const leadIn = lines[lines.findIndex((line) => whens.includes(line)) - 1];
  const isPartOfEvent = (line: Phrase): boolean =>
    (line === leadIn && leadsOn(line.text)) ||
    (!line.time && !DEADLINE.test(line.rest) && whens.some((when) => when.day && mayBeOneDay(when.day, line.day)));
  const tasks = without(lines, whens).filter((line) => datesAPlan(line) && !isPartOfEvent(line));
  const preps = without(lines, tasks).filter(isPrep);
  const names = without(lines, [...preps, ...tasks]).filter(
    (line) => !whens.includes(line) || (line === mainDate && namesEvent(line.rest)),
  );

  const events = runsOf(
    whens,
    (_, next, event) => !next.day || event.every(({ day }) => !day || mayBeOneDay(day, next.day)),
  );
  const titles = titlesOf(
    events.map(([date]) => date),
    lines,
    names,
    leadIn,
  );
  const rows = finishedRows(
    whens,
    events.map((event, index) => [titles[index] ?? '', whenCell(event, lines)]),
  );
  const plan = [rows.text, ...preps.map(prepIn)].join('\n');
  const isSaid = (line: Phrase): boolean => isOnlyWhen(line) || plan.toLowerCase().includes(line.text.toLowerCase());
  return { plans: [plan, ...textsOf(tasks)], spent: [...lines.filter(isSaid), ...tasks] };
};
