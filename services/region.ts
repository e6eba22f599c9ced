import { getCalendars, getLocales } from 'expo-localization';
import type { Zone } from '@/core/time/zone';

export interface Region {
  zone: Zone;
  locale: string;
  uses24Hours: boolean;
  monthFirst: boolean;
}

export function deviceRegion(): Region {
  const locale = getLocales()[0].languageTag;
  const { timeZone, uses24hourClock } = getCalendars()[0];
  const sample = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric', hour: 'numeric' }).format(
    new Date(2000, 11, 25, 19),
  );
  return {
    zone: timeZone ?? 'UTC',
    locale,
    uses24Hours: uses24hourClock ?? sample.includes('19'),
    monthFirst: sample.indexOf('12') < sample.indexOf('25'),
  };
}
