import { timingKey } from '@/core/calendars/copy';
import { briefly, homeOf, jobFor } from '@/core/calendars/copy-jobs';
import { describeDifferences, describeDrift } from '@/core/calendars/describe-drift';
import { followCopy } from '@/core/calendars/follow-copy';
import { differencesIn, type Drift } from '@/core/calendars/match-copies';
import { linkKindOf } from '@/core/calendars/model';
import { put } from '@/core/model/change';
import type { Item } from '@/core/model/records';
import { newId } from '@/services/ids';
import { useClockStore } from '../../clock-store';
import { forgetting, inOrder, type Stop } from '../../features';
import { dismissNotice, isNoticeShown, showNotice } from '../../notice-store';
import { currentPlan } from '../../plan/plan-store';
import { save, saveWithUndo } from '../../plan/save';
import { ask } from '../../question-store';
import { findCalendar } from '../links-store';
import { calendarName, quoted } from './copy-notices';
import { driftOf, forgetDrift, useDriftsStore } from './drifts-store';
import { queueJobs } from './outbox';
import { syncLink } from './rounds';

const NOTICE_ID = 'calendar-drifts';

function headline(item: Item, drift: Drift): string {
  // Google names a person's own calendar by their address.
  const isOwnAtGoogle = linkKindOf(drift.calendarId) === 'web' && findCalendar(drift.calendarId)?.isPrimary;
  return `${quoted(item.title)} ${describeDrift(item, drift, isOwnAtGoogle ? 'your Google calendar' : calendarName(drift.calendarId))}`;
}

/** Has the copy written afresh from its item, in place of all that the calendar made of it. */
async function rewrite({ itemId, calendarId, seen }: Drift): Promise<void> {
  const item = currentPlan().find('items', itemId);
  const [home, first] = [homeOf(item), seen[0]];
  if (!item || !home || !first) return;
  const strays = { strayIds: [...new Set(seen.map(({ eventId }) => eventId))] };
  await queueJobs(
    home === calendarId
      ? [jobFor(item, home, { ...strays, mayCreate: true })]
      : [
          jobFor(item, calendarId, { ...strays, eventId: first.eventId, last: briefly(first) }),
          jobFor(item, home, { mayCreate: true }),
        ],
  );
}

async function follow(item: Item, drift: Drift): Promise<boolean> {
  const { zone } = useClockStore.getState();
  const isSaved = await saveWithUndo(
    `Updated ${quoted(item.title)}`,
    (plan) => followCopy(plan, drift, zone, newId) ?? [],
  );
  if (isSaved && item.repeat) await rewrite(drift);
  return isSaved;
}

/** As bookkeeping, which leaves the copy where it is. */
function keepBoth({ id }: Item): Promise<boolean> {
  return save((plan) => {
    const item = plan.find('items', id);
    return item
      ? [{ ...put('items', { ...item, targetCalendarId: null, externalRefs: [] }), isBookkeeping: true }]
      : [];
  });
}

const ANSWERS = {
  'Follow it': follow,
  'Keep both': keepBoth,
  'Put it back': (_: Item, drift: Drift) => rewrite(drift).then(() => true),
};

/** Asks what to do about an item's changed copy, if it has one. False if the user put it off. */
export async function reviewDrift(itemId: string): Promise<boolean> {
  const [item, drift] = [currentPlan().find('items', itemId), driftOf(itemId)];
  if (!item || !drift) return true;
  const clock = useClockStore.getState();
  const canFollow = followCopy(currentPlan(), drift, clock.zone, newId) !== null;
  const answer = await ask({
    title: headline(item, drift),
    message: canFollow ? 'Should your plan follow?' : 'An item can’t repeat like that.',
    lines: describeDifferences(item, drift, clock),
    answers: [canFollow ? 'Follow it' : 'Keep both', 'Put it back', 'Not now'],
  });
  if (!answer || answer === 'Not now' || !(await ANSWERS[answer](item, drift))) return false;
  forgetDrift(itemId);
  void syncLink(linkKindOf(drift.calendarId));
  return true;
}

async function reviewAll(): Promise<void> {
  for (const { itemId } of useDriftsStore.getState().drifts) if (!(await reviewDrift(itemId))) return;
}

function identityOf(drift: Drift): string {
  const { missing, extra } = differencesIn(drift);
  return [drift.itemId, drift.calendarId, missing[0]?.id, extra[0] && timingKey(extra[0])].join();
}

/** A banner that was dismissed comes back only with news, or at the next start. */
function announce(drifts: Drift[], earlier: Drift[]): void {
  const item = drifts[0] && currentPlan().find('items', drifts[0].itemId);
  if (!item || !drifts[0]) return dismissNotice(NOTICE_ID);
  const known = new Set(earlier.map(identityOf));
  if (!isNoticeShown(NOTICE_ID) && drifts.every((drift) => known.has(identityOf(drift)))) return;
  const text =
    drifts.length > 1
      ? `${quoted(item.title)} and ${drifts.length - 1} more were changed in your calendars`
      : headline(item, drifts[0]);
  showNotice({ id: NOTICE_ID, tone: 'info', text: `${text}.`, action: { label: 'Review', run: reviewAll } });
}

export function announceDrifts(): Stop {
  return inOrder(
    useDriftsStore.subscribe(({ drifts }, earlier) => announce(drifts, earlier.drifts)),
    forgetting(useDriftsStore),
  );
}
