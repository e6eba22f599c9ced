import type { Guess } from '@/core/capture/matching/changes/guess';
import { daysBetween, shiftDay } from '@/core/time/day';
import type { Label } from '../../scoring/cases';
import { type ChangeCase, differenceOf, type Entry, keyOf } from '../../scoring/change-cases';

/** The guesses that do what the labels say, and leave none of it to another. */
export function rightGuesses<Some extends Guess>(guesses: Some[], labelled: ChangeCase): Some[] {
  const { gone, moved, prepared } = differenceOf(labelled);
  const isIn = (labels: Label[], entry: Entry): boolean => labels.some((label) => keyOf(label) === keyOf(entry));
  const possible = guesses.flatMap((guess) => {
    const { kind, targets, reach, becomes, suspect, isOneWeekday } = guess;
    const [{ title, date }] = targets;
    const shift = daysBetween(date, becomes.date ?? date);
    const follows = (other: string): boolean =>
      other >= date && ((shift === 0 && !isOneWeekday) || daysBetween(date, other) % 7 === 0);
    const days = reach === 'one' ? targets : suspect.occurrences.filter((one) => follows(one.date));
    const entries = days.map((one) => ({ ...one, durationMin: one.item?.durationMin }));
    const count = (labels: Label[]): number => labels.filter((label) => label.title === title).length;
    const isRight = (entry: Entry): boolean => {
      if (kind === 'amended') return isIn(prepared, entry);
      if (kind === 'cancelled') return isIn(gone, entry) && days.length <= count(gone) - count(moved);
      return isIn(gone, entry) && isIn(moved, { ...entry, ...becomes, date: shiftDay(entry.date, shift) });
    };
    return entries.every(isRight) ? { guess, keys: entries.map(keyOf) } : [];
  });
  return possible
    .filter(
      ({ keys }) => !possible.some((other) => other.keys.length > keys.length && other.keys.includes(keys[0] ?? '')),
    )
    .map(({ guess }) => guess);
}
