import { type Change, put, remove } from '../model/change';
import { isSameValue } from '../model/changed-fields';
import { contentOf, differingParts, withContent } from '../model/content';
import type { Plan } from '../model/plan';
import { removeItem } from './edit-item';

/**
 * Takes back changes that went through `netChanges`. Of a changed record it takes back only the fields that they set
 * and that are still so: what has been done since, here or elsewhere, stays.
 */
export function undoOf(changes: readonly Change[], plan: Plan): Change[] {
  const removals = changes
    .filter(({ shown }) => !shown)
    .flatMap(({ collection, id }) => (collection === 'items' ? removeItem(plan, id) : remove(collection, id)));
  const returns = changes.flatMap(({ collection, id, record, shown }) => {
    if (!shown) return [];
    const current = plan.find(collection, id);
    if (!record) return current ? [] : put(collection, shown);
    if (!current) return [];
    const [old, set, present] = [contentOf(shown), contentOf(record), contentOf(current)];
    const parts = differingParts(old, set).filter((part) =>
      part.every((field) => isSameValue(set[field], present[field])),
    );
    return put(collection, withContent(current, old, parts.flat()));
  });
  // In this order, prep that had moved to a new item goes back, and is not removed with it.
  return [...removals, ...returns];
}
