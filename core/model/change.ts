import type { Instant } from '../time/zone';
import { contentOf, differingFields } from './content';
import { type Edits, editsOf, REST, REVIVAL, type Stamp, stampsFor, withEdits } from './edits';
import { type Entry, entryKey } from './entry';
import { originalDayOf, seriesIdOf } from './occurrence-ids';
import type { Plan } from './plan';
import { type Collection, DEFAULT_SETTINGS, type LiveRecord, type Occurrence, RECORD_SCHEMAS } from './records';

/** A record to write, or with `record: null`, one to delete. */
export interface Change {
  collection: Collection;
  id: string;
  record: LiveRecord | null;
  /** The app's own note on a record, such as a calendar ref. It never outranks a user's edit made elsewhere. */
  isBookkeeping?: boolean;
  /** It only goes or returns with its item, so it is no edit of this record either. */
  isTakenAlong?: boolean;
  /** What the user saw before it: the stored record, or what stands in for one, such as the default settings. */
  shown?: LiveRecord;
}

/** Leaves room for bookkeeping steps below the next real edit. */
const EDIT_STEP_MS = 100;

export function put<C extends Collection>(collection: C, record: LiveRecord<C>): Change {
  return { collection, id: record.id, record };
}

export function remove(collection: Collection, id: string): Change {
  return { collection, id, record: null };
}

export function unchangedOccurrence(id: string): Occurrence {
  return { id, updatedAt: 0, deletedAt: null, status: 'planned', changes: {} };
}

/** What the user sees where a record is stored only once it is changed. */
function standInFor({ collection, id, record }: Change, plan: Plan): LiveRecord | undefined {
  if (collection === 'settings') return DEFAULT_SETTINGS;
  if (!record || originalDayOf(id) === null) return undefined;
  if ('text' in record) return plan.prepsOf(record.itemId).find((prep) => prep.id === id);
  return 'changes' in record && plan.find('items', seriesIdOf(id)) ? unchangedOccurrence(id) : undefined;
}

/** The last change to each record, unless the record is so already. */
export function netChanges(changes: readonly Change[], plan: Plan): Change[] {
  const last = new Map(changes.map((change) => [entryKey(change.collection, change.id), change]));
  return [...last.values()].flatMap((change) => {
    const { collection, id, record } = change;
    const standIn = standInFor(change, plan);
    const held = record?.updatedAt === 0 && !standIn ? undefined : plan.find(collection, id);
    const before = held ?? standIn;
    const isSoAlready = record ? before && differingFields(contentOf(before), contentOf(record)).length === 0 : !held;
    return isSoAlready ? [] : { ...change, shown: before };
  });
}

/** The fields that only a later version of the app knows. */
function unknownFieldsOf(collection: Collection, record: LiveRecord): object {
  return Object.fromEntries(Object.entries(record).filter(([name]) => !(name in RECORD_SCHEMAS[collection].shape)));
}

function stampsAfter({ record, shown }: Change, replaced: Entry['record'] | undefined, made: Stamp): Edits['stamps'] {
  const previous = replaced?.updatedAt ?? 0;
  if (!record) return { [REST]: made };
  const isRevived = replaced?.deletedAt !== null && record.updatedAt > 0 && record.updatedAt <= previous;
  if (isRevived) return { ...editsOf(record).stamps, [REVIVAL]: made };
  const before = replaced?.deletedAt === null ? replaced : shown && { ...shown, updatedAt: previous, edits: undefined };
  if (!before) return { [REST]: made };
  return { ...editsOf(before).stamps, ...stampsFor(differingFields(contentOf(before), contentOf(record)), made) };
}

/** Dates a change so that it beats the version it replaces, even on a slow clock, and notes which fields it sets. */
export function stamp(change: Change, replaced: Entry['record'] | undefined, now: Instant): Entry {
  const { collection, id, record, isBookkeeping, isTakenAlong } = change;
  const previous = replaced?.updatedAt ?? 0;
  const updatedAt = isBookkeeping ? previous + 1 : Math.max(now, previous + EDIT_STEP_MS);
  const unknown = replaced?.deletedAt === null && unknownFieldsOf(collection, replaced);
  const dated = record ? { ...unknown, ...record, updatedAt } : { id, updatedAt, deletedAt: now };
  const stamps = stampsAfter(change, replaced, { version: updatedAt, madeAt: isBookkeeping || isTakenAlong ? 0 : now });
  const overruled = replaced ? editsOf(replaced).overruled : [];
  return { collection, record: withEdits(dated, { stamps, overruled }) } as Entry;
}

/** Whether more than bookkeeping lies between two of a record's dates. */
export function isRealEdit(from: Instant, to: Instant): boolean {
  return to - from >= EDIT_STEP_MS;
}

export function wasEditedSinceCreation(record: { createdAt: Instant; updatedAt: Instant }): boolean {
  return isRealEdit(record.createdAt, record.updatedAt);
}
