import { corpusCases, isHeldOut } from './scoring/cases';
import { changeCases } from './scoring/change-cases';
import { fitChanges, lessonsOf } from './training/changes/train-changes';
import { saveWeights } from './training/pack';

const [changes, others] = [['messages', 'short'].flatMap(changeCases), corpusCases().filter((one) => !isHeldOut(one))];
console.log(
  `Training on ${changes.length} texts that come with a plan, and ${others.length} that must leave one alone.`,
);
saveWeights(fitChanges(lessonsOf(changes, others)), 'core/capture/matching/changes');
