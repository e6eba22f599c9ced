import { type Content, contentOf, differingParts, withContent } from '../model/content';
import { editsOf, labelOf, latestOf, REST, REVIVAL } from '../model/edits';
import type { LiveRecord } from '../model/records';
import { regainedContent, stampsToJoin } from './format-1';
import { NO_MARK } from './ledger';
import { lostEdit } from './lost-edit';
import {
  adopt,
  alsoMadeHere,
  editsSince,
  type FieldStamp,
  isMineLater,
  type Outcome,
  type Pair,
  supersede,
} from './pair';

/** Leaving out an occurrence's prep task is like deleting it: that conflicts with any other edit. */
function partsInDispute(mine: Content, theirs: Content): string[][] {
  return mine.isLeftOut === theirs.isLeftOut ? differingParts(mine, theirs) : [Object.keys({ ...mine, ...theirs })];
}

/** Joins two live versions part by part. Where both changed a part, the later edit wins. */
export function join(pair: Pair<LiveRecord>): Outcome {
  const { collection, mine, theirs, base } = pair;
  const isFirstMeeting = base === NO_MARK;
  const [myStamps, theirStamps] = [stampsToJoin(mine, isFirstMeeting), stampsToJoin(theirs, isFirstMeeting)];
  const [myEdits, theirEdits] = [editsOf(mine), editsOf(theirs)];
  const wasRevivedHere = (myStamps[REVIVAL]?.version ?? 0) > base.heldAt;
  const content = regainedContent(mine, theirs, base.mayBeStripped ? Infinity : base.at);
  const disputed = partsInDispute(content, contentOf(theirs));
  const won = editsSince(mine, base.heldAt)
    .filter(([field]) => field !== REST && !disputed.flat().includes(field))
    .flatMap((edit) => alsoMadeHere(edit, latestOf([edit[0]], theirStamps), pair));
  const beaten: string[] = [];
  const lost: string[] = [];

  for (const part of disputed) {
    const [my, their] = [latestOf(part, myStamps), latestOf(part, theirStamps)];
    const isStampedHere = part.some((field) => myEdits.stamps[field]);
    // Format 1 marked the server's version as seen even when it kept its own.
    const isUnseen = their.version > base.at || (base.mayBeStripped && !isStampedHere && their !== theirStamps[REST]);
    const isConflict = my.version > base.heldAt && isUnseen;
    const isNewer = my.version === their.version ? wasRevivedHere : my.version > their.version;
    if (isConflict ? isMineLater(my, their, pair) : isNewer) {
      won.push(...part.map((field): FieldStamp => [field, my]));
      if (isConflict) beaten.push(labelOf(part.find((field) => theirStamps[field] === their) ?? REST, their));
    } else {
      const wasBeaten = (field: string): boolean =>
        base.own.includes(field) && theirEdits.overruled.includes(labelOf(field, my));
      if (my.madeAt > 0 && (isConflict || (isStampedHere ? part : [REST]).some(wasBeaten))) lost.push(...part);
    }
  }

  const joined = withContent(
    theirs,
    content,
    won.map(([field]) => field).filter((field) => field !== REVIVAL),
  );
  return {
    ...(won.length > 0 ? supersede(pair, joined, won, beaten) : adopt(pair, theirs)),
    lost: lostEdit('changed', [{ collection, record: withContent(mine, content, lost), fields: lost }]),
  };
}
