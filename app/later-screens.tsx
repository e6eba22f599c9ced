import { type FunctionComponent, lazy, type ReactNode, useState } from 'react';
import { loadCalendar } from '@/components/timeline/month/load-calendar';
import { logged } from '@/services/log';
import { warmUpReader } from '@/stores/capture/reader-store';

const FIRST_LOAD_AFTER_MS = 300;
const PAUSE_BETWEEN_LOADS_MS = 50;

const loads: (() => Promise<unknown>)[] = [warmUpReader];

/** A screen that stays out of the first paint. Once loaded it shows at once, where `lazy` alone would flash blank. */
function later<Props extends object>(
  load: () => Promise<{ default: FunctionComponent<Props> }>,
): FunctionComponent<Props> {
  let best: FunctionComponent<Props> = lazy(load);
  loads.push(async () => (best = (await load()).default));
  return function LaterScreen(props: Props): ReactNode {
    const [Loaded] = useState(() => best);
    return <Loaded {...props} />;
  };
}

function forWriting<Props extends object>(
  choose: (parts: typeof import('./writing')) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return later(async () => ({ default: choose(await import('./writing')) }));
}

export const CaptureResults = forWriting((parts) => parts.CaptureResults);
export const AddBar = forWriting((parts) => parts.AddBar);
export const CaptureHistory = forWriting((parts) => parts.CaptureHistory);
export const PhotoPanel = forWriting((parts) => parts.PhotoPanel);
export const EditorScreen = forWriting((parts) => parts.EditorScreen);
export const PhotoCheckScreen = forWriting((parts) => parts.PhotoCheckScreen);
export const InboxScreen = forWriting((parts) => parts.InboxScreen);
export const TimelineScreen = later(() => import('./screens/timeline-screen'));
export const WeeklyScreen = later(() => import('./screens/weekly-screen'));
export const SettingsScreen = later(() => import('./screens/settings-screen'));
export const SearchScreen = later(() => import('./screens/search-screen'));
export const SignInScreen = later(() => import('./screens/sign-in-screen'));
export const AccountScreen = later(() => import('./screens/account-screen'));
export const CalendarsScreen = later(() => import('./screens/calendars-screen'));

/** Loads the rest of the app a part at a time, so that it opens at once and a browser can go offline. */
export async function loadTheRest(): Promise<void> {
  for (const [index, load] of [...loads, loadCalendar].entries()) {
    await new Promise((resume) => setTimeout(resume, index === 0 ? FIRST_LOAD_AFTER_MS : PAUSE_BETWEEN_LOADS_MS));
    // A part that fails now is asked for again when it is needed.
    await load().catch(logged('loading a screen'));
  }
}
