import type { calendar_v3 } from '@googleapis/calendar';
import { copyNotes } from '@/core/calendars/copy';
import type { CopyChange, CopyOutcome, EventContent } from '@/core/calendars/model';
import { dayOf, type Instant } from '@/core/time/zone';
import { digest } from '../shared/documents';
import { type CalendarApi, unless } from './google';
import { googleIdOf } from './reading';

const MAX_IDS_PER_ITEM = 5;
const GONE: CopyOutcome = { state: 'gone' };
const REFUSED: CopyOutcome = { state: 'refused' };

/** An item's copy has the same id whoever asks and however often, so Google itself refuses a double. */
const eventIdFor = (itemId: string, spentIds = 0): string => digest(itemId, String(spentIds)).slice(0, 32);

function fieldsOf({ title, start, end, allDay }: EventContent): calendar_v3.Schema$Event {
  // A patch merges, so the form that is not used has to be cleared.
  const at = (instant: Instant): calendar_v3.Schema$EventDateTime =>
    allDay
      ? { date: dayOf(instant, 'UTC'), dateTime: null }
      : { date: null, dateTime: new Date(instant).toISOString() };
  return { summary: title, start: at(start), end: at(end), transparency: allDay ? 'transparent' : 'opaque' };
}

async function create(api: CalendarApi, calendarId: string, { itemId, content }: CopyChange): Promise<CopyOutcome> {
  const fields = { ...fieldsOf(content), status: 'confirmed' };
  for (let spentIds = 0; spentIds < MAX_IDS_PER_ITEM; spentIds += 1) {
    const eventId = eventIdFor(itemId, spentIds);
    // Dayleaf rings the item's reminder itself.
    const requestBody = { ...fields, id: eventId, description: copyNotes(itemId), reminders: { useDefault: false } };
    // A deleted event keeps its id. It can be restored until the bin is emptied, and then the id is spent.
    const saved =
      (await unless(['duplicate'], api.events.insert({ calendarId, requestBody }))) ??
      (await unless(['missing', 'refused'], api.events.patch({ calendarId, eventId, requestBody: fields })));
    if (saved) return { state: 'present', eventId };
  }
  return REFUSED;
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
  if (change.action === 'update')
    await api.events.patch({ calendarId, eventId, requestBody: fieldsOf(change.content) });
  return { state: 'present', eventId };
}

/** One at a time, since Google limits writes to a calendar in quick succession. */
export async function changeCopies(api: CalendarApi, changes: CopyChange[]): Promise<CopyOutcome[]> {
  const outcomes: CopyOutcome[] = [];
  for (const change of changes)
    outcomes.push((await unless(['missing', 'refused'], applyChange(api, change))) ?? REFUSED);
  return outcomes;
}
