import fc from 'fast-check';
import { durations, SEEDED } from '@/test/support/arbitraries';
import { crowdedDays } from '@/test/support/crowded-days';
import { diaryWith } from '@/test/support/diary';
import { anItem, NOW, ZONE } from '@/test/support/records';
import { fitOf } from '../schedule/fit';
import { minutesIn } from '../schedule/period';
import { toWallTime } from '../time/zone';
import { freeSlotsFor } from './free-slots';

const slotsFor = (item, others = [], now = NOW) =>
  freeSlotsFor(diaryWith(others), item, now).map(({ start }) => Object.values(toWallTime(start, ZONE)).join(' '));

test('an untimed item is offered the morning, afternoon and evening of its day', () => {
  expect(slotsFor(anItem('Book train', '2027-01-08'))).toEqual([
    '2027-01-08 09:30',
    '2027-01-08 14:30',
    '2027-01-08 19:30',
  ]);
});

test('a proposal that conflicts is offered the nearest times around the conflict', () => {
  const dentist = anItem('Dentist', '2027-01-08 09:45', { durationMin: 55 });
  expect(slotsFor(anItem('Team sync', '2027-01-08 10:00'), [dentist])).toEqual([
    '2027-01-08 08:45',
    '2027-01-08 10:40',
    '2027-01-08 12:00',
  ]);
});

test('a full day gives way to the next one with room, and a past day to today', () => {
  const offsite = anItem('Offsite', '2027-01-08 07:00', { durationMin: 870 });
  expect(slotsFor(anItem('Team sync', '2027-01-08 10:00'), [offsite])).toContain('2027-01-09 10:00');
  expect(slotsFor(anItem('Book train', '2027-01-02'))[0]).toBe('2027-01-07 12:00');
});

test('an item’s own old time is free, and a proposal’s is not', () => {
  const call = anItem('Call', '2027-01-08 09:00');
  const others = [
    call,
    anItem('Dentist', '2027-01-08 10:00'),
    anItem('Lunch', '2027-01-08 11:00', { status: 'proposal' }),
  ];
  expect(slotsFor({ ...anItem('Call', '2027-01-08 10:00'), id: call.id }, others)).toEqual([
    '2027-01-08 08:00',
    '2027-01-08 09:00',
    '2027-01-08 12:00',
  ]);
});

test('nothing is offered for an all-day item, or one longer than any gap', () => {
  expect(slotsFor(anItem('Birthday', '2027-01-08', { allDay: true }))).toEqual([]);
  expect(slotsFor(anItem('Flight', '2027-01-08', { durationMin: 1000 }))).toEqual([]);
});

test('every slot fits, has the item’s length, lies ahead, and is clear of the others', () => {
  fc.assert(
    fc.property(crowdedDays, durations, ({ diary, day, now }, durationMin) => {
      freeSlotsFor(diary, anItem('Item', day, { durationMin }), now).forEach((slot, index, slots) => {
        expect(fitOf(diary, anItem('Item', day, { durationMin, start: slot.start }), now).kind).toBe('fits');
        expect(minutesIn(slot)).toBe(durationMin);
        expect(slot.start).toBeGreaterThanOrEqual(slots[index - 1]?.end ?? now);
      });
    }),
    SEEDED,
  );
});
