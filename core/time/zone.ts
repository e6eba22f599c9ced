import { type Clock, clockToMinutes, DAY_MS, MINUTE_MS, minutesToClock } from './clock';
import { type Day, utcDayOf } from './day';

/** Milliseconds since the epoch. */
export type Instant = number;

/** An IANA zone name, such as `Europe/London`. */
export type Zone = string;

export interface WallTime {
  day: Day;
  clock: Clock;
}

interface ZoneRules {
  format: Intl.DateTimeFormat;
  offsetAtUtcMidnight: Map<number, number>;
}

const knownZones = new Map<Zone, ZoneRules>();

function rulesOf(zone: Zone): ZoneRules {
  let rules = knownZones.get(zone);
  if (!rules) {
    // Plain numeric fields, because Hermes lacks the offset names that zone libraries rely on.
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    rules = { format, offsetAtUtcMidnight: new Map() };
    knownZones.set(zone, rules);
  }
  return rules;
}

export function isZone(name: string): boolean {
  try {
    return Boolean(rulesOf(name));
    // eslint-disable-next-line no-restricted-syntax -- Intl has no other way to say that it knows no such zone.
  } catch {
    return false;
  }
}

function measureOffset(instant: Instant, { format }: ZoneRules): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = format.format(instant).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function offsetAtUtcMidnight(dayNumber: number, rules: ZoneRules): number {
  let offset = rules.offsetAtUtcMidnight.get(dayNumber);
  if (offset === undefined) {
    offset = measureOffset(dayNumber * DAY_MS, rules);
    rules.offsetAtUtcMidnight.set(dayNumber, offset);
  }
  return offset;
}

/** Milliseconds that the zone is ahead of UTC. Intl is slow, so it is asked afresh only on clock-change days. */
export function zoneOffset(instant: Instant, zone: Zone): number {
  const rules = rulesOf(zone);
  const dayNumber = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(dayNumber, rules);
  return offset === offsetAtUtcMidnight(dayNumber + 1, rules) ? offset : measureOffset(instant, rules);
}

export function toWallTime(instant: Instant, zone: Zone): WallTime {
  const wall = new Date(instant + zoneOffset(instant, zone));
  return { day: utcDayOf(wall), clock: minutesToClock(wall.getUTCHours() * 60 + wall.getUTCMinutes()) };
}

export function dayOf(instant: Instant, zone: Zone): Day {
  return utcDayOf(new Date(instant + zoneOffset(instant, zone)));
}

/** A skipped clock time moves forward by the skip; a repeated one takes the first. */
export function toInstant(day: Day, clock: Clock, zone: Zone): Instant {
  const wall = Date.parse(day) + clockToMinutes(clock) * MINUTE_MS;
  const byEarlierOffset = wall - zoneOffset(wall - DAY_MS, zone);
  const byLaterOffset = wall - zoneOffset(wall + DAY_MS, zone);
  const showsWall = (instant: Instant): boolean => instant + zoneOffset(instant, zone) === wall;
  return !showsWall(byEarlierOffset) && showsWall(byLaterOffset) ? byLaterOffset : byEarlierOffset;
}
