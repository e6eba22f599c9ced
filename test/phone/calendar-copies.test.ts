import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { resolveTiming } from '@/core/model/item';
import { fitOf } from '@/core/schedule/fit';
import { putItem, removeItem } from '@/core/series/edit-item';
import { editItem } from '@/core/series/edit-series';
import { daysBetween, daysFrom, shiftDay } from '@/core/time/day';
import { dayOf, toInstant, toWallTime } from '@/core/time/zone';
import { anItem, aSeries, NOW, TODAY, ZONE } from '@/test/support/records';
import { restartApp, settle, startApp, storedRows } from './support/calendar-app';
import { addEvent, phone, resetPhone, shownUntil } from './support/phone-calendar';

const DAY = '2027-01-12';
const UNTIL = '2027-05-01';
const at = (day, from, to) => ({
  startDate: new Date(toInstant(day, from, ZONE)).toISOString(),
  endDate: new Date(toInstant(day, to, ZONE)).toISOString(),
});
const timing = (date, start) => resolveTiming({ date, start, durationMin: 60, allDay: false }, ZONE);
const dentist = anItem('Dentist', `${DAY} 15:00`);
const swim = aSeries('Swim', `${DAY} 16:00`, 'FREQ=WEEKLY');

let app;

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await startApp();
});

beforeEach(async () => {
  jest.setSystemTime(NOW);
  resetPhone().calendars.push({ id: '2', title: 'Work', allowsModifications: true, isVisible: true });
  await app.wipe();
  await app.run('linkCalendars', 'device');
});

const planned = () => [
  ...new Set(daysFrom(TODAY, daysBetween(TODAY, UNTIL)).flatMap((day) => app.plan().itemsOn(day, ZONE))),
];
const wall = (instant) => Object.values(toWallTime(instant, ZONE)).join(' ');
const fit = (when) => fitOf(app.diary(), anItem('New', when), NOW).kind;

/** The calendar shows what the plan does, and the timeline shows nothing twice. */
async function expectInStep() {
  await app.run('syncAll');
  const inPlan = planned().map(
    ({ title, start, date, span }) => `${start ? wall(start) : `${date} to ${span?.lastDay ?? date}`} ${title}`,
  );
  const inCalendar = shownUntil(UNTIL).map(({ title, allDay, startDate, endDate }) => {
    const [start, end] = [Date.parse(startDate), Date.parse(endDate)];
    return `${allDay ? `${dayOf(start, ZONE)} to ${dayOf(end - 7_200_000, ZONE)}` : wall(start)} ${title}`;
  });
  expect(inCalendar.filter((line) => line >= TODAY && line < UNTIL).sort()).toEqual([...inPlan].sort());
  expect([daysFrom(TODAY, 120).flatMap(app.titlesOn), app.notices()]).toEqual([[], []]);
}

test('a span is one event, with its place, notes, link and times', async () => {
  const span = { lastDay: '2027-01-17', arrival: '17:00', leaving: '14:00' };
  await app.add(
    anItem('Camp', '2027-01-15', {
      allDay: true,
      span,
      place: 'Oak Farm',
      notes: 'Gate 2',
      link: 'https://camp.example/',
    }),
  );
  const notes = expect.stringContaining('Begins at 17:00. Ends at 14:00.\n\nGate 2\n\nhttps://camp.example/');
  expect(phone.events).toMatchObject([{ location: 'Oak Farm', notes }]);
  await expectInStep();
});

describe('a series', () => {
  const weekend = { allDay: true, span: { lastDay: '2027-01-14', arrival: null, leaving: null } };

  test.each([
    ['FREQ=WEEKLY', ' 16:00', {}, 1],
    ['FREQ=DAILY;INTERVAL=3;COUNT=9', ' 16:00', {}, 1],
    ['FREQ=YEARLY', '', { allDay: true }, 1],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU;UNTIL=20270406', ' 16:00', {}, 2],
    ['FREQ=MONTHLY;BYMONTHDAY=12,31', '', {}, 2],
    ['FREQ=MONTHLY;BYDAY=2TU', ' 16:00', {}, 36],
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=5', '', weekend, 5],
  ])('%s is one event, or on Android as few as can be', async (rule, clock, fields, onAndroid) => {
    await app.add(aSeries('Swim', DAY + clock, rule, fields));
    expect(phone.events).toHaveLength(Platform.select({ ios: 1, android: onAndroid }));
    await expectInStep();
    await app.undo();
    expect(phone.events).toEqual([]);
  });

  test('is not written again for a tick, or doubled by a restart in the middle', async () => {
    phone.isBroken = true;
    await app.add(aSeries('Swim', `${DAY} 16:00`, 'FREQ=WEEKLY;BYDAY=TU,TH'));
    const beforeTheWrite = await storedRows();
    phone.isBroken = false;
    await settle(60_000);
    app = await startApp(beforeTheWrite);
    await expectInStep();
    const written = JSON.stringify(phone.events);
    await app.save((plan) => [putItem(plan, { ...planned()[0], status: 'done' })]);
    expect(JSON.stringify(phone.events)).toBe(written);
  });

  test('that was written out is renewed before it runs out', async () => {
    await app.add(aSeries('Club', `${DAY} 19:00`, 'FREQ=MONTHLY;BYDAY=2TU'));
    jest.setSystemTime(Date.parse('2029-03-01'));
    app = await restartApp();
    await settle();
    expect([shownUntil('2031-02-01').at(-1).startDate, app.notices()]).toEqual(['2031-01-14T19:00:00.000Z', []]);
  });

  test('leaves alone a duplicate that the user made of it', async () => {
    await app.add(swim);
    addEvent({ title: 'Swim', notes: phone.events[0].notes, ...at('2027-01-16', '10:00', '11:00') });
    await app.run('syncAll');
    expect([app.titlesOn('2027-01-16'), app.notices()]).toEqual([['Swim'], []]);
    await app.remove(swim);
    expect(phone.events).toMatchObject([at('2027-01-16', '10:00', '11:00')]);
  });

  test('matches the plan after any run of changes to one, following or all', async () => {
    const rules = fc.constantFrom(
      'FREQ=WEEKLY',
      'FREQ=WEEKLY;BYDAY=TU,FR;COUNT=12',
      'FREQ=MONTHLY;BYDAY=2TU,4TU;COUNT=8',
    );
    const step = fc.tuple(
      fc.constantFrom('rename', 'retime', 'move', 'remove', 'undo'),
      fc.constantFrom('one', 'one', 'following', 'all'),
      fc.nat(5),
      fc.boolean(),
    );
    const runs = fc.asyncProperty(rules, fc.array(step, { minLength: 2, maxLength: 6 }), async (rule, steps) => {
      await app.add(aSeries('Swim', `${DAY} 16:00`, rule));
      for (const [action, reach, index, isBroken] of steps) {
        phone.isBroken = isBroken;
        const item = planned()[index];
        const patch =
          item &&
          {
            rename: { title: `Lane ${index}` },
            retime: timing(item.date, `1${index}:30`),
            move: timing(shiftDay(item.date, 1), '16:00'),
          }[action];
        if (!item || action === 'undo') await app.undo();
        else
          await app.save((plan) =>
            patch ? editItem(plan, { ...item, ...patch }, reach, randomUUID).changes : removeItem(plan, item.id, reach),
          );
      }
      phone.isBroken = false;
      await expectInStep();
      await app.save((plan) => plan.seriesFrom(TODAY).flatMap(({ id }) => removeItem(plan, id)));
      expect(phone.events).toEqual([]);
    });
    await fc.assert(runs, { seed: 8, numRuns: 25, endOnFailure: true });
  });
});

describe('a copy that was changed in its calendar', () => {
  const changeThere = async (item, fields) => {
    await app.add(item);
    Object.assign(phone.events[0], fields);
    await app.run('syncAll');
  };

  test('takes its new time, is not moved back by a rename, and moves its item only when followed', async () => {
    await changeThere(dentist, at(DAY, '17:00', '17:30'));
    await app.edit(dentist, { title: 'Hygienist' });
    expect(phone.events).toMatchObject([{ title: 'Hygienist', ...at(DAY, '17:00', '17:30') }]);
    expect([fit(`${DAY} 17:00`), app.item(dentist).start]).toEqual(['conflict', dentist.start]);
    expect(app.notices()).toEqual(['“Hygienist” was moved in Home.']);
    await app.review('Follow it');
    expect(app.item(dentist)).toMatchObject({ start: toInstant(DAY, '17:00', ZONE), durationMin: 30 });
    await expectInStep();
    await app.undo();
    expect(phone.events).toMatchObject([at(DAY, '15:00', '16:00')]);
  });

  const weekly = (more = {}) => ({ recurrenceRule: { frequency: 'weekly', ...more } });
  describe.each([
    ['moved past the days that are read', dentist, at('2028-06-01', '09:00', '10:00'), 0],
    ['made to repeat', dentist, weekly({ interval: 2 }), 8],
    ['made to repeat three times', dentist, weekly({ occurrence: 3 }), 3],
    ['moved into another calendar', dentist, { calendarId: '2', ...at(DAY, '09:00', '10:00') }, 1],
    ['moved as a whole series', swim, at('2027-01-13', '18:00', '19:00'), 16],
    ['ended early', swim, weekly({ occurrence: 3 }), 3],
    ['left out once', swim, { excluded: [toInstant('2027-01-19', '16:00', ZONE)] }, 15],
    ['made longer', aSeries('Swim', `${DAY} 16:00`, 'FREQ=WEEKLY;COUNT=3'), weekly({ occurrence: 5 }), 5],
    ['put in another calendar as a series', swim, { calendarId: '2' }, 16],
  ])('%s', (_, item, fields, count) => {
    const slots = () => shownUntil('2029').map(({ calendarId, startDate }) => calendarId + startDate);

    test('can be followed', async () => {
      await changeThere(item, fields);
      const there = slots();
      await app.review('Follow it');
      await expectInStep();
      expect([planned().length, slots()]).toEqual([count, there]);
    });

    test('can be put back', async () => {
      await changeThere(item, fields);
      await app.review('Put it back');
      await expectInStep();
      expect(app.item(item)).toMatchObject({ start: item.start, repeat: item.repeat });
      expect(phone.events).toMatchObject([{ calendarId: '1' }]);
    });
  });

  test('into a repeat that no item could have can be kept beside its item', async () => {
    await changeThere(dentist, { recurrenceRule: { frequency: 'weekly' }, timeZone: 'UTC' });
    await app.review('Keep both');
    expect(app.asked.at(-1).answers[0]).toBe('Keep both');
    await app.remove(dentist);
    expect([phone.events.length, app.notices()]).toEqual([1, []]);
  });

  test('in another calendar is not taken for deleted, and gets the edits made before it was followed', async () => {
    await app.add(dentist);
    phone.events[0].calendarId = '2';
    await app.edit(dentist, { title: 'Hygienist' });
    app = await restartApp();
    expect(app.notices()).toEqual(['“Hygienist” was put in Work.']);
    await app.review('Follow it');
    expect(phone.events).toMatchObject([{ title: 'Hygienist', calendarId: '2' }]);
  });
});

describe('a change that couldn’t be sent', () => {
  test('is named before unlinking, and goes with later ones when the calendar is linked again', async () => {
    await app.add(dentist);
    await app.add(swim);
    phone.isBroken = true;
    await app.edit(dentist, { title: 'Hygienist' });
    await app.run('unlinkCalendars', 'device');
    expect(app.asked.at(-1)).toMatchObject({ title: '1 change couldn’t be sent', lines: ['Hygienist'] });
    phone.isBroken = false;
    app = await restartApp();
    await app.remove(swim);
    expect(phone.events).toMatchObject([{ title: 'Dentist' }, { title: 'Swim' }]);
    await app.run('linkCalendars', 'device');
    await expectInStep();
  });

  test('is told of once, and sent when the calendar takes changes again', async () => {
    await app.add(dentist);
    phone.calendars[0].allowsModifications = false;
    await app.edit(dentist, timing(DAY, '09:00'));
    await app.add(swim);
    await app.run('syncAll');
    expect(app.notices()).toEqual([
      expect.stringMatching(/“Swim” and 1 more .* Home didn’t take it/),
      'New items stay in Dayleaf for now, because Home can’t take them.',
    ]);
    phone.calendars[0].allowsModifications = true;
    await expectInStep();
  });

  test('that version 1.0 stored is sent', async () => {
    await app.add(dentist);
    phone.isBroken = true;
    await app.edit(dentist, { title: 'Hygienist', ...timing(DAY, '09:00') });
    const NEW_FIELDS = ['parts', 'days', 'strayIds', 'wasSeries', 'setback', 'formerIds', 'mayHaveAccountLink'];
    const asOld = (row) =>
      JSON.stringify({
        ...JSON.parse(row, (name, value) => (NEW_FIELDS.includes(name) ? undefined : value)),
        version: 1,
      });
    const rows = (await storedRows()).map(([key, row]) => [key, key.includes('/calendar-') ? asOld(row) : row]);
    phone.isBroken = false;
    app = await startApp(rows);
    await expectInStep();
  });

  test('because the app stopped before noting it is made at the next read', async () => {
    phone.isBroken = true;
    await app.add(dentist);
    phone.isBroken = false;
    app = await startApp((await storedRows()).filter(([key]) => !key.includes('calendar-outbox')));
    await expectInStep();
  });
});

test('time is called free only where the calendars have been read, however far off', async () => {
  addEvent({ title: 'Wedding', location: 'York', notes: 'https://zoom.us/j/1', ...at('2028-06-10', '14:00', '18:00') });
  expect(fit('2028-06-10 15:00')).toBe('loading');
  await settle();
  expect([fit('2028-06-10 15:00'), fit('2028-06-11 15:00')]).toEqual(['conflict', 'fits']);
  expect(app.diary().eventsOn('2028-06-10')).toMatchObject([
    { calendarName: 'Home', place: 'York', link: 'https://zoom.us/j/1' },
  ]);

  phone.isBroken = true;
  await app.run('syncAll');
  fit('2028-08-10 15:00');
  await settle();
  expect([fit('2028-08-10 15:00'), fit(`${DAY} 15:00`)]).toEqual(['unreadable', 'fits']);
  phone.isGranted = false;
  await app.run('syncAll');
  expect(fit(`${DAY} 15:00`)).toBe('unreadable');
});
