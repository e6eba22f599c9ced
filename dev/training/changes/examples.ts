import { weighEcho } from '@/core/capture/matching/changes/facts/echo';
import type { Guess } from '@/core/capture/matching/changes/guess';
import { guessesIn } from '@/core/capture/matching/changes/guesses';
import { Hearing } from '@/core/capture/matching/changes/hearing';
import { type NewClues, PART_SIZE, RANKERS } from '@/core/capture/matching/changes/rankers';
import { weighBeside, weighGuesses } from '@/core/capture/matching/changes/weigh';
import { PlannedThings } from '@/core/capture/matching/planned';
import type { Reading } from '@/core/model/reading';
import { atOnce } from '@/core/model/steps';
import { contextAt } from '../../case-protocol';
import { memoryWith, surroundingsOf } from '../../plan-case';
import { type ChangeCase, differenceOf } from '../../scoring/change-cases';
import { isUsableTitle, pair, sameStart } from '../../scoring/match';
import type { Random } from '../random';
import { type Example, RecordedClues } from '../recording';
import { rightGuesses } from './truth';

const BLANK = new Int8Array(PART_SIZE);

export function hear({ text, plan, now, tz, locale }: ChangeCase, reading: Reading): Hearing {
  const context = contextAt(now, tz, locale);
  return new Hearing(text, reading, new PlannedThings(surroundingsOf(memoryWith(plan, context).plan, context)));
}

function echoExamples(scene: ChangeCase, changes: Guess[], hearing: Hearing, newClues: NewClues): Example[] {
  const { added } = differenceOf(scene);
  const items = [...hearing.items, ...hearing.maybes];
  const named = pair(added, hearing.items, (want, got) => sameStart(want, got) && isUsableTitle(want, got.title));
  const unnamed = added.filter((want) => ![...named.values()].includes(want));
  const placed = pair(unnamed, items, (want, got) =>
    hearing.items.includes(got) ? sameStart(want, got) || isUsableTitle(want, got.title) : sameStart(want, got),
  );
  return items.flatMap((item) => {
    const isNews = named.has(item) || placed.has(item);
    const clues = weighEcho(item, changes, hearing, newClues('echo'));
    return clues && (isNews || scene.kind !== 'ordinary' || hearing.maybes.includes(item))
      ? { options: [clues], merits: [Number(!isNews)] }
      : [];
  });
}

/** Each right change must come first in its turn, and after the last, changing nothing must. */
function choicesIn(scene: ChangeCase, hearing: Hearing, newClues: NewClues, random: Random): Example[] {
  const { gone, prepared, added } = differenceOf(scene);
  // A text that is planned already may rightly add its prep.
  const guesses = atOnce(guessesIn(hearing)).filter(
    ({ kind }) => kind !== 'amended' || scene.kind !== 'ordinary' || added.length > 0,
  );
  const right = rightGuesses(guesses, scene);
  if (![...gone, ...prepared].every(({ title }) => right.some(({ targets }) => targets[0].title === title))) return [];

  const [examples, taken]: [Example[], Guess[]] = [[], []];
  const marked = guesses.map((guess) => ({ ...guess, isRight: right.includes(guess) }));
  for (let open = atOnce(weighGuesses(marked, hearing, newClues, -Infinity)); open.length > 0;) {
    const wanted = open.filter(({ isRight }) => isRight);
    examples.push({
      options: [newClues('details'), ...open.map(({ clues }) => clues)],
      merits: [Number(wanted.length === 0), ...open.map(({ isRight }) => Number(isRight))],
    });
    if (wanted.length === 0) break;
    const next = random.pick(wanted);
    taken.push(next);
    open = weighBeside(next, open, hearing, newClues);
  }
  return [...examples, ...echoExamples(scene, taken, hearing, newClues)];
}

export function examplesOf(scene: ChangeCase, reading: Reading, weight: number, random: Random): Example[] {
  const recorded: [slots: number[], part: number][] = [];
  const newClues: NewClues = (ranker, setting) => {
    const slots: number[] = [];
    recorded.push([slots, RANKERS.indexOf(ranker)]);
    return new RecordedClues(BLANK, setting, slots);
  };
  const examples = choicesIn(scene, hear(scene, reading), newClues, random);
  for (const [slots, part] of recorded) slots.forEach((slot, at) => (slots[at] = slot + part * PART_SIZE));
  return examples.map((example) => ({ ...example, weight }));
}
