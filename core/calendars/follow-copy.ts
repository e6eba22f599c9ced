import { type Change, put } from '../model/change';
import { dayOfItem, isDeadline } from '../model/item';
import { LIMITS } from '../model/limits';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { minutesIn } from '../schedule/period';
import { asSeries, putItem, removeItem } from '../series/edit-item';
import { editItem } from '../series/edit-series';
import { dayOf, toWallTime, type Zone } from '../time/zone';
import { copyContentOf } from './copy';
import { dayOfEvent, differencesIn, type Drift } from './match-copies';
import type { ExternalEvent } from './model';
import { ruleOfDays } from './rule-of-days';

function atTimeOf(event: ExternalEvent, item: Item, zone: Zone): Item {
  const { start, end } = event;
  const date = dayOfEvent(event, zone);
  if (!event.allDay && minutesIn(event) <= LIMITS.maxDurationMin) {
    const minutes = Math.round(minutesIn(event));
    const durationMin = minutes === 0 && isDeadline(item) ? null : Math.max(minutes, LIMITS.minDurationMin);
    return { ...item, date, start, durationMin, allDay: false, span: null };
  }
  const lastDay = dayOf(end - 1, event.allDay ? 'UTC' : zone);
  const { arrival = null, leaving = null } = event.allDay
    ? (item.span ?? {})
    : { arrival: toWallTime(start, zone).clock, leaving: toWallTime(end, zone).clock };
  const span = lastDay > date ? { lastDay, arrival, leaving } : null;
  // An untimed item's copy is all-day, and it stays untimed.
  const allDay = item.allDay || item.start !== null || span !== null;
  return { ...item, date, start: null, durationMin: allDay ? null : item.durationMin, allDay, span };
}

/** The repeat that events keep to, in the first of the zones where they all have one clock time and length. */
function repeatOf(events: ExternalEvent[], zones: Zone[], { readUntil }: Drift): Item['repeat'] {
  const clockIn = (zone: Zone, { start, allDay }: ExternalEvent): string | null =>
    allDay ? null : toWallTime(start, zone).clock;
  const zone = zones.find(
    (one) => new Set(events.map((event) => `${clockIn(one, event)} ${minutesIn(event)}`)).size === 1,
  );
  const rule =
    zone &&
    ruleOfDays(
      events.map((event) => dayOfEvent(event, zone)),
      readUntil,
    );
  return zone && rule && events[0] ? { rule, zone, clock: clockIn(zone, events[0]) } : null;
}

/** Each event takes the nearest occurrence that has lost its own, and the rest are removed. */
function followOneByOne(plan: Plan, missing: Item[], extra: ExternalEvent[], zone: Zone): Change[] {
  const left = [...missing];
  const moves = extra.flatMap((event) => {
    const distance = (item: Item): number => Math.abs(copyContentOf(item).start - event.start);
    const nearest = left.sort((one, other) => distance(one) - distance(other)).shift();
    return nearest ? putItem(plan, atTimeOf(event, nearest, zone)) : [];
  });
  return [...moves, ...left.flatMap(({ id }) => removeItem(plan, id))];
}

function followSeries(plan: Plan, drift: Drift, zones: [Zone, Zone], newId: () => string): Change[] | null {
  const [zone] = zones;
  const { missing, extra } = differencesIn(drift);
  const [from = ''] = [
    ...missing.map((item) => dayOfItem(item, zone)),
    ...extra.map((event) => dayOfEvent(event, zone)),
  ].sort();
  // Where the series was only made longer, its last occurrence carries the new end.
  const turning = drift.planned.find((item) => dayOfItem(item, zone) >= from) ?? drift.planned.at(-1);
  if (turning && (missing.length > 1 || extra.length > missing.length)) {
    const [since = from] = [from, dayOfItem(turning, zone)].sort();
    const later = drift.seen.filter((event) => dayOfEvent(event, zone) >= since);
    if (!later[0]) return removeItem(plan, turning.id, 'following');
    const repeat = repeatOf(later, zones, drift);
    if (repeat && extra.length > 0)
      return editItem(plan, { ...atTimeOf(later[0], turning, repeat.zone), repeat }, 'following', newId).changes;
  }
  return extra.length <= missing.length ? followOneByOne(plan, missing, extra, zone) : null;
}

function followTimes(plan: Plan, item: Item, drift: Drift, zone: Zone, newId: () => string): Change[] | null {
  if (item.repeat) return followSeries(plan, drift, [item.repeat.zone, zone], newId);
  const [first, second] = drift.seen;
  if (!first) return null;
  if (!second) return [put('items', atTimeOf(first, item, zone))];
  const repeat = repeatOf(drift.seen, [zone], drift);
  return repeat && [put('items', asSeries(atTimeOf(first, item, zone), repeat.rule, zone))];
}

/** The changes that make an item what its copy has become. Null where no item could be that. */
export function followCopy(plan: Plan, drift: Drift, zone: Zone, newId: () => string): Change[] | null {
  const { itemId, calendarId, seen } = drift;
  const item = plan.find('items', itemId);
  const changes = item && followTimes(plan, item, drift, zone, newId);
  if (!item || !changes || !seen[0]) return null;
  if (calendarId === item.targetCalendarId) return changes;
  const refs = [{ calendarId, eventId: seen[0].eventId }];
  const withItem = changes.some(({ id }) => id === itemId) ? changes : [...changes, put('items', item)];
  return withItem.map((change) =>
    change.record && 'externalRefs' in change.record
      ? put('items', { ...change.record, targetCalendarId: calendarId, externalRefs: change.id === itemId ? refs : [] })
      : change,
  );
}
