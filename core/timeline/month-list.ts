import { groupBy } from '../model/collections';
import type { Diary } from '../schedule/diary';
import { familyOf } from '../schedule/outlook';
import type { Day } from '../time/day';
import { type Thing, thingsOn } from './things';

export type OneOff = Thing & { day: Day; lastDay: Day };

function isWorthListing({ item }: Thing): boolean {
  if (!item) return true;
  return item.planId === null && (item.status === 'planned' || (item.status === 'done' && item.kind === 'event'));
}

/** The events and open deadlines that come once in these days, in time order: a birthday, but not a weekly lesson. */
export function oneOffsIn(diary: Diary, days: readonly Day[]): OneOff[] {
  const found = new Map<string, OneOff>();
  for (const day of days) {
    const things = thingsOn(diary, day).filter(isWorthListing);
    things.sort((left, right) => (left.period?.start ?? 0) - (right.period?.start ?? 0));
    for (const thing of things) found.set(thing.key, { ...(found.get(thing.key) ?? { ...thing, day }), lastDay: day });
  }
  const routines = groupBy(found.values(), ({ item, event }) => familyOf(item ?? event));
  return [...routines.values()].filter((routine) => routine.length === 1).flat();
}
