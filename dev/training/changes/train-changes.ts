import { TABLE_BITS } from '@/core/capture/matching/changes/rankers';
import { groupBy } from '@/core/model/collections';
import { hashOf } from '@/core/reading/text/hash';
import type { LabelledCase } from '../../scoring/cases';
import type { ChangeCase } from '../../scoring/change-cases';
import { readCase } from '../../scoring/read-case';
import { fit, type Tuning } from '../fit';
import { Random } from '../random';
import { type Example, type Lesson, lessonOf } from '../recording';
import { examplesOf } from './examples';
import { doneAlready, inACrowd, ordinary, pastedTogether, plannedAlready, unplanned } from './scenes';

export const TUNING: Tuning = { epochs: 12, rate: 0.15, shrink: 2, dropout: 0.3, minTexts: 4, smallest: 0.03 };
/** A made-up scene counts for less, since its strangers outnumber those in a real plan. */
const WEIGHT = { given: 1, made: 0.3, ordinary: 1 };

/** A lesson from each text. */
export function lessonsOf(changes: ChangeCase[], others: LabelledCase[], read = readCase): Lesson[] {
  const pool = changes.flatMap(({ plan }) => plan);
  const dayOf = ({ now, locale }: ChangeCase): string => `${now.slice(0, 10)} ${locale}`;
  const byDay = groupBy(changes, dayOf);
  return [...changes, ...others].map((one, index) => {
    const [reading, random, change] = [read(one), new Random(hashOf(one.id)), changes[index]];
    const learn = (scene: ChangeCase, weight: number): Example[] => examplesOf(scene, reading, weight, random);
    if (!change)
      return lessonOf(learn(index % 3 ? ordinary(one, reading, pool, random) : plannedAlready(one), WEIGHT.ordinary));
    const isSingleMove = change.kind === 'move' && index % 3 === 0;
    const made = [
      inACrowd(index % 2 ? change : unplanned(change), reading, pool, random),
      ...(isSingleMove ? [doneAlready(change)] : []),
    ];
    const both = index % 4 === 0 && pastedTogether(change, byDay.get(dayOf(change)) ?? [], random);
    return lessonOf([
      ...learn(change, WEIGHT.given),
      ...made.flatMap((scene) => learn(scene, WEIGHT.made)),
      ...(both ? examplesOf(both, read(both), WEIGHT.made, random) : []),
    ]);
  });
}

export const fitChanges = (lessons: Lesson[]): Int8Array => fit(lessons, TABLE_BITS, TUNING);
