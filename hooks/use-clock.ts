import type { Day } from '@/core/time/day';
import type { TimeWording } from '@/core/time/time-wording';
import type { Instant, Zone } from '@/core/time/zone';
import { useClockStore } from '@/stores/clock-store';

/** Changes once a minute. */
export const useNow = (): Instant => useClockStore((state) => state.now);
export const useToday = (): Day => useClockStore((state) => state.today);
export const useZone = (): Zone => useClockStore((state) => state.zone);
export const useWording = (): TimeWording => useClockStore((state) => state.wording);
