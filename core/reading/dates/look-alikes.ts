import { LINK } from '../../model/text';
import { everyMatch, piece } from '../text/patterns';
import { MONTH, WEEKDAY } from '../words/calendar';
import { FOLLOWS_A_TIME } from '../words/grammar';
import * as WORDS from '../words/look-alikes';

const NO_CLOCK_FOLLOWS = piece`(?![:/]?\d|\.\d|(?: ?- ?[\d:.]{1,5})? ?[ap]\.?m\b| ?hrs\b)`;
const QUOTED_TITLE = (quote: string): string =>
  piece`(?:(?<=\w:? )|^(?=.{3,52}${quote} \S))${quote}(?![^${quote}]{0,50}\d(?: ?[ap]m|:\d\d))\w[^${quote}]{0,50}${quote}(?!\w)`;

export const MAIL_ADDRESS = piece`(?<![\w.+-])[\w.+-]{1,64}@[a-z][\w-]*\.[\w.]+`;
const SITE_OR_FILE = piece`(?<![\w.-])[\w.-]{1,64}\.(?:com|org|net|pdf|docx?|xlsx?|pptx?|jpe?g|png)\b\S*`;
const WEEKDAY_STREET = piece`\b${WEEKDAY}(?= (?:street|road|lane|avenue)\b(?! [a-z]{4}))`;
const WEEKDAY_SURNAME = piece`\b(?:mrs?|ms|tgi)\.? ${WEEKDAY}s?\b(?! (?:at )?\d)`;

/** Things that look like dates or times and are not. */
const LOOK_ALIKES = {
  link: everyMatch`${LINK}|${MAIL_ADDRESS}|${SITE_OR_FILE}`,
  quotedTitle: everyMatch`${QUOTED_TITLE('"')}|${QUOTED_TITLE("'")}`,
  weekdayWord: everyMatch`
    \bsun(?=[ -]${WORDS.AFTER_SUN}\b)|\bsat(?=[ -]${WORDS.AFTER_SAT}\b)|\b(?:the|some|much|full|there's|of|no) sun\b(?! \d)
    |\b(?:i|we|he|she|they|was|just) sat\b|\bmay(?= ${WORDS.AFTER_MODAL}\b)|${WEEKDAY_STREET}|\bc'mon\b|${WEEKDAY_SURNAME}`,
};

const INTERNATIONAL_PHONE = piece`(?<![\w:.])\+\d[\d ()-]{7,16}\d`;
const PHONE_WITH_BRACKETS = piece`\(\d{2,5}\) ?\d{3,4}[ -]?\d{3,4}\b`;
const AMERICAN_PHONE = piece`\b(?:1-)?\d{3}[-./ ]\d{3}[-. ]\d{4}\b`;
const PHONE_WITH_ZERO = piece`\b0\d{2,4}[ -]\d{3,4} ?\d{3,4}\b`;
const SPACED_PHONE = piece`\b(?:\d{3} \d{3,4}|\d{2,5} \d{3}) \d{3,4}\b`;
/** "555-0142", but not the hours "930-1130". */
const LOCAL_PHONE = piece`\b(?!\d[0-5][05]-1\d[0-5][05])\d{3}-\d{4}\b`;
const EXTENSION = piece`\b[1-9]-\d{4}\b(?<![03]0|[14]5)`;
const REFERENCE_CODE = piece`\b[a-z]{1,2}\.?\d+(?:-\d\d)?-\d{3,}\b`;
const DASHED_NUMBERS = piece`\b\d{1,5}(?:-\d{1,5}){3,8}\b|\b(?:policy|account|code|ref|case|claim):? \d{1,5}-\d{1,5}-\d+`;
const DOTTED_NUMBERS = piece`\b\d{1,3}(?:\.\d{1,3}){3}\b`;
/** The "Week 3" that opens a row. */
const NUMBERED_ROW = piece`^(?:day|week|wk|round|rd|game|session|lesson) \d\d?(?=[:,]? (?![ap]m))|^\d\d?(?=\s\d\d?[-/.]\d\d?[-/.]\d)`;
/** "Year 5/6". */
const LABELLED_PAIR = piece`\b(?:y(?:ea)?rs?|grades?|layers?|levels?|size|flat|unit|apartment|no\.|scored?|rated) \d\d?/\d\d?\b`;
const COMMON_FRACTION = piece`(?:1/[2348]|2/3|3/[48]|[57]/8|\d\d?/16)`;
const AFTER_A_QUANTITY_WORD = piece`(?<=\b(?:an?|and|buy|get|add|of|need|about|only|x|\d) )`;
const ONE_TO_ONE = piece`1[-:/]1|1-2-1|(?:1|one)[ -](?:on|to)[ -](?:1|one)`;
/** "Mill", "N. Main" or "SW 28th", with the space after it. */
const STREET_NAME = piece`(?:(?:[NS][EW]?|[EW])\.? )?(?:(?:[A-Z][a-z]+|\d{1,3}(?:st|nd|rd|th)) ){1,2}`;

const NUMERIC_LOOK_ALIKES = {
  phone: everyMatch`
    ${INTERNATIONAL_PHONE}|${PHONE_WITH_BRACKETS}|${AMERICAN_PHONE}
    |${PHONE_WITH_ZERO}|${SPACED_PHONE}|${LOCAL_PHONE}|${EXTENSION}|${REFERENCE_CODE}|${DASHED_NUMBERS}|${DOTTED_NUMBERS}`,
  price: everyMatch`(?:[$£€₹¥#]|\b(?:rs|inr|usd|no)\.? ?)\d(?:[\d,.]{0,12}\d)?(?:-\d+)?${NO_CLOCK_FOLLOWS}|\b\d[\d.]{0,6} ?[%°€]`,
  labelled: everyMatch`
    \b(?<!(?:next|this|every|last|half) )${WORDS.NUMBER_LABEL}[.:]? ?\d{1,6}(?:\.\d{1,2}){0,2}(?:(?:-|/| & | and )\d{1,3})?\b
    ${NO_CLOCK_FOLLOWS}(?<!\d/\d+|[a-z] \d\d?\.[0-5][05])(?! ${MONTH}\b(?! \d\d?\b(?![:.]\d)))
    |\b(?:room|rm|sections?|clause|chapter|version|exercise|figure|item|rule|v) ?\d\d?\.\d\d?\b
    |${NUMBERED_ROW}|${LABELLED_PAIR}
    |\b${WORDS.SERIAL_LABEL}:? (?:(?!at|by|on)[a-z]{2} ?)?\d{3,}\b${NO_CLOCK_FOLLOWS}`,
  measured: everyMatch`(?=\d)(?<![\w:./]|\b(?:at|${MONTH}) )\d{1,4}(?:[-/.]\d{1,3})?(?:[ -]?${WORDS.MEASURE}(?![\w'/])(?<![/.]\d+ off)|"(?= \w))`,
  fraction: everyMatch`(?=\d\d?/)${AFTER_A_QUANTITY_WORD}${COMMON_FRACTION}(?= (?!${FOLLOWS_A_TIME}\b|h\b|hour|hr)[a-z])`,
  verse: everyMatch`\b${WORDS.SCRIPTURE} \d\d?:\d[1-46-9]\b(?! ?[ap]\.?m)`,
  nameBeforeADate: everyMatch`(?<=\b(?:with|call|see|meet) )${MONTH}(?= \d\d?/\d)`,
  logStamp: everyMatch`\b\d\d:\d\d:(?!00)\d\d(?=\))`,
  listNumber: everyMatch`(?<= )[2-9](?=\) )(?<!\([^)]{0,80})`,
  ranked: everyMatch`\b\d\d?(?:st|nd|rd|th)(?=[ -]${WORDS.RANKED}\b)(?! annual(?<=(?<!\d\w* )\b${MONTH}\.? \w+ annual))`,
  idiom: everyMatch`\b(?:24/7|7-eleven|${ONE_TO_ONE}|1/2 (?:day|term|a|of))(?![\w/:]|[.-]\d)(?<!(?:on|by|due) 1/1)`,
};
const HOUSE_NUMBER = piece`(?<![\w:./-])\d{1,5}(?:/\d+)?(?= ${STREET_NAME}${WORDS.STREET}\b)`;
const ADDRESS = new RegExp(piece`${HOUSE_NUMBER}|\b\d+(?:st|nd|rd|th)(?= ${WORDS.STREET}\b(?!\.? [A-Z]))`, 'g');

const DATE_BEFORE = new RegExp(`(?<!\\d(?:st|nd|rd|th)? )\\b${MONTH}\\.? $`, 'i');
const DATE_AFTER = new RegExp(`^ (?:${MONTH}|${WEEKDAY}) (?!${WORDS.STREET}\\b)`, 'i');

const blank = (found: string): string => '_'.repeat(found.length);

/** Without its hint, a look-alike's pattern is neither compiled nor run. */
const HINTS: Partial<Record<string, RegExp>> = {
  link: /\w[.@:][\w/]{2}/,
  quotedTitle: /(?:^| )["']/,
  weekdayWord: /\b(?:sun|sat|may|c'mon)\b|(?:mrs?|ms|tgi)\.? [mtwfs]|street|road|lane|avenue/i,
  phone: /\d{3}|\d[-.]\d+[-.]\d/,
  fraction: /\d\/\d/,
  verse: /:\d[1-46-9]/,
  nameBeforeADate: /\d\/\d/,
  logStamp: /:\d\d\)/,
  listNumber: /\d\) /,
  ranked: /\d(?:st|nd|rd|th)[ -]/i,
};

function hide(text: string, [name, lookAlike]: [string, RegExp]): string {
  return HINTS[name]?.test(text) === false ? text : text.replace(lookAlike, blank);
}

/** Overwrites look-alikes with underscores, keeping every offset. */
export function hideLookAlikes(sentence: string): string {
  const text = Object.entries(LOOK_ALIKES).reduce(hide, sentence);
  if (!/\d|\bone\b/i.test(text)) return text;
  return Object.entries(NUMERIC_LOOK_ALIKES)
    .reduce(hide, text)
    .replace(ADDRESS, (number: string, index: number) => {
      const isDate = DATE_BEFORE.test(text.slice(0, index)) || DATE_AFTER.test(text.slice(index + number.length));
      return isDate ? number : blank(number);
    });
}
