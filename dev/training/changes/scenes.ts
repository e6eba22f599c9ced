// Labelled changes are few, so each is also tried in other plans, and ordinary texts in plans that they must leave alone.
import { isGeneral, nameWordsOf } from '@/core/capture/matching/names';
import { topicsOf } from '@/core/capture/matching/topics';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import type { Reading } from '@/core/model/reading';
import { shiftDay } from '@/core/time/day';
import type { CasePlan } from '../../plan-case';
import type { Label, LabelledCase } from '../../scoring/cases';
import { type ChangeCase, differenceOf, listed } from '../../scoring/change-cases';
import type { Random } from '../random';

const MAX_DAYS = 5;
const MAX_OWN_ITEMS = 40;
/** A text with such words may truly move or cancel a namesake. */
const MAY_TELL_OF_CHANGE =
  /\b(?:mov(?:ed?|ing)|resched\w+ed|re(?:arrang|book)ed|p(?:ost|re)poned|push(?:ed|ing)?|chang(?:ed|ing)|swapp?(?:ed)?|shift(?:ed|ing)|switch(?:ed)?|updated|revised|delayed|extended|brought forward|instead|rather than|new (?:date|time)|(?:is|are|will|'re) now|make (?:it|that)|correction|cancell?ed|called off|(?:is|are) off)\b/i;

/** Other people's things, on the days that a text speaks of. */
function crowd({ text, now }: LabelledCase, { times }: Reading, pool: CasePlan, random: Random): CasePlan {
  const words = nameWordsOf(text).filter((word) => !isGeneral(word));
  const topics = topicsOf(words);
  const isUnrelated = (name: string[]): boolean =>
    !name.some((word) => words.includes(word)) && !topicsOf(name).some((topic) => topics.includes(topic));
  const today = now.slice(0, 10);
  const days = new Set([today, ...times.flatMap(({ date }) => (date && date > today ? date : []))]);
  return random
    .shuffled([...days])
    .slice(0, MAX_DAYS)
    .flatMap((date) => Array.from({ length: 1 + random.below(2) }, () => ({ ...random.pick(pool), date })))
    .filter(({ title }) => isUnrelated(nameWordsOf(title)));
}

function asPlanned({ title, date, start = null, durationMin, allDay = false }: Label): CasePlan[number] {
  return { title, date, start, allDay, durationMin: start ? (durationMin ?? DEFAULT_DURATION_MIN) : null, prep: [] };
}

const withMore = (one: ChangeCase, more: CasePlan): ChangeCase => ({
  ...one,
  plan: [...one.plan, ...more],
  items: [...one.items, ...listed(more)],
});

export function inACrowd(one: ChangeCase, reading: Reading, pool: CasePlan, random: Random): ChangeCase {
  const isApart = ({ title, start }: CasePlan[number]): boolean =>
    !one.plan.some((own) => own.title === title) && !reading.times.some((time) => start && time.start === start);
  return withMore(one, crowd(one, reading, pool, random).filter(isApart));
}

/** The same text for someone who never planned the thing that it changes. */
export function unplanned(one: ChangeCase): ChangeCase {
  const { gone, moved, added, prepared } = differenceOf(one);
  const plan = one.plan.filter(({ title }) => ![...gone, ...prepared].some((label) => label.title === title));
  return { ...one, kind: 'unplanned', plan, items: [...listed(plan), ...moved, ...added, ...prepared] };
}

/** The same text for someone who has made its moves already. */
export function doneAlready(one: ChangeCase): ChangeCase {
  const plan = one.items.map(asPlanned);
  return { ...one, kind: 'leave', plan, items: listed(plan) };
}

/** Two messages about different things, pasted as one. */
export function pastedTogether(one: ChangeCase, others: ChangeCase[], random: Random): ChangeCase | undefined {
  const wordsOf = ({ text, plan }: ChangeCase): string[] =>
    nameWordsOf([text, ...plan.map(({ title }) => title)].join());
  const names = ({ plan }: ChangeCase, words: string[]): boolean =>
    plan.some(({ title }) => nameWordsOf(title).some((word) => !isGeneral(word) && words.includes(word)));
  const other = random.shuffled(others).find((some) => !names(one, wordsOf(some)) && !names(some, wordsOf(one)));
  return (
    other && {
      ...one,
      text: `${one.text}\n\n${other.text}`,
      plan: [...one.plan, ...other.plan],
      items: [...one.items, ...other.items],
    }
  );
}

/** A text that only adds, in a plan with namesakes of its items on other days, and other things on its own. */
export function ordinary(one: LabelledCase, reading: Reading, pool: CasePlan, random: Random): ChangeCase {
  const today = one.now.slice(0, 10);
  const titles = MAY_TELL_OF_CHANGE.test(one.text) ? [] : [...new Set(one.items.map(({ title }) => title))];
  const namesakes = titles
    .filter(Boolean)
    .slice(0, MAX_DAYS)
    .map((title) => ({ ...random.pick(pool), rrule: undefined, title, date: shiftDay(today, 1 + random.below(20)) }))
    .filter(({ date }) => ![...one.items, ...reading.times].some((said) => said.date === date));
  return withMore({ ...one, kind: 'ordinary', plan: [] }, [...namesakes, ...crowd(one, reading, pool, random)]);
}

/** A text that only adds, in a plan that has its things already. */
export function plannedAlready(one: LabelledCase): ChangeCase {
  const own = one.items
    .filter(({ title }) => title)
    .slice(0, MAX_OWN_ITEMS)
    .map(asPlanned);
  return withMore({ ...one, kind: 'ordinary', plan: [] }, own);
}
