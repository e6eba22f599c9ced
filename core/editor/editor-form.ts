import { defaultReminderOf } from '../alerts/default-reminder';
import { changedFields } from '../model/changed-fields';
import { dayOfItem, isDeadline, resolveTiming, type Timing } from '../model/item';
import type { Plan } from '../model/plan';
import type { Item, Settings } from '../model/records';
import { placeInSeries, type Reach, skippedDaysOf } from '../series/edit-item';
import { rhythmOf } from '../series/rule';
import type { Day } from '../time/day';
import { toWallTime, type Zone } from '../time/zone';
import type { FormRepeat } from './form-repeat';
import { fieldsOf, formOf, type ItemForm, prepLinesOf } from './item-form';

/** An item to edit, or when a new one starts. */
export type EditorTarget = { itemId: string } | { timing: Pick<Timing, 'date'> & Partial<Timing> };

export type EditorForm = ItemForm & Pick<Item, 'reminderOffsetMin' | 'targetCalendarId'>;

/** An item in the editor: as it was opened, and its form then and now. */
export interface Editing {
  item: Item;
  opened: EditorForm;
  form: EditorForm;
}

function repeatOf(item: Item, plan: Plan, zone: Zone): FormRepeat | null {
  const within = placeInSeries(plan, item.id);
  if (!within) return null;
  const { id, date, repeat } = within.series;
  return {
    rule: repeat.rule,
    zone: repeat.zone === zone || repeat.clock === null ? null : repeat.zone,
    skipped: skippedDaysOf(plan, id),
    day: within.day,
    shownOn: dayOfItem(item, zone),
    since: date,
  };
}

export function startEditing(item: Item, plan: Plan, zone: Zone): Editing {
  const start = item.start === null ? null : toWallTime(item.start, zone).clock;
  const form = {
    ...formOf(
      { ...item, date: dayOfItem(item, zone), start, isDeadline: isDeadline(item), repeat: null },
      plan.prepsOf(item.id),
    ),
    repeat: repeatOf(item, plan, zone),
    reminderOffsetMin: item.reminderOffsetMin,
    targetCalendarId: item.targetCalendarId,
  };
  return { item, opened: form, form };
}

/** The default reminder follows the item's time and kind, and a chosen one stays. */
export function patchedForm(form: EditorForm, patch: Partial<EditorForm>, settings: Settings, today: Day): EditorForm {
  const patched = { ...form, ...patch };
  const usualFor = (one: EditorForm): number | null => defaultReminderOf(fieldsOf(one), settings, today);
  const gainsStart = form.start === null && patched.start !== null;
  const isUsual = patched.reminderOffsetMin === usualFor(form) || (gainsStart && patched.reminderOffsetMin === null);
  return isUsual ? { ...patched, reminderOffsetMin: usualFor(patched) } : patched;
}

export function isChanged({ opened, form }: Editing): boolean {
  return Object.keys(changedFields(opened, form)).length > 0;
}

export function storedTimingOf(form: ItemForm, zone: Zone): Pick<Item, keyof Timing | 'span'> {
  const fields = fieldsOf(form);
  return { ...resolveTiming(fields, zone), span: fields.span };
}

/** The form as an item's fields. Those that say when it is change only together. */
function storedFieldsOf(form: EditorForm, zone: Zone) {
  const { title, kind, place, link, notes } = fieldsOf(form);
  const { reminderOffsetMin, targetCalendarId } = form;
  return { title, kind, place, link, notes, reminderOffsetMin, targetCalendarId, timing: storedTimingOf(form, zone) };
}

/** The item as it is stored now, with what was changed here. Its `repeat` is still the stored one. */
export function editedItem({ item, opened, form }: Editing, plan: Plan, zone: Zone): Item {
  const { timing, ...others } = changedFields(storedFieldsOf(opened, zone), storedFieldsOf(form, zone));
  const latest = item.updatedAt === 0 ? item : (plan.find('items', item.id) ?? item);
  const isMoved = form.date !== opened.date || form.start !== opened.start;
  return { ...latest, ...others, ...timing, timeWords: isMoved ? null : latest.timeWords };
}

export function changesItem({ opened, form }: Editing, zone: Zone): boolean {
  return Object.keys(changedFields(storedFieldsOf(opened, zone), storedFieldsOf(form, zone))).length > 0;
}

/** How much of its series the changes to an occurrence could be meant for. */
export function reachesOf(editing: Editing, zone: Zone): Reach[] {
  const { opened, form } = editing;
  const textsOf = (one: EditorForm): string => JSON.stringify(prepLinesOf(one, String).map(({ text }) => text));
  const isEdited = changesItem(editing, zone) || textsOf(opened) !== textsOf(form);
  const [before = '', after = ''] = [opened.repeat?.rule, form.repeat?.rule];
  if (before === after && opened.targetCalendarId === form.targetCalendarId)
    return isEdited ? ['one', 'following', 'all'] : ['one'];
  return isEdited || rhythmOf(before) !== rhythmOf(after) ? ['following', 'all'] : ['all'];
}
