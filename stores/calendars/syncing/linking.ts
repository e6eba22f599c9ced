import { asCalendarError, type CalendarError } from '@/core/calendars/failures';
import { CALENDAR_LIMITS, type LinkKind, linkKindOf } from '@/core/calendars/model';
import { countOf } from '@/core/model/text';
import { logError } from '@/services/log';
import { untilSwitch } from '@/services/storage/profile';
import { currentAccount } from '../../cloud/account-store';
import { showNotice } from '../../notice-store';
import { currentPlan } from '../../plan/plan-store';
import { ask } from '../../question-store';
import { type LinkActivity, reportActivity } from '../activity-store';
import { defaultTargetCalendarId, targetsOf } from '../default-target';
import { changeLink, changeLinks, linkOf, shownCalendarIds, useLinksStore } from '../links-store';
import { drawEvents } from './event-cache';
import { waitingJobs } from './outbox';
import { forgetLink, inTurnOf, sendWaiting, syncLink } from './rounds';
import { sourceOf } from './sources';

const MAX_TITLES = 8;

const UNLINK_TITLES: Record<LinkKind, string> = {
  web: 'Unlink Google Calendar?',
  device: 'Unlink this phone’s calendar?',
};

async function failureOf(work: Promise<unknown>): Promise<CalendarError | null> {
  try {
    await work;
    return null;
  } catch (error) {
    logError('changing a calendar link', error);
    return asCalendarError(error);
  }
}

/** Shows the task while it runs, and its failure after. Resolves to whether it worked. */
function attempt(kind: LinkKind, task: LinkActivity['task'], work: () => Promise<unknown>): Promise<boolean> {
  const left = untilSwitch();
  return inTurnOf(kind)(async () => {
    reportActivity(kind, { task });
    const error = await failureOf(work());
    if (left.aborted) return false;
    reportActivity(kind, error?.failure === 'cancelled' ? { task: null } : { task: null, error });
    return error === null;
  });
}

function switchOn(kind: LinkKind): Promise<void> {
  if (!linkOf(kind)) changeLinks({ [kind]: { calendars: [], knownIds: [], lastSyncAt: null, reach: 'long' } });
  drawEvents();
  return syncLink(kind);
}

async function getTap(): Promise<boolean> {
  const answer = await ask({
    title: 'Continue to Google',
    message: 'Google’s page opens in a new window. If it doesn’t, allow pop-ups for Dayleaf.',
    answers: ['Continue', 'Not now'],
  });
  return answer === 'Continue';
}

/** Others may be able to read the calendar, so nothing goes into it unasked. */
async function offerDefaultTarget(kind: LinkKind): Promise<void> {
  const targets = targetsOf(useLinksStore.getState()).filter(({ id }) => linkKindOf(id) === kind);
  const target = targets.find(({ isPrimary }) => isPrimary) ?? targets[0];
  if (!target || defaultTargetCalendarId()) return;
  const answer = await ask({
    title: 'Add new items to your calendar?',
    message: `Items that you add from now on can also go in “${target.name}”, with their title, time, place and notes.`,
    answers: ['Add them', 'Keep them in Dayleaf'],
  });
  if (answer === 'Add them') changeLinks({ defaultTargetId: target.id });
}

/** Also renews a link whose access was lost. */
export async function linkCalendars(kind: LinkKind): Promise<void> {
  const isNew = !linkOf(kind);
  if (!(await attempt(kind, 'linking', () => sourceOf(kind).link(getTap)))) return;
  await switchOn(kind);
  if (isNew) await offerDefaultTarget(kind);
}

async function acceptsUnsent(kind: LinkKind): Promise<boolean> {
  const titles = waitingJobs(kind).map(({ itemId, last }) => currentPlan().find('items', itemId)?.title ?? last.title);
  if (titles.length === 0 || !linkOf(kind)) return true;
  const answer = await ask({
    title: `${countOf(titles.length, 'change')} couldn’t be sent`,
    message: 'If you unlink now, the calendar stays wrong about these until you link it again on this device.',
    lines: [...new Set(titles)].slice(0, MAX_TITLES),
    answers: ['Unlink anyway', 'Keep it linked'],
    dangerous: 'Unlink anyway',
  });
  return answer === 'Unlink anyway';
}

export async function unlinkCalendars(kind: LinkKind): Promise<void> {
  const where = kind === 'web' && currentAccount() ? ' on all your devices' : '';
  const answer = await ask({
    title: UNLINK_TITLES[kind],
    message: `Its events leave your timeline${where}. Items already added to it stay there as they are, and catch up with your edits if you link it again.`,
    answers: ['Unlink', 'Keep it linked'],
    dangerous: 'Unlink',
  });
  if (answer !== 'Unlink') return;
  await sendWaiting(kind);
  if (!(await acceptsUnsent(kind))) return;
  await attempt(kind, 'unlinking', async () => {
    await sourceOf(kind).unlink();
    await forgetLink(kind);
  });
}

/** After a sign-in: the account may have been linked on another device. Without an answer, the next start asks again. */
export async function adoptAccountLink(): Promise<void> {
  const left = untilSwitch();
  const isNew = !linkOf('web');
  const error = await failureOf(sourceOf('web').calendars());
  if (left.aborted || (error && !error.needsTheUser)) return;
  changeLinks({ mayHaveAccountLink: false });
  if (error?.failure === 'not-linked') return;
  await switchOn('web');
  if (isNew && !left.aborted) await offerDefaultTarget('web');
}

export async function showCalendar(calendarId: string, isShown: boolean): Promise<void> {
  const kind = linkKindOf(calendarId);
  if (isShown && shownCalendarIds(kind).length >= CALENDAR_LIMITS.shownPerLink) {
    const text = `Dayleaf shows up to ${CALENDAR_LIMITS.shownPerLink} of these calendars. Untick another first.`;
    return showNotice({ id: 'calendars-shown', tone: 'warning', isPassing: true, text });
  }
  changeLink(kind, ({ calendars }) => ({
    calendars: calendars.map((calendar) => (calendar.id === calendarId ? { ...calendar, isShown } : calendar)),
  }));
  drawEvents();
  await syncLink(kind);
}
