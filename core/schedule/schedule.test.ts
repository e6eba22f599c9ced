import fc from 'fast-check';
import { clocks, durations, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { diaryWith } from '@/test/support/diary';
import { anItem, TODAY } from '@/test/support/records';
import { resolveTiming } from '../model/item';
import { shiftDay } from '../time/day';
import { conflictsWith } from './busy';
import { gapsLeftToday, gapsOn, wakingPeriod } from './gaps';
import { periodOf } from './period';

const MINUTE = 60_000;
const slots = fc.record({
  offset: fc.integer({ min: -1, max: 1 }),
  start: clocks,
  durationMin: durations,
  status: fc.constantFrom('planned', 'done', 'proposal'),
  allDay: fc.constantFrom(false, false, false, true),
});

function itemAt({ zone, day }, slot) {
  return anItem('Item', day, {
    ...resolveTiming({ ...slot, date: shiftDay(day, slot.offset) }, zone),
    status: slot.status,
  });
}

const takesTime = (item) => item.status !== 'proposal' && !item.allDay;
const endOf = (item) => item.start + item.durationMin * MINUTE;

test('gaps are exactly the free runs of 15 minutes or more', () => {
  fc.assert(
    fc.property(zonedDays, fc.array(slots), clocks, clocks, (place, taken, wakeStart, wakeEnd) => {
      const items = taken.map((slot) => itemAt(place, slot));
      const diary = diaryWith(items, { zone: place.zone, waking: { wakeStart, wakeEnd } });
      const waking = wakingPeriod(diary, place.day);
      const runs = [];
      for (let minute = waking.start; minute < waking.end; minute += MINUTE) {
        if (items.some((item) => takesTime(item) && item.start <= minute && minute < endOf(item))) continue;
        if (runs.at(-1)?.end === minute) runs.at(-1).end += MINUTE;
        else runs.push({ start: minute, end: minute + MINUTE });
      }
      expect(gapsOn(diary, place.day)).toEqual(runs.filter(({ start, end }) => end - start >= 15 * MINUTE));
    }),
    SEEDED,
  );
});

test('an overlap is a start before the other’s end and an end after its start', () => {
  fc.assert(
    fc.property(zonedDays, fc.array(slots), slots, (place, taken, slot) => {
      const items = taken.map((one) => itemAt(place, one));
      const added = itemAt(place, { ...slot, allDay: false });
      const expected = items.filter(
        (item) => takesTime(item) && added.start < endOf(item) && endOf(added) > item.start,
      );
      const found = conflictsWith(diaryWith([...items, added], { zone: place.zone }), periodOf(added), added.id);
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
    SEEDED,
  );
});

test('after midnight, what is left of a night shift’s waking hours is free', () => {
  const diary = diaryWith([], { waking: { wakeStart: '18:00', wakeEnd: '06:00' } });
  const [start, end] = ['01:00', '06:00'].map((clock) => Date.parse(`${TODAY}T${clock}Z`));
  expect(gapsLeftToday(diary, TODAY, start)[0]).toEqual({ start, end });
});
