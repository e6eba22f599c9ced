import type { Ref } from 'react';
import type { View } from 'react-native';

export interface GestureGuard {
  guardRef?: Ref<View>;
  /** Call when a gesture starts, so that the same touch neither scrolls nor taps. */
  claimTouch: () => void;
}

const GUARD: GestureGuard = { claimTouch: () => undefined };

/** On a phone, gesture-handler cancels the scroll and the tap by itself. */
export function useGestureGuard(): GestureGuard {
  return GUARD;
}
