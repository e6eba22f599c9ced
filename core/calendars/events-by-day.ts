import type { DiaryEvent } from '../schedule/diary';
import { type Period, periodOfDay } from '../schedule/period';
import { MINUTE_MS } from '../time/clock';
import type { Day } from '../time/day';
import type { Instant, Zone } from '../time/zone';
import { contentKey } from './copy';
import type { ItemVersion } from './copy-jobs';
import type { ExternalEvent, LinkedCalendar } from './model';

/** A phone can take this long to hear that an event was deleted in its account. */
const MIRROR_LAG_MS = 60 * MINUTE_MS;

export interface LinkReading {
  calendars: readonly LinkedCalendar[];
  events: readonly ExternalEvent[];
  readAt: Instant;
}

/** Unlike an overlap, this holds for an event of no length too. */
const touches = (event: Period, day: Period): boolean =>
  event.start < day.end && (event.end > day.start || event.start === day.start);

function isOwnCopy(item: ItemVersion, readAt: Instant): boolean {
  return item !== undefined && (item.deletedAt === null || readAt < item.deletedAt + MIRROR_LAG_MS);
}

/** A day's events, less the copies of the user's own items, and less what an earlier link brought too. */
export function eventsOnDay(
  readings: readonly LinkReading[],
  day: Day,
  zone: Zone,
  findItem: (id: string) => ItemVersion,
): DiaryEvent[] {
  const [localDay, utcDay] = [periodOfDay(day, zone), periodOfDay(day, 'UTC')];
  const broughtBy = new Map<string, LinkReading>();
  const drawn: DiaryEvent[] = [];
  for (const reading of readings) {
    for (const event of reading.events) {
      if (!touches(event, event.allDay ? utcDay : localDay)) continue;
      const { calendarId, eventId, itemId, title, start, end, allDay } = event;
      const calendar = reading.calendars.find(({ id }) => id === calendarId);
      if (!calendar?.isShown || (broughtBy.get(contentKey(event)) ?? reading) !== reading) continue;
      broughtBy.set(contentKey(event), reading);
      if (itemId && isOwnCopy(findItem(itemId), reading.readAt)) continue;
      const key = `${calendarId} ${eventId} ${start}`;
      const period = allDay ? localDay : { start, end };
      drawn.push({ key, title, allDay, ...period, busy: event.busy && end > start, color: calendar.color });
    }
  }
  return drawn.sort((left, right) => Number(right.allDay) - Number(left.allDay) || left.start - right.start);
}
