import { contentOf, differingFields } from '../model/content';
import { type Edits, editsOf, REST, type Stamp, withEdits } from '../model/edits';
import { type Entry, outranks } from '../model/entry';
import type { Collection, LiveRecord, Tombstone } from '../model/records';
import { MINUTE_MS } from '../time/clock';
import type { Instant } from '../time/zone';
import { type Mark, NO_MARK } from './ledger';
import type { LostEdit } from './lost-edit';

export type Version = Entry['record'];

/** One record as this device has it and as the server has it. */
export interface Pair<V = Version | undefined> {
  key: string;
  collection: Collection;
  mine: V;
  theirs: V;
  /** The last version that the two had in common. */
  base: Mark;
  /** When theirs reached the server, by the server's clock. */
  arrivedAt: Instant;
  now: Instant;
}

export type FieldStamp = [field: string, stamp: Stamp];

/** What a pair comes to: the version for this device to hold, and what it then knows of the server's. */
export interface Outcome {
  entry: Entry;
  mark?: Mark;
  lost?: LostEdit;
}

/** More than a step of bookkeeping, and less than an edit. */
const JOIN_STEP_MS = 2;

export const isLive = (version: Version | undefined): version is LiveRecord => version?.deletedAt === null;
export const isDeleted = (version: Version | undefined): version is Tombstone => typeof version?.deletedAt === 'number';

/** With no mark, the two have in common only what the record was made as. Each device makes its own settings. */
export function baseOf(mark: Mark | undefined, mine: Version | undefined, theirs: Version | undefined): Mark {
  if (mark || !isLive(mine) || !theirs || 'cloudConsent' in mine) return mark ?? NO_MARK;
  const { version } = editsOf(mine).stamps[REST];
  return { at: version, heldAt: version, own: [REST] };
}

/** The user's edits in a version that came after another. Bookkeeping is none. */
export function editsSince(version: Version | undefined, since: Instant): FieldStamp[] {
  const stamps = version ? Object.entries(editsOf(version).stamps) : [];
  return stamps.filter(([, stamp]) => stamp.version > since && stamp.madeAt > 0);
}

/** The fields of a version here that this device set, sent or not. */
export function ownFieldsOf(mine: Version | undefined, base: Mark): string[] {
  return [...new Set([...base.own, ...editsSince(mine, base.heldAt).map(([field]) => field)])];
}

/**
 * A clock that was fast is caught out: their edit was made before it arrived, and one here that is dated in the future
 * counts as the oldest.
 */
export function isMineLater(mine: Stamp, theirs: Stamp, { arrivedAt, now }: Pair): boolean {
  if (mine.madeAt === theirs.madeAt) return false;
  return (mine.madeAt > now + MINUTE_MS ? 1 : mine.madeAt) > Math.min(theirs.madeAt, arrivedAt);
}

/**
 * The same edit, made on both sides. It is sent all the same, under the later of the two times, so that whoever reverses
 * theirs is known to have reversed this one too.
 */
export function alsoMadeHere([field, mine]: FieldStamp, theirs: Stamp, pair: Pair): FieldStamp[] {
  if (mine.version === theirs.version && mine.madeAt === theirs.madeAt) return [];
  const isLater = isMineLater(mine, theirs, pair);
  return [[field, isLater ? mine : { ...mine, madeAt: Math.min(theirs.madeAt, Math.round(pair.arrivedAt)) }]];
}

function stillOwn({ mine, base }: Pair, next: Version): string[] {
  const own = isLive(mine) === isLive(next) ? ownFieldsOf(mine, base) : [];
  const changed =
    own.length > 0 && isLive(mine) && isLive(next) ? differingFields(contentOf(mine), contentOf(next)) : [];
  return own.filter((field) => !changed.includes(field));
}

/** Takes the server's version, and leaves nothing to send. Storage keeps the newest, so it may have to be redated. */
export function adopt(pair: Pair, theirs: Version): Outcome {
  const { collection, mine } = pair;
  const isBehind = mine !== undefined && outranks(mine, theirs);
  const record = isBehind
    ? withEdits({ ...theirs, updatedAt: mine.updatedAt + JOIN_STEP_MS }, editsOf(theirs))
    : theirs;
  const mark = { at: theirs.updatedAt, heldAt: record.updatedAt, own: stillOwn(pair, theirs) };
  return { entry: { collection, record } as Entry, mark };
}

/** Makes a version to send that is newer than both. Its `news` keep their times, and the `beaten` are noted. */
export function supersede(pair: Pair, version: Version, news: FieldStamp[], beaten: string[]): Outcome {
  const { collection, mine, theirs } = pair;
  const updatedAt = Math.max(mine?.updatedAt ?? 0, theirs?.updatedAt ?? 0) + JOIN_STEP_MS;
  const edits: Edits = {
    stamps: editsOf(version).stamps,
    overruled: [...[mine, theirs].flatMap((each) => (each ? editsOf(each).overruled : [])), ...beaten],
  };
  for (const [field, { madeAt }] of news) edits.stamps[field] = { version: updatedAt, madeAt };
  return {
    entry: { collection, record: withEdits({ ...version, updatedAt }, edits) } as Entry,
    mark: theirs && { at: theirs.updatedAt, heldAt: theirs.updatedAt, own: stillOwn(pair, version) },
  };
}
