import { LIMITS } from '../../model/limits';
import type { ReadItem } from '../../model/reading';
import { shorten } from '../../model/text';
import { daysOfRule } from '../../series/rule-days';
import { type Day, daysBetween } from '../../time/day';
import { type Anchor, type Survey, textOf } from '../candidates/anchors';
import type { When } from '../dates/when';
import type { Setting } from '../slots/placing';
import { timingOf } from '../slots/timing';
import { pattern } from '../text/patterns';

const IS_A_TERM = /\b(?<!half[ -]|mid[ -]?|of )(?:term|semester|trimester)\b(?! (?:break|holiday|exam))/i;
const BREAK = pattern`\b(?:half[ -]term|no (?:school|class|classes|sessions?|practice|meeting)|(?:spring|winter|fall|easter|christmas|mid-?term) (?:break|holidays?))\b`;
const DATES_SEARCHED = 15;

/** "26 & 27 August", with no time, is one span. */
export function withAdjoiningDaysJoined(whens: When[], setting: Setting): When[] {
  if (whens.length < 2 || whens.some((when) => when.day?.form !== 'date' || (when.start ?? when.loose ?? when.lastDay)))
    return whens;
  const days = whens.map((when) => timingOf(when, setting).date);
  const adjoin = days.every((day, index) => daysBetween(days[0] ?? day, day) === index);
  return adjoin ? [{ ...whens[0], lastDay: whens.at(-1)?.day }] : whens;
}

/** A term is known by its first and last day, and does not fill those between. */
export function withTermEnds(item: ReadItem): ReadItem[] {
  const { title, span } = item;
  if (!span || !IS_A_TERM.test(title) || span.lastDay.slice(0, 7) === item.date.slice(0, 7)) return [item];
  const end = (date: string, verb: string): ReadItem => ({
    ...item,
    date,
    title: shorten(`${title} ${verb}`, LIMITS.titleChars),
    span: null,
    allDay: false,
  });
  return [end(item.date, 'starts'), end(span.lastDay, 'ends')];
}

/** The days of a series that the text leaves out, by name or as a school break. */
export function skippedDays({ date, repeat, title }: ReadItem, anchor: Anchor, { dates }: Survey): Day[] {
  if (!repeat || BREAK.test(title)) return [];
  const days = daysOfRule(repeat.rule, date);
  const isBreak = ({ sentence, clause, when }: Anchor): boolean =>
    Boolean(when.day) &&
    !when.repeat &&
    sentence !== anchor.sentence &&
    repeat.rule.includes('WEEKLY') &&
    BREAK.test(textOf(sentence, clause));
  const reachBack = BREAK.test(anchor.sentence.wording.text) ? DATES_SEARCHED : 0;
  const skipped = dates
    .slice(Math.max(0, anchor.datesBefore - reachBack), anchor.datesBefore + DATES_SEARCHED)
    .filter((other) => (other.role === 'left out' ? other.index > anchor.index : isBreak(other)))
    .flatMap(({ whens, setting }) => whens.map((when) => timingOf(when, setting)))
    .flatMap((timing) => days.between(timing.date, timing.span?.lastDay ?? timing.date));
  return [...new Set(skipped)].filter((day) => day !== date);
}
