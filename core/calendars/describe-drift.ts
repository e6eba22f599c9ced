import type { Item } from '../model/records';
import type { TimeWording } from '../time/time-wording';
import { dayOf, type Instant, type Zone } from '../time/zone';
import { copyContentOf } from './copy';
import { differencesIn, type Drift } from './match-copies';
import type { EventContent } from './model';

/** What became of a copy, to follow its item's title: "was moved in Home". */
export function describeDrift(item: Item, { calendarId, seen }: Drift, calendarName: string): string {
  if (calendarId !== item.targetCalendarId) return `was put in ${calendarName}`;
  return `was ${item.repeat ? 'changed' : seen.length > 1 ? 'made to repeat' : 'moved'} in ${calendarName}`;
}

interface Moment {
  wording: TimeWording;
  zone: Zone;
  now: Instant;
}

/** A line for the times that only the plan has, and one for those that only the calendar has, each naming its next. */
export function describeDifferences(item: Item, drift: Drift, { wording, zone, now }: Moment): string[] {
  const { missing, extra } = differencesIn(item.repeat ? drift : { ...drift, planned: [item] });
  const line = (where: string, times: EventContent[]): string[] => {
    const time = times.find(({ end }) => end > now) ?? times.at(-1);
    if (!time) return [];
    const day = wording.date(dayOf(time.start, time.allDay ? 'UTC' : zone));
    const words = [day, !time.allDay && wording.period(time), times.length > 1 && `and ${times.length - 1} more`];
    return [`${where}: ${words.filter(Boolean).join(', ')}`];
  };
  const [inPlan, inCalendar] = missing[0] && extra[0] ? ['Plan', 'Calendar'] : ['Removed there', 'Added there'];
  return [...line(inPlan, missing.map(copyContentOf)), ...line(inCalendar, extra)];
}
