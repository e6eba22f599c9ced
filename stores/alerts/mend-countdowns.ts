import { comingCountdowns } from '@/core/alerts/countdowns';
import type { CountdownDisplay } from '@/services/notifier';
import { useClockStore } from '../clock-store';
import { currentPlan } from '../plan/plan-store';
import { useAlertsStore } from './alerts-store';

let lastShown: string | undefined;

/** Hands the display the plan's countdowns, when they have changed or the first has begun. */
export async function mendCountdowns(display: CountdownDisplay): Promise<void> {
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
  } catch {
    lastShown = undefined;
  }
  useAlertsStore.setState({ hasCountdownFailed: lastShown === undefined });
}
