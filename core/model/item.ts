import type { Clock } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { dayOf, type Instant, toInstant, type Zone } from '../time/zone';
import { DEFAULT_DURATION_MIN } from './limits';
import type { Item } from './records';

/** When something happens, as a user says it. */
export interface Timing {
  date: Day;
  start: Clock | null;
  durationMin: number | null;
  allDay: boolean;
}

type ItemSeed = Pick<Item, 'id' | 'title' | 'date' | 'createdAt'> & Partial<Item>;

/** `updatedAt: 0` marks a record that has never been saved; saving dates it. */
export function newItem(seed: ItemSeed): Item {
  return {
    updatedAt: 0,
    deletedAt: null,
    kind: typeof seed.start === 'number' || seed.allDay ? 'event' : 'task',
    start: null,
    durationMin: null,
    allDay: false,
    span: null,
    repeat: null,
    place: null,
    notes: null,
    reminderOffsetMin: null,
    status: 'planned',
    source: 'typed',
    sourceText: null,
    sourceSpans: '',
    uid: null,
    timeWords: null,
    link: null,
    captureId: null,
    planId: null,
    targetCalendarId: null,
    externalRefs: [],
    ...seed,
  };
}

/** A task that is due at a time has a start and no length. */
export function isDeadline({ kind, start, durationMin }: Pick<Item, 'start' | 'durationMin'> & Partial<Item>): boolean {
  return kind === 'task' && start !== null && durationMin === null;
}

export function resolveTiming(timing: Timing & { isDeadline?: boolean }, zone: Zone): Pick<Item, keyof Timing> {
  const { date, start, durationMin, allDay } = timing;
  if (allDay || start === null) return { date, start: null, durationMin: allDay ? null : durationMin, allDay };
  const usual = timing.isDeadline ? null : DEFAULT_DURATION_MIN;
  return { date, start: toInstant(date, start, zone), durationMin: durationMin ?? usual, allDay };
}

/** The local day that an item starts on. */
export function dayOfItem(item: Pick<Item, 'date' | 'start'>, zone: Zone): Day {
  return item.start === null ? item.date : dayOf(item.start, zone);
}

export function lastDayOfItem(item: Pick<Item, 'date' | 'start' | 'span'>, zone: Zone): Day {
  return item.span?.lastDay ?? dayOfItem(item, zone);
}

/** The span of something that moves to another first day, and keeps its length. */
export function spanMovedTo<Span extends { lastDay: Day }>(
  day: Day,
  { date, span }: { date: Day; span: Span | null },
): Span | null {
  return span && { ...span, lastDay: shiftDay(span.lastDay, daysBetween(date, day)) };
}

/** A span starts with its arrival, if it has one. */
export function startOfItem({ date, start, span }: Pick<Item, 'date' | 'start' | 'span'>, zone: Zone): Instant | null {
  return span?.arrival ? toInstant(date, span.arrival, zone) : start;
}

/** All-day first, then by start, then untimed in the order written. */
export function compareWithinDay(left: Item, right: Item): number {
  const place = (item: Item): number =>
    item.allDay ? -Number.MAX_SAFE_INTEGER : (item.start ?? Number.MAX_SAFE_INTEGER);
  return place(left) - place(right) || left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}
