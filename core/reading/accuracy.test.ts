import { corpusCases, isHeldOut } from '@/dev/scoring/cases';
import { figuresOf } from '@/dev/scoring/judge';
import { readAndJudge } from '@/dev/scoring/read-case';

const cases = corpusCases();

test('texts that were held out of training read no worse than they did', () => {
  const figures = figuresOf(cases.filter(isHeldOut).map(readAndJudge));
  const floors = {
    'no edit needed': 0.58,
    precision: 0.81,
    recall: 0.8,
    tappable: 0.9,
    place: 0.82,
    link: 0.92,
    task: 0.95,
  };
  expect(Object.entries(floors).filter(([name, floor]) => !(figures[name] >= floor))).toEqual([]);
  expect(figures['silently wrong']).toBeLessThan(0.06);
  expect(figures['items marked']).toBeLessThan(0.22);
});

test.each(cases.filter(({ kind }) => kind === 'fault' || kind === 'report'))('$id needs no edit', (labelled) => {
  const { read, required, needsNoEdit } = readAndJudge(labelled);
  expect(read.filter((got) => !got.isWanted)).toEqual([]);
  expect(required.filter((want) => !want.got)).toEqual([]);
  expect(needsNoEdit).toBe(true);
});

test('nearly every short example needs no edit', () => {
  const examples = cases.filter(({ kind }) => kind === 'example');
  expect(figuresOf(examples.map(readAndJudge))['no edit needed']).toBeGreaterThan(0.94);
});
