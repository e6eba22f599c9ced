import { anyOf, pattern } from '../patterns';
import { MONTH, TODAY, TOMORROW, TONIGHT, WEEKDAY } from '../words/calendar';
import { namesEvent } from '../words/events';
import { DETERMINER, SUBJECT } from '../words/grammar';
import { HOUR_WORD } from '../words/numbers';

const FULL_SENTENCE = pattern`^(?:${DETERMINER}|${SUBJECT}|thanks?|if|in|as|however|but|although|when|while|for|with),? [^;]*[.!]$`;
const CALLS_FOR_ACTION = pattern`\b${anyOf`
  please, pls, kindly, (can|could|would) you, needs?, must, should, (have|got) to, gotta, remind, remember, forget, bring,
  pack, wear, cancel\w*, off, can'?t, unable`}\b`;
const MAY_GIVE_A_TIME = pattern`
  \d|\b(?:${WEEKDAY}s?|${MONTH}|${TODAY}|${TOMORROW}|${TONIGHT}|(?:at|by|half|past|from) ${HOUR_WORD}|noon|mid(?:day|night)
  |morning|afternoon|evening|(?:minute|hour|day|week|weekend|month)s?|christmas|easter|halloween|thanksgiving)\b`;
const MIN_SKIMMED_CHARS = 70;

/** A full sentence that asks for nothing and calls nothing off. */
export function isNarrative(sentence: string): boolean {
  return FULL_SENTENCE.test(sentence) && !CALLS_FOR_ACTION.test(sentence);
}

/** Most sentences of a long letter are narrative with no time or occasion in them, and need no closer reading. */
export function canBeSkimmed(sentence: string): boolean {
  return (
    sentence.length >= MIN_SKIMMED_CHARS &&
    isNarrative(sentence) &&
    !MAY_GIVE_A_TIME.test(sentence) &&
    !namesEvent(sentence)
  );
}
