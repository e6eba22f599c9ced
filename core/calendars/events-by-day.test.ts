import { planWith } from '@/test/support/plan-with';
import { anItem, NOW, ZONE } from '@/test/support/records';
import { toInstant } from '../time/zone';
import { eventsOnDay } from './events-by-day';

const at = (when) => toInstant(`2027-01-${when.slice(0, 2)}`, when.slice(3), ZONE);
const event = (title, from, to, fields = {}) => ({ title, start: at(from), end: at(to), ...fields });

const link = (id, events, readAt = NOW) => ({
  readAt,
  calendars: [{ id, isShown: true, color: id }],
  events: events.map((fields, index) => ({
    calendarId: id,
    eventId: `${index}`,
    allDay: false,
    busy: true,
    ...fields,
  })),
});

const on = (date, readings, item?) =>
  eventsOnDay(readings, `2027-01-${date}`, { plan: planWith({}), zone: ZONE, findItem: () => item });
const countsOn = (dates, readings) => dates.map((date) => on(date, readings).length);

test('an event that arrives by both links shows once, as the first has it', () => {
  const review = event('Review', '12 09:00', '12 10:00');
  const readings = [link('web', [{ ...review, busy: false }]), link('device', [review, { ...review, title: 'Other' }])];
  expect(on(12, readings)).toMatchObject([
    { title: 'Review', color: 'web', busy: false },
    { title: 'Other', color: 'device' },
  ]);
});

test('a copy is hidden by both links, also where the phone still has its old time', () => {
  const item = anItem('Dentist', '2027-01-12 15:00');
  const readings = [
    link('web', [event('Dentist', '12 15:00', '12 16:00', { itemId: item.id })]),
    link('device', [event('Dentist', '12 11:00', '12 12:00', { itemId: item.id })]),
  ];
  expect(on(12, readings, item)).toEqual([]);
});

test('a deleted item’s copy is hidden at once, but shows if it is still there long after', () => {
  const copies = [event('Dentist', '12 15:00', '12 16:00', { itemId: 'gone' })];
  const tombstone = { id: 'gone', updatedAt: NOW, deletedAt: NOW };
  expect(on(12, [link('device', copies, NOW + 60_000)], tombstone)).toHaveLength(0);
  expect(on(12, [link('device', copies, NOW + 86_400_000)], tombstone)).toHaveLength(1);
});

test('an event is on each day that it touches, and its end is exclusive', () => {
  expect(countsOn([11, 12, 13, 14], [link('web', [event('Flight', '12 22:00', '14 00:00')])])).toEqual([0, 1, 1, 0]);
});

test('an event of no length shows, even at midnight, and takes no time', () => {
  const readings = [link('web', [event('Deadline', '12 00:00', '12 00:00')])];
  expect([on(11, readings), on(12, readings)]).toMatchObject([[], [{ busy: false }]]);
});
