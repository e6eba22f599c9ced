// The part of Google Calendar's v3 API that Dayleaf uses, written from its reference and its guide to errors.
import { randomUUID } from 'node:crypto';
import type { Account, Calendar } from './accounts';

export type Reply = [status: number, body?: any];

const WEEK_MS = 7 * 86_400_000;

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

/** It knows one rule: RRULE:FREQ=WEEKLY;COUNT=n, for timed events. */
function occurrences({ recurrence, ...event }: any): any[] {
  if (!recurrence) return [event];
  return Array.from({ length: Number(recurrence[0].match(/COUNT=(\d+)/)[1]) }, (_, week) => {
    const [start, end] = [event.start, event.end].map((time) =>
      new Date(instantOf(time) + week * WEEK_MS).toISOString(),
    );
    const id = `${event.id}_${start!.replace(/[-:]|\.000/g, '')}`;
    return { ...event, id, recurringEventId: event.id, start: { dateTime: start }, end: { dateTime: end } };
  });
}

function listEvents(calendar: Calendar, query: URLSearchParams): Reply {
  const [min, max] = [query.get('timeMin'), query.get('timeMax')];
  if ([min, max].some((bound) => bound && !/T.+(Z|[+-]\d\d:\d\d)$/.test(bound))) return failure(400, 'badRequest');
  const [from, to] = [min ? Date.parse(min) : -Infinity, max ? Date.parse(max) : Infinity];
  if (from >= to) return failure(400, 'timeRangeEmpty', 'calendar');
  const maxAttendees = Number(query.get('maxAttendees') ?? Infinity);
  const fields = query.get('fields')?.split(/\W/);
  const events = [...calendar.events.values()]
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((event) => (query.get('singleEvents') === 'true' ? occurrences(event) : [event]))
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
  calendar.events.set(event.id, event);
  return [200, event];
}

export function insertEvent(calendar: Calendar, body: any): Reply {
  const id = body.id ?? randomUUID().replaceAll('-', '');
  if (!/^[a-v0-9]{5,1024}$/.test(id)) return failure(400, 'invalid');
  if (calendar.events.has(id)) return failure(409, 'duplicate');
  return saveEvent(calendar, patched({ id, status: 'confirmed' }, body));
}

function onEvent(calendar: Calendar, method: string, id: string, body: any): Reply {
  const event = calendar.events.get(id);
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
