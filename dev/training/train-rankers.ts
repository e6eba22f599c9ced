import { atOnce } from '@/core/model/steps';
import { PARTS } from '@/core/reading/candidates/joins';
import { candidatesOf } from '@/core/reading/choices/choose';
import { select } from '@/core/reading/choices/select';
import { modelOf, type Ranker, RANKERS, unpack, type Weights } from '@/core/reading/learned/model';
import { type LabelledCase, mustBeRight } from '../scoring/cases';
import {
  aloneExamples,
  detailExamples,
  joinExamples,
  misplacedExamples,
  selectExamples,
  titleExamples,
} from './examples';
import { fit, type Tuning } from './fit';
import { type Example, type Lesson, lessonOf, recordingModel } from './recording';
import type { Truth } from './truth';

const FOLDS = 4;
const SELECTION_ROUNDS = 3;
const USUAL: Tuning = { epochs: 10, rate: 0.12, shrink: 1.5, dropout: 0.3, minTexts: 2, smallest: 0.04 };
export const TUNING: Partial<Record<Ranker, Partial<Tuning>>> = {
  title: { epochs: 8, dropout: 0.35, minTexts: 3 },
  dated: { epochs: 6, rate: 0.08, shrink: 4, minTexts: 3 },
  undated: { epochs: 6, rate: 0.1, minTexts: 3 },
  place: { dropout: 0.15 },
  prep: { dropout: 0.15 },
  select: { dropout: 0.05, shrink: 2, minTexts: 5 },
  misplaced: { dropout: 0, shrink: 8, rate: 0.08, minTexts: 10 },
};

export const importanceOf = (labelled: LabelledCase): number =>
  mustBeRight(labelled)
    ? 4
    : labelled.kind === 'made'
      ? 0.55
      : new Set(labelled.items.map(({ title }) => title)).size > 4
        ? 0.7
        : 1.1;

export const fitRanker = (ranker: Ranker, lessons: Lesson[]): Int8Array =>
  fit(lessons, RANKERS[ranker], { ...USUAL, ...TUNING[ranker] });

export interface Trained {
  weights: Weights;
  /** The early rankers, each trained without every nth case. */
  folds: Weights[];
}

/**
 * Later rankers build on earlier ones, and must learn how those do on text that is new to them. So each early ranker is
 * also trained with a fold of the cases left out, and speaks for that fold.
 */
export function trainRankers(truths: Truth[], report: (ranker: Ranker) => void): Trained {
  const weights = unpack({});
  const folds = Array.from({ length: FOLDS }, () => ({ ...weights }));
  const recorder = recordingModel(weights);
  const modelFor = (index: number): ReturnType<typeof modelOf> => modelOf(folds[index % FOLDS] ?? weights);

  function train(ranker: Ranker, examplesOf: (truth: Truth, index: number) => Example[]): Lesson[] {
    const lessons = truths.map((truth, index) => lessonOf(examplesOf(truth, index), importanceOf(truth.of)));
    weights[ranker] = fitRanker(ranker, lessons);
    report(ranker);
    return lessons;
  }
  function trainInFolds(...[ranker, examplesOf]: Parameters<typeof train>): void {
    const lessons = train(ranker, examplesOf);
    folds.forEach(
      (fold, left) =>
        (fold[ranker] = fitRanker(
          ranker,
          lessons.filter((_, index) => index % FOLDS !== left),
        )),
    );
  }

  for (const part of PARTS) trainInFolds(part, (truth) => joinExamples(part, truth, recorder));
  for (const ranker of ['dated', 'undated'] as const)
    trainInFolds(ranker, (truth, index) => aloneExamples(ranker, truth, recorder, modelFor(index)));
  trainInFolds('title', (truth) => titleExamples(truth, recorder));

  const unseen = truths.map(({ survey }, index) => atOnce(candidatesOf(survey, modelFor(index))));
  const judge = ({ survey }: Truth, index: number): ReturnType<typeof select> =>
    select(unseen[index] ?? [], survey, recorder);
  for (let round = 0; round < SELECTION_ROUNDS; round++)
    train('select', (truth, index) => selectExamples(truth, judge(truth, index)));
  train('misplaced', (truth, index) => misplacedExamples(truth, judge(truth, index), recorder));
  for (const ranker of ['task', 'allDay', 'place', 'link', 'prep'] as const)
    train(ranker, (truth, index) => detailExamples(ranker, truth, unseen[index] ?? [], recorder));
  return { weights, folds };
}
