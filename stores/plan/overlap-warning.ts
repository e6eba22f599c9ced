import type { Item } from '@/core/model/records';
import { type BusyPeriod, conflictsWith } from '@/core/schedule/busy';
import { periodOf } from '@/core/schedule/period';
import { dayOf } from '@/core/time/zone';
import { useClockStore } from '../clock-store';
import { ask } from '../question-store';
import { currentDiary } from './diary';

const MAX_LINES = 12;

export interface Clash {
  title: string;
  with: readonly BusyPeriod[];
}

/** Warns, but never blocks. True when nothing overlaps, or the user saves anyway. */
export async function acceptClashes(candidates: readonly Clash[]): Promise<boolean> {
  const clashes = candidates.filter((clash) => clash.with.length > 0);
  if (!clashes[0]) return true;
  const { wording, zone } = useClockStore.getState();
  const others = [...new Map(clashes.flatMap((clash) => clash.with).map((busy) => [busy.id, busy])).values()];
  const lines = others
    .sort((left, right) => left.start - right.start)
    .slice(0, MAX_LINES)
    .map((busy) => `${busy.title}, ${wording.date(dayOf(busy.start, zone))}, ${wording.period(busy)}`);
  const answer = await ask({
    title: 'Times overlap',
    message: clashes.length === 1 ? `“${clashes[0].title}” overlaps:` : `${clashes.length} new items overlap these:`,
    lines: others.length > MAX_LINES ? [...lines, `and ${others.length - MAX_LINES} more`] : lines,
    answers: ['Save anyway', 'Back'],
  });
  return answer === 'Save anyway';
}

export function acceptOverlapsOf(item: Item): Promise<boolean> {
  const period = periodOf(item);
  return acceptClashes([{ title: item.title, with: period ? conflictsWith(currentDiary(), period, item.id) : [] }]);
}
