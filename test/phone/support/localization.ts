/** Stands in for expo-localization. */
export const getLocales = jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB' }]);
export const getCalendars = () => [{ timeZone: 'Europe/London', uses24hourClock: true }];
