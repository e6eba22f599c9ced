/** The one way in to core/ics, whose libraries load only when a calendar file is read or written. */
export function loadCalendarFiles(): Promise<typeof import('@/core/ics')> {
  return import('@/core/ics');
}
