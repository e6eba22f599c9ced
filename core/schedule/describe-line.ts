import { isDeadline } from '../model/item';
import { DEFAULT_DURATION_MIN } from '../model/limits';
import type { Item } from '../model/records';
import { type Day, daysBetween } from '../time/day';
import { describeMinutes, inSentence, type TimeWording } from '../time/time-wording';
import { dayOf, type Zone } from '../time/zone';
import { hoursOf, isEvent, type Listed } from './outlook';
import { minutesIn, type Period } from './period';

interface LineWords {
  /** For the gutter. Empty for what is not yet scheduled. */
  time: string;
  detail: string;
}

/** "15:00–16:00", or of a deadline, "Due 15:00". */
export function describeHours(
  period: Period,
  item: Parameters<typeof isDeadline>[0] | undefined,
  wording: TimeWording,
): string {
  return `${item && isDeadline(item) ? 'Due ' : ''}${wording.period(period)}`;
}

/** Its place, unless its title says that already. */
export function placeBeside({ title, place }: Pick<Listed, 'title' | 'place'>): string | null {
  return place && !title.toLowerCase().includes(place.toLowerCase()) ? place : null;
}

export function describeSpanEnd({ lastDay, leaving }: NonNullable<Item['span']>, wording: TimeWording): string {
  return `until ${wording.date(lastDay)}${leaving ? ` at ${wording.clock(leaving)}` : ''}`;
}

/** When something is, as it is listed on one of its days. */
export function describeLine(listed: Listed, day: Day, wording: TimeWording, zone: Zone): LineWords {
  if (!isEvent(listed) && listed.span) {
    const { date, span } = listed;
    const count = `Day ${daysBetween(date, day) + 1} of ${daysBetween(date, span.lastDay) + 1}`;
    if (day === span.lastDay)
      return { time: span.leaving ? `Until ${wording.clock(span.leaving)}` : 'All day', detail: count };
    const time = day === date && span.arrival ? wording.clock(span.arrival) : 'All day';
    return { time, detail: `${count}, ${describeSpanEnd(span, wording)}` };
  }
  const hours = hoursOf(listed);
  if (!hours) {
    const minutes = !isEvent(listed) && listed.durationMin;
    return {
      time: listed.allDay ? 'All day' : '',
      detail: minutes && minutes !== DEFAULT_DURATION_MIN ? describeMinutes(minutes) : '',
    };
  }
  if (!isEvent(listed) && isDeadline(listed)) return { time: describeHours(hours, listed, wording), detail: '' };
  const firstDay = dayOf(hours.start, zone);
  if (firstDay >= day)
    return { time: wording.time(hours.start), detail: describeMinutes(Math.round(minutesIn(hours))) };
  return {
    time: dayOf(hours.end, zone) === day ? `Until ${wording.time(hours.end)}` : 'All day',
    detail: `Began ${inSentence(wording.day(firstDay))} at ${wording.time(hours.start)}`,
  };
}
