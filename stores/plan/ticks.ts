import { type Change, put, remove } from '@/core/model/change';
import { dayOfItem } from '@/core/model/item';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import type { Plan } from '@/core/model/plan';
import type { Item } from '@/core/model/records';
import { useClockStore } from '../clock-store';
import { save } from './save';

/** The session takes its item's id, so it is logged once however often, and wherever, the item is ticked. */
function sessionChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  if (item.planId === null || !plan.find('plans', item.planId)) return [];
  if (!isDone) return [remove('sessions', item.id)];
  const date = dayOfItem(item, useClockStore.getState().zone);
  const minutes = item.durationMin ?? DEFAULT_DURATION_MIN;
  return [
    put('sessions', {
      id: item.id,
      updatedAt: 0,
      deletedAt: null,
      planId: item.planId,
      date,
      minutes,
      itemId: item.id,
    }),
  ];
}

export function tickChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  return [put('items', { ...item, status: isDone ? 'done' : 'planned' }), ...sessionChanges(plan, item, isDone)];
}

export function tickItem(itemId: string, isDone: boolean): Promise<boolean> {
  return save((plan) => {
    const item = plan.find('items', itemId);
    return item ? tickChanges(plan, item, isDone) : [];
  });
}

export function tickPrep(prepId: string, done: boolean): Promise<boolean> {
  return save((plan) => {
    const prep = plan.find('preps', prepId);
    return prep ? [put('preps', { ...prep, done })] : [];
  });
}
