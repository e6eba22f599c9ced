import { corpusCases, isHeldOut } from '@/dev/scoring/cases';
import { changeCases, judgeChange } from '@/dev/scoring/change-cases';
import { readCase } from '@/dev/scoring/read-case';
import { ordinary, plannedAlready } from '@/dev/training/changes/scenes';
import { Random } from '@/dev/training/random';

const share = (verdicts, figure) => verdicts.filter((verdict) => verdict[figure]).length / verdicts.length;

test('changes that were held out of training are matched no worse than they were', () => {
  const verdicts = changeCases()
    .filter(isHeldOut)
    .map((one) => judgeChange(one, readCase(one)));
  expect(verdicts.length).toBeGreaterThan(150);
  expect(share(verdicts, 'needsNoEdit')).toBeGreaterThan(0.72);
  expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.07);
});

describe('ordinary texts that were held out of training', () => {
  const pool = changeCases(['messages']).flatMap(({ plan }) => plan);
  const texts = corpusCases()
    .filter(isHeldOut)
    .map((one) => [one, readCase(one)]);

  test.each([
    ['a crowded plan with their namesakes on other days', ordinary],
    ['a plan that has their things already', plannedAlready],
  ])('move and remove next to nothing in %s', (_, sceneOf) => {
    const verdicts = texts.map(([one, reading], seed) =>
      judgeChange(sceneOf(one, reading, pool, new Random(seed)), reading),
    );
    expect(verdicts.length).toBeGreaterThan(300);
    expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.01);
  });
});
