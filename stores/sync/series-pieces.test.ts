import fc from 'fast-check';
import { shiftDay } from '@/core/time/day';
import { SEEDED } from '@/test/support/arbitraries';
import { World } from '@/test/support/devices';
import { aPrep, aSeries, ZONE } from '@/test/support/records';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.useFakeTimers();

const world = new World(3);
const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY');
const MONDAYS = [0, 7, 14, 21].map((days) => shiftDay(piano.date, days));

async function syncOver(device, wire) {
  device.wire = wire;
  await device.sync();
  device.wire = (request) => request();
}

const fail = () => Promise.reject({ reason: 'unreachable' });

const ACTIONS = {
  moveFrom: (device, lesson, n) => device.edit(lesson, { start: `17:${10 + n}` }, 'This and following'),
  moveAll: (device, lesson, n) => device.edit(lesson, { start: `17:${10 + n}` }, 'All'),
  renameFrom: (device, lesson, n) => device.edit(lesson, { title: `Keys ${n}` }, 'This and following'),
  renameAll: (device, lesson, n) => device.edit(lesson, { title: `Keys ${n}` }, 'All'),
  tick: (device, lesson) => device.tick(lesson),
  takeOffer: (device) => device.offer?.action && device.takeOffer(),
  sync: (device) => device.sync(),
  syncUnread: (device) => syncOver(device, (request, call) => (call === 'pull' ? fail() : request())),
  syncUnanswered: (device) => syncOver(device, (request) => request().then(fail)),
};

const actions = fc.constantFrom(...Object.keys(ACTIONS), 'moveFrom', 'sync', 'sync');
const scripts = fc.array(fc.tuple(fc.nat(2), actions, fc.nat(3)), { maxLength: 16, size: 'max' });

/** Each step is a device, an action and a week. Chance finds these too seldom. */
const examples = [
  '0 moveFrom 1, 1 moveAll, 0 sync, 1 sync, 0 renameAll',
  '1 renameFrom 2, 1 sync, 0 moveAll, 1 renameFrom 3',
  '2 moveFrom 2, 1 moveFrom 3, 2 sync, 2 moveAll, 0 sync, 0 renameFrom 2',
  '0 moveFrom 2, 2 moveFrom 1, 0 sync, 1 sync, 1 moveFrom 1, 0 moveFrom 3, 0 sync, 2 sync',
  '0 moveFrom 1, 0 sync, 1 moveFrom 2, 1 syncUnread',
].map((script) => [script.split(', ').map((step) => step.split(' '))]);

const lessonsOn = ({ plan, prepOf }) =>
  MONDAYS.map((day) => plan.itemsOn(day, ZONE).map((item) => [item.title, item.start, ...prepOf(item)]));

async function expectEachDayOnce() {
  await world.settle();
  const agreed = lessonsOn(world.devices[0]);
  expect(agreed).toEqual(MONDAYS.map(() => [[expect.any(String), expect.any(Number), 'Book']]));
  for (const device of world.devices) expect(lessonsOn(device)).toEqual(agreed);
}

test('however three devices cut, move and rename a series, and take their changes back, each day shows once', () =>
  fc.assert(
    fc.asyncProperty(scripts, async (script) => {
      await world.begin({ items: [piano], preps: [aPrep(piano, 'Book')] });
      world.server.pageSize = 2;
      for (const [n, [number, action, week = 0]] of script.entries()) {
        const device = world.devices[number];
        await ACTIONS[action](device, device.plan.itemsOn(MONDAYS[week], ZONE)[0], n);
      }
      await expectEachDayOnce();
      for (const device of world.devices.filter(({ offer }) => offer)) {
        await ACTIONS.takeOffer(device);
        await expectEachDayOnce();
      }
    }),
    { ...SEEDED, numRuns: 40, examples },
  ));
