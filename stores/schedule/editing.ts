import { defaultReminderOf } from '@/core/alerts/default-reminder';
import { editingChanges, itemEditOf } from '@/core/editor/editing-changes';
import {
  changesItem,
  editedItem,
  type Editing,
  type EditorTarget,
  isChanged,
  reachesOf,
  startEditing,
} from '@/core/editor/editor-form';
import { startingOn } from '@/core/editor/form-times';
import { newItem, resolveTiming } from '@/core/model/item';
import type { Item } from '@/core/model/records';
import { placingsOf } from '@/core/schedule/placing';
import type { Reach } from '@/core/series/edit-item';
import { nearestOccurrence } from '@/core/series/nearest-occurrence';
import { removeThroughout } from '@/core/series/pieces';
import { newId } from '@/services/ids';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { useClockStore } from '../clock-store';
import { currentPlan, type Edit } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { settleOverlaps } from './overlap-warning';
import { askReach } from './reach';

/** A series opens at its nearest occurrence. Null when the item is no longer in the plan. */
export function openEditing(target: EditorTarget): Editing | null {
  const plan = currentPlan();
  const { zone, today } = useClockStore.getState();
  if ('itemId' in target) {
    const item = nearestOccurrence(plan, target.itemId, today);
    return item ? startEditing(item, plan, zone) : null;
  }
  const timing = resolveTiming({ start: null, durationMin: null, allDay: false, ...target.timing }, zone);
  const blank = newItem({
    id: newId(),
    title: '',
    createdAt: Date.now(),
    ...timing,
    targetCalendarId: defaultTargetCalendarId(),
  });
  return startEditing({ ...blank, reminderOffsetMin: defaultReminderOf(blank, plan.settings, today) }, plan, zone);
}

/** Warns of overlaps, over the whole of a series that changes. Null if the user goes back. */
async function settled(editing: Editing, reach: Reach): Promise<Editing | null> {
  const { zone } = useClockStore.getState();
  const { item, opened, form } = editing;
  if (item.status === 'proposal' || (!changesItem(editing, zone) && opened.repeat?.rule === form.repeat?.rule))
    return editing;
  const [candidate, ...pieces] = placingsOf(itemEditOf(editing, currentPlan(), zone, newId, reach), currentPlan());
  if (!candidate) return editing;
  const [answer] = (await settleOverlaps([candidate, ...pieces], [{ ...item, reach }])) ?? [];
  if (!answer?.start || answer.start === candidate.start) return answer ? editing : null;
  return { ...editing, form: { ...form, ...startingOn(form, answer.start, zone) } };
}

/** False when the user went back from a question, or the save failed. */
export async function saveEditing(typed: Editing): Promise<boolean> {
  if (!isChanged(typed)) return true;
  const { zone } = useClockStore.getState();
  const { item } = typed;
  const reach = await askReach(item, { title: `Change “${item.title}”?` }, reachesOf(typed, zone));
  const editing = reach && (await settled(typed, reach));
  if (!editing) return false;
  const edit: Edit = (plan) => editingChanges(editing, plan, zone, newId, reach);
  const { title } = editedItem(editing, currentPlan(), zone);
  if (item.updatedAt === 0) return saveWithUndo(`Added “${title}”`, edit, new Set([item.id]));
  return reach === 'one' ? save(edit) : saveWithUndo(`Changed “${title}”`, edit);
}

export async function deleteItem(item: Item): Promise<boolean> {
  const reach = await askReach(item, { title: `Delete “${item.title}”?` });
  return reach !== null && saveWithUndo(`Deleted “${item.title}”`, (plan) => removeThroughout(plan, item.id, reach));
}
