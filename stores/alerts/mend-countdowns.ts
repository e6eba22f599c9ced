import { comingCountdowns } from '@/core/alerts/countdowns';
import { logError } from '@/services/log';
import type { CountdownDisplay } from '@/services/notifier';
import { useClockStore } from '../clock-store';
import { currentPlan } from '../plan/plan-store';
import { useAlertsStore } from './alerts-store';

/** Makes the function that hands the display the plan's countdowns, when they have changed or the first has begun. */
export function countdownMender(display: CountdownDisplay): () => Promise<void> {
  let lastShown: string | undefined;
  return async () => {
    const [plan, now] = [currentPlan(), Date.now()];
    const { lockCountdown, liveCountdown } = plan.settings;
    const places = { lockCountdown, liveCountdown };
    const isWanted = display.isNotification
      ? liveCountdown && useAlertsStore.getState().permission === 'granted'
      : liveCountdown || lockCountdown;
    const countdowns = isWanted ? comingCountdowns(plan, now, useClockStore.getState()) : [];

    const toShow = JSON.stringify([countdowns, places, countdowns.some(({ from }) => from <= now)]);
    if (toShow === lastShown) return;
    try {
      await display.show(countdowns, places);
      lastShown = toShow;
    } catch (error) {
      logError('showing countdowns', error);
      lastShown = undefined;
    }
    useAlertsStore.setState({ hasCountdownFailed: lastShown === undefined });
  };
}
