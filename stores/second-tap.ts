import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

export const useSecondTapStore = create<{ isSwallowing: boolean }>(() => ({ isSwallowing: false }));

/** For a tap that changes the screen: the second half of a double tap would land on whatever is there next. */
export function swallowSecondTap(): void {
  useSecondTapStore.setState({ isSwallowing: true });
  setTimeout(() => useSecondTapStore.setState({ isSwallowing: false }), DOUBLE_TAP_MS);
}

/** While the action runs, further calls do nothing. */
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
