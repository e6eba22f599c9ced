import type { calendar_v3 } from '@googleapis/calendar';
import { markedNotes, usualOn } from '@/core/calendars/copy';
import {
  COPY_PARTS,
  type CopyChange,
  type CopyPart,
  type CopyRepeat,
  type SingleContent,
} from '@/core/calendars/model';
import { compactInstant, ruleInFull } from '@/core/calendars/recurrence';
import { compactDay } from '@/core/series/rule';
import type { Day } from '@/core/time/day';
import { dayOf, type Instant } from '@/core/time/zone';

/** Google draws a description as HTML if it holds any. */
const asText = (notes: string): string =>
  /<[a-z/!]/i.test(notes) ? notes.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;') : notes;

/** `content` is the change's own, or that of one of its occurrences. */
export function fieldsOf(
  content: SingleContent,
  change: CopyChange,
  parts: readonly CopyPart[] = COPY_PARTS,
): calendar_v3.Schema$Event {
  const { title, start, end, allDay, place } = content;
  // A patch merges, so the form that is not used has to be cleared.
  const at = (instant: Instant): calendar_v3.Schema$EventDateTime =>
    allDay
      ? { date: dayOf(instant, 'UTC'), dateTime: null }
      : { date: null, dateTime: new Date(instant).toISOString(), timeZone: change.content.repeat?.zone };
  return {
    ...(parts.includes('title') && { summary: title }),
    ...(parts.includes('place') && { location: place ?? null }),
    ...(parts.includes('notes') && { description: asText(markedNotes(content, change.itemId)) }),
    ...(parts.includes('timing') && {
      start: at(start),
      end: at(end),
      transparency: allDay ? 'transparent' : 'opaque',
    }),
  };
}

export function recurrenceOf(repeat: CopyRepeat | undefined): string[] | null {
  if (!repeat) return null;
  const { clock, zone, skipped } = repeat;
  const excluded = skipped
    .map(compactDay)
    .map((day) => (clock ? `EXDATE;TZID=${zone}:${day}T${clock.replace(':', '')}00` : `EXDATE;VALUE=DATE:${day}`));
  return [`RRULE:${ruleInFull(repeat)}`, ...excluded];
}

/** Google names an occurrence by its series and its original start. */
export function instanceIdOf(eventId: string, content: SingleContent, repeat: CopyRepeat, day: Day): string {
  return `${eventId}_${repeat.clock ? compactInstant(usualOn(content, repeat, day).start) : compactDay(day)}`;
}
