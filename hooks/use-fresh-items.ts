import { seriesIdOf } from '@/core/model/occurrence-ids';
import type { Item } from '@/core/model/records';
import { byDay } from '@/core/schedule/outlook';
import { nearestOccurrence } from '@/core/series/nearest-occurrence';
import { useUndoStore } from '@/stores/undo-store';
import { useToday, useZone } from './use-clock';
import { usePlan } from './use-plan';
import { useWhileVisible } from './use-while-visible';

const undoStore = useUndoStore;

/** What was just added, in time order. */
export function useFreshItems(): Item[] {
  const plan = usePlan();
  const zone = useZone();
  const today = useToday();
  const ids = useWhileVisible(undoStore, ({ offer }) => offer?.freshItemIds);
  const items = [...(ids ?? [])].flatMap((id) => nearestOccurrence(plan, id, today) ?? []);
  return byDay(items, zone).flatMap(([, ofDay]) => ofDay.filter((item) => item.status !== 'proposal'));
}

export function useIsFresh(itemId: string): boolean {
  return useUndoStore(({ offer }) =>
    Boolean(offer?.freshItemIds?.has(itemId) || offer?.freshItemIds?.has(seriesIdOf(itemId))),
  );
}
