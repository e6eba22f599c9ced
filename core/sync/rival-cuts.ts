// "This and following" ends a series and begins a new piece. Where another device has rescheduled or deleted the series
// meanwhile, the later action wins whole: the loser's new piece goes too, or its days would be there twice.
import { groupBy } from '../model/collections';
import { contentOf, partOf } from '../model/content';
import { labelOf, REST, type Stamp } from '../model/edits';
import { type Entry, keyOf } from '../model/entry';
import { rootIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { Series } from '../model/records';
import type { Instant } from '../time/zone';
import { BOOKKEEPING, lossOf } from './deletion';
import { amend, type Settled } from './later-pieces';
import { lostEdit, type LostEdit, type LostRecord } from './lost-edit';
import { editsSince, isDeleted, isLive, isMineLater, type Outcome, type Pair, type Version } from './pair';
import { dayOfRecord, hasDay, seriesIn } from './stranded';

type Side = 'mine' | 'theirs';

const rescheduling = (version: Version | undefined, since: Instant): Stamp | undefined =>
  editsSince(version, since)
    .filter(([field]) => isDeleted(version) || partOf(field) === 'when')
    .map(([, stamp]) => stamp)
    .sort((left, right) => right.version - left.version)[0];

/** The side that lost, and the action that beat it. An edit that brings a deleted series back has no rival. */
function verdictOn(owner: Pair, settled: Settled): { loser: Side; by: Stamp } | undefined {
  const { key, mine, theirs, base } = owner;
  const [my, their] = [rescheduling(mine, base.heldAt), rescheduling(theirs, base.at)];
  const isBack = [mine, theirs].some(isDeleted) && isLive(settled.outcomeAt(key)?.entry.record);
  if (!my || !their || my.madeAt === their.madeAt || isBack) return undefined;
  return isMineLater(my, their, owner) ? { loser: 'theirs', by: my } : { loser: 'mine', by: their };
}

/** A cut takes ticks, skipped days and prep along. They go back to whichever piece now has their day. */
function daysToReturn(piece: Series, members: Entry[], kept: Series[]): LostEdit[] {
  return [...groupBy(members, ({ record }) => dayOfRecord(record))].flatMap(([day, entries]) => {
    if (!day || !kept.some((other) => hasDay(other, day))) return [];
    const records = entries.flatMap(({ collection, record }): LostRecord[] =>
      isLive(record)
        ? [{ collection, record, fields: Object.keys(contentOf(record)).filter((field) => field !== 'itemId') }]
        : [],
    );
    return lostEdit('stranded', [{ collection: 'items', record: piece, fields: [] }, ...records]) ?? [];
  });
}

export function withdrawnCuts(owner: Pair, settled: Settled): { outcomes: Outcome[]; lost: LostEdit[] }[] {
  const series = seriesIn(owner.mine) ?? seriesIn(owner.theirs);
  const verdict = series && verdictOn(owner, settled);
  if (!verdict) return [];
  const all = settled.all();
  const pairOf = (record: Series): Pair => settled.pairAt(keyOf({ collection: 'items', record }));
  const sideOf = (piece: Series): Side | 'both' => {
    const { key, mine } = pairOf(piece);
    return !mine ? 'theirs' : settled.isOnlyHere(key) ? 'mine' : 'both';
  };
  const pieces = all
    .flatMap(({ record }) => seriesIn(record) ?? [])
    .filter((piece) => rootIdOf(piece) === rootIdOf(series));
  const later = pieces.filter(({ id, date }) => id !== series.id && date > series.date);
  // What comes after a piece that both sides know was cut from that one.
  const losers = later.filter(
    (piece) =>
      sideOf(piece) === verdict.loser && !later.some((other) => other.date < piece.date && sideOf(other) === 'both'),
  );
  const kept = pieces.filter((piece) => !losers.includes(piece));
  return losers.map((piece) => {
    const pair = pairOf(piece);
    const members = all.filter((entry) => entry.record !== piece && ownerKeyOf(entry) === pair.key);
    const bury = (key: string, { id }: Version, stamp: Stamp, beaten: string[] = []): Outcome =>
      amend(key, { id, updatedAt: 0, deletedAt: verdict.by.madeAt }, [[REST, stamp]], beaten, settled);
    const edits = editsSince(piece, 0);
    const madeAt = Math.max(verdict.by.madeAt, ...edits.map(([, stamp]) => stamp.madeAt));
    const own = lossOf('deleted', [pair, ...members.map((entry) => settled.pairAt(keyOf(entry)))]);
    return {
      outcomes: [
        bury(
          pair.key,
          piece,
          { ...verdict.by, madeAt },
          edits.map((edit) => labelOf(...edit)),
        ),
        ...members.map((entry) => bury(keyOf(entry), entry.record, BOOKKEEPING)),
      ],
      lost: [...(own ? [own] : []), ...daysToReturn(piece, members, kept)],
    };
  });
}

/** The piece that a lost "this and following" began. */
export function lostCutIn({ kind, records: [{ record, fields }] }: LostEdit): Series | undefined {
  const piece = seriesIn(record);
  return kind === 'deleted' && piece?.rootId && fields.includes(REST) ? piece : undefined;
}

/** A lost cut is told of first, and once: the end that it gave its series comes back with its piece. */
export function withoutEndsOfCuts(lost: readonly LostEdit[]): LostEdit[] {
  const roots = lost.map((each) => lostCutIn(each)?.rootId);
  const isEnd = ({ kind, records: [{ record, fields }] }: LostEdit): boolean =>
    kind === 'changed' &&
    fields.every((field) => partOf(field) === 'when') &&
    'repeat' in record &&
    roots.includes(rootIdOf(record));
  return [...lost.filter(lostCutIn), ...lost.filter((each) => !lostCutIn(each) && !isEnd(each))];
}
