import { flatMapInSteps, type Steps } from '../../model/steps';
import { couldBeAnItem, type Survey } from '../candidates/anchors';
import { chanceOf, rank } from '../learned/clues';
import type { Model } from '../learned/model';
import { isListedTask } from './actions';
import { isOver } from './assurances';
import type { Candidate } from './candidate';
import { joiner } from './choose-joins';
import { titleFinder } from './choose-title';
import { sharedTimes } from './lists';
import { isEntry } from './print-entries';
import { withTitlesAgreed } from './title-votes';
import { weighDated, weighUndated } from './weigh-alone';

/** Below this chance, only a coming date is worth naming. A short line costs less to name than prose does. */
const HOPELESS = { prose: 0.03, line: 0.015 };
/** Below this one, fewer sentences are searched for a title. */
const UNLIKELY = 0.15;

/** Each anchor that could be an item, with its time, its titles and its chance alone. In text order. */
export function* candidatesOf(survey: Survey, model: Model): Steps<Candidate[]> {
  const [titlesFor, join] = [titleFinder(survey, model), joiner(survey, model)];
  const joined = new Map(
    yield* flatMapInSteps(survey.dates.filter(couldBeAnItem), (date) => [[date, join(date)] as const]),
  );
  for (const [date, time] of sharedTimes([...joined.values()])) joined.set(date, join(date, time));

  const candidates = yield* flatMapInSteps(survey.anchors.filter(couldBeAnItem), (anchor) => {
    const dated = joined.get(anchor);
    const alone = dated ? weighDated(dated, survey, model) : weighUndated(anchor, survey, model);
    const isComing = dated && anchor.when.day && !isOver(dated);
    const isOwed =
      survey.genre === 'typed' ||
      isListedTask(anchor.sentence.block, survey) ||
      anchor.role === 'called off' ||
      (survey.isPrinted && isEntry(anchor.sentence.block));
    const least = anchor.sentence.block.shape === 'prose' ? HOPELESS.prose : HOPELESS.line;
    if (chanceOf(alone) < least && !isComing && !isOwed) return [];
    const timed = dated ?? join(anchor);
    const reach = chanceOf(alone) < UNLIKELY ? 3 : 8;
    return { ...timed, alone, titles: rank(titlesFor(timed, reach)) };
  });
  return withTitlesAgreed(candidates);
}
