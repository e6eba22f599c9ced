import { type Change, put, remove } from '@/core/model/change';
import { changedFields } from '@/core/model/changed-fields';
import { dayOfItem, newItem } from '@/core/model/item';
import type { Plan } from '@/core/model/plan';
import type { WeeklyPlan } from '@/core/model/records';
import { countOf } from '@/core/model/text';
import { removeItem } from '@/core/series/edit-item';
import type { Day } from '@/core/time/day';
import { dayOf } from '@/core/time/zone';
import type { PlanFields } from '@/core/weekly/plan-form';
import { planWeekOf } from '@/core/weekly/plan-week';
import { suggestSessions } from '@/core/weekly/suggest';
import { sessionsFollowing } from '@/core/weekly/upkeep';
import { newId } from '@/services/ids';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { useClockStore } from '../clock-store';
import { allEntries, currentPlan, openWholePlan } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { tickChanges } from '../plan/ticks';
import { currentDiary } from './diary';

const unsaved = (): { id: string; updatedAt: 0; deletedAt: null } => ({ id: newId(), updatedAt: 0, deletedAt: null });

function removeProposals(plan: Plan, planId: string): Change[] {
  return plan.proposals().flatMap((item) => (item.planId === planId ? removeItem(plan, item.id) : []));
}

/** `existing` is the plan as it was opened. Only what differs from that is saved, so an edit synced meanwhile stays. */
export function saveWeeklyPlan(fields: PlanFields, existing?: WeeklyPlan): Promise<boolean> {
  const { today, zone } = useClockStore.getState();
  return save((plan, now) => {
    const latest = existing && plan.find('plans', existing.id);
    if (!latest) return [put('plans', { ...(existing ?? { ...unsaved(), createdAt: now }), ...fields })];
    const saved = { ...latest, ...changedFields(existing, fields) };
    return [put('plans', saved), ...sessionsFollowing(planWeekOf(plan, latest, today, zone), saved)];
  });
}

/** Its log and its proposals go with it. What the user added to the timeline stays. */
export async function deleteWeeklyPlan({ id, name }: WeeklyPlan): Promise<boolean> {
  await openWholePlan();
  return saveWithUndo(`Deleted “${name}”`, (plan) => [
    remove('plans', id),
    ...removeProposals(plan, id),
    ...allEntries()
      .filter(({ collection, record }) => collection === 'sessions' && 'planId' in record && record.planId === id)
      .map(({ record }) => remove('sessions', record.id)),
  ]);
}

/** A session planned for that day is the one meant, so it is ticked: ticking it later would count it twice. */
export function logSession(weeklyPlan: WeeklyPlan, day: Day = useClockStore.getState().today): Promise<boolean> {
  const { zone } = useClockStore.getState();
  return saveWithUndo(`Logged a session of “${weeklyPlan.name}”`, (plan) => {
    const due = planWeekOf(plan, weeklyPlan, day, zone).items.find(
      (item) => item.status === 'planned' && dayOfItem(item, zone) === day,
    );
    if (due) return tickChanges(plan, due, true);
    const { id: planId, minutesPerSession: minutes } = weeklyPlan;
    return [put('sessions', { ...unsaved(), planId, date: day, minutes, itemId: null })];
  });
}

export function removeSession(sessionId: string): Promise<boolean> {
  return saveWithUndo('Removed the session', () => [remove('sessions', sessionId)]);
}

/** Pencils in the week's unplaced sessions, in place of earlier proposals. Returns how many, or null if not saved. */
export async function suggestSlots(weeklyPlan: WeeklyPlan): Promise<number | null> {
  const { now, today, zone } = useClockStore.getState();
  const slots = suggestSessions(currentDiary(), planWeekOf(currentPlan(), weeklyPlan, today, zone), now);
  if (slots.length === 0) return 0;
  const isSaved = await saveWithUndo(`Suggested ${countOf(slots.length, 'slot')}`, (plan, createdAt) => {
    const proposals = slots.map(({ start }) =>
      newItem({
        id: newId(),
        title: weeklyPlan.name,
        date: dayOf(start, zone),
        start,
        durationMin: weeklyPlan.minutesPerSession,
        reminderOffsetMin: plan.settings.defaultReminderMin,
        targetCalendarId: defaultTargetCalendarId(),
        status: 'proposal',
        source: 'commitment',
        planId: weeklyPlan.id,
        createdAt,
      }),
    );
    return [...removeProposals(plan, weeklyPlan.id), ...proposals.map((item) => put('items', item))];
  });
  return isSaved ? slots.length : null;
}
