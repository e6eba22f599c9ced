import type { Stop } from '../features';
import { showNotice } from '../notice-store';

type Syncing = typeof import('./syncing');

type Loaded = { syncing: Syncing; stop: Stop };

let loading: Promise<Loaded> | undefined;

async function load(): Promise<Loaded> {
  const syncing = await import('./syncing');
  return { syncing, stop: await syncing.startSyncing() };
}

export async function stopSyncing(): Promise<void> {
  await (await loading)?.stop();
  loading = undefined;
}

/** The one way in to syncing/, which people who link no calendar never load. */
export async function withSyncing(work: (syncing: Syncing) => unknown): Promise<void> {
  loading ??= load();
  await loading.then(
    ({ syncing }) => work(syncing),
    () => {
      loading = undefined;
      showNotice({
        id: 'calendars-unopened',
        tone: 'warning',
        text: 'Your calendars couldn’t be opened. Check your connection and try again.',
      });
    },
  );
}
