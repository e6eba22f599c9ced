// Whatever two late chunks share would load at start, so these are one.
export { AddBar } from '@/components/capture/add-bar';
export { CaptureHistory } from '@/components/capture/capture-history';
export { CaptureResults } from '@/components/capture/capture-results';
export { PhotoPanel } from '@/components/photo/photo-panel';
export { warmUpPreviews } from '@/stores/capture/warm-up';
export { default as AccountScreen } from './screens/account-screen';
export { default as CalendarsScreen } from './screens/calendars-screen';
export { default as EditorScreen } from './screens/editor-screen';
export { default as InboxScreen } from './screens/inbox-screen';
export { default as PhotoCheckScreen } from './screens/photo-check-screen';
export { default as SearchScreen } from './screens/search-screen';
export { default as SettingsScreen } from './screens/settings-screen';
export { default as SignInScreen } from './screens/sign-in-screen';
export { default as WeeklyScreen } from './screens/weekly-screen';
