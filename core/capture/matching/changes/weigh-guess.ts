import { groupBy, memoise } from '../../../model/collections';
import { says } from '../../../model/remark';
import type { Clues } from '../../../reading/learned/clues';
import { addEvidence, type Evidence, total } from './evidence';
import type { Guess } from './guess';
import type { Hearing, Suspect } from './hearing';
import { NAMED } from './naming';
import type { NewClues } from './rankers';
import { addSetting, addWords } from './second-opinion';
import { weighClaim, weighDoubts } from './weigh-claim';
import { weighDaysOff, weighNewTime, weighReach } from './weigh-details';
import { weighName, weighSlot } from './weigh-target';

const LEVELS = [-2, -1, 0, 1, 2, 3];
const HOPELESS = -2;

export interface Weighed extends Guess {
  /** Whether this thing is meant, and if so, whether the text says this of it. */
  target: Clues;
  claim: Clues;
  /** Both at once, with no hand weights. Its mistakes are other ones. */
  second: Clues;
  /** By the hand weights alone: whether it may be done unasked, and whether the text's words are plain. */
  isPlausible: boolean;
  isOutspoken: boolean;
}

function byHand(guess: Guess, hearing: Hearing) {
  const gather = (...ways: ((guess: Guess, hearing: Hearing) => Evidence)[]): Evidence[] =>
    ways.map((weigh) => weigh(guess, hearing));
  const ofClaim = gather(weighClaim);
  if (total(...ofClaim) > HOPELESS) ofClaim.push(weighDoubts(guess, hearing));
  const claim = total(...ofClaim);
  const ofTarget = claim > HOPELESS && gather(weighName, weighSlot);
  if (!ofTarget || total(...ofTarget) < HOPELESS) return [];
  const ofDetails = gather(weighReach, guess.kind === 'moved' ? weighNewTime : weighDaysOff);
  const [target, details] = [total(...ofTarget), total(...ofDetails)];
  return [{ ...guess, ofTarget, ofClaim, ofDetails, target, claim, details, merit: target + claim + details }];
}

/** Hand weights give each guess its first odds, and the rankers correct them. */
export function weighGuesses(guesses: Guess[], hearing: Hearing, newClues: NewClues): Weighed[] {
  const { message } = hearing;
  const all = guesses.flatMap((guess) => byHand(guess, hearing));
  const byClause = groupBy(all, ({ suspect }) => suspect.clause);
  const bestRivalOf = memoise((suspect: Suspect) =>
    (byClause.get(suspect.clause) ?? []).reduce(
      (best, one) => (one.suspect === suspect ? best : Math.max(best, one.target)),
      HOPELESS,
    ),
  );
  const aboutTheSame = memoise(({ clause, planned }: Suspect) =>
    message
      .around(clause)
      .flatMap((other) => byClause.get(other)?.filter(({ suspect }) => suspect.planned.id === planned.id) ?? []),
  );
  const settingOf = memoise((suspect: Suspect) =>
    memoise((kind: string) => addSetting(newClues('second', kind), suspect, message)),
  );

  return all.map((one) => {
    const { kind, way, reach, suspect, merit, targets } = one;
    const lead = one.target - bestRivalOf(suspect);
    const target = addEvidence(newClues('target', kind), ...one.ofTarget)
      .assume(one.target + Math.min(0, lead / 2))
      .addLevel('lead', lead, [-1, -0.3, 0.3, 1.5]);

    let [behind, behindHere, orMoved] = [0, 0, HOPELESS];
    for (const other of aboutTheSame(suspect)) {
      if (other.kind === kind) behind = Math.min(behind, merit - other.merit);
      if (other.kind === kind && other.suspect === suspect) behindHere = Math.min(behindHere, merit - other.merit);
      const isItsMove = kind !== 'moved' && other.kind === 'moved' && other.targets[0].date === targets[0].date;
      if (isItsMove && other.details > -1 && other.target > Math.max(0, bestRivalOf(other.suspect) - 0.3))
        orMoved = Math.max(orMoved, other.claim);
    }
    const isExplicit =
      says(suspect.clause, 'off', 'moved', 'instead', 'bring') || (says(suspect.clause, 'none') && way !== 'next');
    const claim = addEvidence(newClues('claim', kind), ...one.ofClaim, ...one.ofDetails)
      .assume(0.8 * (one.claim + behindHere) + 0.2 * behind)
      .addLevel('claim', one.claim, LEVELS)
      .addLevel('details', one.details, LEVELS)
      .addLevel('target', one.target, [0, 2, 4])
      .addLevel('behind', behind, [-4, -2, -1, -0.01])
      .addLevel('or moved', orMoved, [0, 1, 2, 3])
      .addLevel('length', message.text.length, [400, 900, 1600], isExplicit)
      .add('way', way, reach, Boolean(suspect.planned.item?.repeat));
    const second = addEvidence(
      addWords(newClues('second', kind), one),
      ...one.ofTarget,
      ...one.ofClaim,
      ...one.ofDetails,
    )
      .include(settingOf(suspect)(kind))
      .addLevel('lead', lead, [-1, -0.3, 0.3, 1.5]);
    const leastClaim =
      message.isLong || (kind === 'moved' && reach === 'one' && (way === 'next' || way === 'that week')) ? 0.55 : -0.05;
    const isPlausible =
      one.target > (suspect.naming < NAMED ? 0.3 : -0.3) &&
      one.claim > leastClaim &&
      one.details > -1.3 &&
      one.target + one.claim > 1.7;
    return { ...one, target, claim, second, isPlausible, isOutspoken: one.claim > 1 };
  });
}
