import { showNotice } from '../notice-store';

type Syncing = typeof import('./syncing');

let loading: Promise<Syncing> | undefined;

async function load(): Promise<Syncing> {
  const syncing = await import('./syncing');
  await syncing.startSyncing();
  return syncing;
}

/** The one way in to syncing/, which people who link no calendar never load. */
export async function withSyncing(work: (syncing: Syncing) => unknown): Promise<void> {
  loading ??= load();
  await loading.then(work, () => {
    loading = undefined;
    showNotice({
      id: 'calendars-unopened',
      tone: 'warning',
      text: 'Your calendars couldn’t be opened. Check your connection and try again.',
    });
  });
}
