import type { Instant } from '../time/zone';
import { type Change, stamp } from './change';
import { editsOf, REST } from './edits';
import { type Entry, entryKey, parseEntry } from './entry';
import { holderKeysOf } from './owner';
import type { Collection } from './records';

type Version = Entry['record'];

/** Deleted, or an occurrence that is skipped. */
export const isGone = (version: Version | null | undefined): boolean =>
  version === null ||
  (version !== undefined && (version.deletedAt !== null || ('changes' in version && version.status === 'removed')));

/** Whether a user deleted this very record, and not only what held it. In format 1, only the same moment tells. */
export const wasDeletedAlone = (version: Version | undefined, holder?: Version): boolean =>
  version !== undefined &&
  version.deletedAt !== null &&
  version.deletedAt !== holder?.deletedAt &&
  editsOf(version).stamps[REST].madeAt > 0;

/**
 * Dates and validates the changes of one save. What merely goes or returns with its item is no edit of its own: prep that someone
 * deleted by itself stays deleted, whatever then happens to the item.
 */
export function stampAll(
  changes: readonly Change[],
  heldAt: (collection: Collection, id: string) => Version | undefined,
  now: Instant,
): Entry[] {
  const steps = changes.map((change) => {
    const held = heldAt(change.collection, change.id);
    return { change, held, isTurn: isGone(change.record) !== isGone(held) };
  });
  const turns = new Map(
    steps.filter(({ isTurn }) => isTurn).map((step) => [entryKey(step.change.collection, step.change.id), step]),
  );
  return steps.flatMap(({ change, held, isTurn }) => {
    const { collection, record } = change;
    const live = isTurn && record?.updatedAt !== 0 && (record ?? held);
    const holder = (live ? holderKeysOf({ collection, record: live } as Entry) : [])
      .map((key) => turns.get(key))
      .find((step) => step && isGone(step.held) === isGone(held));
    if (holder && wasDeletedAlone(held, holder.held)) return [];
    const entry = parseEntry(stamp(holder ? { ...change, isTakenAlong: true } : change, held, now));
    if (!entry) throw new TypeError(`Not a valid record for ${collection}`);
    return entry;
  });
}
