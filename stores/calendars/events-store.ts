import { create } from 'zustand';
import type { Plan } from '@/core/model/plan';
import type { CalendarsState, DiaryEvent } from '@/core/schedule/diary';
import type { Day } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';

export interface LinkedEvents {
  eventsOn(day: Day, zone: Zone, plan: Plan): readonly DiaryEvent[];
  calendarsOn(day: Day): CalendarsState;
}

/** Its state is a new object after every change. */
export const useEventsStore = create<LinkedEvents>(() => ({ eventsOn: () => [], calendarsOn: () => 'known' }));
