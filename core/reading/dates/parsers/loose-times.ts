import { anyOf, pattern, piece } from '../../text/patterns';
import { TONIGHT } from '../../words/calendar';
import { daysAhead } from '../day-rules';
import { type Found, FOUND_DAY, type Parser, phraseParser } from '../phrase-parser';
import type { When } from '../when';

const PART_OF_DAY = anyOf`mornings?, morn, afternoons?, arvo, aft, evenings?, eve, nights?, nite, [ap]m, [ap]\.m\.?`;
const DEGREE = piece`(?:(?:early|late|later|mid|first thing|sometime)[ -])?`;

const MOMENT = anyOf`
  (after|before|over|during) (breakfast|lunch|dinner|tea|supper|work|school|class|bed|dark)(?! club| care| program| with),
  at (lunch|dawn|dusk|sunrise|sunset|night)(?! with), (lunch|dinner|tea|bed|home) ?time, first thing(?! (is|to|i|we)\b), overnight(?! \w),
  (times? )?(tb[acd]|to be (confirmed|announced|decided)), asap, as soon as (possible|you can), later( on)?(?! than| \w{3}), at some point`;
const END_OF_DAY = anyOf`eod, cob, eob, eop, (the )?(end|close) of (the )?(business day|work ?day|day|business|play)`;

export const MOMENT_HINT = pattern`
  (?:after|before|over|during) (?:br|lu|di|te|su|wo|sc|cl|be|da)|at (?:lunch|dawn|dusk|sun|night)|(?:lunch|dinner|tea|bed|home) ?time
  |first thing|overnight|\b(?:tb[acd]|asap|[ec]o[dbp])\b|to be (?:con|ann|dec)|as soon|later|some point|(?:end|close) of`;

const MORNING = pattern`morn|\ba\.?m|breakfast|dawn|sunrise|first thing|before (?:work|school)`;
const LATER = pattern`aft(?:ernoon|\b)|arvo|eve|ni(?:ght|te)|\bp\.?m|lunch|dinner|tea|supper|bed|dusk|sunset|after (?:work|school)`;
const AFTER_DAY = pattern`${FOUND_DAY}(?:, | \(| )$`;
const BEFORE_DAY_OR_CLOCK = pattern`^ (?:of (?:the )?${FOUND_DAY}|(?:at |@ ?)?\d)`;
const AFTER_CLOCK = pattern`(?:\d|clock) $`;

export function looseTime(words: string): When['loose'] {
  if (MORNING.test(words)) return { words, half: 'am' };
  return LATER.test(words) ? { words, half: 'pm' } : { words };
}

const partOfToday = phraseParser(
  piece`${DEGREE}(?:${TONIGHT}|this ${PART_OF_DAY})(?:'?s)?`,
  ({ text }) => ({ day: daysAhead(0), loose: looseTime(text.replace(/'?s$/, '')) }),
  /this [maenp]|toni|tong|2ni/i,
);

const IN_THE = piece`(?:in the|in(?= morning| afternoon| evening)|that|the same) (?:early hours of the )?`;
/** "Friday morning" and "in the evening", but not "parents evening" or "quiz night". */
function isPartOfDay({ text, groups: { lead = '', part = '' }, before, after }: Found): boolean {
  if (/^mid.night/i.test(text)) return false;
  if ((before === '' && /^(?::| -|$)/.test(after)) || /\b(?:th|in )/i.test(lead) || AFTER_DAY.test(before)) return true;
  if (/^[ap]\.?m/i.test(part)) return false;
  if (BEFORE_DAY_OR_CLOCK.test(after) && (/^$|\b(?:the|on) $/i.test(before) || after.startsWith(' of'))) return true;
  if (lead) return !/^ (?!at\b|on\b)[a-z]/i.test(after);
  return AFTER_CLOCK.test(before) && !part.endsWith('s') && !/^ [a-z]/i.test(after);
}

const partOfDay = phraseParser(
  piece`(?<lead>${DEGREE}(?:${IN_THE}${DEGREE})?)(?<part>${PART_OF_DAY})(?:-?ish)?`,
  (found) => isPartOfDay(found) && { loose: looseTime(found.text) },
  /morn|aft(?!er\b)|arvo|\beve(?:\b|ni)|\bni[gt]|(?<!\d )\b[ap]\.?m\b/i,
);

const moment = phraseParser(piece`${MOMENT}|${END_OF_DAY}`, ({ text }) => ({ loose: looseTime(text) }), MOMENT_HINT);

const allDay = phraseParser(
  anyOf`all[ -]day( long| event)?, (the )?(whole|entire) day, full day(?! of), for the day`,
  () => ({ allDay: true }),
  /[le][ -]day/i,
);

export const LOOSE_TIME_PARSERS: Parser[] = [partOfToday, partOfDay, moment, allDay];
