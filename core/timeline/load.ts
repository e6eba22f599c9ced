import type { Diary } from '../schedule/diary';
import { freeWithin, wakingPeriod } from '../schedule/gaps';
import { minutesIn, type Period, periodOfDay } from '../schedule/period';
import { type Day, shiftDay } from '../time/day';

export type Load = 'light' | 'medium' | 'heavy';

const LOAD_LIMITS = { mediumFromPercent: 40, heavyOverPercent: 80, heavyFromHours: 10 } as const;

const totalMinutes = (periods: readonly Period[]): number =>
  periods.reduce((total, period) => total + minutesIn(period), 0);

/** The waking time between a day's midnights. A window that ends after midnight gives two pieces. */
function wakingWithin(diary: Diary, day: Day): Period[] {
  const whole = periodOfDay(day, diary.zone);
  return [shiftDay(day, -1), day]
    .map((wakingDay) => wakingPeriod(diary, wakingDay))
    .map(({ start, end }) => ({ start: Math.max(start, whole.start), end: Math.min(end, whole.end) }))
    .filter(({ start, end }) => start < end);
}

/** How busy a day's waking hours are, counting overlaps once. Null when it holds nothing but proposals. */
export function loadOn(diary: Diary, day: Day): Load | null {
  if (diary.itemsOn(day).every(({ status }) => status === 'proposal') && diary.eventsOn(day).length === 0) return null;
  const waking = wakingWithin(diary, day);
  const busy = totalMinutes(waking) - totalMinutes(waking.flatMap((period) => freeWithin(diary, period)));
  const percent = (100 * busy) / totalMinutes(waking);
  if (percent > LOAD_LIMITS.heavyOverPercent || busy >= LOAD_LIMITS.heavyFromHours * 60) return 'heavy';
  return percent >= LOAD_LIMITS.mediumFromPercent ? 'medium' : 'light';
}
