import { DATE_NAMES, MONTH, SHORT_DATE_NAMES, WEEKDAY, WORD_RARITY } from './english';

const everyMatch = (strings: TemplateStringsArray, ...parts: string[]): RegExp =>
  new RegExp(String.raw(strings, ...parts), 'gi');

const DIGIT_LOOK_ALIKES: Record<string, string> = { o: '0', l: '1', i: '1', '|': '1', z: '2', s: '5', q: '9', g: '9' };
const GARBLED_CLOCK =
  /(?<![\w:.'])([\dlIi|SZqg][\dlI|oO]?)(?:([:.])([\dlIoOS]{2}))?( ?(?:[ap](?:m|rn)|[AP]M))?(?![\w'])/g;
const CLOCK = /^(?:(?:1[0-2]|0?[1-9])(?:[:.][0-5]\d)? ?[ap]m|(?:2[0-3]|[01]?\d):[0-5]\d)$/i;
const GARBLED_DAY_NUMBER = everyMatch`(?<=\b${MONTH} )(?:[li]\d|[1-3][ols])(?:th)?\b|\b(?:[li]\d|[1-3][ols])(?:th)?(?= ${MONTH}\b)`;
/** A slashed zero looks like an 8. */
const GARBLED_CENTURY = everyMatch`(?<=\b${MONTH}(?: \d\d?[.,]?)? 2)[8o](?=\d\d\b)`;
const GARBLED_RSVP = /\br(?:5v|[s5][uy])p\b/gi;
const IS_MONTH = new RegExp(`^${MONTH}$`, 'i');
const DATE_BEFORE = new RegExp(String.raw`(?:\d(?:st|nd|rd|th)?(?: of)?|\b${WEEKDAY},?) $`, 'i');
const DATE_AFTER = /^\.? \d{1,2}(?!\d|[:.]\d| ?[ap]m)/i;
const LINK = /((?<!\S)\S*(?:@[a-z]|:\/\/|www\.)\S*)/i;

/** Spaces, commas and dividing bars that are lost or misread in and around dates. */
const SPACING: [RegExp, string][] = [
  [/(?<=\b[a-z]{4,9}|\d(?:st|nd|rd|th))(?=\d\d?(?:st|nd|rd|th))/gi, ' '],
  // A raised "th" looks like a quotation mark.
  [everyMatch`(?<=\b\d\d?)(?:["'*]+h?|[htm])(?= ${MONTH}\b)|(?<=\b${MONTH} \d\d?)["']+h?(?!\d)`, ''],
  [everyMatch`\b(${WEEKDAY}|${MONTH}|at|on|by|to|from|until|today|tomorrow)(?=\d{1,2}(?:\b|[ap]m|st|nd|rd|th))`, '$1 '],
  [everyMatch`\b(${WEEKDAY},?)(?=${MONTH}(?![a-z])|(?<=,)\d)`, '$1 '],
  [everyMatch`\b(\d\d?(?:st|nd|rd|th)?)(${MONTH})(?![a-z])`, '$1 $2'],
  [everyMatch`\b(${MONTH}(?: \d\d?,?)?)(?=20\d\d\b|(?<=\d [a-z]{3})\d\d\b)`, '$1 '],
  [
    everyMatch`(?<=[a-z]{3}day)\.(?= (?:${MONTH} \d|\d\d?(?:st|nd|rd|th)? ${MONTH}\b))|(?<=\b${MONTH} \d\d?)\.(?= 20\d\d\b)`,
    ',',
  ],
  [/(?<=\b\d\d?)(?: : ?|: |;)(?=[0-5]\d ?[ap]m\b)(?!1[0-2])/gi, ':'],
  [/(?<=\b\d\d?)(?:\/ | \/)(?=\d\d?\b(?![:.]\d| ?[ap]m))/g, '/'],
  [
    everyMatch`(?<=\b(?:${MONTH} \d\d?(?:st|nd|rd|th)?|\d\d?(?:st|nd|rd|th)? ${MONTH}|20\d\d)) [1il] (?=\d\d?(?:[:.]\d\d| ?[ap]m| ?-| to ))`,
    ' · ',
  ],
  [/(?<=\d ?(?:[ap]m|[AP]M)|noon) [Il] (?=[$£A-Z\d])/g, ' · '],
  [/(?<=\d ?[AP]M)(?=[ECMP][SD]?T\b)/g, ' '],
];

const toDigits = (text: string): string =>
  text.replace(/[^\d:.]/g, (mark) => DIGIT_LOOK_ALIKES[mark.toLowerCase()] ?? mark);

function repairClock(found: string, hour: string, colon = '', minutes = '', half = ''): string {
  const clock = toDigits(hour + colon + minutes) + half.replace('rn', 'm');
  // Without one true digit, "Sam" and "I am" would be times.
  const isWord = WORD_RARITY.has(found) || !/\d|:|^[lIi][lIoO] ?[ap]|^[qlIS]pm|^qam/.test(found);
  return CLOCK.test(clock) && !isWord ? clock : found;
}

/** A word's outline, in which characters that look alike and doubled letters are the same. */
const shapeOf = (word: string): string =>
  word
    .replace(/rn/g, 'm')
    .replace(/cl/g, 'd')
    .replace(/vv/g, 'w')
    .replace(/[1i]/g, 'l')
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/(?<=..)(.)\1(?=..)/g, '$1');

const withOneDropped = (word: string): string[] => [
  word,
  ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)),
];

/** One letter inside the word is wrong, extra, missing or out of place. Its ends must agree, or Frida would be Friday. */
function isOneSlipFrom(word: string, name: string): boolean {
  if (word[0] !== name[0] || word.at(-1) !== name.at(-1)) return false;
  // Jane and Judy are one slip from June and July, so a short name may differ only by a vowel that looks alike.
  if (name.length < 6) return word.replace(/[eou]/g, 'e') === name.replace(/[eou]/g, 'e');
  const near = new Set(withOneDropped(name));
  return withOneDropped(word).some((variant) => near.has(variant));
}

const NAMES_BY_SHAPE = new Map([...DATE_NAMES, ...SHORT_DATE_NAMES].map((name) => [shapeOf(name), name]));

function repairName(found: string, at: number, text: string): string {
  const word = found.toLowerCase();
  if (WORD_RARITY.has(word)) return found;
  const name = NAMES_BY_SHAPE.get(shapeOf(word)) ?? DATE_NAMES.find((candidate) => isOneSlipFrom(word, candidate));
  if (!name) return found;
  const end = at + found.length;
  const isInDate = DATE_BEFORE.test(text.slice(Math.max(0, at - 12), at)) || DATE_AFTER.test(text.slice(end, end + 9));
  if (IS_MONTH.test(name) && !isInDate) return found;
  return /^[a-z]/.test(found) ? name : name.charAt(0).toUpperCase() + name.slice(1);
}

function repairWords(text: string): string {
  const respaced = (words: string): string =>
    SPACING.reduce((result, [flaw, mend]) => result.replace(flaw, mend), words);
  return respaced(
    respaced(text.replace(GARBLED_CENTURY, '0')).replace(/(?<![\p{L}\d])[a-z015]{3,11}(?![\p{L}\d])/giu, repairName),
  )
    .replace(GARBLED_RSVP, 'RSVP')
    .replace(GARBLED_DAY_NUMBER, toDigits)
    .replace(GARBLED_CLOCK, repairClock);
}

/** Mends misread and mistyped dates and times: "Tuesclay l0:3Oam". Real words, names and links stay as they are. */
export function repairDates(text: string): string {
  const parts = text.split(LINK);
  return parts.map((part, index) => (index % 2 === 0 ? repairWords(part) : part)).join('');
}
