import { afterErasing, profileInView } from '@/core/account/people';
import { logError } from '@/services/log';
import { loadShares, storeShare } from '@/services/shares/stored-shares';
import { eraseProfiles, readPeople, writePeople } from '@/services/storage/people';
import { PlanStorage } from '@/services/storage/plan-storage';
import { savedLinks } from '../calendars/links-store';
import { restoreDraft, savedDraft, useDraftStore } from '../capture/draft-store';
import { inOrder, restartFeatures, type Stop, useLaunchStore } from '../features';
import { showNotice } from '../notice-store';
import { mergeEntries } from '../plan/plan-store';

/** Settings, consent among them, and deletions stay behind: joining only ever adds. */
async function takePlan(profileId: string): Promise<void> {
  const theirs = new PlanStorage();
  await theirs.open(profileId);
  await mergeEntries(
    theirs.index.all().filter(({ collection, record }) => collection !== 'settings' && !record.deletedAt),
  );
}

async function takeDraft(profileId: string): Promise<void> {
  const theirs = await savedDraft.read(profileId);
  if (!theirs || useDraftStore.getState().text.includes(theirs.text.trim())) return;
  restoreDraft(theirs);
  await savedDraft.write(useDraftStore.getState());
}

async function takeShares(profileId: string): Promise<void> {
  for (const share of await loadShares(profileId)) await storeShare(share);
}

async function takeCalendarLinks(profileId: string): Promise<void> {
  const [theirs, own = {}] = await Promise.all([savedLinks.read(profileId), savedLinks.read()]);
  const ownChoices = Object.entries(own).filter(([, choice]) => choice !== null);
  if (theirs) await savedLinks.write({ ...theirs, ...Object.fromEntries(ownChoices) });
}

/** Empties other profiles into the one in view. Each step is safe to repeat, so the next start ends what a kill cut off. */
export async function startJoining(): Promise<Stop> {
  const { people } = useLaunchStore.getState();
  try {
    for (const profileId of people ? profileInView(people).joining : []) {
      for (const take of [takePlan, takeDraft, takeShares, takeCalendarLinks]) await take(profileId);
      await writePeople(afterErasing(await readPeople(), profileId));
      await eraseProfiles([profileId]);
    }
  } catch (error) {
    logError('joining two plans', error);
    showNotice({
      id: 'plans-unjoined',
      tone: 'warning',
      text: 'There’s no room on this device to add the other plan to this one. It is kept until you delete some items.',
      action: { label: 'Try again', run: () => void restartFeatures() },
    });
  }
  return inOrder();
}
