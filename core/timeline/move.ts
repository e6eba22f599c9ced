import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Item } from '../model/records';
import { dayOf, type Instant, type Zone } from '../time/zone';

/** The item at another start. Loose words such as "tonight" may no longer be true, so they go. */
export function startingAt(item: Item, start: Instant, zone: Zone): Item {
  return {
    ...item,
    start,
    date: dayOf(start, zone),
    durationMin: item.durationMin ?? DEFAULT_DURATION_MIN,
    allDay: false,
    timeWords: null,
  };
}
