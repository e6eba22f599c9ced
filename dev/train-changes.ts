import { corpusCases, isHeldOut, type LabelledCase } from './scoring/cases';
import { changeCases } from './scoring/change-cases';
import { fitChanges, lessonsOf } from './training/changes/train-changes';
import { saveWeights } from './training/pack';

const isTaught = (one: LabelledCase): boolean => !isHeldOut(one);
/** Long texts are slow to read and easy to tell from a change, so a third of them will do. */
const isLikeAChange = ({ text }: LabelledCase, index: number): boolean => text.length < 450 || index % 3 === 0;
const [changes, others] = [changeCases().filter(isTaught), corpusCases().filter(isTaught).filter(isLikeAChange)];
console.log(
  `Training on ${changes.length} texts that come with a plan, and ${others.length} that must leave one alone.`,
);
saveWeights({ changes: fitChanges(lessonsOf(changes, others)) }, 'core/capture/matching/changes');
