import { WORD_RARITY } from './english';

// Costs are in natural logarithms: a spelling that costs 2 more must look e² times as likely to win.
const WORD_COST = 1;
const RARITY_COST = 0.4;
const UNKNOWN_COST = 3;
const UNKNOWN_LETTER_COST = 0.1;
const ODDITY_COST = 2;
/** An unknown word of more letters than this is mostly several words that lost their spaces. */
const LONG_NAME = 11;
const GLUED_LETTER_COST = 0.4;

const CLOCK = String.raw`(?:(?:1[0-2]|0?[1-9])(?:[:.][0-5]\d)?[ap]\.?m|(?:2[0-3]|[01]?\d):[0-5]\d)`;
const ORDINAL = String.raw`(?:[23]?1st|2?2nd|2?3rd|1\dth|[23]0th|2?[4-9]th)`;
const AMOUNT = String.raw`[$£€#]?\d+(?:,\d{3})*(?:\.\d\d)?%?`;
const NUMBER = new RegExp(String.raw`^(?:${CLOCK}|${ORDINAL}|${AMOUNT}|\d\d?\.\d\d?\.\d{2,4})$`, 'i');
const NUMBER_START = /^[$£€#]?[\d:.,]*(?:\d(?:[ap]\.?m?|st?|nd?|rd?|th?|%))?$/i;
/** A seat, a gate or a year group: 23A, B12. */
const CODE = /^(?:[A-Z]\d{1,3}|\d{1,3}[A-Z])$/;
const SMALL_HOURS = /^[1-3lI](?:[:.]\d\d)?am$/;
/** "llam", "Spm": mended later, so they need not turn into words here. */
const CLOCK_IN_LETTERS = /^(?:[1lIi][lIoO1][ap]m|qam|[qS]pm)$/;
const ABBREVIATION = /^(?:w\/[bce]?|[ap]\.m|o'c?l?o?c?k?)\W?$/i;
const SLASHED_DATE = /^[1-3]?\d\/[1-3]?\d$/;
const OUTER_PUNCTUATION = /^[("']+|[)"'.,:;!?]+$/g;
const CONTRACTION = /'(?:s|re?|ve?|ll?|d|m|t)$/i;
const USUAL_CASE = /^(?:[A-Z]?[^A-Z]*|[^a-z]*)$/;

const beginnings = new Set<string>();
for (const word of WORD_RARITY.keys()) {
  for (let length = 1; length <= word.length; length++) beginnings.add(word.slice(0, length));
}

function partCost(part: string, finished: boolean): number {
  if (SMALL_HOURS.test(part)) return UNKNOWN_COST;
  if (CLOCK_IN_LETTERS.test(part)) return WORD_COST;
  if (part === '' || (finished ? NUMBER : NUMBER_START).test(part)) return 0;
  const word = part.replace(CONTRACTION, '');
  const caseCost = USUAL_CASE.test(word) ? 0 : ODDITY_COST * (word.match(/[a-z][A-Z]/g)?.length ?? 1);
  if (!finished && beginnings.has(word.toLowerCase())) return caseCost;
  const rarity = WORD_RARITY.get(word.toLowerCase());
  if (rarity !== undefined) return caseCost + RARITY_COST * rarity;
  if (CODE.test(word)) return ODDITY_COST;
  if (word.length === 1) return /\w/.test(word) ? UNKNOWN_COST : WORD_COST;
  const mayBeName = /^\p{Lu}\p{L}+$/u.test(word);
  const gluedLetters = /[.@]/.test(word) ? 0 : Math.max(0, word.length - LONG_NAME);
  const lengthCost = UNKNOWN_LETTER_COST * word.length + GLUED_LETTER_COST * gluedLetters;
  return caseCost + UNKNOWN_COST + lengthCost + (mayBeName ? 0 : ODDITY_COST);
}

export const isStrange = (word: string): boolean => wordCost(word, true) >= WORD_COST + UNKNOWN_COST;
export const isGlued = (word: string): boolean => /^[\p{L},]{13}/u.test(word) && isStrange(word);

/** How unlike English, a time or a date a run of characters is. An unfinished one is judged by what it may become. */
export function wordCost(word: string, finished: boolean): number {
  if (word === '') return 0;
  if (finished && /^[.,:;!?'"]+$/.test(word)) return WORD_COST + ODDITY_COST;
  // A handwritten slash is mostly read as a 1.
  if (finished && SLASHED_DATE.test(word)) return -WORD_COST;
  if (ABBREVIATION.test(word)) return WORD_COST;
  const parts = word.replace(OUTER_PUNCTUATION, '').split(/[-/]/);
  const costs = parts.map((part, index) => partCost(part, finished || index < parts.length - 1));
  return costs.reduce((sum, cost) => sum + cost, WORD_COST);
}
