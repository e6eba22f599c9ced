import { type Entry, entryKey, keyOf } from './entry';
import { originalDayOf, seriesIdOf } from './occurrence-ids';

/** The record that this one is deleted with: its item, series or weekly plan, or else itself. */
export function ownerKeyOf({ collection, record }: Entry): string {
  if (collection === 'occurrences') return entryKey('items', seriesIdOf(record.id));
  if (collection === 'preps' && record.deletedAt === null) return entryKey('items', seriesIdOf(record.itemId));
  if (collection === 'sessions' && record.deletedAt === null) return entryKey('plans', record.planId);
  return entryKey(collection, record.id);
}

/** Its owner, and for the prep of one day in a series, that occurrence too. */
export function holderKeysOf(entry: Entry): string[] {
  const { record } = entry;
  const ofDay = 'text' in record && originalDayOf(record.itemId) ? [entryKey('occurrences', record.itemId)] : [];
  return [ownerKeyOf(entry), ...ofDay].filter((key) => key !== keyOf(entry));
}
