import { seriesIdOf } from '@/core/model/occurrence-ids';
import type { Item } from '@/core/model/records';
import { byDay } from '@/core/schedule/outlook';
import { nearestOccurrence } from '@/core/series/nearest-occurrence';
import { useUndoStore } from '@/stores/undo-store';
import { useToday, useZone } from './use-clock';
import { usePlan } from './use-plan';

/** What was just added, in time order. */
export function useFreshItems(): Item[] {
  const plan = usePlan();
  const zone = useZone();
  const today = useToday();
  const ids = useUndoStore((state) => state.offer?.freshItemIds);
  const items = [...(ids ?? [])].flatMap((id) => nearestOccurrence(plan, id, today) ?? []);
  return byDay(items, zone).flatMap(([, ofDay]) => ofDay.filter((item) => item.status !== 'proposal'));
}

export function useIsFresh(itemId: string): boolean {
  return useUndoStore(({ offer }) => [itemId, seriesIdOf(itemId)].some((id) => offer?.freshItemIds?.has(id)));
}
