import { onStorageTrouble, type StorageTrouble } from '@/services/storage/trouble';
import type { Stop } from './features';
import { showNotice } from './notice-store';

const TEXTS: Record<StorageTrouble, string> = {
  damaged: 'Some saved data was damaged and has been set aside. The rest of your plan is here.',
  newer: 'Some data was saved by a newer version of Dayleaf and is left untouched. Update the app to see it.',
};

export function startStorageNotices(): Stop {
  return onStorageTrouble((trouble) => showNotice({ id: `storage-${trouble}`, tone: 'warning', text: TEXTS[trouble] }));
}
