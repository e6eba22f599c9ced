import { create } from 'zustand';
import type { Share } from '@/core/shares/share';
import { logError, logged } from '@/services/log';
import type { Arrival } from '@/services/shares/arrival';
import { eraseShare, storeShare } from '@/services/shares/stored-shares';
import { dismissNotice, showNotice } from '../notice-store';

const NOTICE_ID = 'share-unsaved';

interface InboxState {
  shares: Share[];
  /** Not yet taken in. The inbox screen does that, so that none of its code loads before first paint. */
  arrivals: Arrival[];
}

export const useInboxStore = create<InboxState>(() => ({ shares: [], arrivals: [] }));

export function announceArrival(arrival: Arrival): void {
  useInboxStore.setState(({ arrivals }) => ({ arrivals: [...arrivals, arrival] }));
}

/** Adds a share, or replaces the one with its id. Returns whether it will outlast a restart. */
export async function keepShare(share: Share): Promise<boolean> {
  useInboxStore.setState(({ shares }) => ({
    shares: shares.some(({ id }) => id === share.id)
      ? shares.map((other) => (other.id === share.id ? share : other))
      : [share, ...shares],
  }));
  try {
    await storeShare(share);
    dismissNotice(NOTICE_ID);
    return true;
  } catch (error) {
    logError('storing a share', error);
    showNotice({
      id: NOTICE_ID,
      tone: 'warning',
      text: 'This share couldn’t be stored on this device. It stays in the inbox until you close Dayleaf.',
    });
    return false;
  }
}

export async function forgetShare({ id }: Share): Promise<void> {
  useInboxStore.setState(({ shares }) => ({ shares: shares.filter((share) => share.id !== id) }));
  // If this fails, the share is only back at the next launch.
  await eraseShare(id).catch(logged('erasing a share'));
}
