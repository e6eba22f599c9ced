import type { Parser } from 'chrono-node/en';
import { anyOf, pattern, piece } from '../../patterns';
import { ROUGHLY } from '../../words/calendar';
import { endsWithEvent, isEventWord } from '../../words/events';
import { FOLLOWS_A_TIME } from '../../words/grammar';
import { MEASURE, MONEY_WORD } from '../../words/look-alikes';
import { type Found, FOUND_DAY, phraseParser } from '../phrase-parser';
import { CLOCK, type ClockFace, HAS_CLOCK_WORD, readClock, SIMPLE_CLOCK } from './clock-face';
import { zoneAtStartOf } from './zones';

const UNTIL = piece`(?: ?(?:--?>?|~) ?| (?:to|un?till?|'?till?|through|thru) (?:${ROUGHLY} )?)`;

const AFTER_AT = pattern`(?:\bat|@) ?(?:${ROUGHLY} |~)?$`;
const AFTER_CUE = pattern`(?:\b${anyOf`
  by, from, before, after, around, ard, approx(imately)?, un?till?, till?, ko, kick[ -]?off, starts?, starting, time:?, say,
  make (it|that), (how|what) about, (can|could)( we| you| i)?( only)? do, let'?s do, actually, rather than, instead of, not,
  (moved?|pushed|push|changed?|switched|bumped|rescheduled|shifted)( \w+){0,3} to`} |~|\(was )$`;
const AFTER_FOR = pattern`\b(?:alarm|reminder|it|set|scheduled|there|here|come|over|round|ready|taxi|aim|mine|ours) for $`;
const AFTER_DAY = pattern`${FOUND_DAY}(?:,|:| -)? (?:${ROUGHLY} )?$`;
const BEFORE_DAY = pattern`^ (?:on |o[nf] the )?${FOUND_DAY}`;
const ENDS_THERE = pattern`^(?:$|[,.;!?)\t]|: | [^a-z\d_]| _\)| (?!of\b)${FOLLOWS_A_TIME}\b)`;
const COUNTS_SOMETHING = pattern`^(?:[-/']\w|\.\d| (?:${MEASURE}|of|more|different|other|days|weeks|months|years|times|places|locations|point|stage)\b)`;
const INSIDE_A_NUMBER = pattern`(?:\d[:.,/]|\w-|\b(?:code|pin|number|password|ref|id) is )$`;
const MONEY_BEFORE = pattern`\b${MONEY_WORD}:? (?:[a-z']+ ){0,2}$`;
const AFTER_A_TIMED_THING = pattern`\d(?:[:.]\d\d|[ap]m) .*(?:[,;]| /| then) $`;
const ENDS_AN_ENTRY = /^(?:$|[,;] [a-z]| [+/] | then )/i;
const TWO_WORDS_BEFORE = pattern`(?:^|[,;:+/] |then )(?!buy|get|order|need|bring)(?:[^\s\d,;]+ |1:1 ){1,3}[a-z]{2,} $`;
const LISTS_TIMED_THINGS = pattern`\d(?:[ap]m)?(?: [a-z ]+)?(?:[,;]| [+/]| then) .{0,80}[a-z] (?:at )?\d`;
const OVEN_BEFORE = pattern`\b(?:bake|roast|oven|preheat|cook)\b`;
const SCORE_BEFORE = pattern`\b(?:won|lost|drew|beat \w+|scored?|win) $`;
const LOOKS_LIKE_A_YEAR = /^(?:19|20)\d\d$/;

/** Whether the words around a number with no am, pm or colon make it a time. */
function readsAsTime(
  { clarity, minutes }: ClockFace,
  { text, before, after, sentence }: Found,
  isRange: boolean,
): boolean {
  if (COUNTS_SOMETHING.test(after) || INSIDE_A_NUMBER.test(before)) return false;
  if (AFTER_AT.test(before)) return !(/^\d{3}$/.test(text) && OVEN_BEFORE.test(before));
  const endsThere = ENDS_THERE.test(after);
  const besideDay = BEFORE_DAY.test(after) || AFTER_DAY.test(before);
  const isMoney = MONEY_BEFORE.test(before) || SCORE_BEFORE.test(before);
  if (AFTER_CUE.test(before) && (endsThere || isRange) && !LOOKS_LIKE_A_YEAR.test(text)) return true;
  if (clarity === 'probable') return !isMoney;
  if (isRange) return besideDay || /between $/i.test(before) || before === '' || (endsThere && !isMoney);
  if (/^\d{4}$/.test(text) && before === '' && /^(?:\t| - |: | [A-Z])/.test(after) && minutes % 15 === 0) return true;
  if (/^\d{3,4}$/.test(text))
    return (
      (besideDay || (endsThere && before.includes(FOUND_DAY) && text.endsWith('30'))) &&
      minutes % 5 === 0 &&
      !isMoney &&
      !LOOKS_LIKE_A_YEAR.test(text)
    );
  if (minutes > 12 * 60 || minutes === 0 || isMoney) return false;
  if (AFTER_A_TIMED_THING.test(before) && isEventWord(/^ ([a-z]*[^s\W])\b/.exec(after)?.[1] ?? '')) return true;
  if (
    ENDS_AN_ENTRY.test(after) &&
    /^\d/.test(text) &&
    TWO_WORDS_BEFORE.test(before) &&
    LISTS_TIMED_THINGS.test(sentence)
  )
    return true;
  if (/^one$/i.test(text) && !(AFTER_DAY.test(before) && endsThere)) return false;
  if (/\bfor $/i.test(before))
    return (
      endsThere &&
      (AFTER_FOR.test(before) || (/\b(?:put|set|schedule|pencil)\b/i.test(before) && !/\bat \w|\d/.test(after)))
    );
  if (AFTER_DAY.test(before)) return endsThere || !/^ \w+s\b/.test(after);
  return (
    besideDay ||
    (endsThere && endsWithEvent(before.replace(/ w(?:ith|\/)? \w+ $/i, ' '))) ||
    (/(?:^|[,.!] )$/.test(before) && /^(?:\?| (?:works|is (?:fine|good|better)|it is|then)\b)/i.test(after))
  );
}

const clockTime = phraseParser(
  CLOCK,
  (found) => {
    const start = readClock(found.text);
    if (!start || /\d[:.]$/.test(found.before) || /^:\d/.test(found.after)) return undefined;
    const isTime =
      start.clarity === 'plain' || readsAsTime(start, found, false) || (zoneAtStartOf(found.after)?.length ?? 0) > 3;
    return isTime ? { start } : undefined;
  },
  HAS_CLOCK_WORD,
);

const clockRange = phraseParser(
  piece`(?<from>${SIMPLE_CLOCK})(?: (?<zone>[a-z]{1,3}t|utc))?(?:${UNTIL}|(?<and> and | & ))(?<until>${SIMPLE_CLOCK})`,
  (found) => {
    const { from = '', until = '', and, zone: zoneName } = found.groups;
    const [start, end] = [readClock(from), readClock(until)];
    const zone = zoneName && zoneAtStartOf(` ${zoneName}`)?.zone;
    if (!start || !end || (zoneName && !zone) || /\d[:.]$/.test(found.before)) return undefined;
    if (and && !/\b(?:between|btwn?|b\/w) $/i.test(found.before)) return undefined;
    if (LOOKS_LIKE_A_YEAR.test(from) && (start.minutes % 5 !== 0 || end.minutes % 5 !== 0)) return undefined;
    // In "3pm - 4 people" and "10:30 - 11 Elm Grove" the second number is no time.
    if (
      start.clarity === 'plain' &&
      end.clarity === 'bare' &&
      found.text.includes(' - ') &&
      !ENDS_THERE.test(found.after)
    )
      return undefined;
    // A falling pair such as "3-2" is a score, unless it could be a working day.
    if (end.clarity === 'bare' && start.clarity === 'bare' && end.minutes <= start.minutes && start.minutes < 6 * 60)
      return undefined;
    const isPlain = start.clarity === 'plain' || end.clarity === 'plain';
    if (!isPlain && !readsAsTime(end.clarity === 'probable' ? end : start, found, true)) return undefined;
    return zone ? { start, end, zone } : { start, end };
  },
  pattern`(?:-|~|>|to|till?|through|thru|and|&) ?(?:\w+ ){0,2}(?:${HAS_CLOCK_WORD.source})`,
);

export const CLOCK_PARSERS: Parser[] = [clockTime, clockRange];
