import { couldBeAnItem, type Survey } from '../candidates/anchors';
import { chanceOf, rank } from '../learned/clues';
import type { Model } from '../learned/model';
import { isOver } from './assurances';
import type { Candidate } from './candidate';
import { chooseJoins } from './choose-joins';
import { titleFinder } from './choose-title';
import { sharedTimes } from './lists';
import { weighDated, weighUndated } from './weigh-alone';

/** Below this chance, only a coming date is worth naming. */
const HOPELESS = 0.03;
/** Below this one, fewer sentences are searched for a title. */
const UNLIKELY = 0.15;
const TITLES_KEPT = 10;
const SHARE_PER_WORD = 0.7;

/** A name gains from each other place where it stands, and a little from a shorter form of it. */
function byAgreement(titles: Candidate['titles']): Candidate['titles'] {
  const stems = titles.map(({ value: { sentence, from, to } }) =>
    sentence.tokens
      .slice(from, to)
      .filter(({ word }) => word.isOpen && word.text !== 'next')
      .map(({ word }) => word.stem),
  );
  return titles
    .map((title, index) => {
      const own = stems[index] ?? [];
      const support = stems.map((other, at) =>
        other.every((stem) => own.includes(stem))
          ? (titles[at]?.chance ?? 0) * SHARE_PER_WORD ** Math.max(0, own.length - other.length)
          : 0,
      );
      return { value: title.value, clues: title.clues, chance: support.reduce((sum, part) => sum + part) };
    })
    .sort((left, right) => right.chance - left.chance);
}

/** Each anchor that could be an item, with its time, its titles and its chance alone. In text order. */
export function candidatesOf(survey: Survey, model: Model): Candidate[] {
  const titlesFor = titleFinder(survey, model);
  const joined = new Map(survey.dates.filter(couldBeAnItem).map((date) => [date, chooseJoins(date, survey, model)]));
  for (const [date, time] of sharedTimes([...joined.values()]))
    joined.set(date, chooseJoins(date, survey, model, time));

  return survey.anchors.filter(couldBeAnItem).flatMap((anchor) => {
    const dated = joined.get(anchor);
    const alone = dated ? weighDated(dated, survey, model) : weighUndated(anchor, survey, model);
    const isComing = dated && anchor.when.day && !isOver(dated);
    const isOwed = survey.genre === 'typed' || anchor.sentence.block.role === 'box' || anchor.role === 'called off';
    if (chanceOf(alone) < HOPELESS && !isComing && !isOwed) return [];
    const timed = dated ?? chooseJoins(anchor, survey, model);
    const reach = chanceOf(alone) < UNLIKELY ? 3 : 8;
    return { ...timed, alone, titles: byAgreement(rank(titlesFor(timed, reach)).slice(0, TITLES_KEPT)) };
  });
}
