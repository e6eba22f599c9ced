import { put } from '@/core/model/change';
import { periodOf } from '@/core/schedule/period';
import { vcalendar, vevent } from '@/test/support/calendar-files';
import { Capturing } from '@/test/support/capturing';
import { anItem, aPrep, aSeries } from '@/test/support/records';
import { putItem } from '../../series/edit-item';
import { editItem } from '../../series/edit-series';
import { mainActionOf } from '../review/tally';

const slot = (when) => ({ date: `2027-${when.slice(0, 5)}`, ...(when.length > 5 && { start: when.slice(6) }) });
const planned = (title, when, fields) => anItem(title, `2027-${when}`, fields);
const weekly = (title, when) => aSeries(title, `2027-${when}`, 'FREQ=WEEKLY;COUNT=5');
const withPlan = (...items) => new Capturing({ items });
const inCalendar = (title, when) => ({
  ...periodOf(planned(title, when)),
  key: title,
  title,
  allDay: false,
  busy: true,
});

describe('a move', () => {
  const TEXT = 'Your appointment on Tue at 16:20 has been moved to Thu 14th at 15:50';

  test('finds its item by the old time, under any name, and keeps its length', async () => {
    const box = withPlan(planned('Dentist', '01-12 16:20', { durationMin: 30 }), planned('Dentist', '02-02 16:20'));
    expect(await box.type(TEXT).rows()).toEqual(['Move Dentist, Tue 12 Jan 16:20 → Thu 15:50']);
    expect(mainActionOf(await box.preview())).toBe('Update plan');
    await box.accept();
    expect(box.listing()).toEqual(['01-14 15:50 Dentist', '02-02 16:20 Dentist']);
    expect(box.on('2027-01-14', 'Dentist').durationMin).toBe(30);
  });

  test('finds it by name alone, and does not clash with its own old time', async () => {
    const box = withPlan(planned('Vendor sync', '01-08 13:30'), planned('Team sync', '01-11 10:00'));
    box.type('Move vendor sync to tomorrow 2pm');
    expect(await box.rows()).toEqual(['Move Vendor sync, 13:30 → 14:00']);
    expect((await box.preview()).rows[0].fit).toEqual({ kind: 'fits' });
  });

  test('of something that is not planned adds it, and leaves that day’s other items alone', async () => {
    const box = withPlan(planned('Blood test', '01-12 08:00'));
    await box.type('Gutter clean is Friday 15th at 8am, not Tuesday').accept();
    expect(box.listing()).toEqual(['01-12 08:00 Blood test', '01-15 08:00 Gutter clean']);
  });

  test('can be pointed at another item, made a new item or left out', async () => {
    const optician = planned('Optician', '01-13 09:00');
    const after = async (change) => {
      const box = withPlan(planned('Dentist', '01-12 16:20'), optician).type(TEXT);
      await box.correct('Dentist', change);
      await box.accept();
      return box.listing().join();
    };
    expect(await after({ targetId: optician.id })).toBe('01-12 16:20 Dentist,01-14 15:50 Optician');
    expect(await after({ targetId: null })).toBe('01-12 16:20 Dentist,01-13 09:00 Optician,01-14 15:50 Appointment');
    expect(await after({ included: false })).toBe('01-12 16:20 Dentist,01-13 09:00 Optician');
  });

  test('from a day on leaves the earlier days of a series, and what the same text skips', async () => {
    const box = withPlan(weekly('Swimming', '01-12 16:30'));
    box.type('From 26 Jan swimming is at 17:30. No swimming on 2 Feb.');
    expect(await box.rows()).toEqual(['Move Swimming, From Tue 26 Jan at 17:30', 'Remove Swimming, Tue 2 Feb only']);
    await box.accept();
    expect(box.listing()).toEqual(
      ['01-12 16:30', '01-19 16:30', '01-26 17:30', '02-09 17:30'].map((when) => `${when} Swimming`),
    );
  });

  test('never changes a calendar’s event', async () => {
    const box = withPlan(planned('Book club', '01-12 19:00')).type(TEXT);
    box.events = [inCalendar('Dentist', '01-12 16:20')];
    expect(await box.rows()).toEqual([
      'Appointment, Thu 14 Jan 15:50–16:50, “Dentist” is in a linked calendar: change it there',
    ]);
  });
});

describe('a cancellation', () => {
  test.each([
    ['on 19 Jan', 'Tue 19 Jan only', ['01-12', '01-26', '02-02', '02-09']],
    ['from 25 January', 'From Tue 26 Jan on', ['01-12', '01-19']],
    ['from 18 to 31 January', 'Tue 19 Jan to Tue 26 Jan, 2 times', ['01-12', '02-02', '02-09']],
  ])('%s takes only the days that it names', async (days, reach, left) => {
    const box = withPlan(weekly('Football', '01-12 17:00')).type(`Football is off ${days}`);
    expect(await box.rows()).toEqual([`Remove Football, ${reach}`]);
    await box.accept();
    expect(box.listing().map((line) => line.slice(0, 5))).toEqual(left);
  });

  test('that fits two items equally asks, and does nothing until it is answered', async () => {
    const [mia, theo] = [planned('Mia swimming', '01-13 16:00'), planned('Theo swimming', '01-13 17:00')];
    const box = withPlan(mia, theo).type('No swimming on Wednesday');
    expect((await box.preview()).rows).toMatchObject([{ effect: { kind: 'ask' }, match: { choices: [mia, theo] } }]);
    await box.accept();
    expect(box.listing()).toHaveLength(2);
    box.type('No swimming for Theo on Wednesday');
    expect(await box.rows()).toEqual(['Remove Theo swimming']);
  });

  test('of something that is not planned adds and removes nothing', async () => {
    const box = withPlan(planned('Piano', '01-20 16:00')).type('Karate is off on Wednesday');
    expect(await box.rows()).toEqual(['(Karate, Wed 13 Jan, Cancelled. Not in your plan)']);
  });
});

describe('a mention of something planned', () => {
  test('adds only the prep that it lacks', async () => {
    const trip = planned('Museum trip', '01-12 09:00');
    const box = new Capturing({ items: [trip], preps: [aPrep(trip, 'Bring a coat')] });
    const prep = ['Bring coat', 'Pack lunch'];
    box.type('For the museum trip…', { items: [{ title: 'Museum trip', ...slot('01-12'), prep }] });
    expect(await box.rows()).toEqual(['Add prep to Museum trip, Pack lunch']);
    await box.accept();
    expect(box.listing()).toEqual(['01-12 09:00 Museum trip +Bring a coat +Pack lunch']);
  });

  test('gives it the time that it lacked, with the default reminder', async () => {
    const box = withPlan(planned('Lunch with Bea', '01-08'));
    await box.type('lunch w Bea is 12:15', { items: [{ title: 'Lunch w Bea', ...slot('01-08 12:15') }] }).accept();
    expect([box.listing(), box.on('2027-01-08', 'Lunch with Bea').reminderOffsetMin]).toEqual([
      ['01-08 12:15 Lunch with Bea'],
      15,
    ]);
  });

  test('is told apart from another child’s lesson, and from a task about it', async () => {
    const box = withPlan(planned('Mia swimming', '01-13 16:00'));
    const items = ['Mia swimming', 'Theo swimming'].map((title) => ({ title, words: title, ...slot('01-13 16:00') }));
    box.type('Mia swimming, Theo swimming. Pay swimming', {
      items: [...items, { title: 'Pay for Mia swimming', words: 'Pay', ...slot('01-13') }],
    });
    expect((await box.preview()).rows.map(({ effect }) => effect.kind)).toEqual(['known', 'add', 'add']);
  });

  test('as a series leaves out the days that have it singly', async () => {
    const box = withPlan(planned('Piano', '01-11 16:00'), planned('Piano', '01-18 16:00'));
    await box.type('Piano every Monday 4pm').accept();
    expect(box.listing(21)).toEqual(['01-11', '01-18', '01-25'].map((day) => `${day} 16:00 Piano`));
  });

  test('is left out until the user asks for a second', async () => {
    const box = withPlan(planned('piano', '01-12 15:00')).type('Piano Tue 3pm');
    expect(mainActionOf(await box.preview())).toBe('Done');
    await box.correct('Piano', { included: true });
    expect(await box.rows()).toEqual(['Piano, Tue 12 Jan 15:00–16:00']);
  });
});

describe('the same message again', () => {
  test('is known after its item was corrected, renamed and moved', async () => {
    const box = withPlan().type('Flight Saturday 6:15');
    await box.correct('Flight', { patch: { start: '05:15' } });
    await box.accept();
    box.apply(() => [
      put('items', { ...box.on('2027-01-09', 'Flight'), title: 'To Oslo', start: null, date: '2027-01-20' }),
    ]);
    expect(await box.type('flight  Saturday 6:15').rows()).toEqual([
      '(To Oslo, Wed 20 Jan No time, Already in your plan)',
    ]);
  });

  test('is known on a later day, until its item is over or its capture undone', async () => {
    const box = withPlan();
    const captureId = await box.type('Dentist tomorrow 3pm').accept();
    box.waitUntil('2027-01-08 09:00');
    expect(await box.type('Dentist tomorrow 3pm').rows()).toEqual(['(Dentist, Fri 8 Jan 15:00, Already in your plan)']);
    box.waitUntil('2027-01-08 17:00');
    expect(await box.rows()).toEqual(['Dentist, Sat 9 Jan 15:00–16:00']);
    box.waitUntil('2027-01-08 09:30');
    box.undo(captureId);
    expect(await box.rows()).toEqual(['Dentist, Sat 9 Jan 15:00–16:00']);
  });

  test('does not cancel a second day', async () => {
    const box = withPlan(aSeries('Stand-up', '2027-01-07 11:00', 'FREQ=DAILY'));
    await box.type('No stand-up tomorrow').accept();
    box.waitUntil('2027-01-08 08:00');
    box.type('No stand-up tomorrow');
    expect(await box.rows()).toEqual(['(Stand-up, Fri 8 Jan 11:00, Already removed)']);
  });

  test('is known when a linked calendar has it', async () => {
    const box = withPlan().type('Dentist Tue 3pm');
    box.events = [inCalendar('Dentist (Oak Clinic)', '01-12 15:00')];
    expect(await box.rows()).toEqual(['(Dentist (Oak Clinic), Tue 12 Jan 15:00, Already in your calendar)']);
  });
});

describe('a calendar file with a known UID', () => {
  const file = (...lines) => vcalendar(vevent('UID:choir@example.org | SUMMARY:Choir', ...lines));
  const FIRST = file('DTSTART:20270112T190000 | RRULE:FREQ=WEEKLY;COUNT=3');

  async function imported() {
    const box = withPlan(planned('Choir', '01-13 19:00'));
    await box.type(FIRST).accept();
    box.apply((plan) => [putItem(plan, { ...box.on('2027-01-12', 'Choir'), status: 'done' })]);
    return box;
  }

  test('shows a series that began long ago on its next day', async () => {
    const box = withPlan().type(file('DTSTART:20200107T190000 | RRULE:FREQ=WEEKLY | EXDATE:20270112T190000'));
    expect(await box.rows()).toEqual([expect.stringMatching(/^Choir, Tue 19 Jan 19:00/)]);
  });

  test('replaces its notes each time, until the user writes in them', async () => {
    const box = withPlan();
    const notesAfter = async (notes) => {
      await box.type(file(`DTSTART:20270112T190000 | DESCRIPTION:${notes}`)).accept();
      return box.on('2027-01-12', 'Choir').notes;
    };
    for (const notes of ['Room 1', 'Room 2', 'Room 3']) expect(await notesAfter(notes)).toBe(notes);
    box.apply(() => [put('items', { ...box.on('2027-01-12', 'Choir'), notes: 'Lift with Jo' })]);
    await notesAfter('Room 4');
    expect(await notesAfter('Room 5')).toMatch(/^Lift with Jo\n.*Room 5$/s);
  });

  test.each([
    ['DTSTART:20270112T200000 | RRULE:FREQ=WEEKLY;COUNT=2', ['01-12 20:00 Choir ✓', '01-19 20:00 Choir']],
    ['DTSTART:20270112T190000 | STATUS:CANCELLED', []],
    [
      'DTSTART:20270119T190000 | RECURRENCE-ID:20270119T190000 | STATUS:CANCELLED',
      ['01-12 19:00 Choir ✓', '01-26 19:00 Singing'],
    ],
  ])('reaches both parts of a series that the user cut (%#)', async (lines, expected) => {
    const box = await imported();
    box.apply(
      (plan) =>
        editItem(plan, { ...box.on('2027-01-19', 'Choir'), title: 'Singing' }, 'following', () => 'later').changes,
    );
    await box.type(file(lines)).accept();
    expect(box.listing()).toEqual([...expected, '01-13 19:00 Choir'].sort());
  });

  test('is no copy', async () => {
    expect(mainActionOf(await (await imported()).type(FIRST).preview())).toBe('Done');
  });

  test('is known when it comes again after its update', async () => {
    const box = withPlan();
    const invitation = file('DTSTART:20270112T190000 | SEQUENCE:0');
    await box.type(invitation).accept();
    await box.type(file('DTSTART:20270113T200000 | SEQUENCE:1')).accept();
    expect(await box.type(invitation).rows()).toEqual(['(Choir, Wed 13 Jan 20:00, Already in your plan)']);
  });

  test('drops its old notes and extra dates, and can move it back', async () => {
    const box = withPlan();
    await box.type(file('DTSTART:20270112T190000 | RDATE:20270120T190000 | DESCRIPTION:PIN 11')).accept();
    await box.type(file('DTSTART:20270112T200000 | SEQUENCE:1 | DESCRIPTION:PIN 22')).accept();
    expect([box.listing(), box.on('2027-01-12', 'Choir').notes]).toEqual([['01-12 20:00 Choir'], 'PIN 22']);
    await box.type(file('DTSTART:20270112T190000 | SEQUENCE:2 | DESCRIPTION:PIN 11')).accept();
    expect(box.listing()).toEqual(['01-12 19:00 Choir']);
  });

  test.each([
    [
      'updates it',
      'DTSTART:20270112T200000 | RRULE:FREQ=WEEKLY;COUNT=3 | EXDATE:20270119T200000',
      ['01-12 20:00 Choir ✓', '01-26 20:00 Choir'],
    ],
    ['cancels it', 'DTSTART:20270112T190000 | STATUS:CANCELLED', []],
    [
      'cancels one day',
      'DTSTART:20270119T190000 | RECURRENCE-ID:20270119T190000 | STATUS:CANCELLED',
      ['01-12 19:00 Choir ✓', '01-26 19:00 Choir'],
    ],
    [
      'moves one day',
      'DTSTART:20270121T180000 | RECURRENCE-ID:20270119T190000',
      ['01-12 19:00 Choir ✓', '01-21 18:00 Choir', '01-26 19:00 Choir'],
    ],
  ])('%s, leaves a namesake alone, and can be undone', async (_, lines, expected) => {
    const box = await imported();
    const before = box.listing();
    const captureId = await box.type(file(lines)).accept();
    expect(box.listing()).toEqual([...expected, '01-13 19:00 Choir'].sort());
    box.undo(captureId);
    expect(box.listing()).toEqual(before);
  });
});
