import type { Instant } from '../time/zone';
import { changedFields } from './changed-fields';
import { type Entry, entryKey } from './entry';
import type { Plan } from './plan';
import type { Collection, LiveRecord } from './records';

/** A record to write, or with `record: null`, one to delete. */
export interface Change {
  collection: Collection;
  id: string;
  record: LiveRecord | null;
  /** The app's own note on a record, such as a calendar ref. It never outranks a user's edit made elsewhere. */
  isBookkeeping?: boolean;
}

/** Leaves room for bookkeeping steps below the next real edit. */
const EDIT_STEP_MS = 100;

export function put<C extends Collection>(collection: C, record: LiveRecord<C>): Change {
  return { collection, id: record.id, record };
}

export function remove(collection: Collection, id: string): Change {
  return { collection, id, record: null };
}

/** The last change to each record, unless the record is so already. */
export function netChanges(changes: readonly Change[], plan: Plan): Change[] {
  const last = new Map(changes.map((change) => [entryKey(change.collection, change.id), change]));
  return [...last.values()].filter(({ collection, id, record }) => {
    const held = record?.updatedAt ? plan.find(collection, id) : undefined;
    return !record || !held || Object.keys(changedFields(held, { ...record, updatedAt: held.updatedAt })).length > 0;
  });
}

/** The changes that put back what `changes` are about to replace. */
export function reverseOf(changes: readonly Change[], plan: Plan): Change[] {
  return changes.map(({ collection, id, record }) => ({
    collection,
    id,
    record: record?.updatedAt === 0 ? null : (plan.find(collection, id) ?? null),
  }));
}

/** Dates a change so that it beats the version it replaces, even on a slow clock. */
export function stamp(change: Change, replaced: Entry['record'] | undefined, now: Instant): Entry {
  const { collection, id, record, isBookkeeping } = change;
  const previous = replaced?.updatedAt ?? 0;
  const updatedAt = isBookkeeping ? previous + 1 : Math.max(now, previous + EDIT_STEP_MS);
  return { collection, record: record ? { ...record, updatedAt } : { id, updatedAt, deletedAt: updatedAt } } as Entry;
}

/** Whether more than bookkeeping lies between two of a record's dates. */
export function isRealEdit(from: Instant, to: Instant): boolean {
  return to - from >= EDIT_STEP_MS;
}

export function wasEditedSinceCreation(record: { createdAt: Instant; updatedAt: Instant }): boolean {
  return isRealEdit(record.createdAt, record.updatedAt);
}
