import type { Item, Settings } from '../model/records';
import type { Day } from '../time/day';
import type { Zone } from '../time/zone';
import type { Period } from './period';

/** A linked calendar's event, as drawn on one day. */
export interface DiaryEvent extends Period {
  key: string;
  title: string;
  allDay: boolean;
  /** False for free and declined events, which take no time. */
  busy: boolean;
  color: string;
}

/** The plan and the linked calendars, day by day in one zone. */
export interface Diary {
  zone: Zone;
  waking: Pick<Settings, 'wakeStart' | 'wakeEnd'>;
  itemsOn(day: Day): readonly Item[];
  eventsOn(day: Day): readonly DiaryEvent[];
}
