import { anyOf, everyMatch, pattern } from '../text/patterns';
import { MONTH, WEEKDAY } from '../words/calendar';

const DECIMAL = /(?<![\w.:/£$€-])\d{1,3}\.\d\d(?![\w.:/]| ?(?:[-–]|[ap]\.?m\b|to\b|till?\b|until\b|hrs\b|start))/gi;
const CLOCK = /\d:\d\d(?! ?[ap])|\d ?[ap]\.?m\b/i;
const BEFORE_A_TIME = everyMatch`\b(?:${WEEKDAY}|${MONTH}|${anyOf`at, from, to, till?, until, by, time, doors?, starts?, dep\w*, arr\w*, today, tomorrow`})\b|[-–@] ?$|\d/\d`;
const BEFORE_AN_AMOUNT = pattern`\b${anyOf`fares?, prices?, costs?, fees?, total, deposit, adults?, child(ren)?, concessions?, tickets?, entry`}\W*$`;
const TOTAL = /^(?:sub.?)?total\b.*\d\.\d\d$/im;

/**
 * The OCR sees no pound sign, so "12.50" could be a time. It is a price on a bill, on a menu, and wherever a page writes
 * its times another way.
 */
function withoutBareAmounts(text: string): string {
  const bare = text.match(DECIMAL) ?? [];
  const hasOddOnes = bare.some((number) => !/^(?:[01]?\d|2[0-3])\.[0-5][05]$/.test(number));
  const areInAColumn = (text.match(/\t\d+\.\d\d$/gm) ?? []).length > 1;
  const isMenu = areInAColumn && bare.some((number) => !/[03]0$|[14]5$/.test(number)) && !/\btimes?\b/i.test(text);
  const hasOtherTimes = CLOCK.test(text);
  const isPriceList = isMenu || (TOTAL.test(text) && bare.length > 2);
  return text.replace(DECIMAL, (number: string, at: number) => {
    const before = text.slice(Math.max(0, at - 24), at).replace(/^[^]*\n/, '');
    const after = text.slice(at + number.length, at + number.length + 6);
    const standsAlone = !/[a-z] $/i.test(before) && !/^ \w/.test(after);
    const areAmounts = hasOddOnes || /^\s(?:per|each|pp)\b/i.test(after) || (hasOtherTimes && standsAlone);
    const isAmount =
      BEFORE_AN_AMOUNT.test(before) ||
      (isPriceList && !/\d/.test(before)) ||
      ((areAmounts || isPriceList) && before.search(BEFORE_A_TIME) < 0);
    return isAmount ? ' '.repeat(number.length) : number;
  });
}

const ENDS_IN_A_CLOCK = /\b\d\d?:\d\d(?: ?[ap]m)?$/gim;
const STAMP_AFTER_WORDS =
  /(?<=\S \S{1,20})(?<!\b(?:at|to|by|from|until|till|for|around|about|or|is)|[-@,]) (?=\d\d?:\d\d(?: ?[ap]m)?$)/gim;

/** A bubble's stamp can share its last line. Plans are made for round times, and messages are sent at any minute. */
function withStampsApart(text: string): string {
  const clocks = text.match(ENDS_IN_A_CLOCK) ?? [];
  const areOdd = 2 * clocks.filter((clock) => /:\d[^05]/.test(clock)).length >= clocks.length;
  if (!text.includes('?') || text.includes('\t') || clocks.length < 2 || !areOdd) return text;
  return text.replace(STAMP_AFTER_WORDS, (space: string, at: number) =>
    /^.*\n+\d\d?:\d\d(?: ?[ap]m)?(?:\n|$)/i.test(text.slice(at, at + 24)) ? space : '\n',
  );
}

/** A printed page's text with what only looks like a plan's time out of the way. Every character keeps its offset. */
export const withoutPrintClutter = (text: string): string => withStampsApart(withoutBareAmounts(text));
