import { isDated, type When } from '../mentions/when';
import { pattern, piece } from '../patterns';
import type { Wording } from './wording';

const WE_WILL = piece`(?:(?:i|we)(?:'ll| will| can| could|'?m planning to)? )`;
const IT_IS = piece`(?:it|this|that)(?:'s|'ll| is| was| will| has| now| starts| runs)`;
/** "Meet me outside", but not "meet Ana". */
const MEET_THERE = piece`meet(?: you| u| me| us| up)?(?: §)?(?:$| (?:at|in|outside|by|for a(?= §)|there|downstairs))`;
const GET_THERE = piece`(?:be|get) (?:there|here)|come (?:over|round|by)|arriv\w+|see (?:you|u|ya)`;
const STAGE_OF_IT = piece`doors|gates|starts?|kick[ -]?off(?= §| is)|ends|finish(?:es)?(?= §)`;
const REFERS_BACK = pattern`
  ^(?:§ )?${WE_WILL}?(?:${IT_IS}|${MEET_THERE}|at|in|outside|from|${GET_THERE}|${STAGE_OF_IT})\b`;

const SUITS = piece`(?:works|suits|it is|(?:is|sounds|would be) (?:fine|good|great|perfect|ok|better|best))`;
const WE_TAKE = piece`(?:i|we)(?:'ll| will) (?:take|go with)(?: the)?`;
const ACCEPTS_A_TIME = pattern`^§ ${SUITS}\b(?! for (?:the|an?|our) )|^${WE_TAKE} §`;

const ONLY_SCHEDULES = piece`(?:now|on|at|in|been|going|still|due|from|moved|scheduled|booked|only|actually)`;
const NAMES_AFRESH = pattern`^(?:§ )?\w+(?:'s| is) (?!§|${ONLY_SCHEDULES}\b)`;

/** "Half an hour should do it", "estimated duration of call: 2 hours". */
const SAYS_HOW_LONG = pattern`\b(?:duration|enough|plenty|(?:should|will|would|'ll)(?: \w+ly| only)? (?:do|be|need|require|§))`;

/** Whether a clause adds to something named before it, and names nothing new. */
export function refersBack({ body, form }: Wording, whens: When[]): boolean {
  const givesOnlyALength = whens.some(({ lengthMin }) => lengthMin) && !whens.some(isDated);
  return (
    (REFERS_BACK.test(body) && (form !== 'statement' || !NAMES_AFRESH.test(body))) ||
    ACCEPTS_A_TIME.test(body) ||
    (givesOnlyALength && form !== 'command' && SAYS_HOW_LONG.test(body))
  );
}
