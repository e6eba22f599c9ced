import { PHONE_RETURN_URL } from '@/core/calendars/consent-return';
import { FUNCTIONS_URL } from '@/dev/local-cloud/addresses';
import {
  finishCalendarLink,
  listCalendars,
  revokeUnusedCalendarLinks,
  startCalendarLink,
  unlinkCalendar,
} from '@/functions/src/calendar';
import { adminDb, newGuest } from '../support/cloud';
import { newGoogleAccount } from '../support/google';
import { consent, linkCalendar, startLink } from './support/calendars';
import { outcomeOf, run, signIn, stopClock } from './support/in-process';

const linkDoc = ({ uid }) => adminDb.doc(`calendarLinks/${uid}`);
const linkedAddress = (session) =>
  run(listCalendars, {}, session).then(
    ([calendar]) => calendar.account,
    (error) => error.details.reason,
  );

afterEach(() => jest.useRealTimers());

describe('linking', () => {
  test('a guest links without signing in, and the stored tokens are unreadable', async () => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    expect(await linkedAddress(guest)).toBe(google.address);

    const { tokens, ...rest } = (await linkDoc(guest).get()).data();
    expect(Object.values(tokens).join() + JSON.stringify(rest)).not.toMatch(/access-|refresh-|calendar\.test/);
  });

  test('a consent page passed to someone else links neither of them', async () => {
    const [starter, other] = await Promise.all([newGuest(), newGuest()]);
    const google = newGoogleAccount();
    const { consentUrl, state } = await startLink(starter);
    const answer = await consent(consentUrl, google.address);

    const hop = await fetch(`${FUNCTIONS_URL}/calendarConsent?${new URLSearchParams(answer)}`, { redirect: 'manual' });
    expect(hop.headers.get('location')).toBe(`${PHONE_RETURN_URL}?state=${state}&code=${answer.code}`);
    expect(await outcomeOf(run(finishCalendarLink, answer, other))).toBe('consent-expired');
    expect(await outcomeOf(run(finishCalendarLink, { state, code: 'unknown' }, starter))).not.toBe('ok');

    expect([await linkedAddress(starter), await linkedAddress(other)]).toEqual(['not-linked', 'not-linked']);
    expect(await google.isGranted()).toBe(false);
  });

  test('a code is no use with another attempt', async () => {
    const [first, second] = await Promise.all([newGuest(), newGuest()]);
    const { code } = await consent((await startLink(first)).consentUrl, newGoogleAccount().address);
    const { state } = await startLink(second);
    expect(await outcomeOf(run(finishCalendarLink, { state, code }, second))).not.toBe('ok');
    expect(await linkedAddress(second)).toBe('not-linked');
  });

  test('an attempt works once, for 15 minutes', async () => {
    const guest = await newGuest();
    const wait = stopClock(Date.now());
    const newAnswer = async () => consent((await startLink(guest)).consentUrl, newGoogleAccount().address);
    const [prompt, late] = [await newAnswer(), await newAnswer()];
    wait(15 * 60 - 1);
    expect(await outcomeOf(run(finishCalendarLink, prompt, guest))).toBe('ok');
    expect(await outcomeOf(run(finishCalendarLink, prompt, guest))).toBe('consent-expired');
    wait(1);
    expect(await outcomeOf(run(finishCalendarLink, late, guest))).toBe('consent-expired');
  });

  test.each(['http://127.0.0.1:8030/calendar-linked', 'http://127.0.0.1:8099/share', 'otherapp://calendar-linked'])(
    'the code is never sent to %s',
    async (returnUrl) => {
      expect(await outcomeOf(run(startCalendarLink, { returnUrl }, await newGuest()))).toBe('not-set-up');
    },
  );

  test('a permission left unticked links nothing, and says so', async () => {
    const guest = await newGuest();
    const { consentUrl } = await startLink(guest);
    const answer = await consent(consentUrl, newGoogleAccount().address, (scope) => scope.endsWith('readonly'));
    expect(await outcomeOf(run(finishCalendarLink, answer, guest))).toBe('consent-partial');
    expect(await linkedAddress(guest)).toBe('not-linked');
  });
});

describe('a link’s life', () => {
  test('it survives a sign-in', async () => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    expect(await linkedAddress(await signIn(undefined, guest))).toBe(google.address);
  });

  test('a guest’s link to another Google account gives way to the account’s own, and is revoked', async () => {
    const account = await signIn();
    const older = await linkCalendar(account);
    const guest = await newGuest();
    const newer = await linkCalendar(guest);

    expect(await linkedAddress(await signIn(account.email, guest))).toBe(older.address);
    expect((await linkDoc(guest).get()).exists).toBe(false);
    await revokeUnusedCalendarLinks.run({});
    expect([await older.isGranted(), await newer.isGranted()]).toEqual([true, false]);
  });

  test('an expired access token is renewed once and kept', async () => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    await google.expireAccessTokens();
    const sealed = async () => (await linkDoc(guest).get()).get('tokens.data');
    const first = await sealed();
    expect(await linkedAddress(guest)).toBe(google.address);
    const renewed = await sealed();
    await linkedAddress(guest);
    expect(renewed).not.toEqual(first);
    expect(await sealed()).toEqual(renewed);
  });

  test('access withdrawn at Google asks for a new link, which then works', async () => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    await google.withdrawAccess();
    expect(await linkedAddress(guest)).toBe('access-lost');
    await linkCalendar(guest, google);
    expect(await linkedAddress(guest)).toBe(google.address);
  });

  test('unlinking revokes the grant, but not under a second device that still uses it', async () => {
    const [phone, tablet] = await Promise.all([newGuest(), newGuest()]);
    const google = await linkCalendar(tablet, await linkCalendar(phone));
    await run(unlinkCalendar, {}, phone);
    expect([await linkedAddress(phone), await linkedAddress(tablet)]).toEqual(['not-linked', google.address]);

    await run(unlinkCalendar, {}, tablet);
    expect(await google.isGranted()).toBe(false);
    expect(await outcomeOf(run(unlinkCalendar, {}, tablet))).toBe('ok');
  });

  test('a revocation that Google missed is made by the daily job', async () => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    await google.setRevokingDown(true);
    await run(unlinkCalendar, {}, guest);
    expect([await linkedAddress(guest), await google.isGranted()]).toEqual(['not-linked', true]);

    await google.setRevokingDown(false);
    await revokeUnusedCalendarLinks.run({});
    expect(await google.isGranted()).toBe(false);
    expect((await adminDb.collection('retiredCalendarLinks').get()).empty).toBe(true);
  });

  test.each([
    [89, true],
    [91, false],
  ])('after %i idle days the grant stands: %s', async (days, stands) => {
    const guest = await newGuest();
    const google = await linkCalendar(guest);
    await linkDoc(guest).update({ usedAt: Date.now() - days * 86_400_000 });
    await revokeUnusedCalendarLinks.run({});
    expect([await google.isGranted(), (await linkDoc(guest).get()).exists]).toEqual([stands, stands]);
  });
});
