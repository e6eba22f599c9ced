import { getCalendars, getLocales } from 'expo-localization';
import { localeIn, writesDayFirst } from '@/core/time/region';
import type { Zone } from '@/core/time/zone';

export interface Region {
  zone: Zone;
  /** The phone's language, with its Region setting. */
  locale: string;
  uses24Hours: boolean;
  monthFirst: boolean;
}

/** Such as "en-US", wherever the phone is. */
export const deviceLanguage = (): string => getLocales()[0].languageTag;

/** For a browser that doesn't say. */
function writes24Hours(locale: string): boolean {
  return new Intl.DateTimeFormat(locale, { hour: 'numeric' }).format(new Date(2000, 0, 1, 19)).includes('19');
}

export function deviceRegion(): Region {
  const { regionCode, languageTag } = getLocales()[0];
  const { timeZone, uses24hourClock } = getCalendars()[0];
  const locale = localeIn(regionCode, languageTag);
  return {
    zone: timeZone ?? 'UTC',
    locale,
    uses24Hours: uses24hourClock ?? writes24Hours(locale),
    monthFirst: !writesDayFirst(locale),
  };
}
