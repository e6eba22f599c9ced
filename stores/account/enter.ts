import { afterSignIn, predecessorOf, profileInView } from '@/core/account/people';
import type { CloudFailure } from '@/core/cloud/endpoint';
import type { Account } from '@/core/cloud/sign-in';
import { countOf, shorten } from '@/core/model/text';
import { knownFailure } from '@/services/cloud/call-function';
import { withCloudOf } from '@/services/cloud/connection';
import { prefixesOf, removeUnder } from '@/services/storage/keys';
import { newProfileId, readPeople, writePeople } from '@/services/storage/people';
import { withRoom } from '@/services/storage/room';
import { LINK_NAMES, linkedKinds } from '../calendars/links-store';
import { useDraftStore } from '../capture/draft-store';
import { useAccountStore } from '../cloud/account-store';
import { restartFeatures } from '../features';
import { allEntries, openWholePlan } from '../plan/plan-store';
import { ask } from '../question-store';
import { useInboxStore } from '../shares/inbox-store';

const ADD = 'Add it to this account';
const ANSWERS = [ADD, 'Keep it apart'] as const;
const NAMES_SHOWN = 3;
const NAME_CHARS = 60;

async function listWhatIsHere(): Promise<string[]> {
  await openWholePlan();
  const names = allEntries().flatMap(({ record }) =>
    'title' in record ? record.title : 'name' in record ? record.name : [],
  );
  const { shares } = useInboxStore.getState();
  return [
    ...names.slice(0, NAMES_SHOWN).map((name) => shorten(name, NAME_CHARS)),
    names.length > NAMES_SHOWN && countOf(names.length - NAMES_SHOWN, 'more item'),
    useDraftStore.getState().text.trim() !== '' && 'The text in Capture',
    shares.length > 0 && countOf(shares.length, 'share'),
    ...linkedKinds().map((kind) => LINK_NAMES[kind]),
  ].filter((line) => line !== false);
}

/** A device's first account takes the plan, as the sign-in screen says. Later, it may be somebody else's. */
export async function agreeOnSignedOutPlan(email: string): Promise<boolean> {
  if (!(await readPeople()).hasHadAccount) return true;
  const lines = await listWhatIsHere();
  if (lines.length === 0) return false;
  const message = `It’s on this device, but not in the account of ${email}. If you keep it apart, it’s back when you sign out.`;
  return (await ask({ title: 'Is this plan yours?', message, lines, answers: ANSWERS })) === ADD;
}

async function agreeOnPredecessor(account: Account): Promise<boolean> {
  if (!predecessorOf(await readPeople(), account)) return false;
  const message = `The earlier account of ${account.email} was deleted, but its plan is still put away on this device. You can also erase it in Settings.`;
  return (await ask({ title: 'Bring back your old plan?', message, answers: ANSWERS })) === ADD;
}

/** Takes what `verifyCode` returned. Resolves to the cloud's failure, if there is one, and rejects if storage is full. */
export async function enterAccount(
  account: Account,
  token: string,
  signedOutPlan: boolean,
): Promise<CloudFailure | null> {
  const brings = { signedOutPlan, predecessor: await agreeOnPredecessor(account) };
  const spareId = newProfileId();
  const { id } = profileInView(afterSignIn(await readPeople(), account, brings, spareId));
  const session = await withCloudOf(id, (cloud) => withRoom(() => cloud.signIn(token)));
  if (!session.ok) return knownFailure(session);

  await restartFeatures(async () => {
    const people = await readPeople();
    const isOwn = people.accounts.some(({ uid }) => uid === account.uid);
    // What a plan knew of another account's server, and that account's switch, are not this one's.
    if (!isOwn) await removeUnder(`${prefixesOf(id).value}sync/`);
    await writePeople(afterSignIn(people, account, brings, spareId));
    useAccountStore.setState({ hasJustSignedIn: true });
  }).catch(async (error: unknown) => {
    await withCloudOf(id, (cloud) => cloud.signOut());
    throw error;
  });
  return null;
}
