import { wordSet } from '../text/patterns';

/** Listed here because Intl knows few English locales, and gives the others America's order. */
const MONTH_FIRST = wordSet`US AS GU MP PR UM VI FM MH PW CA PH CN TW JP KR KP MN HU LT IR`;

export const regionOf = (locale: string): string => /[-_]([A-Z]{2}|\d{3})\b/.exec(locale)?.[1] ?? '';

export function writesDayFirst(locale: string): boolean {
  const region = regionOf(locale);
  return region ? !MONTH_FIRST.has(region) : !/^(?:en|zh|ja|ko)\b/.test(locale);
}
