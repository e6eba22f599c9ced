import { pattern, wordsOf } from '../text/patterns';
import { MONTH, TODAY, TOMORROW, TONIGHT, WEEKDAY } from '../words/calendar';
import { FOREIGN_WORDS } from '../words/languages';

const ENGLISH_WORD = pattern`^(?:${WEEKDAY}|${TODAY}|${TOMORROW}|${TONIGHT}|the|at|with|and|to|for|next|\d+[ap]m|pm)$`;
const ENGLISH_MONTH = pattern`^${MONTH}$`;
const OTHER_SCRIPT = /[\u0370-\u1dff\u3040-\ud7ff]/;

/** Whether a sentence is in another language, whose dates and times would be misread as English. */
export function isForeign(sentence: string): boolean {
  const wordsAndNumbers = wordsOf(sentence);
  const smallWords = wordsAndNumbers.filter((word) => FOREIGN_WORDS.has(word)).length;
  if (smallWords < 2 && !OTHER_SCRIPT.test(sentence.toLowerCase())) return false;
  const words = wordsAndNumbers.filter((word) => !/^\d+$/.test(word));
  if (smallWords < 2 && words.filter((word) => OTHER_SCRIPT.test(word)).length * 2 <= words.length) return false;
  // Several languages spell some months as English does.
  return !words.some((word) => ENGLISH_WORD.test(word) || (smallWords < 3 && ENGLISH_MONTH.test(word)));
}
