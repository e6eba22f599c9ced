import { everyMatch, pattern, piece } from '../../text/patterns';
import { MONTH, MONTHS, WEEKDAY } from '../../words/calendar';
import { DIGIT_WORD, numberOf, ORDINAL, TWO_DIGIT_WORD } from '../../words/numbers';
import { eitherOrder, writtenDate } from '../day-rules';
import { type Found, type Parser, phraseParser } from '../phrase-parser';
import type { DayRule, When } from '../when';

export const YEAR = piece`(?:19[4-9]\d|20\d\d)`;

export const HAS_DATE_PART = pattern`\d ?[-/.] ?\d|(?:\b|\d|st|nd|rd|th)${MONTH}(?![a-z])`;

const DAY_NUMBER = piece`\d\d?(?:st|nd|rd|th)?`;
const DAY_AND_MONTH = piece`\b(?:(?<![:.]|\bat )${DAY_NUMBER} ?(?:of )?${MONTH}\.?|${MONTH}\.? ?${DAY_NUMBER})`;
const AFTER_WEEKDAY = pattern`\b${WEEKDAY},? $`;

/** Numbers beside a date that could be taken for its day or year, as in "3 Aug 11.10" and "May 5, 10-11". */
export const TIMES_BESIDE_DATES = everyMatch`
  \t|\b(?=\d)(?:
    \d\d?:\d\d|[13]/[24](?= (?:h|hr|hour)\b)
    |(?<!\d\.|\bon )\d\d?\.\d\d(?!\.?\d|\.,? (?:at )?\d\d?:|(?<=\.(?:0[1-46-9]|1[12]))(?:[.)]| at \d)|(?<=\.(?:0\d|1[012])) \(${WEEKDAY}\))
    |(?<!/|\d[-.]\d+[-.])\d{1,4} ?(?:[ap]\.?m|(?<=12 ?)noon|o'? ?clock|h|hrs?|hours?|min(?:ute)?s?)\b
    |(?<=${DAY_AND_MONTH}(?:, ?| ))(?!${YEAR}\b(?!-\d{4})|(?:1[3-9]|[23]\d)(?:$|[,\t]|\.(?!\d)| at\b| \d\d?:))\d+
    |(?<=(?:\bat|@) )\d\d?(?= ${MONTH}\.? (?:the )?${DAY_NUMBER}\b)
  )`;

function dateOf(month: number, day: number, writtenYear?: string): DayRule | undefined {
  const digits = Number(writtenYear);
  const year = writtenYear ? digits + (digits >= 100 ? 0 : digits > 69 ? 1900 : 2000) : undefined;
  return month >= 1 && month <= 12 && day >= 1 && day <= 31 ? writtenDate(month, day, year) : undefined;
}

function readNamedMonth({ groups: { month = '', day = '', last, year, shortYear } }: Found): When | undefined {
  const on = (number: string): DayRule | undefined =>
    dateOf(MONTHS.lookUp(month) ?? Number(month), numberOf(number), year ?? shortYear);
  const first = on(day);
  if (last && numberOf(last) <= numberOf(day)) return undefined;
  return first && (last ? { day: first, lastDay: on(last) } : { day: first });
}

export const timestampParser = phraseParser(
  piece`
    (?<year>${YEAR})-?(?<month>\d\d)-?(?<day>\d\d)T(?<hour>[01]\d|2[0-3]):?(?<minute>[0-5]\d)(?::?\d\d(?:\.\d+)?)?
    (?<zone>Z|(?<sign>[+-])(?<hours>\d\d):?(?<minutes>\d\d)?)?`,
  (found) => {
    const { hour, minute, zone, sign, hours = 0, minutes = 0 } = found.groups;
    const date = readNamedMonth(found);
    const start = { minutes: Number(hour) * 60 + Number(minute), exact: true };
    const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    return date && { ...date, start, ...(zone && { zone: offset }) };
  },
  /\dT\d/i,
);

const TO_LAST = piece`(?: ?-{1,2} ?|/(?=\w+ [a-z])| (?:to|until|till|through|thru) )(?<last>${DAY_NUMBER})`;
const AND_YEAR = piece`(?:[-/.]|\.? ?,? ?)(?<year>${YEAR})`;

const dayThenMonth = phraseParser(
  piece`
    (?<![\d][/.])(?<day>${DAY_NUMBER})(?:${TO_LAST})?(?:[-/]|- (?![a-z]+\.? \d)| \| |\.? ?(?:of )?)(?<month>${MONTH})
    (?:${AND_YEAR}|[-/ ]?'?(?<shortYear>\d\d)(?! ${MONTH}\b))?`,
  readNamedMonth,
  /\d(?:st|nd|rd|th)?[-/.| ]{0,3}[jfmasond]/i,
);

const monthThenDay = phraseParser(
  piece`(?<month>${MONTH})(?:[-/]|\.? ?(?:the )?)(?<day>${DAY_NUMBER})(?:${TO_LAST}(?! ${MONTH}\b))?(?:${AND_YEAR}|,? '(?<shortYear>\d\d))?`,
  (found) => readNamedMonth(found) ?? readNamedMonth({ ...found, groups: { ...found.groups, last: undefined } }),
  /[a-z][-/. ]{0,2}\d/i,
);

/** "March the third", "June twenty", "the 5th day of May". */
const spokenDate = phraseParser(
  piece`
    (?:(?<month>${MONTH}) (?:the )?(?<day>${ORDINAL}|${TWO_DIGIT_WORD}|${DIGIT_WORD}(?= at\b|$))
    |(?<leadingDay>${ORDINAL}) (?:day )?(?:of )?(?<trailingMonth>${MONTH}))(?:,? (?<year>${YEAR}))?`,
  (found) => {
    const { leadingDay, trailingMonth, day = leadingDay, month = trailingMonth, year } = found.groups;
    return readNamedMonth({ ...found, groups: { day, month, year } });
  },
  pattern`first|second|third|[rfxnhe]th\b|teen|ty\b|day of|\b(?:${DIGIT_WORD}|ten|eleven|twelve)\b`,
);

const yearFirstDate = phraseParser(
  piece`(?<year>${YEAR})(?:[-/.]|,? (?=[a-z]+ \d+[a-z]))(?<month>${MONTH}|\d\d?)[-/. ](?<day>${DAY_NUMBER})`,
  readNamedMonth,
  /\d{4}(?:[-/.]|,? [a-z]+ \d)/i,
);

/** Whether the words around "15-2" or "15.2" show that it is a date. */
function isPlainlyADate({ groups: { mark, left = '', right = '' }, before, after }: Found): boolean {
  const isAfterWeekday = AFTER_WEEKDAY.test(before);
  if (/\b(?:on|dated) $/i.test(before)) return true;
  if (mark === '-') {
    const isSpan = /\bfrom $/i.test(before) ? /^ to \d\d?-\d/i.test(after) : /\bfrom \d\d?-\d\d? to $/i.test(before);
    return isSpan || (isAfterWeekday && /^,? (?:at|@|from) [\d#]/.test(after));
  }
  const isBeforeATime = /^\.?,? (?:at )?#/.test(after);
  if (isAfterWeekday) return isBeforeATime || right.length === 2 || after.startsWith('.');
  if (!after.startsWith('.')) return /^ \([a-z]+day\)/i.test(after);
  return isBeforeATime || (right.length === 2 ? left.length === 2 : /\b(?:by|until) $/.test(before));
}

function numericDate(dayFirst: boolean): Parser {
  return phraseParser(
    piece`(?<!\d[/.])(?<left>\d\d?)(?<mark> / |[-/.])(?<right>\d\d?)(?:\k<mark>(?<year>(?:19|2[01])?\d\d)|(?<=/\d+)-(?<last>\d\d?))?(?![/.:]\d)`,
    (found) => {
      const { left, right, mark = '', year, last } = found.groups;
      if (!year && !mark.includes('/') && !isPlainlyADate(found)) return undefined;
      const [day, month] = dayFirst ? [Number(left), Number(right)] : [Number(right), Number(left)];
      const [date, swapped] = [dateOf(month, day, year), dateOf(day, month, year)];
      if (date && !dayFirst && Number(last) > day) return { day: date, lastDay: dateOf(month, Number(last)) };
      if (date) return { day: swapped ? eitherOrder(date, swapped) : date };
      const couldBeATime = !year && mark === '.' && Number(left) <= 12;
      return swapped && !couldBeATime ? { day: swapped } : undefined;
    },
    /\d ?[-/.] ?\d/,
  );
}

export function writtenDateParsers(dayFirst: boolean): Parser[] {
  return [yearFirstDate, dayThenMonth, monthThenDay, spokenDate, numericDate(dayFirst)];
}
