import { readCalendar } from '@/core/ics';
import { isCalendarText } from '@/core/ics/calendar-text';
import type { ReadingContext, TextResult } from '@/core/model/reading';
import { readText } from '@/core/reading/read-text';

/** As the app reads a paste: a calendar file by its rules, and anything else as English. */
export function readPasted(text: string, context: ReadingContext): TextResult {
  return (isCalendarText(text) ? readCalendar : readText)(text, context);
}
