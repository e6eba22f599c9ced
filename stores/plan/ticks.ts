import { type Change, put, remove } from '@/core/model/change';
import type { Plan } from '@/core/model/plan';
import type { Item, Prep } from '@/core/model/records';
import { isOverdue } from '@/core/schedule/outlook';
import { putItem } from '@/core/series/edit-item';
import { sessionOf } from '@/core/weekly/sessions';
import { useClockStore } from '../clock-store';
import { currentPlan, type Edit } from './plan-store';
import { save, saveWithUndo } from './save';

function sessionChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  if (item.planId === null || !plan.find('plans', item.planId)) return [];
  return [
    isDone ? put('sessions', sessionOf(item, item.planId, useClockStore.getState().zone)) : remove('sessions', item.id),
  ];
}

export function tickChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  return [putItem(plan, { ...item, status: isDone ? 'done' : 'planned' }), ...sessionChanges(plan, item, isDone)];
}

/** An overdue task's row goes with its tick, so that tick can be undone. */
export function tickItem(itemId: string, isDone: boolean): Promise<boolean> {
  const { now, zone } = useClockStore.getState();
  const shown = currentPlan().find('items', itemId);
  const edit: Edit = (plan) => {
    const item = plan.find('items', itemId);
    return item ? tickChanges(plan, item, isDone) : [];
  };
  return isDone && shown && isOverdue(shown, now, zone) ? saveWithUndo(`Ticked “${shown.title}”`, edit) : save(edit);
}

export function tickPrep({ id, itemId }: Prep, done: boolean): Promise<boolean> {
  return save((plan) => {
    const prep = plan.prepsOf(itemId).find((other) => other.id === id);
    return prep ? [put('preps', { ...prep, done })] : [];
  });
}
