import type { Item } from '../model/records';
import { countOf } from '../model/text';
import type { TimeWording } from '../time/wording';
import { dayOf, type Zone } from '../time/zone';
import { contentOf } from './copy';
import { differencesIn, type Drift } from './match-copies';
import type { EventContent } from './model';

const MAX_TIMES = 2;

/** What became of a copy, to follow its item's title: "was moved in Home". */
export function describeDrift(item: Item, { calendarId, seen }: Drift, calendarName: string): string {
  if (calendarId !== item.targetCalendarId) return `was put in ${calendarName}`;
  return `was ${item.repeat ? 'changed' : seen.length > 1 ? 'made to repeat' : 'moved'} in ${calendarName}`;
}

/** A line for the times that only the plan has, and one for those that only the calendar has. */
export function describeDifferences(item: Item, drift: Drift, wording: TimeWording, zone: Zone): string[] {
  const { missing, extra } = differencesIn(item.repeat ? drift : { ...drift, planned: [item] });
  const line = (where: string, times: EventContent[]): string[] => {
    const named = times
      .slice(0, MAX_TIMES)
      .map((time) =>
        time.allDay
          ? wording.date(dayOf(time.start, 'UTC'))
          : `${wording.date(dayOf(time.start, zone))}, ${wording.period(time)}`,
      );
    const rest = times.length > MAX_TIMES ? ` and ${countOf(times.length - MAX_TIMES, 'other time')}` : '';
    return named.length > 0 ? [`${where}: ${named.join('; ')}${rest}`] : [];
  };
  return [...line('In your plan', missing.map(contentOf)), ...line('In the calendar', extra)];
}
