import type { Plan } from '../model/plan';
import type { DiaryEvent } from '../schedule/diary';
import { type Period, periodOfDay } from '../schedule/period';
import type { Day } from '../time/day';
import type { Instant, Zone } from '../time/zone';
import { contentKey } from './copy';
import type { ItemVersion } from './copy-jobs';
import { isAtItemsTime, MIRROR_LAG_MS } from './match-copies';
import type { ExternalEvent, LinkedCalendar } from './model';

export interface LinkReading {
  calendars: readonly LinkedCalendar[];
  events: readonly ExternalEvent[];
  readAt: Instant;
}

interface Viewpoint {
  plan: Plan;
  zone: Zone;
  findItem(id: string): ItemVersion;
}

/** Unlike an overlap, this holds for an event of no length too. */
const touches = (event: Period, day: Period): boolean =>
  event.start < day.end && (event.end > day.start || event.start === day.start);

function isHiddenCopy(event: ExternalEvent, readAt: Instant, { findItem, plan, zone }: Viewpoint): boolean {
  const item = event.itemId ? findItem(event.itemId) : undefined;
  if (!item) return false;
  return item.deletedAt === null
    ? !event.isAstray || isAtItemsTime(event, plan, zone)
    : readAt < item.deletedAt + MIRROR_LAG_MS;
}

/** A day's events, less the copies of the user's own items, and less what an earlier link brought too. */
export function eventsOnDay(readings: readonly LinkReading[], day: Day, viewpoint: Viewpoint): DiaryEvent[] {
  const [localDay, utcDay] = [periodOfDay(day, viewpoint.zone), periodOfDay(day, 'UTC')];
  const broughtBy = new Map<string, LinkReading>();
  const drawn: DiaryEvent[] = [];
  for (const reading of readings) {
    for (const event of reading.events) {
      if (!touches(event, event.allDay ? utcDay : localDay)) continue;
      const { calendarId, eventId, itemId, title, start, end, allDay, place, link } = event;
      const calendar = reading.calendars.find(({ id }) => id === calendarId);
      if (!calendar?.isShown || (broughtBy.get(contentKey(event)) ?? reading) !== reading) continue;
      broughtBy.set(contentKey(event), reading);
      if (isHiddenCopy(event, reading.readAt, viewpoint)) continue;
      const seriesKey = `${calendarId} ${eventId}`;
      const names = { key: `${seriesKey} ${contentKey(event)}`, seriesKey, title };
      const period = allDay ? localDay : { start, end };
      const details = { calendarName: calendar.name, place, link, copyOf: (event.isAstray && itemId) || undefined };
      drawn.push({ ...names, allDay, ...period, busy: event.busy && end > start, color: calendar.color, ...details });
    }
  }
  return drawn.sort((left, right) => Number(right.allDay) - Number(left.allDay) || left.start - right.start);
}
