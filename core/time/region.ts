/** Listed here because Intl knows few English locales, and gives the others America's order. */
const MONTH_FIRST = new Set('US AS GU MP PR UM VI FM MH PW CA PH CN TW JP KR KP MN HU LT IR'.split(' '));

export const regionOf = (locale: string): string => /[-_]([A-Z]{2}|\d{3})\b/.exec(locale)?.[1] ?? '';

/** A language as it is used in a region: "en-US" in "GB" is "en-GB". */
export function localeIn(region: string | null, language: string): string {
  const locale = `${language.split('-')[0]}-${region}`;
  return regionOf(locale) ? locale : language;
}

export function writesDayFirst(locale: string): boolean {
  const region = regionOf(locale);
  return region ? !MONTH_FIRST.has(region) : !/^(?:en|zh|ja|ko)\b/.test(locale);
}
