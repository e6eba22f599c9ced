import { countOf } from '@/core/model/text';
import { askAfterAccount } from '@/services/cloud/account-standing';
import { untilSwitch } from '@/services/storage/profile';
import { useActivityStore } from '../calendars/activity-store';
import { linkedKinds } from '../calendars/links-store';
import { leaveAccount, loseAccount } from '../cloud/leave-account';
import { ask } from '../question-store';
import { countUnsent } from '../sync/sync';

const KEEP = 'Sign out and keep my plan';
const ERASE = 'Sign out and erase it here';
const STAY = 'Stay signed in';

const NO_ANSWER = 'Your account can’t be reached, so this may be your only copy. You can erase it later, in Settings.';
const PUT_AWAY = 'Signed out. Your plan is put away on this device until you sign in again.';

const CALENDAR_FATES = {
  web: 'Google Calendar stays linked to your account. Its events leave until you sign in again.',
  device: 'This phone’s calendar is put away with your plan. Erasing unlinks it.',
};

function describeUnsent(count: number, place: string): string {
  const [have, them] = count === 1 ? ['hasn’t', 'it'] : ['haven’t', 'them'];
  return `${countOf(count, 'change')} ${have} reached your ${place} yet. Erasing loses ${them} for good.`;
}

async function describeErasing(uid: string): Promise<string> {
  const unsent = await countUnsent(uid);
  const plan = unsent > 0 ? describeUnsent(unsent, 'account') : 'Your whole plan is in your account.';
  return `${plan} Drafts and text read from files are only on this device.`;
}

function describeCalendars(): string[] {
  return linkedKinds().map((kind) => {
    const { waiting } = useActivityStore.getState()[kind];
    return waiting > 0 ? `${CALENDAR_FATES[kind]} ${describeUnsent(waiting, 'calendar')}` : CALENDAR_FATES[kind];
  });
}

/** Erasing is offered, and done, only just after the server has said that the account is there. */
export async function signOut(uid: string): Promise<void> {
  const switched = untilSwitch();
  const standing = await askAfterAccount(uid);
  if (standing === 'deleted') return loseAccount();
  const lines = [standing === 'there' ? await describeErasing(uid) : NO_ANSWER, ...describeCalendars()];
  if (switched.aborted) return;
  const answer = await ask({
    title: 'Sign out?',
    message: 'If you keep your plan, it is put away on this device until you sign in again, and its reminders stop.',
    lines,
    answers: standing === 'there' ? [KEEP, ERASE, STAY] : [KEEP, STAY],
    dangerous: ERASE,
  });
  if (answer === KEEP) return leaveAccount(uid, 'put-away', PUT_AWAY);
  if (answer !== ERASE) return;

  const lastWord = await askAfterAccount(uid);
  if (lastWord === 'deleted') return loseAccount();
  if (switched.aborted) return;
  if (lastWord === 'no-answer') return leaveAccount(uid, 'put-away', `${PUT_AWAY} ${NO_ANSWER}`);
  return leaveAccount(uid, 'erased', 'Signed out. Your plan is erased from this device.');
}
