import { groupBy } from '../model/collections';
import type { ReadChange, ReadingContext, ReadItem } from '../model/reading';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import type { Component } from './components';
import { eventsIn, type FileEvent } from './events';
import { instantOf, inZone, type Moment } from './moments';
import { lastDayOf, readItemOf } from './read-items';
import type { RuleReader } from './rules';
import { type Run, runOf, runsOf } from './runs';

export interface Found {
  item: ReadItem;
  state: FileEvent['state'];
  /** Null for an endless series. */
  lastDay: Day | null;
}

/** All that a file says under one UID. */
export interface Family {
  events: FileEvent[];
  found: Found[];
  changes: ReadChange[];
}

/** Of several versions of one thing, the last of the highest sequence. */
function newest(events: readonly FileEvent[], momentOf: (event: FileEvent) => Moment | null | undefined): FileEvent[] {
  const versions = groupBy(events, (event) => {
    const moment = momentOf(event);
    return `${moment && instantOf(moment)} ${event.replaces ? '' : event.details.title}`;
  });
  return Array.from(versions.values(), (list) =>
    list.reduce((best, next) => (next.sequence < best.sequence ? best : next)),
  );
}

function changeOf(event: FileEvent, zone: Zone, moved?: ReadItem): ReadChange {
  const { replaces, when, details, uid, source } = event;
  const moment = replaces ?? when?.start;
  const { day: date, clock } = moment ? inZone(moment, zone) : { day: undefined, clock: null };
  const { title, start, durationMin, allDay, span, place, link, notes } = moved ?? {};
  return {
    kind: moved ? 'moved' : 'cancelled',
    title: details.title,
    uid: uid || null,
    was: { date, start: clock ?? undefined },
    reach: replaces ? (replaces.andFollowing ? 'following' : 'one') : 'all',
    becomes: moved ? { title, date: moved.date, start, durationMin, allDay, span, place, link, notes } : {},
    source: [source],
  };
}

/** The first item has the file's UID. Any other adds its original day, which stays the same when it is moved. */
function uidGiver(uid: string, isFirstFree: boolean): (run: Run) => string | null {
  const given = new Map<string, number>(isFirstFree ? [] : [[uid, 1]]);
  return ({ origin }) => {
    const name = given.has(uid) ? `${uid}#${origin.day}` : uid;
    const earlier = given.get(name) ?? 0;
    given.set(name, earlier + 1);
    return uid ? name + (earlier > 0 ? `-${earlier}` : '') : null;
  };
}

function familyOf(events: FileEvent[], uid: string, zone: Zone, rules: RuleReader): Family {
  const kinds = groupBy(events, ({ replaces }) => replaces === null);
  const overrides = newest(kinds.get(false) ?? [], ({ replaces }) => replaces);
  const sequence = (kinds.get(true) ?? []).reduce((highest, event) => Math.max(highest, event.sequence), -Infinity);
  // Careless generators give one UID to every event of a file.
  const masters = newest(kinds.get(true) ?? [], ({ when }) => when?.start).filter(
    (event) => event.sequence === sequence,
  );
  const standing = masters.length > 0 ? masters : overrides;

  const runs = standing.flatMap((event, index) => {
    if (event.state === 'cancelled' || !event.when) return [];
    return event.replaces ? runOf(event, event.when) : runsOf(event, index === 0 ? overrides : [], rules);
  });
  const uidOf = uidGiver(uid, masters.length > 0);
  const read = runs.map((run) => ({ run, item: readItemOf(run, uidOf(run), zone) }));
  const moved = read.filter(({ run }) => masters.length === 0 && run.event.state === 'open');
  return {
    events,
    found: read.map(({ run, item }) => ({ item, state: run.event.state, lastDay: lastDayOf(item, run) })),
    changes: [
      ...standing.filter(({ state }) => state === 'cancelled').map((event) => changeOf(event, zone)),
      ...moved.map(({ run, item }) => changeOf(run.event, zone, item)),
    ],
  };
}

/** The calendars in a text. Events that were pasted without theirs belong to the text itself. */
export function calendarsIn(root: Component): Component[] {
  return [{ ...root, lines: [] }, ...root.children.filter(({ name }) => name === 'vcalendar')];
}

export function familiesIn(calendar: Component, context: ReadingContext, rules: RuleReader): Family[] {
  const byUid = groupBy(eventsIn(calendar, context, rules), (event) => event.uid || event);
  return Array.from(byUid.values(), (events) => familyOf(events, events[0]?.uid ?? '', context.zone, rules));
}
