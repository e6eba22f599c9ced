import { afterErasing, profileInView } from '@/core/account/people';
import type { Entry } from '@/core/model/entry';
import { savedJobs } from '@/services/calendars/stored-outbox';
import { logError } from '@/services/log';
import { loadShares, storeShare } from '@/services/shares/stored-shares';
import { eraseProfiles, readPeople, writePeople } from '@/services/storage/people';
import { PlanStorage } from '@/services/storage/plan-storage';
import { followedCalendarIds, type Link, NO_LINKS, savedLinks } from '../calendars/links-store';
import { restoreDraft, savedDraft, useDraftStore } from '../capture/draft-store';
import { inOrder, restartFeatures, type Stop, useLaunchStore } from '../features';
import { showNotice } from '../notice-store';
import { mergeEntries } from '../plan/plan-store';

async function entriesOf(profileId: string): Promise<Entry[]> {
  const storage = new PlanStorage();
  await storage.open(profileId);
  return storage.index.all();
}

/** Settings, consent among them, and deletions stay behind: joining only ever adds. */
async function takePlan(profileId: string): Promise<void> {
  const entries = await entriesOf(profileId);
  await mergeEntries(entries.filter(({ collection, record }) => collection !== 'settings' && !record.deletedAt));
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
  const [theirs, own = NO_LINKS] = await Promise.all([savedLinks.read(profileId), savedLinks.read()]);
  if (!theirs) return;
  // Its events stay behind, so no time may be called free until it is read again.
  const unread = (link: Link | null): Link | null => link && { ...link, lastSyncAt: null };
  await savedLinks.write({
    ...own,
    web: own.web ?? unread(theirs.web),
    device: own.device ?? unread(theirs.device),
    defaultTargetId: own.defaultTargetId ?? theirs.defaultTargetId,
    formerIds: [...new Set([...own.formerIds, ...followedCalendarIds(theirs)])],
  });
}

async function takeCalendarOutbox(profileId: string): Promise<void> {
  const [theirs, own = []] = await Promise.all([savedJobs.read(profileId), savedJobs.read()]);
  if (!theirs?.length) return;
  const deletedIds = new Set((await entriesOf(profileId)).flatMap(({ record }) => (record.deletedAt ? record.id : [])));
  const taken = theirs.map((job) => (deletedIds.has(job.itemId) ? { ...job, isOrphaned: true } : job));
  await savedJobs.write([...own, ...taken]);
}

/** Empties other profiles into the one in view. Each step is safe to repeat, so the next start ends what a kill cut off. */
export async function startJoining(): Promise<Stop> {
  const { people } = useLaunchStore.getState();
  try {
    for (const profileId of people ? profileInView(people).joining : []) {
      for (const take of [takePlan, takeDraft, takeShares, takeCalendarLinks, takeCalendarOutbox])
        await take(profileId);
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
