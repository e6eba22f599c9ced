import type { CalendarFault } from '../model/reading';

/** Whether a text is, or holds, an .ics file. Such a text is only ever read on the device, and by its rules. */
export function isCalendarText(text: string): boolean {
  return /^[ \t\uFEFF]*BEGIN:V(CALENDAR|EVENT|TODO)[ \t]*$/im.test(text);
}

export const CALENDAR_FAULT_WORDS: Record<CalendarFault, string> = {
  'calendar-damaged': 'This calendar file is damaged or cut short, so none of it was read. Ask for it again.',
  'calendar-rule':
    'This calendar file has a repeat that never comes, or comes too often to plan, so none of it was read.',
  'calendar-empty': 'This calendar file holds no coming events or tasks.',
};

export const isCalendarFault = (refusal: string): refusal is CalendarFault => refusal in CALENDAR_FAULT_WORDS;
