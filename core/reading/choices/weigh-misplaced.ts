import type { Survey } from '../candidates/anchors';
import { hasClock } from '../dates/when';
import { chanceOf, type Clues, roughly } from '../learned/clues';
import type { Model } from '../learned/model';
import { giversTo, type Judged } from './candidate';
import { CHANCES } from './select';

/** Whether a kept item is on the wrong day or at the wrong time, or is nothing at all. */
export function weighMisplaced(item: Judged, survey: Survey, model: Model): Clues {
  const { anchor, timing, joins, titles, whens } = item;
  const [isTimed, when = {}] = [timing.start !== null, whens[0]];
  const clues = model.clues('misplaced').add('kind', anchor.kind, isTimed).add('genre', survey.genre, isTimed);
  clues.addLevel('chance', item.chance, CHANCES).addLevel('alone', chanceOf(item.alone), CHANCES, isTimed);
  clues.addLevel('title', titles[0]?.chance ?? 0, [0, 0.2, 0.5, 0.8], titles[0]?.value.sentence === anchor.sentence);
  for (const part of ['day', 'time', 'run'] as const)
    clues.addLevel('join doubt', 1 - (joins[part]?.[0]?.chance ?? 1), [0.01, 0.03, 0.1, 0.2, 0.35, 0.5], part);
  clues.add('runs', timing.span !== null, when.repeat?.unit, Boolean(when.lastDay));
  clues.add('several', whens.length > 1).add('clock', when.start?.exact, when.zone !== undefined);
  const unused = survey.dates
    .slice(Math.max(0, anchor.datesBefore - 4), anchor.datesBefore + 5)
    .filter((date) => date !== anchor && !giversTo(item).includes(date));
  const inSentence = unused.filter(({ sentence }) => sentence === anchor.sentence);
  const hasOtherTime = inSentence.some((date) => hasClock(date.when));
  clues.add('loose times', Math.min(unused.filter(({ kind }) => kind === '<time>').length, 2), isTimed);
  clues.add('listed', Boolean(anchor.sentence.block.diary), isTimed);
  return clues.add('dates in sentence', roughly(inSentence.length), hasOtherTime, isTimed);
}
