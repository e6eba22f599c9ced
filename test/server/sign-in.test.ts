import { logged } from './support/log';
import { requestCode } from '@/functions/src/sign-in/request-code';
import { verifyCode } from '@/functions/src/sign-in/verify-code';
import { digest } from '@/functions/src/shared/documents';
import { identify } from '@/functions/src/shared/caller';
import { SMTPServer } from 'smtp-server';
import {
  adminAuth,
  adminDb,
  authenticate,
  entitlementOf,
  mailedCode,
  mailTo,
  newAddress,
  newGuest,
  setEntitlement,
  trialWith,
} from '../support/cloud';
import { outcomeOf, run, signIn, stopClock } from './support/in-process';

const ask = (email, network?) => run(requestCode, { email }, undefined, network);
const verify = (email, code) => run(verifyCode, { email, code });
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const countIn = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

async function pendingCode() {
  const email = newAddress();
  await ask(email);
  return { email, code: await mailedCode(email) };
}

afterEach(() => {
  jest.useRealTimers().restoreAllMocks();
});

test('an address is one account, whatever its case and spaces', async () => {
  const { uid, email, auth } = await signIn();
  expect(await identify(auth)).toEqual({ kind: 'account', uid });

  await ask(` ${email.toUpperCase()}\u200B\n`);
  const { account } = await verify(email.replace('@', ' @ '), await mailedCode(email));
  expect(account).toEqual({ uid, email });
});

test('the database holds neither the code nor the address that asked for it', async () => {
  const { email, code } = await pendingCode();
  const { hash, ...rest } = (await adminDb.doc(`signInCodes/${digest(email)}`).get()).data();
  expect(Object.keys(rest).sort()).toEqual(['expiresAt', 'sentAt', 'triesLeft']);
  expect(hash).toHaveLength(32);
  expect(hash.includes(code)).toBe(false);
});

test('a code works once, also when it is sent twice at the same moment', async () => {
  const { email, code } = await pendingCode();
  const outcomes = await Promise.all([1, 2].map(() => outcomeOf(verify(email, code))));
  expect(outcomes.sort()).toEqual(['code-expired', 'ok']);
});

test('a used code works again only for the device that used it', async () => {
  const { email, code } = await pendingCode();
  const outcomes = [];
  for (const retryKey of ['phone', 'phone', 'tablet', undefined]) {
    outcomes.push(await outcomeOf(run(verifyCode, { email, code, retryKey })));
  }
  expect(outcomes).toEqual(['ok', 'ok', 'code-expired', 'code-expired']);
  expect(await outcomeOf(ask(email))).toBe('ok');
});

test('a code lasts ten minutes', async () => {
  const pass = stopClock();
  const { email, code } = await pendingCode();
  pass(599);
  expect(await outcomeOf(verify(email, otherThan(code)))).toBe('wrong-code');
  pass(1);
  expect(await outcomeOf(verify(email, code))).toBe('code-expired');
});

test('five wrong tries kill a code, also in parallel', async () => {
  const { email, code } = await pendingCode();
  const guesses = Array.from({ length: 8 }, (_, index) => outcomeOf(verify(email, otherThan(code, index + 1))));
  const outcomes = await Promise.all(guesses);
  expect([countIn(outcomes, 'wrong-code'), countIn(outcomes, 'too-many-tries')]).toEqual([4, 4]);
  expect(await outcomeOf(verify(email, code))).toBe('too-many-tries');
});

test('a resend is refused for 30 seconds, then replaces the code', async () => {
  const pass = stopClock();
  const { email } = await pendingCode();
  const storedCode = async () => (await adminDb.doc(`signInCodes/${digest(email)}`).get()).data();
  pass(12);
  await expect(ask(email)).rejects.toMatchObject({ details: { reason: 'retry-after', retryAfterSec: 18 } });
  expect(await mailTo(email)).toHaveLength(1);
  pass(18);
  await ask(email);
  expect(await storedCode()).toMatchObject({ sentAt: Date.now(), triesLeft: 5 });
  expect(await outcomeOf(verify(email, await mailedCode(email)))).toBe('ok');
});

test('an address gets six codes an hour, and its last one still works', async () => {
  const pass = stopClock();
  const email = newAddress();
  for (let sent = 0; sent < 6; sent += 1) {
    await ask(email);
    pass(30);
  }
  await expect(ask(email)).rejects.toMatchObject({ details: { reason: 'rate-limited', retryAfterSec: 3420 } });
  expect(await outcomeOf(verify(email, await mailedCode(email)))).toBe('ok');
});

test('a network gets 30 requests an hour, whatever it says of itself', async () => {
  stopClock();
  const email = newAddress();
  for (let sent = 0; sent < 30; sent += 1) await outcomeOf(ask(email, `192.0.2.${sent}, 203.0.113.7`));
  expect(await outcomeOf(ask(newAddress(), '192.0.2.99, 203.0.113.7'))).toBe('rate-limited');
  expect(await outcomeOf(ask(newAddress(), '203.0.113.8'))).toBe('ok');
});

test('replies are the same for an address with an account and one without', async () => {
  const repliesFor = async (email) => [
    await outcomeOf(verify(email, '123456')),
    await ask(email),
    await verify(email, otherThan(await mailedCode(email))).catch((error) => error.toJSON()),
  ];
  expect(await repliesFor((await signIn()).email)).toEqual(await repliesFor(newAddress()));
});

test.each(['', 'sam', 'sam@home', 'a@dayleaf.test, b@dayleaf.test', 'a@dayleaf.test\r\nBcc: b@dayleaf.test', 7])(
  '%j is not an address',
  async (email) => expect(await outcomeOf(ask(email))).toBe('bad-request'),
);

test('a mail server that refuses is reported, the last code lives on, and the user can try again at once', async () => {
  const pass = stopClock();
  const earlier = await pendingCode();
  pass(30);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const env = jest.replaceProperty(process, 'env', {
    ...process.env,
    SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
  });
  const email = newAddress();
  const outcomes = await Promise.all([email, earlier.email].map((to) => outcomeOf(ask(to))));
  server.close();
  env.restore();

  expect(outcomes).toEqual(['mail-failed', 'mail-failed']);
  expect(await outcomeOf(verify(earlier.email, earlier.code))).toBe('ok');
  expect(await outcomeOf(verify(email, '123456'))).toBe('code-expired');
  expect(logged).toHaveBeenCalledWith(expect.not.stringContaining(email));
  expect(await outcomeOf(ask(email))).toBe('ok');
});

test('whoever claims an address with a password first does not get its account', async () => {
  const email = newAddress();
  const squatter = await authenticate('signUp', { email, password: 'long enough' });
  expect((await signIn(email)).uid).not.toBe(squatter.uid);
  expect(await identify(squatter.auth)).toBe('signed-out');
});

test("signing in moves a guest's trial into the account and deletes the guest", async () => {
  const guest = await newGuest();
  const trial = trialWith(7);
  await setEntitlement(guest.uid, trial);
  const { uid } = await signIn(newAddress(), guest);

  expect(await entitlementOf(uid)).toMatchObject(trial);
  expect(await entitlementOf(guest.uid)).toBeUndefined();
  await expect(adminAuth.getUser(guest.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await identify(guest.auth)).toBe('deleted');
});

test('a guest who may be somebody else is left as they are', async () => {
  const guest = await newGuest();
  await setEntitlement(guest.uid, trialWith(7));
  const { account } = await run(verifyCode, { ...(await pendingCode()), bringsGuest: false }, guest);
  expect(await entitlementOf(account.uid)).toBeUndefined();
  expect(await identify(guest.auth)).toMatchObject({ kind: 'guest' });
});

test("a deleted account's token is dead, and its address starts afresh", async () => {
  const { uid, email, auth } = await signIn();
  await adminDb.doc(`users/${uid}`).delete();
  expect((await signIn(email)).uid).not.toBe(uid);
  expect(await identify(auth)).toBe('deleted');
});
