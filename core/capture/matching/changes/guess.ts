import { uniqueBy } from '../../../model/collections';
import type { ReadChange } from '../../../model/reading';
import { says } from '../../../model/remark';
import type { Slot } from '../../read-item';
import type { Planned } from '../planned';
import { clockFit, dayFit, isWeekly, slotFit } from './fit';
import type { Suspect } from './hearing';
import type { Clause, Mention } from './message';

const MAX_OCCURRENCES = 4;

/** One thing that a clause may do to something planned. */
export interface Guess extends Pick<ReadChange, 'kind' | 'becomes'> {
  suspect: Suspect;
  /** How its days were picked. */
  way:
    | 'mentioned'
    | 'next'
    | 'that day'
    | 'that week'
    | 'listed'
    | 'until'
    | 'weeks'
    | 'all'
    | 'from'
    | 'after'
    | 'after weeks';
  targets: [Planned, ...Planned[]];
  reach: 'one' | 'following';
  /** Of a series on several weekdays, only the target's ends. */
  isOneWeekday?: boolean;
  /** The words that pick its days, and those that give its new time. */
  old?: Mention;
  fresh: Mention[];
}

export type Aim = Pick<Guess, 'way' | 'old' | 'targets'>;

/** None, where there are no such days. */
export function aim(way: Guess['way'], [first, ...others]: readonly Planned[], old?: Mention): Aim[] {
  return first ? [{ way, targets: [first, ...others], old }] : [];
}

export function outcomeOf({ targets: [target], becomes }: Guess): Slot {
  return { date: becomes.date ?? target.date, start: becomes.start ?? target.start };
}

export const mentionsOf = ({ old, fresh }: Guess): Mention[] => (old ? [old, ...fresh] : fresh);

/** In text order. */
export function clausesBehind(guess: Guess): Clause[] {
  const clauses = new Set([guess.suspect, ...mentionsOf(guess)].map(({ clause }) => clause));
  return [...clauses].sort((left, right) => left.index - right.index);
}

/** The occurrences that some words give, each with the words that give it best. */
export function mentioned({ occurrences, bearing, clause }: Suspect, mentions: Mention[]): Aim[] {
  const fits = mentions.flatMap((old) => {
    const mayDiffer = !old.start || old.clause === clause || old.role === 'old' || says(old.clause, 'asked');
    const isGiven = (one: Planned): boolean =>
      slotFit(old, one) > 0 &&
      (bearing(old) > 0.5 || dayFit(old, one) === 'same') &&
      (mayDiffer || clockFit(old, one) !== 'other');
    const given = occurrences.filter(isGiven).slice(0, old.date && !isWeekly(old) ? 2 : 1);
    return given.map((target) => ({
      target,
      old,
      fit: slotFit(old, target) * bearing(old) + Number(old.role === 'old'),
    }));
  });
  const best = uniqueBy(
    fits.sort((left, right) => right.fit - left.fit),
    ({ target }) => target,
  );
  return best.slice(0, MAX_OCCURRENCES).flatMap(({ target, old }) => aim('mentioned', [target], old));
}
