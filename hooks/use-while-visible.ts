import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Follows a store only while the screen has focus, so that a save redraws one tab and not five. */
export function useWhileVisible<State>(store: StoreApi<State>): State {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopOnChange = store.subscribe(() => (navigation?.isFocused() ?? true) && redraw());
      const stopOnFocus = navigation?.addListener('focus', redraw);
      return () => {
        stopOnChange();
        stopOnFocus?.();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
