import { createStore } from 'zustand';
import { eventsOnDay, type LinkReading } from '@/core/calendars/events-by-day';
import type { DayRange } from '@/core/calendars/match-copies';
import { type ExternalEvent, LINK_KINDS, type LinkKind, REACH } from '@/core/calendars/model';
import type { Plan } from '@/core/model/plan';
import type { CalendarsState, DiaryEvent } from '@/core/schedule/diary';
import { DAY_MS } from '@/core/time/clock';
import { type Day, daysThrough, shiftDay } from '@/core/time/day';
import { dayOf, type Instant } from '@/core/time/zone';
import { readStoredEvents, storeEvents } from '@/services/calendars/event-storage';
import { useClockStore } from '../../clock-store';
import { forgetting } from '../../features';
import { useActivityStore } from '../activity-store';
import { useEventsStore } from '../events-store';
import { type Link, linkOf, warnOfUnsavedCalendars } from '../links-store';
import { farMonthOf } from './far-months';
import { itemVersion } from './item-version';

/** An older read is still shown, but no time is called free on its word. */
const TRUSTED_MS = DAY_MS;

interface Cached {
  events: readonly ExternalEvent[];
  isStored: boolean;
}

const NOTHING: Cached = { events: [], isStored: true };
const cache = createStore<Record<LinkKind, Cached>>(() => ({ web: NOTHING, device: NOTHING }));

export function daysRead(readAt: Instant, reach: Link['reach']): DayRange {
  const day = dayOf(readAt, useClockStore.getState().zone);
  return { first: shiftDay(day, -REACH[reach].back), last: shiftDay(day, REACH[reach].ahead) };
}

/** Says what a link knows of any day. */
function knowledgeOf(
  kind: LinkKind,
  { calendars, lastSyncAt, reach }: Link,
): (day: Day) => LinkReading & { state: CalendarsState } {
  const { error } = useActivityStore.getState()[kind];
  const { events } = cache.getState()[kind];
  if (lastSyncAt === null) return () => ({ calendars, events, readAt: 0, state: error ? 'unreadable' : 'loading' });
  const { first, last } = daysRead(lastSyncAt, reach);
  const isStale = lastSyncAt + TRUSTED_MS < Date.now();
  const state = error && (isStale || error.needsTheUser) ? 'unreadable' : isStale ? 'loading' : 'known';
  return (day) => {
    if (first <= day && day <= last) return { calendars, events, readAt: lastSyncAt, state };
    const month = farMonthOf(kind, day);
    return {
      calendars,
      events: month?.events ?? [],
      readAt: month?.readAt ?? 0,
      state: month?.events ? state : month ? 'unreadable' : 'loading',
    };
  };
}

function daysKept(): Day[] {
  const ranges = LINK_KINDS.map(linkOf).flatMap((link) =>
    link?.lastSyncAt ? daysRead(link.lastSyncAt, link.reach) : [],
  );
  const isInAll = (day: Day): boolean => ranges.every(({ first, last }) => first <= day && day <= last);
  return ranges[0] ? daysThrough(ranges[0].first, ranges[0].last).filter(isInAll) : [];
}

/** Hands the cached events to the screens, as the links now stand. */
export function drawEvents(): void {
  const links = LINK_KINDS.flatMap((kind) => {
    const link = linkOf(kind);
    return link ? knowledgeOf(kind, link) : [];
  });
  const answers = new WeakMap<Plan, Map<string, DiaryEvent[]>>();
  useEventsStore.setState({
    daysKept,
    eventsOn(day, zone, plan) {
      const days = answers.get(plan) ?? new Map<string, DiaryEvent[]>();
      const events =
        days.get(day + zone) ??
        eventsOnDay(
          links.map((knownOn) => knownOn(day)),
          day,
          { plan, zone, findItem: itemVersion },
        );
      answers.set(plan, days.set(day + zone, events));
      return events;
    },
    calendarsOn(day) {
      const states = links.map((knownOn) => knownOn(day).state);
      return states.find((state) => state === 'loading') ?? states.find((state) => state === 'unreadable') ?? 'known';
    },
  });
}

export async function openEventCache(): Promise<void> {
  for (const kind of LINK_KINDS)
    cache.setState({ [kind]: linkOf(kind) ? { events: await readStoredEvents(kind), isStored: true } : NOTHING });
  drawEvents();
}

export const forgetEvents = forgetting(cache);

/** Follow it with `drawEvents`. */
export async function cacheEvents(kind: LinkKind, events: readonly ExternalEvent[]): Promise<void> {
  const before = cache.getState()[kind];
  const stored = before.isStored && events.length > 0 ? before.events : null;
  cache.setState({ [kind]: { events, isStored: true } });
  await storeEvents(kind, events, stored).catch((error: unknown) => {
    cache.setState((all) => ({ [kind]: { ...all[kind], isStored: false } }));
    warnOfUnsavedCalendars(error);
  });
}
