import { create } from 'zustand';
import type { ExternalEvent, LinkKind } from '@/core/calendars/model';
import { type Day, shiftDay } from '@/core/time/day';
import type { Instant } from '@/core/time/zone';
import { logged } from '@/services/log';
import { untilSwitch } from '@/services/storage/profile';
import { linkOf } from '../links-store';
import { fetchEvents } from './fetch-events';

interface FarMonth {
  /** None where the fetch failed. */
  events?: ExternalEvent[];
  readAt: Instant;
}

/** Months beyond the days that are always read, by link and month. They are fetched when looked at, and not stored. */
export const useFarMonthsStore = create<Record<string, FarMonth | undefined>>(() => ({}));

/** Apart, because it is set while screens draw, and must tell none of them. */
const useAskedMonthsStore = create<Record<string, true | undefined>>(() => ({}));

async function fetchMonth(kind: LinkKind, first: Day, key: string): Promise<void> {
  const left = untilSwitch();
  const match = await fetchEvents(kind, { first, last: shiftDay(first, 30) }).catch(logged('reading a far month'));
  if (left.aborted || !linkOf(kind)) return;
  useFarMonthsStore.setState((months) => ({
    [key]: !match && months[key] ? months[key] : { events: match?.events, readAt: Date.now() },
  }));
}

/** What is known of a day's month. Asking has it fetched, once between two reads of the link. */
export function farMonthOf(kind: LinkKind, day: Day): FarMonth | undefined {
  const first = `${day.slice(0, 7)}-01`;
  const key = `${kind} ${first}`;
  if (!useAskedMonthsStore.getState()[key]) {
    useAskedMonthsStore.setState({ [key]: true });
    void fetchMonth(kind, first, key);
  }
  return useFarMonthsStore.getState()[key];
}

export function expireFarMonths(): void {
  useAskedMonthsStore.setState({}, true);
}

export function forgetFarMonths(): void {
  expireFarMonths();
  useFarMonthsStore.setState({}, true);
}
