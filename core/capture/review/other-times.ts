import { spanMovedTo, type Timing } from '../../model/item';
import { LIMITS } from '../../model/limits';
import type { Reading, ReadItem } from '../../model/reading';
import { distanceTo } from '../../model/spans';
import { movedRule } from '../../series/rule';
import { type Clock, clockToMinutes, DAY_MINUTES } from '../../time/clock';
import { type Day, shiftDay } from '../../time/day';
import type { RowPatch } from '../draft/row-edit';
import type { PreviewRow } from '../preview';

const MAX_OFFERED = 6;
const USUAL_MINUTES = [30, 60, 120];

/** The correction that gives an item another day, start or length. A span or a repeat goes with it. */
export function retiming({ date, span, repeat }: ReadItem, to: Partial<Timing>): RowPatch {
  const patch: RowPatch = { ...to, doubts: [] };
  if (to.start !== undefined) Object.assign(patch, { allDay: to.allDay ?? false, span: null, timeWords: null });
  else if (to.date && span) patch.span = spanMovedTo(to.date, { date, span });
  if (to.date && repeat) patch.repeat = { ...repeat, rule: movedRule(repeat.rule, date, to.date) };
  return patch;
}

/** An end before the start is on the next day. */
export function minutesUntil(start: Clock, end: Clock): number {
  const minutes = (clockToMinutes(end) - clockToMinutes(start) + DAY_MINUTES) % DAY_MINUTES;
  return Math.max(minutes, LIMITS.minDurationMin);
}

interface OtherTimes {
  days: Day[];
  starts: { start: Clock; durationMin: number | null }[];
  /** In minutes. */
  lengths: number[];
  lastDays: Day[];
}

function nearest<T>(values: readonly (T | null | undefined)[]): T[] {
  return [...new Set(values.flatMap((value) => value ?? []))].slice(0, MAX_OFFERED) as T[];
}

/** The days and times that the text gives nearest to a row's words, with the row's own among them. */
export function otherTimesFor({ item, match }: PreviewRow, { times }: Reading, today: Day): OtherTimes {
  const others = match.item.doubts.flatMap(({ other }) => (other ? { ...other, durationMin: null } : []));
  const mentions = [...times].sort(
    (left, right) => distanceTo(item.source, left.words) - distanceTo(item.source, right.words),
  );
  const given = [item, match.item, ...others, ...mentions];

  const days = nearest(given.map(({ date }) => (date && (date >= today || date === item.date) ? date : null)));
  const ownLength = (start: Clock): number | null =>
    [match.item, ...mentions].find((time) => time.start === start)?.durationMin ?? null;
  const from = item.start ? clockToMinutes(item.start) : 0;
  const toEnds = mentions
    .flatMap(({ start, durationMin }) => (start ? clockToMinutes(start) + (durationMin ?? 0) - from : []))
    .filter((minutes) => minutes >= LIMITS.minDurationMin && minutes <= LIMITS.maxDurationMin);
  const later = [item.span?.lastDay, match.item.span?.lastDay, ...mentions.map(({ date }) => date)];
  return {
    days: (days.length > 2 ? days : nearest([...days, today, shiftDay(today, 1)])).sort(),
    starts: nearest(given.map(({ start }) => start))
      .sort()
      .map((start) => ({ start, durationMin: ownLength(start) })),
    lengths: nearest([item.durationMin, ...toEnds.slice(0, 3), ...USUAL_MINUTES]).sort((left, right) => left - right),
    lastDays: nearest(later.filter((day) => day && day > item.date)).sort(),
  };
}
