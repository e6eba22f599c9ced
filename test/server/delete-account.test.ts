import { COLLECTIONS } from '@/core/model/records';
import { deleteAccount, finishDeletions } from '@/functions/src/account';
import { setPlan } from '@/functions/src/account/plans';
import { digest } from '@/functions/src/shared/documents';
import { auth, db } from '@/functions/src/shared/firebase';
import { requestCode } from '@/functions/src/sign-in/request-code';
import { adminDb, newAddress, newGuest, setEntitlement, trialWith } from '../support/cloud';
import { tracesOf } from '../support/database-scan';
import { linkCalendar, startLink } from './support/calendars';
import { outcomeOf, run, signIn } from './support/in-process';

const askToDelete = (session, confirmation = 'DELETE') => run(deleteAccount, { confirmation }, session);

async function accountWithRecords(guest?) {
  const account = await signIn(newAddress(), guest);
  await Promise.all(COLLECTIONS.map((name) => adminDb.doc(`users/${account.uid}/${name}/one`).set({ id: 'one' })));
  await setPlan(account.uid, 'monthly', null);
  return account;
}

afterEach(() => jest.restoreAllMocks());

test('a deletion leaves no trace of the account, its guest or its address, and spares other accounts', async () => {
  const guest = await newGuest();
  await setEntitlement(guest.uid, trialWith(3));
  const google = await linkCalendar(guest);
  await startLink(guest);
  const [account, neighbour] = await Promise.all([accountWithRecords(guest), accountWithRecords()]);
  await startLink(account);
  await run(requestCode, { email: account.email });
  const names = [account.uid, guest.uid, account.email, digest(account.email)];
  expect(await tracesOf(...names)).toEqual(
    expect.arrayContaining([
      ...['users', 'entitlements', 'calendarLinks', 'auth'].map((place) => `${place}/${account.uid}`),
      ...['emailIndex', 'signInCodes'].map((place) => `${place}/${digest(account.email)}`),
      `users/${account.uid}/sessions/one`,
    ]),
  );
  const ofNeighbour = await tracesOf(neighbour.uid);

  await Promise.all([askToDelete(account), askToDelete(account)]);
  expect(await outcomeOf(askToDelete(account))).toBe('ok');
  expect(await outcomeOf(setPlan(account.uid, 'yearly', null))).toBe('account-deleted');
  expect(await tracesOf(...names)).toEqual([]);
  expect(await google.isGranted()).toBe(false);
  expect(await tracesOf(neighbour.uid)).toEqual(ofNeighbour);
});

test.each([
  ['the records', () => jest.spyOn(db, 'recursiveDelete'), () => finishDeletions.run({})],
  ['the Auth user', () => jest.spyOn(auth, 'deleteUser'), askToDelete],
])('a deletion cut short before %s is finished later, sparing the address’s new account', async (_, spy, finish) => {
  const account = await accountWithRecords();
  spy().mockRejectedValueOnce(new Error('Interrupted'));
  await expect(askToDelete(account)).rejects.toThrow('Interrupted');
  expect(await tracesOf(account.uid)).toContain(`auth/${account.uid}`);
  const fresh = await signIn(account.email);

  await finish(account);
  expect(await tracesOf(account.uid)).toEqual([]);
  expect((await signIn(account.email)).uid).toBe(fresh.uid);
});

test('nothing is deleted without an account or without the typed word', async () => {
  const account = await signIn();
  expect(await outcomeOf(askToDelete(undefined))).toBe('sign-in-needed');
  expect(await outcomeOf(askToDelete(await newGuest()))).toBe('sign-in-needed');
  expect(await outcomeOf(askToDelete(account, 'yes'))).toBe('bad-request');
  expect((await adminDb.doc(`users/${account.uid}`).get()).exists).toBe(true);
});
