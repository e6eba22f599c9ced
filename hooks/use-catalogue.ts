import { useEffect, useState } from 'react';
import type { Catalogue } from '@/core/search/catalogue';
import { logged } from '@/services/log';
import { useEventsStore } from '@/stores/calendars/events-store';
import { buildCatalogue } from '@/stores/plan/catalogue';
import { useToday } from './use-clock';
import { useDiary } from './use-plan';

/** Null until the plan has been read. After a change, the last one serves until the next is ready. */
export function useCatalogue(): Catalogue | null {
  const diary = useDiary();
  const today = useToday();
  const [catalogue, setCatalogue] = useState<Catalogue | null>(null);
  useEffect(() => {
    let isWanted = true;
    buildCatalogue(diary, useEventsStore.getState().daysKept()).then(
      (built) => isWanted && setCatalogue(built),
      logged('reading the plan to search it'),
    );
    return () => void (isWanted = false);
  }, [diary, today]);
  return catalogue;
}
