import { eventsOnDay, type LinkReading } from '@/core/calendars/events-by-day';
import { type ExternalEvent, LINK_KINDS, type LinkKind } from '@/core/calendars/model';
import type { Plan } from '@/core/model/plan';
import type { DiaryEvent } from '@/core/schedule/diary';
import { readStoredEvents, storeEvents } from '@/services/calendars/event-storage';
import { useEventsStore } from '../events-store';
import { linkOf, warnOfUnsavedCalendars } from '../links-store';
import { itemVersion } from './item-version';

const cached: Record<LinkKind, readonly ExternalEvent[]> = { web: [], device: [] };
const unstored = new Set<LinkKind>();

/** Hands the cached events to the screens, as the links now stand. */
export function drawEvents(): void {
  const readings = LINK_KINDS.flatMap((kind): LinkReading[] => {
    const link = linkOf(kind);
    return link ? [{ calendars: link.calendars, events: cached[kind], readAt: link.lastSyncAt ?? 0 }] : [];
  });
  const answers = new WeakMap<Plan, Map<string, DiaryEvent[]>>();
  useEventsStore.setState({
    eventsOn(day, zone, plan) {
      const days = answers.get(plan) ?? new Map<string, DiaryEvent[]>();
      const events = days.get(day + zone) ?? eventsOnDay(readings, day, zone, itemVersion);
      answers.set(plan, days.set(day + zone, events));
      return events;
    },
  });
}

export async function openEventCache(): Promise<void> {
  for (const kind of LINK_KINDS) cached[kind] = linkOf(kind) ? await readStoredEvents(kind) : [];
  drawEvents();
}

/** Follow it with `drawEvents`. */
export async function cacheEvents(kind: LinkKind, events: readonly ExternalEvent[]): Promise<void> {
  const stored = unstored.delete(kind) || events.length === 0 ? null : cached[kind];
  cached[kind] = events;
  await storeEvents(kind, events, stored).catch(() => {
    unstored.add(kind);
    warnOfUnsavedCalendars();
  });
}
