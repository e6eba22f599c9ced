import { daysBetween } from '../../time/day';
import type { Survey } from '../candidates/anchors';
import { hasClock } from '../dates/when';
import { chanceOf, type Clues, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { giverOf, type Judged } from './candidate';
import { CHANCES } from './select';
import { nearness } from './surroundings';

/** Whether a kept item is on the wrong day or at the wrong time, or is nothing at all. */
export function weighMisplaced(item: Judged, survey: Survey, model: Model): Clues {
  const {
    anchor,
    timing,
    joins,
    titles: [title],
    whens: [when = {}],
  } = item;
  const isTimed = timing.start !== null;
  const clues = model.clues('misplaced').add('kind', anchor.kind, isTimed).add('genre', survey.genre, isTimed);
  clues.addLevel('chance', item.chance, CHANCES).addLevel('alone', chanceOf(item.alone), CHANCES, isTimed);
  clues
    .addLevel('title', title?.chance ?? 0, [0.2, 0.5, 0.8])
    .add('title from', title?.value.sentence === anchor.sentence);
  for (const part of ['day', 'time', 'run'] as const) {
    const giver = giverOf(item, part);
    clues.addLevel('join doubt', 1 - (joins[part]?.[0]?.chance ?? 1), [0.01, 0.03, 0.1, 0.2, 0.35, 0.5], part);
    clues.add('joined', part, giver && nearness(anchor.sentence, giver.sentence));
  }
  clues
    .add('form', when.day?.form, isTimed)
    .add('runs', timing.span !== null, when.repeat?.unit, Boolean(when.lastDay))
    .add('several', item.whens.length > 1);
  clues.add('clock', when.start?.exact, when.zone !== undefined).add('line', anchor.sentence.block.shape);
  clues.addLevel('ahead', daysBetween(survey.read.day, timing.date), [0, 1, 120, 240]);
  const inSentence = survey.dates
    .slice(Math.max(0, anchor.datesBefore - 4), anchor.datesBefore + 5)
    .filter((date) => date !== anchor && date.sentence === anchor.sentence);
  return clues.add(
    'dates in sentence',
    roughly(inSentence.length),
    inSentence.some((date) => hasClock(date.when)),
    isTimed,
  );
}
