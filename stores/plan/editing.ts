import { editedItem, type Editing, editingChanges, isChanged, startEditing } from '@/core/editor/editor-form';
import { newItem, resolveTiming } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { putItem, removeItem } from '@/core/series/edit-item';
import { newId } from '@/services/ids';
import type { StackRoutes } from '@/services/navigation';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { useClockStore } from '../clock-store';
import { acceptOverlapsOf } from './overlap-warning';
import { currentPlan, type Edit } from './plan-store';
import { save, saveWithUndo } from './save';

/** Null when the item is no longer in the plan. */
export function openEditing(target: StackRoutes['Editor']): Editing | null {
  const plan = currentPlan();
  const { zone } = useClockStore.getState();
  if ('itemId' in target) {
    const item = plan.find('items', target.itemId);
    return item ? startEditing(item, plan, zone) : null;
  }
  const timing = resolveTiming({ start: null, durationMin: null, allDay: false, ...target.timing }, zone);
  const reminderOffsetMin = timing.start === null ? null : plan.settings.defaultReminderMin;
  const blank = newItem({
    id: newId(),
    title: '',
    createdAt: Date.now(),
    ...timing,
    reminderOffsetMin,
    targetCalendarId: defaultTargetCalendarId(),
  });
  return startEditing(blank, plan, zone);
}

/** False when the user went back from the overlap warning, or the save failed. */
export async function saveEditing(editing: Editing): Promise<boolean> {
  if (!isChanged(editing)) return true;
  const { zone } = useClockStore.getState();
  const item = editedItem(editing, currentPlan(), zone);
  if (item.status !== 'proposal' && !(await acceptOverlapsOf(item))) return false;
  const edit: Edit = (plan) => editingChanges(editing, plan, zone, newId);
  return item.updatedAt === 0 ? saveWithUndo(`Added “${item.title}”`, edit, new Set([item.id])) : save(edit);
}

export function deleteItem({ id, title }: Item): Promise<boolean> {
  return saveWithUndo(`Deleted “${title}”`, (plan) => removeItem(plan, id));
}

export function moveToToday({ id, title }: Item): Promise<boolean> {
  const { today } = useClockStore.getState();
  return saveWithUndo(`Moved “${title}” to today`, (plan) => {
    const item = plan.find('items', id);
    return item ? [putItem(plan, { ...item, date: today, start: null, span: null, timeWords: null })] : [];
  });
}
