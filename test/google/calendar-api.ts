// The part of Google Calendar's v3 API that Dayleaf uses, written from its reference and its guide to errors.
import { randomUUID } from 'node:crypto';
import { toWallTime } from '@/core/time/zone';
import { startsOf } from '../support/repeats';
import type { Account, Calendar } from './accounts';

export type Reply = [status: number, body?: any];

const FAR = Date.parse('2040-01-01');

export const failure = (code: number, reason = 'backendError', domain = 'global'): Reply => [
  code,
  { error: { code, message: reason, errors: [{ domain, reason, message: reason }] } },
];

/** "The number of events in the resulting page may be less than this value, or none at all": here the first is empty. */
function page(items: unknown[], query: URLSearchParams, sizes: { usual: number; most: number }): Reply {
  if (!query.has('pageToken') && items.length > 0) return [200, { items: [], nextPageToken: 'from-0' }];
  const first = Number(query.get('pageToken')?.slice('from-'.length) ?? 0);
  const next = first + Math.min(Number(query.get('maxResults') ?? sizes.usual), sizes.most);
  return [200, { items: items.slice(first, next), ...(next < items.length && { nextPageToken: `from-${next}` }) }];
}

const instantOf = (time: any) => Date.parse(time.dateTime ?? time.date);

/** A series' occurrences as its rule gives them. */
function occurrences({ recurrence, ...event }: any, until: number): any[] {
  if (!recurrence) return [event];
  const [first, zone] = [instantOf(event.start), event.start.date ? 'UTC' : (event.start.timeZone ?? 'UTC')];
  const timeAt = (instant: number) => {
    const iso = new Date(instant).toISOString();
    return event.start.date ? { date: iso.slice(0, 10) } : { dateTime: iso };
  };
  return startsOf(recurrence[0], first, zone, until).flatMap((start) => {
    const { day, clock } = toWallTime(start, zone);
    const written =
      (event.start.date ? `;VALUE=DATE:` : `;TZID=${zone}:`) +
      (event.start.date ? day : `${day}T${clock}00`).replace(/[-:]/g, '');
    if (recurrence.includes(`EXDATE${written}`)) return [];
    const id = `${event.id}_${Object.values(timeAt(start))[0].replace(/[-:]|\.000/g, '')}`;
    const times = {
      start: timeAt(start),
      originalStartTime: timeAt(start),
      end: timeAt(start + instantOf(event.end) - first),
    };
    return { ...event, id, recurringEventId: event.id, ...times };
  });
}

/** An exception is stored as an event of its own, under its occurrence's id. */
function eventWithId(calendar: Calendar, id: string): any {
  const series = calendar.events.get(id.split('_')[0]!);
  return calendar.events.get(id) ?? (series?.start && occurrences(series, FAR).find((event) => event.id === id));
}

function listEvents(calendar: Calendar, query: URLSearchParams): Reply {
  const [min, max] = [query.get('timeMin'), query.get('timeMax')];
  if ([min, max].some((bound) => bound && !/T.+(Z|[+-]\d\d:\d\d)$/.test(bound))) return failure(400, 'badRequest');
  const [from, to] = [min ? Date.parse(min) : -Infinity, max ? Date.parse(max) : Infinity];
  if (from >= to) return failure(400, 'timeRangeEmpty', 'calendar');
  const maxAttendees = Number(query.get('maxAttendees') ?? Infinity);
  const fields = query.get('fields')?.split(/\W/);
  const isListed = ({ status }: any) => status !== 'cancelled' || query.get('showDeleted') === 'true';
  const events = [...calendar.events.values()]
    .filter((event) => isListed(event) && (query.get('iCalUID') ?? event.iCalUID) === event.iCalUID)
    .flatMap((event) =>
      query.get('singleEvents') !== 'true'
        ? [event]
        : event.recurringEventId
          ? []
          : occurrences(event, Math.min(to, FAR)),
    )
    .map((event) => (event.recurringEventId && calendar.events.get(event.id)) || event)
    .filter(isListed)
    .filter(({ start, end }) => instantOf(end) > from && instantOf(start) < to)
    .map((event) =>
      event.attendees?.length > maxAttendees
        ? { ...event, attendees: event.attendees.filter(({ self }: any) => self) }
        : event,
    );
  const asked = (value: object) =>
    Object.fromEntries(Object.entries(value).filter(([name]) => fields?.includes(name) ?? true));
  return [200, asked(page(events.map(asked), query, { usual: 250, most: 2500 })[1])];
}

/** Patch semantics: objects merge, and null clears a field. */
function patched(target: any, patch: any): any {
  const result = { ...target };
  for (const [name, value] of Object.entries(patch)) {
    if (value === null) delete result[name];
    else result[name] = typeof value === 'object' && !Array.isArray(value) ? patched(result[name], value) : value;
  }
  return result;
}

function saveEvent(calendar: Calendar, event: any): Reply {
  const { start, end } = event;
  if (!start || !end) return failure(400, 'required');
  const forms = [start, end].map((time) => ['date', 'dateTime'].filter((form) => form in time).join());
  if (forms[0] !== forms[1] || !/^date(Time)?$/.test(forms[0]!)) return failure(400, 'invalid');
  if (instantOf(end) < instantOf(start)) return failure(400, 'timeRangeEmpty', 'calendar');
  if (event.recurrence && start.dateTime && !(start.timeZone && end.timeZone)) return failure(400, 'required');
  calendar.events.set(event.id, event);
  return [200, event];
}

export function insertEvent(calendar: Calendar, body: any): Reply {
  const id = body.id ?? randomUUID().replaceAll('-', '');
  if (!/^[a-v0-9]{5,1024}$/.test(id)) return failure(400, 'invalid');
  if (calendar.events.has(id)) return failure(409, 'duplicate');
  return saveEvent(calendar, patched({ id, iCalUID: `${id}@google.com`, status: 'confirmed' }, body));
}

function onEvent(calendar: Calendar, method: string, id: string, body: any): Reply {
  const event = eventWithId(calendar, id);
  if (!event) return failure(404, 'notFound');
  if (method === 'GET') return [200, event];
  // Once the bin is emptied only the id is left, and it can't be restored.
  if (method === 'PATCH') return event.start ? saveEvent(calendar, patched(event, body)) : failure(403, 'forbidden');
  if (event.status === 'cancelled') return failure(410, 'deleted');
  event.status = 'cancelled';
  return [204];
}

export function answer(account: Account, scope: string, method: string, url: URL, body: any): Reply {
  const [resource, ...rest] = url.pathname.replace('/calendar/v3/', '').split('/').map(decodeURIComponent);
  if (!scope.includes(resource === 'users' ? 'calendar.calendarlist' : 'calendar.events')) {
    return failure(403, 'insufficientPermissions');
  }
  const calendarId = resource === 'users' ? rest[2] : rest[0];
  const entries = account.calendars.map(({ entry }) => entry);
  if (!calendarId) return page(entries, url.searchParams, { usual: 100, most: 250 });

  const calendar = account.calendars.find(({ entry }) =>
    calendarId === 'primary' ? entry.primary : entry.id === calendarId,
  );
  if (!calendar || calendar.entry.accessRole === 'none') return failure(404, 'notFound');
  if (resource === 'users') return [200, calendar.entry];
  if (method !== 'GET' && /reader$/i.test(calendar.entry.accessRole))
    return failure(403, 'requiredAccessLevel', 'calendar');
  if (rest[2]) return onEvent(calendar, method, rest[2], body);
  return method === 'GET' ? listEvents(calendar, url.searchParams) : insertEvent(calendar, body);
}
