import type { CopyChange, CopyContent, CopyOutcome, ExternalEvent, LinkedCalendar } from '@/core/calendars/model';
import type { Period } from '@/core/schedule/period';
import type { Zone } from '@/core/time/zone';

/** The phone's calendars, or a web account's. A read is whole or it rejects, with a `CalendarError` if it knows why. */
export interface CalendarSource {
  /** Asks the user for access. `getTap` asks for a tap, without which a browser may open no window. */
  link(getTap: () => Promise<boolean>): Promise<void>;
  unlink(): Promise<unknown>;
  calendars(): Promise<LinkedCalendar[]>;
  events(calendarIds: string[], period: Period, zone: Zone): Promise<ExternalEvent[]>;
  /** Whether a series has to be written an occurrence at a time, and so only for some years ahead. */
  isSpelledOut?(content: CopyContent): boolean;
  /** One outcome for each change, in order. */
  changeCopies(changes: CopyChange[], zone: Zone): Promise<CopyOutcome[]>;
}
