// A schedule loses whole, so it is offered back whole: one piece without the next would end the series early.
import { groupBy } from '../model/collections';
import { contentOf, differingFields, partOf } from '../model/content';
import { REST } from '../model/edits';
import { type Entry, entryKey, keyOf } from '../model/entry';
import { rootIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { Series } from '../model/records';
import { daysOfSeries } from '../series/occurrences';
import { compareDays, type Day, shiftDay } from '../time/day';
import type { Settled } from './later-pieces';
import type { LostEdit, LostRecord } from './lost-edit';
import { isDeleted, isLive, ownFieldsOf } from './pair';
import { dayOfRecord, seriesIn } from './stranded';

/** The pieces of a series that was lost, or whose times were. The earliest is first. */
export function lostPiecesIn({ kind, records }: LostEdit): Series[] {
  const isSchedule = kind === 'deleted' || (kind === 'changed' && records[0].fields.includes('repeat'));
  return isSchedule ? records.flatMap(({ record }) => seriesIn(record) ?? []) : [];
}

/** The piece that a lost "this and following" began. */
export function lostCutIn({ kind, records: [{ record, fields }] }: LostEdit): Series | undefined {
  const piece = seriesIn(record);
  return kind === 'deleted' && piece?.rootId && fields.includes(REST) ? piece : undefined;
}

/** Whether this device had changed no more of a piece than its rule, as a cut does to end it. */
function isOnlyEnd({ kind, records: [{ record, fields }] }: LostEdit, settled: Settled): boolean {
  const key = entryKey('items', record.id);
  const [own, now] = [ownFieldsOf(record, settled.pairAt(key).base), settled.outcomeAt(key)?.entry.record];
  if (kind !== 'changed' || !isLive(now) || fields.some((field) => partOf(field) !== 'when')) return false;
  return differingFields(contentOf(record), contentOf(now)).every(
    (field) => field === 'repeat' || !own.includes(field),
  );
}

/** The day that would have come next in the piece before, unless this one begins sooner. */
function cutAt({ date }: Series, pieces: Series[]): Day {
  const before = pieces.findLast((piece) => piece.date < date);
  const days = before && daysOfSeries(before);
  return (days?.end && days.rhythmBetween(shiftDay(days.end, 1), date)[0]) || date;
}

/** These pieces, with whatever has just been deleted along with them. */
function recordsOf(pieces: Series[], held: Entry[], settled: Settled): LostRecord[] {
  const isTaken = (key: string): boolean => isDeleted(settled.outcomeAt(key)?.entry.record);
  const keys = pieces.map(({ id }) => entryKey('items', id));
  return held.flatMap((entry) => {
    const [{ collection, record }, key, ownerKey] = [entry, keyOf(entry), ownerKeyOf(entry)];
    const isWanted = keys.includes(ownerKey) && (key === ownerKey || isTaken(ownerKey));
    return isWanted && isLive(record) ? { collection, record, fields: [] } : [];
  });
}

/** A piece gets its times back, and one day's own prep its day, though they may live on elsewhere. */
function withItsPlace(lost: LostRecord): LostRecord {
  const { record, fields } = lost;
  if (seriesIn(record)) return { ...lost, fields: [...fields, 'repeat'] };
  return 'text' in record && dayOfRecord(record) ? { ...lost, fields: [...fields, 'itemId'] } : lost;
}

/** Makes one loss of all that a series' schedule lost, with its later pieces as they were `held`. It is told first. */
export function withWholeSchedules(lost: readonly LostEdit[], held: () => Entry[], settled: Settled): LostEdit[] {
  const ofPieces = lost.flatMap((loss) => lostPiecesIn(loss).map((piece) => ({ loss, piece })));
  ofPieces.sort((left, right) => compareDays(left.piece.date, right.piece.date));
  const schedules = [...groupBy(ofPieces, ({ piece }) => rootIdOf(piece)).values()].flatMap((all): LostEdit[] => {
    // The end that a cut gave the piece before it comes back with the cut.
    const hasCut = all.some(({ loss }) => lostCutIn(loss));
    const losses = all.filter(({ loss }) => !hasCut || !isOnlyEnd(loss, settled));
    const [earliest] = losses;
    if (!earliest) return [];
    const own = losses.flatMap(({ loss }) => loss.records);
    const pieces = held()
      .flatMap(({ record }) => seriesIn(record) ?? [])
      .filter((piece) => rootIdOf(piece) === rootIdOf(earliest.piece))
      .sort((left, right) => compareDays(left.date, right.date));
    const onward = pieces.filter(({ date }) => date >= earliest.piece.date);
    const rest = recordsOf(onward, held(), settled).filter(
      ({ record }) => !own.some((each) => each.record.id === record.id),
    );
    const [first, ...others] = [...own, ...rest].map(withItsPlace);
    return first ? [{ ...earliest.loss, records: [first, ...others], from: cutAt(earliest.piece, pieces) }] : [];
  });
  return [...schedules, ...lost.filter((loss) => lostPiecesIn(loss).length === 0)];
}
