import { everyMatch, piece } from '../patterns';
import { MONTH, WEEKDAY } from '../words/calendar';
import { FOLLOWS_A_TIME } from '../words/grammar';
import {
  AFTER_MODAL,
  AFTER_SAT,
  AFTER_SUN,
  MEASURE,
  NUMBER_LABEL,
  RANKED,
  SERIAL_LABEL,
  STREET,
} from '../words/look-alikes';

export const LINK = piece`\b(?:https?://|www\.)[^\s<>"]*[^\s<>".,;:!?)\]]`;

const NO_CLOCK_FOLLOWS = piece`(?![:/]?\d|\.\d|(?: ?- ?[\d:.]{1,5})? ?[ap]\.?m\b| ?hrs\b)`;
const QUOTED_TITLE = (quote: string): string =>
  piece`(?:(?<=\w:? )|^(?=.{3,52}${quote} \S))${quote}(?![^${quote}]{0,50}\d(?: ?[ap]m|:\d\d))\w[^${quote}]{0,50}${quote}(?!\w)`;

/** Things that look like dates or times and are not. */
const LOOK_ALIKES = {
  link: everyMatch`${LINK}|(?<![\w.+-])[\w.+-]{1,64}@[a-z][\w-]*\.[\w.]+|(?<![\w.-])[\w.-]{1,64}\.(?:com|org|net|pdf|docx?|xlsx?|pptx?|jpe?g|png)\b\S*`,
  quotedTitle: everyMatch`${QUOTED_TITLE('"')}|${QUOTED_TITLE("'")}`,
  weekdayWord: everyMatch`
    \bsun(?=[ -]${AFTER_SUN}\b)|\bsat(?=[ -]${AFTER_SAT}\b)|\b(?:the|some|much|full) sun\b(?! \d)
    |\b(?:i|we|he|she|they|was|just) sat\b|\bmay(?= ${AFTER_MODAL}\b)|\b${WEEKDAY}(?= (?:street|road|lane|avenue)\b(?! [a-z]{4}))|\bc'mon\b|\b(?:mrs?|ms|tgi)\.? ${WEEKDAY}s?\b(?! (?:at )?\d)`,
};

const NUMERIC_LOOK_ALIKES = {
  phone: everyMatch`
    (?<![\w:.])\+\d[\d ()-]{7,16}\d|\(\d{2,5}\) ?\d{3,4}[ -]?\d{3,4}\b|\b(?:1-)?\d{3}[-./ ]\d{3}[-. ]\d{4}\b
    |\b0\d{2,4}[ -]\d{3,4} ?\d{3,4}\b|\b\d{3} \d{3,4} \d{3,4}\b|\b(?!\d[0-5][05]-1\d[0-5][05])\d{3}-\d{4}\b|\b[a-z]{1,2}\.?\d+(?:-\d\d)?-\d{3,}\b|\b\d{1,5}(?:-\d{1,5}){3,8}\b|\b\d{1,3}(?:\.\d{1,3}){3}\b`,
  price: everyMatch`(?:[$£€₹¥#]|\b(?:rs|inr|usd|no)\.? ?)\d(?:[\d,.]{0,12}\d)?(?:-\d+)?${NO_CLOCK_FOLLOWS}|\b\d[\d.]{0,6} ?[%°€]`,
  labelled: everyMatch`
    \b(?<!(?:next|this|every|last|half) )${NUMBER_LABEL}[.:]? ?\d{1,6}(?:\.\d{1,2}){0,2}(?:(?:-|/| & | and )\d{1,3})?\b
    ${NO_CLOCK_FOLLOWS}(?<!\d/\d+|[a-z] \d\d?\.[0-5][05])(?! ${MONTH}\b(?! \d\d?\b(?![:.]\d)))
    |\b(?:room|rm|sections?|clause|chapter|version|exercise|figure|item|rule|v) ?\d\d?\.\d\d?\b
    |^(?:day|week|wk|round|rd|game|session|lesson) \d\d?(?=[:,]? (?![ap]m))|\b(?:years?|grades?|size|flat|unit|apartment|no\.|scored?|rated) \d\d?/\d\d?\b
    |\b${SERIAL_LABEL}:? (?:(?!at|by|on)[a-z]{2} ?)?\d{3,}\b${NO_CLOCK_FOLLOWS}`,
  measured: everyMatch`(?<![\w:./]|\b(?:at|${MONTH}) )\d{1,4}(?:[-/.]\d{1,3})?(?:[ -]?${MEASURE}(?![\w'/])(?<![/.]\d+ off)|"(?= \w))`,
  fraction: everyMatch`(?<=\b(?:an?|and|buy|get|add|of|need|about|only|x|\d) )(?:1/[2348]|2/3|3/[48]|[57]/8|\d\d?/16)(?= (?!${FOLLOWS_A_TIME}\b|h\b|hour|hr)[a-z])`,
  listNumber: everyMatch`(?<= )[2-9](?=\) )(?<!\([^)]{0,80})`,
  ranked: everyMatch`\b\d\d?(?:st|nd|rd|th)(?=[ -]${RANKED}\b)`,
  idiom: everyMatch`\b(?:24/7|7-eleven|1[-:/]1|1-2-1|(?:1|one)[ -](?:on|to)[ -](?:1|one)|1/2 (?:day|term|a|of))(?![\w/:]|[.-]\d)(?<!(?:on|by|due) 1/1)`,
  address: new RegExp(
    piece`(?<![\w:./-])\d{1,5}(?:/\d+)?(?= (?:[A-Z][a-z]+ ){1,2}${STREET}\b)|\b\d+(?:st|nd|rd|th)(?= ${STREET}\b(?!\.? [A-Z]))`,
    'g',
  ),
};

const DATE_BEFORE = new RegExp(`(?<!\\d(?:st|nd|rd|th)? )\\b${MONTH}\\.? $`, 'i');
const DATE_AFTER = new RegExp(`^ (?:${MONTH}|${WEEKDAY}) (?!${STREET}\\b)`, 'i');

const blank = (found: string): string => '_'.repeat(found.length);

/** Overwrites look-alikes with underscores, keeping every offset. */
export function hideLookAlikes(sentence: string): string {
  const text = Object.values(LOOK_ALIKES).reduce((rest, lookAlike) => rest.replace(lookAlike, blank), sentence);
  if (!/\d|\bone\b/i.test(text)) return text;
  const { address, ...others } = NUMERIC_LOOK_ALIKES;
  return Object.values(others)
    .reduce((rest, lookAlike) => rest.replace(lookAlike, blank), text)
    .replace(address, (number: string, index: number) => {
      const isDate = DATE_BEFORE.test(text.slice(0, index)) || DATE_AFTER.test(text.slice(index + number.length));
      return isDate ? number : blank(number);
    });
}
