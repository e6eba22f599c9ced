import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, AppState } from 'react-native';
import { Root } from '@/app/root';
import { startApp } from '@/app/start-app';
import { buildSettings } from '@/build-settings';
import { storedRows } from '@/dev/sample-plan';
import { bindings } from '@/modules/bindings';
import { bind } from '@/services/bindings';
import { useAlertsStore } from '@/stores/alerts/alerts-store';
import { runFeatures } from '@/stores/features';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { entriesOf } from '@/test/support/records';
import { getLocales } from './localization';
import { pass } from './on-screen';
import { unboxPhone } from './release-app';

function eventsOf(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((...args) => {
    const listener = args.at(-1);
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (event) => {
    act(() => [...listeners].forEach((listener) => listener(event)));
    await pass(500);
  };
}

export const setAppState = eventsOf(AppState.addEventListener);
export const setNetwork = eventsOf(addNetworkStateListener);

export function setRegion(regionCode, languageTag = 'en-GB') {
  getLocales.mockReturnValue([{ languageTag, regionCode }]);
}

/** Opens a build made with `env` on a new phone that holds these records. */
export async function openApp(stored = undefined, env = {}) {
  await runFeatures({ beforeFirstScreen: [] });
  unboxPhone();
  useAlertsStore.setState(useAlertsStore.getInitialState());
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  setRegion('GB');
  Constants.expoConfig = { extra: buildSettings(env) };
  installFaultyStorage(stored && storedRows(entriesOf(stored)));
  bind(bindings);
  await startApp();
  render(<Root />);
  await pass(1500);
}

export const captureBox = () => screen.getByLabelText('What do you need to note this week?');

export async function type(field, text) {
  fireEvent.changeText(field, text);
  await pass(500);
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await pass();
}

/** What the screen reader has been given to say since this was last asked. */
export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([words]) => words);
