import { groupBy } from '../../../model/collections';
import type { Steps } from '../../../model/steps';
import type { Planned } from '../planned';
import { misnamed } from './facts/objections';
import type { Guess } from './guess';
import type { Hearing } from './hearing';
import { anySays } from './message';
import { NAMED } from './naming';
import type { NewClues } from './rankers';
import { HOPELESS, type Weighed, weighBeside } from './weigh';

/** A change is offered from the first chance, made but marked from the second, and made plainly from the third. */
const CHANCE = { possible: 0.1, likely: 0.35, sure: 0.75 };
/** Another thing with this share of the best one's odds may as well be meant. */
const TIE = 0.7;
/** Training sees only some of the long texts that change nothing. */
const ODDS_AGAINST_IN_LONG_TEXT = 2;

/** A guess that was taken up. */
export interface Verdict extends Guess {
  isLikely: boolean;
  isSure: boolean;
  /** The text does say this, if perhaps of something else. */
  isStated: boolean;
  /** Others that it may as well be about. */
  rivals: Planned[];
}

/** The same for guesses that would leave the plan alike. */
function effectOf({ kind, targets, reach, becomes, isOneWeekday }: Guess): string {
  const [{ id, date, start, item }] = targets;
  const after = { date, start, durationMin: item?.durationMin, ...becomes };
  return [
    kind,
    id,
    reach,
    isOneWeekday,
    after.date,
    after.start,
    after.durationMin,
    ...targets.map((one) => one.date),
  ].join();
}

const oddsOf = (guesses: Weighed[]): number => guesses.reduce((sum, { clues }) => sum + Math.exp(clues.score), 0);

/** Guesses that would leave the plan alike add up, and the best of them speaks for all. */
function likeliest(guesses: Weighed[]): { best?: Weighed; odds: number } {
  const bestFirst = [...guesses].sort((left, right) => right.clues.score - left.clues.score);
  const effects = Array.from(groupBy(bestFirst, effectOf).values(), (alike) => ({
    best: alike[0],
    odds: oddsOf(alike),
  }));
  return effects.sort((left, right) => right.odds - left.odds)[0] ?? { odds: 0 };
}

/** A full plan has something on every day, so its day alone counts only beside a plain word of change. */
function isWorthAsking({ suspect, kind, old }: Guess, hearing: Hearing): boolean {
  if (suspect.naming >= NAMED) return true;
  const isOfAnother = Object.values(misnamed(suspect, kind, hearing)).includes(true);
  return (
    old !== undefined && !isOfAnother && anySays(suspect.its, 'moved', 'instead', 'off', 'none', 'dropped', 'unable')
  );
}

const thingOf = ({ targets }: Guess): string => targets[0].id;

/** Takes up the likeliest changes, one at a time. Changing the wrong item is the worst miss, so a close second is kept. */
export function* verdictsOf(guesses: Weighed[], hearing: Hearing, newClues: NewClues): Steps<Verdict[]> {
  const verdicts: Verdict[] = [];
  for (let open = guesses; open.length > 0; yield) {
    const strongest = open.reduce((one, other) => (other.clues.score > one.clues.score ? other : one));
    const clauses = new Set(hearing.message.around(strongest.suspect.clause));
    const isNear = ({ suspect }: Guess): boolean => clauses.has(suspect.clause);
    const near = open.filter(isNear);
    const { best = strongest, odds } = likeliest(near);
    open = weighBeside(best, open, hearing, newClues).filter(({ clues }) => clues.score > HOPELESS);

    // What it rules out are the other readings of its words.
    const kept = groupBy(open.filter(isNear), thingOf);
    const readings = Array.from(groupBy(near, thingOf), ([id, own]) => ({
      id,
      own,
      odds: oddsOf(own) - oddsOf(kept.get(id) ?? []),
    }));
    const ofThing = readings.find(({ id }) => id === thingOf(best))?.odds ?? odds;
    const chance = ofThing / (ofThing + (hearing.message.isLong ? ODDS_AGAINST_IN_LONG_TEXT : 1));
    if (chance < CHANCE.possible) break;
    const ties = readings.filter((reading) => reading.id !== thingOf(best) && reading.odds > TIE * ofThing);
    open = open.filter(
      (guess) => guess.suspect.clause !== best.suspect.clause || !ties.some(({ id }) => id === thingOf(guess)),
    );
    if (chance < CHANCE.likely && !isWorthAsking(best, hearing)) continue;
    verdicts.push({
      ...best,
      isLikely: chance >= CHANCE.likely,
      isSure: odds / readings.reduce((sum, reading) => sum + reading.odds, 1) >= CHANCE.sure,
      isStated: chance >= CHANCE.likely / 2 || best.told > best.meant,
      rivals: ties.flatMap(({ own }) => likeliest(own).best?.targets[0] ?? []),
    });
  }
  return verdicts;
}
