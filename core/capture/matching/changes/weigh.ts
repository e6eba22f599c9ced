import { memoise } from '../../../model/collections';
import { flatMapInSteps, type Steps } from '../../../model/steps';
import type { Clues } from '../../../reading/learned/clues';
import { addBeside, contradicts } from './facts/beside';
import { addDetails, addOnward, addUse } from './facts/details';
import { bystanding, misread } from './facts/elsewhere';
import { addFacts, addSigns, levelOf, type Signs } from './facts/facts';
import { addNaming, slotFacts } from './facts/meant';
import { borneOut, misnamed, misplaced, unsaid } from './facts/objections';
import { addCues, addDoubts, addWording, claimFacts, outspoken } from './facts/told';
import { type Guess, outcomeOf } from './guess';
import type { Hearing, Suspect } from './hearing';
import type { Clause, Mention } from './message';
import { NAMED } from './naming';
import type { NewClues } from './rankers';

/** The log-odds of a guess that meets every condition. */
const BEST = 5;
/** Changing the wrong item is the worst miss, so an objection counts for more than training finds. */
const CAUTION = -0.4;
export const HOPELESS = -6;

export interface Weighed extends Guess {
  /** Its log-odds against changing nothing. */
  clues: Clues;
  /** The logs of the chances that the text is about this thing, and that it tells of such a change. */
  meant: number;
  told: number;
}

/** A first time and a new length are told in other words than a move. */
function actOf(guess: Guess): string {
  const [[target], { date, start }] = [guess.targets, outcomeOf(guess)];
  if (guess.kind !== 'moved' || date !== target.date) return guess.kind;
  return start === target.start ? 'resized' : target.start ? 'moved' : 'timed';
}

/** Guesses share most of their clues, which are gathered once. */
function shared<Key, Found>(gather: (key: Key, setting: string) => Found): (key: Key, setting: string) => Found {
  const known = memoise((key: Key) => memoise((setting: string) => gather(key, setting)));
  return (key, setting) => known(key)(setting);
}

/** A guess must meet four conditions: its thing is meant, its change is told and stood by, and its details are right. */
export function weighGuesses<Some extends Guess>(
  guesses: Some[],
  hearing: Hearing,
  newClues: NewClues,
  least = HOPELESS,
): Steps<(Some & Weighed)[]> {
  const { message } = hearing;
  const naming = shared((suspect: Suspect, act) => addNaming(newClues('meant', act), suspect, act, hearing));
  const wording = shared((clause: Clause, act) => addWording(newClues('told', act), clause, message));
  const cues = shared((suspect: Suspect, act) => addCues(newClues('told', act), suspect, message));
  const firm = shared((suspect: Suspect, kind) =>
    addDoubts(newClues('firm', kind), suspect, hearing).assume(2).asCondition(),
  );
  const doubts = shared((suspect: Suspect, kind) => unsaid(suspect, kind, hearing));
  const misnomers = shared((suspect: Suspect, kind) => misnamed(suspect, kind, hearing));
  const objected = shared((suspect: Suspect, kind) =>
    addSigns(addSigns(newClues('firm', kind), doubts(suspect, kind), -5), misnomers(suspect, kind), -2.5),
  );
  const onward = shared((suspect: Suspect, kind) => addOnward(newClues('onward', kind), suspect, message));
  const use = shared((mention: Mention, as) => addUse(newClues('details'), as, mention));

  return flatMapInSteps(guesses, (guess) => {
    const { suspect, kind, way, old, fresh, reach } = guess;
    const act = actOf(guess);
    const told = addFacts(addSigns(newClues('told', act), outspoken(guess), 1.5), claimFacts(guess, hearing))
      .include(wording(suspect.clause, act))
      .include(cues(suspect, act))
      .asCondition();
    const clues = newClues('firm').assume(BEST).include(told).include(objected(suspect, kind));
    if (clues.score < least) return [];
    const meant = addFacts(newClues('meant', act), slotFacts(guess, hearing), levelOf(suspect.naming, 0.1, NAMED))
      .include(naming(suspect, act))
      .asCondition();
    if (clues.include(meant).score < least) return [];
    const details = addDetails(newClues('details', kind), guess, hearing);
    if (reach === 'following') details.include(onward(suspect, kind));
    if (old) details.include(use(old, `${kind} ${way === 'listed' ? 'mentioned' : way}`));
    fresh.forEach((mention, at) => details.include(use(mention, at === 0 ? 'new' : 'with')));
    const objections: [Signs, number][] = [
      [misread(guess, hearing), -2],
      [misplaced(guess), -3],
      [bystanding(guess, hearing), -3],
      [borneOut(guess, hearing), -4],
    ];
    for (const [signs, logOdds] of objections) addSigns(clues, signs, logOdds);
    const against = [doubts(suspect, kind), misnomers(suspect, kind), ...objections.map(([signs]) => signs)];
    if (against.some((signs) => Object.values(signs).includes(true))) clues.lean(CAUTION);
    clues.include(firm(suspect, kind)).include(details.asCondition());
    return { ...guess, clues, meant: meant.score, told: told.score + firm(suspect, kind).score };
  });
}

/** The guesses that are left once a change is taken up. Those near it must also be a change of their own. */
export function weighBeside<Some extends Weighed>(
  taken: Guess,
  guesses: Some[],
  hearing: Hearing,
  newClues: NewClues,
): Some[] {
  const near = new Set(hearing.message.around(taken.suspect.clause));
  return guesses.flatMap((guess) => {
    if (contradicts(taken, guess)) return [];
    if (!near.has(guess.suspect.clause)) return guess;
    const apart = addBeside(newClues('beside', guess.kind), taken, guess, hearing).assume(-2).asCondition();
    return { ...guess, clues: newClues('beside').include(guess.clues).include(apart) };
  });
}
