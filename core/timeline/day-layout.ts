import type { Item } from '../model/records';
import type { Diary, DiaryEvent } from '../schedule/diary';
import { minutesIn, type Period, periodOf, periodOfDay } from '../schedule/period';
import { clockToMinutes, DAY_MINUTES, MINUTE_MS, minutesToClock } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { type Instant, toInstant, toWallTime, type Zone, zoneOffset } from '../time/zone';
import { type Extent, type Lane, sideBySide } from './lanes';

/** Anything shorter is drawn this long, to be read and tapped. */
export const MIN_DRAWN_MINUTES = 30;
const CHANGE_SEARCH_STEP_MS = 30 * MINUTE_MS;

type Subject = { key: string; period: Period } & ({ item: Item } | { event: DiaryEvent });

/** The part of an item or event that falls on one day, in minutes on that day's clock. */
export type Block = Subject &
  Extent &
  Lane & {
    /** Negative when it began on an earlier day. */
    startMinute: number;
    runsOn: boolean;
  };

/** The stretch of the clock that a day skips or lives twice. */
export interface ClockChange extends Extent {
  kind: 'forward' | 'back';
}

export interface DayLayout {
  day: Day;
  blocks: Block[];
  allDayEvents: DiaryEvent[];
  /** All-day items, then untimed ones. */
  looseItems: Item[];
  clockChange: ClockChange | null;
}

/** Where an instant lies on a day's clock. It runs below 0 and past 24:00 for the days around. */
export function minuteOn(day: Day, instant: Instant, zone: Zone): number {
  const wall = toWallTime(instant, zone);
  return clockToMinutes(wall.clock) + (wall.day === day ? 0 : daysBetween(day, wall.day) * DAY_MINUTES);
}

export function instantAt(day: Day, minute: number, zone: Zone): Instant {
  const days = Math.floor(minute / DAY_MINUTES);
  return toInstant(shiftDay(day, days), minutesToClock(minute - days * DAY_MINUTES), zone);
}

function clockChangeOn(day: Day, zone: Zone): ClockChange | null {
  const whole = periodOfDay(day, zone);
  const gained = minutesIn(whole) - DAY_MINUTES;
  if (gained === 0) return null;
  const offsetAfter = zoneOffset(whole.end, zone);
  let change = whole.start;
  while (change < whole.end && zoneOffset(change, zone) !== offsetAfter) change += CHANGE_SEARCH_STEP_MS;
  const after = minuteOn(day, change, zone);
  return gained > 0
    ? { kind: 'back', from: after, to: after + gained }
    : { kind: 'forward', from: after + gained, to: after };
}

function extentOn(day: Day, period: Period, zone: Zone): Extent & Pick<Block, 'startMinute' | 'runsOn'> {
  const startMinute = minuteOn(day, period.start, zone);
  // Read off its last minute, since the clock may jump at the very moment that it ends.
  const endMinute = minuteOn(day, period.end - 1, zone) + 1;
  const from = Math.min(Math.max(0, startMinute), DAY_MINUTES - MIN_DRAWN_MINUTES);
  const to = Math.min(DAY_MINUTES, Math.max(endMinute, from + MIN_DRAWN_MINUTES));
  return { from, to, startMinute, runsOn: endMinute > DAY_MINUTES };
}

/** The axis is the wall clock, so that days side by side share it even when one has 23 or 25 hours. */
export function layOutDay(diary: Diary, day: Day): DayLayout {
  const items = diary.itemsOn(day);
  const events = diary.eventsOn(day);
  const subjects: Subject[] = [
    ...items.flatMap((item) => {
      const period = periodOf(item);
      return period ? [{ key: item.id, period, item }] : [];
    }),
    ...events.filter(({ allDay }) => !allDay).map((event) => ({ key: event.key, period: event, event })),
  ];
  return {
    day,
    blocks: sideBySide(subjects.map((subject) => ({ ...subject, ...extentOn(day, subject.period, diary.zone) }))),
    allDayEvents: events.filter(({ allDay }) => allDay),
    looseItems: items.filter((item) => !periodOf(item)),
    clockChange: clockChangeOn(day, diary.zone),
  };
}
