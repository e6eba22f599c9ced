import * as z from 'zod/mini';
import { emptyProfile, joined, type People, peopleSchema } from '@/core/account/people';
import { accountSchema } from '@/core/cloud/sign-in';
import { newId } from '../ids';
import { logged } from '../log';
import { FIRST_PROFILE, keysUnder, prefixesOf, profileOfKey, removeUnder } from './keys';
import { withRoom } from './room';
import { savedValue, valueAt } from './saved-value';

const savedPeople = valueAt(() => 'dayleaf/people', peopleSchema);
/** Format 1's sign-in. Every profile still has one, in case the list of people is ever damaged. */
const savedAccount = savedValue('account', z.nullable(accountSchema));
/** Format 1's note of whose the plan was, which could differ from who was signed in. */
const savedOwner = savedValue('sync/owner', z.string());

export const newProfileId = (): string => newId().slice(0, 8);

/** Works out whose each profile is from what it holds. It writes nothing, so neither a kill nor full storage matters. */
async function findPeople(): Promise<People> {
  const ids = new Set((await keysUnder('dayleaf/')).flatMap((key) => profileOfKey(key) ?? []));
  const found = await Promise.all(
    Array.from(ids, async (id) => {
      const [account, owner = account?.uid] = await Promise.all([savedAccount.read(id), savedOwner.read(id)]);
      // A plan that two accounts had their hands on is neither's, until one of them says so.
      return { profile: emptyProfile(id), owner, account: account?.uid === owner ? account : null };
    }),
  );
  const accounts = found.flatMap(({ profile, account }) => (account ? { ...profile, ...account } : []));
  const [unowned = emptyProfile(ids.size > 0 ? `spare${ids.size}` : FIRST_PROFILE), ...others] = found.flatMap(
    ({ profile, account }) => (account ? [] : profile),
  );
  return {
    signedInUid: ids.size === 1 ? (accounts[0]?.uid ?? null) : null,
    accounts,
    signedOut: joined(unowned, ...others),
    hasHadAccount: found.some(({ owner }) => owner !== undefined),
    erased: [],
  };
}

export async function readPeople(): Promise<People> {
  return (await savedPeople.read()) ?? findPeople();
}

export async function writePeople(people: People): Promise<void> {
  await withRoom(() => savedPeople.write(people));
  await Promise.all([
    savedAccount.write(null, people.signedOut.id),
    ...people.accounts.map(({ id, uid, email }) => savedAccount.write({ uid, email }, id)),
  ]).catch(logged('labelling profiles'));
}

export const onPeopleChangedByOtherTab = savedPeople.onWriteByOtherTab;

export function eraseProfiles(ids: readonly string[]): Promise<void> {
  return removeUnder(...ids.flatMap((id) => Object.values(prefixesOf(id))));
}

export async function holdsPlan(profileId: string): Promise<boolean> {
  const { shelf, journal } = prefixesOf(profileId);
  const isTrace = (key: string): boolean => /\/plan\/(?:settings|deleted)\//.test(key);
  return !(await keysUnder(shelf, journal)).every(isTrace);
}
