import type { Entry } from '@/core/model/entry';
import { dayOfItem } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { type Day, mondayOf } from '@/core/time/day';

/** Records that are read together are stored together, on a named shelf. */
export const SHELF = {
  /** Timed items by their UTC day, with all-day and finished ones. */
  week: (day: Day): string => `week/${mondayOf(day)}`,
  /** Apart, so that "Earlier" need not open every past week. */
  unscheduled: (day: Day): string => `unscheduled/${mondayOf(day)}`,
  proposals: 'proposals',
  preps: (itemId: string): string => `preps/${itemId.slice(-2)}`,
  sessions: (day: Day): string => `sessions/${mondayOf(day)}`,
  deleted: (id: string): string => `deleted/${id.slice(-2)}`,
};

function shelfOfItem(item: Item): string {
  if (item.status === 'proposal') return SHELF.proposals;
  if (item.status === 'planned' && item.start === null && !item.allDay) return SHELF.unscheduled(item.date);
  return SHELF.week(dayOfItem(item, 'UTC'));
}

export function shelfOf(entry: Entry): string {
  if (entry.collection === 'items' && entry.record.deletedAt === null) return shelfOfItem(entry.record);
  if (entry.collection === 'preps' && entry.record.deletedAt === null) return SHELF.preps(entry.record.itemId);
  if (entry.collection === 'sessions' && entry.record.deletedAt === null) return SHELF.sessions(entry.record.date);
  return entry.record.deletedAt === null ? entry.collection : SHELF.deleted(entry.record.id);
}

/** The Monday of a shelf that holds a week's items. */
export function mondayOfShelf(shelf: string): Day | undefined {
  return /^(?:week|unscheduled)\/(.+)/.exec(shelf)?.[1];
}
