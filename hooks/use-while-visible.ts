import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Follows a store only while the screen is in front, and catches up in the very drawing that brings it back. */
export function useWhileVisible<State, Part>(store: StoreApi<State>, partOf: (state: State) => Part): Part {
  const isFocused = useIsFocused();
  const [lastSeen, setLastSeen] = useState(() => partOf(store.getState()));
  const part = useStore(store, (state) => (isFocused ? partOf(state) : lastSeen));
  if (part !== lastSeen) setLastSeen(part);
  return part;
}
