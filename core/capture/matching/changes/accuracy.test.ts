import { corpusCases, isHeldOut } from '@/dev/scoring/cases';
import { changeCases, judgeChange } from '@/dev/scoring/change-cases';
import { readCase } from '@/dev/scoring/read-case';
import { ordinary, pastedTogether, plannedAlready } from '@/dev/training/changes/scenes';
import { Random } from '@/dev/training/random';

const share = (verdicts, figure) => verdicts.filter((verdict) => verdict[figure]).length / verdicts.length;

describe('changes that were held out of training', () => {
  const cases = changeCases().filter(isHeldOut);
  const judged = (some) => some.map((one) => judgeChange(one, readCase(one)));

  test('are matched no worse than they were, and most misses are marked', () => {
    const verdicts = judged(cases);
    expect(verdicts.length).toBeGreaterThan(200);
    expect(share(verdicts, 'needsNoEdit')).toBeGreaterThan(0.72);
    expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.07);
    expect(share(verdicts, 'isSilentlyWrong')).toBeLessThan(0.12);
    expect(
      share(
        verdicts.filter((one) => one.changesWrongItem),
        'isMarked',
      ),
    ).toBeGreaterThan(0.5);
    expect(
      share(
        verdicts.filter((one) => one.needsNoEdit),
        'isMarked',
      ),
    ).toBeLessThan(0.35);
  });

  test('seldom change the wrong item when two are pasted together', () => {
    const sameDay = (one) => cases.filter(({ now, tz }) => now.slice(0, 10) === one.now.slice(0, 10) && tz === one.tz);
    const verdicts = judged(cases.flatMap((one, seed) => pastedTogether(one, sameDay(one), new Random(seed)) ?? []));
    expect(verdicts.length).toBeGreaterThan(40);
    expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.15);
  });
});

describe('ordinary texts that were held out of training', () => {
  const pool = changeCases(['messages']).flatMap(({ plan }) => plan);
  const texts = corpusCases()
    .filter(isHeldOut)
    .map((one) => [one, readCase(one)]);

  test.each([
    ['a crowded plan with their namesakes on other days', ordinary, 0.04],
    ['a plan that has their things already', plannedAlready, 0.08],
  ])('move and remove next to nothing in %s', (_, sceneOf, marked) => {
    const verdicts = texts.map(([one, reading], seed) =>
      judgeChange(sceneOf(one, reading, pool, new Random(seed)), reading),
    );
    expect(verdicts.length).toBeGreaterThan(300);
    expect(share(verdicts, 'changesWrongItem')).toBeLessThan(0.01);
    expect(share(verdicts, 'isMarked')).toBeLessThan(marked);
  });
});
