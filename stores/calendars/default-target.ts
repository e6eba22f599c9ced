import type { LinkedCalendar } from '@/core/calendars/model';
import { calendarsOf, type Links, useLinksStore } from './links-store';

/** The calendars that items can be added to. */
export function targetsOf(links: Links): LinkedCalendar[] {
  return calendarsOf(links).filter(({ writable, isShown }) => writable && isShown);
}

export function defaultTargetCalendarId(links: Links = useLinksStore.getState()): string | null {
  return targetsOf(links).find(({ id }) => id === links.defaultTargetId)?.id ?? null;
}
