import type { ReadingContext } from '@/core/model/reading';
import { pattern } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { CLOSURE, namesEvent } from '@/core/reading/words/events';
import { startsWithTaskVerb } from '@/core/reading/words/verbs';
import { toWallTime } from '@/core/time/zone';
import { type Block, blocksOf, BULLET, unwrapped } from '../layout/blocks';
import { inOneColumn, gapBelow, type Run, runsOf } from '../layout/box';
import { splitFields } from '../layout/fields';
import {
  daysNamed,
  hasWhen,
  isOnlyWhen,
  isSentence,
  type Phrase,
  phraseOf,
  splitWhen,
  wordCount,
} from '../layout/phrase';
import { DEADLINE, PAPERWORK, PREP, PRICE, SIGNS_OFF } from '../layout/words';

export interface Page {
  blocks: Block[];
  /** Every line, in reading order. */
  all: Phrase[];
  /** The lines that may tell of a plan: no opening hours, prices, dates of issue or days gone by. */
  lines: Phrase[];
  /** It says when it was written, as a letter or a mail does. */
  hasDateline: boolean;
}

export interface Selection {
  /** Paragraphs for the reader to find items in. */
  plans: string[];
  /** The lines that those paragraphs say in full. */
  spent: Phrase[];
}

/** Picks out the plans on one kind of page, and passes on any other. */
export type PageKind = (page: Page) => Selection | undefined;

const RUN_OF_WEEKDAYS = pattern`^${WEEKDAY} ?(?:-|to) ?${WEEKDAY}\b`;
const RECURRING = pattern`days\b|\bevery\b|\bdaily\b`;
const NAMED_DATE = pattern`\b${MONTH}\b`;
const CLOSES = pattern`\b${CLOSURE}\b`;
const OPENS_LIST = /(?::|\b(?:bring|pack|wear))$/i;
const MAX_PAPERWORK_WORDS = 16;

/** Folds each list of things to bring into the line that heads it. */
function withPrepListsFolded(blocks: Block[]): Block[] {
  const isListed = (last: Phrase, next: Phrase, [heading]: Run<Phrase>): boolean =>
    isPrep(heading) &&
    OPENS_LIST.test(heading.text) &&
    !hasWhen(next) &&
    !SIGNS_OFF.test(next.text) &&
    wordCount(next.text) <= 7 &&
    inOneColumn(heading, next) &&
    gapBelow(last, next) < (last === heading ? 1.5 : 0.7);
  const lists = runsOf(blocks.flat(), isListed).filter(({ length }) => length > 1);
  const folded = ([heading, ...things]: Run<Phrase>): Phrase =>
    phraseOf(
      [heading, ...things],
      `${heading.text.replace(/:?$/, ':')} ${things.map(({ text }) => text.replace(BULLET, '')).join(', ')}`,
    );
  return blocks.map((block) =>
    block.flatMap((line) => {
      const list = lists.find((lines) => lines.includes(line));
      if (!list) return line;
      return list[0] === line ? folded(list) : [];
    }),
  );
}

/** The lines that end in a price. There are none where most such lines are like "dentist 3.30". */
export function pricesIn(lines: Phrase[]): Phrase[] {
  const priced = lines.filter(({ text }) => PRICE.test(text));
  const timed = priced.filter(({ day, rest }) => day || namesEvent(rest) || startsWithTaskVerb(rest));
  return timed.length > (2 / 3) * priced.length ? [] : priced;
}

const sentencesOf = ({ text }: Phrase): string[] => text.split(/(?<=[.!?]) (?=[A-Z])/);

function isAllPaperwork(line: Phrase): boolean {
  return (
    PAPERWORK.test(line.text) &&
    sentencesOf(line).every((words) => PAPERWORK.test(words) || !/\d/.test(splitWhen(words).day))
  );
}

/** A line's one date is over, by the year that it gives, or it is a till's stamp from earlier today. */
function isHistory({ day, time, rest }: Phrase, context: ReadingContext): boolean {
  const last = /\d{4}/.test(day) && daysNamed(day, context).sort().at(-1);
  if (!last || DEADLINE.test(rest)) return false;
  const { day: today, clock } = toWallTime(context.now, context.zone);
  return last < today || (last === today && !/[a-z]/i.test(day) && /^\d\d:\d\d$/.test(time) && time <= clock);
}

export function pageOf(phrases: Phrase[], hasDateline: boolean, context: ReadingContext): Page {
  const blocks = withPrepListsFolded(blocksOf(phrases).map((block) => unwrapped(block).flatMap(splitFields)));
  const all = blocks.flat();
  const areHours = (line: Phrase): boolean =>
    RUN_OF_WEEKDAYS.test(line.day) &&
    line.time !== '' &&
    all.some((other) => other.time && !RUN_OF_WEEKDAYS.test(other.day));
  const isPaperwork = (line: Phrase): boolean =>
    hasWhen(line) &&
    wordCount(line.rest) <= MAX_PAPERWORK_WORDS &&
    (isAllPaperwork(line) || areHours(line) || isHistory(line, context));
  const prices = pricesIn(all);
  const isPrice = (line: Phrase): boolean => prices.length >= 3 && prices.includes(line);
  return { blocks, all, hasDateline, lines: all.filter((line) => !line.aside && !isPaperwork(line) && !isPrice(line)) };
}

export const textsOf = (lines: Phrase[]): string[] =>
  lines.map(({ text, finished }) => (finished ? text : text.replace(BULLET, '- ')));

export const asTheyStand = (lines: Phrase[]): Selection => ({ plans: textsOf(lines), spent: lines });

/** A line whose day words date a plan, unlike those in a name, a slogan or "closed Sundays". */
export function datesAPlan(line: Phrase): boolean {
  const { day, time, rest, text } = line;
  if (!day || (RECURRING.test(day) && !namesEvent(rest))) return false;
  const isAsked = DEADLINE.test(rest) || startsWithTaskVerb(text.replace(/^(?:please|kindly) /i, ''));
  return (
    time !== '' ||
    isOnlyWhen(line) ||
    isAsked ||
    (NAMED_DATE.test(day) && (namesEvent(rest) || isSentence(line) || CLOSES.test(rest)))
  );
}

export const isPrep = ({ text, finished }: Phrase): boolean => !finished && PREP.test(text);

/** The sentences of a line that say what to bring or wear. */
export function prepIn(line: Phrase): string {
  return sentencesOf(line)
    .filter((sentence) => PREP.test(sentence))
    .join(' ');
}
