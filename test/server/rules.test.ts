import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEntry } from '@/core/model/entry';
import { idOnDay } from '@/core/model/occurrence-ids';
import { COLLECTIONS, DEFAULT_SETTINGS } from '@/core/model/records';
import { SINCE_FORMAT_2 } from '@/core/model/upgrade';
import { adminDbOf } from '../support/cloud';
import { anItem, aPrep, aRecord, NOW, TODAY } from '../support/records';

const item = anItem('Dentist', `${TODAY} 15:00`);
const RECORDS = {
  items: item,
  occurrences: aRecord({ status: 'done', changes: {} }),
  preps: aPrep(item, 'Bring card'),
  captures: aRecord({
    rawText: 'Dentist 3pm',
    fromFile: false,
    parser: 'cloud',
    status: 'succeeded',
    itemIds: [item.id],
    receipt: '{"lines":[]}',
    createdAt: NOW,
  }),
  plans: aRecord({ name: 'Run', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW }),
  sessions: aRecord({ planId: 'run', date: TODAY, minutes: 30, itemId: null }),
  settings: { ...DEFAULT_SETTINGS, updatedAt: NOW },
};

const SPAN = { lastDay: '2027-01-10', arrival: '17:00', leaving: null };
const REPEAT = { rule: 'FREQ=MONTHLY;BYDAY=1WE,-1WE', clock: '15:00', zone: 'Europe/London' };

const BY_CODE = { emailCode: true, firebase: { sign_in_provider: 'custom' } };
const text = (length) => 'é'.repeat(length);
const refs = (count, length = 5) => Array(count).fill({ calendarId: text(length), eventId: text(length) });

// A project of their own keeps these documents away from the other tests.
const PROJECT = 'demo-dayleaf-rules';
const server = adminDbOf(PROJECT);
let environment;
let owner;

const synced = (record) => ({ syncedAt: serverTimestamp(), ...record });
const idFor = (collection) => (collection === 'occurrences' ? idOnDay(randomUUID(), TODAY) : randomUUID());
const fresh = (collection, fields = {}) => ({ ...RECORDS[collection], id: idFor(collection), ...fields });
const upload = (collection, record, db = owner, uid = 'owner') =>
  db.doc(`users/${uid}/${collection}/${record.id}`).set(synced(record));
const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  owner = environment.authenticatedContext('owner', BY_CODE).firestore();
  await Promise.all(['owner', 'other'].map((uid) => server.doc(`users/${uid}`).set({ email: `${uid}@dayleaf.test` })));
});

afterAll(() => environment.cleanup());

describe.each([
  { who: 'the owner', as: ['owner', BY_CODE], may: ['plan', 'user', 'entitlement'] },
  { who: 'another user', as: ['other', BY_CODE], may: [] },
  { who: 'an anonymous user', as: ['owner', { firebase: { sign_in_provider: 'anonymous' } }], may: ['entitlement'] },
  { who: 'a password sign-in', as: ['owner', { ...BY_CODE, firebase: { sign_in_provider: 'password' } }], may: [] },
  { who: 'a token that no code earned', as: ['owner', { firebase: BY_CODE.firebase }], may: [] },
  { who: 'someone signed out', as: null, may: [] },
  // Finding their user document gone is how a second device learns of the deletion.
  { who: 'a deleted user', as: ['gone', BY_CODE], uid: 'gone', may: ['user'] },
])('$who', ({ as, uid = 'owner', may }) => {
  let db;
  beforeAll(() => {
    db = (as ? environment.authenticatedContext(...as) : environment.unauthenticatedContext()).firestore();
  });

  async function allowedOn(path, data) {
    const doc = db.doc(path);
    const requests = {
      create: () => doc.set(data).finally(() => server.doc(path).set({ ...data, syncedAt: new Date() })),
      get: () => doc.get({ source: 'server' }),
      list: () => doc.parent.limit(1).get({ source: 'server' }),
      update: () => doc.set(data),
      delete: () => doc.delete(),
    };
    const allowed = [];
    for (const [name, request] of Object.entries(requests)) if (await isAllowed(request())) allowed.push(name);
    return allowed;
  }

  test.each(COLLECTIONS)(`${may.includes('plan') ? 'reads and writes' : 'cannot reach'} %s`, async (collection) => {
    const record = fresh(collection);
    expect(await allowedOn(`users/${uid}/${collection}/${record.id}`, synced(record))).toEqual(
      may.includes('plan') ? ['create', 'get', 'list', 'update'] : [],
    );
  });

  test('cannot grant a role', async () => {
    expect(await allowedOn(`users/${uid}`, { role: 'admin' })).toEqual(may.includes('user') ? ['get'] : []);
    await server.doc('users/gone').delete();
  });

  test('cannot grant a plan', async () => {
    expect(await allowedOn(`entitlements/${uid}`, { plan: 'yearly' })).toEqual(
      may.includes('entitlement') ? ['get'] : [],
    );
  });

  test("cannot reach the server's own collections", async () => {
    const own = ['signInCodes', 'emailIndex', 'rateLimits', 'calendarLinks', 'calendarConsents', `users/${uid}/roles`];
    const data = synced(fresh('settings', { id: uid }));
    expect((await Promise.all(own.map((collection) => allowedOn(`${collection}/${uid}`, data)))).flat()).toEqual([]);
  });

  test("cannot query everyone's items", async () => {
    expect(await isAllowed(db.collectionGroup('items').get({ source: 'server' }))).toBe(false);
  });
});

describe("the owner's writes", () => {
  // Values on both sides of each bound.
  const EDGES = {
    items: {
      title: ['', text(200), '📅'.repeat(100), text(201), 7],
      date: ['2999-12-31', '2027-13-01', '7 January'],
      start: [null, 1.5, '15:00'],
      durationMin: [null, 4, 5, 1440, 1441],
      allDay: ['yes'],
      reminderOffsetMin: [-1, 0, 40_320, 40_321],
      status: ['proposal', 'done', 'paid'],
      source: ['voice', 'share', 'photo', 'commitment', 'import'],
      sourceText: [text(2000), text(2001)],
      timeWords: [text(60), text(61)],
      link: ['HTTPS://school.example/trip', 'javascript:alert(1)', `https://${text(2000)}`],
      captureId: ['a/b'],
      planId: ['a'.repeat(64), 'a'.repeat(65)],
      rootId: ['a'.repeat(64), 'a'.repeat(65)],
      targetCalendarId: [text(1100), text(1101)],
      externalRefs: [
        refs(8, 1100),
        refs(9),
        [...refs(7), ...refs(1, 1101)],
        [{ calendarId: 'a' }],
        [{ calendarId: ['a'], eventId: ['b'] }],
        '',
      ],
      updatedAt: [0, 'now', 9e15],
      edits: ['', text(4000), text(4001), 7],
      kind: ['task', 'chore', null],
      place: ['', text(300), text(301)],
      notes: [text(4000), text(4001), 7, ['a']],
      span: [SPAN, { ...SPAN, lastDay: 'Sunday' }, { ...SPAN, leaving: '2pm' }, { lastDay: TODAY }],
      repeat: [REPEAT, { ...REPEAT, rule: 'weekly' }, { ...REPEAT, clock: 15 }, { ...REPEAT, zone: text(65) }],
      sourceSpans: ['0-25 61-80', 'words', '1'.repeat(201)],
      uid: [text(500), text(501)],
    },
    occurrences: {
      id: ['no-day'],
      status: ['planned', 'removed', 'proposal'],
      changes: [{ title: 'Exam', date: TODAY, start: null, span: SPAN }, { title: '' }, { link: 'tel:1' }, null],
    },
    preps: {
      text: ['', text(120), text(121)],
      done: [1],
      order: [-1, 100_000, 100_001],
      itemId: [null],
      isLeftOut: [true, false],
    },
    captures: {
      rawText: [text(100_000), text(100_001)],
      receipt: ['', text(200_000), text(200_001), null],
      parser: ['on_device_local', 'on_device_model', 'other'],
      status: ['pending', 'failed', 'undone', 'other'],
      itemIds: [[], Array(500).fill(item.id), Array(501).fill(item.id), [text(40_000)]],
    },
    plans: { name: ['', text(60), text(61)], sessionsPerWeek: [0, 14, 15], minutesPerSession: [4, 480, 481] },
    sessions: { minutes: [4, 1440, 1441], date: [null], itemId: [item.id, 7] },
    settings: {
      wakeStart: ['00:00', '24:00'],
      wakeEnd: ['23:59', '7:00'],
      defaultReminderMin: [null, -1],
      cloudConsent: ['always'],
      theme: ['light', 'dark', 'pink'],
      textSize: ['small', 'large', 'largest', 'huge'],
    },
  };

  test.each(COLLECTIONS)("to %s pass exactly where the app's schema does", async (collection) => {
    const changes = Object.entries(EDGES[collection]).flatMap(([field, values]) =>
      values.map((value, nth) => ({ field, nth, value })),
    );
    for (const { value, ...change } of changes) {
      const record = fresh(collection, { [change.field]: value });
      const isValid = parseEntry({ collection, record }) !== null;
      expect({ ...change, passes: await isAllowed(upload(collection, record)) }).toEqual({
        ...change,
        passes: isValid,
      });
    }
  });

  test.each(COLLECTIONS)('to %s need every known field and no other', async (collection) => {
    const needed = Object.keys(RECORDS[collection]).filter((field) => !SINCE_FORMAT_2.includes(field));
    const partial = needed.map((missing) => {
      const { [missing]: _, ...rest } = fresh(collection);
      return rest;
    });
    const records = [...partial, fresh(collection, { role: 'admin' })];
    expect(await Promise.all(records.map((record) => isAllowed(upload(collection, record))))).not.toContain(true);
  });

  test('never go back in time', async () => {
    const record = fresh('items', { updatedAt: NOW });
    await upload('items', record);
    expect(await isAllowed(upload('items', { ...record, updatedAt: NOW - 1 }))).toBe(false);
    expect(await isAllowed(upload('items', { id: record.id, updatedAt: NOW - 1, deletedAt: NOW }))).toBe(false);
    expect(await isAllowed(upload('items', { id: record.id, updatedAt: NOW + 1, deletedAt: NOW }))).toBe(true);
    expect(await isAllowed(upload('items', record))).toBe(false);
  });

  test.each([
    ['a tombstone with content', 'items', { deletedAt: NOW }],
    ["a sync time of the client's choosing", 'items', { syncedAt: new Date(NOW) }],
    ['the text of a photo or file', 'captures', { fromFile: true, receipt: '' }],
    ['what was read from a photo or file', 'captures', { fromFile: true, rawText: '' }],
  ])('cannot hold %s', async (_, collection, fields) => {
    expect(await isAllowed(upload(collection, fresh(collection, fields)))).toBe(false);
  });

  test("cannot put a record under another record's id", async () => {
    expect(await isAllowed(owner.doc('users/owner/items/another').set(synced(fresh('items'))))).toBe(false);
  });

  test('replace only the version that they name', async () => {
    const record = fresh('items', { updatedAt: NOW, baseAt: null });
    await upload('items', record);
    const passes = (baseAt, updatedAt) => isAllowed(upload('items', { ...record, baseAt, updatedAt }));
    expect([await passes(null, NOW + 1), await passes(NOW - 1, NOW + 1), await passes(NOW, NOW)]).not.toContain(true);
    expect([await passes(NOW, NOW + 1), await passes(NOW, NOW + 2)]).toEqual([true, false]);
    expect(await isAllowed(upload('items', fresh('items', { baseAt: text(5000) })))).toBe(false);
  });

  test.each(COLLECTIONS.filter((name) => name !== 'occurrences'))(
    'from 1.0 replace %s that 1.0 wrote, and no others',
    async (collection) => {
      const record = fresh(collection);
      const stripped = Object.fromEntries(Object.entries(record).filter(([field]) => !SINCE_FORMAT_2.includes(field)));
      const editAndDelete = async (at) => [
        await isAllowed(upload(collection, { ...stripped, updatedAt: at })),
        await isAllowed(upload(collection, { id: record.id, updatedAt: at + 1, deletedAt: at + 1 })),
      ];
      expect([await editAndDelete(NOW), await editAndDelete(NOW + 2)].flat()).not.toContain(false);
      await upload(collection, { ...record, baseAt: NOW + 3, updatedAt: NOW + 4 });
      expect(await editAndDelete(NOW + 5)).toEqual([false, false]);
    },
  );

  const fullestOwn = {
    title: text(200),
    kind: 'event',
    date: TODAY,
    start: NOW,
    durationMin: 1440,
    allDay: true,
    span: { ...SPAN, leaving: '14:00' },
    place: text(300),
    notes: text(4000),
    link: `https://${text(1992)}`,
    timeWords: text(60),
    reminderOffsetMin: 40_320,
  };
  const FULLEST = {
    items: {
      ...fullestOwn,
      repeat: { ...REPEAT, rule: `FREQ=YEARLY;BYYEARDAY=10${',100'.repeat(69)}` },
      sourceText: text(2000),
      sourceSpans: '1'.repeat(200),
      uid: text(500),
      captureId: 'a'.repeat(64),
      planId: 'a'.repeat(64),
      rootId: 'a'.repeat(64),
      targetCalendarId: text(1100),
      externalRefs: refs(8, 1100),
    },
    occurrences: { changes: fullestOwn },
    preps: { text: text(120), isLeftOut: true },
    captures: { rawText: text(100_000), receipt: text(200_000), itemIds: Array(500).fill('a'.repeat(64)) },
  };

  test.each(COLLECTIONS)("stay within the rules' own limits in a batch of the fullest %s", async (collection) => {
    const fullest = { ...FULLEST[collection], edits: text(4000) };
    const records = Array.from({ length: collection === 'items' ? 30 : 2 }, () => fresh(collection, fullest));
    const writeAll = (dates) =>
      records
        .reduce(
          (batch, record) =>
            batch.set(owner.doc(`users/owner/${collection}/${record.id}`), synced({ ...record, ...dates })),
          owner.batch(),
        )
        .commit();
    await expect(writeAll({ baseAt: 1, updatedAt: NOW })).resolves.toBeUndefined();
    await expect(writeAll({ baseAt: NOW, updatedAt: NOW + 1 })).resolves.toBeUndefined();
  });
});
