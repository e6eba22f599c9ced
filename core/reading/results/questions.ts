import type { ReadQuestion } from '../../model/reading';
import { clockToMinutes, DAY_MINUTES, minutesToClock } from '../../time/clock';
import { daysFrom, weekdayOf } from '../../time/day';
import type { Anchor, Survey } from '../candidates/anchors';
import { type Judged, titleTokens } from '../choices/candidate';
import { hasClock, hasDay, isDated, type When } from '../dates/when';
import { timingOf } from '../slots/timing';
import { spanOf } from '../text/excerpt';
import { pattern } from '../text/patterns';
import { titlesOf } from './titles';

const ASKS_IF_FREE = pattern`
  \b(?:(?:are|r|will|would) (?:you|u)(?: \w+){0,2}? |^(?:you|u) |^)(?:free|available|around)\b
  |\b(?:do|would) (?:you|u) have (?:any |some )?(?:time|a slot|availability|\d+ ?min|(?:half )?an hour)|\b(?:what|which) times? (?:\w+ ){0,3}(?:works?|suits?)\b|\bwhen (?:works|suits|can you)`;
const PARTS_OF_DAY: [RegExp, start: string, until: string][] = [
  [/morn|\ba\.?m|first thing/i, '09:00', '12:00'],
  [/aft|arvo|\bp\.?m/i, '12:00', '17:00'],
  [/lunch/i, '12:00', '14:00'],
  [/eve|ni(?:ght|te)|dinner/i, '17:00', '21:00'],
];
const WORKING_DAY = ['', '09:00', '17:00'] as const;
const UNNAMED = 'Meeting';

function choicesOf(when: When, { setting }: Anchor, isStretch: boolean): ReadQuestion['choices'] {
  const { date, start, durationMin, timeWords } = timingOf({ ...when, repeat: undefined }, setting);
  if (start) {
    const until =
      isStretch && when.end && durationMin
        ? minutesToClock(Math.min(clockToMinutes(start) + durationMin, DAY_MINUTES - 1))
        : null;
    return [{ date, start, until }];
  }
  const [, from, until] = PARTS_OF_DAY.find(([words]) => words.test(timeWords ?? '')) ?? WORKING_DAY;
  const days = when.day?.form === 'week' ? daysFrom(date, Math.max(1, 6 - weekdayOf(date))) : [date];
  return days.map((day) => ({ date: day, start: from, until }));
}

/** The text's last dates, if they ask when the user is free or offer times to choose from. */
export function openQuestion(
  judged: Judged[],
  survey: Survey,
): { question: ReadQuestion; offers: Anchor[] } | undefined {
  const sentence = survey.dates.findLast(
    ({ when, sentence: { block } }) => isDated(when) && !block.message.quoted && !block.isSignature,
  )?.sentence;
  if (!sentence) return undefined;
  const asking = survey.sentences
    .slice(Math.max(0, sentence.index - 1), sentence.index + 2)
    .filter(({ block }) => block.message === sentence.block.message);
  const nearby = survey.dates.slice(-30).filter((date) => asking.includes(date.sentence));
  const dates = nearby.filter((date) => date.sentence === sentence && isDated(date.when) && !date.phrase?.isFormer);
  const asksIfFree = ASKS_IF_FREE.test(sentence.wording.text);
  const offersSeveral =
    dates.length > 1 && /\bor\b/i.test(sentence.wording.text.slice(dates[0]?.phrase?.end, dates.at(-1)?.phrase?.start));
  if (!(asksIfFree || offersSeveral) || !asking.some(({ wording }) => wording.text.includes('?'))) return undefined;

  const isOneTime = !offersSeveral && dates.length > 1;
  let day: When = dates.find(({ when }) => hasDay(when))?.when ?? {};
  const choices = (isOneTime ? [dates.find(({ when }) => hasClock(when)) ?? dates[0]] : dates)
    .flatMap((date) =>
      (date?.whens ?? []).flatMap((when) => {
        if (hasDay(when)) day = when;
        return date ? choicesOf({ day: day.day, ...when }, date, asksIfFree) : [];
      }),
    )
    .filter(({ date }) => date >= survey.read.day);
  if (choices.length === 0) return undefined;

  const named = judged.find(
    (one) => dates.includes(one.anchor) && titleTokens(one).some(({ word }) => word.isEvent || word.isTaskVerb),
  );
  const durationMin = nearby.find(({ when }) => when.lengthMin ?? (when.end && !asksIfFree))?.own.durationMin ?? null;
  const isOpen = choices.length > 1 || choices.some(({ until }) => until !== null);
  return {
    question: { title: named ? titlesOf(named)[0] : UNNAMED, durationMin, choices, source: [spanOf(sentence.excerpt)] },
    offers: isOpen ? dates : [],
  };
}
