import { LIMITS } from '../model/limits';
import type { Item } from '../model/records';
import { shorten } from '../model/text';
import { periodOf, periodOfDay } from '../schedule/period';
import type { EventContent } from './model';

/** A calendar has no "not yet scheduled", so an untimed item's copy is all-day. */
export function contentOf(item: Item): EventContent {
  const period = periodOf(item);
  return { title: item.title, allDay: period === null, ...(period ?? periodOfDay(item.date, 'UTC')) };
}

export function contentKey({ title, start, end, allDay }: EventContent): string {
  return `${start} ${end} ${allDay} ${title}`;
}

/** Notes are the one field that every calendar keeps and passes on to the user's other devices. */
export function copyNotes(itemId: string): string {
  return `Planned in Dayleaf (ref ${itemId})`;
}

export function itemIdInNotes(notes: string | null | undefined): string | null {
  return notes?.match(/Dayleaf\s+\(ref\s+([\w-]{1,64})\)/)?.[1] ?? null;
}

/** Private events, and those of a calendar shared as free or busy only, come without a title. */
export function eventTitle(title: string | null | undefined): string {
  return shorten(title?.replace(/\s+/g, ' ').trim() || 'Busy', LIMITS.titleChars);
}
