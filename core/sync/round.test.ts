import { DEFAULT_SETTINGS } from '@/core/model/records';
import { anItem, aRecord, entriesOf } from '@/test/support/records';
import { MemoryDevice, MemoryServer } from '@/test/support/sync';
import { RemoteFailure } from './ports';
import { WRITE_LAG_MS } from './pull';

let server, phone, tablet;

beforeEach(() => {
  server = new MemoryServer();
  [phone, tablet] = [new MemoryDevice(server), new MemoryDevice(server)];
});

const addItems = (device, count) =>
  Array.from({ length: count }, (_, number) => device.put('items', anItem(`Task ${number}`, '2027-01-12')));

async function costOf(action) {
  server.counts = { pushes: 0, writes: 0, reads: 0 };
  await action();
  return server.counts;
}

async function syncUntilQuiet(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
    server.time += WRITE_LAG_MS + 1;
  }
}

test('after the first sync, only what changed moves, across a restart too', async () => {
  const [first] = addItems(phone, 600);
  expect(await costOf(() => syncUntilQuiet(phone, tablet))).toMatchObject({ pushes: 3, writes: 600 });

  phone.restart();
  expect(await costOf(phone.sync)).toEqual({ pushes: 0, writes: 0, reads: 0 });
  phone.put('items', { ...first, title: 'Dentist' });
  expect(await costOf(phone.sync)).toEqual({ pushes: 1, writes: 1, reads: 1 });
  expect(await costOf(tablet.sync)).toEqual({ pushes: 0, writes: 0, reads: 1 });
  expect(tablet.record('items', first.id).title).toBe('Dentist');
});

test('a refused write stays unsent, blocks no other, and goes once it is accepted', async () => {
  const items = addItems(phone, 300);
  server.refuses = ({ record }) => record.title === 'Task 7';
  await phone.sync();
  expect(server.documents.size).toBe(299);
  expect(phone.unsent()).toEqual([items[7]]);
  expect(await costOf(phone.sync)).toMatchObject({ pushes: 1, writes: 0 });

  server.refuses = () => false;
  await phone.sync();
  expect(phone.unsent()).toEqual([]);
});

test('a server that refuses a thousand records gets few requests, and a new edit still passes', async () => {
  addItems(phone, 1000);
  server.refuses = ({ record }) => record.title.startsWith('Task');
  expect((await costOf(phone.sync)).pushes).toBeLessThan(70);
  const dentist = phone.put('items', anItem('Dentist', '2027-01-12'));
  await phone.sync();
  expect(server.record('items', dentist.id)).toEqual(dentist);
});

test('a write that shows up after a later one was read is still fetched', async () => {
  const arrivedAt = server.time;
  addItems(phone, 1);
  await phone.sync();
  const slow = anItem('Slow', '2027-01-12');
  await server.push(entriesOf({ items: [slow] }), arrivedAt);
  server.time += WRITE_LAG_MS;
  await phone.sync();
  expect(phone.record('items', slow.id)).toEqual(slow);
});

test('restored records go up though they are older than the last sync', async () => {
  addItems(phone, 1);
  await phone.sync();
  const restored = anItem('From a backup', '2026-03-01');
  phone.merge(entriesOf({ items: [restored] }));
  await phone.sync();
  expect(server.record('items', restored.id)).toEqual(restored);
});

test('a record that is merely absent deletes nothing, and comes back', async () => {
  const [lost, outdated] = addItems(phone, 2);
  const edited = phone.put('items', { ...outdated, title: 'Edited' });
  await syncUntilQuiet(phone);
  for (const kept of [[edited], [lost, outdated]]) {
    phone.entries.clear();
    phone.merge(entriesOf({ items: kept }));
    phone.restart();
    expect(await costOf(() => syncUntilQuiet(phone))).toMatchObject({ writes: 0 });
    expect([phone.record('items', lost.id), phone.record('items', edited.id)]).toEqual([lost, edited]);
  }
});

test('the text of a photo or file stays on the device', async () => {
  const capture = (fromFile) =>
    aRecord({ rawText: 'Letter', fromFile, parser: 'cloud', status: 'succeeded', itemIds: [], createdAt: 1 });
  const [typed] = [false, true].map((fromFile) => phone.put('captures', capture(fromFile)));
  await phone.sync();
  expect([...server.documents.keys()]).toEqual([`captures/${typed.id}`]);
  expect(phone.unsent()).toEqual([]);
});

test('a new phone keeps the setting chosen on it and takes the rest from the account', async () => {
  tablet.put('settings', { ...DEFAULT_SETTINGS, wakeStart: '05:30', theme: 'light' });
  await syncUntilQuiet(tablet);
  phone.put('settings', { ...DEFAULT_SETTINGS, theme: 'dark' });
  await syncUntilQuiet(phone, tablet);
  expect(tablet.record('settings', 'main')).toMatchObject({ wakeStart: '05:30', theme: 'dark' });

  phone.put('settings', DEFAULT_SETTINGS);
  await syncUntilQuiet(phone, tablet);
  expect(tablet.record('settings', 'main')).toMatchObject({ wakeStart: '07:00', theme: 'system' });
});

test('a record that only a newer app can read is left alone, and stops no other', async () => {
  const [known] = addItems(phone, 1);
  await phone.sync();
  const newer = { ...known, status: 'snoozed', updatedAt: known.updatedAt + 500 };
  const other = anItem('Dentist', '2027-01-12');
  await server.push(entriesOf({ items: [newer, other] }).map((entry) => ({ ...entry, baseAt: known.updatedAt })));
  await phone.sync();
  expect(phone.record('items', other.id)).toEqual(other);
  expect(phone.unsent()).toEqual([]);
  server.time += 1000;
  phone.put('items', { ...known, title: 'Edited' });
  await phone.sync();
  expect(server.record('items', known.id)).toEqual(newer);
});

test('a device too full to store what it reads still sends, and reads it again later', async () => {
  const [shared] = addItems(tablet, 1);
  await syncUntilQuiet(tablet, phone);
  tablet.put('items', { ...shared, title: 'Renamed' });
  await tablet.sync();
  phone.put('items', { ...shared, status: 'done' });
  const [own] = addItems(phone, 1);
  const merge = jest.spyOn(phone, 'merge').mockImplementation(() => Promise.reject(new Error('Storage is full')));
  await expect(phone.sync()).rejects.toThrow('Storage is full');
  expect(server.record('items', own.id)).toEqual(own);

  merge.mockRestore();
  await phone.sync();
  expect(server.record('items', shared.id)).toMatchObject({ title: 'Renamed', status: 'done' });
});

test('a field from a later version outlasts an edit that rebuilds its record, and a conflict', async () => {
  const item = anItem('Dentist', '2027-01-12');
  await server.push(entriesOf({ items: [{ ...item, colour: 'teal' }] }));
  await syncUntilQuiet(phone, tablet);
  phone.put('items', { ...item, title: 'Hygienist' });
  tablet.put('items', { ...item, status: 'done' });
  await syncUntilQuiet(phone, tablet);
  expect(server.record('items', item.id)).toMatchObject({ colour: 'teal', title: 'Hygienist', status: 'done' });
});

test('with every fifth reply dropped, a large download and its look back go on from where they stopped', async () => {
  server.pageSize = 10;
  addItems(phone, 300);
  await phone.sync();
  const pull = server.pull.bind(server);
  let replies = 0;
  server.pull = (...inputs) =>
    ++replies % 5 === 0 ? Promise.reject(new RemoteFailure('unreachable')) : pull(...inputs);
  const { reads } = await costOf(async () => {
    for (let round = 0; round < 50; round++) {
      await tablet.sync().catch((error) => expect(error.reason).toBe('unreachable'));
      server.time += WRITE_LAG_MS;
    }
  });
  expect([tablet.entries.size, reads]).toEqual([300, 600]);
});

test('an upload whose reply is lost is not written twice', async () => {
  addItems(phone, 3);
  const push = server.push.bind(server);
  jest
    .spyOn(server, 'push')
    .mockImplementationOnce((writes) => push(writes).then(() => Promise.reject(new RemoteFailure('unreachable'))));
  await expect(phone.sync()).rejects.toThrow('unreachable');
  await phone.sync();
  expect([server.counts.writes, phone.unsent(), phone.lost]).toEqual([3, [], []]);
});
