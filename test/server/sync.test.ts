import { deleteApp, getApps, initializeApp } from 'firebase/app';
import * as firestore from 'firebase/firestore/lite';
import { LIMITS } from '@/core/model/limits';
import { COLLECTIONS, DEFAULT_SETTINGS } from '@/core/model/records';
import { HOST, PROJECT_ID } from '@/dev/local-cloud/addresses';
import { emulators } from '@/firebase.json';
import { firestoreRemote } from '@/services/sync/firestore-remote';
import { adminDb } from '../support/cloud';
import { anItem, aPrep, aRecord, entriesOf } from '../support/records';
import { MemoryDevice } from '../support/sync';
import { signIn } from './support/in-process';

async function twoDevices() {
  const { uid, idToken } = await signIn();
  const db = firestore.getFirestore(initializeApp({ projectId: PROJECT_ID }, uid));
  firestore.connectFirestoreEmulator(db, HOST, emulators.firestore.port, { mockUserToken: idToken });
  const remote = firestoreRemote({ db, firestore }, uid);
  return { uid, remote, phone: new MemoryDevice(remote, Date.now), tablet: new MemoryDevice(remote, Date.now) };
}

beforeAll(() => firestore.setLogLevel('silent'));
afterAll(() => Promise.all(getApps().map(deleteApp)));

test('every collection and its tombstones pass the rules and arrive unchanged', async () => {
  const { phone, tablet } = await twoDevices();
  const item = anItem('Zoë’s party 🎈', '2027-01-12 15:00', { externalRefs: [{ calendarId: 'web:a', eventId: 'b' }] });
  const plan = aRecord({ name: 'Swim', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: 1 });
  const rawText = '語'.repeat(LIMITS.captureChars);
  const receipt = '語'.repeat(LIMITS.receiptChars);
  const entries = entriesOf({
    items: [item],
    occurrences: [aRecord({ id: `${item.id}_2027-01-19`, status: 'done', changes: { place: 'Hall' } })],
    preps: [aPrep(item, 'Wrap the present')],
    captures: [
      aRecord({
        rawText,
        fromFile: false,
        parser: 'cloud',
        status: 'succeeded',
        itemIds: [item.id],
        receipt,
        createdAt: 1,
      }),
    ],
    plans: [plan],
    sessions: [aRecord({ planId: plan.id, date: '2027-01-12', minutes: 30, itemId: null })],
    settings: [{ ...DEFAULT_SETTINGS, updatedAt: 1, wakeStart: '05:30' }],
  });
  expect(entries.map(({ collection }) => collection)).toEqual(COLLECTIONS);
  phone.merge(entries);
  await phone.sync();
  await tablet.sync();
  expect(tablet.entries).toEqual(phone.entries);

  for (const { collection, record } of entries) tablet.remove(collection, record.id);
  await tablet.sync();
  await phone.sync();
  expect(phone.entries).toEqual(tablet.entries);
});

test('records that share one server stamp are all read, past the end of a page', async () => {
  const { remote, tablet } = await twoDevices();
  await remote.push(
    entriesOf({ items: Array.from({ length: 260 }, () => aRecord({ deletedAt: 1 })) }).map((entry) => ({
      ...entry,
      baseAt: null,
    })),
  );
  await tablet.sync();
  expect(tablet.entries.size).toBe(260);
});

test('half an emoji arrives as one replacement character, and a refused record blocks no other', async () => {
  const { phone, tablet } = await twoDevices();
  const cut = phone.put('items', anItem('Party 🎈'.slice(0, -1), '2027-01-12'));
  const refused = phone.put('items', anItem('Under a reserved id', '2027-01-12', { id: '__reserved__' }));
  await expect(phone.sync()).rejects.toThrow('refused');
  await tablet.sync();
  expect(tablet.record('items', cut.id).title).toBe('Party \uFFFD');
  expect(phone.unsent()).toEqual([refused]);
});

test('a stale write is refused, joined with the newer version and sent again', async () => {
  const { phone, tablet } = await twoDevices();
  const items = Array.from({ length: 35 }, () => phone.put('items', anItem('Dentist', '2027-01-12')));
  await phone.sync();
  await tablet.sync();
  for (const item of items) {
    phone.put('items', { ...item, title: 'Hygienist' });
    tablet.put('items', { ...item, status: 'done' });
  }
  for (const device of [phone, tablet, phone]) await device.sync();
  for (const { id } of items) expect(phone.record('items', id)).toMatchObject({ title: 'Hygienist', status: 'done' });
  expect([phone.entries, phone.lost, tablet.lost]).toEqual([tablet.entries, [], []]);
});

test('a device learns that its account is deleted, writes nothing back and keeps its plan', async () => {
  const { uid, remote, phone } = await twoDevices();
  const item = phone.put('items', anItem('Dentist', '2027-01-12'));
  await adminDb.doc(`users/${uid}`).delete();
  await expect(phone.sync()).rejects.toMatchObject({ reason: 'account-deleted' });
  await expect(remote.push(entriesOf({ items: [item] }))).rejects.toMatchObject({ reason: 'refused' });
  expect(phone.unsent()).toEqual([item]);
});
