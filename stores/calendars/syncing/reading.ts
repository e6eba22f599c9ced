import { asCalendarError } from '@/core/calendars/failures';
import { matchCopies } from '@/core/calendars/match-copies';
import { type LinkKind, REACH } from '@/core/calendars/model';
import type { Item } from '@/core/model/records';
import { periodOfDay } from '@/core/schedule/period';
import { type Day, shiftDay } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';
import { useClockStore } from '../../clock-store';
import { currentPlan } from '../../plan/plan-store';
import { changeLink, type Link, linkOf, shownCalendarIds } from '../links-store';
import { searchForCopies } from './copies';
import { cacheEvents, drawEvents } from './event-cache';
import { sourceOf } from './sources';

function itemsBetween(first: Day, last: Day, zone: Zone): Set<Item> {
  const plan = currentPlan();
  const items = new Set<Item>();
  for (const day of plan.daysWithItems(first, zone)) {
    if (day > last) break;
    for (const item of plan.itemsOn(day, zone)) items.add(item);
  }
  return items;
}

async function readEvents(kind: LinkKind, reach: Link['reach']): Promise<void> {
  const { today, zone } = useClockStore.getState();
  const [first, last] = [shiftDay(today, -REACH[reach].back), shiftDay(today, REACH[reach].ahead)];
  // A day more each way, since a calendar places its all-day events in a zone of its own.
  const period = { start: periodOfDay(shiftDay(first, -1), zone).start, end: periodOfDay(shiftDay(last, 1), zone).end };
  const calendarIds = shownCalendarIds(kind);
  const read = await sourceOf(kind).events(calendarIds, period, zone);
  if (!linkOf(kind)) return;

  const { events, unseen } = matchCopies(read, itemsBetween(first, last, zone), calendarIds);
  await cacheEvents(kind, events);
  changeLink(kind, () => ({ lastSyncAt: Date.now(), reach }));
  drawEvents();
  await searchForCopies(kind, unseen);
}

/** Reads a link's events afresh. If it fails, the events read before stay. */
export async function readLink(kind: LinkKind): Promise<void> {
  if (!linkOf(kind)) return;
  try {
    await readEvents(kind, 'long');
  } catch (error) {
    if (asCalendarError(error).failure !== 'too-many-events') throw error;
    await readEvents(kind, 'short');
  }
}
