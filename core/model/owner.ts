import { type Entry, entryKey } from './entry';
import { seriesIdOf } from './occurrence-ids';

/** The record that this one is deleted with: its item, series or weekly plan, or else itself. */
export function ownerKeyOf({ collection, record }: Entry): string {
  if (collection === 'occurrences') return entryKey('items', seriesIdOf(record.id));
  if (collection === 'preps' && record.deletedAt === null) return entryKey('items', seriesIdOf(record.itemId));
  if (collection === 'sessions' && record.deletedAt === null) return entryKey('plans', record.planId);
  return entryKey(collection, record.id);
}
