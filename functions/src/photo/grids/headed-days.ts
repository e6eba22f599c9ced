import { format } from 'date-fns/format';
import type { ReadingContext } from '@/core/model/reading';
import { calendarDay, comingWeekday, monthOf, yearOf } from '@/core/reading/mentions/day-rules';
import { pattern } from '@/core/reading/patterns';
import { MONTH, MONTHS, WEEKDAY, WEEKDAYS } from '@/core/reading/words/calendar';
import { type Day, dayToDate, mondayOf, shiftDay, weekdayOf } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import { daysNamed, isSentence, type Phrase } from '../layout/phrase';

const MONTH_HEADING = pattern`\b(${MONTH})\b(?:.*?\b(20\d\d)\b)?`;
const WEEK_HEADING = /\bw(?:eek|k|\/?[cb]|\/e)\b/i;
const PART_OF_A_DATE = pattern`^(?:(${WEEKDAY})[.,]?)? ?(?:(\d\d?)(?:st|nd|rd|th)?)?(?: (${WEEKDAY}))?$`;

export const spelledOut = (day: Day): string => format(dayToDate(day), 'EEE d MMM yyyy');

/** The first day of the month that the nearest of the headings names. */
export function monthIn(headings: Phrase[], { now, zone }: ReadingContext): Day | undefined {
  const heading = headings.findLast(
    (phrase) => !isSentence(phrase) && !phrase.finished && MONTH_HEADING.test(phrase.text),
  );
  const [, name = '', year] = MONTH_HEADING.exec(heading?.text ?? '') ?? [];
  const month = MONTHS.lookUp(name);
  if (!month) return undefined;
  const lately = shiftDay(dayOf(now, zone), -31);
  return calendarDay(Number(year ?? yearOf(lately) + Number(month < monthOf(lately))), month, 1);
}

/** The first day of the week that the nearest of the headings names: "w/c 11 Jan", "11-15 January", "next week". */
function weekIn(headings: Phrase[], context: ReadingContext): Day | undefined {
  const heading = headings.findLast(
    ({ text, day }) => /week/i.test(day) || (/\d/.test(day) && (WEEK_HEADING.test(text) || /-|\bto\b/.test(day))),
  );
  const [day] = daysNamed(heading?.day ?? '', context);
  if (!day || !heading) return undefined;
  if (!/\d/.test(heading.day)) return mondayOf(day);
  return /\bending\b|\bw\/e\b/i.test(heading.text) ? shiftDay(day, -6) : day;
}

/** Completes "Tue" or "Tue 12" from the week or month in the headings over it, which run from the top down. */
export function completeDay(words: string, headings: Phrase[], context: ReadingContext): string {
  const [, before, number, after] = PART_OF_A_DATE.exec(words) ?? [];
  const weekday = WEEKDAYS.lookUp(before ?? after ?? '');
  if (!number) {
    const week = weekday && weekIn(headings, context);
    return week ? spelledOut(comingWeekday(week, weekday)) : words;
  }
  const month = monthIn(headings, context);
  if (!month) return words;
  // A week can reach into the months on either side.
  const days = [0, 1, -1].map((shift) => calendarDay(yearOf(month), monthOf(month) + shift, Number(number)));
  const day = days.find((candidate) => !weekday || weekdayOf(candidate) === weekday);
  return day ? spelledOut(day) : words;
}
