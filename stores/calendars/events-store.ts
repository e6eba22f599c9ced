import { create } from 'zustand';
import type { Plan } from '@/core/model/plan';
import type { DiaryEvent } from '@/core/schedule/diary';
import type { Day } from '@/core/time/day';
import type { Zone } from '@/core/time/zone';

export type EventsOn = (day: Day, zone: Zone, plan: Plan) => readonly DiaryEvent[];

/** `eventsOn` is a new function after every change. */
export const useEventsStore = create<{ eventsOn: EventsOn }>(() => ({ eventsOn: () => [] }));
