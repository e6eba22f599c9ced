import { couldBeAnItem, type Survey } from '../candidates/anchors';
import { chanceOf, rank } from '../learned/clues';
import type { Model } from '../learned/model';
import type { Candidate } from './candidate';
import { chooseJoins } from './choose-joins';
import { titleFinder } from './choose-title';
import { weighDated, weighUndated } from './weigh-alone';

/** Below this chance, only a coming date is worth naming. */
const HOPELESS = 0.02;
const TITLES_KEPT = 12;

/** Each anchor that could be an item, with its time, its titles and its chance alone. In text order. */
export function candidatesOf(survey: Survey, model: Model): Candidate[] {
  const titlesFor = titleFinder(survey, model);
  return survey.anchors.filter(couldBeAnItem).flatMap((anchor) => {
    const dated = anchor.phrase && chooseJoins(anchor, survey, model);
    const alone = dated ? weighDated(dated, survey, model) : weighUndated(anchor, survey, model);
    const isComing = dated && anchor.when.day && (dated.timing.span?.lastDay ?? dated.timing.date) >= survey.read.day;
    const isOwed = survey.genre === 'typed' || anchor.sentence.block.role === 'box' || anchor.role === 'called off';
    if (chanceOf(alone) < HOPELESS && !isComing && !isOwed) return [];
    const timed = dated ?? chooseJoins(anchor, survey, model);
    return { ...timed, alone, titles: rank(titlesFor(timed)).slice(0, TITLES_KEPT) };
  });
}
