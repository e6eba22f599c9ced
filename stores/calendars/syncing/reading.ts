import { wholeContentOf } from '@/core/calendars/copy';
import { jobFor } from '@/core/calendars/copy-jobs';
import { asCalendarError } from '@/core/calendars/failures';
import { dayOfEvent, differencesIn, type Drift, isAtItemsTime, MIRROR_LAG_MS } from '@/core/calendars/match-copies';
import type { CopyJob, LinkKind } from '@/core/calendars/model';
import { groupBy } from '@/core/model/collections';
import type { Item } from '@/core/model/records';
import { useClockStore } from '../../clock-store';
import { currentPlan } from '../../plan/plan-store';
import { changeLink, type Link, linkOf } from '../links-store';
import { searchForCopies } from './copies';
import { reportDrifts } from './drifts-store';
import { cacheEvents, daysRead, drawEvents } from './event-cache';
import { expireFarMonths } from './far-months';
import { fetchEvents } from './fetch-events';
import { queueJobs, waitingJobAt } from './outbox';
import { sourceOf } from './sources';

/** A series that was written out for some years, and has come to their end, was not changed by anyone. */
function renewalOf(kind: LinkKind, drift: Drift): CopyJob | undefined {
  const plan = currentPlan();
  const [item, lastSeen] = [plan.find('items', drift.itemId), drift.seen.at(-1)];
  const { missing, extra } = differencesIn(drift);
  const yearEnd = lastSeen && `${dayOfEvent(lastSeen, item?.repeat?.zone ?? 'UTC').slice(0, 4)}-12-31`;
  const hasRunOut = yearEnd && extra.length === 0 && missing[0] && missing[0].date > yearEnd;
  return item && hasRunOut && sourceOf(kind).isSpelledOut?.(wholeContentOf(item, plan))
    ? jobFor(item, drift.calendarId, { parts: ['timing'] })
    : undefined;
}

/** Looks for the copies that a read didn't bring, and makes any that was never made. Gives those that were moved. */
async function findUnseen(kind: LinkKind, unseen: Item[]): Promise<Drift[]> {
  const jobs = unseen
    .map((item) => ({ item, job: jobFor(item, item.targetCalendarId ?? '') }))
    .filter(({ job }) => !waitingJobAt(job));
  // The device where it was added has had its chance.
  const lacking = jobs.filter(
    ({ item, job }) => !job.eventId && (kind === 'device' || item.updatedAt + MIRROR_LAG_MS < Date.now()),
  );
  await queueJobs(lacking.map(({ job }) => ({ ...job, mayCreate: true })));

  const found = await searchForCopies(
    kind,
    jobs.flatMap(({ job }) => (job.eventId ? job : [])),
  );
  const [plan, { zone, today }] = [currentPlan(), useClockStore.getState()];
  return found.flatMap((event) => {
    const item = plan.find('items', event.itemId ?? '');
    if (!item || item.repeat || isAtItemsTime(event, plan, zone)) return [];
    return {
      itemId: item.id,
      calendarId: event.calendarId,
      seen: [{ ...event, isAstray: true }],
      planned: [item],
      readUntil: today,
    };
  });
}

async function readEvents(kind: LinkKind, reach: Link['reach']): Promise<void> {
  const lastSyncAt = Date.now();
  const { events, drifts, unseen } = await fetchEvents(kind, daysRead(lastSyncAt, reach));
  if (!linkOf(kind)) return;
  await cacheEvents(kind, events);
  changeLink(kind, () => ({ lastSyncAt, reach }));
  expireFarMonths();
  drawEvents();

  const byRenewal = groupBy(drifts, (drift) => renewalOf(kind, drift));
  reportDrifts(kind, [...(byRenewal.get(undefined) ?? []), ...(await findUnseen(kind, unseen))]);
  await queueJobs([...byRenewal.keys()].flatMap((job) => job ?? []));
}

/** Reads a link's events afresh. If it fails, the events read before stay. */
export async function readLink(kind: LinkKind): Promise<void> {
  if (!linkOf(kind)) return;
  try {
    await readEvents(kind, 'long');
  } catch (error) {
    if (asCalendarError(error).failure !== 'too-many-events') throw error;
    await readEvents(kind, 'short');
  }
}
