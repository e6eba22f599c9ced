import {
  isAboutToRing,
  isSameReminder,
  nearestReminders,
  passedReminders,
  type Reminder,
} from '@/core/alerts/reminders';
import { ringKey } from '@/core/alerts/ring-time';
import { logError } from '@/services/log';
import type { Notifier } from '@/services/notifier';
import { useClockStore } from '../clock-store';
import { dismissNotice, type Notice, showNotice } from '../notice-store';
import { currentPlan } from '../plan/plan-store';
import { useAlertsStore } from './alerts-store';
import { readPermission } from './permission';

const REMINDERS_FAILED: Notice = {
  id: 'reminders-failed',
  tone: 'warning',
  text: 'Your plan is saved, but a reminder couldn’t be set. Dayleaf keeps trying while it is open.',
};

export function reportReminderFailure(error: unknown): void {
  logError('setting reminders', error);
  if (!useAlertsStore.getState().haveRemindersFailed) showNotice(REMINDERS_FAILED);
  useAlertsStore.setState({ haveRemindersFailed: true });
}

function noteRung(reminders: Pick<Reminder, 'id' | 'at'>[]): ReadonlySet<string> {
  const keys = reminders.map(({ id, at }) => ringKey(id, at));
  if (keys.length > 0) useAlertsStore.setState(({ rung }) => ({ rung: new Set([...rung, ...keys]) }));
  return useAlertsStore.getState().rung;
}

/** Makes the function that brings the notifier's reminders in line with the plan, for one launch. */
export function reminderMender(notifier: Notifier): () => Promise<void> {
  let lastWanted: Reminder[] | undefined;
  // Android drops a force-stopped app's alarms yet still lists them, so each launch sets them all afresh.
  let hasSetAll = false;

  return async () => {
    const [permission, held] = await Promise.all([readPermission(notifier), notifier.scheduled()]);
    const [plan, now, habits] = [currentPlan(), Date.now(), useClockStore.getState()];
    const isAllowed = permission === 'granted';
    // What came due while the app was closed has rung, unless the notifier still holds it.
    const whileClosed = isAllowed && !lastWanted ? passedReminders(plan, now, habits.zone) : [];
    const rung = noteRung([
      ...whileClosed.filter(({ id }) => !held.some((reminder) => reminder.id === id)),
      ...(lastWanted ?? []).filter(({ at }) => at <= now),
    ]);
    const wanted = (lastWanted = isAllowed ? nearestReminders(plan, now, habits, rung) : []);

    const unwanted = held.filter(
      (reminder) => !wanted.some(({ id }) => id === reminder.id) && !isAboutToRing(reminder, plan, now, habits.zone),
    );
    const missing = wanted.filter((reminder) => !hasSetAll || !held.some((other) => isSameReminder(reminder, other)));
    // One that fails must not keep the others from being set.
    const outcomes = [
      ...(await Promise.allSettled(unwanted.map(({ id }) => notifier.cancel(id)))),
      ...(await Promise.allSettled(missing.map((reminder) => notifier.schedule(reminder)))),
    ];
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) return reportReminderFailure(failure.reason);
    hasSetAll = true;
    useAlertsStore.setState({ haveRemindersFailed: false });
    dismissNotice(REMINDERS_FAILED.id);
  };
}
