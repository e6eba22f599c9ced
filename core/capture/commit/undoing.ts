import { type Change, isRealEdit, put, remove } from '../../model/change';
import { changedFields, isSameValue } from '../../model/changed-fields';
import { uniqueBy } from '../../model/collections';
import { rootIdOf, seriesIdOf } from '../../model/occurrence-ids';
import type { Plan } from '../../model/plan';
import type { Capture, Item } from '../../model/records';
import { placeInSeries, removeItem } from '../../series/edit-item';
import { editItem } from '../../series/edit-series';
import { occurrenceOn } from '../../series/occurrences';
import { PendingPlan } from '../../series/pending-plan';
import { otherPieces } from '../../series/pieces';
import type { Instant } from '../../time/zone';
import { type ReceiptLine, receiptOf, type Step } from '../receipt';
import { fingerprintOfSeries, undoOfSteps } from './steps';

type Line<Did> = Extract<ReceiptLine, { did: Did }>;

function wasEditedSince(moment: Instant, item: Item, plan: Plan): boolean {
  const under = item.repeat ? Object.values(plan.recordsUnder(item.id)).flat() : [];
  return [item, ...plan.prepsOf(item.id), ...under].some(({ updatedAt }) => isRealEdit(moment, updatedAt));
}

/** Moves a series' days back, with the ticks and changes that they have had since. */
function editingBack({ occurrence, prepIds }: NonNullable<Line<'update'>['series']>, plan: Plan, newId: () => string) {
  const within = placeInSeries(plan, occurrence.id);
  if (!within) return [];
  // The day that the capture named may have been moved or skipped by itself.
  const usual = occurrenceOn(within.series, within.day);
  const find = ((collection, id) =>
    collection === 'items' && id === usual.id ? usual : plan.find(collection, id)) as Plan['find'];
  const { repeat } = usual;
  const keptItsRule = isSameValue(occurrence.shown?.repeat, occurrence.record?.repeat);
  const shown = { ...occurrence.shown, ...(keptItsRule && { repeat }) };
  const [back] = undoOfSteps([{ ...occurrence, shown, record: { ...occurrence.record, repeat } }], { ...plan, find });
  const changes = back ? editItem({ ...plan, find }, back.record as Item, 'all', newId).changes : [];
  return [...changes, ...prepIds.map((id) => remove('preps', id))];
}

/** A series that was cut in two is joined again only while it is as the capture left it. */
function undoingUpdate({ itemId, steps, series }: Line<'update'>, plan: Plan, newId: () => string): Change[] {
  const storedId = seriesIdOf(itemId);
  if (!plan.find('items', storedId)) return [];
  const isChanged = ({ collection, id, record }: Step): boolean =>
    collection === 'items' && Object.keys(changedFields(plan.find(collection, id) ?? {}, record ?? {})).length > 0;
  const wasEdited = series && (series.asLeft !== fingerprintOfSeries(storedId, plan) || steps.some(isChanged));
  if (!wasEdited) return undoOfSteps(steps, plan);
  const laterIds = otherPieces(plan, itemId, 'following').map(({ id }) => id);
  const inLaterPieces = steps.filter(({ id }) => laterIds.includes(seriesIdOf(id)));
  return [...editingBack(series, plan, newId), ...undoOfSteps(inLaterPieces, plan)];
}

function wouldBeGoneAnyway({ steps }: Line<'remove'>, plan: Plan): boolean {
  const madeBy = steps.find(({ collection, record }) => collection === 'items' && !record)?.shown?.captureId;
  return typeof madeBy === 'string' && plan.find('captures', madeBy)?.status === 'undone';
}

interface Undoing {
  changes: Change[];
  /** What has been changed again since in the same respect, and so stays as it is. */
  keptTitles: string[];
}

/** Takes back all that a capture did. Other edits to the items that it changed stay. */
export function undoingOf(capture: Capture, plan: Plan, newId: () => string): Undoing {
  const pending = new PendingPlan(plan);
  const keptTitles: string[] = [];
  for (const line of [...receiptOf(capture).lines].reverse()) {
    if (line.did === 'add' || (line.did === 'remove' && wouldBeGoneAnyway(line, plan))) continue;
    const changes =
      line.did === 'update' ? undoingUpdate(line, pending.plan, newId) : undoOfSteps(line.steps, pending.plan);
    const isGone = line.did === 'update' && !plan.find('items', seriesIdOf(line.itemId));
    if (changes.length === 0 && !isGone) keptTitles.push(line.title);
    pending.apply(changes);
  }
  pending.apply(plan.itemsOfCapture(capture.id).flatMap(({ id }) => removeItem(plan, id)));
  return { changes: [...pending.changes(), put('captures', { ...capture, status: 'undone' })], keptTitles };
}

/** The capture's items that undoing it would take later work away with. */
export function editedItemsOf(capture: Capture, plan: Plan): Item[] {
  const edited = plan.itemsOfCapture(capture.id).filter((item) => wasEditedSince(capture.createdAt, item, plan));
  return uniqueBy(edited, rootIdOf);
}
