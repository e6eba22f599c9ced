import { create } from 'zustand';
import { onStorageTrouble, type StorageTrouble } from '@/services/storage/trouble';
import { startAlerts } from './alerts/start';
import { startCalendars } from './calendars/start';
import { openDraft } from './capture/draft-store';
import { startClock } from './clock-store';
import { openCloudState } from './cloud/open-cloud-state';
import { readFirstOpen } from './first-open-store';
import { showNotice } from './notice-store';
import { openPlan } from './plan/plan-store';
import { startShares } from './shares/start';
import { startSync } from './sync/start';

const TROUBLE_TEXTS: Record<StorageTrouble, string> = {
  damaged: 'Some saved data was damaged and has been set aside. The rest of your plan is here.',
  newer: 'Some data was saved by a newer version of Dayleaf and is left untouched. Update the app to see it.',
};

export const useLaunchStore = create<{ stage: 'opening' | 'open' | 'failed' }>(() => ({ stage: 'opening' }));

/** Opens what the first screen needs, then starts everything that follows the plan. */
export async function launch(): Promise<void> {
  onStorageTrouble((trouble) =>
    showNotice({ id: `storage-${trouble}`, tone: 'warning', text: TROUBLE_TEXTS[trouble] }),
  );
  try {
    await Promise.all([openPlan(), openDraft(), readFirstOpen(), openCloudState()]);
  } catch {
    useLaunchStore.setState({ stage: 'failed' });
    return;
  }
  startClock();
  useLaunchStore.setState({ stage: 'open' });
  await Promise.all([startAlerts(), startCalendars(), startShares(), startSync()]);
}
