import { type Change, put, remove } from '../model/change';
import type { Plan } from '../model/plan';
import type { Capture } from '../model/records';
import type { Instant } from '../time/zone';
import { historyOf, isListed } from './history';

/** Captures leave the history one at a time, so those just past its end are all that can be new there. */
const LOOKED_PAST_HISTORY = 5;

/**
 * Past the history, a capture's text lives as long as any of its items. `suspectIds` lost an item lately. An item that
 * is absent but not `isDeleted` may be on its way from another device.
 */
export function tidyingChanges(
  plan: Plan,
  suspectIds: readonly string[],
  isDeleted: (itemId: string) => boolean,
  now: Instant,
): Change[] {
  const history = new Set(historyOf(plan, now));
  const others = new Set<Capture>(suspectIds.flatMap((id) => plan.find('captures', id) ?? []));
  let pastHistory = 0;
  for (const capture of plan.captures()) {
    others.add(capture);
    if (isListed(capture) && !history.has(capture) && ++pastHistory === LOOKED_PAST_HISTORY) break;
  }
  return [...others]
    .filter((capture) => !history.has(capture))
    .flatMap((capture) => {
      const { id, itemIds, fromFile, receipt } = capture;
      if (itemIds.every(isDeleted) && plan.itemsOfCapture(id).length === 0) return remove('captures', id);
      // A photo's receipt is large. One that syncs may still be in another device's history.
      return fromFile && receipt && isListed(capture) ? put('captures', { ...capture, receipt: '' }) : [];
    });
}
