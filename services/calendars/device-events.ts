import { AttendeeStatus, Availability, type ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';
import { detailsOfEvent } from '@/core/calendars/copy';
import type { ExternalEvent } from '@/core/calendars/model';
import { type Period, periodOfDay } from '@/core/schedule/period';
import { dayOf, type Zone } from '@/core/time/zone';

/** Android keeps all-day events between UTC midnights; iOS from local midnight to the last second of the last day. */
export const allDayZone = (zone: Zone): Zone => (Platform.OS === 'android' ? 'UTC' : zone);

export function sameDaysIn(to: Zone, { start, end }: Period, from: Zone): Period {
  const [first, last] = [dayOf(start, from), dayOf(Math.max(start, end - 1), from)];
  return { start: periodOfDay(first, to).start, end: periodOfDay(last, to).end };
}

export function periodOfEvent(event: ExpoCalendarEvent, zone: Zone): Period {
  const period = { start: new Date(event.startDate).getTime(), end: new Date(event.endDate).getTime() };
  return event.allDay ? sameDaysIn('UTC', period, allDayZone(zone)) : period;
}

/** iOS marks the user among the guests; on Android they are the calendar's owner. */
async function isDeclined(event: ExpoCalendarEvent, owner: string | undefined): Promise<boolean> {
  const isInvitation = Platform.OS === 'ios' ? event.organizer : event.organizerEmail?.toLowerCase() !== owner;
  if (!isInvitation) return false;
  return (await event.getAttendees()).some(
    ({ status, isCurrentUser, email }) =>
      status === AttendeeStatus.DECLINED && (isCurrentUser ?? email?.toLowerCase() === owner),
  );
}

export function toExternalEvent(event: ExpoCalendarEvent, calendarId: string, zone: Zone): ExternalEvent {
  return {
    calendarId,
    eventId: event.id,
    ...detailsOfEvent(event),
    allDay: event.allDay,
    ...periodOfEvent(event, zone),
    busy: event.availability !== Availability.FREE,
  };
}

export async function toExternalEvents(
  listed: ExpoCalendarEvent[],
  [calendarId, calendar]: [string, ExpoCalendar],
  zone: Zone,
): Promise<ExternalEvent[]> {
  const owner = calendar.ownerAccount?.toLowerCase();
  // The occurrences of a repeat share one id and one list of guests.
  const declined = new Map<string, boolean>();
  const events: ExternalEvent[] = [];
  for (const event of listed) {
    // iOS spells it "cancelled", unlike the library's own enum.
    if (event.status?.startsWith('cancel')) continue;
    const eventId = event.id;
    if (!declined.has(eventId)) declined.set(eventId, await isDeclined(event, owner));
    const read = toExternalEvent(event, calendarId, zone);
    events.push(declined.get(eventId) ? { ...read, busy: false } : read);
  }
  return events;
}
