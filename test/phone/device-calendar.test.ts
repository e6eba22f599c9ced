import fc from 'fast-check';
import { Platform } from 'react-native';
import { conflictsWith } from '@/core/schedule/busy';
import { gapsOn } from '@/core/schedule/gaps';
import { periodOf } from '@/core/schedule/period';
import { toInstant, toWallTime } from '@/core/time/zone';
import { anItem, NOW, ZONE } from '@/test/support/records';
import { restartApp, settle, startApp, storedRows } from './support/calendar-app';
import { addEvent, OWNER, phone, resetPhone } from './support/phone-calendar';

const DAY = '2027-01-12';
const iso = (clock, day = DAY) => new Date(toInstant(day, clock, ZONE)).toISOString();
const timed = (title, from, to, fields = {}) => addEvent({ title, startDate: iso(from), endDate: iso(to), ...fields });
const dentist = anItem('Dentist', `${DAY} 15:00`);

let app;

async function linkIn(zone = ZONE) {
  jest.useFakeTimers({ now: NOW });
  resetPhone(zone).calendars.push({ id: '2', title: 'Work', allowsModifications: true, isVisible: true });
  app = await startApp();
  expect(phone.timesAsked).toBe(0);
  await app.run('linkCalendars', 'device');
}

describe.each([
  ['Pacific/Kiritimati', '2027-03-13T10:00:00.000Z', '2027-03-14T09:59:59.000Z'],
  ['Pacific/Pago_Pago', '2027-03-14T11:00:00.000Z', '2027-03-15T10:59:59.000Z'],
  ['America/Los_Angeles', '2027-03-14T08:00:00.000Z', '2027-03-15T06:59:59.000Z'],
])('in %s', (zone, iosStart, iosEnd) => {
  const wholeDay = Platform.select({
    ios: { allDay: true, startDate: iosStart, endDate: iosEnd },
    android: {
      allDay: true,
      startDate: '2027-03-14T00:00:00.000Z',
      endDate: '2027-03-15T00:00:00.000Z',
      timeZone: 'UTC',
    },
  });

  test('all-day events are read from, and written to, their own day', async () => {
    await linkIn(zone);
    await app.add(anItem('School fair', '2027-03-14', { allDay: true }));
    expect(phone.events).toMatchObject([wholeDay]);

    addEvent({ title: 'Birthday', ...wholeDay });
    await app.run('syncAll');
    expect(['2027-03-13', '2027-03-14', '2027-03-15'].map(app.titlesOn)).toEqual([[], ['Birthday'], []]);
    expect(gapsOn(app.diary(), '2027-03-14')).toHaveLength(1);
  });
});

describe('events', () => {
  beforeEach(() => linkIn());

  test('busy ones take time; free, declined and cancelled ones don’t', async () => {
    timed('Review', '09:00', '10:00', { guests: { [OWNER]: 'accepted', 'jo@calendar.test': 'declined' } });
    timed('Declined', '11:00', '12:00', { guests: { [OWNER]: 'declined' } });
    timed('Free', '13:00', '14:00', { availability: 'free' });
    timed('Off', '15:00', '16:00', { status: Platform.select({ ios: 'cancelled', android: 'canceled' }) });
    await app.run('syncAll');
    expect(app.titlesOn(DAY)).toEqual(['Review', 'Declined', 'Free']);
    expect(gapsOn(app.diary(), DAY).map(({ start }) => toWallTime(start, ZONE).clock)).toEqual(['07:00', '10:00']);
  });

  test('they outlast a restart and a lost permission, and leave with the link', async () => {
    timed('Review', '09:00', '10:00');
    await app.add(dentist);
    await settle(16 * 60_000);
    phone.isGranted = false;
    app = await restartApp();
    expect(app.titlesOn(DAY)).toEqual(['Review']);
    expect(app.notices()).toEqual([expect.stringContaining('needs full access')]);

    await app.run('unlinkCalendars', 'device');
    expect(app.titlesOn(DAY)).toEqual([]);
    expect(JSON.stringify(await storedRows())).not.toContain('Review');
    expect([phone.events.length, app.item(dentist).externalRefs.length]).toEqual([2, 1]);
  });

  test('an unticked calendar stays off the timeline', async () => {
    timed('Review', '09:00', '10:00', { calendarId: '2' });
    timed('Swim', '18:00', '19:00');
    await app.run('showCalendar', app.calendars()[1].id, false);
    expect((await restartApp()).titlesOn(DAY)).toEqual(['Swim']);
  });

  test('calendars too full for a year are read for two months, and the rest when it is looked at', async () => {
    timed('Review', '09:00', '10:00');
    const autumn = { title: 'Shift', startDate: iso('09:00', '2027-09-01'), endDate: iso('10:00', '2027-09-01') };
    for (let count = 0; count < 5000; count += 1) addEvent(autumn);
    await app.run('syncAll');
    expect([app.titlesOn(DAY), app.titlesOn('2027-09-01')]).toEqual([['Review'], []]);
    await settle();
    expect(app.titlesOn('2027-09-01')).toHaveLength(5000);
  });
});

describe('a copy', () => {
  beforeEach(() => linkIn());

  test('is made only on Add, and goes when Add is undone', async () => {
    await app.add({ ...dentist, status: 'proposal' });
    expect(phone.events).toEqual([]);
    await app.edit(dentist, { status: 'planned' });
    expect(phone.events).toMatchObject([{ title: 'Dentist', startDate: iso('15:00'), endDate: iso('16:00') }]);
    await app.undo();
    expect([phone.events, app.notices()]).toEqual([[], []]);
  });

  test('follows an edit, a new target, a deletion and its undo, also years ahead', async () => {
    await app.add(dentist);
    await app.edit(dentist, { title: 'Hygienist', start: toInstant('2031-05-06', '09:00', ZONE) });
    expect(phone.events).toMatchObject([{ id: '1', title: 'Hygienist', startDate: iso('09:00', '2031-05-06') }]);
    const calendarId = app.calendars()[1].id;
    await app.edit(dentist, { targetCalendarId: calendarId });
    expect(phone.events).toMatchObject([{ calendarId: '2' }]);
    await app.remove(dentist);
    expect(phone.events).toEqual([]);
    await app.undo();
    expect(phone.events).toMatchObject([{ id: '3', title: 'Hygienist' }]);
    expect(app.item(dentist).externalRefs).toEqual([{ calendarId, eventId: '3' }]);
  });

  test('never shows beside its item, while a duplicate of it and another person’s copy do', async () => {
    await app.add(dentist);
    timed('Follow-up', '17:00', '18:00', { notes: phone.events[0].notes });
    timed('Jo’s yoga', '19:00', '20:00', { notes: 'Planned in Dayleaf (ref from-another-plan)' });
    phone.events[0].notes = 'Bring the card';
    await app.run('syncAll');
    expect(app.titlesOn(DAY)).toEqual(['Follow-up', 'Jo’s yoga']);
    expect(conflictsWith(app.diary(), periodOf(dentist), dentist.id)).toEqual([]);
    await app.remove(dentist);
    expect(app.titlesOn(DAY)).toEqual(['Follow-up', 'Jo’s yoga']);
    expect(phone.events).toHaveLength(2);
  });

  test('is not doubled when the app dies between writing it and saving its ref', async () => {
    phone.isBroken = true;
    await app.add(dentist);
    const beforeTheWrite = await storedRows();
    phone.isBroken = false;
    await settle(60_000);
    expect(phone.events).toHaveLength(1);

    app = await startApp(beforeTheWrite);
    expect(phone.events).toHaveLength(1);
    expect(app.item(dentist).externalRefs).toMatchObject([{ eventId: '1' }]);
  });

  test('deleted elsewhere drops its ref, is told of once, and is not brought back by an edit', async () => {
    await app.add(dentist);
    const { updatedAt } = app.item(dentist);
    phone.events = [];
    await app.run('syncAll');
    expect(app.item(dentist)).toMatchObject({ start: dentist.start, externalRefs: [], updatedAt: updatedAt + 1 });
    await app.edit(dentist, { title: 'Hygienist' });
    await app.run('syncAll');
    expect(phone.events).toEqual([]);
    expect(app.notices()).toEqual(['“Dentist” was deleted from Home. It’s still in your plan.']);
  });

  test('is not taken for deleted after a failed read, a hidden calendar, a new id or a move', async () => {
    await app.add(dentist);
    for (const mishap of [
      () => (phone.isBroken = true),
      () => (phone.isBroken = phone.calendars[0].isVisible = false),
      () => (phone.calendars[0].isVisible = true),
      () => (phone.events[0].id = '77'),
      () =>
        Object.assign(phone.events[0], { startDate: iso('09:00', '2028-06-01'), endDate: iso('10:00', '2028-06-01') }),
    ]) {
      mishap();
      await app.run('syncAll');
      expect(app.item(dentist)).toMatchObject({
        start: dentist.start,
        externalRefs: [{ eventId: phone.events[0].id }],
      });
    }
    expect(app.notices()).toEqual(['“Dentist” was moved in Home.']);
  });

  test('catches up with edits made while its calendar was switched off', async () => {
    await app.add(dentist);
    const home = phone.calendars.shift();
    await app.edit(dentist, { title: 'Hygienist' });
    await app.edit(anItem('Review', `${DAY} 09:00`), { targetCalendarId: app.calendars()[1].id });
    expect(phone.events).toMatchObject([{ title: 'Dentist' }, { title: 'Review' }]);
    phone.calendars.unshift(home);
    await app.run('syncAll');
    expect([phone.events[0].title, app.notices()]).toEqual(['Hygienist', []]);
  });

  test('on another phone is left alone, although the ids there match an event here', async () => {
    await app.add(dentist);
    const synced = app.item(dentist);
    await linkIn();
    timed('Review', '15:00', '16:00');
    await app.merge(synced);
    await app.edit(dentist, { title: 'Hygienist' });
    await app.run('syncAll');
    expect(phone.events).toMatchObject([{ id: '1', title: 'Review' }]);
    expect([app.item(dentist).externalRefs, app.notices()]).toEqual([synced.externalRefs, []]);
  });

  test('follows what another device did to its item, and outlasts a wipe', async () => {
    await app.add(dentist);
    const synced = app.item(dentist);
    await app.merge({ ...synced, title: 'Hygienist', updatedAt: NOW + 10_000 });
    expect(phone.events).toMatchObject([{ title: 'Hygienist' }]);
    await app.merge({ id: dentist.id, updatedAt: NOW + 20_000, deletedAt: NOW + 20_000 });
    expect(phone.events).toEqual([]);
    await app.merge({ ...synced, updatedAt: NOW + 30_000 });
    await app.wipe();
    expect(phone.events).toMatchObject([{ title: 'Dentist' }]);
  });

  test('that a calendar refuses is told of, and holds up no other', async () => {
    phone.calendars[0].allowsModifications = false;
    await app.add(dentist);
    await app.edit(anItem('Review', `${DAY} 09:00`), { targetCalendarId: app.calendars()[1].id });
    expect(phone.events).toMatchObject([{ title: 'Review' }]);
    expect(app.notices()).toEqual([expect.stringContaining('Home didn’t take it')]);
  });

  test('matches its item after any run of edits, undos, reads and outages', async () => {
    const targets = [null, ...app.calendars().map(({ id }) => id)];
    const patch = fc.record(
      {
        title: fc.constantFrom('A', 'B'),
        start: fc.constantFrom(null, dentist.start, dentist.start + 900 * 86_400_000),
        status: fc.constantFrom('planned', 'done', 'proposal'),
        targetCalendarId: fc.constantFrom(...targets),
      },
      { requiredKeys: [] },
    );
    const step = fc.tuple(fc.oneof(patch, fc.constantFrom('remove', 'undo', 'read', 'outage')), fc.nat(120));
    const runs = fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 12 }), async (steps) => {
      const item = anItem('A', `${DAY} 15:00`);
      const acts = {
        remove: () => app.hasty.remove(item),
        undo: app.hasty.undo,
        read: () => app.hasty.run('syncAll'),
        outage: () => (phone.isBroken = !phone.isBroken),
      };
      await app.hasty.add(item);
      for (const [action, pause] of steps) {
        for (let turn = 0; turn < pause; turn += 1) await null;
        await (typeof action === 'string' ? acts[action]() : app.hasty.edit(item, action));
      }
      phone.isBroken = false;
      await app.run('syncAll');

      const { title, start, status, targetCalendarId, externalRefs = [] } = app.item(item) ?? {};
      const copy = { title, allDay: start === null, calendarId: String(targets.indexOf(targetCalendarId)) };
      expect(phone.events).toMatchObject(targetCalendarId && status !== 'proposal' ? [copy] : []);
      expect(externalRefs).toEqual(phone.events.map(({ id }) => ({ calendarId: targetCalendarId, eventId: id })));
      expect(app.notices()).toEqual([]);
      await app.remove(item);
    });
    await fc.assert(runs, { seed: 8, numRuns: 100, endOnFailure: true });
  });
});
