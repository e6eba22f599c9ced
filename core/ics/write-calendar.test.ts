import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { clocks, durations, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { readingOfFile } from '@/test/support/calendar-files';
import { editablePlan } from '@/test/support/plan-with';
import { anItem, aPrep, aSeries, NOW, ZONE } from '@/test/support/records';
import { itemChanges } from '../capture/commit/item-records';
import { storedItemOf } from '../capture/read-item';
import { resolveTiming } from '../model/item';
import { asSeries, putItem, removeItem } from '../series/edit-item';
import { daysFrom, shiftDay } from '../time/day';
import { toInstant } from '../time/zone';
import { writeCalendar } from '.';

function readBack(text, zone = ZONE) {
  const changes = readingOfFile(text, { zone }).items.flatMap((read) =>
    itemChanges(storedItemOf(read, { id: randomUUID(), createdAt: NOW }, zone), read, zone, randomUUID),
  );
  return editablePlan({}).apply(changes);
}

const shown = (plan, from, zone = ZONE) =>
  daysFrom(from, 70)
    .flatMap((day) =>
      plan
        .itemsOn(day, zone)
        .map(({ id, title, kind, start, durationMin, allDay, span, place, notes, link, timeWords }) => {
          const prep = plan.prepsOf(id).map(({ text }) => text);
          return JSON.stringify({
            day,
            title,
            kind,
            start,
            durationMin,
            allDay,
            span,
            place,
            notes,
            link,
            timeWords,
            prep,
          });
        }),
    )
    .sort();

/** The starts that the library itself finds, by the file's own zones. */
function startsIn(text, count) {
  const event = new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent('vevent'));
  const times = event.iterator();
  return Array.from({ length: count }, () => times.next().toUnixTime() * 1000);
}

test('a plan of every kind of item reads back the same', () => {
  const span = (lastDay, arrival = null, leaving = null) => ({
    allDay: true,
    kind: 'event',
    span: { lastDay, arrival, leaving },
  });
  const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270211', { place: 'Room 4' });
  const items = [
    piano,
    anItem(`Zoë’s party; cake, \\n & ${'🎈'.repeat(40)}`, '2027-01-09 14:00', {
      place: '4 Mill Lane, York',
      notes: 'Gate <b>2</b>\nEND:VEVENT\nhttps://zoom.us/j/1',
      link: 'https://party.example/?a=1,2;b',
      reminderOffsetMin: 30,
    }),
    anItem('Dentist', '2027-01-04 09:00'),
    anItem('Expenses', '2027-01-08 14:00', { kind: 'task' }),
    anItem('Book train', '2027-01-08', { timeWords: 'tonight', durationMin: 20 }),
    anItem('Bins', '2027-01-08'),
    anItem('No school', '2027-01-22', { allDay: true, kind: 'event' }),
    anItem('Half term', '2027-02-15', span('2027-02-19')),
    anItem('Camp', '2027-01-15', span('2027-01-17', '17:00', '14:00')),
    anItem('Hotel', '2027-01-20', span('2027-01-21', '15:00', '11:00')),
    aSeries('With Dad', '2027-01-08', 'FREQ=WEEKLY;INTERVAL=2', span('2027-01-10', '17:00')),
    aSeries('Rent', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'),
  ];
  const memory = editablePlan({ items, preps: [aPrep(piano, 'Music, and a pencil')] });
  memory.apply(removeItem(memory.plan, `${piano.id}_2027-01-14`));
  const moved = resolveTiming({ date: '2027-01-19', start: '17:30', durationMin: 90, allDay: false }, ZONE);
  const plan = memory.apply([
    putItem(memory.plan, {
      ...memory.plan.find('items', `${piano.id}_2027-01-18`),
      ...moved,
      title: 'Exam',
      place: null,
    }),
  ]);

  const text = writeCalendar(items, { plan, zone: ZONE, now: NOW });
  expect(shown(readBack(text), '2027-01-01')).toEqual(shown(plan, '2027-01-01'));
  expect(ICAL.Component.fromString(text).getAllSubcomponents('vevent')).toHaveLength(items.length + 1);
  expect(text).toContain('UNTIL=20270211T235900Z');
});

test('nothing in an item can begin a line of the file', () => {
  const item = anItem('A\rATTENDEE:x', '2027-01-09 14:00', {
    link: 'https://a.example/\r\nATTENDEE:y',
    uid: 'u\nATTENDEE:z',
  });
  expect(writeCalendar([item], { plan: editablePlan({}).plan, zone: ZONE, now: NOW })).not.toMatch(/^ATTENDEE/m);
});

test('a series keeps its times through clock changes, wherever it is read', () => {
  const rules = fc.constantFrom('FREQ=DAILY;COUNT=30', 'FREQ=WEEKLY;BYDAY=MO,SU', 'FREQ=MONTHLY;BYDAY=1WE,3WE');
  fc.assert(
    fc.property(zonedDays, zonedDays, clocks, durations, rules, ({ zone, day }, reader, start, durationMin, rule) => {
      const date = shiftDay(day, -5);
      const items = [
        asSeries(anItem('Run', date, resolveTiming({ date, start, durationMin, allDay: false }, zone)), rule, zone),
      ];
      const { plan } = editablePlan({ items });
      const text = writeCalendar(items, { plan, zone, now: NOW });
      expect(shown(readBack(text, reader.zone), date, zone)).toEqual(shown(plan, date, zone));
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test.each([
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Asia/Jerusalem',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Casablanca',
])('the file’s own definition of %s gives another program the right times', (zone) => {
  const items = [
    asSeries(anItem('Run', '2025-01-06', { start: toInstant('2025-01-06', '09:00', zone) }), 'FREQ=WEEKLY', zone),
  ];
  const text = writeCalendar(items, { plan: editablePlan({ items }).plan, zone, now: NOW });
  const weeks = Array.from({ length: 300 }, (_, week) => toInstant(shiftDay('2025-01-06', 7 * week), '09:00', zone));
  expect(startsIn(text, weeks.length)).toEqual(weeks);
});
