import { createNavigationContainerRef, type NavigatorScreenParams, TabActions } from '@react-navigation/native';
import type { EditorTarget } from '@/core/editor/editor-form';
import type { Day } from '@/core/time/day';

export type TabRoutes = {
  Today: undefined;
  Timeline: { day: Day } | undefined;
  Capture: undefined;
  Weekly: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: EditorTarget;
  /** `reason` is one line on why signing in is needed. */
  SignIn: { reason: string } | undefined;
  Account: undefined;
  Calendars: undefined;
  Inbox: undefined;
  /** A page of the draft. */
  PhotoCheck: { pageId: string };
  Search: undefined;
};

export const navigationRef = createNavigationContainerRef<StackRoutes>();

const waiting: (() => void)[] = [];

/** Works from anywhere, and before the first screen is up. */
export function openScreen<R extends keyof StackRoutes>(name: R, params?: StackRoutes[R]): void {
  const go = (): void => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
  if (navigationRef.isReady()) go();
  else waiting.push(go);
}

/** Closes whatever is open above the tabs. */
export function openTab<T extends keyof TabRoutes>(screen: T, params?: TabRoutes[T]): void {
  // Going by way of the stack draws both navigators twice.
  const isAmongTabs = navigationRef.isReady() && navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs';
  if (isAmongTabs) navigationRef.dispatch(TabActions.jumpTo(screen, params));
  else openScreen('Tabs', { screen, params } as NavigatorScreenParams<TabRoutes>);
}

export function closeScreen(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export function openWaitingScreens(): void {
  for (const go of waiting.splice(0)) go();
}
