import { groupBy, uniqueBy } from '../../../model/collections';
import type { Planned } from '../planned';
import type { Guess } from './guess';
import type { Hearing } from './hearing';
import type { NewClues } from './rankers';
import { type Weighed, weighBeside } from './weigh';

/** A change is offered from the first chance, made but marked from the second, and made plainly from the third. */
const CHANCE = { possible: 0.1, likely: 0.35, sure: 0.75 };
/** Another thing with this share of the best one's odds may as well be meant. */
const TIE = 0.7;
const HOPELESS = -7;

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

/** Guesses with one key add up. The likeliest come first. */
function ranked(guesses: Weighed[], keyOf: (guess: Guess) => string): { alike: Weighed[]; odds: number }[] {
  return Array.from(groupBy(guesses, keyOf).values(), (alike) => ({ alike, odds: oddsOf(alike) })).sort(
    (left, right) => right.odds - left.odds,
  );
}

/** Takes up the likeliest changes, one at a time. Changing the wrong item is the worst miss, so a close second is kept. */
export function verdictsOf(guesses: Weighed[], hearing: Hearing, newClues: NewClues): Verdict[] {
  const verdicts: Verdict[] = [];
  const thingOf = ({ targets }: Guess): string => targets[0].id;
  for (let open = guesses.filter(({ clues }) => clues.score > HOPELESS); ;) {
    const [effect] = ranked(open, effectOf);
    const best = effect?.alike.reduce((one, other) => (other.clues.score > one.clues.score ? other : one));
    if (!effect || !best) return verdicts;
    const left = weighBeside(best, open, hearing, newClues);
    // What it rules out are the other readings of its words.
    const kept = groupBy(left, thingOf);
    const readings = ranked(open, thingOf).flatMap(({ alike, odds }) => {
      const [target] = ranked(alike, effectOf)[0]?.alike[0]?.targets ?? [];
      return target ? { target, odds: odds - oddsOf(kept.get(target.id) ?? []) } : [];
    });
    const total = readings.reduce((sum, { odds }) => sum + odds, 1);
    const own = readings.find(({ target }) => target.id === thingOf(best))?.odds ?? 0;
    if (own / (1 + own) < CHANCE.possible) return verdicts;
    const isLikely = own / (1 + own) >= CHANCE.likely;
    const rivals = readings.filter(({ target, odds }) => target.id !== thingOf(best) && odds > TIE * own);
    verdicts.push({
      ...best,
      isLikely,
      isSure: effect.odds / total >= CHANCE.sure,
      isStated: isLikely || best.told > best.meant,
      rivals: uniqueBy(
        rivals.map(({ target }) => target),
        ({ id }) => id,
      ),
    });
    open = left.filter(({ clues }) => clues.score > HOPELESS);
  }
}
