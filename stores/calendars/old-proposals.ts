import { defaultReminderOf } from '@/core/alerts/default-reminder';
import { netChanges, put } from '@/core/model/change';
import { editsOf } from '@/core/model/edits';
import { useClockStore } from '../clock-store';
import { commit } from '../plan/plan-store';
import { defaultTargetCalendarId } from './default-target';

/**
 * Version 1.0 gave a proposal its reminder and calendar only on Add. Those that it left waiting get them beforehand,
 * so that the editor shows what Add will do. A field that has been set since is left alone, "none" included.
 */
export function giveOldProposalsDefaults(): Promise<void> {
  const { today } = useClockStore.getState();
  return commit((plan) => {
    const changes = plan
      .proposals()
      .filter(({ captureId }) => captureId === null)
      .map((item) => {
        const { stamps } = editsOf(item);
        const reminderOffsetMin =
          item.reminderOffsetMin ?? (stamps.reminderOffsetMin ? null : defaultReminderOf(item, plan.settings, today));
        const targetCalendarId = item.targetCalendarId ?? (stamps.targetCalendarId ? null : defaultTargetCalendarId());
        return { ...put('items', { ...item, reminderOffsetMin, targetCalendarId }), isBookkeeping: true };
      });
    return netChanges(changes, plan);
  });
}
