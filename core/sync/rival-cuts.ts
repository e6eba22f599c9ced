// "This and following" ends a series and begins a new piece. Pieces from two devices need not fit together, so where
// their schedules clash, the later one wins whole: every piece of the series is then as that device had it.
import { groupBy } from '../model/collections';
import { contentOf, differingParts, partOf, withContent } from '../model/content';
import { labelOf, REST, REVIVAL, type Stamp } from '../model/edits';
import { type Entry, keyOf } from '../model/entry';
import { rootIdOf } from '../model/occurrence-ids';
import { ownerKeyOf } from '../model/owner';
import type { LiveRecord, Series } from '../model/records';
import { daysOfSeries } from '../series/occurrences';
import { BOOKKEEPING, lossOf, overruleDeletion } from './deletion';
import { amend, type Settled } from './later-pieces';
import { lostEdit, type LostEdit, type LostRecord } from './lost-edit';
import {
  editsSince,
  type FieldStamp,
  isDeleted,
  isLive,
  isMineLater,
  type Outcome,
  type Pair,
  type Version,
} from './pair';
import { dayOfRecord, droppedDayOf, hasDay, seriesIn } from './stranded';

type Side = 'mine' | 'theirs';

/** A piece on each side, and as it would be if it were settled by itself. */
interface Piece extends Pair {
  joined: Version | undefined;
}

interface Verdict {
  winner: Side;
  loser: Side;
  by: Stamp;
}

interface Ruling {
  outcomes: Outcome[];
  lost: LostEdit[];
}

export function rootOf({ mine, theirs }: Pick<Pair, Side>): string | undefined {
  const series = seriesIn(mine) ?? seriesIn(theirs);
  return series && rootIdOf(series);
}

/** What one side did, unseen by the other, to a piece's being there or to its times. */
function reschedulings(piece: Piece, side: Side): FieldStamp[] {
  const isOnBoth = isLive(piece.mine) && isLive(piece.theirs);
  return editsSince(piece[side], side === 'mine' ? piece.base.heldAt : piece.base.at).filter(
    ([field]) => partOf(field) === 'when' || (!isOnBoth && [REST, REVIVAL].includes(field)),
  );
}

function overlap(one: Version | undefined, other: Version | undefined): boolean {
  const [left, right] = [seriesIn(one), seriesIn(other)];
  const reaches = (from: Series, { date }: Series): boolean => date <= (daysOfSeries(from).end ?? date);
  return left !== undefined && right !== undefined && reaches(left, right) && reaches(right, left);
}

/** Both sides rescheduled it, or it would share days with a piece that neither side had it share them with. */
function clashes(piece: Piece, pieces: Piece[]): boolean {
  const isBack = [piece.mine, piece.theirs].some(isDeleted) && isLive(piece.joined);
  const [my, their] = (['mine', 'theirs'] as const).map((side) => lastAction([piece], side)?.stamp.madeAt);
  const runsInto = (other: Piece): boolean =>
    overlap(piece.joined, other.joined) && !overlap(piece.mine, other.mine) && !overlap(piece.theirs, other.theirs);
  return Boolean(my && their && my !== their && !isBack) || pieces.some(runsInto);
}

const lastAction = (pieces: Piece[], side: Side): { piece: Piece; stamp: Stamp } | undefined =>
  pieces
    .flatMap((piece) => reschedulings(piece, side).map(([, stamp]) => ({ piece, stamp })))
    .sort((left, right) => right.stamp.madeAt - left.stamp.madeAt)[0];

function verdictOn(pieces: Piece[]): Verdict | undefined {
  if (pieces.length < 2 || !pieces.some((piece) => clashes(piece, pieces))) return undefined;
  const [my, their] = [lastAction(pieces, 'mine'), lastAction(pieces, 'theirs')];
  return my && (!their || isMineLater(my.stamp, their.stamp, their.piece))
    ? { winner: 'mine', loser: 'theirs', by: my.stamp }
    : their && { winner: 'theirs', loser: 'mine', by: their.stamp };
}

/** A cut takes ticks, skipped days and prep along. They go back to whichever piece now has their day. */
function daysToReturn(piece: Series, members: Entry[], kept: Series[]): LostEdit[] {
  return [...groupBy(members, ({ record }) => dayOfRecord(record))].flatMap(([day, entries]) => {
    if (!day || !hasDay(piece, day) || !kept.some((other) => hasDay(other, day))) return [];
    const records = entries.flatMap(({ collection, record }): LostRecord[] =>
      isLive(record)
        ? [{ collection, record, fields: Object.keys(contentOf(record)).filter((field) => field !== 'itemId') }]
        : [],
    );
    return lostEdit('stranded', [{ collection: 'items', record: piece, fields: [] }, ...records]) ?? [];
  });
}

function withdraw(piece: Piece, series: Series, kept: Series[], { by }: Verdict, settled: Settled): Ruling {
  const members = settled.all().filter((entry) => entry.record !== series && ownerKeyOf(entry) === piece.key);
  const bury = (key: string, { id }: Version, stamp: Stamp, beaten: string[] = []): Outcome => ({
    ...amend(key, { id, updatedAt: 0, deletedAt: by.madeAt }, [[REST, stamp]], beaten, settled),
    lost: undefined,
  });
  const edits = editsSince(series, 0);
  const madeAt = Math.max(by.madeAt, ...edits.map(([, stamp]) => stamp.madeAt));
  const beaten = edits.map((edit) => labelOf(...edit));
  const own = lossOf('deleted', [piece.key, ...members.map(keyOf)].map(settled.pairAt));
  return {
    outcomes: [
      { ...bury(piece.key, series, { ...by, madeAt }, beaten), lost: own },
      ...members.map((entry) => bury(keyOf(entry), entry.record, BOOKKEEPING)),
    ],
    lost: daysToReturn(series, members, kept),
  };
}

function retime(piece: Piece, joined: LiveRecord, won: LiveRecord, verdict: Verdict, settled: Settled): Outcome[] {
  const differing = differingParts(contentOf(joined), contentOf(won)).flat();
  const fields = differing.filter((field) => partOf(field) === 'when');
  if (fields.length === 0) return [];
  const news = fields.map((field): FieldStamp => [field, verdict.by]);
  const beaten = reschedulings(piece, verdict.loser).map((edit) => labelOf(...edit));
  const outcome = amend(piece.key, withContent(joined, contentOf(won), fields), news, beaten, settled);
  const record = verdict.loser === 'mine' && isLive(piece.mine) && piece.mine;
  if (!record) return [outcome];
  const lostFields = [...(outcome.lost?.records[0].fields ?? []), ...fields];
  return [{ ...outcome, lost: lostEdit('changed', [{ collection: 'items', record, fields: lostFields }]) }];
}

/** The ticks and skipped days that the losing side cut off a piece. */
function daysCutOff(piece: Piece, won: Version, { winner, loser, by }: Verdict, settled: Settled): Outcome[] {
  return settled
    .membersOf(piece.key)
    .filter((member) => droppedDayOf(member[winner], won, piece[loser] ?? won))
    .flatMap((member) => overruleDeletion(member, [], by, { isTold: false }));
}

function ruleOn(pieces: Piece[], settled: Settled): Ruling[] {
  const verdict = verdictOn(pieces);
  if (!verdict) return [];
  const kept = pieces.flatMap((piece) => seriesIn(piece[verdict.winner]) ?? []);
  return pieces.flatMap((piece) => {
    const [won, series] = [piece[verdict.winner], seriesIn(piece.joined)];
    if (!isLive(won)) return series ? withdraw(piece, series, kept, verdict, settled) : [];
    if (isLive(piece[verdict.loser]) && isLive(piece.joined)) {
      const retimed = retime(piece, piece.joined, won, verdict, settled);
      return { outcomes: [...retimed, ...daysCutOff(piece, won, verdict, settled)], lost: [] };
    }
    // A piece that only made way for another was not deleted by anyone, so its return is no news.
    const madeWay = pieces.some((other) => overlap(won, other[verdict.loser]));
    const outcomes = overruleDeletion(piece, settled.membersOf(piece.key), verdict.by, { isTold: !madeWay });
    return { outcomes, lost: [] };
  });
}

/** What must be otherwise than each piece was settled by itself, for the series among these. */
export function rulingsOnSchedules(owners: Pair[], settled: Settled): Ruling[] {
  const roots = new Set(owners.flatMap((owner) => (owner.theirs && rootOf(owner)) ?? []));
  if (roots.size === 0) return [];
  const held = settled.all().flatMap((entry) => (seriesIn(entry.record) ? keyOf(entry) : []));
  const pieces = Array.from(new Set([...owners.map(({ key }) => key), ...held]), (key): Piece => {
    const pair = settled.pairAt(key);
    const theirs = pair.theirs ?? (settled.isOnlyHere(key) ? undefined : pair.mine);
    return { ...pair, theirs, joined: settled.outcomeAt(key)?.entry.record ?? pair.mine };
  });
  return [...groupBy(pieces, rootOf)].flatMap(([root, all]) => (root && roots.has(root) ? ruleOn(all, settled) : []));
}
