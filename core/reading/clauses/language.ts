import { pattern, wordsOf } from '../patterns';
import { MONTH, TODAY, TOMORROW, TONIGHT, WEEKDAY } from '../words/calendar';
import { FOREIGN_WORDS } from '../words/grammar';

const ENGLISH = pattern`\b(?:${WEEKDAY}|${MONTH}|${TODAY}|${TOMORROW}|${TONIGHT}|the|at|with|and|to|for|next)\b|\d ?[ap]m\b`;
const OTHER_SCRIPT = /[\u0370-\u1dff\u3040-\ud7ff]/;

/** Whether a sentence is in another language, whose dates and times would be misread as English. */
export function isForeign(sentence: string): boolean {
  if (ENGLISH.test(sentence)) return false;
  const words = wordsOf(sentence).filter((word) => !/^\d+$/.test(word));
  const inOtherScript = words.filter((word) => OTHER_SCRIPT.test(word)).length;
  return inOtherScript * 2 > words.length || words.filter((word) => FOREIGN_WORDS.has(word)).length >= 2;
}
