import { create } from 'zustand';
import { SIZE } from '@/constants/theme';

/** From one tap's lift to the next one's, at a slow double tap's pace. */
const DOUBLE_TAP_MS = 400;

/** Where a tap fell in the window. */
interface TapSpot {
  pageX: number;
  pageY: number;
}

/** The last tap's spot, for as long as another there would be the second half of a double tap. */
export const useSecondTapStore = create<{ spot: TapSpot | null }>(() => ({ spot: null }));

function isSameSpot(first: TapSpot, second: TapSpot): boolean {
  return Math.max(Math.abs(first.pageX - second.pageX), Math.abs(first.pageY - second.pageY)) < SIZE.target / 2;
}

/**
 * False for the second half of a double tap, whichever control has come to lie under the finger by then.
 * A tap on a control that `repeats` lets the next one through.
 */
export function admitTap({ pageX, pageY }: Partial<TapSpot> = {}, repeats = false): boolean {
  // A keyboard or a screen reader presses at no spot.
  if (!pageX || !pageY) return true;
  const last = useSecondTapStore.getState().spot;
  const spot = { pageX, pageY };
  if (last && isSameSpot(last, spot)) return false;
  useSecondTapStore.setState({ spot: repeats ? null : spot });
  setTimeout(
    () => useSecondTapStore.setState((state) => (state.spot === spot ? { spot: null } : state)),
    DOUBLE_TAP_MS,
  );
  return true;
}

/** For an action that can outlast a double tap and must not run twice at once: meanwhile, further calls do nothing. */
export function ignoringRepeats<Args extends unknown[]>(action: (...args: Args) => Promise<void>): typeof action {
  let isRunning = false;
  return async (...args) => {
    if (isRunning) return;
    isRunning = true;
    try {
      await action(...args);
    } finally {
      isRunning = false;
    }
  };
}
