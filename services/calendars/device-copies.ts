import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import { itemIdInNotes } from '@/core/calendars/copy';
import { COPY_PARTS, type CopyChange, type CopyOutcome } from '@/core/calendars/model';
import { compactInstant } from '@/core/calendars/recurrence';
import { uniqueBy } from '@/core/model/collections';
import { DAY_MS } from '@/core/time/clock';
import type { Instant, Zone } from '@/core/time/zone';
import { logError } from '../log';
import { periodOfEvent, toExternalEvent } from './device-events';
import { createCopy, fieldsOf, makeExceptions, type Writing } from './device-writing';

/** How far a copy is looked for. iOS searches at most four years at once. */
const SEARCH_MS = { near: 2 * DAY_MS, far: 720 * DAY_MS, beforeSeries: 400 * DAY_MS, afterSeries: 1100 * DAY_MS };

const repeats = (event: ExpoCalendarEvent): boolean => Boolean(event.recurrenceRule) && !event.isDetached;

/**
 * `ExpoCalendarEvent.get` can't do this: on iOS it takes another kind of id than events give.
 * An id can change when an account syncs, and the user can edit the notes or the time, so any two of the three decide.
 */
async function findSingle({
  calendar,
  zone,
  eventId,
  itemId,
  lastStart,
  content,
  strayIds,
}: Writing): Promise<ExpoCalendarEvent[]> {
  const starts = [...new Set([lastStart, content.start])];
  const isMarked = (event: ExpoCalendarEvent): boolean => itemIdInNotes(event.notes) === itemId;
  const isInPlace = (event: ExpoCalendarEvent): boolean => starts.includes(periodOfEvent(event, zone).start);
  const searches = starts.map((start): [Instant, number] => [start, SEARCH_MS.near]);
  if (eventId) searches.push([lastStart, SEARCH_MS.far]);
  for (const [middle, reach] of searches) {
    const events = await calendar.listEvents(new Date(middle - reach), new Date(middle + reach));
    const copy =
      events.find((event) => [eventId, ...strayIds].includes(event.id) && (isMarked(event) || isInPlace(event))) ??
      events.find((event) => isMarked(event) && isInPlace(event));
    if (copy) return [copy];
  }
  return [];
}

/** The first occurrence of each event that a series' copy is made of. */
async function findPieces({
  calendar,
  zone,
  eventId,
  itemId,
  lastStart,
  content,
  days,
  strayIds,
}: Writing): Promise<ExpoCalendarEvent[]> {
  const exceptions = [...days, ...(content.repeat?.skipped ?? [])].map(Date.parse);
  const known = [lastStart, content.start, ...exceptions, ...(content.repeat?.changed ?? []).map(({ start }) => start)];
  const end = Math.max(Date.now(), ...known) + SEARCH_MS.afterSeries;
  const events: ExpoCalendarEvent[] = [];
  for (let start = Math.min(...known) - SEARCH_MS.beforeSeries; start < end; start += 2 * SEARCH_MS.far)
    events.push(...(await calendar.listEvents(new Date(start), new Date(Math.min(end, start + 2 * SEARCH_MS.far)))));

  const startOf = (event: ExpoCalendarEvent): Instant => periodOfEvent(event, zone).start;
  const pieces = events.filter((event) => {
    const [isMarked, isKnown] = [itemIdInNotes(event.notes) === itemId, [eventId, ...strayIds].includes(event.id)];
    if (isMarked === isKnown) return isMarked;
    return (
      event.recurrenceRule ??
      event.originalId ??
      (event.isDetached || event.notes?.includes(compactInstant(startOf(event))))
    );
  });
  pieces.sort((left, right) => startOf(left) - startOf(right));
  return uniqueBy(pieces, (event) => `${event.id} ${event.isDetached && startOf(event)}`);
}

async function findCopy(writing: Writing): Promise<ExpoCalendarEvent[]> {
  const single = writing.wasSeries || writing.content.repeat ? null : await findSingle(writing);
  return single && !single.some((event) => event.recurrenceRule) ? single : findPieces(writing);
}

/** On iOS a change reaches only the occurrence that it is made to, unless it is told otherwise. */
const wholeOf = (event: ExpoCalendarEvent): ExpoCalendarEvent =>
  repeats(event) ? event.getOccurrenceSync({ futureEvents: true }) : event;

async function remove(pieces: ExpoCalendarEvent[]): Promise<void> {
  // A changed occurrence may go with its series, and could not be deleted after it.
  for (const piece of [...pieces].sort((left, right) => Number(repeats(left)) - Number(repeats(right))))
    await wholeOf(piece).delete();
}

/** Returns false where the copy has to be written afresh. */
async function changeInPlace(pieces: ExpoCalendarEvent[], main: ExpoCalendarEvent, writing: Writing): Promise<boolean> {
  const { action, content, days, zone } = writing;
  const parts = action === 'create' ? COPY_PARTS : writing.parts;
  const isSingle = !content.repeat && pieces.length === 1 && !main.recurrenceRule;
  if (!isSingle && parts.includes('timing')) return false;
  if (content.repeat && days.length > 0) return parts.length === 0 && makeExceptions(days, main.id, writing);
  for (const piece of parts.length > 0 ? pieces : []) {
    const { start } = periodOfEvent(piece, zone);
    const single = content.repeat?.changed.find((own) => own.start === start) ?? { ...content, start };
    const wanted = isSingle || repeats(piece) ? { ...content, rule: content.repeat?.rule } : single;
    await wholeOf(piece).update(fieldsOf(wanted, writing, parts));
  }
  return true;
}

async function write(
  pieces: ExpoCalendarEvent[],
  main: ExpoCalendarEvent | undefined,
  writing: Writing,
): Promise<CopyOutcome> {
  const isWanted = writing.action !== 'remove';
  const keptId = main?.id;
  if (isWanted && main && keptId && (await changeInPlace(pieces, main, writing)))
    return { state: 'present', eventId: keptId };
  // The new one first: if the app stops in between, a copy that is there twice is mended, and one that is gone is not.
  const eventId = isWanted && (await createCopy(writing));
  await remove(pieces);
  return eventId ? { state: 'present', eventId } : { state: 'gone' };
}

export async function changeCopy(calendar: ExpoCalendar, change: CopyChange, zone: Zone): Promise<CopyOutcome> {
  const writing = { ...change, calendar, zone };
  const pieces = await findCopy(writing);
  const main = pieces.find(({ id }) => id === change.eventId) ?? pieces.find(repeats) ?? pieces[0];
  if (!main && change.action !== 'create') return { state: 'gone' };
  if (main && change.action === 'find')
    return { state: 'present', eventId: main.id, found: toExternalEvent(main, change.calendarId, zone) };
  if (!calendar.allowsModifications) return { state: 'refused' };
  return write(pieces, main, writing).catch((error: unknown) => {
    logError('writing to the phone’s calendar', error);
    return { state: 'refused' };
  });
}
