import { type Change, netChanges, remove } from '../model/change';
import { contentOf, differingFields } from '../model/content';
import { isSameValue } from '../model/changed-fields';
import { type Entry, keyOf, splitKey } from '../model/entry';
import { rootIdOf, seriesIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { Plan } from '../model/plan';
import type { Series } from '../model/records';
import { endBefore, removeItem } from '../series/edit-item';
import { carryRecords } from '../series/edit-series';
import { daysOfSeries } from '../series/occurrences';
import type { Day } from '../time/day';
import { sharedChanges } from './later-pieces';
import { type LostEdit, type LostRecord, redo } from './lost-edit';
import { lostCutIn } from './rival-cuts';
import { asItemOfItsOwn, carriedOver, dayOfRecord, hasDay, seriesIn, strandedIn } from './stranded';

export interface Here {
  plan: Plan;
  allEntries(): Entry[];
  newId(): string;
}

function hasPlace(lost: LostRecord, plan: Plan): boolean {
  const ownerKey = ownerKeyOf(lost as Entry);
  if (ownerKey === keyOf(lost as Entry)) return true;
  const [owner, day] = [plan.find(...splitKey(ownerKey)), dayOfRecord(lost.record)];
  return day ? hasDay(owner, day) : owner !== undefined;
}

/** Whether what it would be put back into has been deleted as well. */
function isGoneSince({ kind, records: [first] }: LostEdit, plan: Plan): boolean {
  const [key, ownerKey] = [keyOf(first as Entry), ownerKeyOf(first as Entry)];
  if (kind === 'changed') return !plan.find(...splitKey(key));
  return kind === 'deleted' && ownerKey !== key && !plan.find(...splitKey(ownerKey));
}

/** A schedule that is put back takes its days, with their ticks and prep, from the series' other pieces. */
function makingRoom(lost: LostEdit, plan: Plan): Change[] {
  const [{ record, fields }] = lost.records;
  const cut = lostCutIn(lost);
  const series = cut ?? (fields.includes('repeat') ? seriesIn(record) : undefined);
  if (!series) return [];
  const { end } = daysOfSeries(series);
  const preps = [
    ...plan.prepsOf(series.id),
    ...lost.records.flatMap((each) => ('text' in each.record && each.record.itemId === series.id ? each.record : [])),
  ];
  return plan.seriesFrom(series.date).flatMap((other) => {
    if (other.id === series.id || rootIdOf(other) !== rootIdOf(series)) return [];
    const [isEarlier, otherEnd] = [other.date < series.date, daysOfSeries(other).end];
    if (isEarlier ? !cut : end && (!otherEnd || otherEnd > end)) return [];
    const prepIdOf = (id: string): string =>
      preps.find(({ text }) => text === plan.find('preps', seriesIdOf(id))?.text)?.id ?? seriesIdOf(id);
    const keptDay = (day: Day): Day | undefined => (hasDay(series, day) ? day : undefined);
    return [
      ...(isEarlier ? endBefore(plan, other, series.date) : removeItem(plan, other.id)),
      ...carryRecords(plan, { series: other, day: '', identity: series, prepIdOf }, keptDay, {}),
    ];
  });
}

function wasMadeThereToo(lost: LostEdit, plan: Plan): boolean {
  const cut = lostCutIn(lost);
  const timingOf = ({ rootId, date, start, durationMin, repeat }: Series): object => ({
    rootId,
    date,
    start,
    durationMin,
    repeat,
  });
  const isAlike = (other: Series): boolean =>
    cut !== undefined &&
    isSameValue(timingOf(other), timingOf(cut)) &&
    sharedChanges(other, cut).length === 0 &&
    lost.records.every(
      ({ record }) =>
        !('text' in record) ||
        record.itemId !== cut.id ||
        plan.prepsOf(other.id).some(({ text }) => text === record.text),
    );
  return cut !== undefined && plan.seriesFrom(cut.date).some(isAlike);
}

function changesFor(lost: LostEdit, { plan, allEntries, newId }: Here): Change[] {
  const stranded = strandedIn(lost);
  if (stranded) return carriedOver(stranded, plan) ?? asItemOfItsOwn(stranded, newId);
  const [first] = lost.records;
  if (!hasPlace(first, plan) || isGoneSince(lost, plan) || wasMadeThereToo(lost, plan)) return [];
  if (lost.kind !== 'returned') {
    // What was edited here is made anew, so that it returns even if it was also deleted by itself.
    const wanted = (each: LostRecord): LostRecord =>
      each !== first && each.fields.length > 0 ? { ...each, record: { ...each.record, updatedAt: 0 } } : each;
    const redone = lost.records.map((each) => redo(wanted(each), plan.find(each.collection, each.record.id)));
    return [...makingRoom(lost, plan), ...redone];
  }
  if (first.collection === 'occurrences') return removeItem(plan, first.record.id);
  const isTaken = (entry: Entry): boolean => [keyOf(entry), ownerKeyOf(entry)].includes(keyOf(first as Entry));
  return allEntries()
    .filter(isTaken)
    .map(({ collection, record }) => remove(collection, record.id));
}

/** The changes that make a lost edit again. None if it is so already, or has no place left in the plan. */
export function puttingBack(lost: LostEdit, here: Here): Change[] {
  return netChanges(changesFor(lost, here), here.plan);
}

/** An edit that can no longer be put back is still worth telling of. */
export function needsTelling(lost: LostEdit, here: Here): boolean {
  return lost.kind === 'stranded' || isGoneSince(lost, here.plan) || puttingBack(lost, here).length > 0;
}

/** The changes that take an edit along with its series, if they overwrite nothing and so need no asking. */
export function followingItsSeries(lost: LostEdit, plan: Plan): Change[] | null {
  const stranded = strandedIn(lost);
  const changes = stranded && carriedOver(stranded, plan);
  const overwrites = ({ record, shown }: Change): boolean => {
    const before = shown ? contentOf(shown) : {};
    const fields = differingFields(before, record ? contentOf(record) : {});
    return fields.some((field) => field !== 'itemId' && before[field] && before[field] !== 'planned');
  };
  return changes && !netChanges(changes, plan).some(overwrites) ? changes : null;
}
