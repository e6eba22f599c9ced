import { anyOf, pattern, piece } from '../../text/patterns';
import { ROUGHLY } from '../../words/calendar';
import { isEventWord } from '../../words/events';
import { FOLLOWS_A_TIME } from '../../words/grammar';
import { MEASURE, MONEY_WORD } from '../../words/look-alikes';
import { type Found, FOUND_DAY } from '../phrase-parser';
import type { ClockFace } from './clock-face';

/** A number, or a range of two, that has no am, pm or colon to show that it is a time. */
export type BareNumber = Found & ClockFace & { isRange: boolean };

const TIME_CUE = anyOf`
  by, from, b4, (?<=(start|meet|come|there|until|to|\)) )about, runs, ok(ay)?, before, after, around, ard, approx(imately)?, un?till?, till?, arrive, ko, kick[ -]?off, starts?,
  starting, time:?, say, make (it|that), (how|what) about, (can|could)( we| you| i)?( only)? do, let'?s do,
  actually( no)?, sorry( no)?, no wait, or no, i meant?, rather than, instead of, not,
  (moved?|pushed|push|changed?|switched|bumped|rescheduled|shifted)( \w+){0,3} to`;

export const ENDS_THERE = pattern`^(?:$|[,.;!?)\t]|: | [^a-z\d_]| _\)| (?!of\b)${FOLLOWS_A_TIME}\b)`;
export const LOOKS_LIKE_A_YEAR = /^(?:19|20)\d\d$/;

const AFTER_AT = pattern`(?:\bat|(?<!\t)@) ?(?:${ROUGHLY} |~)?$`;
const AFTER_CUE = pattern`(?:\b${TIME_CUE} |~|\(was )$`;
const AFTER_FOR = pattern`\b${anyOf`
  alarm, reminder, it, set, scheduled, there, here, come, over, round, ready, taxi, aim, mine, ours,
  be (at|in) (the )?\w+`} for $`;
const AFTER_DAY = pattern`${FOUND_DAY}(?:,|:| -)? (?:${ROUGHLY} )?$`;
const BEFORE_DAY = pattern`^ (?:on |o[nf] the )?${FOUND_DAY}`;

const COUNTED_WORD = piece`(?:${MEASURE}|of|more|different|other|days?|weeks?|months?|years?|times|places|locations|point|stage)`;
const COUNTS_SOMETHING = pattern`^(?:[-/']\w|\.\d| ${COUNTED_WORD}\b)`;

const INSIDE_A_NUMBER = pattern`(?:\d[:.,/]|\w-|\b(?:code|pin|number|password|ref|id) is |[a-z]\(|one by )$`;
const AFTER_MONEY_OR_SCORE = pattern`\b${MONEY_WORD}:? (?:[a-z']+ ){0,2}$|\b(?:won|lost|drew|beat \w+|scored?|win) $`;
const AFTER_OVEN = pattern`\b(?:bake|roast|oven|preheat|cook)\b`;
const NUMBERED = /class|lesson|session|lecture|exam|test|quiz|game|match|race|order|item|table|tutorial|payment/;
const OPENS_AN_ANSWER = /(?:^|[,.!] |^yes )$/i;
const IS_OFFERED = pattern`^(?:\?| (?:works|is (?:fine|good|better)|it is|then|please)\b)`;

/** "1330 Crew call", "Friday 930". */
function isClockWithNoColon({ text, before, after, minutes }: BareNumber, isBesideDay: boolean): boolean {
  const opensLine = before === '' && text.length === 4 && /^(?:\t| - |: | [A-Z])/.test(after);
  if (opensLine && minutes % 15 === 0) return true;
  const followsADay = before.lastIndexOf(FOUND_DAY) > before.lastIndexOf('@') && ENDS_THERE.test(after);
  return (isBesideDay || (followsADay && text.endsWith('30'))) && minutes % 5 === 0 && !LOOKS_LIKE_A_YEAR.test(text);
}

/** Whether the words around a bare number make it a time. */
export function readsAsTime(number: BareNumber): boolean {
  const { text, before, after, minutes, isRange } = number;
  if (COUNTS_SOMETHING.test(after) || INSIDE_A_NUMBER.test(before)) return false;
  if (AFTER_AT.test(before)) return !(/^\d{3}$/.test(text) && AFTER_OVEN.test(before));
  const [endsThere, isBesideDay] = [ENDS_THERE.test(after), BEFORE_DAY.test(after) || AFTER_DAY.test(before)];
  if (AFTER_CUE.test(before) && (isRange || endsThere) && !LOOKS_LIKE_A_YEAR.test(text)) return true;
  if (AFTER_MONEY_OR_SCORE.test(before)) return /between $/i.test(before);
  if (number.clarity === 'probable') return true;
  if (isRange) return isBesideDay || /^$|between $/i.test(before) || endsThere;
  if (/^\d{3,4}$/.test(text)) return isClockWithNoColon(number, isBesideDay);
  if (minutes > 12 * 60 || minutes === 0) return false;
  // "Friday one", but not "the Friday one" or "get one tomorrow".
  if (/^one$/i.test(text)) return AFTER_DAY.test(before) && endsThere && !/\bthe \W+$/i.test(before);
  // "Alarm for 6", but not "pizza for 6".
  const isBeingSet = /\b(?:put|set|schedule|pencil)\b/i.test(before) && !/\bat \w|\d/.test(after);
  if (/\bfor $/i.test(before)) return endsThere && (isBeingSet || AFTER_FOR.test(before));
  if (isBesideDay) return endsThere || !/^ \w+s\b/.test(after);
  // "Parkrun 9" as a whole note, and "8 works" as an answer.
  const [, occasion = ''] = /^(?:\w+ )?(\w+)(?: w(?:ith|\/)? \w+)? $/.exec(before.toLowerCase()) ?? [];
  return (
    (endsThere && isEventWord(occasion) && !NUMBERED.test(occasion)) ||
    (OPENS_AN_ANSWER.test(before) && IS_OFFERED.test(after))
  );
}
