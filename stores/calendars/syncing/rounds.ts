import { createStore } from 'zustand';
import { asCalendarError, type CalendarError } from '@/core/calendars/failures';
import { LINK_KINDS, type LinkKind, linkKindOf } from '@/core/calendars/model';
import { MINUTE_MS } from '@/core/time/clock';
import type { Instant } from '@/core/time/zone';
import { onReturnToApp } from '@/services/app-state';
import { logError } from '@/services/log';
import { onReconnect } from '@/services/network';
import { createQueue, type Queue } from '@/services/queue';
import { useClockStore } from '../../clock-store';
import { forgetting, inOrder, type Stop } from '../../features';
import { dismissNotice } from '../../notice-store';
import { reportActivity, useActivityStore } from '../activity-store';
import { changeLinks, followedCalendarIds, linkedKinds, linkOf, useLinksStore } from '../links-store';
import { sendCopies } from './copies';
import { warnAboutCalendars } from './copy-notices';
import { reportDrifts } from './drifts-store';
import { cacheEvents, drawEvents, forgetEvents, openEventCache } from './event-cache';
import { forgetFarMonths, useFarMonthsStore } from './far-months';
import { listCalendars } from './list-calendars';
import { openOutbox, waitingJobs } from './outbox';
import { readLink } from './reading';

const MINUTES_BETWEEN_READS = 15;

interface Rounds {
  inTurn: Queue;
  /** Set by each request and cleared by the read, so that requests which pile up cost one. */
  wantsRead: boolean;
  failures: number;
  dueAt: Instant;
}

const newRounds = (): Rounds => ({ inTurn: createQueue(), wantsRead: false, failures: 0, dueAt: Infinity });
const roundsStore = createStore<Record<LinkKind, Rounds>>(() => ({ web: newRounds(), device: newRounds() }));
const roundsOf = (kind: LinkKind): Rounds => roundsStore.getState()[kind];
const noticeId = (kind: LinkKind): string => `calendar-link-${kind}`;

/** Removes a link from this device. Changes to its copies go on being noted, to be sent if it is linked again. */
export async function forgetLink(kind: LinkKind): Promise<void> {
  const { defaultTargetId } = useLinksStore.getState();
  changeLinks({
    [kind]: null,
    defaultTargetId: defaultTargetId && linkKindOf(defaultTargetId) !== kind ? defaultTargetId : null,
    formerIds: followedCalendarIds(),
  });
  forgetFarMonths();
  reportDrifts(kind, []);
  dismissNotice(noticeId(kind));
  reportActivity(kind, { error: null });
  await cacheEvents(kind, []);
}

async function reportFailure(kind: LinkKind, error: CalendarError): Promise<void> {
  const isNews = useActivityStore.getState()[kind].error?.failure !== error.failure;
  if (error.failure === 'not-linked') await forgetLink(kind);
  reportActivity(kind, { error });
  const { isInSight } = useActivityStore.getState()[kind];
  if (isNews && error.needsTheUser && !isInSight) warnAboutCalendars(noticeId(kind), error.message);
}

async function runRound(kind: LinkKind): Promise<void> {
  const rounds = roundsOf(kind);
  const reads = rounds.wantsRead || rounds.failures > 0;
  rounds.wantsRead = false;
  if (!linkOf(kind) || (!reads && waitingJobs(kind).length === 0)) return;
  reportActivity(kind, { task: 'syncing' });
  try {
    if (!reads) await sendCopies(kind);
    if (reads || waitingJobs(kind).some(({ setback }) => setback === 'missing')) {
      await listCalendars(kind);
      // A calendar that takes no writes for now can still be read.
      await sendCopies(kind, 'refused').finally(() => readLink(kind));
      await sendCopies(kind, 'missing');
      rounds.dueAt = Date.now() + MINUTES_BETWEEN_READS * MINUTE_MS;
    }
    rounds.failures = 0;
    dismissNotice(noticeId(kind));
    reportActivity(kind, { error: null });
  } catch (error) {
    logError('syncing a calendar', error);
    rounds.dueAt = Date.now() + Math.min(2 ** rounds.failures - 1, MINUTES_BETWEEN_READS) * MINUTE_MS;
    rounds.failures += 1;
    if (linkOf(kind)) await reportFailure(kind, asCalendarError(error));
  } finally {
    reportActivity(kind, { task: null });
  }
}

/** One thing at a time happens to a link, so a read never judges a copy that is being written. */
export const inTurnOf = (kind: LinkKind): Queue => roundsOf(kind).inTurn;

/** Writes what is waiting. It never rejects. */
export function sendWaiting(kind: LinkKind): Promise<void> {
  return inTurnOf(kind)(() => runRound(kind));
}

/** Writes what is waiting, then reads. It never rejects. */
export function syncLink(kind: LinkKind): Promise<void> {
  Object.assign(roundsOf(kind), { wantsRead: true, dueAt: Infinity });
  return sendWaiting(kind);
}

export async function syncAll(): Promise<void> {
  await Promise.all(linkedKinds().map(syncLink));
}

async function finishRounds(kind: LinkKind): Promise<void> {
  // Linking waits for the user, who may never come back to it.
  if (useActivityStore.getState()[kind].task !== 'linking') await inTurnOf(kind)(async () => undefined);
  roundsStore.setState({ [kind]: newRounds() });
}

export async function startRounds(): Promise<Stop> {
  const [, closeOutbox] = await Promise.all([openEventCache(), openOutbox()]);
  const syncDue = ({ now }: { now: Instant }): void => {
    for (const kind of linkedKinds()) if (roundsOf(kind).dueAt <= now) void syncLink(kind);
  };
  return inOrder(
    onReturnToApp(syncAll),
    onReconnect(syncAll),
    useClockStore.subscribe(syncDue),
    useFarMonthsStore.subscribe(drawEvents),
    useActivityStore.subscribe(
      (now, before) => LINK_KINDS.some((kind) => now[kind].error !== before[kind].error) && drawEvents(),
    ),
    () => Promise.all(LINK_KINDS.map(finishRounds)),
    closeOutbox,
    forgetFarMonths,
    forgetEvents,
    forgetting(useActivityStore),
  );
}
