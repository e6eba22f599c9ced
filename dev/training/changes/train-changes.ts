import { type Ranker, TABLE_BITS } from '@/core/capture/matching/changes/rankers';
import { hashOf } from '@/core/reading/text/hash';
import type { LabelledCase } from '../../scoring/cases';
import type { ChangeCase } from '../../scoring/change-cases';
import { readCase } from '../../scoring/read-case';
import { fit, type Tuning } from '../fit';
import { Random } from '../random';
import { type Lesson, lessonOf } from '../recording';
import { examplesOf } from './examples';
import { inACrowd, ordinary, plannedAlready, unplanned } from './scenes';

const TUNING: Tuning = { epochs: 20, rate: 0.15, shrink: 6, dropout: 0, minTexts: 3, smallest: 0.03 };

const byRanker = <Value>(make: (ranker: Ranker) => Value): Record<Ranker, Value> => ({
  target: make('target'),
  claim: make('claim'),
  second: make('second'),
  echo: make('echo'),
});

/** A lesson for each ranker from each text. */
export function lessonsOf(changes: ChangeCase[], others: LabelledCase[], read = readCase): Record<Ranker, Lesson>[] {
  const pool = changes.flatMap(({ plan }) => plan);
  return [...changes, ...others].map((one, index) => {
    const [reading, random, change] = [read(one), new Random(hashOf(one.id)), changes[index]];
    const scenes = change
      ? [change, inACrowd(change, reading, pool, random), unplanned(change)]
      : [index % 3 ? ordinary(one, reading, pool, random) : plannedAlready(one)];
    const examples = scenes.map((scene) => examplesOf(scene, reading, scene !== change));
    return byRanker((ranker) => lessonOf(examples.flatMap((all) => all[ranker])));
  });
}

export function fitChanges(lessons: Record<Ranker, Lesson>[]): Record<Ranker, Int8Array> {
  const ofRanker = (ranker: Ranker): Lesson[] => lessons.map((lesson) => lesson[ranker]);
  return byRanker((ranker) =>
    fit(ofRanker(ranker), TABLE_BITS, ranker === 'second' ? { ...TUNING, shrink: 2.5, dropout: 0.15 } : TUNING),
  );
}
