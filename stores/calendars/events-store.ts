import { create } from 'zustand';
import type { Plan } from '@/core/model/plan';
import type { CalendarsState, DiaryEvent } from '@/core/schedule/diary';
import type { Day } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';

const LONGEST_WAIT_MS = 4000;

export interface LinkedEvents {
  eventsOn(day: Day, zone: Zone, plan: Plan): readonly DiaryEvent[];
  calendarsOn(day: Day): CalendarsState;
  /** The days that can be asked about without anything being fetched. */
  daysKept(): Day[];
}

/** Its state is a new object after every change. */
export const useEventsStore = create<LinkedEvents>(() => ({
  eventsOn: () => [],
  calendarsOn: () => 'known',
  daysKept: () => [],
}));

/** Resolves once these days' events have been fetched, have failed to be, or have taken too long. */
export async function untilCalendarsAreRead(days: readonly Day[]): Promise<void> {
  const isLoading = (): boolean => days.map(useEventsStore.getState().calendarsOn).includes('loading');
  if (!isLoading()) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    const unsubscribe = useEventsStore.subscribe(() => isLoading() || finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
