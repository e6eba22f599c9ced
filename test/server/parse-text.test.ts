import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import * as reader from '@/core/reading/read-text';
import { FileReader } from '@/functions/src/files/file-reader';
import { cancelParse, parseText } from '@/functions/src/parse/parse-text';
import { Unreadable } from '@/functions/src/shared/unreadable';
import { adminDb, entitlementOf, newAddress, newGuest, setEntitlement, trialWith } from '../support/cloud';
import { NOW, ZONE } from '../support/records';
import { outcomeOf, run, signIn, stopClock } from './support/in-process';

// The unit tests and the browser tests run the real one.
jest.mock('@/functions/src/files/file-reader');
const { readPhoto, surveyPdf, drawScans, drawSheets, warm } = FileReader.prototype;

const DAY_SEC = 86_400;
const context = { now: NOW, zone: ZONE, locale: 'en-GB' };
const TEXT = { kind: 'text', text: 'Dentist Tue 3pm' };
const PHOTO = { kind: 'photo', base64: 'AAAA' };
const PDF = { kind: 'pdf', base64: 'AAAA' };
const DENTIST = { title: 'Dentist', date: '2027-01-12', start: '15:00' };
const READ = { text: TEXT.text, lines: [{ start: 0, end: 15, size: 1, sheet: 0, box: null, unclear: [] }] };

function parse(session, source = TEXT, fields = {}) {
  const ids = { requestId: randomUUID(), attemptId: randomUUID() };
  return run(parseText, { ...ids, consent: true, source, context, deviceTrial: {}, ...fields }, session);
}

const runsUsed = async ({ uid }) => (await entitlementOf(uid))?.trialSuccessCount;

async function entitled(signingIn, entitlement) {
  const session = await signingIn;
  await setEntitlement(session.uid, entitlement);
  return session;
}

/** Resolves once the next photo is being read, to a function that lets that reading finish. */
const nextPhotoUnderWay = () =>
  new Promise((started) =>
    readPhoto.mockImplementationOnce(() => new Promise((finish) => started(() => finish(READ)))),
  );

afterEach(() => {
  jest.useRealTimers().restoreAllMocks().resetAllMocks();
});

describe('who may parse', () => {
  test("a guest's first text starts the trial, and none of it is stored", async () => {
    const guest = await newGuest();
    stopClock();
    const { reading, entitlement } = await parse(guest);
    expect(reading.items).toMatchObject([DENTIST]);
    expect(entitlement).toMatchObject({ plan: 'trial', trialStartedAt: Date.now(), trialSuccessCount: 1 });
    expect(JSON.stringify(await entitlementOf(guest.uid))).not.toMatch(/dentist/i);
  });

  test('nothing is read without a token, or without consent', async () => {
    const guest = await newGuest();
    expect(await outcomeOf(parse(undefined))).toBe('sign-in-needed');
    expect(await outcomeOf(parse(guest, TEXT, { consent: false }))).toBe('no-consent');
    expect(await entitlementOf(guest.uid)).toBeUndefined();
  });

  test('check 8: a photo is refused without a sign-in', async () => {
    expect(await outcomeOf(parse(await newGuest(), PHOTO))).toBe('sign-in-needed');
    expect(readPhoto).not.toHaveBeenCalled();
  });

  test("a PDF's own text is free, even after the trial", async () => {
    surveyPdf.mockResolvedValue([{ page: READ, picture: null }]);
    const guest = await entitled(newGuest(), trialWith(20));
    expect(await parse(guest, PDF)).toMatchObject({ reading: { items: [DENTIST] }, entitlement: null });
    expect(await runsUsed(guest)).toBe(20);
  });

  test('a scanned PDF is a photo: signed in, and counted', async () => {
    surveyPdf.mockResolvedValue([{ page: { text: '', lines: [] }, picture: 'scan' }]);
    drawScans.mockResolvedValue([new Uint8Array(3)]);
    readPhoto.mockResolvedValue(READ);
    expect(await outcomeOf(parse(await newGuest(), PDF))).toBe('sign-in-needed');
    expect((await parse(await signIn(), PDF)).entitlement.trialSuccessCount).toBe(1);
  });

  test("a PDF's text is read though its page is too heavy to draw", async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    surveyPdf.mockResolvedValue([{ page: READ, picture: null }]);
    drawSheets.mockRejectedValue(new Unreadable('too-complex'));
    expect(await parse(await newGuest(), PDF)).toMatchObject({ reading: { items: [DENTIST] }, pictures: [] });
  });

  test('only an account may warm the OCR, which starts no trial', async () => {
    expect(await outcomeOf(run(parseText, { warm: true }, await newGuest()))).toBe('sign-in-needed');
    const account = await signIn();
    await run(parseText, { warm: true }, account);
    expect(warm).toHaveBeenCalledTimes(1);
    expect((await entitlementOf(account.uid))?.trialStartedAt).toBeFalsy();
  });

  test('uncounted calls are limited too', async () => {
    surveyPdf.mockResolvedValue([{ page: READ, picture: null }]);
    const guest = await newGuest();
    stopClock();
    for (let call = 0; call < 40; call += 1) await parse(guest, PDF);
    expect(await outcomeOf(parse(guest, PDF))).toBe('rate-limited');
  });

  test.each([
    ['text-too-long', { kind: 'text', text: 'a'.repeat(100_001) }, {}],
    ['file-too-large', { kind: 'photo', base64: 'A'.repeat(13_400_000) }, {}],
    ['bad-request', { kind: 'audio', base64: '' }, {}],
    ['bad-request', TEXT, { context: { ...context, zone: 'Mars/Olympus' } }],
  ])('%s is refused before any work', async (reason, source, fields) => {
    const guest = await newGuest();
    expect(await outcomeOf(parse(guest, source, fields))).toBe(reason);
    expect(await entitlementOf(guest.uid)).toBeUndefined();
  });
});

describe('the quota', () => {
  test('check 6: the 20th run is the last of the trial', async () => {
    const guest = await entitled(newGuest(), trialWith(19));
    expect([await outcomeOf(parse(guest)), await outcomeOf(parse(guest))]).toEqual(['ok', 'quota-spent']);
    expect(await runsUsed(guest)).toBe(20);
  });

  test("the trial ends after 14 days by the server's clock, whatever the phone's says", async () => {
    const guest = await newGuest();
    const pass = stopClock();
    await parse(guest);
    pass(14 * DAY_SEC - 1);
    expect(await outcomeOf(parse(guest))).toBe('ok');
    pass(1);
    expect(await outcomeOf(parse(guest))).toBe('quota-spent');
  });

  test('a yearly plan has 100 runs a month, reset on the billing day, until it lapses', async () => {
    const subscribedAt = Date.UTC(2040, 0, 31);
    const plan = { plan: 'yearly', subscribedAt, periodStart: subscribedAt, paidUntil: Date.UTC(2041, 0, 31) };
    const account = await entitled(signIn(), { ...plan, periodUsed: 99 });
    const pass = stopClock(Date.UTC(2040, 1, 28));
    expect([await outcomeOf(parse(account)), await outcomeOf(parse(account))]).toEqual(['ok', 'quota-spent']);
    pass(DAY_SEC);
    expect((await parse(account)).entitlement).toMatchObject({ periodStart: Date.UTC(2040, 1, 29), periodUsed: 1 });
    jest.setSystemTime(plan.paidUntil);
    expect(await outcomeOf(parse(account))).toBe('quota-spent');
  });

  test('parallel calls cannot overspend', async () => {
    const guest = await entitled(newGuest(), trialWith(19));
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => outcomeOf(parse(guest))));
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
    expect(await runsUsed(guest)).toBe(20);
  });

  test('a retried request counts once, but its id buys nothing else', async () => {
    const guest = await entitled(newGuest(), trialWith(19));
    const same = { requestId: randomUUID() };
    await parse(guest, TEXT, same);
    expect((await parse(guest, TEXT, same)).entitlement.trialSuccessCount).toBe(20);
    expect(await outcomeOf(parse(guest, { kind: 'text', text: 'Gym Wed 6pm' }, same))).toBe('quota-spent');
  });

  test('a retry that overtakes the first try counts once', async () => {
    const account = await entitled(signIn(), trialWith(19));
    const same = { requestId: randomUUID() };
    const underWay = nextPhotoUnderWay();
    const first = parse(account, PHOTO, same);
    const finish = await underWay;
    readPhoto.mockResolvedValue(READ);
    await parse(account, PHOTO, same);
    finish();
    expect((await first).entitlement.trialSuccessCount).toBe(20);
  });

  test('signing out starts no new trial, and signing in again counts no run twice', async () => {
    const email = newAddress();
    const deviceTrial = trialWith(8);
    const account = await entitled(signIn(email), deviceTrial);
    const guest = await newGuest();
    expect((await parse(guest, TEXT, { deviceTrial })).entitlement).toMatchObject({
      ...deviceTrial,
      trialSuccessCount: 9,
    });
    await signIn(email, guest);
    expect(await runsUsed(account)).toBe(9);
  });

  test.each([
    [trialWith(20), 0],
    [{ ...trialWith(0), trialStartedAt: Date.UTC(2020, 0, 1) }, 0],
    [trialWith(8), 1],
  ])('one account’s trial never passes to the next by way of a guest: %j', async (deviceTrial, ownRuns) => {
    const guest = await newGuest();
    await outcomeOf(parse(guest, TEXT, { deviceTrial }));
    const { entitlement } = await parse(await signIn(newAddress(), guest), TEXT, { deviceTrial });
    expect(entitlement.trialSuccessCount).toBe(ownRuns + 1);
  });

  test('nothing that the app sends lengthens a trial or grants a plan', async () => {
    const deviceTrial = { trialStartedAt: Date.UTC(2999, 0, 1), trialSuccessCount: 0, plan: 'yearly' };
    expect(await outcomeOf(parse(await entitled(newGuest(), trialWith(20)), TEXT, { deviceTrial }))).toBe(
      'quota-spent',
    );
    const guest = await newGuest();
    stopClock();
    expect((await parse(guest, TEXT, { deviceTrial })).entitlement).toMatchObject({
      plan: 'trial',
      trialStartedAt: Date.now(),
    });
  });
});

describe('runs that do not count', () => {
  let account;
  beforeEach(async () => {
    account = await entitled(signIn(), trialWith(19));
  });

  async function expectLastRunUnspent() {
    expect(await runsUsed(account)).toBe(19);
    expect(await outcomeOf(parse(account))).toBe('ok');
  }

  test('check 7: one that fails, is empty or is invalid', async () => {
    const { reading } = reader.readPage(READ, context);
    const withItems = (items) => ({ ok: true, reading: { ...reading, items } });
    jest
      .spyOn(reader, 'readPage')
      .mockReturnValueOnce(withItems([]))
      .mockReturnValueOnce(withItems([{ ...reading.items[0], title: '' }]));
    readPhoto
      .mockRejectedValueOnce(new Unreadable('unreadable'))
      .mockRejectedValueOnce(new Unreadable('not-an-image'))
      .mockResolvedValueOnce(READ)
      .mockResolvedValueOnce(READ)
      .mockRejectedValueOnce(new Error('out of memory'));
    for (const reason of ['unreadable', 'not-an-image', 'nothing-found', 'outside the schema', 'out of memory']) {
      await expect(parse(account, PHOTO)).rejects.toThrow(reason);
    }
    await expectLastRunUnspent();
  });

  test('a photo that gives only maybes, which are still shown', async () => {
    const { reading } = reader.readPage(READ, context);
    jest
      .spyOn(reader, 'readPage')
      .mockReturnValueOnce({ ok: true, reading: { ...reading, items: [], maybes: reading.items } });
    readPhoto.mockResolvedValue(READ);
    expect(await parse(account, PHOTO)).toMatchObject({ reading: { maybes: [DENTIST] }, entitlement: null });
    await expectLastRunUnspent();
  });

  test('one that outlasts the deadline', async () => {
    const deadline = new AbortController();
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
    const underWay = nextPhotoUnderWay();
    const outcome = outcomeOf(parse(account, PHOTO));
    await underWay;
    deadline.abort();
    expect(await outcome).toBe('timeout');
    expect(timeout.mock.calls[0][0]).toBeLessThan(15_000);
    await expectLastRunUnspent();
  });

  test('one that is cancelled, under way or before it arrives', async () => {
    const attempt = { attemptId: randomUUID() };
    const underWay = nextPhotoUnderWay();
    const outcome = outcomeOf(parse(account, PHOTO, attempt));
    const finish = await underWay;
    expect(await outcomeOf(parse(account))).toBe('runs-in-use');
    await run(cancelParse, attempt, account);
    finish();
    expect([await outcome, await outcomeOf(parse(account, TEXT, attempt))]).toEqual(['cancelled', 'cancelled']);
    await expectLastRunUnspent();
  });

  test('one whose reply never arrived, five times a month, and the sixth is owned up to', async () => {
    const usedAfterEach = [];
    for (let lost = 0; lost < 6; lost += 1) {
      const attempt = { attemptId: randomUUID() };
      await parse(account, TEXT, attempt);
      await run(cancelParse, attempt, account);
      const reply = await run(cancelParse, attempt, account);
      usedAfterEach.push([await runsUsed(account), reply]);
    }
    expect(usedAfterEach).toEqual([...Array(5).fill([19, null]), [20, 'counted']]);
  });

  test('one whose account is deleted meanwhile writes nothing back', async () => {
    const underWay = nextPhotoUnderWay();
    const outcome = outcomeOf(parse(account, PHOTO));
    const finish = await underWay;
    await Promise.all(['users', 'entitlements'].map((name) => adminDb.doc(`${name}/${account.uid}`).delete()));
    finish();
    expect([await outcome, await outcomeOf(parse(account))]).toEqual(['cancelled', 'account-deleted']);
    expect(await entitlementOf(account.uid)).toBeUndefined();
  });
});

describe("with the operator's language model", () => {
  const source = { kind: 'text', text: 'So the tooth man can fit Mia in, Tue 3pm he said' };
  const named = {
    quote: 'the tooth man can fit Mia in',
    title: 'Mia tooth man',
    day: 'Tue',
    time: '3pm',
    length: '',
    prep: [],
  };
  const completion = (items) => ({ choices: [{ message: { role: 'assistant', content: JSON.stringify({ items }) } }] });
  const script = jest.fn();
  const server = createServer(async (request, response) => {
    const [status, body] = script(request, await json(request));
    response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));
  beforeEach(() => {
    const settings = {
      url: `http://127.0.0.1:${server.address().port}/v1/chat/completions`,
      model: 'small',
      apiKey: 'key',
    };
    jest.replaceProperty(process, 'env', { ...process.env, LANGUAGE_MODEL: JSON.stringify(settings) });
  });

  test('the model names the items, and the reader dates them', async () => {
    script.mockReturnValue([200, completion([named])]);
    expect((await parse(await newGuest(), source)).reading.items).toMatchObject([{ ...DENTIST, title: named.title }]);
    const [request, body] = script.mock.calls[0];
    expect([request.url, request.headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key']);
    expect(body).toMatchObject({
      model: 'small',
      response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
    });
  });

  test("a photo's text goes to it too, and the reader's own items stand if it fails", async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const account = await signIn();
    readPhoto.mockResolvedValueOnce({ text: source.text, lines: [] }).mockResolvedValueOnce(READ);
    script.mockReturnValueOnce([200, completion([named])]).mockReturnValueOnce([503, {}]);
    expect(await parse(account, PHOTO)).toMatchObject({
      isByModel: true,
      reading: { items: [{ title: named.title }] },
    });
    expect(await parse(account, PHOTO)).toMatchObject({ isByModel: false, reading: { items: [DENTIST] } });
  });

  test.each([
    ['an invented time', 200, completion([{ ...named, time: '4pm' }]), 'not in the text'],
    ['an empty list', 200, completion([]), 'nothing-found'],
    ['a server that is still loading', 503, { error: { code: 503, message: 'Loading model' } }, 'HTTP 503'],
  ])('%s fails the run, uncounted', async (_, status, body, failure) => {
    script.mockReturnValue([status, body]);
    const guest = await newGuest();
    await expect(parse(guest, source)).rejects.toThrow(failure);
    expect(await runsUsed(guest)).toBe(0);
  });
});
