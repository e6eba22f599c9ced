/** A wall-clock time, as 24-hour `HH:mm`. */
export type Clock = string;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export function clockToMinutes(clock: Clock): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

export const twoDigits = (part: number): string => String(part).padStart(2, '0');

export function minutesToClock(minutes: number): Clock {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function clockAfter(clock: Clock, minutes: number): Clock {
  return minutesToClock((clockToMinutes(clock) + minutes) % DAY_MINUTES);
}

export function roundedUp(instant: number, toMinutes: number): number {
  return Math.ceil(instant / (toMinutes * MINUTE_MS)) * toMinutes * MINUTE_MS;
}
