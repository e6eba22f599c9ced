import { type DayRange, matchCopies } from '@/core/calendars/match-copies';
import type { LinkKind } from '@/core/calendars/model';
import { periodOfDay } from '@/core/schedule/period';
import { shiftDay } from '@/core/time/day';
import { useClockStore } from '../../clock-store';
import { currentPlan } from '../../plan/plan-store';
import { shownCalendarIds } from '../links-store';
import { waitingJobAt } from './outbox';
import { sourceOf } from './sources';

/** Reads some days of a link, and holds them against the plan as it is when they come. */
export async function fetchEvents(kind: LinkKind, { first, last }: DayRange): Promise<ReturnType<typeof matchCopies>> {
  const { zone } = useClockStore.getState();
  // A day more each way, since a calendar places its all-day events in a zone of its own.
  const period = { start: periodOfDay(shiftDay(first, -1), zone).start, end: periodOfDay(shiftDay(last, 1), zone).end };
  const calendarIds = shownCalendarIds(kind);
  const read = await sourceOf(kind).events(calendarIds, period, zone);
  return matchCopies(read, {
    first,
    last,
    zone,
    calendarIds,
    otherIds: shownCalendarIds(kind === 'web' ? 'device' : 'web'),
    plan: currentPlan(),
    now: Date.now(),
    hasWaitingChange: ({ id, targetCalendarId }) =>
      Boolean(waitingJobAt({ itemId: id, calendarId: targetCalendarId ?? '' })),
  });
}
