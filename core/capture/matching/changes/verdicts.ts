import { says } from '../../../model/remark';
import { uniqueBy, groupBy } from '../../../model/collections';
import { chanceOf } from '../../../reading/learned/clues';
import { isGeneral } from '../names';
import type { Planned } from '../planned';
import { clausesBehind, type Guess, mentionsOf } from './guess';
import type { Message } from './message';
import { NAMED } from './naming';
import type { Weighed } from './weigh-guess';

/** A change is made from the first chance, and offered from the second. */
const CHANCE = { sure: 0.35, possible: 0.15 };
/** In log-odds. */
const TIE = 0.3;

/** A guess that was taken up. */
export interface Verdict extends Guess {
  isSure: boolean;
  /** The text does say this, if perhaps of something else. */
  isStated: boolean;
  /** Others that it may as well be about. */
  rivals: Planned[];
}

/** "Swimming and judo are off", "no shift on Monday or Friday". */
function isSaidOfBoth(left: Guess, right: Guess, message: Message): boolean {
  const hasOwnWord = ({ suspect: { planned, clause } }: Guess, other: Guess): boolean =>
    planned.name.some(
      (word) => message.has(clause, word) && !isGeneral(word) && !other.suspect.planned.name.includes(word),
    );
  const hasOwnDay =
    left.old?.date && right.old?.date && left.old.date !== right.old.date && left.old.clause === right.old.clause;
  const isAlike =
    Math.abs(left.suspect.naming - right.suspect.naming) < 0.5 &&
    right.suspect.naming > 0.7 &&
    (left.old?.date !== right.old?.date ||
      left.targets[0].date === right.targets[0].date ||
      Boolean(left.old?.lastDay));
  const isRange =
    left.old === right.old && Boolean(left.old?.lastDay) && left.suspect.planned.title === right.suspect.planned.title;
  return (
    left.kind === right.kind &&
    left.kind !== 'amended' &&
    !left.becomes.start &&
    ((isAlike &&
      (Boolean(hasOwnDay && left.kind === 'cancelled') ||
        isRange ||
        (says(left.suspect.clause, 'every') && left.old === right.old))) ||
      (says(left.suspect.clause, 'list') && hasOwnWord(left, right) && hasOwnWord(right, left)))
  );
}

/** Whether a guess can't be true beside one that was taken up, since it rests on the same words or changes the same day. */
export function clash(taken: Guess, next: Guess, message: Message): boolean {
  const isOwnClause = !clausesBehind(taken).includes(next.suspect.clause);
  const shared = mentionsOf(taken).filter((one) => mentionsOf(next).includes(one));
  if (taken.suspect.planned.id !== next.suspect.planned.id) {
    const { namingHere, subjectOf, clause } = next.suspect;
    const isItsOwn =
      namingHere >= NAMED / 2
        ? next.suspect.isBestNamed
        : (subjectOf(clause) === 'still it' && taken.suspect.subjectOf(clause) !== 'still it') ||
          (next.old?.clause.sentence === clause.sentence && next.old.date !== taken.targets[0].date) ||
          (next.way === 'that day' && next.targets[0].date !== taken.targets[0].date);
    const sharesNewTime = shared.some(
      (one) =>
        taken.fresh.includes(one) && next.fresh.includes(one) && (one.start || one.date !== taken.targets[0].date),
    );
    const isApart =
      taken.suspect.clause !== clause &&
      isItsOwn &&
      !sharesNewTime &&
      (namingHere >= NAMED || (isOwnClause && shared.length === 0));
    return !isApart && !isSaidOfBoth(taken, next, message);
  }
  const sharesDay = taken.targets.some(({ date }) => next.targets.some((other) => other.date === date));
  const covers = (ending: Guess, other: Guess): boolean =>
    ending.reach === 'following' &&
    (other.reach === 'following' || (ending.kind === 'cancelled' && other.targets[0].date > ending.targets[0].date));
  const hasOwnDay = mentionsOf(next).some(
    ({ clause, date, form }) => clause === next.suspect.clause && date === next.targets[0].date && form !== 'weekly',
  );
  return sharesDay || covers(taken, next) || covers(next, taken) || !isOwnClause || shared.length > 0 || !hasOwnDay;
}

/** The same for guesses that would leave the plan alike. */
function effectOf({ kind, targets, reach, becomes }: Guess): string {
  const [{ id, date, start, item }] = targets;
  const after = { date, start, durationMin: item?.durationMin, ...becomes };
  return [kind, id, reach, after.date, after.start, after.durationMin, ...targets.map((one) => one.date)].join();
}

/** Guesses that would leave the plan alike add up. The first speaks for them. */
function judged(alike: Weighed[]) {
  const odds = alike.reduce((sum, { claim }) => sum + Math.exp(claim.score), 0);
  const strong = alike.filter(({ claim }) => Math.exp(claim.score) > odds / 10);
  const meant = Math.max(...strong.map(({ target }) => target.score));
  const said = odds / (1 + odds);
  const first = said / (1 + Math.exp(-meant));
  const second = alike.reduce((sum, guess) => sum + Math.exp(guess.second.score), 0);
  const both = Math.sqrt((second * first) / (1 - first));
  const chance = both / (1 + both);
  const isSure = chance >= CHANCE.sure && strong.some(({ isPlausible }) => isPlausible);
  const isStated = isSure || (said > 0.7 && strong.some(({ isOutspoken }) => isOutspoken));
  return alike.slice(0, 1).map((guess) => ({ ...guess, meant, said, chance, isSure, isStated }));
}

/** Takes up the likeliest guesses, one at a time. Changing the wrong item is the worst miss, so a close second is kept. */
export function verdictsOf(guesses: Weighed[], message: Message): Verdict[] {
  const meritOf = ({ target, claim }: Weighed): number => Math.log(chanceOf(target)) + claim.score;
  const verdicts: Verdict[] = [];
  let open = guesses.filter((guess) => meritOf(guess) > -4).sort((left, right) => meritOf(right) - meritOf(left));
  for (;;) {
    const [best, ...others] = [...groupBy(open, effectOf).values()]
      .flatMap(judged)
      .sort((left, right) => Number(right.isSure) - Number(left.isSure) || right.chance - left.chance);
    if (!best || best.chance < CHANCE.possible) return verdicts;
    const rivals = others.filter(
      (other) =>
        other.kind === best.kind &&
        other.meant > best.meant - TIE &&
        other.said > best.said - 0.1 &&
        clash(best, other, message),
    );
    verdicts.push({
      ...best,
      rivals: uniqueBy(
        [best, ...rivals].map(({ targets }) => targets[0]),
        ({ id }) => id,
      ).slice(1),
    });
    open = open.filter((guess) => !clash(best, guess, message));
  }
}
