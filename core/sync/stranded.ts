// A series that is split, ended or moved takes its occurrences' records along, but only those that its device has seen.
import { type Change, put, unchangedOccurrence } from '../model/change';
import { groupBy } from '../model/collections';
import { idOnDay, originalDayOf, rootIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import type { Series } from '../model/records';
import { daysOfSeries, detached, isSeries, occurrenceOn, prepsOfOccurrence } from '../series/occurrences';
import type { Day } from '../time/day';
import { lossOf } from './deletion';
import { type LostEdit, type LostRecord, redo } from './lost-edit';
import { isLive, type Pair, type Version } from './pair';

export const seriesIn = (version: Version | undefined): Series | undefined =>
  isLive(version) && 'repeat' in version && isSeries(version) ? version : undefined;

export function hasDay(version: Version | undefined, day: Day): boolean {
  const series = seriesIn(version);
  return series !== undefined && daysOfSeries(series).has(day);
}

/** The day of the occurrence that a record is for, if it is for one. */
export const dayOfRecord = (record: Version | undefined): Day | null =>
  !isLive(record) || 'minutes' in record ? null : originalDayOf('text' in record ? record.itemId : record.id);

/** A record's day, if its series had that day before and has it no more. */
export function droppedDayOf(record: Version | undefined, before: Version | undefined, after: Version): Day | null {
  const day = dayOfRecord(record);
  return day && hasDay(before, day) && !hasDay(after, day) ? day : null;
}

/** This device's edits of days that the server's version of the series has dropped, a day at a time. */
export function strandedEdits({ mine, theirs }: Pair, members: readonly Pair[]): LostEdit[] {
  if (!isLive(mine) || !isLive(theirs)) return [];
  const series: LostRecord = { collection: 'items', record: mine, fields: [] };
  // Prep that was taken along has another day there.
  const dayOf = (member: Pair): Day | null => droppedDayOf([member.theirs, member.mine].find(isLive), mine, theirs);
  return [...groupBy(members, dayOf)].flatMap(([day, pairs]) => {
    const lost = day && lossOf('stranded', pairs);
    return lost ? { ...lost, records: [series, ...lost.records] } : [];
  });
}

interface Stranded {
  series: Series;
  day: Day;
  records: LostRecord[];
}

export function strandedIn({ kind, records: [first, ...records] }: LostEdit): Stranded | undefined {
  const [series, day] = [seriesIn(first?.record), dayOfRecord(records[0]?.record)];
  return kind === 'stranded' && series && day ? { series, day, records } : undefined;
}

/** The same edits in whichever piece of the series has that day now. Null if there is none. */
export function carriedOver({ series, day, records }: Stranded, plan: Plan): Change[] | null {
  const [successor, rival] = plan
    .seriesFrom(day)
    .filter((other) => rootIdOf(other) === rootIdOf(series) && hasDay(other, day));
  if (!successor || rival) return null;
  const id = idOnDay(successor.id, day);
  return records.flatMap((lost) => {
    const { record } = lost;
    if (!('text' in record)) return redo(lost, plan.find('occurrences', id) ?? unchangedOccurrence(id));
    if (!originalDayOf(record.id)) return redo(lost, { ...(plan.find('preps', record.id) ?? record), itemId: id });
    const copy = plan.prepsOf(id).find(({ order }) => order === record.order);
    return copy ? redo(lost, copy) : [];
  });
}

/** The occurrence as it was here, as an item of its own. */
export function asItemOfItsOwn({ series, day, records }: Stranded, plan: Plan, newId: () => string): Change[] {
  const own = records.map(({ record }) => record).find((record) => 'changes' in record);
  if (own?.status === 'removed') return [];
  const item = detached(occurrenceOn(series, day, own), newId());
  const edited = records.flatMap(({ record }) => ('text' in record ? record : []));
  const untouched = prepsOfOccurrence(plan.prepsOf(series.id), day, []).filter(
    ({ id }) => !edited.some((prep) => prep.id === id),
  );
  const preps = [...untouched, ...edited].flatMap((prep) =>
    prep.isLeftOut ? [] : put('preps', { ...prep, id: newId(), updatedAt: 0, itemId: item.id }),
  );
  return [put('items', item), ...preps];
}
