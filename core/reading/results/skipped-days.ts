import type { ReadItem } from '../../model/reading';
import { daysOfRule } from '../../series/rule-days';
import type { Day } from '../../time/day';
import { type Anchor, type Survey, textOf } from '../candidates/anchors';
import { timingOf } from '../slots/timing';
import { pattern } from '../text/patterns';

const EXCEPTED = pattern`\b(?:no (?!later|charge|cost|need|experience|booking)\w+|not(?: on)?|except|excluding|apart from|skip(?:ping)?|(?:won't|will not|don't) (?:meet|run))\b`;
const BREAK = pattern`\b(?:half[ -]term|no (?:school|class|classes|sessions?|practice|meeting)|(?:spring|winter|fall|easter|christmas|mid-?term) (?:break|holidays?))\b`;
const DATES_SEARCHED = 15;
const WORDS_BEFORE = 7;
const SENTENCES_AFTER = 4;

/** The days of a series that the text leaves out, by name or as a school break. */
export function skippedDays({ date, repeat, title }: ReadItem, anchor: Anchor, { dates }: Survey): Day[] {
  if (!repeat || BREAK.test(title)) return [];
  const days = daysOfRule(repeat.rule, date);
  const skipped = dates
    .slice(anchor.datesBefore + 1, anchor.datesBefore + DATES_SEARCHED)
    .filter(({ sentence, at, clause, when }, index, later) => {
      if (!when.day || when.repeat) return false;
      const previous = later[index - 1] ?? anchor;
      const from = Math.max(0, at - WORDS_BEFORE, previous.sentence === sentence ? previous.at + 1 : 0);
      if (
        sentence.index - anchor.sentence.index <= SENTENCES_AFTER &&
        EXCEPTED.test(textOf(sentence, { from, to: at }))
      )
        return true;
      return sentence !== anchor.sentence && repeat.rule.includes('WEEKLY') && BREAK.test(textOf(sentence, clause));
    })
    .flatMap(({ whens, setting }) => whens.map((when) => timingOf(when, setting)))
    .flatMap((timing) => days.between(timing.date, timing.span?.lastDay ?? timing.date));
  return [...new Set(skipped)].filter((day) => day !== date);
}
