import type { CalendarSource } from './calendar-source';

/** A browser can't reach the device's calendar. */
export const deviceSource: CalendarSource | null = null;
