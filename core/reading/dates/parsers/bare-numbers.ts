import { type Case, firstAnswer } from '../../text/first-answer';
import { anyOf, pattern, piece } from '../../text/patterns';
import { ROUGHLY } from '../../words/calendar';
import { endsWithEvent, isEventWord } from '../../words/events';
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

const AFTER_AT = pattern`(?:\bat|@) ?(?:${ROUGHLY} |~)?$`;
const AFTER_CUE = pattern`(?:\b${TIME_CUE} |~|\(was )$`;
const AFTER_FOR = pattern`\b${anyOf`
  alarm, reminder, it, set, scheduled, there, here, come, over, round, ready, taxi, aim, mine, ours,
  be (at|in) (the )?\w+`} for $`;
const AFTER_DAY = pattern`${FOUND_DAY}(?:,|:| -)? (?:${ROUGHLY} )?$`;
const BEFORE_DAY = pattern`^ (?:on |o[nf] the )?${FOUND_DAY}`;

const COUNTED_WORD = piece`(?:${MEASURE}|of|more|different|other|days?|weeks?|months?|years?|times|places|locations|point|stage)`;
const COUNTS_SOMETHING = pattern`^(?:[-/']\w|\.\d| ${COUNTED_WORD}\b)`;

const INSIDE_A_NUMBER = pattern`(?:\d[:.,/]|\w-|\b(?:code|pin|number|password|ref|id) is )$`;
const AFTER_MONEY_OR_SCORE = pattern`\b${MONEY_WORD}:? (?:[a-z']+ ){0,2}$|\b(?:won|lost|drew|beat \w+|scored?|win) $`;
const AFTER_OVEN = pattern`\b(?:bake|roast|oven|preheat|cook)\b`;
const AFTER_A_TIMED_THING = pattern`\d(?:[:.]\d\d|[ap]m) .*(?:[,;]| /| then) $`;
const AFTER_A_SHORT_NAME = pattern`(?:^|[,;:+/] |then )(?!buy|get|order|need|bring)(?:[^\s\d,;]+ |1:1 ){1,3}[a-z]{2,} $`;
const ENDS_AN_ENTRY = pattern`^(?:$|[,;] [a-z]| [+/] | then )`;
const LISTS_TIMED_THINGS = pattern`\d(?:[ap]m)?(?: [a-z ]+)?(?:[,;]| [+/]| then) .{0,80}[a-z] (?:at )?\d`;
const IS_OFFERED = pattern`^(?:\?| (?:works|is (?:fine|good|better)|it is|then|please)\b)`;

const MAX_NOTE_CHARS = 40;

const isBesideDay = ({ before, after }: Found): boolean => BEFORE_DAY.test(after) || AFTER_DAY.test(before);

const CASES: Case<BareNumber, boolean>[] = [
  function countsOrCodes({ before, after }) {
    if (COUNTS_SOMETHING.test(after) || INSIDE_A_NUMBER.test(before)) return false;
  },
  function afterAt({ text, before }) {
    if (AFTER_AT.test(before)) return !(/^\d{3}$/.test(text) && AFTER_OVEN.test(before));
  },
  function afterAnotherCue({ text, before, after, isRange }) {
    if (AFTER_CUE.test(before) && (isRange || ENDS_THERE.test(after)) && !LOOKS_LIKE_A_YEAR.test(text)) return true;
  },
  // "Five Tuesday evenings".
  function countsDays({ text, after, sentence }) {
    if (after.startsWith(` ${FOUND_DAY}`) && /^[a-z]+$/i.test(text) && sentence.length > MAX_NOTE_CHARS) return false;
  },
  function moneyOrScore({ before }) {
    if (AFTER_MONEY_OR_SCORE.test(before)) return /between $/i.test(before);
  },
  function hourAndMinutes({ clarity }) {
    if (clarity === 'probable') return true;
  },
  function range(number) {
    const { before, after, isRange } = number;
    if (isRange) return isBesideDay(number) || /^$|between $/i.test(before) || ENDS_THERE.test(after);
  },
  // "1330 Crew call", "Friday 930".
  function withNoColon(number) {
    const { text, before, after, minutes } = number;
    if (!/^\d{3,4}$/.test(text)) return undefined;
    const opensLine = before === '' && text.length === 4 && /^(?:\t| - |: | [A-Z])/.test(after);
    const followsADay =
      before.lastIndexOf(FOUND_DAY) > before.lastIndexOf('@') && text.endsWith('30') && ENDS_THERE.test(after);
    if (opensLine && minutes % 15 === 0) return true;
    return (isBesideDay(number) || followsADay) && minutes % 5 === 0 && !LOOKS_LIKE_A_YEAR.test(text);
  },
  function offTheDial({ minutes }) {
    if (minutes > 12 * 60 || minutes === 0) return false;
  },
  // "10:15 notary / 12 lunch", "dog to groomer 9, pick up 12".
  function inAListOfTimedThings({ text, before, after, sentence }) {
    if (AFTER_A_TIMED_THING.test(before) && isEventWord(/^ ([a-z]*[^s\W])\b/.exec(after)?.[1] ?? '')) return true;
    const endsEntry = /^\d/.test(text) && ENDS_AN_ENTRY.test(after) && AFTER_A_SHORT_NAME.test(before);
    if (endsEntry && LISTS_TIMED_THINGS.test(sentence)) return true;
  },
  // "Friday one", but not "the Friday one" or "get one tomorrow".
  function theWordOne({ text, before, after }) {
    if (/^one$/i.test(text)) return AFTER_DAY.test(before) && ENDS_THERE.test(after) && !/\bthe \W+$/i.test(before);
  },
  // "Alarm for 6", but not "pizza for 6".
  function afterFor({ before, after }) {
    const isBeingSet = /\b(?:put|set|schedule|pencil)\b/i.test(before) && !/\bat \w|\d/.test(after);
    if (/\bfor $/i.test(before)) return ENDS_THERE.test(after) && (isBeingSet || AFTER_FOR.test(before));
  },
  function besideADay(number) {
    if (isBesideDay(number)) return ENDS_THERE.test(number.after) || !/^ \w+s\b/.test(number.after);
  },
  // "Parkrun 9", "lunch with Jo 1".
  function afterAnOccasion({ before, after }) {
    if (ENDS_THERE.test(after) && endsWithEvent(before.replace(/ w(?:ith|\/)? \w+ $/i, ' '))) return true;
  },
  // "7?", "8 works".
  function asAnAnswer({ before, after }) {
    return /(?:^|[,.!] |^yes )$/i.test(before) && IS_OFFERED.test(after);
  },
];

/** Whether the words around a bare number make it a time. */
export function readsAsTime(number: BareNumber): boolean {
  return firstAnswer(CASES, number) ?? false;
}
