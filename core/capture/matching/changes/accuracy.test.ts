import { corpusCases, isHeldOut } from '@/dev/scoring/cases';
import { changeCases, judgeChange } from '@/dev/scoring/change-cases';
import { readCase } from '@/dev/scoring/read-case';
import { ordinary } from '@/dev/training/changes/scenes';
import { Random } from '@/dev/training/random';

const share = (verdicts, figure) => verdicts.filter((verdict) => verdict[figure]).length / verdicts.length;

test.each([
  ['held-out', 0.5, 0.1],
  ['short', 0.8, 0.03],
])('%s changes are matched no worse than they were', (file, right, wrongItem) => {
  const verdicts = changeCases(file).map((one) => judgeChange(one, readCase(one)));
  expect(share(verdicts, 'needsNoEdit')).toBeGreaterThanOrEqual(right);
  expect(share(verdicts, 'changesWrongItem')).toBeLessThanOrEqual(wrongItem);
});

test('ordinary texts leave a crowded plan alone, and their namesakes on other days too', () => {
  const pool = changeCases('messages').flatMap(({ plan }) => plan);
  const verdicts = corpusCases()
    .filter(isHeldOut)
    .map((one, index) => {
      const reading = readCase(one);
      return judgeChange(ordinary(one, reading, pool, new Random(index)), reading);
    });
  expect(verdicts.length).toBeGreaterThan(200);
  expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.02);
});
