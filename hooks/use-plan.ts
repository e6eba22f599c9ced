import type { Plan } from '@/core/model/plan';
import type { Settings } from '@/core/model/records';
import type { Diary } from '@/core/schedule/diary';
import { useEventsStore } from '@/stores/calendars/events-store';
import { usePlanStore } from '@/stores/plan/plan-store';
import { diaryOf } from '@/stores/schedule/diary';
import { useZone } from './use-clock';
import { useWhileVisible } from './use-while-visible';

const planStore = usePlanStore;

/** For use inside a screen. A hidden screen catches up when it is shown again. */
export function usePlan(): Plan {
  return useWhileVisible(planStore).plan;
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
