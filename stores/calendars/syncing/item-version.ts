import type { ItemVersion } from '@/core/calendars/copy-jobs';
import { findEntry } from '../../plan/plan-store';

/** The item, its tombstone, or nothing where this plan never had it. */
export function itemVersion(id: string): ItemVersion {
  const entry = findEntry('items', id);
  return entry?.collection === 'items' ? entry.record : undefined;
}
