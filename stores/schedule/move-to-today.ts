import type { Item } from '@/core/model/records';
import { putItem } from '@/core/series/edit-item';
import { useClockStore } from '../clock-store';
import { saveWithUndo } from '../plan/save';

/** It goes to today's list of what is not yet scheduled. */
export function moveToToday({ id, title }: Item): Promise<boolean> {
  const { today } = useClockStore.getState();
  return saveWithUndo(`Moved “${title}” to today`, (plan) => {
    const item = plan.find('items', id);
    return item
      ? [putItem(plan, { ...item, date: today, start: null, allDay: false, span: null, timeWords: null })]
      : [];
  });
}
