import { phrasesOf } from '../mentions/combine-mentions';
import { LINK } from '../mentions/look-alikes';
import type { Mention } from '../mentions/when';
import { anyOf, everyMatch, pattern, piece, TIME_MARK } from '../patterns';
import { ROUGHLY } from '../words/calendar';
import { NOUN_FOLLOWS } from '../words/grammar';

const TIME_PREPOSITION = anyOf`
  at, on, by, from, for, between, btwn?, b4, before, after, un?till?, till?, of, this, on or before,
  (no|not) later than, latest by, starting( from)?, beginning, commencing, effective, as of, w\.?e\.?f\.?, dated,
  sometime, any ?time, ${ROUGHLY}`;

const BEFORE_A_TIME = piece`(?:(?:\b${TIME_PREPOSITION} |[@~] ?){1,3}(?:the )?|\bthe (?=§(?! [a-z]{4})))`;
const AFTER_A_TIME = piece`(?: (?:sharp|onwards?|(?:un)?till? late|at the latest|latest|local time|(?:my|your|our) time|hrs)\b)`;
const TIME_WITH_ITS_WORDS = everyMatch`${BEFORE_A_TIME}?§${AFTER_A_TIME}?`;

const LINKS = everyMatch`(?:(?:\b(?:at|via|on|here|link)|:) ){0,2}<?${LINK}>?`;

const PHRASAL_VERB = pattern`\b(?:put|turn|switch|try|is|are|still|stop|drop|come|swing)\b(?: (?:the |my )?\w+)? $`;

const TWO_PREPOSITIONS = /^(?:on|by) (?:at|on|by) /i;

/** Takes out the small words around each time mark, but not the "on" of "put the heating on at 6". */
function withoutTimeWords(marked: string): string {
  if (!marked.includes(TIME_MARK)) return marked;
  return marked.replace(TIME_WITH_ITS_WORDS, (found: string, index: number) =>
    TWO_PREPOSITIONS.test(found) && PHRASAL_VERB.test(marked.slice(0, index))
      ? `${found.slice(0, 3)}${TIME_MARK}`
      : TIME_MARK,
  );
}

const POSSESSIVE_TIME = /(?:'s|days|ows)$/i;
const ENDS_WITH_FOR = /\b(?:for|of|about|to) $/i;
const ENDS_WITH_FOR_THE = /\b(?:for|of|about|to) (?:the|my|our|your) $/i;

/** The text without its links, and with `TIME_MARK` in place of each date and time. */
export function markTimes(text: string, mentions: Mention[]): string {
  let [marked, from] = ['', 0];
  for (const { start, end } of phrasesOf(
    mentions.filter(({ inTitle }) => !inTitle),
    text,
  )) {
    const before = text.slice(from, start);
    // "Slides for Monday's meeting" keeps its "for".
    const describesNoun =
      (POSSESSIVE_TIME.test(text.slice(start, end)) ? ENDS_WITH_FOR : ENDS_WITH_FOR_THE).test(before) &&
      NOUN_FOLLOWS.test(text.slice(end, end + 20));
    marked += before + (describesNoun ? '' : TIME_MARK);
    const isLeftOpen = text.lastIndexOf('(', end) > start && text[end] === ')';
    from = end + Number(isLeftOpen);
  }
  return withoutTimeWords((marked + text.slice(from)).replace(LINKS, ''))
    .replace(/\s+/g, ' ')
    .trim();
}
