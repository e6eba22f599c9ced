import { createContext, use } from 'react';
import type { Plan } from '@/core/model/plan';
import type { Settings } from '@/core/model/records';
import type { Diary } from '@/core/schedule/diary';
import { useEventsStore } from '@/stores/calendars/events-store';
import { usePlanStore } from '@/stores/plan/plan-store';
import { diaryOf } from '@/stores/schedule/diary';
import { useZone } from './use-clock';

/** The plan as a screen last showed it, so that a save redraws one tab and not five. */
export const ShownPlanContext = createContext<Plan | null>(null);

export function usePlan(): Plan {
  const shown = use(ShownPlanContext);
  return usePlanStore(({ plan }) => shown ?? plan);
}

export function useSettings(): Settings {
  return usePlanStore((state) => state.plan.settings);
}

export function useDiary(): Diary {
  const plan = usePlan();
  const events = useEventsStore();
  const zone = useZone();
  return diaryOf(plan, events, zone);
}
