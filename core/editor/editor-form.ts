import { type Change, netChanges, put } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { dayOfItem, resolveTiming } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { oneLine } from '../model/text';
import { putItem, removePrep } from '../series/edit-item';
import { toWallTime, type Zone } from '../time/zone';
import { formOf, type ItemForm, prepLinesOf, timingOf } from './item-form';

export type EditorForm = ItemForm & Pick<Item, 'reminderOffsetMin' | 'targetCalendarId'>;

/** An item in the editor: as it was opened, and its form then and now. */
export interface Editing {
  item: Item;
  opened: EditorForm;
  form: EditorForm;
}

export function startEditing(item: Item, plan: Plan, zone: Zone): Editing {
  const start = item.start === null ? null : toWallTime(item.start, zone).clock;
  const form = {
    ...formOf(item.title, { ...item, date: dayOfItem(item, zone), start }, plan.prepsOf(item.id)),
    reminderOffsetMin: item.reminderOffsetMin,
    targetCalendarId: item.targetCalendarId,
  };
  return { item, opened: form, form };
}

export function hasStart({ allDay, start }: EditorForm): boolean {
  return !allDay && start !== null;
}

/** The default reminder comes with a start time, and goes with it. */
export function patchedForm(
  form: EditorForm,
  patch: Partial<EditorForm>,
  defaultReminderMin: number | null,
): EditorForm {
  const patched = { ...form, ...patch };
  const usualFor = (one: EditorForm): number | null => (hasStart(one) ? defaultReminderMin : null);
  return patched.reminderOffsetMin === usualFor(form) ? { ...patched, reminderOffsetMin: usualFor(patched) } : patched;
}

export function isChanged({ opened, form }: Editing): boolean {
  return Object.keys(changedFields(opened, form)).length > 0;
}

function fieldsOf(form: EditorForm, zone: Zone) {
  const timing = resolveTiming(timingOf(form), zone);
  const { reminderOffsetMin, targetCalendarId } = form;
  return { title: oneLine(form.title), timing, reminderOffsetMin, targetCalendarId };
}

export function editedItem({ item, opened, form }: Editing, plan: Plan, zone: Zone): Item {
  const { timing, ...others } = changedFields(fieldsOf(opened, zone), fieldsOf(form, zone));
  const latest = item.updatedAt === 0 ? item : (plan.find('items', item.id) ?? item);
  const isMoved = form.date !== opened.date || form.start !== opened.start;
  return { ...latest, ...others, ...timing, timeWords: isMoved ? null : latest.timeWords };
}

/** Only the records that the user changed, so that a save undoes nothing that was done elsewhere. */
export function editingChanges(editing: Editing, plan: Plan, zone: Zone, newId: () => string): Change[] {
  const { item, opened, form } = editing;
  const lines = prepLinesOf(form, newId);
  const stored = plan.prepsOf(item.id);
  // An item that was deleted elsewhere comes back with all its prep.
  const shown = item.updatedAt > 0 && plan.find('items', item.id) ? opened.preps : [];
  let lastOrder = stored.at(-1)?.order ?? -1;
  const written = lines.flatMap((line) => {
    const before = shown.find(({ id }) => id === line.id);
    const changed = before ? changedFields(before, line) : line;
    if (Object.keys(changed).length === 0) return [];
    const held = stored.find(({ id }) => id === line.id);
    return put(
      'preps',
      held ? { ...held, ...changed } : { ...line, itemId: item.id, order: ++lastOrder, updatedAt: 0, deletedAt: null },
    );
  });
  const removed = stored.filter(
    ({ id }) => shown.some((line) => line.id === id) && !lines.some((line) => line.id === id),
  );
  return netChanges([putItem(plan, editedItem(editing, plan, zone)), ...written, ...removed.map(removePrep)], plan);
}
