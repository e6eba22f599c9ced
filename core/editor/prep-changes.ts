import { type Change, put, remove } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { memoise } from '../model/collections';
import { idOnDay, originalDayOf, seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Prep } from '../model/records';
import { removePrep } from '../series/edit-item';
import type { ItemEdit } from '../series/edit-series';
import type { PrepLine } from './item-form';

/** The prep of what was edited as the edit leaves it: of a series, its occurrences' too. */
function prepsAfter(plan: Plan, { itemId, editedId, changes }: ItemEdit): Prep[] {
  const before = [...plan.prepsOf(itemId), ...(itemId === editedId ? [] : plan.recordsUnder(itemId).preps)];
  const preps = new Map<string, Prep | null>(before.map((prep) => [prep.id, prep]));
  for (const { collection, id, record } of changes) if (collection === 'preps') preps.set(id, record as Prep | null);
  return [...preps.values()].filter((prep) => prep !== null);
}

const copiesOf = (prep: Prep, preps: Prep[]): Prep[] =>
  preps.filter(({ id }) => id !== prep.id && seriesIdOf(id) === prep.id);

/** The words of a series' task are every occurrence's, and its tick only the edited one's. */
function changeShared(prep: Prep, changed: Partial<PrepLine>, preps: Prep[], editedId: string | null): Prep[] {
  const { text = prep.text, done = prep.done || undefined } = changed;
  const copies = copiesOf(prep, preps).map((copy) =>
    copy.text === prep.text || (copy.itemId === editedId && changed.text) ? { ...copy, text } : copy,
  );
  const day = editedId && originalDayOf(editedId);
  const own = copies.find(({ itemId }) => itemId === editedId);
  const ticked =
    own ?? (day && done ? { ...prep, id: idOnDay(prep.id, day), itemId: editedId, text, updatedAt: 0 } : null);
  return [{ ...prep, text, done: false }, ...copies, ...(ticked ? [{ ...ticked, done: done ?? ticked.done }] : [])];
}

/** What turns the lines that were `shown` into `lines`. A new line goes last, and no other is renumbered. */
export function editedPrepChanges(plan: Plan, edit: ItemEdit, shown: readonly PrepLine[], lines: PrepLine[]): Change[] {
  const { itemId, editedId, prepIdOf } = edit;
  const preps = prepsAfter(plan, edit);
  let lastOrder = Math.max(-1, ...preps.map(({ order }) => order));

  const written = lines.flatMap(({ id: shownId, ...line }) => {
    const id = prepIdOf(shownId);
    const before = shown.find((other) => other.id === shownId);
    const changed = before ? changedFields<typeof line>(before, line) : line;
    const held = preps.find((prep) => prep.id === id);
    if (!held && Object.keys(changed).length === 0) return [];
    const prep = held ?? { ...line, id, itemId, order: ++lastOrder, updatedAt: 0, deletedAt: null };
    const isShared = itemId !== editedId && prep.itemId === itemId;
    return isShared ? changeShared(prep, changed, preps, editedId) : { ...prep, ...changed };
  });
  const removed = shown
    .filter(({ id }) => !lines.some((line) => line.id === id))
    .flatMap(({ id }) => preps.find((prep) => prep.id === prepIdOf(id)) ?? [])
    .flatMap((prep) => [removePrep(prep), ...copiesOf(prep, preps).map(({ id }) => remove('preps', id))]);
  return [...written.map((prep) => put('preps', prep)), ...removed];
}

/** The same for another piece of the series, whose tasks are known by their words. Ticks stay behind. */
export function piecePrepChanges(
  plan: Plan,
  { itemId, changes }: Pick<ItemEdit, 'itemId' | 'changes'>,
  shown: readonly PrepLine[],
  lines: readonly PrepLine[],
  newId: () => string,
): Change[] {
  const prepIdOf = memoise((shownId: string) => {
    const line = [...shown, ...lines].find(({ id }) => id === shownId);
    return plan.prepsOf(itemId).find(({ text }) => text === line?.text)?.id ?? newId();
  });
  const unticked = (all: readonly PrepLine[]): PrepLine[] => all.map((line) => ({ ...line, done: false }));
  return editedPrepChanges(plan, { itemId, changes, editedId: null, prepIdOf }, unticked(shown), unticked(lines));
}
