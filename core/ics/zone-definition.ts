import { weekdayCodeOf } from '../series/rule';
import { DAY_MS, MINUTE_MS, minutesToClock } from '../time/clock';
import { type Instant, type Zone, zoneOffset } from '../time/zone';
import type { JCalComponent, JCalProperty } from './jcal';

/** Enough for a change's weekday to fall on each date that it can. */
const YEARS_AHEAD = 12;
const STEP_MS = 21 * DAY_MS;

interface ClockChange {
  /** As the clocks showed it just before. */
  wall: string;
  from: number;
  to: number;
}

function clockChanges(zone: Zone, start: Instant, end: Instant): ClockChange[] {
  const changes: ClockChange[] = [];
  for (let at = start; at < end; at += STEP_MS) {
    const [from, to] = [zoneOffset(at, zone), zoneOffset(at + STEP_MS, zone)];
    if (from === to) continue;
    let [before, after] = [at, at + STEP_MS];
    while (after - before > MINUTE_MS) {
      const middle = before + Math.floor((after - before) / 2 / MINUTE_MS) * MINUTE_MS;
      if (zoneOffset(middle, zone) === from) before = middle;
      else after = middle;
    }
    changes.push({ wall: new Date(after + from).toISOString().slice(0, 19), from, to });
  }
  return changes;
}

/** The yearly rule that gives all of these changes, such as the last Sunday of March, if there is one. */
function ruleGiving(changes: ClockChange[]): object | undefined {
  const shapes = new Set(
    changes.map(({ wall, from, to }) => [wall.slice(5, 7), wall.slice(10), weekdayCodeOf(wall), from, to].join()),
  );
  const dates = changes.map(({ wall }) => Number(wall.slice(8, 10)));
  const [first] = changes;
  if (!first || changes.length < YEARS_AHEAD || shapes.size > 1 || Math.max(...dates) - Math.min(...dates) !== 6)
    return undefined;
  const [earliest, bymonth, weekday] = [Math.min(...dates), Number(first.wall.slice(5, 7)), weekdayCodeOf(first.wall)];
  const isLast = earliest + 6 === new Date(Date.UTC(2001, bymonth, 0)).getUTCDate();
  const week = isLast ? -1 : (earliest + 6) / 7;
  return Number.isInteger(week)
    ? { freq: 'YEARLY', bymonth, byday: week + weekday }
    : { freq: 'YEARLY', bymonth, byday: weekday, bymonthday: Array.from({ length: 7 }, (_, day) => earliest + day) };
}

function observanceOf({ wall, from, to }: ClockChange, rule?: object): JCalComponent {
  const offset = (ms: number): string => (ms < 0 ? '-' : '+') + minutesToClock(Math.abs(ms) / MINUTE_MS);
  const properties: JCalProperty[] = [
    ['dtstart', {}, 'date-time', wall],
    ['tzoffsetfrom', {}, 'utc-offset', offset(from)],
    ['tzoffsetto', {}, 'utc-offset', offset(to)],
  ];
  return [to > from ? 'daylight' : 'standard', rule ? [...properties, ['rrule', {}, 'recur', rule]] : properties, []];
}

/** A VTIMEZONE, which a file must hold for each zone that it names. Changes that follow today's rules are given by them. */
export function zoneDefinition(zone: Zone, earliest: Instant, now: Instant): JCalComponent {
  const start = Date.UTC(new Date(Math.min(earliest, now)).getUTCFullYear() - 1, 0);
  const changes = clockChanges(zone, start, now + YEARS_AHEAD * 366 * DAY_MS);
  const observances = [true, false].flatMap((isForward) => {
    const alike = changes.filter(({ from, to }) => to > from === isForward);
    const firstRuled = alike.findIndex((_, index) => ruleGiving(alike.slice(index)));
    const written = firstRuled < 0 ? alike : alike.slice(0, firstRuled + 1);
    return written.map((change, index) =>
      observanceOf(change, index === firstRuled ? ruleGiving(alike.slice(index)) : undefined),
    );
  });
  const offset = zoneOffset(start, zone);
  const opening = observanceOf({ wall: '1970-01-01T00:00:00', from: offset, to: offset });
  return ['vtimezone', [['tzid', {}, 'text', zone]], [opening, ...observances]];
}
