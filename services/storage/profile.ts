import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { newId } from '../ids';
import { KEY_PREFIX, WIPED_KEY } from './keys';

const OF_THE_DEVICE = ['account', 'entitlement', 'welcomed'].map((name) => KEY_PREFIX.value + name);

/** A profile is all that one person keeps on this device. */
const inView = createStore(() => ({ opening: new AbortController() }));

/**
 * Aborts when the person in view changes, or their plan is erased. Take it before a wait that no stop can end, such as
 * for a picker, and drop the result if it has aborted by then.
 */
export function untilSwitch(): AbortSignal {
  return inView.getState().opening.signal;
}

export function closeProfile(): void {
  inView.getState().opening.abort();
}

export function openProfile(): void {
  inView.setState({ opening: new AbortController() });
}

export async function eraseProfile(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => Object.values(KEY_PREFIX).some((prefix) => key.startsWith(prefix)) && !OF_THE_DEVICE.includes(key),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  await AsyncStorage.setItem(WIPED_KEY, newId());
}
