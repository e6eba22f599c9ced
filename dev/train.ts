import { corpusCases, isHeldOut } from './scoring/cases';
import { saveWeights } from './training/pack';
import { trainRankers } from './training/train-rankers';
import { truthOf } from './training/truth';
import { typedNotes } from './training/typed-notes';

const written = corpusCases().filter((one) => !isHeldOut(one));
const cases = [...written, ...typedNotes(written)];
console.log(
  `Training on ${written.length} texts, and ${cases.length - written.length} typed notes made from their titles.`,
);
saveWeights(trainRankers(cases.map(truthOf), (ranker) => console.log(`  ${ranker}`)).weights);
