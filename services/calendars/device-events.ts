import { AttendeeStatus, Availability, type ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';
import { copyNotes, eventTitle, itemIdInNotes } from '@/core/calendars/copy';
import type { CopyChange, CopyOutcome, EventContent, ExternalEvent } from '@/core/calendars/model';
import { type Period, periodOfDay } from '@/core/schedule/period';
import { DAY_MS } from '@/core/time/clock';
import { dayOf, type Instant, type Zone } from '@/core/time/zone';

/** How far a copy is looked for, either way. iOS searches at most four years at once. */
const SEARCH_MS = { near: 2 * DAY_MS, far: 720 * DAY_MS };

/** Android keeps all-day events between UTC midnights; iOS from local midnight to the last second of the last day. */
const allDayZone = (zone: Zone): Zone => (Platform.OS === 'android' ? 'UTC' : zone);

function sameDaysIn(to: Zone, { start, end }: Period, from: Zone): Period {
  const [first, last] = [dayOf(start, from), dayOf(Math.max(start, end - 1), from)];
  return { start: periodOfDay(first, to).start, end: periodOfDay(last, to).end };
}

function periodOfEvent(event: ExpoCalendarEvent, zone: Zone): Period {
  const period = { start: new Date(event.startDate).getTime(), end: new Date(event.endDate).getTime() };
  return event.allDay ? sameDaysIn('UTC', period, allDayZone(zone)) : period;
}

function fieldsOf({ title, allDay, ...period }: EventContent, zone: Zone): Parameters<ExpoCalendar['createEvent']>[0] {
  const timeZone = allDay ? allDayZone(zone) : zone;
  const { start, end } = allDay ? sameDaysIn(timeZone, period, 'UTC') : period;
  return {
    title,
    allDay,
    timeZone,
    endTimeZone: timeZone,
    startDate: new Date(start),
    endDate: new Date(allDay && Platform.OS === 'ios' ? end - 1000 : end),
    availability: allDay ? Availability.FREE : Availability.BUSY,
  };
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
    events.push({
      calendarId,
      eventId,
      title: eventTitle(event.title),
      allDay: event.allDay,
      ...periodOfEvent(event, zone),
      busy: event.availability !== Availability.FREE && !declined.get(eventId),
      itemId: itemIdInNotes(event.notes),
    });
  }
  return events;
}

/**
 * `ExpoCalendarEvent.get` can't do this: on iOS it takes another kind of id than events give.
 * An id can change when an account syncs, and the user can edit the notes or the time, so any two of the three decide.
 */
async function findCopy(calendar: ExpoCalendar, change: CopyChange, zone: Zone): Promise<ExpoCalendarEvent | null> {
  const { eventId, itemId, lastStart, content } = change;
  const starts = [...new Set([lastStart, content.start])];
  const isMarked = (event: ExpoCalendarEvent): boolean => itemIdInNotes(event.notes) === itemId;
  const isInPlace = (event: ExpoCalendarEvent): boolean => starts.includes(periodOfEvent(event, zone).start);
  const searches = starts.map((start): [Instant, number] => [start, SEARCH_MS.near]);
  if (eventId) searches.push([lastStart, SEARCH_MS.far]);
  for (const [middle, reach] of searches) {
    const events = await calendar.listEvents(new Date(middle - reach), new Date(middle + reach));
    const copy =
      events.find((event) => event.id === eventId && (isMarked(event) || isInPlace(event))) ??
      events.find((event) => isMarked(event) && isInPlace(event));
    if (copy) return copy;
  }
  return null;
}

async function write(
  calendar: ExpoCalendar,
  copy: ExpoCalendarEvent | null,
  { action, itemId, content }: CopyChange,
  zone: Zone,
): Promise<CopyOutcome> {
  if (!copy) {
    const created = await calendar.createEvent({ ...fieldsOf(content, zone), notes: copyNotes(itemId) });
    return { state: 'present', eventId: created.id };
  }
  if (action === 'remove') {
    await copy.delete();
    return { state: 'gone' };
  }
  await copy.update(fieldsOf(content, zone));
  return { state: 'present', eventId: copy.id };
}

export async function changeCopy(calendar: ExpoCalendar, change: CopyChange, zone: Zone): Promise<CopyOutcome> {
  const copy = await findCopy(calendar, change, zone);
  if (!copy && change.action !== 'create') return { state: 'gone' };
  if (copy && change.action === 'find') return { state: 'present', eventId: copy.id };
  if (!calendar.allowsModifications) return { state: 'refused' };
  return write(calendar, copy, change, zone).catch(() => ({ state: 'refused' }));
}
