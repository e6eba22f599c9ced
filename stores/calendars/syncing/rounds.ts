import { asCalendarError, type CalendarError, type CalendarFailure } from '@/core/calendars/failures';
import { kindOf, LINK_KINDS, type LinkKind } from '@/core/calendars/model';
import { MINUTE_MS } from '@/core/time/clock';
import type { Instant } from '@/core/time/zone';
import { onReturnToApp } from '@/services/app-state';
import { navigationRef, openScreen } from '@/services/navigation';
import { onReconnect } from '@/services/network';
import { createQueue, type Queue } from '@/services/queue';
import { useClockStore } from '../../clock-store';
import { forgetting, inOrder, type Stop } from '../../features';
import { dismissNotice, showNotice } from '../../notice-store';
import { reportActivity, useActivityStore } from '../activity-store';
import { useEventsStore } from '../events-store';
import { acceptCalendars, changeLinks, linkedKinds, linkOf, useLinksStore } from '../links-store';
import { sendCopies } from './copies';
import { cacheEvents, drawEvents, openEventCache } from './event-cache';
import { dropJobs, openOutbox, waitingJobs } from './outbox';
import { readLink } from './reading';
import { sourceOf } from './sources';

const MINUTES_BETWEEN_READS = 15;
/** Waiting will not mend these, so they are said on whatever screen is open. */
const NEEDS_THE_USER: CalendarFailure[] = ['no-permission', 'access-lost', 'not-linked', 'too-many-events'];

interface Rounds {
  inTurn: Queue;
  /** Set by each request and cleared by the read, so that requests which pile up cost one. */
  wantsRead: boolean;
  failures: number;
  dueAt: Instant;
}

const newRounds = (): Rounds => ({ inTurn: createQueue(), wantsRead: false, failures: 0, dueAt: Infinity });
const ROUNDS: Record<LinkKind, Rounds> = { web: newRounds(), device: newRounds() };
const noticeId = (kind: LinkKind): string => `calendar-link-${kind}`;

/** Removes a link from this device. Its copies stay in their calendars, and their items keep their refs. */
export async function forgetLink(kind: LinkKind): Promise<void> {
  const { defaultTargetId } = useLinksStore.getState();
  changeLinks({
    [kind]: null,
    defaultTargetId: defaultTargetId && kindOf(defaultTargetId) !== kind ? defaultTargetId : null,
  });
  drawEvents();
  dismissNotice(noticeId(kind));
  reportActivity(kind, { error: null });
  await Promise.all([cacheEvents(kind, []), dropJobs(waitingJobs(kind))]);
}

async function reportFailure(kind: LinkKind, error: CalendarError): Promise<void> {
  const isNews = useActivityStore.getState()[kind].error?.failure !== error.failure;
  if (error.failure === 'not-linked') await forgetLink(kind);
  reportActivity(kind, { error });
  if (
    !isNews ||
    !NEEDS_THE_USER.includes(error.failure) ||
    navigationRef.current?.getCurrentRoute()?.name === 'Calendars'
  )
    return;
  const open = (): void => {
    dismissNotice(noticeId(kind));
    openScreen('Calendars');
  };
  showNotice({
    id: noticeId(kind),
    tone: 'warning',
    text: error.message,
    action: { label: 'Open Calendars', run: open },
  });
}

async function runRound(kind: LinkKind): Promise<void> {
  const rounds = ROUNDS[kind];
  const reads = rounds.wantsRead || rounds.failures > 0;
  rounds.wantsRead = false;
  if (!linkOf(kind) || (!reads && waitingJobs(kind).length === 0)) return;
  reportActivity(kind, { task: 'syncing' });
  try {
    if (reads) {
      acceptCalendars(kind, await sourceOf(kind).calendars());
      // A calendar that takes no writes for now can still be read.
      await sendCopies(kind).finally(() => readLink(kind));
      rounds.dueAt = Date.now() + MINUTES_BETWEEN_READS * MINUTE_MS;
    } else await sendCopies(kind);
    rounds.failures = 0;
    dismissNotice(noticeId(kind));
    reportActivity(kind, { error: null });
  } catch (error) {
    rounds.dueAt = Date.now() + Math.min(2 ** rounds.failures - 1, MINUTES_BETWEEN_READS) * MINUTE_MS;
    rounds.failures += 1;
    if (linkOf(kind)) await reportFailure(kind, asCalendarError(error));
  } finally {
    reportActivity(kind, { task: null });
  }
}

/** One thing at a time happens to a link, so a read never judges a copy that is being written. */
export const inTurnOf = (kind: LinkKind): Queue => ROUNDS[kind].inTurn;

/** Writes what is waiting. It never rejects. */
export function sendWaiting(kind: LinkKind): Promise<void> {
  return inTurnOf(kind)(() => runRound(kind));
}

/** Writes what is waiting, then reads. It never rejects. */
export function syncLink(kind: LinkKind): Promise<void> {
  Object.assign(ROUNDS[kind], { wantsRead: true, dueAt: Infinity });
  return sendWaiting(kind);
}

export async function syncAll(): Promise<void> {
  await Promise.all(linkedKinds().map(syncLink));
}

async function finishRounds(kind: LinkKind): Promise<void> {
  // Linking waits for the user, who may never come back to it.
  if (useActivityStore.getState()[kind].task !== 'linking') await inTurnOf(kind)(async () => undefined);
  ROUNDS[kind] = newRounds();
}

export async function startSyncing(): Promise<Stop> {
  const [, closeOutbox] = await Promise.all([openEventCache(), openOutbox()]);
  const syncWhere = (isDue: (rounds: Rounds) => boolean): void => {
    for (const kind of linkedKinds()) if (isDue(ROUNDS[kind])) void syncLink(kind);
  };
  return inOrder(
    onReturnToApp(syncAll),
    onReconnect(() => syncWhere(({ failures }) => failures > 0)),
    useClockStore.subscribe(({ now }) => syncWhere(({ dueAt }) => dueAt <= now)),
    () => Promise.all(LINK_KINDS.map(finishRounds)),
    closeOutbox,
    forgetting(useEventsStore),
    forgetting(useActivityStore),
  );
}
