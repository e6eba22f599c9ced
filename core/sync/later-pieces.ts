// An edit of a series is meant for all its later pieces too, but reaches only those that its device has seen.
import { groupBy, memoise } from '../model/collections';
import { contentOf, differingFields, withContent } from '../model/content';
import { editsOf, labelOf, REST, type Stamp } from '../model/edits';
import { type Entry, entryKey, keyOf } from '../model/entry';
import { hashOf } from '../model/hash';
import { rootIdOf } from '../model/occurrence-ids';
import type { Prep, Series } from '../model/records';
import { lostEdit } from './lost-edit';
import { type FieldStamp, isLive, type Outcome, ownFieldsOf, type Pair, supersede, type Version } from './pair';
import { seriesIn } from './stranded';

const SHARED_FIELDS = ['title', 'kind', 'place', 'notes', 'link', 'reminderOffsetMin', 'targetCalendarId'];

/** The plan as it is once the arrivals are settled. */
export interface Settled {
  pairAt(key: string): Pair;
  outcomeAt(key: string): Outcome | undefined;
  /** The arrivals that would be deleted with it. */
  membersOf(key: string): Pair[];
  /** Never sent. */
  isOnlyHere(key: string): boolean;
  all(): Entry[];
}

const prepIn = (version: Version | undefined): Prep | undefined =>
  isLive(version) && 'text' in version ? version : undefined;

const stampOf = (version: Version, field: string): Stamp => {
  const { stamps } = editsOf(version);
  return stamps[field] ?? stamps[REST];
};

export const sharedChanges = (from: Series, to: Series): string[] =>
  differingFields(contentOf(from), contentOf(to)).filter((field) => SHARED_FIELDS.includes(field));

/** A further edit of a settled record, which keeps the time of the edit that it carries on. */
export function amend(key: string, version: Version, news: FieldStamp[], beaten: string[], settled: Settled): Outcome {
  const [pair, outcome] = [settled.pairAt(key), settled.outcomeAt(key)];
  const mine = outcome?.entry.record ?? pair.mine;
  return { ...outcome, entry: supersede({ ...pair, mine, theirs: undefined }, version, news, beaten).entry };
}

/** Where the piece has a value of its own, the later edit wins, and the loser is told. */
function carryFields(earlier: Pair, joined: Series, piece: Series, settled: Settled): Outcome[] {
  const key = entryKey('items', piece.id);
  const { mine, base } = settled.pairAt(key);
  const held = seriesIn(mine);
  const known = seriesIn(held ? earlier.mine : earlier.theirs) ?? joined;
  const isItsOwn = (field: string): boolean => sharedChanges(known, piece).includes(field);
  const fields = sharedChanges(known, joined).filter(
    (field) =>
      sharedChanges(piece, joined).includes(field) &&
      !sharedChanges(held ?? piece, piece).includes(field) &&
      (!isItsOwn(field) || stampOf(joined, field).madeAt > stampOf(piece, field).madeAt),
  );
  if (fields.length === 0) return [];

  const { stamps } = editsOf(piece);
  const replaced = fields.filter(isItsOwn);
  const outcome = amend(
    key,
    withContent(piece, contentOf(joined), fields),
    fields.map((field) => [field, stampOf(joined, field)]),
    replaced.map((field) => labelOf(stamps[field] ? field : REST, stampOf(piece, field))),
    settled,
  );
  const own = replaced.filter((field) => ownFieldsOf(held, base).includes(stamps[field] ? field : REST));
  return [{ ...outcome, lost: lostEdit('changed', [{ collection: 'items', record: piece, fields: own }]) }];
}

/** A piece has its own copies of the prep, which are known by their words. Only the device that cut it mends them. */
function carryPrep({ key, mine }: Pair, piece: Series, copies: Prep[], settled: Settled): Outcome[] {
  const next = settled.outcomeAt(key)?.entry.record;
  const [was, is] = [prepIn(mine), prepIn(next)];
  if (!next || was?.text === is?.text || copies.some(({ text }) => text === is?.text)) return [];
  const added = is && !was && { ...is, id: `${piece.id.slice(0, 40)}-${hashOf(is.id) >>> 0}`, itemId: piece.id };
  const copy = added || copies.find(({ text }) => text === was?.text);
  if (!copy) return [];
  const version = is ? { ...copy, text: is.text } : { ...next, id: copy.id };
  return [
    amend(entryKey('preps', copy.id), version, [[is && was ? 'text' : REST, stampOf(next, 'text')]], [], settled),
  ];
}

export function carriedToLaterPieces(families: { owner: Pair; members: Pair[] }[], settled: Settled): Outcome[] {
  const records = memoise(() => {
    const all = settled.all().map(({ record }) => record);
    return {
      pieces: groupBy(
        all.flatMap((record) => seriesIn(record) ?? []),
        rootIdOf,
      ),
      preps: groupBy(
        all.flatMap((record) => prepIn(record) ?? []),
        ({ itemId }) => itemId,
      ),
    };
  });
  return families.flatMap(({ owner, members }) => {
    const joined = seriesIn(settled.outcomeAt(owner.key)?.entry.record ?? owner.mine);
    if (!joined || !seriesIn(owner.mine)) return [];
    const preps = members.filter(({ mine, theirs }) => (prepIn(theirs) ?? prepIn(mine))?.itemId === joined.id);
    if (!owner.theirs && preps.length === 0) return [];
    const later =
      records(null)
        .pieces.get(rootIdOf(joined))
        ?.filter(({ date }) => date > joined.date) ?? [];
    return later.flatMap((piece) => {
      const { mine, base } = settled.pairAt(keyOf({ collection: 'items', record: piece }));
      const copies = records(null).preps.get(piece.id) ?? [];
      const wasCutHere = ownFieldsOf(mine, base).includes(REST);
      return [
        ...carryFields(owner, joined, piece, settled),
        ...(wasCutHere ? preps.flatMap((prep) => carryPrep(prep, piece, copies, settled)) : []),
      ];
    });
  });
}
