import { randomUUID } from 'node:crypto';
import { changeCalendarCopies, listCalendarEvents, listCalendars } from '@/functions/src/calendar';
import { newGuest } from '../support/cloud';
import { googleEvent } from '../support/google';
import { linkCalendar } from './support/calendars';
import { outcomeOf, run } from './support/in-process';

const TIMED = {
  title: 'Dentist',
  start: Date.parse('2027-03-12T09:30Z'),
  end: Date.parse('2027-03-12T10:30Z'),
  allDay: false,
};
const ALL_DAY = {
  title: 'Trip <b>day</b>',
  start: Date.parse('2027-03-13'),
  end: Date.parse('2027-03-14'),
  allDay: true,
};
const meeting = (title, fields?) =>
  googleEvent(title, '2027-01-12T09:00:00+13:00', '2027-01-12T10:00:00+13:00', fields);

let guest, google, calendarId, itemId;

beforeEach(async () => {
  guest = await newGuest();
  google = await linkCalendar(guest);
  calendarId = `web:${google.address}`;
  itemId = randomUUID();
});

const read = (calendarIds = [calendarId]) =>
  run(listCalendarEvents, { calendarIds, start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01') }, guest);

async function change(action, fields = {}) {
  const changes = [{ action, calendarId, itemId, eventId: null, content: TIMED, lastStart: TIMED.start, ...fields }];
  return (await run(changeCalendarCopies, { changes }, guest))[0];
}

describe('reading', () => {
  test('calendars come from every page, with what the user may do in them', async () => {
    await google.addCalendars([
      ...Array.from({ length: 250 }, (_, index) => ({ id: `room-${index}`, accessRole: 'reader', selected: false })),
      { id: 'family', summary: 'Family', summaryOverride: 'Us', accessRole: 'writer' },
    ]);
    const calendars = await run(listCalendars, {}, guest);
    expect(calendars).toHaveLength(252);
    expect(calendars[0]).toMatchObject({ id: calendarId, isPrimary: true, writable: true, isShown: true });
    expect(calendars[1]).toMatchObject({ writable: false, isShown: false });
    expect(calendars[251]).toMatchObject({ name: 'Us', writable: true, account: google.address });
  });

  test('free and declined events take no time, and cancelled ones and places of work are left out', async () => {
    const guests = (mine, theirs) => ({
      attendees: [{ responseStatus: theirs }, { self: true, responseStatus: mine }],
    });
    await google.addEvents([
      meeting('Accepted', guests('accepted', 'declined')),
      meeting('Declined', guests('declined', 'accepted')),
      meeting('Free', { transparency: 'transparent' }),
      meeting(undefined),
      meeting('Cancelled', { status: 'cancelled' }),
      meeting('Home', { eventType: 'workingLocation' }),
    ]);
    expect((await read()).map(({ title, busy }) => [title, busy])).toEqual([
      ['Accepted', true],
      ['Declined', false],
      ['Free', false],
      ['Busy', true],
    ]);
  });

  test('repeats are spelled out, offsets are kept and all-day dates stay dates', async () => {
    const holidays = 'en.nz#holiday@group.v.calendar.test';
    await google.addCalendars([{ id: holidays, accessRole: 'reader' }]);
    await google.addEvents([googleEvent('Waitangi Day', '2027-02-06', '2027-02-07')], holidays);
    await google.addEvents([meeting('Stand-up', { recurrence: ['RRULE:FREQ=WEEKLY;COUNT=2'] })]);
    const events = await read([calendarId, `web:${holidays}`, 'web:no-longer-shared']);
    expect(events.map(({ start, allDay }) => [new Date(start).toISOString(), allDay])).toEqual([
      ['2027-01-11T20:00:00.000Z', false],
      ['2027-01-18T20:00:00.000Z', false],
      ['2027-02-06T00:00:00.000Z', true],
    ]);
  });

  test('5,000 events are read across pages, and one more is refused', async () => {
    await google.addEvents(Array(100).fill(meeting('Shift', { recurrence: ['RRULE:FREQ=WEEKLY;COUNT=50'] })));
    expect(new Set((await read()).map(({ eventId, start }) => eventId + start)).size).toBe(5000);
    await google.addEvents([meeting('One more')]);
    expect(await outcomeOf(read())).toBe('too-many-events');
  });

  test('both kinds of rate limit are waited out, and an outage is a failure rather than an empty calendar', async () => {
    await google.addEvents([meeting('Review')]);
    await google.fail([403, 429].map((status) => ({ status, reason: 'rateLimitExceeded', domain: 'usageLimits' })));
    expect(await read()).toHaveLength(1);
    await google.fail(Array(3).fill({ status: 503 }));
    expect(await outcomeOf(read())).toBe('provider-busy');
  });
});

describe('copies', () => {
  test('a write whose reply was lost, and a repeat of it, leave one event', async () => {
    await google.fail([{ method: 'POST', status: 500, afterWork: true }]);
    const [first, second] = [await change('create'), await change('create')];
    expect(second).toEqual(first);
    expect(await read()).toEqual([{ ...TIMED, calendarId, eventId: first.eventId, itemId, busy: true }]);
  });

  test('an edit turns a copy all-day and back, and keeps what the user added to it', async () => {
    const { eventId } = await change('create');
    await google.changeEvent(eventId, { location: 'High Street' });
    await change('update', { eventId, content: ALL_DAY });
    expect(await read()).toMatchObject([{ ...ALL_DAY, busy: false }]);
    await change('update', { eventId });
    expect(await read()).toMatchObject([{ ...TIMED, busy: true }]);
    expect(await google.events()).toMatchObject([{ location: 'High Street' }]);
  });

  test.each([false, true])('a removed copy comes back on undo (bin emptied: %s)', async (emptiesBin) => {
    await change('create');
    expect([await change('remove'), await change('remove')]).toEqual([{ state: 'gone' }, { state: 'gone' }]);
    expect(await google.events()).toEqual([]);
    if (emptiesBin) await google.emptyBin();
    const { eventId } = await change('create');
    expect(await read()).toMatchObject([{ eventId, itemId }]);
  });

  test('an edit does not bring back a copy that was deleted in Google', async () => {
    const { eventId } = await change('create');
    await google.changeEvent(eventId, { status: 'cancelled' });
    expect(await change('update', { eventId })).toEqual({ state: 'gone' });
    expect(await google.events()).toEqual([]);
  });

  test('a calendar that turned read-only, or can’t be opened, is a refusal and no deletion', async () => {
    const { eventId } = await change('create');
    await google.changeCalendar(google.address, { accessRole: 'reader' });
    expect(await change('update', { eventId })).toEqual({ state: 'refused' });
    await google.changeCalendar(google.address, { accessRole: 'none' });
    expect(await change('find', { eventId })).toEqual({ state: 'refused' });
  });

  test('a rename leaves a copy where the user moved it, and a search says where that is', async () => {
    const { eventId } = await change('create');
    await google.changeEvent(eventId, googleEvent('Dentist', '2027-03-15T11:00:00Z', '2027-03-15T12:00:00Z'));
    await change('update', { eventId, parts: ['title'], content: { ...TIMED, title: 'Hygienist' } });
    expect((await change('find', { eventId })).found).toMatchObject({
      title: 'Hygienist',
      start: Date.parse('2027-03-15T11:00Z'),
    });
  });

  test('a place and notes go along as text, and a meeting’s link comes back', async () => {
    const link = 'https://zoom.us/j/1?a=1&b=2';
    await change('create', { content: { ...TIMED, place: 'Oak Clinic', notes: `<a href="x">Card</a>\n${link}` } });
    expect((await google.events())[0].description).toMatch(/^&lt;a href/);
    expect(await read()).toMatchObject([{ place: 'Oak Clinic', link, itemId }]);
  });

  describe('of a series', () => {
    const WEEKLY = { rule: 'FREQ=WEEKLY;UNTIL=20270402', first: '2027-03-12', clock: '09:30', zone: 'Europe/London' };
    const series = (skipped = [], changed = []) => ({ content: { ...TIMED, repeat: { ...WEEKLY, skipped, changed } } });
    const times = async () =>
      (await read()).map(({ start, title }) => `${new Date(start).toISOString().slice(5, 16)} ${title}`).sort();
    const USUAL = ['03-12T09:30', '03-19T09:30', '03-26T09:30', '04-02T08:30'].map((time) => `${time} Dentist`);

    test('it is one event, whose occurrences are skipped, changed and made usual again', async () => {
      const { eventId } = await change('create', series(['2027-03-19'], [{ ...ALL_DAY, day: '2027-03-26' }]));
      expect(await times()).toEqual([USUAL[0], `03-13T00:00 ${ALL_DAY.title}`, USUAL[3]]);
      expect(new Set((await read()).map((event) => event.eventId))).toEqual(new Set([eventId]));
      await change('update', { eventId, parts: [], days: ['2027-03-19', '2027-03-26'], ...series() });
      expect(await times()).toEqual(USUAL);
    });

    test('writing it afresh undoes what was done to it in Google', async () => {
      const { eventId } = await change('create', series([], [{ ...ALL_DAY, day: '2027-03-26' }]));
      const strayIds = await google.addEvents([meeting('Split off')]);
      await change('create', { eventId, strayIds: [eventId, ...strayIds], ...series() });
      expect(await times()).toEqual(USUAL);
    });
  });

  test.each([{ eventId: '..' }, { strayIds: ['..'] }, { calendarId: 'web:..' }, { calendarId: 'device:1' }])(
    '%j is a bad request',
    async (ids) => {
      expect(await outcomeOf(change('remove', ids))).toBe('bad-request');
    },
  );
});
