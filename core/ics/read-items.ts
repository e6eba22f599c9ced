import { LIMITS } from '../model/limits';
import { newReadItem, type ReadItem, type ReadOccurrence } from '../model/reading';
import { daysOfRule } from '../series/rule-days';
import { type Clock, DAY_MINUTES, MINUTE_MS } from '../time/clock';
import { type Day, daysBetween, shiftDay } from '../time/day';
import { dayOf, toWallTime, type Zone } from '../time/zone';
import type { FileEvent, Stretch } from './events';
import { instantOf, inZone } from './moments';
import type { Run } from './runs';

type ReadTiming = Pick<ReadItem, 'date' | 'start' | 'durationMin' | 'allDay' | 'span'>;

/** An event "until further notice" often ends in the year 9999. */
const MAX_MINUTES = 10 * 366 * DAY_MINUTES;

const unlessMidnight = (clock: Clock): Clock | null => (clock === '00:00' ? null : clock);
const asDuration = (minutes: number | null): number | null =>
  minutes ? Math.min(Math.max(Math.round(minutes), LIMITS.minDurationMin), LIMITS.maxDurationMin) : null;

function timingOf(stretch: Stretch, { own }: FileEvent, zone: Zone): ReadTiming {
  const minutes = Math.min(stretch.minutes ?? 0, MAX_MINUTES);
  const { day: date, clock } = inZone(stretch.start, zone);
  const plain = { date, start: null, durationMin: null, allDay: false, span: null };
  if (clock === null) {
    const { untimedMinutes, arrival, leaving } = own;
    if (untimedMinutes !== null) return { ...plain, durationMin: asDuration(untimedMinutes) };
    const lastDay = shiftDay(date, Math.ceil(minutes / DAY_MINUTES) - 1);
    return { ...plain, allDay: true, span: lastDay > date ? { lastDay, arrival, leaving } : null };
  }
  if (minutes <= LIMITS.maxDurationMin) return { ...plain, start: clock, durationMin: asDuration(minutes) };
  const end = instantOf(stretch.start) + minutes * MINUTE_MS;
  const [arrival, leaving] = [unlessMidnight(clock), unlessMidnight(toWallTime(end, zone).clock)];
  return { ...plain, allDay: true, span: { lastDay: dayOf(end - 1, zone), arrival, leaving } };
}

function occurrenceOf(stretch: Stretch, event: FileEvent, zone: Zone): Omit<ReadOccurrence, 'day'> {
  const { title, place, link, notes } = event.details;
  const timing = timingOf(stretch, event, zone);
  // A task that is due on a day is not yet scheduled, and doesn't last all day.
  const allDay = timing.allDay && (event.component.name === 'vevent' || timing.span !== null);
  return { title, place, link, notes, ...timing, allDay };
}

export function readItemOf(run: Run, uid: string | null, zone: Zone): ReadItem {
  const { event, rule, start } = run;
  const { details, doubts, source } = event;
  const here = occurrenceOf(run, event, zone);
  // A span has no zone to bring its first day back to the rule's.
  const itsZone = rule && here.span && here.date !== start.day ? start.zone : zone;
  const first = itsZone === zone ? here : occurrenceOf(run, event, itsZone);
  const item = newReadItem({ uid, doubts, source: [source], ...details, ...first });
  if (item.kind === 'task' && item.start && !item.durationMin) item.isDeadline = true;
  if (!rule) return item;

  const days = daysOfRule(rule, start.day);
  const exceptions = [...run.exceptions]
    .filter(([day]) => days.has(day))
    .sort(([left], [right]) => (left < right ? -1 : 1));
  const changed = exceptions.flatMap(([day, change]) => {
    const own = change?.when && occurrenceOf(change.when, change, itsZone);
    const usual = occurrenceOf({ ...run, start: { ...start, day } }, event, itsZone);
    // Calendars also write out an occurrence for an alarm or a guest's answer.
    return own && JSON.stringify(own) !== JSON.stringify(usual) ? { day, ...own } : [];
  });
  const skipped = exceptions.flatMap(([day, change]) => (change ? [] : day));
  return { ...item, repeat: { rule, zone: item.start && start.zone !== zone ? start.zone : null, skipped, changed } };
}

/** Null for an endless series. */
export function lastDayOf({ date, span, repeat }: ReadItem, { start }: Run): Day | null {
  if (!repeat) return span?.lastDay ?? date;
  const { end } = daysOfRule(repeat.rule, start.day);
  const moved = repeat.changed?.map((own) => own.span?.lastDay ?? own.date) ?? [];
  return end && ([shiftDay(end, daysBetween(start.day, span?.lastDay ?? date)), ...moved].sort().at(-1) ?? end);
}
