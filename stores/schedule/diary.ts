import type { Plan } from '@/core/model/plan';
import type { Diary } from '@/core/schedule/diary';
import type { Zone } from '@/core/time/zone';
import { type LinkedEvents, useEventsStore } from '../calendars/events-store';
import { useClockStore } from '../clock-store';
import { currentPlan } from '../plan/plan-store';

export function diaryOf(plan: Plan, { eventsOn, calendarsOn }: LinkedEvents, zone: Zone): Diary {
  return {
    zone,
    waking: plan.settings,
    itemsOn: (day) => plan.itemsOn(day, zone),
    eventsOn: (day) => eventsOn(day, zone, plan),
    calendarsOn,
  };
}

export function currentDiary(): Diary {
  return diaryOf(currentPlan(), useEventsStore.getState(), useClockStore.getState().zone);
}
