import { isAboutToRing, isSameReminder, nearestReminders } from '@/core/alerts/reminders';
import type { Notifier } from '@/services/notifier';
import { useClockStore } from '../clock-store';
import { dismissNotice, type Notice, showNotice } from '../notice-store';
import { currentPlan } from '../plan/plan-store';
import { readPermission } from './permission';

const REMINDERS_FAILED: Notice = {
  id: 'reminders-failed',
  tone: 'warning',
  text: 'Your plan is saved, but a reminder couldn’t be set. Dayleaf keeps trying while it is open.',
};

/** Android drops a force-stopped app's alarms yet still lists them, so each launch sets them all afresh. */
let hasSetAll = false;
let isFailing = false;

export function reportReminderFailure(): void {
  if (!isFailing) showNotice(REMINDERS_FAILED);
  isFailing = true;
}

/** Brings the notifier's reminders in line with the plan. */
export async function mendReminders(notifier: Notifier): Promise<void> {
  const [permission, held] = await Promise.all([readPermission(notifier), notifier.scheduled()]);
  const [plan, now, habits] = [currentPlan(), Date.now(), useClockStore.getState()];
  const wanted = permission === 'granted' ? nearestReminders(plan, now, habits) : [];

  const unwanted = held.filter(
    (reminder) => !wanted.some(({ id }) => id === reminder.id) && !isAboutToRing(reminder, plan, now, habits.zone),
  );
  const missing = wanted.filter((reminder) => !hasSetAll || !held.some((other) => isSameReminder(reminder, other)));
  // One that fails must not keep the others from being set.
  const outcomes = [
    ...(await Promise.allSettled(unwanted.map(({ id }) => notifier.cancel(id)))),
    ...(await Promise.allSettled(missing.map((reminder) => notifier.schedule(reminder)))),
  ];
  if (outcomes.some(({ status }) => status === 'rejected')) return reportReminderFailure();
  hasSetAll = true;
  isFailing = false;
  dismissNotice(REMINDERS_FAILED.id);
}
