import { tidy } from '@/core/reading/naming/title';
import { anyOf, pattern } from '@/core/reading/patterns';
import { best } from '../numbers';
import { centreX, gapBelow, rowsOf, runsOf, type TextBox } from '../layout/box';
import { isOnlyTime, joined, type Phrase } from '../layout/phrase';
import { UNFINISHED } from '../layout/words';

const NOTHING_ON = pattern`^\W*${anyOf`off, day off, rest( day)?, rdo, free( period)?, none, n/a, x, break, recess`}?\W*$`;

/** Tells which of a row of headings each box stands under. */
export function columnFinder(headings: TextBox[], body: TextBox[]): (box: TextBox) => number {
  const sharing = (edge: (box: TextBox) => number): number =>
    body.filter((box) => headings.some((heading) => Math.abs(edge(heading) - edge(box)) < box.size / 2)).length;
  const areSetLeft = sharing(({ left }) => left) > Math.max(sharing(centreX), body.length / 3);
  return (box) =>
    areSetLeft
      ? Math.max(
          0,
          headings.findLastIndex(({ left, size }) => left - size < box.left),
        )
      : (best([...headings.entries()], ([, heading]) => -Math.abs(centreX(heading) - centreX(box)))?.[0] ?? 0);
}

/** The things written in one day's space. Each has one time at most, before its name or after it. */
export function entriesIn(phrases: Phrase[]): Phrase[] {
  const lines = joined(rowsOf(phrases));
  const groups = runsOf(
    lines,
    (upper, lower) => gapBelow(upper, lower) < (isOnlyTime(lower) && !upper.time ? 1.2 : 0.7),
  );
  return groups.flatMap((group) => {
    const timesLead = group[0].time !== '';
    const carriesOn = (last: Phrase, next: Phrase, entry: Phrase[]): boolean => {
      if (UNFINISHED.test(last.text) || !entry.some(({ time }) => time)) return true;
      return timesLead ? !next.time : !group.slice(group.indexOf(next)).some(({ time }) => time);
    };
    return joined(runsOf(group, carriesOn));
  });
}

/** An item's row, or none where the cell says that nothing is on. */
export function entryRow(name: string, day: string, time: string): string[][] {
  return NOTHING_ON.test(name) ? [] : [[tidy(name) || name, `${day} ${time}`]];
}
