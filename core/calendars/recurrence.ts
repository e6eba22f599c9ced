import { originalDayOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Occurrence, Series, Tombstone } from '../model/records';
import { daysOfSeries, occurrenceOn } from '../series/occurrences';
import { dayOfCompact, partsOf, ruleOf } from '../series/rule';
import type { Day } from '../time/day';
import { type Instant, toInstant } from '../time/zone';

/** As RFC 5545 writes an instant: 20270112T150000Z. */
export const compactInstant = (instant: Instant): string => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

/** A series' rule as other calendars need it: one with a time must end at an instant, not on a date. */
export function ruleInFull({ rule, clock, zone }: Series['repeat']): string {
  const parts = partsOf(rule);
  if (!parts.UNTIL || !clock) return rule;
  return ruleOf({ ...parts, UNTIL: compactInstant(toInstant(dayOfCompact(parts.UNTIL), '23:59', zone)) });
}

/** What a calendar can show of an occurrence. Its tick, kind and reminder stay in Dayleaf. */
const SHOWN_FIELDS = ['title', 'date', 'start', 'durationMin', 'span', 'place', 'notes', 'link'];

/** Differs between two records of an occurrence only if a calendar would show them differently. */
export function exceptionKey(own: Occurrence | Tombstone | undefined): string {
  if (own?.deletedAt !== null) return '';
  const shown = Object.entries(own.changes).filter(([field]) => SHOWN_FIELDS.includes(field));
  return own.status === 'removed' ? own.status : shown.map((entry) => JSON.stringify(entry)).join();
}

/** A series' days that are left out, and those on which it looks different, in order. */
export function exceptionsOf(plan: Plan, series: Series): { skipped: Day[]; changed: { day: Day; item: Item }[] } {
  const days = plan
    .recordsUnder(series.id)
    .occurrences.map((own) => ({ own, day: originalDayOf(own.id) ?? '' }))
    .filter(({ day }) => daysOfSeries(series).has(day))
    .sort((left, right) => (left.day < right.day ? -1 : 1));
  return {
    skipped: days.filter(({ own }) => own.status === 'removed').map(({ day }) => day),
    changed: days
      .filter(({ own }) => own.status !== 'removed' && exceptionKey(own))
      .map(({ own, day }) => ({ day, item: occurrenceOn(series, day, own) })),
  };
}
