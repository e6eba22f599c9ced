import type { Item } from '@/core/model/records';
import { byDay } from '@/core/schedule/outlook';
import { useUndoStore } from '@/stores/undo-store';
import { useZone } from './use-clock';
import { usePlan } from './use-plan';

/** What was just added, in time order. */
export function useFreshItems(): Item[] {
  const plan = usePlan();
  const zone = useZone();
  const ids = useUndoStore((state) => state.offer?.freshItemIds);
  const items = [...(ids ?? [])].flatMap((id) => plan.find('items', id) ?? []);
  return byDay(items, zone).flatMap(([, ofDay]) => ofDay.filter((item) => item.status !== 'proposal'));
}

export function useIsFresh(itemId: string): boolean {
  return useUndoStore((state) => state.offer?.freshItemIds?.has(itemId) ?? false);
}
