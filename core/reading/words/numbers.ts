import { anyOf, piece } from '../text/patterns';

const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const TENS = { twenty: 20, thirty: 30, forty: 40, fourty: 40, fifty: 50, sixty: 60, seventy: 70, ninety: 90 };

const VALUES = new Map<string, number>([
  ...[CARDINALS, ORDINALS].flatMap((words) => words.map((word, index) => [word, index + 1] as const)),
  ...Object.entries({ ...TENS, thirtieth: 30 }),
]);

const firstOf = (words: string[], count?: number): string => anyOf`${words.slice(0, count).join(', ')}`;

export const DIGIT_WORD = firstOf(CARDINALS, 9);
export const HOUR_WORD = firstOf(CARDINALS, 12);
export const TWO_DIGIT_WORD = piece`(?:${firstOf(Object.keys(TENS))}(?:[ -]?${DIGIT_WORD}\b)?|${firstOf(CARDINALS.slice(9))})`;
export const NUMBER = piece`(?:\d{1,3}|${TWO_DIGIT_WORD}|${DIGIT_WORD})`;
export const ORDINAL = piece`(?:\d{1,2}(?:st|nd|rd|th)|(?:twenty|thirty)[ -]${firstOf(ORDINALS, 9)}|thirtieth|${firstOf(ORDINALS)})`;

/** The value of digits, or of number words below a hundred: "21st", "forty five", "twenty-first". */
export function numberOf(text: string): number {
  if (/^[\d.]/.test(text)) return parseFloat(text);
  const words = text.toLowerCase().split(/[ -]|(?<=ty)\B/);
  return words.reduce((sum, word) => sum + (VALUES.get(word) ?? 0), 0);
}
