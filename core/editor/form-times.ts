import { spanMovedTo } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Diary } from '../schedule/diary';
import { minutesIn } from '../schedule/period';
import { type Clock, MINUTE_MS } from '../time/clock';
import { type Day, daysFrom, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant, toWallTime, type Zone } from '../time/zone';
import { openingsOn } from '../timeline/free-slots';
import { type ItemForm, minutesOf } from './item-form';

const DAYS_SEARCHED = 60;

type Times = Pick<ItemForm, 'date' | 'start' | 'allDay' | 'duration' | 'span'>;

const lengthOf = (form: Times): number => minutesOf(form) ?? DEFAULT_DURATION_MIN;

export function endOf(form: Times, zone: Zone): { day: Day; clock: Clock | null } {
  const { date, start, allDay, span } = form;
  if (span) return { day: span.lastDay, clock: span.leaving };
  if (allDay || start === null) return { day: date, clock: null };
  return toWallTime(toInstant(date, start, zone) + lengthOf(form) * MINUTE_MS, zone);
}

/** A span keeps its length. */
export function onDate(form: Times, date: Day): Pick<Times, 'date' | 'span'> {
  return { date, span: spanMovedTo(date, form) };
}

export function startingOn(form: Times, start: Instant, zone: Zone): Partial<Times> {
  const { day, clock } = toWallTime(start, zone);
  return { ...onDate(form, day), start: clock, allDay: false };
}

/** An end at or before the start is on the next day. With no start yet, the end gives it one. */
export function endingAt(form: Times, clock: Clock, zone: Zone): Partial<Times> {
  const { date, start, span } = form;
  if (span) return { span: { ...span, leaving: clock } };
  if (start === null) return startingOn(form, toInstant(date, clock, zone) - lengthOf(form) * MINUTE_MS, zone);
  const end = toInstant(clock > start ? date : shiftDay(date, 1), clock, zone);
  return { duration: String(minutesIn({ start: toInstant(date, start, zone), end })) };
}

/** Any last day but the first makes a span, which keeps the times as its arrival and leaving. */
export function lastingUntil(form: Times, lastDay: Day, zone: Zone): Partial<Times> {
  const { day, clock } = endOf(form, zone);
  if (lastDay === day) return {};
  if (lastDay !== form.date) return { span: { lastDay, leaving: clock } };
  const keepsEnd = clock !== null && form.start !== null && clock > form.start;
  return { span: null, ...(keepsEnd && endingAt({ ...form, span: null }, clock, zone)) };
}

/** The first free start that is still to come and later than the item's own, so that each tap finds another. */
export function nextFreeStart(diary: Diary, form: Times, now: Instant): Instant | undefined {
  const own = toInstant(form.date, form.start ?? '00:00', diary.zone);
  const earliest = Math.max(now, form.start === null ? own : own + 1);
  for (const day of daysFrom(dayOf(earliest, diary.zone), DAYS_SEARCHED)) {
    const opening = openingsOn(diary, day, lengthOf(form), now).find(({ start }) => start >= earliest);
    if (opening) return opening.start;
  }
  return undefined;
}
