import type { Item } from '../model/records';
import { contentOf } from './copy';
import { jobKey } from './copy-jobs';
import type { CopyChange, ExternalEvent } from './model';

interface Match {
  events: ExternalEvent[];
  /** Copies that the read should have brought. Each may only have been moved, so it must be looked for. */
  unseen: CopyChange[];
}

const placeOf = ({ calendarId, eventId }: Item['externalRefs'][number]): string => `${calendarId} ${eventId}`;

/** Holds what was read from some calendars against the items of the same days. */
export function matchCopies(events: ExternalEvent[], items: Iterable<Item>, calendarIds: string[]): Match {
  const read = new Set(events.map(placeOf));
  const itemIdAt = new Map<string, string>();
  const seen = new Set<string>();
  const unseen: CopyChange[] = [];
  for (const item of items) {
    for (const ref of item.externalRefs.filter(({ calendarId }) => calendarIds.includes(calendarId))) {
      const place = { ...ref, itemId: item.id };
      if (read.has(placeOf(ref))) {
        itemIdAt.set(placeOf(ref), item.id);
        seen.add(jobKey(place));
      } else {
        const content = contentOf(item);
        unseen.push({ ...place, action: 'find', content, lastStart: content.start });
      }
    }
  }
  // A ref outranks the notes, which the user can erase, or pass on to an event of their own by duplicating a copy.
  const itemIdOf = ({ calendarId, eventId, itemId }: ExternalEvent): string | null =>
    itemIdAt.get(placeOf({ calendarId, eventId })) ??
    (itemId && seen.has(jobKey({ itemId, calendarId })) ? null : itemId);
  return { events: events.map((event) => ({ ...event, itemId: itemIdOf(event) })), unseen };
}
