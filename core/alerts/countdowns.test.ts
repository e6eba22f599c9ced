import fc from 'fast-check';
import { at, HABITS } from '@/test/support/alerts';
import { clocks, durations, SEEDED } from '@/test/support/arbitraries';
import { planWith } from '@/test/support/plan-with';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { periodOf } from '../schedule/period';
import { MINUTE_MS } from '../time/clock';
import { shiftDay } from '../time/day';
import { toWallTime } from '../time/zone';
import { comingCountdowns } from './countdowns';

const item = (title, clock, durationMin = 60) => anItem(title, `${TODAY} ${clock}`, { durationMin });
const clockOf = (instant) => toWallTime(instant, ZONE).clock;
const told = (items, now = NOW) =>
  comingCountdowns(planWith({ items }), now, HABITS).map(
    ({ from, until, title, countsTo }) => `${clockOf(from)}–${clockOf(until)} ${title} ${countsTo}`,
  );

test('it runs from an hour before an item until it ends', () => {
  expect(told([item('Dentist', '15:00', 30)])).toEqual(['14:00–15:00 Dentist start', '15:00–15:30 Dentist end']);
  expect(told([item('Dentist', '15:00', 30)], at('15:30'))).toEqual([]);
});

test('back to back, the next start shows in place of the same moment’s end', () => {
  expect(told([item('A', '12:00'), item('B', '13:00')])).toEqual([
    '11:00–12:00 A start',
    '12:00–13:00 B start',
    '13:00–14:00 B end',
  ]);
});

test('a long item gives way to one inside it, then comes back', () => {
  expect(told([item('Course', '09:00', 480), item('Call', '12:00', 15)])).toEqual([
    '09:00–11:00 Course end',
    '11:00–12:00 Call start',
    '12:00–12:15 Call end',
    '12:15–17:00 Course end',
  ]);
});

test('last night’s item still counts after midnight', () => {
  expect(told([item('Shift', '22:00', 480)], at('01:00', '2027-01-08'))).toEqual(['22:00–06:00 Shift end']);
});

test('proposals and finished, untimed or all-day items have none', () => {
  const timed = ['proposal', 'done'].map((status) => anItem('Thing', `${TODAY} 12:00`, { status }));
  expect(told([...timed, anItem('Thing', TODAY), anItem('Thing', TODAY, { allDay: true })])).toEqual([]);
});

test('it looks 20 items ahead', () => {
  const items = Array.from({ length: 100 }, (_, days) => anItem(`${days + 1}`, `${shiftDay(TODAY, days)} 12:00`));
  expect(told(items).at(-1)).toBe('12:00–13:00 20 end');
});

test('at any moment one countdown shows if any item is near or under way, and it counts to the soonest turn', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(clocks, durations), { maxLength: 10 }), fc.nat(2000), (timings, minutes) => {
      const items = timings.map(([clock, durationMin]) => item('Thing', clock, durationMin));
      const moment = NOW + minutes * MINUTE_MS;
      const turns = items
        .map(periodOf)
        .filter(({ start, end }) => moment >= start - 60 * MINUTE_MS && moment < end)
        .map(({ start, end }) => (moment < start ? start : end));
      const shown = comingCountdowns(planWith({ items }), NOW, HABITS)
        .filter(({ from, until }) => from <= moment && moment < until)
        .map(({ period, countsTo }) => period[countsTo]);
      expect(shown).toEqual(turns.length > 0 ? [Math.min(...turns)] : []);
    }),
    SEEDED,
  );
});
