import { regionOf, writesDayFirst } from '../../time/region';
import { remembering } from '../text/memo';
import { pattern } from '../text/patterns';
import { MONTH, TODAY, TOMORROW, TONIGHT, WEEKDAY } from '../words/calendar';
import { HOLIDAY_HINT } from '../words/holidays';
import { HOUR_WORD } from '../words/numbers';
import { hideLookAlikes } from './look-alikes';
import { AMOUNT_PARSERS } from './parsers/amounts';
import { CLOCK_PARSERS } from './parsers/clock-times';
import { DAY_OF_MONTH_PARSERS } from './parsers/days-of-months';
import { holidayParser } from './parsers/holidays';
import { LOOSE_TIME_PARSERS, MOMENT_HINT } from './parsers/loose-times';
import { DAY_NUMBER_PARSERS, NAMED_DAY_PARSERS } from './parsers/named-days';
import { occurrencesParser, REPEAT_PARSERS } from './parsers/repeats';
import { HAS_DATE_PART, TIMES_BESIDE_DATES, timestampParser, writtenDateParsers } from './parsers/written-dates';
import { withZone, zoneNoteParser } from './parsers/zones';
import { FOUND_DAY, FOUND_OTHER, type Parser } from './phrase-parser';
import { refineMentions } from './refine-mentions';
import { hasDay, type Mention } from './when';

export type MentionFinder = (sentence: string) => Mention[];

interface Pass {
  parsers: Parser[];
  /** Text that these parsers must not see. */
  hide?: RegExp;
  /** The pass is skipped for text that lacks this. */
  needs?: RegExp;
}

/** Most sentences hold none of these, and need no parser. */
const COULD_SPEAK_OF_TIME = pattern`
  \d|day|week|month|year|night|noon|\b(?:${WEEKDAY}|${MONTH}|${TODAY}|${TOMORROW}|${TONIGHT}|${HOUR_WORD})s?\b
  |\b(?:hour|hr|min(?:ute|s?\b)|second|wk|daily|annually|morn|aft\b|arvo|eve(?:\b|ni)|nite|(?<!i )[ap]\.?m\b|eo[mqwy]|quarter|mid\b|overm|mwf|m-w|mowe|tu?th|fifteen|twenty|thirty)
  |/[wt]|teen|(?:on|by) the (?:first|third|\w+th)\b|${MOMENT_HINT.source}|${HOLIDAY_HINT.source}`;

/** From the least ambiguous words to the most. Each pass sees only what those before it left. */
function passesFor(locale: string): Pass[] {
  return [
    { parsers: [timestampParser, holidayParser(regionOf(locale)), ...REPEAT_PARSERS, ...DAY_OF_MONTH_PARSERS] },
    { parsers: writtenDateParsers(writesDayFirst(locale)), hide: TIMES_BESIDE_DATES, needs: HAS_DATE_PART },
    { parsers: NAMED_DAY_PARSERS },
    { parsers: [...DAY_NUMBER_PARSERS, ...AMOUNT_PARSERS, ...LOOSE_TIME_PARSERS, occurrencesParser] },
    { parsers: [...CLOCK_PARSERS, zoneNoteParser] },
  ];
}

/** Of mentions that overlap, the one that starts first wins, then the longer. */
function runPass({ parsers, hide, needs }: Pass, text: string): Mention[] {
  if (needs?.test(text) === false) return [];
  const visible = hide ? text.replace(hide, (found) => '#'.repeat(found.length)) : text;
  const found: Mention[] = [];
  const report = (mention: Mention): number => found.push(withZone(mention, visible));
  for (const parse of parsers) parse(visible, report);
  let takenUntil = 0;
  return found
    .sort((left, right) => left.start - right.start || right.end - left.end)
    .filter(({ start, end }) => start >= takenUntil && (takenUntil = end));
}

/** Finds the words that speak of days and times in a sentence, in order. */
export const mentionFinder = remembering((locale): MentionFinder => {
  const passes = passesFor(locale);
  return (sentence) => {
    if (!COULD_SPEAK_OF_TIME.test(sentence)) return [];
    const mentions: Mention[] = [];
    let text = hideLookAlikes(sentence);
    for (const pass of passes) {
      for (const mention of runPass(pass, text)) {
        const { start, end, when } = mention;
        const mark = hasDay(when) || when.loose ? FOUND_DAY : FOUND_OTHER;
        text = text.slice(0, start) + mark.repeat(end - start) + text.slice(end);
        mentions.push(mention);
      }
    }
    mentions.sort((left, right) => left.start - right.start);
    return refineMentions(mentions, sentence);
  };
});
