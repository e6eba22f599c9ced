import type { Entry } from '@/core/model/entry';
import { MINUTE_MS } from '@/core/time/clock';
import type { RecordIndex } from './record-index';

/** How much of the reserve a save may use: none to add, half to edit, and all to delete or undo. */
export type Need = 'adding' | 'editing' | 'freeing';

export type NeedOf = (entries: readonly Entry[], index: RecordIndex) => Need;

const isDeletion = ({ record }: Entry): boolean =>
  record.deletedAt !== null || ('changes' in record && record.status === 'removed');

export const needOfMerge: NeedOf = (entries) => (entries.every(isDeletion) ? 'freeing' : 'adding');

export const needOfCommit: NeedOf = (entries, index) => {
  const needs = entries.map((entry): Need => {
    if (isDeletion(entry)) return 'freeing';
    const held = index.known(entry.collection, entry.record.id);
    // An occurrence gets a record of its own at its first edit.
    if (!held) return entry.collection === 'occurrences' ? 'editing' : 'adding';
    const mayBeUndo = isDeletion(held) || entry.record.updatedAt - held.record.updatedAt < MINUTE_MS;
    return mayBeUndo ? 'freeing' : 'editing';
  });
  return (['adding', 'freeing'] as const).find((need) => needs.includes(need)) ?? 'editing';
};
