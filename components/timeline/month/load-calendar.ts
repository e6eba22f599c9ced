export const loadCalendar = (): Promise<typeof import('react-native-calendars')> => import('react-native-calendars');
