import { wantsReminder } from '@/core/alerts/reminders';
import type { Entry } from '@/core/model/entry';
import { boundServices } from '@/services/bindings';
import { createQueue } from '@/services/queue';
import { useClockStore } from '../clock-store';
import { inOrder, type Stop } from '../features';
import { onPlanChange } from '../plan/plan-store';
import { useAlertsStore } from './alerts-store';
import { countdownMender } from './mend-countdowns';
import { reminderMender, reportReminderFailure } from './mend-reminders';
import { askPermissionAfterSave } from './permission';

/** Long enough for a save to be painted first. */
const AFTER_PAINT_MS = 100;

function holdsReminder({ collection, record }: Entry): boolean {
  if (record.deletedAt !== null) return false;
  if (collection === 'occurrences') return typeof record.changes.reminderOffsetMin === 'number';
  return collection === 'items' && wantsReminder(record);
}

/** Keeps reminders and countdowns in line with the plan, however it changes. */
export function startAlerts(): Stop {
  const { notifier, countdownDisplay } = boundServices();
  if (!notifier && !countdownDisplay) return inOrder();

  const mendReminders = notifier && reminderMender(notifier);
  const mendCountdowns = countdownDisplay && countdownMender(countdownDisplay);
  const inTurn = createQueue();
  let waiting: ReturnType<typeof setTimeout> | undefined;
  const mend = async (): Promise<void> => {
    waiting = undefined;
    await mendReminders?.().catch(reportReminderFailure);
    await mendCountdowns?.();
  };
  const mendSoon = (): void => {
    waiting ??= setTimeout(() => inTurn(mend), AFTER_PAINT_MS);
  };

  mendSoon();
  return inOrder(
    onPlanChange(({ origin, entries }) => {
      // Reminders from a backup or another phone need permission too, but are no reason to bring up a refusal.
      const mayAsk = origin === 'commit' || (origin === 'merge' && useAlertsStore.getState().permission === 'unasked');
      if (notifier && mayAsk && entries.some(holdsReminder)) {
        setTimeout(() => askPermissionAfterSave(notifier).catch(reportReminderFailure), AFTER_PAINT_MS);
      }
      mendSoon();
    }),
    // The clock ticks each minute and on return to the app, when the zone or the permission may have changed.
    useClockStore.subscribe(mendSoon),
    useAlertsStore.subscribe(
      ({ permission }, before) => before.permission && before.permission !== permission && mendSoon(),
    ),
    () => clearTimeout(waiting),
    // What rang for one person must not stay on show for the next.
    () => inTurn(async () => notifier?.clearDelivered()),
  );
}
