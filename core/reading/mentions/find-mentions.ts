import { Chrono, type Parser, type ParsingResult, type Refiner } from 'chrono-node/en';
import { lazily } from '../memo';
import { hideLookAlikes } from './look-alikes';
import { AMOUNT_PARSERS } from './parsers/amounts';
import { CLOCK_PARSERS } from './parsers/clock-times';
import { DAY_OF_MONTH_PARSERS } from './parsers/days-of-months';
import { holidayParser } from './parsers/holidays';
import { LOOSE_TIME_PARSERS } from './parsers/loose-times';
import { DAY_NUMBER_PARSERS, NAMED_DAY_PARSERS } from './parsers/named-days';
import { occurrencesParser, REPEAT_PARSERS } from './parsers/repeats';
import {
  HAS_DATE_PART,
  statedPartsRefiner,
  TIMES_BESIDE_DATES,
  timestampParsers,
  writtenDateParsers,
} from './parsers/written-dates';
import { zoneNoteParser, zoneRefiner } from './parsers/zones';
import { FOUND_DAY, FOUND_OTHER, PhraseResult } from './phrase-parser';
import { refineMentions } from './refine-mentions';
import { hasDay, type Mention } from './when';

export type MentionFinder = (sentence: string) => Mention[];

interface Pass {
  parsers: () => Parser[];
  refiners?: Refiner[];
  /** Text that these parsers must not see. */
  hide?: RegExp;
  /** The pass is skipped for text that lacks this. */
  needs?: RegExp;
}

/** Chrono's time grows faster than its input, so a very long sentence is read in windows. */
const WINDOW = /[^]{1,600}$|[^]{300,600}(?:, (?=[a-z]{3} )| and )|[^]{300,600}(?<=[a-z]{5}) |[^]{1,600}/gi;

/** Parsers report only what the words state, so the reference date plays no part. */
const ANY_DATE = new Date(Date.UTC(2000, 0, 15));

/** Of results that overlap, the one that starts first wins, then the longer. */
const overlapRefiner: Refiner = {
  refine(_, results) {
    const kept: ParsingResult[] = [];
    let end = 0;
    for (const result of results.sort(
      (left, right) => left.index - right.index || right.text.length - left.text.length,
    )) {
      if (result.index < end) continue;
      kept.push(result);
      end = result.index + result.text.length;
    }
    return kept;
  },
};

function writesDayFirst(locale: string): boolean {
  const written = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric', timeZone: 'UTC' }).format(
    ANY_DATE,
  );
  return !/^0?1\D/.test(written);
}

/** From the least ambiguous words to the most. Each pass sees only what those before it left. */
function passesFor(locale: string): Pass[] {
  const country = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  return [
    {
      parsers: () => [...timestampParsers(), holidayParser(country), ...DAY_OF_MONTH_PARSERS, ...REPEAT_PARSERS],
      refiners: [statedPartsRefiner],
    },
    {
      parsers: () => writtenDateParsers(writesDayFirst(locale)),
      refiners: [statedPartsRefiner],
      hide: TIMES_BESIDE_DATES,
      needs: HAS_DATE_PART,
    },
    { parsers: () => NAMED_DAY_PARSERS },
    { parsers: () => [...DAY_NUMBER_PARSERS, ...AMOUNT_PARSERS, ...LOOSE_TIME_PARSERS, occurrencesParser] },
    { parsers: () => [...CLOCK_PARSERS, zoneNoteParser] },
  ];
}

function createMentionFinder(locale: string): MentionFinder {
  const passes = passesFor(locale).map(({ parsers, refiners = [], ...pass }) => ({
    chrono: lazily(() => new Chrono({ parsers: parsers(), refiners: [...refiners, zoneRefiner, overlapRefiner] })),
    ...pass,
  }));

  function findInWindow(window: string, offset: number): Mention[] {
    const mentions: Mention[] = [];
    let text = hideLookAlikes(window);
    for (const { chrono, hide, needs } of passes) {
      if (needs?.test(text) === false) continue;
      const visible = hide ? text.replace(hide, (found) => '#'.repeat(found.length)) : text;
      for (const result of chrono().parse(visible, ANY_DATE)) {
        if (!(result instanceof PhraseResult)) continue;
        const { inTitle, ...when } = result.meaning;
        const [start, end] = [result.index, result.index + result.text.length];
        mentions.push({ start: offset + start, end: offset + end, when, inTitle });
        text =
          text.slice(0, start) +
          (hasDay(when) || when.loose ? FOUND_DAY : FOUND_OTHER).repeat(end - start) +
          text.slice(end);
      }
    }
    return mentions.sort((left, right) => left.start - right.start);
  }

  return (sentence) => {
    const mentions: Mention[] = [];
    let offset = 0;
    for (const window of sentence.match(WINDOW) ?? []) {
      mentions.push(...findInWindow(window, offset));
      offset += window.length;
    }
    return refineMentions(mentions, sentence);
  };
}

const finders = new Map<string, MentionFinder>();

/** Stage 3. Finds the words that speak of days and times in a sentence, in order. */
export function mentionFinder(locale: string): MentionFinder {
  const finder = finders.get(locale) ?? createMentionFinder(locale);
  finders.set(locale, finder);
  return finder;
}
