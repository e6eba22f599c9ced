import { type Change, netChanges, remove } from '../model/change';
import { contentOf, differingFields } from '../model/content';
import { isSameValue } from '../model/changed-fields';
import { type Entry, keyOf, splitKey } from '../model/entry';
import { rootIdOf, seriesIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { Plan } from '../model/plan';
import type { Prep, Series } from '../model/records';
import { endBefore, removeItem } from '../series/edit-item';
import { carryRecords } from '../series/edit-series';
import type { Day } from '../time/day';
import { sharedChanges } from './later-pieces';
import { type LostEdit, type LostRecord, redo } from './lost-edit';
import { lostCutIn, lostPiecesIn } from './lost-schedule';
import { asItemOfItsOwn, carriedOver, dayOfRecord, hasDay, strandedIn } from './stranded';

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

const lostPrepOf = ({ id }: Series, { records }: LostEdit): Prep[] =>
  records.flatMap(({ record }) => ('text' in record && record.itemId === id ? record : []));

/** A schedule that is put back takes its days, with their ticks and prep, from the series' other pieces. */
function makingRoom(lost: LostEdit, plan: Plan): Change[] {
  const pieces = lostPiecesIn(lost);
  const [first] = pieces;
  if (!first) return [];
  const { from = first.date } = lost;
  const handOver = (other: Series, piece: Series): Change[] => {
    const preps = [...plan.prepsOf(piece.id), ...lostPrepOf(piece, lost)];
    const prepIdOf = (id: string): string =>
      preps.find(({ text }) => text === plan.find('preps', seriesIdOf(id))?.text)?.id ?? seriesIdOf(id);
    const keptDay = (day: Day): Day | undefined => (hasDay(piece, day) ? day : undefined);
    return carryRecords(plan, { series: other, day: '', identity: piece, prepIdOf }, keptDay, {});
  };
  const giveWay = (other: Series): Change[] => {
    if (pieces.some(({ id }) => id === other.id)) return [];
    if (other.date >= from) return removeItem(plan, other.id);
    return lost.kind === 'deleted' ? endBefore(plan, other, from) : [];
  };
  const others = plan.seriesFrom(from).filter((other) => rootIdOf(other) === rootIdOf(first));
  return [
    ...others.flatMap(giveWay),
    ...others.flatMap((other) => pieces.flatMap((piece) => (piece.id === other.id ? [] : handOver(other, piece)))),
  ];
}

function wasMadeThereToo(lost: LostEdit, plan: Plan): boolean {
  const timingOf = ({ rootId, date, start, durationMin, repeat }: Series) => [rootId, date, start, durationMin, repeat];
  const isAlike = (cut: Series, other: Series): boolean =>
    isSameValue(timingOf(other), timingOf(cut)) &&
    sharedChanges(other, cut).length === 0 &&
    lostPrepOf(cut, lost).every((prep) => plan.prepsOf(other.id).some(({ text }) => text === prep.text));
  const isThere = (cut: Series): boolean => plan.seriesFrom(cut.date).some((other) => isAlike(cut, other));
  return lostCutIn(lost) !== undefined && lostPiecesIn(lost).every(isThere);
}

function changesFor(lost: LostEdit, { plan, allEntries, newId }: Here): Change[] {
  const stranded = strandedIn(lost);
  if (stranded) return carriedOver(stranded, plan) ?? asItemOfItsOwn(stranded, plan, newId);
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
