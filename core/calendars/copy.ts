import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { oneLine, shorten } from '../model/text';
import { periodOf } from '../schedule/period';
import { isSeries } from '../series/occurrences';
import { daysOfRule } from '../series/rule-days';
import { DAY_MS } from '../time/clock';
import { type Day, shiftDay } from '../time/day';
import { toInstant } from '../time/zone';
import { linkOfEvent } from './event-text';
import {
  CALENDAR_LIMITS,
  COPY_PARTS,
  type CopyContent,
  type CopyPart,
  type CopyRepeat,
  type EventContent,
  type ExternalEvent,
  type SingleContent,
} from './model';
import { exceptionsOf } from './recurrence';

/** The link goes in the notes, since Android and Google have no field for one. So do a span's times. */
function notesOf({ span, notes, link }: Item): string {
  const times = [span?.arrival && `Begins at ${span.arrival}.`, span?.leaving && `Ends at ${span.leaving}.`];
  const parts = [times.filter(Boolean).join(' '), notes, link && !notes?.includes(link) && link];
  return parts.filter(Boolean).join('\n\n');
}

type Timing = Pick<EventContent, 'start' | 'end' | 'allDay'>;

export const isSameTiming = (left: Timing, right: Timing): boolean =>
  left.start === right.start && left.end === right.end && left.allDay === right.allDay;

/** A calendar has no "not yet scheduled", so an untimed item's copy is all-day. Of a series, this is its first time. */
export function copyTimingOf(item: Item): Timing {
  const period = periodOf(item);
  if (period) return { allDay: false, start: period.start, end: period.end };
  return { allDay: true, start: Date.parse(item.date), end: Date.parse(item.span?.lastDay ?? item.date) + DAY_MS };
}

export function copyContentOf(item: Item): SingleContent {
  const { title, place } = item;
  const notes = notesOf(item);
  // Left out rather than undefined, which a call to a function would send as null.
  return { title, ...copyTimingOf(item), ...(place && { place }), ...(notes && { notes }) };
}

export function wholeContentOf(item: Item, plan: Plan): CopyContent {
  if (!isSeries(item)) return copyContentOf(item);
  const exceptions = exceptionsOf(plan, item);
  const skipped = exceptions.skipped.slice(-CALENDAR_LIMITS.skippedPerCopy);
  const changed = exceptions.changed
    .slice(-CALENDAR_LIMITS.changedPerCopy)
    .map((own) => ({ day: own.day, ...copyContentOf(own.item) }));
  return { ...copyContentOf(item), repeat: { ...item.repeat, first: item.date, skipped, changed } };
}

export function hasDayBesides({ rule, first }: CopyRepeat, others: readonly Day[]): boolean {
  const [days, taken] = [daysOfRule(rule, first), new Set(others)];
  let day: Day | undefined = first;
  while (day && taken.has(day)) day = days.firstFrom(shiftDay(day, 1));
  return day !== undefined;
}

export const exceptionDaysOf = ({ skipped, changed }: CopyRepeat): Day[] =>
  [...skipped, ...changed.map(({ day }) => day)].sort();

/** A series' copy on one of its rule's days, with no exception made. */
export function usualOn(
  { title, place, notes, allDay, ...first }: SingleContent,
  { clock, zone }: CopyRepeat,
  day: Day,
): SingleContent {
  const start = clock ? toInstant(day, clock, zone) : Date.parse(day);
  return { title, place, notes, allDay, start, end: start + first.end - first.start };
}

export const timingKey = ({ start, end, allDay }: EventContent): string => `${start} ${end} ${allDay}`;
export const contentKey = (content: EventContent): string => `${timingKey(content)} ${content.title}`;

export function editedParts(before: Item, after: Item): CopyPart[] {
  const partsOf = (item: Item): Record<CopyPart, string | undefined> => {
    const { title, place, notes, ...timing } = copyContentOf(item);
    return { title, place, notes, timing: JSON.stringify([timing, item.repeat?.rule, item.repeat?.zone]) };
  };
  const [old, next] = [partsOf(before), partsOf(after)];
  return COPY_PARTS.filter((part) => old[part] !== next[part]);
}

/** Notes are the one field that every calendar keeps and passes on to the user's other devices. */
export function markedNotes({ notes }: SingleContent, itemId: string): string {
  return [notes, `Planned in Dayleaf (ref ${itemId})`].filter(Boolean).join('\n\n');
}

/** The last mark counts: an item's own notes may quote another's. */
export function itemIdInNotes(notes: string | null | undefined): string | null {
  return [...(notes ?? '').matchAll(/Dayleaf\s+\(ref\s+([\w-]{1,64})\)/g)].at(-1)?.[1] ?? null;
}

type EventWords = Partial<Record<'title' | 'location' | 'notes' | 'url', string | null>>;

/** Private events, and those of a calendar shared as free or busy only, come without a title. */
export function detailsOfEvent({
  title,
  location,
  notes,
  url,
}: EventWords): Pick<ExternalEvent, 'title' | 'place' | 'link' | 'itemId'> {
  const place = oneLine(location ?? '');
  const link = linkOfEvent(`${place} ${url ?? ''}`, notes?.replaceAll('&amp;', '&') ?? '');
  return {
    title: shorten(oneLine(title ?? '') || 'Busy', LIMITS.titleChars),
    itemId: itemIdInNotes(notes),
    ...(place && place !== link && { place: shorten(place, LIMITS.placeChars) }),
    ...(link && { link }),
  };
}
