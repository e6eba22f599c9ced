import fc from 'fast-check';
import { at, HABITS } from '@/test/support/alerts';
import { clocks, durations, SEEDED } from '@/test/support/arbitraries';
import { planWith } from '@/test/support/plan-with';
import { anItem, aPrep, aRecord, aSeries, NOW, TODAY, ZONE } from '@/test/support/records';
import { LIMITS } from '../model/limits';
import { DEFAULT_SETTINGS } from '../model/records';
import { MINUTE_MS } from '../time/clock';
import { shiftDay } from '../time/day';
import { defaultReminderOf } from './default-reminder';
import { reminderChoices } from './reminder-choices';
import { isAboutToRing, nearestReminders } from './reminders';

const remindersOf = (records, habits = HABITS) => nearestReminders(planWith(records), NOW, habits);

test('the text is the title, the time and the first three prep tasks still to do, a line each', () => {
  const trip = anItem('School trip', `${TODAY} 15:00`, { reminderOffsetMin: 15 });
  const preps = ['Sign form', 'Pack\nlunch', 'Wellies', 'Raincoat', 'Hat'].map((text, order) =>
    aPrep(trip, text, order),
  );
  preps[0].done = true;
  expect(remindersOf({ items: [trip], preps })).toEqual([
    {
      id: trip.id,
      at: at('14:45'),
      title: 'School trip',
      body: 'Today, 15:00–16:00\n• Pack lunch\n• Wellies\n• Raincoat',
    },
  ]);
});

test.each([
  ['2027-01-12 15:00', { reminderOffsetMin: 0 }, at('15:00', '2027-01-12'), 'Today, 15:00–16:00'],
  ['2027-01-12 15:00', { reminderOffsetMin: 1440 }, at('15:00', '2027-01-11'), 'Tomorrow, 15:00–16:00'],
  ['2027-01-12 00:05', { reminderOffsetMin: 15 }, at('23:50', '2027-01-11'), 'Tomorrow, 00:05–01:05'],
  ['2027-01-12 23:30', { reminderOffsetMin: 15 }, at('23:15', '2027-01-12'), 'Today, 23:30–00:30'],
  ['2027-01-12', { reminderOffsetMin: 15 }, at('07:00', '2027-01-12'), 'Today'],
  ['2027-03-28', { reminderOffsetMin: 1440, allDay: true }, at('07:00', '2027-03-27'), 'Tomorrow, all day'],
])('an item on %s with %j rings once, worded for that moment', (when, fields, ringsAt, body) => {
  expect(remindersOf({ items: [anItem('Thing', when, fields)] })).toMatchObject([{ at: ringsAt, body }]);
});

test('it follows the waking hours, the zone and the 12-hour clock', () => {
  const items = [anItem('Call', `${TODAY} 15:00`), anItem('Post', '2027-01-08')].map((item) => ({
    ...item,
    reminderOffsetMin: 0,
  }));
  const settings = [{ ...DEFAULT_SETTINGS, wakeStart: '08:30' }];
  expect(remindersOf({ items, settings }, { ...HABITS, zone: 'America/New_York', uses24Hours: false })).toMatchObject([
    { at: at('15:00'), body: 'Today, 10:00–11:00 am' },
    { at: Date.parse('2027-01-08T08:30-05:00') },
  ]);
});

test('nothing rings for a proposal, a finished item, no reminder or a time gone by', () => {
  const variants = [{ status: 'proposal' }, { status: 'done' }, { reminderOffsetMin: null }, { start: at('10:00') }];
  const items = variants.map((fields) => anItem('Thing', `${TODAY} 15:00`, { reminderOffsetMin: 15, ...fields }));
  expect(remindersOf({ items })).toEqual([]);
});

test('each occurrence rings unless it is ticked or removed, and a span rings for its arrival or its deadline', () => {
  const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY;COUNT=4', { reminderOffsetMin: 15 });
  const spanOf = (arrival, kind) =>
    anItem('Span', '2027-02-05', {
      allDay: true,
      kind,
      reminderOffsetMin: 15,
      span: { lastDay: '2027-02-07', arrival, leaving: null },
    });
  const own = (day, status) => aRecord({ id: `${piano.id}_2027-${day}`, status, changes: {} });
  const records = {
    items: [piano, spanOf('17:00', 'event'), spanOf(null, 'task')],
    occurrences: [own('01-18', 'done'), own('01-25', 'removed')],
  };
  expect(remindersOf(records)).toMatchObject([
    { at: at('15:45', '2027-01-11') },
    { at: at('15:45', '2027-02-01'), id: `${piano.id}_2027-02-01` },
    { at: at('16:45', '2027-02-05'), body: 'Today, 17:00, until Sun 7 Feb' },
    { at: at('07:00', '2027-02-07'), body: 'Today' },
  ]);
});

test('by default a start or a later deadline has a reminder, unless the setting is None', () => {
  const items = [
    anItem('Call', `${TODAY} 15:00`),
    anItem('Form', '2027-01-12'),
    anItem('Milk', TODAY),
    anItem('Holiday', '2027-01-12', { allDay: true }),
  ];
  const usual = (defaultReminderMin) => items.map((item) => defaultReminderOf(item, { defaultReminderMin }, TODAY));
  expect([usual(30), usual(null)]).toEqual([
    [30, 0, null, null],
    [null, null, null, null],
  ]);
});

test('the 60 that ring soonest are chosen, however long their notice', () => {
  const offsets = fc.oneof(fc.constantFrom(0, 15, LIMITS.maxReminderMin), fc.nat(LIMITS.maxReminderMin));
  const someItems = fc
    .tuple(fc.integer({ min: -3, max: 120 }), clocks, durations, offsets)
    .map(([days, clock, durationMin, reminderOffsetMin]) =>
      anItem('Thing', `${shiftDay(TODAY, days)} ${clock}`, { durationMin, reminderOffsetMin }),
    );
  fc.assert(
    fc.property(fc.array(someItems, { maxLength: 250, size: 'max' }), (items) => {
      const times = items.flatMap(
        ({ start, reminderOffsetMin }) =>
          [start - reminderOffsetMin * MINUTE_MS, start].find((time) => time > NOW) ?? [],
      );
      const soonest = times.sort((left, right) => left - right).slice(0, 60);
      expect(remindersOf({ items }).map((reminder) => reminder.at)).toEqual(soonest);
    }),
    { ...SEEDED, numRuns: 25 },
  );
});

test('one occurrence’s long notice is found beyond the 60 nearer ones', () => {
  const items = ['08:00', '12:00', '16:00', '20:00'].map((clock) =>
    aSeries('Pill', `${TODAY} ${clock}`, 'FREQ=DAILY', { reminderOffsetMin: 0 }),
  );
  const own = aRecord({
    id: `${items[0].id}_2027-02-10`,
    status: 'planned',
    changes: { reminderOffsetMin: LIMITS.maxReminderMin },
  });
  expect(remindersOf({ items, occurrences: [own] })).toContainEqual(expect.objectContaining({ id: own.id }));
});

test('a reminder that is due is about to ring only while its item still wants it', () => {
  const item = anItem('Dentist', `${TODAY} 10:15`, { reminderOffsetMin: 15 });
  const due = { id: item.id, at: NOW };
  const verdicts = [{}, { status: 'done' }, { start: at('10:10') }].map((change) =>
    isAboutToRing(due, planWith({ items: [{ ...item, ...change }] }), NOW, ZONE),
  );
  expect(verdicts).toEqual([true, false, false]);
});

test('the chosen offset is always one of the choices', () => {
  const labelOf = (offset, hasStart) => reminderChoices(offset, hasStart).find(({ value }) => value === offset).label;
  expect([null, 0, 90, 2880].map((offset) => labelOf(offset, true))).toEqual([
    'None',
    'At start',
    '1 h 30 min',
    '2 days',
  ]);
  expect([15, 1440, 4320].map((offset) => labelOf(offset, false))).toEqual([
    'That morning',
    'The day before',
    '3 days before',
  ]);
  expect(reminderChoices(15, false)).toHaveLength(4);
});
