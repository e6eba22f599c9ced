import { groupBy } from '../model/collections';
import { rootIdOf } from '../model/occurrence-ids';
import type { Diary } from '../schedule/diary';
import type { Day } from '../time/day';
import { type Thing, thingsOn } from './things';

export type OneOff = Thing & { day: Day; lastDay: Day };

function isWorthListing({ item }: Thing): boolean {
  if (!item) return true;
  return item.planId === null && (item.status === 'planned' || (item.status === 'done' && item.kind === 'event'));
}

/**
 * The events and open deadlines that come once in these days, in time order: a birthday, but not a weekly lesson.
 * A calendar's repeats are known by their titles.
 */
export function oneOffsIn(diary: Diary, days: readonly Day[]): OneOff[] {
  const found = new Map<string, OneOff>();
  for (const day of days) {
    const things = thingsOn(diary, day).filter(isWorthListing);
    things.sort((left, right) => (left.period?.start ?? 0) - (right.period?.start ?? 0));
    for (const thing of things) found.set(thing.key, { ...(found.get(thing.key) ?? { ...thing, day }), lastDay: day });
  }
  const routines = groupBy(found.values(), ({ item, title }) => (item ? rootIdOf(item) : `calendar ${title}`));
  return [...routines.values()].filter((routine) => routine.length === 1).flat();
}
