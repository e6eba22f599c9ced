import { type Change, put, remove } from '@/core/model/change';
import type { Plan } from '@/core/model/plan';
import type { Item, Prep } from '@/core/model/records';
import { putItem } from '@/core/series/edit-item';
import { sessionOf } from '@/core/weekly/sessions';
import { useClockStore } from '../clock-store';
import { save } from './save';

function sessionChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  if (item.planId === null || !plan.find('plans', item.planId)) return [];
  return [
    isDone ? put('sessions', sessionOf(item, item.planId, useClockStore.getState().zone)) : remove('sessions', item.id),
  ];
}

export function tickChanges(plan: Plan, item: Item, isDone: boolean): Change[] {
  return [putItem(plan, { ...item, status: isDone ? 'done' : 'planned' }), ...sessionChanges(plan, item, isDone)];
}

export function tickItem(itemId: string, isDone: boolean): Promise<boolean> {
  return save((plan) => {
    const item = plan.find('items', itemId);
    return item ? tickChanges(plan, item, isDone) : [];
  });
}

export function tickPrep({ id, itemId }: Prep, done: boolean): Promise<boolean> {
  return save((plan) => {
    const prep = plan.prepsOf(itemId).find((other) => other.id === id);
    return prep ? [put('preps', { ...prep, done })] : [];
  });
}
