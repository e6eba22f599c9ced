import { Chrono, configuration, type Parser, type ParsingComponents, type Refiner } from 'chrono-node/en';
import { everyMatch, pattern, piece } from '../../patterns';
import { MONTH, MONTHS, WEEKDAY } from '../../words/calendar';
import { DIGIT_WORD, numberOf, ORDINAL, TWO_DIGIT_WORD } from '../../words/numbers';
import { eitherOrder, writtenDate } from '../day-rules';
import { phraseParser, PhraseResult } from '../phrase-parser';
import type { DayRule, When } from '../when';

export const YEAR = piece`(?:199\d|20\d\d)`;

export const HAS_DATE_PART = pattern`\d ?[-/.] ?\d|(?:\b|\d|st|nd|rd|th)${MONTH}(?![a-z])`;
export const HAS_MONTH = pattern`\b(?:${MONTH}|month)\b`;

const DAY_NUMBER = piece`\d\d?(?:st|nd|rd|th)?`;
const DAY_AND_MONTH = piece`\b(?:(?<![:.]|\bat )${DAY_NUMBER} ?(?:of )?${MONTH}\.?|${MONTH}\.? ?${DAY_NUMBER})`;
const AFTER_WEEKDAY = pattern`\b${WEEKDAY},? $`;
const ALL_DIGITS = pattern`^\d\d?[-/.]\d\d?(?:[-/.]\d+)?$`;

/** Numbers beside a date that chrono would take for its day or year, as in "3 Aug 11.10" and "May 5, 10-11". */
export const TIMES_BESIDE_DATES = everyMatch`
  \t|\b(?=\d)(?:
    \d\d?:\d\d|[13]/[24](?= (?:h|hr|hour)\b)
    |(?<!\d\.|\bon )\d\d?\.\d\d(?!\.?\d|\.,? (?:at )?\d\d?:)
    |(?<!/|\d[-.]\d+[-.])\d{1,4} ?(?:[ap]\.?m|(?<=12 ?)noon|o'? ?clock|h|hrs?|hours?|min(?:ute)?s?)\b
    |(?<=${DAY_AND_MONTH}(?:, ?| ))(?!${YEAR}\b(?!-\d{4})|(?:1[3-9]|[23]\d)(?:$|[,\t]|\.(?!\d)| at\b| \d\d?:))\d+
    |(?<=(?:\bat|@) )\d\d?(?= ${MONTH}\.? (?:the )?${DAY_NUMBER}\b)
  )`;

/** Chrono lists its parsers without names, so each is picked by a sample that it reads whole. */
function stockParsers(samples: string[], dayFirst: boolean): Parser[] {
  const { parsers } = configuration.createConfiguration(false, dayFirst);
  const reads = (parser: Parser, sample: string): boolean =>
    new Chrono({ parsers: [parser], refiners: [] }).parse(sample, new Date(0))[0]?.text === sample;
  return samples.flatMap((sample) => parsers.find((parser) => reads(parser, sample)) ?? []);
}

export function timestampParsers(): Parser[] {
  const withClock = (parser: Parser): Parser => ({
    pattern: (context) => parser.pattern(context),
    extract: (context, match) => (/\dT\d/.test(match[0]) ? parser.extract(context, match) : null),
  });
  return stockParsers(['2001-02-03T04:05:06Z'], false).map(withClock);
}

function dateIfValid(month = 0, day = 0, year?: number): When | undefined {
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= 31;
  return isValid ? { day: writtenDate(month, day, year) } : undefined;
}

/** Forms that chrono lacks: "March the 3rd", "June twenty", misspelt months. */
const spokenDate = phraseParser(
  piece`
    (?:(?<month>${MONTH}) (?:the )?(?<day>${ORDINAL}|\d\d?|${TWO_DIGIT_WORD}|${DIGIT_WORD}(?= at\b|$))
    |(?<leadingDay>${ORDINAL}|\d\d?) (?:day )?(?:of )?(?<trailingMonth>${MONTH}))(?:,? (?<year>${YEAR}|'\d\d))?`,
  ({ groups: { month, day, leadingDay = '', trailingMonth = '', year } }) =>
    dateIfValid(
      MONTHS.lookUp(month ?? trailingMonth),
      numberOf(day ?? leadingDay),
      year ? Number(year.replace("'", '20')) : undefined,
    ),
  HAS_MONTH,
);

const yearFirstDate = phraseParser(
  piece`(?<year>${YEAR}),? (?<month>${MONTH}) (?<day>${ORDINAL})`,
  ({ groups: { year, month = '', day = '' } }) => dateIfValid(MONTHS.lookUp(month), numberOf(day), Number(year)),
);

/** "15 / 2", and "15-2" or "15.2" where the word before shows that it is a date. */
function looseNumericDate(dayFirst: boolean): Parser {
  return phraseParser(
    piece`(?<left>\d\d?)(?<mark> / |[-.])(?<right>\d\d?)(?![-/.:]\d)`,
    ({ text, groups, before, after }) => {
      const hasClosingDot =
        groups.mark === '.' &&
        (/^\.,? (?:at )?#/.test(after) || (/\.\d$/.test(text) && after.startsWith('.') && AFTER_WEEKDAY.test(before)));
      if (groups.mark !== ' / ' && !hasClosingDot && !/\b(?:on|dated) $/i.test(before)) return undefined;
      const [left, right] = [Number(groups.left), Number(groups.right)];
      const [day, month] = dayFirst ? [left, right] : [right, left];
      return dateIfValid(month, day) ?? (groups.mark === '.' && left <= 12 ? undefined : dateIfValid(day, month));
    },
  );
}

export function writtenDateParsers(dayFirst: boolean): Parser[] {
  return [
    ...stockParsers(['2001/02/03', '3 February', 'February 13'], false),
    ...stockParsers(['3/2'], dayFirst),
    spokenDate,
    yearFirstDate,
    looseNumericDate(dayFirst),
  ];
}

function dateOf(components: ParsingComponents, mayBeSwapped: boolean): DayRule | undefined {
  const [month, day] = [components.get('month') ?? 0, components.get('day') ?? 0];
  const year = components.isCertain('year') ? (components.get('year') ?? 0) : undefined;
  if (year !== undefined && (year < 1950 || year > 2200)) return undefined;
  const date = dateIfValid(month, day, year)?.day;
  const swapped = mayBeSwapped && dateIfValid(day, month, year)?.day;
  return date && swapped ? eitherOrder(date, swapped) : date;
}

/** Keeps what chrono's own parsers read from the text, and drops what they implied from the reference date. */
export const statedPartsRefiner: Refiner = {
  refine: ({ reference }, results) =>
    results.flatMap((result) => {
      if (result instanceof PhraseResult) return result;
      const { start, end, index, text } = result;
      const when: When = { day: dateOf(start, ALL_DIGITS.test(text)) };
      if (!when.day) return [];
      if (end) when.lastDay = dateOf(end, false);
      if (start.isCertain('hour')) {
        when.start = { minutes: (start.get('hour') ?? 0) * 60 + (start.get('minute') ?? 0), exact: true };
      }
      if (start.isCertain('timezoneOffset')) when.zone = start.get('timezoneOffset') ?? 0;
      const words = text.replace(/^on ?/i, '');
      return new PhraseResult(reference, index + text.length - words.length, words.trimEnd(), when);
    }),
};
