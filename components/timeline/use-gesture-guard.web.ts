import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import type { GestureGuard } from './use-gesture-guard';

/** A browser would scroll under a held finger, and click whatever a drag is let go on. */
export function useGestureGuard(): GestureGuard {
  const guardRef = useRef<View & HTMLElement>(null);
  const isClaimed = useRef(false);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const release = (): void => void setTimeout(() => (isClaimed.current = false));
    for (const type of ['touchmove', 'contextmenu']) {
      guardRef.current?.addEventListener(type, (event) => isClaimed.current && event.preventDefault(), options);
    }
    // The click comes right after the pointer lifts, perhaps on a dialog that has just opened.
    window.addEventListener('click', (event) => isClaimed.current && event.stopPropagation(), options);
    for (const type of ['pointerup', 'pointercancel']) window.addEventListener(type, release, options);
    return () => listening.abort();
  }, []);

  return { guardRef, claimTouch: () => void (isClaimed.current = true) };
}
