import type { ReadChange } from '../../../model/reading';
import type { Slot } from '../../read-item';
import type { Planned } from '../planned';
import { dayFit, isWeekly, slotFit } from './fit';
import type { Suspect } from './hearing';
import type { Clause, Mention } from './message';

const MAX_OCCURRENCES = 5;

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
  /** Of a series on several weekdays, whether only the target's is meant. */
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

/** From a day on, a series on several weekdays may change on all of them or on that one. */
export function onward(days: Aim): (Aim & Pick<Guess, 'reach' | 'isOneWeekday'>)[] {
  const hasSeveral = /BYDAY=\w\w,/.test(days.targets[0].item?.repeat?.rule ?? '');
  return (hasSeveral ? [false, true] : [undefined]).map((isOneWeekday) => ({
    ...days,
    reach: 'following',
    isOneWeekday,
  }));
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

/** The occurrences that some words give. */
export function mentioned({ occurrences }: Suspect, mentions: Mention[]): Aim[] {
  const aims = mentions.flatMap((old) => {
    const given = occurrences.filter((one) => slotFit(old, one) > 0);
    const exact = given.filter((one) => dayFit(old, one) !== 'a week out');
    const days = old.form === 'next weekday' || exact.length === 0 ? given : exact;
    return days.slice(0, old.date && !isWeekly(old) ? 2 : 1).flatMap((target) => aim('mentioned', [target], old));
  });
  return aims.slice(0, MAX_OCCURRENCES);
}
