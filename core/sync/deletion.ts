import { editsOf, labelOf, REST, REVIVAL, type Stamp } from '../model/edits';
import type { LiveRecord, Tombstone } from '../model/records';
import { wasDeletedAlone } from '../model/stamp-all';
import { join } from './join';
import { lostEdit, type LostEdit } from './lost-edit';
import {
  adopt,
  alsoMadeHere,
  editsSince,
  type FieldStamp,
  isDeleted,
  isLive,
  isMineLater,
  type Outcome,
  type Pair,
  supersede,
  type Version,
} from './pair';

export const BOOKKEEPING: Stamp = { version: 0, madeAt: 0 };

const stampOf = (deletion: Tombstone): Stamp => editsOf(deletion).stamps[REST];
const labelsOf = (edits: FieldStamp[]): string[] => edits.map((edit) => labelOf(...edit));

/** This device's edits that the maker of the server's version had not seen. A sent one is left over, or noted as beaten. */
function unseenByThem({ mine, theirs, base }: Pair): FieldStamp[] {
  const wasMissed = (edit: FieldStamp): boolean =>
    !isDeleted(theirs) || editsOf(theirs).overruled.includes(labelOf(...edit));
  return (isLive(mine) ? editsSince(mine, 0) : []).filter(
    (edit) => edit[1].version > base.heldAt || (base.own.includes(edit[0]) && wasMissed(edit)),
  );
}

const unseenByMe = ({ theirs, base }: Pair): FieldStamp[] => (isLive(theirs) ? editsSince(theirs, base.at) : []);

/** The live records among these as this device has them, if it made an edit to one that was not seen. */
export function lossOf(kind: LostEdit['kind'], pairs: readonly Pair[]): LostEdit | undefined {
  const records = pairs.flatMap((pair) => {
    const fields = unseenByThem(pair).map(([field]) => field);
    const isUnwanted = pair !== pairs[0] && fields.length === 0 && wasDeletedAlone(pair.theirs, pairs[0]?.theirs);
    return isLive(pair.mine) && !(kind === 'deleted' && isUnwanted)
      ? { collection: pair.collection, record: pair.mine, fields }
      : [];
  });
  return lostEdit(kind, records);
}

/** Deletes a record with its owner. One that the deleting user never saw goes as bookkeeping. */
function bury(pair: Pair, { deletedAt }: Tombstone): Outcome[] {
  const { mine, theirs, base } = pair;
  const own = isLive(mine) ? [] : editsSince(mine, base.heldAt);
  if (isDeleted(theirs)) {
    const news = own.flatMap((edit) => alsoMadeHere(edit, stampOf(theirs), pair));
    const kept = wasDeletedAlone(theirs) ? theirs : (mine ?? theirs);
    return [news.length > 0 ? supersede(pair, kept, news, []) : adopt(pair, theirs)];
  }
  const live = [theirs, mine].find(isLive);
  if (!live) return [];
  const unseen = isDeleted(mine) && mine.updatedAt > base.heldAt ? unseenByMe(pair) : editsSince(theirs, 0);
  const news: FieldStamp[] = [[REST, BOOKKEEPING], ...own];
  return [supersede(pair, { id: live.id, updatedAt: 0, deletedAt }, news, labelsOf(unseen))];
}

/** Takes back a deletion from each of the records that it took, with the content from whichever side has it. */
function spare(pair: Pair, deletion: Tombstone, revival: Stamp, beaten: string[] = []): Outcome[] {
  const { mine, theirs, base } = pair;
  const isTaken = (version: Version | undefined): boolean => version?.deletedAt === deletion.deletedAt;
  if (isTaken(mine) && isLive(theirs)) return [adopt(pair, theirs)];
  if (!isTaken(theirs) || !isLive(mine)) return settle(pair, [], true);
  return [supersede(pair, mine, [[REVIVAL, revival], ...editsSince(mine, base.heldAt)], beaten)];
}

function withLoss([first, ...others]: Outcome[], lost: LostEdit | undefined): Outcome[] {
  return first ? [{ ...first, lost }, ...others] : [];
}

/** Takes back a deletion on either side, however late it was. */
export function overruleDeletion(owner: Pair, members: Pair[], by: Stamp, { isTold }: { isTold: boolean }): Outcome[] {
  const { collection, mine, theirs } = owner;
  const deletion = [theirs, mine].find(isDeleted);
  if (!deletion) return [];
  const spared = [
    ...spare(owner, deletion, by, isTold ? [labelOf(REST, stampOf(deletion))] : []),
    ...members.flatMap((pair) => spare(pair, deletion, BOOKKEEPING)),
  ];
  const told = isTold && isLive(theirs) ? [{ collection, record: theirs, fields: [REST] }] : [];
  return withLoss(spared, lostEdit('returned', told));
}

function meetTheirDeletion(owner: Pair, members: Pair[], deletion: Tombstone, isVoid: boolean): Outcome[] {
  const all = [owner, ...members];
  const deleted = stampOf(deletion);
  const later = all
    .flatMap(unseenByThem)
    .map(([, stamp]) => stamp)
    .filter((stamp) => isMineLater(stamp, deleted, owner))
    .sort((left, right) => right.madeAt - left.madeAt)[0];
  const wasUndoneHere = deleted.version <= owner.base.at;
  if (!later && !wasUndoneHere && !isVoid) {
    const buried = all.flatMap((pair) => bury(pair, deletion));
    return withLoss(buried, lossOf('deleted', all));
  }
  return [
    ...spare(owner, deletion, later ?? deleted, wasUndoneHere ? [] : [labelOf(REST, deleted)]),
    ...members.flatMap((pair) => spare(pair, deletion, BOOKKEEPING)),
  ];
}

function meetMyDeletion(
  owner: Pair & { theirs: LiveRecord },
  members: Pair[],
  deletion: Tombstone,
  isVoid: boolean,
): Outcome[] {
  const all = [owner, ...members];
  const { collection, theirs, base } = owner;
  const deleted = stampOf(deletion);
  const isUnsent = deleted.version > base.heldAt;
  const isLatest = all.every((pair) => unseenByMe(pair).every(([, stamp]) => isMineLater(deleted, stamp, pair)));
  // 1.0 cleared out old captures by itself, whether or not an item still needed its message.
  const wasClearedOut = collection === 'captures' && base.mayBeStripped;
  if (isUnsent && isLatest && !isVoid && !wasClearedOut) return all.flatMap((pair) => bury(pair, deletion));
  const wasBeaten = base.own.includes(REST) && editsOf(theirs).overruled.includes(labelOf(REST, deleted));
  const fields = deleted.madeAt > 0 && (isUnsent || wasBeaten) ? [REST] : [];
  const spared = all.flatMap((pair) => spare(pair, deletion, pair === owner ? deleted : BOOKKEEPING));
  return withLoss(spared, lostEdit('returned', [{ collection, record: theirs, fields }]));
}

/**
 * Settles a record together with those that are deleted with it. A deletion conflicts with an edit of any of them, and
 * the later wins: they all go, or all come back. Under an owner that lives, no deletion by bookkeeping stands.
 */
export function settle(owner: Pair, members: Pair[], isMember = false): Outcome[] {
  const { mine, theirs } = owner;
  const deletion = [theirs, mine].find(isDeleted);
  if (!deletion) {
    const own = isLive(theirs) ? [isLive(mine) ? join({ ...owner, mine, theirs }) : adopt(owner, theirs)] : [];
    return [...own, ...members.flatMap((pair) => settle(pair, [], true))];
  }
  const isVoid = isMember && stampOf(deletion).madeAt === 0;
  if (isLive(mine)) return meetTheirDeletion(owner, members, deletion, isVoid);
  if (isLive(theirs)) return meetMyDeletion({ ...owner, theirs }, members, deletion, isVoid);
  return [owner, ...members].flatMap((pair) => bury(pair, deletion));
}
