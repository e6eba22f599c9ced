import { type FunctionComponent, lazy, type ReactNode, useState } from 'react';
import { loadCalendar } from '@/components/timeline/month/load-calendar';
import { logged } from '@/services/log';
import { forEachWithPauses } from '@/services/queue';

const FIRST_LOAD_AFTER_MS = 300;

const loads: (() => Promise<unknown>)[] = [];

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

function withTheRest<Props extends object>(
  choose: (parts: typeof import('./the-rest')) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return later(async () => ({ default: choose(await import('./the-rest')) }));
}

export const CaptureResults = withTheRest((parts) => parts.CaptureResults);
export const AddBar = withTheRest((parts) => parts.AddBar);
export const CaptureHistory = withTheRest((parts) => parts.CaptureHistory);
export const PhotoPanel = withTheRest((parts) => parts.PhotoPanel);
export const EditorScreen = withTheRest((parts) => parts.EditorScreen);
export const PhotoCheckScreen = withTheRest((parts) => parts.PhotoCheckScreen);
export const InboxScreen = withTheRest((parts) => parts.InboxScreen);
export const TimelineScreen = later(() => import('./screens/timeline-screen'));
export const WeeklyScreen = withTheRest((parts) => parts.WeeklyScreen);
export const SettingsScreen = withTheRest((parts) => parts.SettingsScreen);
export const SearchScreen = withTheRest((parts) => parts.SearchScreen);
export const SignInScreen = withTheRest((parts) => parts.SignInScreen);
export const AccountScreen = withTheRest((parts) => parts.AccountScreen);
export const CalendarsScreen = withTheRest((parts) => parts.CalendarsScreen);

/** Loads the rest of the app a part at a time, so that it opens at once and a browser can go offline. */
export async function loadTheRest(): Promise<void> {
  await new Promise((resume) => setTimeout(resume, FIRST_LOAD_AFTER_MS));
  // A part that fails now is asked for again when it is needed.
  const attempt = (load: () => Promise<unknown>): Promise<unknown> => load().catch(logged('loading a screen'));
  const warmUp = async (): Promise<void> => (await import('./the-rest')).warmUpPreviews();
  await Promise.all([attempt(warmUp), forEachWithPauses([...loads, loadCalendar], attempt, 1)]);
}
