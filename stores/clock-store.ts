import { create } from 'zustand';
import type { ReadingContext } from '@/core/model/reading';
import { MINUTE_MS } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { type TimeWording, timeWording } from '@/core/time/time-wording';
import { dayOf, type Instant } from '@/core/time/zone';
import { onReturnToApp } from '@/services/app-state';
import { deviceRegion, type Region } from '@/services/region';

interface ClockState extends Region {
  /** The start of the current minute. */
  now: Instant;
  today: Day;
  wording: TimeWording;
}

function readClock(region: Region, previous?: ClockState): ClockState {
  const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const habits = { ...region, today: dayOf(now, region.zone) };
  const keepsWording = (['today', 'zone', 'locale', 'uses24Hours'] as const).every(
    (key) => previous?.[key] === habits[key],
  );
  return { ...habits, now, wording: previous && keepsWording ? previous.wording : timeWording(habits) };
}

export const useClockStore = create<ClockState>(() => readClock(deviceRegion()));

/** Ticks on the minute, and on return to the app, when the zone may have changed too. Returns its stop. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (region: Region): void => {
    useClockStore.setState((previous) => readClock(region, previous));
    clearTimeout(timer);
    timer = setTimeout(() => tick(region), MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick(useClockStore.getState());
  const stopListening = onReturnToApp(() => tick(deviceRegion()));
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

export function readingContext(): ReadingContext {
  const { now, zone, locale } = useClockStore.getState();
  return { now, zone, locale };
}
