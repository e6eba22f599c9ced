import { uniqueBy } from '../model/collections';
import { isDeadline } from '../model/item';
import type { Day } from '../time/day';
import type { Diary } from './diary';
import { daysTouched, overlaps, type Period, periodOf } from './period';

export interface BusyPeriod extends Period {
  /** An item's id or an event's key. */
  id: string;
  title: string;
}

/** What takes time on a day, by start. Proposals, deadlines, all-day things and free events take none. */
function busyOn(diary: Diary, day: Day): BusyPeriod[] {
  const items = diary.itemsOn(day).flatMap((item) => {
    const period = item.status !== 'proposal' && !isDeadline(item) && periodOf(item);
    return period ? [{ ...period, id: item.id, title: item.title }] : [];
  });
  const events = diary
    .eventsOn(day)
    .filter((event) => event.busy && !event.allDay)
    .map(({ key, title, start, end }) => ({ id: key, title, start, end }));
  return [...items, ...events].sort((left, right) => left.start - right.start);
}

export function conflictsWith(diary: Diary, period: Period, ownId?: string): BusyPeriod[] {
  const clashing = daysTouched(period, diary.zone)
    .flatMap((day) => busyOn(diary, day))
    .filter((busy) => busy.id !== ownId && overlaps(period, busy));
  // What crosses midnight is on both days.
  return uniqueBy(clashing, ({ id }) => id);
}
