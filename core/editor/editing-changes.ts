import { type Change, netChanges, put, unchangedOccurrence } from '../model/change';
import { idOnDay, originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Item } from '../model/records';
import { asSeries, type Reach, restoreDay, skipDay } from '../series/edit-item';
import { detached } from '../series/occurrences';
import { editThroughout, type WholeEdit } from '../series/pieces';
import { rhythmOf } from '../series/rule';
import type { Zone } from '../time/zone';
import { editedItem, type Editing } from './editor-form';
import { fieldsOf, prepLinesOf } from './item-form';
import { editedPrepChanges, piecePrepChanges } from './prep-changes';

/** What was ticked on the item stays with its first occurrence. */
function beginSeries(item: Item, rule: string, zone: Zone): WholeEdit {
  const series = asSeries(item, rule, zone);
  const id = idOnDay(series.id, series.date);
  const tick = put('occurrences', { ...unchangedOccurrence(id), status: 'done' });
  const changes = [put('items', series), ...(item.status === 'done' ? [tick] : [])];
  return { changes, itemId: series.id, editedId: id, prepIdOf: (shownId) => shownId, pieceIds: [] };
}

/** Takes on the form's rule, if the user changed it. A rhythm or a first clock time that is set here is in this zone. */
function withRule(occurrence: Item, { opened, form }: Editing, zone: Zone): Item {
  const stored = occurrence.repeat;
  const { repeat } = fieldsOf(form);
  if (!stored || !repeat) return { ...occurrence, repeat: null };
  const rule = form.repeat?.rule === opened.repeat?.rule ? stored.rule : repeat.rule;
  const isSetHere =
    (rhythmOf(rule) !== rhythmOf(stored.rule) && !repeat.zone) ||
    (stored.clock === null && form.start !== opened.start);
  return { ...occurrence, repeat: { ...stored, rule, zone: isSetHere ? zone : stored.zone } };
}

export function itemEditOf(editing: Editing, plan: Plan, zone: Zone, newId: () => string, reach: Reach): WholeEdit {
  const item = editedItem(editing, plan, zone);
  if (originalDayOf(item.id) === null) {
    const { repeat } = fieldsOf(editing.form);
    return repeat ? beginSeries(item, repeat.rule, zone) : editThroughout(plan, item, 'one', newId);
  }
  if (plan.find('items', item.id)) return editThroughout(plan, withRule(item, editing, zone), reach, newId);
  // It left its series elsewhere while it was open here, so it is kept as an item of its own.
  const single = detached(item, newId());
  return { ...editThroughout(plan, single, 'one', newId), prepIdOf: () => newId() };
}

function skipChanges({ opened, form }: Editing, seriesId: string, plan: Plan): Change[] {
  const before = opened.repeat?.skipped ?? [];
  const after = (opened.repeat ? form : fieldsOf(form)).repeat?.skipped ?? before;
  return [
    ...after.filter((day) => !before.includes(day)).map((day) => skipDay(seriesId, day, plan)),
    ...before.filter((day) => !after.includes(day)).map((day) => restoreDay(seriesId, day, plan)),
  ];
}

/** Only the records that the user changed, so that a save undoes nothing that was done elsewhere. */
export function editingChanges(
  editing: Editing,
  plan: Plan,
  zone: Zone,
  newId: () => string,
  reach: Reach = 'one',
): Change[] {
  const { item, opened, form } = editing;
  const edit = itemEditOf(editing, plan, zone, newId, reach);
  // An item that was deleted elsewhere comes back with all its prep.
  const shown = item.updatedAt > 0 && plan.find('items', item.id) ? opened.preps : [];
  const isInSeries = edit.editedId === null || originalDayOf(edit.editedId) !== null;
  const skips = isInSeries ? skipChanges(editing, seriesIdOf(edit.itemId), plan) : [];
  const lines = prepLinesOf(form, newId);
  const preps = [
    ...editedPrepChanges(plan, edit, shown, lines),
    ...edit.pieceIds.flatMap((itemId) => piecePrepChanges(plan, { ...edit, itemId }, shown, lines, newId)),
  ];
  return netChanges([...edit.changes, ...skips, ...preps], plan);
}
