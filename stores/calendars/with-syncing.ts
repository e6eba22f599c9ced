import { createStore } from 'zustand';
import { logError } from '@/services/log';
import type { Stop } from '../features';
import { showNotice } from '../notice-store';
import { useEventsStore } from './events-store';
import { linkedKinds } from './links-store';

type Syncing = typeof import('./syncing');

type Loaded = { syncing: Syncing; stop: Stop };

const { getState, setState } = createStore<{ loading?: Promise<Loaded> }>(() => ({}));

async function load(): Promise<Loaded> {
  const syncing = await import('./syncing');
  return { syncing, stop: await syncing.startSyncing() };
}

export async function stopSyncing(): Promise<void> {
  await (await getState().loading)?.stop();
  setState({ loading: undefined });
}

/** The one way in to syncing/, which people who link no calendar never load. */
export async function withSyncing(work: (syncing: Syncing) => unknown): Promise<void> {
  const { loading = load() } = getState();
  setState({ loading });
  await loading.then(
    ({ syncing }) => work(syncing),
    (error: unknown) => {
      logError('loading the calendars', error);
      setState({ loading: undefined });
      if (linkedKinds().length > 0) useEventsStore.setState({ calendarsOn: () => 'unreadable' });
      showNotice({
        id: 'calendars-unopened',
        tone: 'warning',
        text: 'Your calendars couldn’t be opened. Check your connection and try again.',
      });
    },
  );
}

/** Offers to follow an item's copy that was changed in its calendar. False where there is nothing to offer. */
export async function reviewChangedCopy(itemId: string): Promise<boolean> {
  const { syncing } = (await getState().loading) ?? {};
  if (!syncing?.driftOf(itemId)) return false;
  await syncing.reviewDrift(itemId);
  return true;
}
