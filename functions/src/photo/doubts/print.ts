import type { ReadingContext, ReadItem } from '@/core/model/reading';
import { mentionFinder } from '@/core/reading/mentions/find-mentions';
import { type ClockTime, isPeriod, type When } from '@/core/reading/mentions/when';
import { HALF_DAY, startOf } from '@/core/reading/resolving/clock';
import { type Clock, clockToMinutes, DAY_MINUTES, minutesToClock } from '@/core/time/clock';
import type { Day } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import type { Phrase } from '../layout/phrase';

/** A day or a time as some words state it, whatever the layout made of them. */
export interface Stated {
  when: When;
  day?: Day;
  start?: Clock;
}

export interface Printed extends Stated {
  line: Phrase;
}

export function statedIn(words: string, { now, zone, locale }: ReadingContext): Stated[] {
  const today = dayOf(now, zone);
  return mentionFinder(locale)(words).map(({ when }) => {
    const start = when.start && startOf(when, words);
    return {
      when,
      day: isPeriod(when.day) ? undefined : when.day?.on(today),
      start: start && minutesToClock(start.minutes % DAY_MINUTES),
    };
  });
}

export function printedOn(lines: Phrase[], context: ReadingContext): Printed[] {
  return lines
    .filter(({ day, time }) => day || time)
    .flatMap((line) => statedIn(line.text, context).map((stated) => ({ ...stated, line })));
}

export const isCalendarDate = ({ when: { day } }: Stated): boolean =>
  day?.form === 'date' || day?.form === 'dayOfMonth';

const showsOnDial = (clock: ClockTime | undefined, minutes: number): boolean =>
  clock !== undefined && (clock.minutes - minutes) % (clock.exact ? DAY_MINUTES : HALF_DAY) === 0;

export const givesStart = ({ when }: Stated, { start }: ReadItem): boolean =>
  start !== null && showsOnDial(when.start ?? when.end, clockToMinutes(start));

export const givesEnd = ({ when }: Stated, { start, durationMin }: ReadItem): boolean =>
  start !== null && durationMin !== null && showsOnDial(when.start, clockToMinutes(start) + durationMin);
