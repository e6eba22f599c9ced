import { anyOf, pattern, piece } from '../patterns';
import { MONTH } from '../words/calendar';
import { HOLIDAYS } from '../words/holidays';
import { NUMBER_LABEL, SERIAL_LABEL } from '../words/look-alikes';
import { HOUR_WORD, ORDINAL } from '../words/numbers';

// Words that look like a day or time. These are looser than the parsers, so they find what those turned down.

const HOUR = piece`(?:1[0-2]|[1-9])`;
const QUARTER_HOUR = piece`[012]?\d[:.h ]?(?:[03]0|[14]5)`;
const NOT_A_COUNT = piece`(?<!\b(?:${NUMBER_LABEL}|${SERIAL_LABEL}|a|for|of|x|\d+) )`;
const LONE_NUMBER = piece`(?:^|[ @~])${NOT_A_COUNT}(?:${HOUR}|${QUARTER_HOUR})(?:ish)?(?:\W*$|[,?])`;
const CLOCK_WORDS = anyOf`(at|by|half|till?|around) (${HOUR_WORD}|\d\d?$), (same|usual) time, o'?clock`;

export const HAS_LONE_NUMBER = pattern`${LONE_NUMBER}`;
/** "From 6", but not "at 6 Elm Row". */
export const HAS_CUED_HOUR = new RegExp(piece`\b(?:at|from|by|till?|until|around) ${HOUR}\b(?! [A-Z])`);
export const MAY_HOLD_A_CLOCK = pattern`${LONE_NUMBER}|^${HOUR} (?!\w+s\b)|\b${CLOCK_WORDS}\b|\d ?[ap]m\b`;
export const MAY_HOLD_A_DAY = pattern`\b${anyOf`
  (in|of|by|end|mid) ${MONTH}, (on|by|the) ${ORDINAL}$, \d\d?[./]\d\d?$, fortnight, (next|in \w+) (week|month|day)s?,
  (day|night|week) (after|before)`}\b`;
export const NAMES_A_HOLIDAY = pattern`\b${HOLIDAYS.piece}\b`;
export const NAMES_A_ZONE = /\b(?:UTC|GMT|BST|IST|CES?T|AE[SD]T|[ECMP][SD]T)\b/;
