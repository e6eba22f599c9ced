import type { Item, Settings } from '../model/records';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import type { Period } from './period';

/** A linked calendar's event, as drawn on one day. */
export interface DiaryEvent extends Period {
  key: string;
  /** The same for all the days of an event that repeats. */
  seriesKey: string;
  title: string;
  allDay: boolean;
  /** False for free and declined events, which take no time. */
  busy: boolean;
  color: string;
  calendarName?: string;
  place?: string;
  /** A web address: its meeting, or else its own page. */
  link?: string;
  /** Set on the copy of an item that was moved or changed in its calendar. */
  copyOf?: string;
}

/** Unless it is `known`, a day may have more events than the diary shows, so its time can't be called free. */
export type CalendarsState = 'known' | 'loading' | 'unreadable';

/** The plan and the linked calendars, day by day in one zone. */
export interface Diary {
  zone: Zone;
  waking: Pick<Settings, 'wakeStart' | 'wakeEnd'>;
  itemsOn(day: Day): readonly Item[];
  eventsOn(day: Day): readonly DiaryEvent[];
  /** `known` with nothing linked, too. Asking about a day that has not been read has it fetched. */
  calendarsOn(day: Day): CalendarsState;
}
