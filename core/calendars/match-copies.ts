import { groupBy, memoise } from '../model/collections';
import { seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { MINUTE_MS } from '../time/clock';
import { type Day, daysThrough } from '../time/day';
import { dayOf, type Instant, type Zone } from '../time/zone';
import { copyTimingOf, isSameTiming } from './copy';
import { eventIdIn, homeOf } from './copy-jobs';
import type { ExternalEvent } from './model';

/** A phone can take this long to hear of a change in its account, and another device to make one. */
export const MIRROR_LAG_MS = 60 * MINUTE_MS;

export interface DayRange {
  first: Day;
  last: Day;
}

/** One link's read, and how things stood when it came. */
interface Survey extends DayRange {
  plan: Plan;
  zone: Zone;
  now: Instant;
  calendarIds: string[];
  /** The calendars that this device reads by its other link. */
  otherIds: string[];
  hasWaitingChange(item: Item): boolean;
}

/** A copy that was changed in its calendar. */
export interface Drift {
  itemId: string;
  /** The calendar that it is in now. */
  calendarId: string;
  /** Its events, in order. */
  seen: ExternalEvent[];
  /** What the plan has on the days that were read: the item, or its occurrences in order. */
  planned: Item[];
  readUntil: Day;
}

interface Match {
  events: ExternalEvent[];
  drifts: Drift[];
  /** Items of which the read brought no copy, or none by its ref. It may only have been moved, or never been made. */
  unseen: Item[];
}

export const dayOfEvent = ({ start, allDay }: ExternalEvent, zone: Zone): Day => dayOf(start, allDay ? 'UTC' : zone);

export function isAtItemsTime(event: ExternalEvent, plan: Plan, zone: Zone): boolean {
  return plan
    .itemsOn(dayOfEvent(event, zone), zone)
    .some((item) => isSameTiming(copyTimingOf(item), event) && item.id.startsWith(event.itemId ?? ' '));
}

/** The planned times that the calendar lacks, and its events that the plan lacks. */
export function differencesIn({ seen, planned }: Pick<Drift, 'seen' | 'planned'>): {
  missing: Item[];
  extra: ExternalEvent[];
} {
  const byStart = groupBy(seen, ({ start }) => start);
  const isMissing = (item: Item): boolean => {
    const timing = copyTimingOf(item);
    return !byStart.get(timing.start)?.some((event) => isSameTiming(timing, event));
  };
  return {
    missing: planned.filter(isMissing),
    extra: seen.filter(({ isAstray }) => isAstray),
  };
}

function plannedByItem({ plan, zone, first, last, calendarIds }: Survey): Map<string, Item[]> {
  const items = daysThrough(first, last)
    .flatMap((day) => plan.itemsOn(day, zone))
    .filter((item) => calendarIds.includes(homeOf(item) ?? ''));
  return groupBy(new Map(items.map((item) => [item.id, item])).values(), ({ id }) => seriesIdOf(id));
}

/** A ref outranks the notes, which the user can erase, or pass on to an event of their own by duplicating a copy. */
function withOwners(events: ExternalEvent[], items: Item[]): ExternalEvent[] {
  const placeOf = ({ calendarId, eventId }: Item['externalRefs'][number]): string => `${calendarId} ${eventId}`;
  const itemAt = new Map(items.flatMap((item) => item.externalRefs.map((ref) => [placeOf(ref), item])));
  const referred = events.map((event) => ({ event, owner: itemAt.get(placeOf(event)) }));
  const foundSingles = groupBy(referred, ({ owner }) => (owner?.repeat ? undefined : owner?.id));
  const markOf = ({ calendarId, itemId }: ExternalEvent): string | null =>
    itemId && foundSingles.get(itemId)?.some(({ event }) => event.calendarId === calendarId) ? null : itemId;
  return referred.map(({ event, owner }) => ({ ...event, itemId: owner?.id ?? markOf(event) }));
}

function isAstray(event: ExternalEvent, item: Item, survey: Survey): boolean {
  const home = homeOf(item) ?? '';
  // This link only mirrors the copy, and may be behind.
  const mayLag =
    survey.otherIds.includes(home) ||
    (!survey.calendarIds.includes(home) && survey.now < item.updatedAt + MIRROR_LAG_MS);
  const isBeingWritten = event.calendarId === home && survey.hasWaitingChange(item);
  return !mayLag && !isBeingWritten && !isAtItemsTime(event, survey.plan, survey.zone);
}

function driftOf(item: Item, copies: ExternalEvent[], planned: Item[], survey: Survey): Drift | null {
  const home = homeOf(item) ?? '';
  const calendarId = copies.some((copy) => copy.calendarId === home) ? home : copies[0]?.calendarId;
  if (!calendarId || (calendarId === home && survey.hasWaitingChange(item))) return null;
  const seen = copies.filter((copy) => copy.calendarId === calendarId).sort((left, right) => left.start - right.start);
  const { missing, extra } = differencesIn({ seen, planned });
  // With nothing missing, another event that bears the mark is a duplicate that the user made.
  const hasDrifted =
    calendarId !== home || missing.length > 0 || extra.some(({ eventId }) => eventId === eventIdIn(item, home));
  return hasDrifted ? { itemId: item.id, calendarId, seen, planned, readUntil: survey.last } : null;
}

/** Holds what was read from some calendars against the items of the same days. */
export function matchCopies(read: ExternalEvent[], survey: Survey): Match {
  const find = memoise((id: string | null) => (id ? survey.plan.find('items', id) : undefined));
  const planned = plannedByItem(survey);
  const events = withOwners(
    read,
    [...planned.keys()].flatMap((id) => find(id) ?? []),
  ).map((event) => {
    const item = find(event.itemId);
    return item && isAstray(event, item, survey) ? { ...event, isAstray: true } : event;
  });
  const copiesOf = groupBy(events, ({ itemId }) => itemId);
  const match: Match = { events, drifts: [], unseen: [] };
  for (const item of [...new Set([...planned.keys(), ...copiesOf.keys()])].flatMap((id) => find(id) ?? [])) {
    const [home, copies] = [homeOf(item) ?? '', copiesOf.get(item.id) ?? []];
    if (!survey.calendarIds.includes(home)) continue;
    const ref = eventIdIn(item, home);
    const drift = ref && driftOf(item, copies, planned.get(item.id) ?? [], survey);
    if (drift) match.drifts.push(drift);
    else if (!ref || !copies.some(({ eventId }) => item.repeat ?? eventId === ref)) match.unseen.push(item);
  }
  return match;
}
