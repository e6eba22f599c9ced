import fc from 'fast-check';
import { shiftDay } from '@/core/time/day';
import { SEEDED } from '@/test/support/arbitraries';
import { World } from '@/test/support/devices';
import { aPrep, aSeries, ZONE } from '@/test/support/records';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.useFakeTimers();

const world = new World(2);
const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY');
const MONDAYS = [0, 7, 14, 21].map((days) => shiftDay(piano.date, days));

const device = fc.nat(world.devices.length - 1);
const edit = fc.record({
  device,
  day: fc.constantFrom(...MONDAYS),
  field: fc.constantFrom('start', 'title'),
  reach: fc.constantFrom('This and following', 'All'),
});
const scripts = fc.array(fc.oneof(edit, fc.record({ device })), { maxLength: 10, size: 'max' });

const lessonsOn = ({ plan, prepOf }) =>
  MONDAYS.map((day) => plan.itemsOn(day, ZONE).map((item) => [item.title, item.start, ...prepOf(item)]));

test('however a series is cut, moved and renamed on two devices, no day is lost, or doubled unannounced', () =>
  fc.assert(
    fc.asyncProperty(scripts, async (script) => {
      await world.begin({ items: [piano], preps: [aPrep(piano, 'Book')] });
      for (const [n, { device: number, day, field, reach }] of script.entries()) {
        const one = world.devices[number];
        const typed = { [field]: field === 'start' ? `17:0${n}` : `Keys ${n}` };
        const [lesson] = day ? one.plan.itemsOn(day, ZONE) : [];
        await (lesson ? one.edit(lesson, typed, reach) : one.sync());
      }
      await world.settle();
      const agreed = lessonsOn(world.devices[0]);
      const isToldOf = world.devices.some(({ offer }) => offer);
      const lessons = agreed.map((ofDay) => (isToldOf ? ofDay.slice(0, 1) : ofDay));
      expect(lessons).toEqual(MONDAYS.map(() => [[expect.any(String), expect.any(Number), 'Book']]));
      for (const each of world.devices) expect(lessonsOn(each)).toEqual(agreed);
    }),
    { ...SEEDED, numRuns: 60 },
  ));
