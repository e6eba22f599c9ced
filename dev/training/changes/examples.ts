import { guessesIn } from '@/core/capture/matching/changes/guesses';
import { Hearing } from '@/core/capture/matching/changes/hearing';
import { type NewClues, type Ranker, TABLE_BITS } from '@/core/capture/matching/changes/rankers';
import { clash, verdictsOf } from '@/core/capture/matching/changes/verdicts';
import { type Weighed, weighGuesses } from '@/core/capture/matching/changes/weigh-guess';
import { weighEcho } from '@/core/capture/matching/changes/weigh-echo';
import { PlannedThings } from '@/core/capture/matching/planned';
import { groupBy } from '@/core/model/collections';
import type { Reading } from '@/core/model/reading';
import { contextAt } from '../../case-protocol';
import { memoryWith, surroundingsOf } from '../../plan-case';
import { type ChangeCase, differenceOf } from '../../scoring/change-cases';
import { isUsableTitle, pair, sameStart } from '../../scoring/match';
import { type Example, RecordedClues } from '../recording';
import { rightGuesses } from './truth';

const BLANK = new Int8Array(2 ** TABLE_BITS);
const recording: NewClues = (_, setting) => new RecordedClues(BLANK, setting, []);
/** A wrong guess at something this plainly meant is the claim's fault, and any other is the target's. */
const PLAINLY_MEANT = 1.5;
/** Of a scene that was made up. Its strangers outnumber those in a real plan. */
const MADE_WEIGHT = { target: 0.1, others: 0.7 };

export function hear({ text, plan, now, tz, locale }: ChangeCase, reading: Reading): Hearing {
  const context = contextAt(now, tz, locale);
  return new Hearing(text, reading, new PlannedThings(surroundingsOf(memoryWith(plan, context).plan, context)));
}

function echoExamples(scene: ChangeCase, right: Weighed[], hearing: Hearing, weight: number): Example[] {
  const sure = (guess: Weighed): Weighed => {
    const [target, claim] = [recording('target').assume(3), recording('claim').assume(guess.claim.score + 5)];
    return { ...guess, target, claim, second: claim, isPlausible: true };
  };
  const changes = verdictsOf(right.map(sure), hearing.message);
  const { added } = differenceOf(scene);
  const named = pair(added, hearing.items, (want, got) => sameStart(want, got) && isUsableTitle(want, got.title));
  const unnamed = added.filter((want) => ![...named.values()].includes(want));
  const placed = pair(unnamed, hearing.items, sameStart);
  return hearing.items.flatMap((item) => {
    const isNews = named.has(item) || placed.has(item);
    const clues = weighEcho(item, changes, hearing, recording('echo'));
    return clues && (isNews || scene.kind !== 'ordinary')
      ? { options: [clues], merits: [Number(!isNews)], weight }
      : [];
  });
}

export function examplesOf(scene: ChangeCase, reading: Reading, isMade: boolean): Record<Ranker, Example[]> {
  const hearing = hear(scene, reading);
  // A text that is planned already may rightly add its prep.
  const isJudged = ({ kind }: Weighed): boolean =>
    kind !== 'amended' || scene.kind !== 'ordinary' || differenceOf(scene).added.length > 0;
  const guesses = weighGuesses(guessesIn(hearing), hearing, recording).filter(isJudged);
  const right = rightGuesses(guesses, scene);
  const { gone, prepared } = differenceOf(scene);
  const [target, claim, second]: [Example[], Example[], Example[]] = [[], [], []];
  if (![...gone, ...prepared].every(({ title }) => right.some(({ targets }) => targets[0].title === title)))
    return { target, claim, second, echo: [] };

  const weight = isMade ? MADE_WEIGHT : { target: 1, others: 1 };
  const stating = new Set(right.filter((guess) => guess.claim.score > 0).map(({ suspect }) => suspect.clause));
  const isMisaimed = (guess: Weighed): boolean =>
    stating.has(guess.suspect.clause) || scene.kind === 'unplanned' || guess.target.score < PLAINLY_MEANT;
  const oddsOf = (guess: Weighed): number => guess.claim.score + guess.target.score;

  for (const own of groupBy(guesses, ({ suspect }) => suspect.planned.id).values()) {
    const wanted = own.filter((guess) => right.includes(guess));
    const misaimed = own.filter(
      (guess) => isMisaimed(guess) && guess.claim.score > (scene.kind === 'ordinary' ? 1 : -0.5),
    );
    const [aimed] = [...(wanted.length > 0 ? wanted : misaimed)].sort((left, next) => oddsOf(next) - oddsOf(left));
    if (aimed) target.push({ options: [aimed.target], merits: [Number(wanted.length > 0)], weight: weight.target });

    // The right guess must beat those that it rules out, and doing nothing must beat the rest.
    const ruledOut = own.filter((guess) => wanted.some((other) => clash(other, guess, hearing.message)));
    const rest = own.filter((guess) => !ruledOut.includes(guess));
    const choices = (ranker: 'claim' | 'second', others: Weighed[]): Example[] =>
      [ruledOut, others]
        .filter(({ length }) => length > 0)
        .map((among) => ({
          options: [recording(ranker), ...among.map((guess) => guess[ranker])],
          merits: [Number(among === others), ...among.map((guess) => Number(wanted.includes(guess)))],
          weight: weight.others,
        }));
    claim.push(
      ...choices(
        'claim',
        rest.filter((guess) => !isMisaimed(guess)),
      ),
    );
    second.push(...choices('second', rest));
  }
  return { target, claim, second, echo: echoExamples(scene, right, hearing, weight.others) };
}
