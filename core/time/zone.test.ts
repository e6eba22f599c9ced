import fc from 'fast-check';
import { clocks, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { toInstant, toWallTime } from './zone';

const iso = (instant) => new Date(instant).toISOString();

test('a skipped clock time moves forward', () => {
  expect(toWallTime(toInstant('2027-03-14', '02:30', 'America/New_York'), 'America/New_York').clock).toBe('03:30');
  expect(toWallTime(toInstant('2027-09-05', '00:00', 'America/Santiago'), 'America/Santiago')).toEqual({
    day: '2027-09-05',
    clock: '01:00',
  });
});

test('a repeated clock time takes the first', () => {
  expect(iso(toInstant('2027-10-31', '01:30', 'Europe/London'))).toBe('2027-10-31T00:30:00.000Z');
  expect(iso(toInstant('2027-04-04', '02:30', 'Australia/Sydney'))).toBe('2027-04-03T15:30:00.000Z');
});

test('wall times agree with Intl, and never fall before the time asked for', () => {
  fc.assert(
    fc.property(zonedDays, clocks, ({ zone, day }, clock) => {
      const instant = toInstant(day, clock, zone);
      const wall = toWallTime(instant, zone);
      expect(`${wall.day} ${wall.clock}:00`).toBe(new Date(instant).toLocaleString('sv', { timeZone: zone }));
      expect(wall.day === day && wall.clock >= clock).toBe(true);
    }),
    SEEDED,
  );
});
