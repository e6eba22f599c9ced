import { WEEKDAY_CODES } from '../../../series/rule';
import { everyMatch, glossary, groupsOfEach, pattern, piece } from '../../text/patterns';
import { WEEKDAY, WEEKDAYS } from '../../words/calendar';
import { FOLLOWS_A_TIME } from '../../words/grammar';
import { NUMBER, numberOf } from '../../words/numbers';
import { type Parser, phraseParser } from '../phrase-parser';
import type { Repeat } from '../when';
import { looseTime } from './loose-times';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const EVERY = piece`(?:(?:every|each) ?(?:single )?(?<interval>other |second |2nd |alternate |${NUMBER} )?|(?<alternate>alternate ))`;
const THROUGH = piece`(?: ?- ?| (?:to|through|thru) )`;
const AND = piece`(?:,? (?:and|&|\+) (?:every )?|, ?| ?/ ?| )`;
const LISTED_WEEKDAY = everyMatch`(?<through>${THROUGH})?\b(?<name>${WEEKDAY})`;
const NOUN_FOLLOWS = pattern`^ (?!${FOLLOWS_A_TIME}\b|${WEEKDAY})[a-z]`;

const weekly = (weekdays?: number[], interval = 1): Repeat => ({ unit: 'week', interval, weekdays });

const PERIODS = glossary<Repeat>({
  'days?, mornings?, afternoons?, evenings?, nights?': { unit: 'day', interval: 1 },
  '(week|work|working |business |school )days?, weeknights?': weekly(WORKING_DAYS),
  'weekends?': weekly([6]),
  'weeks?, wks?': weekly(),
  fortnight: weekly(undefined, 2),
  'months?': { unit: 'month', interval: 1 },
  'years?': { unit: 'month', interval: 12 },
});

const ADVERBS = glossary<Repeat>({
  'daily, nightly, once a day': { unit: 'day', interval: 1 },
  'weekdays, weeknights': weekly(WORKING_DAYS),
  'weekly, once a week': weekly(),
  'fortnightly, bi-?weekly': weekly(undefined, 2),
  'monthly, once a month': { unit: 'month', interval: 1 },
  'yearly, annually': { unit: 'month', interval: 12 },
  'mwf, m[-/]w[-/]f, mowefr': weekly([1, 3, 5]),
  'mowe, m/w': weekly([1, 3]),
  'tu?th, tu?/th': weekly([2, 4]),
});

function weekdaysIn(list: string): number[] {
  const weekdays: number[] = [];
  for (const { name = '', through } of groupsOfEach(list, LISTED_WEEKDAY)) {
    const weekday = WEEKDAYS.lookUp(name) ?? 1;
    const from = through ? weekdays.at(-1) : undefined;
    if (from) for (let day = (from % 7) + 1; day !== weekday; day = (day % 7) + 1) weekdays.push(day);
    weekdays.push(weekday);
  }
  return weekdays;
}

function intervalOf(words?: string): number {
  return words ? numberOf(words.trim()) || 2 : 1;
}

/** "Every Mon and Wed", "every other Friday", "Tuesdays". */
const repeatedWeekdays = phraseParser(
  piece`(?<every>${EVERY})?(?<list>${WEEKDAY}(?:'?s)?\b(?:(?:${AND}|${THROUGH})${WEEKDAY}(?:'?s)?\b){0,6})`,
  ({ groups: { every, interval, alternate, list = '' }, before, after }) => {
    const isPossessive = NOUN_FOLLOWS.test(after) && /\b(?:for|this|next|last|about) $/i.test(before);
    const isPlural = /days\b/i.test(list) && !isPossessive && !/^ from (?:now(?! on)|today)/i.test(after);
    return every || isPlural ? { repeat: weekly(weekdaysIn(list), intervalOf(interval ?? alternate)) } : undefined;
  },
  /every|each|alternate|days/i,
);

const repeatedPeriod = phraseParser(
  piece`${EVERY}(?<period>${PERIODS.piece})`,
  ({ groups: { interval, alternate, period = '' } }) => {
    const repeat = PERIODS.lookUp(period);
    if (!repeat) return undefined;
    const partOfDay = /^(?:morning|afternoon|evening|night)/i.test(period) && { loose: looseTime(period) };
    return { repeat: { ...repeat, interval: repeat.interval * intervalOf(interval ?? alternate) }, ...partOfDay };
  },
  /every|each|alternate/i,
);

/** "Daily at 8", but not "the weekly report". */
const repeatAdverb = phraseParser(
  ADVERBS.piece,
  ({ text, after, sentence }) =>
    /ly$/i.test(text) && (NOUN_FOLLOWS.test(after) || /^(?:[A-Z][\w']* )+[A-Z][a-z]+$/.test(sentence))
      ? undefined
      : { repeat: ADVERBS.lookUp(text) },
  /(?:dai|ght|eek|nth|ear|ual)ly|weekdays|weeknights|once a|mwf|mowe|m[-/]w|\bt[u/]*th/i,
);

const NTH = piece`(?:first|second|third|fourth|last|1st|2nd|3rd|4th)`;

/** Monthly on the nth days, or on the nth of some weekdays. The last is -1. */
export function monthlyOn(nths: number[], weekdays?: number[]): Repeat {
  const codes = weekdays?.map((weekday) => WEEKDAY_CODES[weekday - 1]);
  const byWeekday =
    codes?.length === 1
      ? { BYDAY: nths.map((nth) => `${nth}${codes[0]}`).join() }
      : { BYDAY: codes?.join(), BYSETPOS: nths.join() };
  return { unit: 'month', interval: 1, monthly: codes ? byWeekday : { BYMONTHDAY: nths.join() } };
}

/** "Every first and third Wednesday", "2nd Tuesdays", "monthly on the last weekday". */
const nthWeekdays = phraseParser(
  piece`
    (?<lead>(?:every month|each month|monthly),? on the |(?:every|each) )?(?<nths>${NTH}(?:${AND}${NTH}){0,3})[ ]
    (?<name>${WEEKDAY}|(?:week|work|working |business )day)(?<plural>s)?(?<ofMonth> (?:of|in) (?:(?<each>each|every)|the) month)?`,
  ({ groups: { lead, nths = '', name = '', plural, ofMonth, each }, before }) => {
    const counts = (nths.match(everyMatch`${NTH}`) ?? []).map((nth) => numberOf(nth) || -1);
    // "Every second Friday" is fortnightly, unless a month is named.
    if (/^every $/i.test(lead ?? '') && counts.join() === '2' && !ofMonth) return undefined;
    const isHabit = ofMonth && /\b(?:meets?|held|runs?|usually|always|monthly)\b/i.test(before);
    if (!(lead ?? plural ?? each) && counts.length === 1 && !isHabit) return undefined;
    const weekday = WEEKDAYS.lookUp(name);
    return { repeat: monthlyOn(counts, weekday ? [weekday] : WORKING_DAYS) };
  },
  /(?:st|nd|rd|th) (?:mon|tue|we[de]|thu|fri|sat|sun|work|bus)/i,
);

export const REPEAT_PARSERS: Parser[] = [nthWeekdays, repeatedWeekdays, repeatedPeriod, repeatAdverb];

export const occurrencesParser = phraseParser(
  piece`(?<!\d[:.])(?<count>${NUMBER}) (?:times|sessions|lessons|classes|occurrences?(?:\(s\))?|visits)(?! a | per )|x ?(?<times>\d\d?)`,
  ({ groups: { count, times = '' } }) => ({ occurrences: numberOf(count ?? times) }),
  /times|sessions|lessons|classes|occurrence|visits|\bx ?\d/i,
);
