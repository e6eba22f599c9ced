import ICAL from 'ical.js';
import { exceptionsOf, ruleInFull } from '../calendars/recurrence';
import { groupBy } from '../model/collections';
import { LIMITS } from '../model/limits';
import { originalDayOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item, Series } from '../model/records';
import { ownUidOf } from '../model/uids';
import { minutesIn, type Period, periodOf } from '../schedule/period';
import { isSeries } from '../series/occurrences';
import { type Day, shiftDay } from '../time/day';
import { type Instant, toInstant, toWallTime, type Zone } from '../time/zone';
import type { JCalComponent, JCalProperty } from './jcal';
import { OWN, PRODUCT_ID } from './own-marks';
import { zoneDefinition } from './zone-definition';

interface Circumstances {
  plan: Plan;
  zone: Zone;
  now: Instant;
}

const inUtc = (instant: Instant): string => `${new Date(instant).toISOString().slice(0, 19)}Z`;

/** Nothing where there is no value. The library escapes a line feed, but no other control character. */
function text(name: string, value: string | number | false | null | undefined): JCalProperty[] {
  if (!value && value !== 0) return [];
  return [
    [
      name,
      {},
      'text',
      String(value)
        .replace(/\r\n?/g, '\n')
        .replace(/[^\t\n -~\u0080-\uFFFF]/g, ' '),
    ],
  ];
}

/** A span with both of its times is a long event, which other calendars can show as one. */
function periodIn(item: Item, zone: Zone): Period | null {
  const { span, date } = item;
  if (!span?.arrival || !span.leaving || item.repeat) return periodOf(item);
  const period = { start: toInstant(date, span.arrival, zone), end: toInstant(span.lastDay, span.leaving, zone) };
  return minutesIn(period) > LIMITS.maxDurationMin && ![span.arrival, span.leaving].includes('00:00') ? period : null;
}

function timingOf(item: Item, zone: Zone): JCalProperty[] {
  const { date, span, repeat, allDay, durationMin } = item;
  const period = periodIn(item, zone);
  if (!period) {
    return [
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', shiftDay(span?.lastDay ?? date, 1)],
      ...text(OWN.untimed, !allDay && (durationMin ?? 0)),
      ...text(OWN.arrival, span?.arrival),
      ...text(OWN.leaving, span?.leaving),
    ];
  }
  const at = (name: string, instant: Instant): JCalProperty => {
    const wall = repeat && toWallTime(instant, repeat.zone);
    // The hour that comes twice can be told apart only in UTC.
    return wall && toInstant(wall.day, wall.clock, repeat.zone) === instant
      ? [name, { tzid: repeat.zone }, 'date-time', `${wall.day}T${wall.clock}:00`]
      : [name, {}, 'date-time', inUtc(instant)];
  };
  return [at('dtstart', period.start), ...(period.end > period.start ? [at('dtend', period.end)] : [])];
}

function eventOf(item: Item, uid: string, others: JCalProperty[], { plan, zone, now }: Circumstances): JCalComponent {
  const { title, link, reminderOffsetMin, start } = item;
  const properties: JCalProperty[] = [
    ...text('uid', uid),
    ['dtstamp', {}, 'date-time', inUtc(now)],
    ...text('summary', title),
    ...timingOf(item, zone),
    ...others,
    ...text('location', item.place),
    ...text('description', item.notes),
    ...text('transp', start === null && 'TRANSPARENT'),
    // Google's and Apple's calendars drop a VTODO unseen.
    ...text(OWN.kind, item.kind === 'task' && 'TASK'),
    ...text(OWN.done, item.status === 'done' && 'TRUE'),
    ...text(OWN.timeWords, item.timeWords),
    ...plan.prepsOf(item.id).flatMap((prep) => text(OWN.prep, prep.text)),
  ];
  if (link) properties.push(['url', {}, 'uri', link.replace(/[^!-\uFFFF]/g, encodeURIComponent)]);
  const alarm: JCalProperty[] = [
    ...text('action', 'DISPLAY'),
    ...text('description', title),
    ['trigger', {}, 'duration', `-PT${reminderOffsetMin}M`],
  ];
  return ['vevent', properties, reminderOffsetMin === null || start === null ? [] : [['valarm', alarm, []]]];
}

function seriesEvents(series: Series, uid: string, circumstances: Circumstances): JCalComponent[] {
  const { clock, zone } = series.repeat;
  const on = (name: string, day: Day): JCalProperty =>
    clock ? [name, { tzid: zone }, 'date-time', `${day}T${clock}:00`] : [name, {}, 'date', day];
  const { skipped, changed } = exceptionsOf(circumstances.plan, series);
  const rule: JCalProperty = ICAL.parse.property(`RRULE:${ruleInFull(series.repeat)}`);
  return [
    eventOf(series, uid, [rule, ...skipped.map((day) => on('exdate', day))], circumstances),
    ...changed.map(({ day, item }) => eventOf(item, uid, [on('recurrence-id', day)], circumstances)),
  ];
}

/** The text of an .ics file that holds these items. A series is one event, and an occurrence of one stands alone. */
export function writeCalendar(items: readonly Item[], circumstances: Circumstances): string {
  // Both parts of a series that was split in Dayleaf have its file's UID.
  const holders = groupBy(items, ({ uid }) => uid);
  const events = items.flatMap((item) => {
    const keepsUid = holders.get(item.uid)?.length === 1 && !originalDayOf(item.id);
    const uid = (keepsUid && item.uid) || ownUidOf(item.id);
    return isSeries(item)
      ? seriesEvents(item, uid, circumstances)
      : [eventOf({ ...item, repeat: null }, uid, [], circumstances)];
  });
  const timedSeries = items
    .filter(isSeries)
    .flatMap(({ start, repeat }) => (start === null ? [] : { start, ...repeat }));
  const zones = Array.from(
    groupBy(timedSeries, ({ zone }) => zone),
    ([zone, series]) => zoneDefinition(zone, Math.min(...series.map(({ start }) => start)), circumstances.now),
  );
  return ICAL.stringify([
    'vcalendar',
    [...text('version', '2.0'), ...text('prodid', PRODUCT_ID)],
    [...zones, ...events],
  ]);
}
