import {
  Availability,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type Frequency,
  type RecurrenceRule,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { exceptionDaysOf, hasDayBesides, markedNotes, usualOn } from '@/core/calendars/copy';
import { COPY_PARTS, type CopyChange, type CopyContent, type CopyPart, type CopyRepeat } from '@/core/calendars/model';
import { type Piece, plainPieces, spelledOut } from '@/core/calendars/phone-pieces';
import { compactInstant } from '@/core/calendars/recurrence';
import { dayOfCompact, partsOf, type Rule } from '@/core/series/rule';
import { DAY_MS } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { dayOf, toInstant, type Zone } from '@/core/time/zone';
import { logError } from '../log';
import { allDayZone, periodOfEvent, sameDaysIn } from './device-events';

type EventFields = Parameters<ExpoCalendar['createEvent']>[0];

/** A change on its way into one of the phone's calendars. `zone` is the phone's. */
export interface Writing extends CopyChange {
  calendar: ExpoCalendar;
  zone: Zone;
}

const FROM_SUNDAY = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
/** Android can't parse the length that the library gives an endless all-day series. */
const FAR_END = '20991231';

function recurrenceOf(rule: Rule, allDay: boolean, zone: Zone): RecurrenceRule {
  const parts = partsOf(rule);
  const numbers = (list?: string): number[] | undefined => list?.split(',').map(Number);
  const until = parts.UNTIL ?? (allDay && Platform.OS === 'android' ? FAR_END : undefined);
  return {
    frequency: parts.FREQ?.toLowerCase() as Frequency,
    interval: numbers(parts.INTERVAL)?.[0],
    occurrence: numbers(parts.COUNT)?.[0],
    endDate: until && new Date(toInstant(dayOfCompact(until), '23:59', zone)),
    daysOfTheWeek: parts.BYDAY?.split(',').map((day) => ({
      dayOfTheWeek: FROM_SUNDAY.indexOf(day.slice(-2)) + 1,
      weekNumber: Number(day.slice(0, -2)),
    })),
    daysOfTheMonth: numbers(parts.BYMONTHDAY),
    monthsOfTheYear: numbers(parts.BYMONTH),
    weeksOfTheYear: numbers(parts.BYWEEKNO),
    daysOfTheYear: numbers(parts.BYYEARDAY),
    setPositions: numbers(parts.BYSETPOS),
  };
}

function timingFields({ allDay, rule, ...period }: Piece, { zone, content }: Writing): EventFields {
  const timeZone = allDay ? allDayZone(zone) : (content.repeat?.zone ?? zone);
  const { start, end } = allDay ? sameDaysIn(timeZone, period, 'UTC') : period;
  return {
    allDay,
    timeZone,
    endTimeZone: timeZone,
    startDate: new Date(start),
    endDate: new Date(allDay && Platform.OS === 'ios' ? end - 1000 : end),
    availability: allDay ? Availability.FREE : Availability.BUSY,
    ...(rule && { recurrenceRule: recurrenceOf(rule, allDay, timeZone) }),
  };
}

export function fieldsOf(piece: Piece, writing: Writing, parts: readonly CopyPart[] = COPY_PARTS): EventFields {
  // A series' single events say where they were put, which tells them from duplicates that the user made and moved.
  const place = writing.content.repeat && !piece.rule ? ` ${compactInstant(piece.start)}` : '';
  return {
    ...(parts.includes('title') && { title: piece.title }),
    ...(parts.includes('place') && { location: piece.place ?? '' }),
    ...(parts.includes('notes') && { notes: markedNotes(piece, writing.itemId) + place }),
    ...(parts.includes('timing') && timingFields(piece, writing)),
  };
}

/** EventKit's weeks begin on Monday, and it picks days only within the weeks, months or years of a rule. */
function fitsOneEvent(repeat: CopyRepeat): boolean {
  const { FREQ, WKST = 'MO', BYDAY, BYMONTH, BYMONTHDAY, BYWEEKNO, BYYEARDAY } = partsOf(repeat.rule);
  const ofYears = BYMONTH ?? BYWEEKNO ?? BYYEARDAY;
  const ignored = { DAILY: ofYears ?? BYMONTHDAY ?? BYDAY, WEEKLY: ofYears ?? BYMONTHDAY, MONTHLY: ofYears }[
    String(FREQ)
  ];
  // A recurring event is reached only through an occurrence that is no exception.
  return Platform.OS === 'ios' && WKST === 'MO' && !ignored && hasDayBesides(repeat, exceptionDaysOf(repeat));
}

export function isSpelledOut({ repeat, ...content }: CopyContent): boolean {
  return repeat !== undefined && !fitsOneEvent(repeat) && !plainPieces(content, repeat);
}

async function occurrenceOn(
  day: Day,
  eventId: string,
  repeat: CopyRepeat,
  writing: Writing,
): Promise<ExpoCalendarEvent | undefined> {
  const { start } = usualOn(writing.content, repeat, day);
  const near = await writing.calendar.listEvents(new Date(start - DAY_MS), new Date(start + DAY_MS));
  return near.find(
    (event) => event.id === eventId && !event.isDetached && periodOfEvent(event, writing.zone).start === start,
  );
}

/** Skips or changes these occurrences of a recurring event. False where that can't make them all so. */
export async function makeExceptions(days: Day[], eventId: string, writing: Writing): Promise<boolean> {
  const { repeat } = writing.content;
  if (!repeat || !fitsOneEvent(repeat)) return false;
  let areAllMade = true;
  for (const day of days) {
    const changed = repeat.changed.find((own) => own.day === day);
    const occurrence = (changed ?? repeat.skipped.includes(day)) && (await occurrenceOn(day, eventId, repeat, writing));
    if (!occurrence) areAllMade = false;
    else if (!changed) await occurrence.delete();
    else {
      // EventKit won't move an occurrence past its neighbour.
      await occurrence.update(fieldsOf(changed, writing)).catch(async (error: unknown) => {
        logError('changing an occurrence of a copy', error);
        await (await occurrenceOn(day, eventId, repeat, writing))?.delete();
        await writing.calendar.createEvent(fieldsOf(changed, writing));
      });
    }
  }
  return areAllMade;
}

/** Writes the copy afresh, and gives its first event's id. A series with every day skipped may have none. */
export async function createCopy(writing: Writing): Promise<string | undefined> {
  const { repeat, ...content } = writing.content;
  const create = async (piece: Piece): Promise<string> =>
    (await writing.calendar.createEvent(fieldsOf(piece, writing))).id;
  if (!repeat) return create(content);
  if (fitsOneEvent(repeat)) {
    const eventId = await create({ ...content, rule: repeat.rule });
    await makeExceptions(exceptionDaysOf(repeat), eventId, writing);
    return eventId;
  }
  const ids: string[] = [];
  for (const piece of plainPieces(content, repeat) ?? spelledOut(content, repeat, dayOf(Date.now(), writing.zone)))
    ids.push(await create(piece));
  return ids[0];
}
