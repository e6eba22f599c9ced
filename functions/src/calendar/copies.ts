import { usualOn } from '@/core/calendars/copy';
import { CALENDAR_LIMITS, type CopyChange, type CopyOutcome, type CopyPart } from '@/core/calendars/model';
import type { Day } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import { digest } from '../shared/documents';
import { fieldsOf, instanceIdOf, recurrenceOf } from './event-fields';
import { type CalendarApi, unless } from './google';
import { allPages, googleIdOf, toExternalEvent } from './reading';

interface Place {
  calendarId: string;
  eventId: string;
}

const MAX_IDS_PER_ITEM = 5;
const GONE: CopyOutcome = { state: 'gone' };
const REFUSED: CopyOutcome = { state: 'refused' };

/** An item's copy has the same id whoever asks and however often, so Google itself refuses a double. */
const eventIdFor = (itemId: string, spentIds = 0): string => digest(itemId, String(spentIds)).slice(0, 32);

/** Makes these occurrences of a series what the plan has for them: changed, usual again, or left out. */
async function writeOccurrences(
  api: CalendarApi,
  { calendarId, eventId }: Place,
  change: CopyChange,
  days: Day[],
  parts?: CopyPart[],
): Promise<void> {
  const { content } = change;
  const { repeat } = content;
  if (!repeat) return;
  for (const day of [...new Set(days)].sort().slice(-2 * CALENDAR_LIMITS.changedPerCopy)) {
    const own = repeat.changed.find((other) => other.day === day) ?? usualOn(content, repeat, day);
    const requestBody = repeat.skipped.includes(day)
      ? { status: 'cancelled' }
      : { ...fieldsOf(own, change, parts), ...(!parts && { status: 'confirmed' }) };
    // A day that the rule no longer gives is missing.
    await unless(
      ['missing'],
      api.events.patch({ calendarId, eventId: instanceIdOf(eventId, content, repeat, day), requestBody }),
    );
  }
}

const changedDaysOf = ({ content }: CopyChange): Day[] => content.repeat?.changed.map(({ day }) => day) ?? [];

/** The days on which Google holds an exception to a series, whoever made it. */
async function exceptionDays(api: CalendarApi, calendarId: string, iCalUID: string, zone: string): Promise<Day[]> {
  const events = await allPages((pageToken) => api.events.list({ calendarId, iCalUID, showDeleted: true, pageToken }));
  return events.flatMap(
    ({ originalStartTime: time }) => time?.date ?? (time?.dateTime ? dayOf(Date.parse(time.dateTime), zone) : []),
  );
}

async function create(api: CalendarApi, calendarId: string, change: CopyChange): Promise<CopyOutcome> {
  const { itemId, content, strayIds } = change;
  const fields = { ...fieldsOf(content, change), recurrence: recurrenceOf(content.repeat), status: 'confirmed' };
  const ownIds = Array.from({ length: MAX_IDS_PER_ITEM }, (_, spentIds) => eventIdFor(itemId, spentIds));
  for (const eventId of new Set([change.eventId ?? [], ownIds].flat())) {
    // Dayleaf rings the item's reminder itself.
    const requestBody = { ...fields, id: eventId, reminders: { useDefault: false } };
    const made =
      ownIds.includes(eventId) && (await unless(['duplicate'], api.events.insert({ calendarId, requestBody })));
    // A deleted event keeps its id. It can be restored until the bin is emptied, and then the id is spent.
    const restored = made
      ? null
      : await unless(['missing', 'refused'], api.events.patch({ calendarId, eventId, requestBody: fields }));
    if (!made && !restored) continue;

    const uid = restored?.data.iCalUID;
    const earlier = uid && content.repeat ? await exceptionDays(api, calendarId, uid, content.repeat.zone) : [];
    await writeOccurrences(api, { calendarId, eventId }, change, [...earlier, ...changedDaysOf(change)]);
    for (const strayId of strayIds.filter((id) => id !== eventId))
      await unless(['missing'], api.events.delete({ calendarId, eventId: strayId }));
    return { state: 'present', eventId };
  }
  return REFUSED;
}

async function update(api: CalendarApi, place: Place, change: CopyChange): Promise<void> {
  const { content, parts, days } = change;
  const isRetimed = parts.includes('timing');
  const requestBody = {
    ...fieldsOf(content, change, parts),
    ...((isRetimed || days.length > 0) && { recurrence: recurrenceOf(content.repeat) }),
  };
  if (Object.keys(requestBody).length > 0) await api.events.patch({ ...place, requestBody });
  // Google may pass a series' change on to its exceptions, or drop them.
  const others = parts.length > 0 ? changedDaysOf(change).filter((day) => !days.includes(day)) : [];
  await writeOccurrences(api, place, change, others, isRetimed ? undefined : parts);
  await writeOccurrences(api, place, change, days);
}

async function applyChange(api: CalendarApi, change: CopyChange): Promise<CopyOutcome> {
  const calendarId = googleIdOf(change.calendarId);
  if (change.action === 'create') return create(api, calendarId, change);

  const eventId = change.eventId ?? eventIdFor(change.itemId);
  const found = await unless(['missing'], api.events.get({ calendarId, eventId }));
  // A calendar that can't be opened gives the same 404 as a missing event, and then this throws.
  if (!found) await api.events.list({ calendarId, maxResults: 1, fields: 'kind' });
  if (!found || found.data.status === 'cancelled') return GONE;

  if (change.action === 'remove') {
    await unless(['missing'], api.events.delete({ calendarId, eventId }));
    return GONE;
  }
  const [event] = change.action === 'find' ? toExternalEvent(change.calendarId, found.data) : [];
  if (event) return { state: 'present', eventId, found: event };
  if (change.action === 'update') await update(api, { calendarId, eventId }, change);
  return { state: 'present', eventId };
}

/** One at a time, since Google limits writes to a calendar in quick succession. */
export async function changeCopies(api: CalendarApi, changes: CopyChange[]): Promise<CopyOutcome[]> {
  const outcomes: CopyOutcome[] = [];
  for (const change of changes)
    outcomes.push((await unless(['missing', 'refused'], applyChange(api, change))) ?? REFUSED);
  return outcomes;
}
