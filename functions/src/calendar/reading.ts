import type { calendar_v3 } from '@googleapis/calendar';
import { detailsOfEvent } from '@/core/calendars/copy';
import type { WebCalendarFailure } from '@/core/calendars/endpoints';
import {
  CALENDAR_LIMITS,
  type ExternalEvent,
  type LinkedCalendar,
  PLAIN_CALENDAR_COLOR,
  WEB_CALENDAR_PREFIX,
} from '@/core/calendars/model';
import type { Period } from '@/core/schedule/period';
import { Refusal } from '../shared/refusal';
import { type CalendarApi, unless } from './google';

/** The largest pages that Google gives. */
const PAGE_SIZE = { calendars: 250, events: 2500 };
const EVENT_FIELDS =
  'nextPageToken,items(id,recurringEventId,status,eventType,summary,description,location,hangoutLink,start,end,transparency,attendees(self,responseStatus))';

type PageRequest<T> = (pageToken?: string) => Promise<{ data: { items?: T[]; nextPageToken?: string | null } }>;

export const googleIdOf = (calendarId: string): string => calendarId.slice(WEB_CALENDAR_PREFIX.length);

/** A page may be short, or empty, and still not be the last. */
export async function allPages<T>(request: PageRequest<T>): Promise<T[]> {
  const items: T[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await request(pageToken);
    items.push(...(data.items ?? []));
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return items;
}

export async function readCalendars(api: CalendarApi): Promise<LinkedCalendar[]> {
  const entries = await allPages((pageToken) => api.calendarList.list({ pageToken, maxResults: PAGE_SIZE.calendars }));
  const account = entries.find((entry) => entry.primary)?.id ?? '';
  return entries.map((entry) => ({
    id: WEB_CALENDAR_PREFIX + entry.id,
    name: entry.summaryOverride || entry.summary || account,
    account,
    color: entry.backgroundColor ?? PLAIN_CALENDAR_COLOR,
    writable: /^(owner|writer)/.test(entry.accessRole ?? ''),
    isPrimary: entry.primary === true,
    isShown: entry.primary === true || entry.selected === true,
  }));
}

export function toExternalEvent(calendarId: string, event: calendar_v3.Schema$Event): ExternalEvent[] {
  const { id, start, end, attendees } = event;
  if (!id || !start || !end || event.status === 'cancelled' || event.eventType === 'workingLocation') return [];
  const isDeclined = attendees?.some(({ self, responseStatus }) => self && responseStatus === 'declined');
  return [
    {
      calendarId,
      eventId: event.recurringEventId ?? id,
      ...detailsOfEvent({
        title: event.summary,
        location: event.location,
        notes: event.description,
        url: event.hangoutLink,
      }),
      start: Date.parse(start.dateTime ?? String(start.date)),
      end: Date.parse(end.dateTime ?? String(end.date)),
      allDay: !start.dateTime,
      busy: event.transparency !== 'transparent' && !isDeclined,
    },
  ];
}

export async function readEvents(api: CalendarApi, calendarIds: string[], period: Period): Promise<ExternalEvent[]> {
  let count = 0;
  async function readCalendar(calendarId: string): Promise<ExternalEvent[]> {
    const reading = allPages(async (pageToken) => {
      const page = await api.events.list({
        calendarId: googleIdOf(calendarId),
        timeMin: new Date(period.start).toISOString(),
        timeMax: new Date(period.end).toISOString(),
        singleEvents: true,
        // With more guests than this, only the user's own answer is sent.
        maxAttendees: 1,
        maxResults: PAGE_SIZE.events,
        fields: EVENT_FIELDS,
        pageToken,
      });
      count += page.data.items?.length ?? 0;
      if (count > CALENDAR_LIMITS.eventsPerLink) throw new Refusal<WebCalendarFailure>('too-many-events');
      return page;
    });
    // A calendar that is no longer shared can stay in the list, and must not keep the others from being read.
    return ((await unless(['missing'], reading)) ?? []).flatMap((event) => toExternalEvent(calendarId, event));
  }
  return (await Promise.all(calendarIds.map(readCalendar))).flat();
}
