import type { ReadingContext } from '@/core/model/reading';
import { isNamed } from '@/core/reading/clauses/wording';
import { mentionFinder } from '@/core/reading/mentions/find-mentions';
import { hasClock, hasDay, type Mention } from '@/core/reading/mentions/when';
import { pattern, wordsOf } from '@/core/reading/patterns';
import { MONTH, WEEKDAY } from '@/core/reading/words/calendar';
import { type Day, daysBetween } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import { merge, type TextBox, textOf } from './box';
import { NAMES_AN_AMOUNT } from './words';

export interface WhenWords {
  /** The words that name a day, or ''. */
  day: string;
  /** The words that give a clock time, or ''. */
  time: string;
  /** All the others. */
  rest: string;
}

/** Placed text, with its date words spotted. What they mean is left to the core reader. */
export interface Phrase extends TextBox, WhenWords {
  /** Whole rows of items, which need no more work. */
  finished?: boolean;
  /** Known to be no plan, whatever it says. */
  aside?: boolean;
}

/** Any locale would do, since 3/4 is a date in either order. */
export const findMentions = mentionFinder('en');
/** In print, "Mon 8" alone is a date and not eight o'clock. */
const COLUMN_HEADING = pattern`^(?:${WEEKDAY}\.? \d\d?|\d\d? ${WEEKDAY})$`;
/** In print these are headings and names: "March 2027", "28 Days Later". */
const NO_ONE_DAY = pattern`^(?:in )?${MONTH}(?: 20\d\d)?$|\b(?:later|ago)$`;
const ANY_DAY = '2000-01-01';
const JOINS_TWO = /^\W*(?:to|until|till|and|thru|through)?\W*$/i;

function wordsIn(text: string, mentions: Mention[]): string {
  const parts = mentions.map(({ start, end }, index) => {
    const between = text.slice(mentions[index - 1]?.end ?? start, start);
    return (JOINS_TWO.test(between) ? between : ' ') + text.slice(start, end);
  });
  return parts.join('').replace(/(?<=\d|\d ?[ap]m|noon) and /i, (and) => (/\bbetween\b/i.test(text) ? ' - ' : and));
}

export function splitWhen(text: string): WhenWords {
  if (COLUMN_HEADING.test(text)) return { day: text, time: '', rest: '' };
  const isAmount = (start: number, end: number): boolean =>
    /^\d+\.\d\d$/.test(text.slice(start, end)) && NAMES_AN_AMOUNT.test(text.slice(0, start));
  const mentions = findMentions(text).filter(
    ({ start, end, inTitle }) => !inTitle && !NO_ONE_DAY.test(text.slice(start, end)) && !isAmount(start, end),
  );
  const days = mentions.filter(({ when }) => hasDay(when));
  const others = mentions.filter(({ when }) => !hasDay(when));
  const times = others.some(({ when }) => hasClock(when)) ? others : [];
  const taken = times.length > 0 ? mentions : days;
  const rest = [...taken, { start: text.length }].map(({ start }, index) =>
    text.slice(taken[index - 1]?.end ?? 0, start),
  );
  return { day: wordsIn(text, days), time: wordsIn(text, times), rest: rest.join(' ').replace(/\s+/g, ' ').trim() };
}

/** The days that some words name, first to last, as the core reader would take them. */
export function daysNamed(words: string, { now, zone, locale }: ReadingContext): Day[] {
  const rules = mentionFinder(locale)(words).flatMap(({ when }) => [when.day, when.lastDay]);
  return rules.flatMap((rule) => rule?.on(dayOf(now, zone)) ?? []);
}

/** A date that can't be when something was sent. One with no year that seems many months off may be last year's. */
export function isStillToCome({ day }: WhenWords, context: ReadingContext, graceDays = 0): boolean {
  const today = dayOf(context.now, context.zone);
  const daysAhead = daysBetween(today, daysNamed(day, context)[0] ?? today);
  return /\d/.test(day) && daysAhead > graceDays && (daysAhead < 240 || /\d{4}/.test(day));
}

/** Two lines may speak of one day: a date and its weekday, or one date written twice, in either order of its numbers. */
export function mayBeOneDay(first: string, second: string): boolean {
  return ['en-US', 'en-GB'].some((locale) => {
    const [a, b] = [first, second].map((words) => mentionFinder(locale)(words)[0]?.when.day);
    const stated = a?.form === 'dayOfMonth' || b?.form === 'dayOfMonth' ? -'DD'.length : -'MM-DD'.length;
    return (
      (a?.form === 'weekday') !== (b?.form === 'weekday') ||
      a?.on(ANY_DAY).slice(stated) === b?.on(ANY_DAY).slice(stated)
    );
  });
}

/** One phrase in the place of several boxes. */
export function phraseOf(boxes: TextBox[], text = textOf(boxes)): Phrase {
  return { ...merge(boxes, text), ...splitWhen(text) };
}

/** Each run as one phrase. */
export function joined(runs: Phrase[][]): Phrase[] {
  return runs.flatMap((run) => (run.length > 1 ? phraseOf(run) : run));
}

/** Table rows, as the core reader takes them, in the place of the boxes that they were made from. */
export function finishedRows(boxes: TextBox[], rows: string[][]): Phrase {
  const text = rows
    .map((cells) => cells.map((cell) => cell.replace(/[|\s]+/g, ' ').trim() || '-').join(' | '))
    .join('\n');
  return { ...merge(boxes, text), day: '', time: '', rest: '', finished: true };
}

export const wordCount = (text: string): number => wordsOf(text).length;
export const hasWhen = ({ day, time }: WhenWords): boolean => day !== '' || time !== '';
export const isOnlyWhen = (words: WhenWords): boolean =>
  hasWhen(words) && wordCount(words.rest) <= 3 && !isNamed(words.rest);
export const isOnlyDay = (words: WhenWords): boolean => isOnlyWhen(words) && words.time === '';
export const isOnlyTime = (words: WhenWords): boolean => isOnlyWhen(words) && words.day === '';
export const isSentence = ({ text }: Pick<TextBox, 'text'>): boolean =>
  wordCount(text) >= 5 && /[a-z\d)M][.?!](?: [A-Z]|$)/.test(text);
