import { keyOf } from '@/core/model/entry';
import { idOnDay } from '@/core/model/occurrence-ids';
import { COLLECTIONS, DEFAULT_SETTINGS } from '@/core/model/records';
import { SINCE_FORMAT_2 } from '@/core/model/upgrade';
import { toInstant } from '@/core/time/zone';
import { World } from '@/test/support/devices';
import { anItem, aPrep, aRecord, aSeries, entriesOf, NOW, ZONE } from '@/test/support/records';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.useFakeTimers();

const world = new World(2);
const [phone, oldTablet] = world.devices;

const details = { place: 'Mill Lane', notes: 'Ring twice', uid: 'a@b', sourceSpans: '0-5' };
const party = anItem('Party', '2027-01-16 14:00', { ...details, kind: 'task' });
const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY;BYDAY=MO', details);
const trip = anItem('Trip', '2027-02-15', {
  allDay: true,
  span: { lastDay: '2027-02-19', arrival: '17:00', leaving: null },
});
const book = aPrep(piano, 'Book');
const lesson = { id: idOnDay(piano.id, '2027-01-18') };
const capture = aRecord({
  rawText: 'Party',
  fromFile: false,
  parser: 'cloud',
  status: 'succeeded',
  itemIds: [],
  receipt: '{}',
  createdAt: NOW,
});

const stripped = (record) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => ![...SINCE_FORMAT_2, 'edits'].includes(field)));

/** What 1.0 stores once it has read the whole account, and then made edits, by id, that the rules refused. */
function storedBy10(edits = {}) {
  const documents = [...world.server.documents.values()].filter(({ collection }) => collection !== 'occurrences');
  const entries = documents.map(({ collection, record }) => {
    const edit = edits[record.id] && { ...edits[record.id], updatedAt: (world.server.time += 1000) };
    return JSON.stringify({ collection, record: { ...stripped(record), ...edit } });
  });
  const sheets = [...phone.disk.rows]
    .filter(([key]) => key.includes('sync/marks'))
    .map(([key, stored]) => {
      const keys = JSON.parse(stored).value.map(([each]) => each);
      return [
        key,
        documents
          .filter((each) => keys.includes(keyOf(each)))
          .map((each) => [keyOf(each), [each.record.updatedAt, 12345]]),
      ];
    });
  const pastEverything = { after: { stampMicros: world.server.time * 1000, id: 'z' }, lookBack: null };
  const cursors = Object.fromEntries(
    COLLECTIONS.filter((name) => name !== 'occurrences').map((name) => [name, pastEverything]),
  );
  const values = [...sheets, ['dayleaf/value/sync/head', { uid: 'ada', revision: 'one', cursors }]];
  return [
    ['dayleaf/journal/1-a/1/1', `{"version":1,"entries":[\n${entries.join(',\n')}\n]}`],
    ...values.map(([key, value]) => [key, JSON.stringify({ version: 1, value })]),
  ];
}

async function upgrade(edits) {
  await oldTablet.install(storedBy10(edits));
  world.server.counts.writes = 0;
}

const contentOf = ({ updatedAt, edits, ...content }) => content;

beforeEach(() => world.begin({ items: [party, piano, trip], preps: [book], captures: [capture] }));

test('an upgraded device regains all that it had stripped, and uploads nothing', async () => {
  await phone.tick(lesson);
  await phone.edit(lesson, { preps: [] });
  await phone.sync();
  await upgrade();
  expect([oldTablet.item(piano).repeat, await oldTablet.countUnsent()]).toEqual([null, 0]);
  await world.settle();
  await oldTablet.restart();
  await oldTablet.sync();
  const held = ({ app }) => new Set(app.allEntries().map(({ record }) => contentOf(record)));
  expect([held(oldTablet), world.server.counts.writes, oldTablet.notices]).toEqual([held(phone), 0, []]);
});

test.each([0, 1, 2, 3, 5, Infinity])(
  'its unsent edits go up and erase nothing, if killed after %d writes too',
  async (writes) => {
    const start = toInstant('2027-01-12', '17:00', ZONE);
    await upgrade({
      [party.id]: { title: 'Zoë’s party' },
      [piano.id]: { date: '2027-01-12', start },
      [trip.id]: { date: '2027-02-16' },
      [capture.id]: { status: 'undone' },
    });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    oldTablet.disk.writesLeft = writes;
    await oldTablet.sync();
    oldTablet.disk.writesLeft = Infinity;
    await oldTablet.restart();
    await world.settle();
    for (const device of world.devices) {
      expect([party, piano, trip].map((item) => contentOf(device.item(item)))).toEqual([
        { ...contentOf(party), title: 'Zoë’s party' },
        {
          ...contentOf(piano),
          date: '2027-01-12',
          start,
          repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU', clock: '17:00', zone: ZONE },
        },
        { ...contentOf(trip), date: '2027-02-16', span: { ...trip.span, lastDay: '2027-02-20' } },
      ]);
      expect([device.plan.find('captures', capture.id), device.notices]).toMatchObject([
        { status: 'undone', receipt: '{}' },
        [],
      ]);
    }
  },
);

test('an edit of a stripped copy after the upgrade erases nothing, though every pull fails', async () => {
  await upgrade();
  await oldTablet.edit(piano, { title: 'Keys' });
  oldTablet.wire = (request, call) => (call === 'pull' ? Promise.reject({ reason: 'unreachable' }) : request());
  await oldTablet.sync();
  expect(contentOf(world.server.record('items', piano.id))).toEqual({ ...contentOf(piano), title: 'Keys' });
});

test('a move that its stale copy would undo is not lost unseen', async () => {
  await phone.move(party, party.start + 3_600_000);
  await phone.sync();
  await upgrade({ [party.id]: { title: 'Zoë’s party', start: party.start } });
  await world.settle();
  await phone.takeOffer();
  await world.settle();
  expect(oldTablet.item(party)).toMatchObject({ ...details, title: 'Zoë’s party', start: party.start + 3_600_000 });
});

test('its user’s deletion goes up, but not its clearing out of old messages', async () => {
  await upgrade({ [party.id]: { deletedAt: NOW + 1 }, [capture.id]: { deletedAt: NOW + 2 } });
  await world.settle();
  for (const { plan } of world.devices)
    expect([plan.find('items', party.id), plan.find('captures', capture.id)?.rawText]).toEqual([undefined, 'Party']);
});

describe('settings from 1.0', () => {
  const chosen = { ...DEFAULT_SETTINGS, wakeStart: '05:30', cloudConsent: true };
  const writeAs10 = (fields) =>
    world.server.push(entriesOf({ settings: [{ ...chosen, ...fields, updatedAt: (world.server.time += 1000) }] }));

  beforeEach(async () => {
    await writeAs10({});
    await phone.sync();
  });

  test.each([
    ['was refused', () => phone.sync().then(() => upgrade({ main: { theme: 'dark', cloudConsent: true } }))],
    ['got there first', () => writeAs10({ theme: 'dark' })],
  ])('keep their values, but bring no consent back with a theme that %s', async (_, pickTheme) => {
    await phone.set({ cloudConsent: false });
    await pickTheme();
    await world.settle();
    for (const { plan } of world.devices)
      expect(plan.settings).toMatchObject({ wakeStart: '05:30', theme: 'dark', cloudConsent: false });
  });

  test.each([
    ['was refused', () => phone.sync().then(() => upgrade({ main: { cloudConsent: false } }))],
    ['got there first', () => writeAs10({ cloudConsent: false })],
  ])('switch consent off everywhere, by an edit that %s', async (_, switchOff) => {
    await phone.set({ theme: 'dark' });
    await switchOff();
    await world.settle();
    for (const { plan } of world.devices) expect(plan.settings.cloudConsent).toBe(false);
  });
});
