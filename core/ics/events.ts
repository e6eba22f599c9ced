import ICAL from 'ical.js';
import { clockSchema } from '../model/fields';
import type { Doubt, ReadingContext, TextSpan } from '../model/reading';
import { shorten } from '../model/text';
import { type Clock, DAY_MINUTES, MINUTE_MS } from '../time/clock';
import { daysBetween } from '../time/day';
import { dayOf, type Zone } from '../time/zone';
import { type Component, parsed, propertiesOf, type Property, textIn, textsOf, wordIn } from './components';
import { type Details, detailsOf } from './details';
import { instantOf, type Moment, momentOf } from './moments';
import { OWN, PRODUCT_ID } from './own-marks';
import { type FileRule, type RuleReader, rulesIn } from './rules';
import { zoneFinder, zoneNamed } from './zones';

export interface Stretch {
  start: Moment;
  /** Whole days for a date. Null where the file gives no end. */
  minutes: number | null;
}

/** A VEVENT or VTODO, with its values understood. */
export interface FileEvent {
  component: Component;
  source: TextSpan;
  uid: string;
  sequence: number;
  state: 'open' | 'done' | 'cancelled' | 'answer';
  details: Details;
  doubts: Doubt[];
  when: Stretch | null;
  /** What Dayleaf's own files add to a date. */
  own: { untimedMinutes: number | null; arrival: Clock | null; leaving: Clock | null };
  rules: FileRule[];
  added: Stretch[];
  excluded: Moment[];
  /** The occurrence of a series that this stands in for. */
  replaces: (Moment & { andFollowing: boolean }) | null;
  /** The zone that the calendar's owner seems to live in. */
  homeZone: Zone;
}

interface Calendar {
  context: ReadingContext;
  method: string;
  isOwn: boolean;
  zoneOf(tzid: string): Zone | undefined;
  floatingZone: Zone;
  homeZone: Zone;
}

const ANSWERS = ['REPLY', 'COUNTER', 'DECLINECOUNTER', 'REFRESH'];
/** Leaves room in an item's uid for the day of an occurrence. */
const UID_CHARS = 460;

const minutesIn = (duration: string): number =>
  Math.round(parsed(() => ICAL.Duration.fromString(duration).toSeconds()) / 60);

function stretchOf(start: Moment, end: Moment | null | undefined, duration: string): Stretch {
  const toEnd = (to: Moment): number =>
    start.clock === null
      ? daysBetween(start.day, to.day) * DAY_MINUTES
      : (instantOf(to) - instantOf(start)) / MINUTE_MS;
  const minutes = end ? toEnd(end) : duration ? minutesIn(duration) : 0;
  return { start, minutes: minutes > 0 ? minutes : null };
}

function stateOf(component: Component, method: string): FileEvent['state'] {
  const status = wordIn(component, 'status');
  if (ANSWERS.includes(method)) return 'answer';
  if (method === 'CANCEL' || status === 'CANCELLED') return 'cancelled';
  return status === 'COMPLETED' || textIn(component, 'completed') || textIn(component, OWN.done) ? 'done' : 'open';
}

function eventOf(component: Component, calendar: Calendar): FileEvent {
  const { context, floatingZone, homeZone } = calendar;
  const unknownZones = new Set<string>();
  function zoneOf({ parameters: { tzid } }: Property): Zone {
    const zone = tzid ? calendar.zoneOf(tzid) : floatingZone;
    if (tzid && !zone) unknownZones.add(tzid);
    return zone ?? floatingZone;
  }
  // Outlook writes an all-day event from midnight to midnight in its owner's zone.
  const isAllDay = wordIn(component, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const at = (value: unknown, property: Property): Moment | null => {
    const moment = momentOf(value, zoneOf(property));
    return moment && isAllDay && moment.clock === '00:00' ? { ...moment, clock: null } : moment;
  };
  const moments = (name: string): Moment[] =>
    propertiesOf(component, name).flatMap((property) => property.values.flatMap((value) => at(value, property) ?? []));

  const rules = rulesIn(component);
  const [[begins], [ends], [due], [replaced]] = [
    moments('dtstart'),
    moments('dtend'),
    moments('due'),
    moments('recurrence-id'),
  ];
  function whenOf(): Stretch | null {
    const duration = textIn(component, 'duration');
    if (component.name === 'vevent') return begins ? stretchOf(begins, ends, duration) : null;
    if (begins?.clock && (!due || due.day === begins.day)) return stretchOf(begins, due, duration);
    // A task belongs on the day that it is due, but a rule counts from its start.
    const today = { day: dayOf(context.now, context.zone), clock: null, zone: context.zone };
    return { start: (rules.length > 0 ? begins : due) ?? due ?? begins ?? today, minutes: null };
  }
  const when = whenOf();
  const added = propertiesOf(component, 'rdate').flatMap((property) =>
    property.values.flatMap((value) => {
      const [from, to] = [value].flat().map(String);
      const start = at(from, property);
      if (!start || !when) return [];
      if (to) return to.includes('P') ? stretchOf(start, null, to) : stretchOf(start, at(to, property), '');
      return { ...when, start: start.clock && when.start.clock ? start : { ...when.start, day: start.day } };
    }),
  );
  const clockIn = (name: string): Clock | null =>
    textsOf(component, name).find((text) => clockSchema.safeParse(text).success) ?? null;
  const untimed = textIn(component, OWN.untimed);
  const range = propertiesOf(component, 'recurrence-id')[0]?.parameters.range;
  return {
    component,
    source: { start: component.start, end: component.end },
    uid: textIn(component, 'uid').slice(-UID_CHARS),
    sequence: Number(textIn(component, 'sequence')),
    state: stateOf(component, calendar.method),
    details: detailsOf(component, calendar.isOwn),
    doubts: Array.from(when?.start.clock ? unknownZones : [], (tzid) => ({
      kind: 'unknown-zone',
      reason: `The file doesn’t say what time zone “${shorten(tzid, 60)}” is, so this time is as written.`,
      other: null,
    })),
    when,
    own: calendar.isOwn
      ? {
          untimedMinutes: untimed ? Number(untimed) : null,
          arrival: clockIn(OWN.arrival),
          leaving: clockIn(OWN.leaving),
        }
      : { untimedMinutes: null, arrival: null, leaving: null },
    rules,
    added,
    excluded: moments('exdate'),
    replaces: replaced ? { ...replaced, andFollowing: range?.toUpperCase() === 'THISANDFUTURE' } : null,
    homeZone,
  };
}

export const isOwnFile = (calendar: Component): boolean => textIn(calendar, 'prodid') === PRODUCT_ID;

export function eventsIn(component: Component, context: ReadingContext, rules: RuleReader): FileEvent[] {
  const zoneOf = zoneFinder(component, dayOf(context.now, context.zone), context.zone, rules);
  const stated = zoneNamed(textIn(component, 'x-wr-timezone'));
  const defined = component.children.find(({ name }) => name === 'vtimezone');
  const calendar: Calendar = {
    context,
    method: wordIn(component, 'method'),
    isOwn: isOwnFile(component),
    zoneOf,
    floatingZone: stated ?? context.zone,
    homeZone: stated ?? (defined && zoneOf(textIn(defined, 'tzid'))) ?? 'UTC',
  };
  return component.children
    .filter(({ name }) => name === 'vevent' || name === 'vtodo')
    .map((event) => eventOf(event, calendar));
}
