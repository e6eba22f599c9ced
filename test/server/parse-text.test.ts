import { randomUUID } from 'node:crypto';
import { EMPTY_READING } from '@/core/model/reading';
import { once } from 'node:events';
import { EMPTY_READING } from '@/core/model/reading';
import { createServer } from 'node:http';
import { EMPTY_READING } from '@/core/model/reading';
import { json } from 'node:stream/consumers';
import { EMPTY_READING } from '@/core/model/reading';
import { cancelParse, parseText } from '@/functions/src/parse/parse-text';
import { EMPTY_READING } from '@/core/model/reading';
import { readPdfText, readScannedPdf } from '@/functions/src/pdf/read-pdf';
import { EMPTY_READING } from '@/core/model/reading';
import { readPhoto } from '@/functions/src/photo/read-photo';
import { EMPTY_READING } from '@/core/model/reading';
import { repairAndRead } from '@/functions/src/photo/repair-and-read';
import { EMPTY_READING } from '@/core/model/reading';
import { adminDb, entitlementOf, newAddress, newGuest, setEntitlement, trialWith } from '../support/cloud';
import { EMPTY_READING } from '@/core/model/reading';
import { NOW, ZONE } from '../support/records';
import { EMPTY_READING } from '@/core/model/reading';
import { outcomeOf, run, signIn, stopClock } from './support/in-process';
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
// Their native libraries don't load under Jest. The browser tests run the real ones through the same function.
import { EMPTY_READING } from '@/core/model/reading';
jest.mock('@/functions/src/photo/read-photo', () => ({ readPhoto: jest.fn() }));
import { EMPTY_READING } from '@/core/model/reading';
jest.mock('@/functions/src/pdf/read-pdf', () => ({ readPdfText: jest.fn(), readScannedPdf: jest.fn() }));
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
const DAY_SEC = 86_400;
import { EMPTY_READING } from '@/core/model/reading';
const context = { now: NOW, zone: ZONE, locale: 'en-GB' };
import { EMPTY_READING } from '@/core/model/reading';
const TEXT = { kind: 'text', text: 'Dentist Tue 3pm' };
import { EMPTY_READING } from '@/core/model/reading';
const PHOTO = { kind: 'photo', base64: 'AAAA' };
import { EMPTY_READING } from '@/core/model/reading';
const PDF = { kind: 'pdf', base64: 'AAAA' };
import { EMPTY_READING } from '@/core/model/reading';
const DENTIST = { title: 'Dentist', date: '2027-01-12', start: '15:00' };
import { EMPTY_READING } from '@/core/model/reading';
const READ = repairAndRead(TEXT.text, context);
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
function parse(session, source = TEXT, fields = {}) {
import { EMPTY_READING } from '@/core/model/reading';
  const ids = { requestId: randomUUID(), attemptId: randomUUID() };
import { EMPTY_READING } from '@/core/model/reading';
  return run(parseText, { ...ids, consent: true, source, context, deviceTrial: {}, ...fields }, session);
import { EMPTY_READING } from '@/core/model/reading';
}
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
const runsUsed = async ({ uid }) => (await entitlementOf(uid))?.trialSuccessCount;
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
async function entitled(signingIn, entitlement) {
import { EMPTY_READING } from '@/core/model/reading';
  const session = await signingIn;
import { EMPTY_READING } from '@/core/model/reading';
  await setEntitlement(session.uid, entitlement);
import { EMPTY_READING } from '@/core/model/reading';
  return session;
import { EMPTY_READING } from '@/core/model/reading';
}
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
/** Resolves once the next photo is being read, to a function that lets that reading finish. */
import { EMPTY_READING } from '@/core/model/reading';
const nextPhotoUnderWay = () =>
import { EMPTY_READING } from '@/core/model/reading';
  new Promise((started) =>
import { EMPTY_READING } from '@/core/model/reading';
    readPhoto.mockImplementationOnce(() => new Promise((finish) => started(() => finish(READ)))),
import { EMPTY_READING } from '@/core/model/reading';
  );
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
afterEach(() => {
import { EMPTY_READING } from '@/core/model/reading';
  jest.useRealTimers().restoreAllMocks().resetAllMocks();
import { EMPTY_READING } from '@/core/model/reading';
});
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
describe('who may parse', () => {
import { EMPTY_READING } from '@/core/model/reading';
  test("a guest's first text starts the trial, and none of it is stored", async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    stopClock();
import { EMPTY_READING } from '@/core/model/reading';
    const { reading, entitlement } = await parse(guest);
import { EMPTY_READING } from '@/core/model/reading';
    expect(reading.items).toMatchObject([DENTIST]);
import { EMPTY_READING } from '@/core/model/reading';
    expect(entitlement).toMatchObject({ plan: 'trial', trialStartedAt: Date.now(), trialSuccessCount: 1 });
import { EMPTY_READING } from '@/core/model/reading';
    expect(JSON.stringify(await entitlementOf(guest.uid))).not.toMatch(/dentist/i);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('nothing is read without a token, or without consent', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(undefined))).toBe('sign-in-needed');
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest, TEXT, { consent: false }))).toBe('no-consent');
import { EMPTY_READING } from '@/core/model/reading';
    expect(await entitlementOf(guest.uid)).toBeUndefined();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('check 8: a photo is refused without a sign-in', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(await newGuest(), PHOTO))).toBe('sign-in-needed');
import { EMPTY_READING } from '@/core/model/reading';
    expect(readPhoto).not.toHaveBeenCalled();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test("a PDF's own text is free, even after the trial", async () => {
import { EMPTY_READING } from '@/core/model/reading';
    readPdfText.mockResolvedValue(READ);
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await entitled(newGuest(), trialWith(20));
import { EMPTY_READING } from '@/core/model/reading';
    expect(await parse(guest, PDF)).toMatchObject({ reading: { items: [DENTIST] }, entitlement: null });
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(guest)).toBe(20);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('a scanned PDF is a photo: signed in, and counted', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    readPdfText.mockResolvedValue({ ok: false, problem: 'scanned' });
import { EMPTY_READING } from '@/core/model/reading';
    readScannedPdf.mockResolvedValue(READ);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(await newGuest(), PDF))).toBe('sign-in-needed');
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(await signIn(), PDF)).entitlement.trialSuccessCount).toBe(1);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('uncounted calls are limited too', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    readPdfText.mockResolvedValue(READ);
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    stopClock();
import { EMPTY_READING } from '@/core/model/reading';
    for (let call = 0; call < 40; call += 1) await parse(guest, PDF);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest, PDF))).toBe('rate-limited');
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test.each([
import { EMPTY_READING } from '@/core/model/reading';
    ['text-too-long', { kind: 'text', text: 'a'.repeat(100_001) }, {}],
import { EMPTY_READING } from '@/core/model/reading';
    ['file-too-large', { kind: 'photo', base64: 'A'.repeat(13_400_000) }, {}],
import { EMPTY_READING } from '@/core/model/reading';
    ['bad-request', { kind: 'audio', base64: '' }, {}],
import { EMPTY_READING } from '@/core/model/reading';
    ['bad-request', TEXT, { context: { ...context, zone: 'Mars/Olympus' } }],
import { EMPTY_READING } from '@/core/model/reading';
  ])('%s is refused before any work', async (reason, source, fields) => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest, source, fields))).toBe(reason);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await entitlementOf(guest.uid)).toBeUndefined();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';
});
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
describe('the quota', () => {
import { EMPTY_READING } from '@/core/model/reading';
  test('check 6: the 20th run is the last of the trial', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await entitled(newGuest(), trialWith(19));
import { EMPTY_READING } from '@/core/model/reading';
    expect([await outcomeOf(parse(guest)), await outcomeOf(parse(guest))]).toEqual(['ok', 'quota-spent']);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(guest)).toBe(20);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test("the trial ends after 14 days by the server's clock, whatever the phone's says", async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    const pass = stopClock();
import { EMPTY_READING } from '@/core/model/reading';
    await parse(guest);
import { EMPTY_READING } from '@/core/model/reading';
    pass(14 * DAY_SEC - 1);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest))).toBe('ok');
import { EMPTY_READING } from '@/core/model/reading';
    pass(1);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest))).toBe('quota-spent');
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('a yearly plan has 100 runs a month, reset on the billing day, until it lapses', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const subscribedAt = Date.UTC(2040, 0, 31);
import { EMPTY_READING } from '@/core/model/reading';
    const plan = { plan: 'yearly', subscribedAt, periodStart: subscribedAt, paidUntil: Date.UTC(2041, 0, 31) };
import { EMPTY_READING } from '@/core/model/reading';
    const account = await entitled(signIn(), { ...plan, periodUsed: 99 });
import { EMPTY_READING } from '@/core/model/reading';
    const pass = stopClock(Date.UTC(2040, 1, 28));
import { EMPTY_READING } from '@/core/model/reading';
    expect([await outcomeOf(parse(account)), await outcomeOf(parse(account))]).toEqual(['ok', 'quota-spent']);
import { EMPTY_READING } from '@/core/model/reading';
    pass(DAY_SEC);
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(account)).entitlement).toMatchObject({ periodStart: Date.UTC(2040, 1, 29), periodUsed: 1 });
import { EMPTY_READING } from '@/core/model/reading';
    jest.setSystemTime(plan.paidUntil);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(account))).toBe('quota-spent');
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('parallel calls cannot overspend', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await entitled(newGuest(), trialWith(19));
import { EMPTY_READING } from '@/core/model/reading';
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => outcomeOf(parse(guest))));
import { EMPTY_READING } from '@/core/model/reading';
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(guest)).toBe(20);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('a retried request counts once, but its id buys nothing else', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await entitled(newGuest(), trialWith(19));
import { EMPTY_READING } from '@/core/model/reading';
    const same = { requestId: randomUUID() };
import { EMPTY_READING } from '@/core/model/reading';
    await parse(guest, TEXT, same);
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(guest, TEXT, same)).entitlement.trialSuccessCount).toBe(20);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(guest, { kind: 'text', text: 'Gym Wed 6pm' }, same))).toBe('quota-spent');
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('a retry that overtakes the first try counts once', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const account = await entitled(signIn(), trialWith(19));
import { EMPTY_READING } from '@/core/model/reading';
    const same = { requestId: randomUUID() };
import { EMPTY_READING } from '@/core/model/reading';
    const underWay = nextPhotoUnderWay();
import { EMPTY_READING } from '@/core/model/reading';
    const first = parse(account, PHOTO, same);
import { EMPTY_READING } from '@/core/model/reading';
    const finish = await underWay;
import { EMPTY_READING } from '@/core/model/reading';
    readPhoto.mockResolvedValue(READ);
import { EMPTY_READING } from '@/core/model/reading';
    await parse(account, PHOTO, same);
import { EMPTY_READING } from '@/core/model/reading';
    finish();
import { EMPTY_READING } from '@/core/model/reading';
    expect((await first).entitlement.trialSuccessCount).toBe(20);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('signing out starts no new trial, and signing in again counts no run twice', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const email = newAddress();
import { EMPTY_READING } from '@/core/model/reading';
    const deviceTrial = trialWith(8);
import { EMPTY_READING } from '@/core/model/reading';
    const account = await entitled(signIn(email), deviceTrial);
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(guest, TEXT, { deviceTrial })).entitlement).toMatchObject({
import { EMPTY_READING } from '@/core/model/reading';
      ...deviceTrial,
import { EMPTY_READING } from '@/core/model/reading';
      trialSuccessCount: 9,
import { EMPTY_READING } from '@/core/model/reading';
    });
import { EMPTY_READING } from '@/core/model/reading';
    await signIn(email, guest);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(account)).toBe(9);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('nothing that the app sends lengthens a trial or grants a plan', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const deviceTrial = { trialStartedAt: Date.UTC(2999, 0, 1), trialSuccessCount: 0, plan: 'yearly' };
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(await entitled(newGuest(), trialWith(20)), TEXT, { deviceTrial }))).toBe(
import { EMPTY_READING } from '@/core/model/reading';
      'quota-spent',
import { EMPTY_READING } from '@/core/model/reading';
    );
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    stopClock();
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(guest, TEXT, { deviceTrial })).entitlement).toMatchObject({
import { EMPTY_READING } from '@/core/model/reading';
      plan: 'trial',
import { EMPTY_READING } from '@/core/model/reading';
      trialStartedAt: Date.now(),
import { EMPTY_READING } from '@/core/model/reading';
    });
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';
});
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
describe('runs that do not count', () => {
import { EMPTY_READING } from '@/core/model/reading';
  let account;
import { EMPTY_READING } from '@/core/model/reading';
  beforeEach(async () => {
import { EMPTY_READING } from '@/core/model/reading';
    account = await entitled(signIn(), trialWith(19));
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  async function expectLastRunUnspent() {
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(account)).toBe(19);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(account))).toBe('ok');
import { EMPTY_READING } from '@/core/model/reading';
  }
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('check 7: one that fails, is empty or is invalid', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const withItems = (items) => ({ ...READ, reading: { ...EMPTY_READING, items } });
import { EMPTY_READING } from '@/core/model/reading';
    readPhoto
import { EMPTY_READING } from '@/core/model/reading';
      .mockResolvedValueOnce({ ok: false, problem: 'unreadable' })
import { EMPTY_READING } from '@/core/model/reading';
      .mockResolvedValueOnce({ ok: false, problem: 'notImage' })
import { EMPTY_READING } from '@/core/model/reading';
      .mockResolvedValueOnce(withItems([]))
import { EMPTY_READING } from '@/core/model/reading';
      .mockResolvedValueOnce(withItems([{ ...READ.reading.items[0], title: '' }]))
import { EMPTY_READING } from '@/core/model/reading';
      .mockRejectedValueOnce(new Error('out of memory'));
import { EMPTY_READING } from '@/core/model/reading';
    for (const reason of ['unreadable', 'not-an-image', 'nothing-found', 'outside the schema', 'out of memory']) {
import { EMPTY_READING } from '@/core/model/reading';
      await expect(parse(account, PHOTO)).rejects.toThrow(reason);
import { EMPTY_READING } from '@/core/model/reading';
    }
import { EMPTY_READING } from '@/core/model/reading';
    await expectLastRunUnspent();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('one that outlasts the deadline', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const deadline = new AbortController();
import { EMPTY_READING } from '@/core/model/reading';
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
import { EMPTY_READING } from '@/core/model/reading';
    const underWay = nextPhotoUnderWay();
import { EMPTY_READING } from '@/core/model/reading';
    const outcome = outcomeOf(parse(account, PHOTO));
import { EMPTY_READING } from '@/core/model/reading';
    await underWay;
import { EMPTY_READING } from '@/core/model/reading';
    deadline.abort();
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcome).toBe('timeout');
import { EMPTY_READING } from '@/core/model/reading';
    expect(timeout.mock.calls[0][0]).toBeLessThan(15_000);
import { EMPTY_READING } from '@/core/model/reading';
    await expectLastRunUnspent();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('one that is cancelled, under way or before it arrives', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const attempt = { attemptId: randomUUID() };
import { EMPTY_READING } from '@/core/model/reading';
    const underWay = nextPhotoUnderWay();
import { EMPTY_READING } from '@/core/model/reading';
    const outcome = outcomeOf(parse(account, PHOTO, attempt));
import { EMPTY_READING } from '@/core/model/reading';
    const finish = await underWay;
import { EMPTY_READING } from '@/core/model/reading';
    expect(await outcomeOf(parse(account))).toBe('runs-in-use');
import { EMPTY_READING } from '@/core/model/reading';
    await run(cancelParse, attempt, account);
import { EMPTY_READING } from '@/core/model/reading';
    finish();
import { EMPTY_READING } from '@/core/model/reading';
    expect([await outcome, await outcomeOf(parse(account, TEXT, attempt))]).toEqual(['cancelled', 'cancelled']);
import { EMPTY_READING } from '@/core/model/reading';
    await expectLastRunUnspent();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('one whose reply never arrived, five times a month', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const usedAfterEach = [];
import { EMPTY_READING } from '@/core/model/reading';
    for (let lost = 0; lost < 6; lost += 1) {
import { EMPTY_READING } from '@/core/model/reading';
      const attempt = { attemptId: randomUUID() };
import { EMPTY_READING } from '@/core/model/reading';
      await parse(account, TEXT, attempt);
import { EMPTY_READING } from '@/core/model/reading';
      await run(cancelParse, attempt, account);
import { EMPTY_READING } from '@/core/model/reading';
      await run(cancelParse, attempt, account);
import { EMPTY_READING } from '@/core/model/reading';
      usedAfterEach.push(await runsUsed(account));
import { EMPTY_READING } from '@/core/model/reading';
    }
import { EMPTY_READING } from '@/core/model/reading';
    expect(usedAfterEach).toEqual([19, 19, 19, 19, 19, 20]);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('one whose account is deleted meanwhile writes nothing back', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    const underWay = nextPhotoUnderWay();
import { EMPTY_READING } from '@/core/model/reading';
    const outcome = outcomeOf(parse(account, PHOTO));
import { EMPTY_READING } from '@/core/model/reading';
    const finish = await underWay;
import { EMPTY_READING } from '@/core/model/reading';
    await Promise.all(['users', 'entitlements'].map((name) => adminDb.doc(`${name}/${account.uid}`).delete()));
import { EMPTY_READING } from '@/core/model/reading';
    finish();
import { EMPTY_READING } from '@/core/model/reading';
    expect([await outcome, await outcomeOf(parse(account))]).toEqual(['cancelled', 'account-deleted']);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await entitlementOf(account.uid)).toBeUndefined();
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';
});
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
describe("with the operator's language model", () => {
import { EMPTY_READING } from '@/core/model/reading';
  const source = { kind: 'text', text: 'So the tooth man can fit Mia in, Tue 3pm he said' };
import { EMPTY_READING } from '@/core/model/reading';
  const named = {
import { EMPTY_READING } from '@/core/model/reading';
    quote: 'the tooth man can fit Mia in',
import { EMPTY_READING } from '@/core/model/reading';
    title: 'Mia tooth man',
import { EMPTY_READING } from '@/core/model/reading';
    day: 'Tue',
import { EMPTY_READING } from '@/core/model/reading';
    time: '3pm',
import { EMPTY_READING } from '@/core/model/reading';
    length: '',
import { EMPTY_READING } from '@/core/model/reading';
    prep: [],
import { EMPTY_READING } from '@/core/model/reading';
  };
import { EMPTY_READING } from '@/core/model/reading';
  const completion = (items) => ({ choices: [{ message: { role: 'assistant', content: JSON.stringify({ items }) } }] });
import { EMPTY_READING } from '@/core/model/reading';
  const script = jest.fn();
import { EMPTY_READING } from '@/core/model/reading';
  const server = createServer(async (request, response) => {
import { EMPTY_READING } from '@/core/model/reading';
    const [status, body] = script(request, await json(request));
import { EMPTY_READING } from '@/core/model/reading';
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
import { EMPTY_READING } from '@/core/model/reading';
  afterAll(() => once(server.close(), 'close'));
import { EMPTY_READING } from '@/core/model/reading';
  beforeEach(() => {
import { EMPTY_READING } from '@/core/model/reading';
    const settings = {
import { EMPTY_READING } from '@/core/model/reading';
      url: `http://127.0.0.1:${server.address().port}/v1/chat/completions`,
import { EMPTY_READING } from '@/core/model/reading';
      model: 'small',
import { EMPTY_READING } from '@/core/model/reading';
      apiKey: 'key',
import { EMPTY_READING } from '@/core/model/reading';
    };
import { EMPTY_READING } from '@/core/model/reading';
    jest.replaceProperty(process, 'env', { ...process.env, LANGUAGE_MODEL: JSON.stringify(settings) });
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test('the model names the items, and the reader dates them', async () => {
import { EMPTY_READING } from '@/core/model/reading';
    script.mockReturnValue([200, completion([named])]);
import { EMPTY_READING } from '@/core/model/reading';
    expect((await parse(await newGuest(), source)).reading.items).toMatchObject([{ ...DENTIST, title: named.title }]);
import { EMPTY_READING } from '@/core/model/reading';
    const [request, body] = script.mock.calls[0];
import { EMPTY_READING } from '@/core/model/reading';
    expect([request.url, request.headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key']);
import { EMPTY_READING } from '@/core/model/reading';
    expect(body).toMatchObject({
import { EMPTY_READING } from '@/core/model/reading';
      model: 'small',
import { EMPTY_READING } from '@/core/model/reading';
      response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
import { EMPTY_READING } from '@/core/model/reading';
    });
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';

import { EMPTY_READING } from '@/core/model/reading';
  test.each([
import { EMPTY_READING } from '@/core/model/reading';
    ['an invented time', 200, completion([{ ...named, time: '4pm' }]), 'server-error'],
import { EMPTY_READING } from '@/core/model/reading';
    ['an empty list', 200, completion([]), 'nothing-found'],
import { EMPTY_READING } from '@/core/model/reading';
    ['a server that is still loading', 503, { error: { code: 503, message: 'Loading model' } }, 'HTTP 503'],
import { EMPTY_READING } from '@/core/model/reading';
  ])('%s fails the run, uncounted', async (_, status, body, failure) => {
import { EMPTY_READING } from '@/core/model/reading';
    script.mockReturnValue([status, body]);
import { EMPTY_READING } from '@/core/model/reading';
    const guest = await newGuest();
import { EMPTY_READING } from '@/core/model/reading';
    await expect(parse(guest, source)).rejects.toThrow(failure);
import { EMPTY_READING } from '@/core/model/reading';
    expect(await runsUsed(guest)).toBe(0);
import { EMPTY_READING } from '@/core/model/reading';
  });
import { EMPTY_READING } from '@/core/model/reading';
});
import { EMPTY_READING } from '@/core/model/reading';
