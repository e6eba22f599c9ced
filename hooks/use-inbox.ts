import { useEffect } from 'react';
import { type Inbox, inboxOf } from '@/core/shares/share';
import { openScreen } from '@/services/navigation';
import { useInboxStore } from '@/stores/shares/inbox-store';
import { usePlan } from './use-plan';

export function useInbox(): Inbox {
  const shares = useInboxStore((state) => state.shares);
  return inboxOf(shares, usePlan().proposals());
}

/** Opens the inbox whenever a share arrives. */
export function useInboxForArrivals(): void {
  const latest = useInboxStore(({ arrivals }) => arrivals.at(-1));
  useEffect(() => {
    if (latest) openScreen('Inbox');
  }, [latest]);
}
