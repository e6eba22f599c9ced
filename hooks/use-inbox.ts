import { type Inbox, inboxOf } from '@/core/shares/share';
import { useInboxStore } from '@/stores/shares/inbox-store';
import { usePlan } from './use-plan';

export function useInbox(): Inbox {
  const shares = useInboxStore((state) => state.shares);
  return inboxOf(shares, usePlan().proposals());
}
