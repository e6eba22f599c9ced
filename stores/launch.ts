import { create } from 'zustand';
import { onStorageTrouble, type StorageTrouble } from '@/services/storage/trouble';
import { startAlerts } from './alerts/start';
import { startCalendars } from './calendars/start';
import { openDraft } from './capture/draft-store';
import { startClock } from './clock-store';
import { openCloudState } from './cloud/open-cloud-state';
import { endFirstOpen, readFirstOpen } from './first-open-store';
import { dismissNotices, showNotice } from './notice-store';
import { onPlanChange, openPlan, type PlanEvent } from './plan/plan-store';
import { startShares } from './shares/start';
import { startSync } from './sync/start';

const TROUBLE_TEXTS: Record<StorageTrouble, string> = {
  damaged: 'Some saved data was damaged and has been set aside. The rest of your plan is here.',
  newer: 'Some data was saved by a newer version of Dayleaf and is left untouched. Update the app to see it.',
};

export const useLaunchStore = create<{ stage: 'opening' | 'open' | 'failed' }>(() => ({ stage: 'opening' }));

function followPlan({ origin, entries }: PlanEvent): void {
  // A notice can name an item.
  if (origin === 'wipe') dismissNotices(() => true);
  // Whoever brings a plan from another device or tab is no newcomer, and needs the tabs to see it.
  else if (origin !== 'commit' && entries.some(({ collection }) => collection === 'items')) endFirstOpen();
}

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
  onPlanChange(followPlan);
  useLaunchStore.setState({ stage: 'open' });
  await Promise.all([startAlerts(), startCalendars(), startShares(), startSync()]);
}
