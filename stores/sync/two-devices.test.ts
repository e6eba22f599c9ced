import { repeatOn } from '@/core/editor/form-repeat';
import { put } from '@/core/model/change';
import { idOnDay } from '@/core/model/occurrence-ids';
import { DAY_MS } from '@/core/time/clock';
import { toInstant } from '@/core/time/zone';
import { World } from '@/test/support/devices';
import { anItem, aPrep, aRecord, aSeries, NOW, TODAY, ZONE } from '@/test/support/records';

jest.mock('@/services/sync/account-remote');
jest.mock('@/services/backup-files');
jest.useFakeTimers();

const world = new World(2);
const [phone, tablet] = world.devices;

const dentist = anItem('Dentist', '2027-01-12 15:00');
const [card, form] = ['Card', 'Form'].map((text, order) => aPrep(dentist, text, order));
const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY;BYDAY=MO');
const book = aPrep(piano, 'Book');
const lesson = (day) => ({ id: idOnDay(piano.id, `2027-01-${day}`) });
const swim = aRecord({ name: 'Swim', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const swum = aRecord({ planId: swim.id, date: TODAY, minutes: 30, itemId: null });
const THURSDAY = toInstant('2027-01-14', '09:00', ZONE);
const YEAR_MS = 365 * DAY_MS;

const told = (device) => device.notices.map(({ text }) => text);
const onServer = () => JSON.stringify([...world.server.documents.values()]);

function expectOnBoth(read, expected) {
  for (const device of world.devices) expect(read(device)).toEqual(expected);
}

beforeEach(() => world.begin({ items: [dentist, piano], preps: [card, form, book], plans: [swim], sessions: [swum] }));

describe.each([
  ['the earlier edit is uploaded first', [phone, tablet]],
  ['the later edit is uploaded first', [tablet, phone]],
])('when %s', (_, order) => {
  const settle = () => world.settle(order);

  test('a move outlasts a new prep task, a tick and a rename', async () => {
    await phone.move(dentist, THURSDAY);
    await tablet.edit(dentist, { nextPrep: 'X-ray', title: 'Hygienist' });
    await tablet.tick(dentist);
    await settle();
    expectOnBoth(
      (device) => [device.item(dentist), device.prepOf(dentist), told(device)],
      [expect.objectContaining({ start: THURSDAY, title: 'Hygienist', status: 'done' }), ['Card', 'Form', 'X-ray'], []],
    );
  });

  test('a prep tick outlasts the deletion of its neighbour, and its own rewording', async () => {
    await phone.tickPrep(form);
    await tablet.edit(dentist, { preps: [{ ...form, text: 'Blue form' }] });
    await settle();
    expectOnBoth((device) => [device.prepOf(dentist), told(device)], [['Blue form ✓'], []]);
  });

  test('one occurrence keeps a tick from here and a move from there, and so does its prep', async () => {
    await phone.edit(lesson(18), ({ preps }) => ({ preps: [{ ...preps[0], text: 'Exam book' }] }));
    await phone.tick(lesson(18));
    await tablet.move(lesson(18), THURSDAY);
    await tablet.tickPrep(tablet.plan.prepsOf(lesson(18).id)[0]);
    await settle();
    expectOnBoth(
      (device) => [device.item(lesson(18)), device.prepOf(lesson(18)), told(device)],
      [expect.objectContaining({ start: THURSDAY, status: 'done' }), ['Exam book ✓'], []],
    );
  });

  test('consent stays off though a theme is picked elsewhere', async () => {
    await phone.set({ cloudConsent: true });
    await settle();
    await phone.set({ cloudConsent: false });
    await tablet.set({ theme: 'dark' });
    await settle();
    expectOnBoth(({ plan }) => plan.settings, expect.objectContaining({ cloudConsent: false, theme: 'dark' }));
  });

  test.each([
    ['a move', () => tablet.move(dentist, THURSDAY)],
    ['a deletion', () => tablet.delete(dentist)],
  ])('undoing %s leaves a rename alone', async (_, edit) => {
    await phone.edit(dentist, { title: 'Hygienist' });
    await edit();
    await tablet.undo();
    await settle();
    expectOnBoth(
      (device) => [device.item(dentist), device.prepOf(dentist), told(device)],
      [expect.objectContaining({ title: 'Hygienist', start: dentist.start }), ['Card', 'Form'], []],
    );
  });

  test.each([
    ['renamed', () => tablet.edit(dentist, { title: 'Hygienist' }), ['Card', 'Form']],
    ['given prep', () => tablet.edit(dentist, { nextPrep: 'X-ray' }), ['Card', 'Form', 'X-ray']],
    ['prepared for', () => tablet.tickPrep(card), ['Card ✓', 'Form']],
  ])('an item deleted here and then %s there comes back whole, and one tap deletes it again', async (_, edit, prep) => {
    await phone.delete(dentist);
    await edit();
    await settle();
    expectOnBoth((device) => [device.item(dentist)?.start, device.prepOf(dentist)], [dentist.start, prep]);
    expect([told(phone), told(tablet)]).toEqual([[expect.stringMatching(/” is back/)], []]);

    await phone.takeOffer();
    await settle();
    expect(onServer()).not.toMatch(/Dentist|Hygienist|Card|Form|X-ray/);
  });

  test('a series comes back with its ticks and skipped days', async () => {
    await phone.tick(lesson(11));
    await phone.delete(lesson(18));
    await settle();
    await phone.delete(piano);
    await tablet.edit(lesson(25), { title: 'Exam' });
    await settle();
    expectOnBoth(
      ({ item, prepOf }) => [item(lesson(11))?.status, item(lesson(18)), item(lesson(25))?.title, prepOf(lesson(25))],
      ['done', undefined, 'Exam', ['Book']],
    );
  });

  test('a tick, prep and a skipped day follow a series that is split elsewhere', async () => {
    await phone.tick(lesson(18));
    await phone.tickPrep(phone.plan.prepsOf(lesson(18).id)[0]);
    await phone.edit(lesson(18), { nextPrep: 'Fee' });
    await phone.delete(lesson(25));
    await tablet.edit(lesson(18), { title: 'Keys' }, 'This and following');
    await settle();
    const on = ({ plan, prepOf }, day) =>
      plan.itemsOn(day, ZONE).map((item) => [item.title, item.status, prepOf(item)]);
    expectOnBoth(
      (device) => [on(device, '2027-01-18'), on(device, '2027-01-25'), told(device)],
      [[['Keys', 'done', ['Book ✓', 'Fee']]], [], []],
    );
  });

  test('a change to a day that its series no longer has is offered as an item of its own', async () => {
    await phone.edit(lesson(25), { title: 'Exam' });
    await tablet.delete(lesson(18), 'This and following');
    await settle();
    expect([told(phone), told(tablet)]).toEqual([[expect.stringMatching(/“Piano” was rescheduled.* 25/)], []]);
    await phone.takeOffer();
    await settle();
    expectOnBoth(
      ({ plan, prepOf }) => plan.itemsOn('2027-01-25', ZONE).map((item) => [item.title, item.repeat, prepOf(item)]),
      [['Exam', null, ['Book']]],
    );
  });

  test('a tick on a day that its series lost returns with that day', async () => {
    await phone.edit(lesson(11), { start: '18:00' }, 'All');
    await tablet.delete(lesson(18), 'This and following');
    await phone.tick(lesson(25));
    await settle();
    await phone.takeOffer();
    await settle();
    expectOnBoth((device) => [device.item(lesson(25)).status, told(device)], ['done', []]);
  });

  test('a skipped occurrence that is then given prep comes back with the prep that it had', async () => {
    await phone.edit(lesson(18), { nextPrep: 'Fee' });
    await settle();
    await phone.delete(lesson(18));
    await tablet.edit(lesson(18), { nextPrep: 'Pencil' });
    await settle();
    expectOnBoth(
      (device) => [device.item(lesson(18)).title, device.prepOf(lesson(18))],
      ['Piano', ['Book', 'Fee', 'Pencil']],
    );
    await phone.takeOffer();
    await settle();
    expectOnBoth((device) => device.item(lesson(18)), undefined);
    expect(onServer()).not.toMatch(/Fee|Pencil/);
  });

  test('a tick stays on its own day when the item is made to repeat elsewhere', async () => {
    await phone.tick(dentist);
    await tablet.act((app) => app.save(() => [put('items', app.asSeries(dentist, 'FREQ=WEEKLY', ZONE))]));
    await settle();
    expectOnBoth(
      ({ plan }) => ['2027-01-12', '2027-01-19'].map((day) => plan.itemsOn(day, ZONE)[0].status),
      ['done', 'planned'],
    );
  });

  test('a weekly plan comes back with its sessions', async () => {
    await phone.act((app) => app.deleteWeeklyPlan(swim));
    await tablet.act((app) => app.saveWeeklyPlan({ ...swim, sessionsPerWeek: 4 }, swim));
    await settle();
    expectOnBoth(({ plan }) => [plan.weeklyPlans().length, plan.sessionsInWeekOf(TODAY).length], [1, 1]);
  });

  test('prep that was deleted by itself stays deleted when its item comes back', async () => {
    await phone.edit(dentist, { preps: [form] });
    await phone.delete(dentist);
    await tablet.tick(dentist);
    await settle();
    expectOnBoth((device) => device.prepOf(dentist), ['Form']);
  });

  test('an item comes back with prep that the other device never saw, after a restart too', async () => {
    await phone.edit(dentist, { nextPrep: 'X-ray' });
    await phone.delete(dentist);
    await phone.sync();
    await phone.restart();
    await tablet.tick(dentist);
    await settle();
    expectOnBoth((device) => device.prepOf(dentist), ['Card', 'Form', 'X-ray']);
  });

  test.each([
    ['at once', () => undefined],
    ['after they have met', settle],
  ])('prep deleted here stays deleted when its item is deleted there and that is undone %s', async (_, wait) => {
    await phone.edit(dentist, { preps: [form] });
    await tablet.delete(dentist);
    await wait();
    await tablet.undo();
    await settle();
    expectOnBoth((device) => [device.prepOf(dentist), told(device)], [['Form'], []]);
  });

  describe('a change to all of a series that is split elsewhere', () => {
    const lessons = ({ plan, prepOf }) =>
      ['2027-01-11', '2027-01-25'].flatMap((day) =>
        plan.itemsOn(day, ZONE).map((item) => [item.title, item.repeat.clock, ...prepOf(item)].join(' ')),
      );
    const split = (fields) => tablet.edit(lesson(18), fields, 'This and following');

    test.each([
      [{ title: 'Keys' }, ['Keys 16:00 Book', 'Keys 17:00 Book']],
      [{ nextPrep: 'Fee' }, ['Piano 16:00 Book Fee', 'Piano 17:00 Book Fee']],
      [({ preps }) => ({ preps: [{ ...preps[0], text: 'Scales' }] }), ['Piano 16:00 Scales', 'Piano 17:00 Scales']],
      [{ preps: [] }, ['Piano 16:00', 'Piano 17:00']],
    ])('reaches both halves: %#', async (typed, expected) => {
      await phone.edit(lesson(11), typed, 'All');
      await split({ start: '17:00' });
      await settle();
      expectOnBoth((device) => [lessons(device), told(device)], [expected, []]);
    });

    test('reaches both though the other device is never opened again', async () => {
      await split({ start: '17:00' });
      await tablet.sync();
      await phone.edit(lesson(11), { title: 'Keys' }, 'All');
      await world.settle([phone]);
      expect(lessons(phone)).toEqual(['Keys 16:00 Book', 'Keys 17:00 Book']);
    });

    test('beats an earlier name for the later half, which is offered back', async () => {
      await split({ title: 'Organ' });
      await phone.edit(lesson(11), { title: 'Keys' }, 'All');
      await settle();
      expectOnBoth(lessons, ['Keys 16:00 Book', 'Keys 16:00 Book']);
      expect([told(phone), told(tablet)]).toEqual([[], [expect.stringMatching(/replaced your “Organ”/)]]);
      await tablet.takeOffer();
      await settle();
      expectOnBoth(lessons, ['Keys 16:00 Book', 'Organ 16:00 Book']);
    });

    test('leaves alone a name that was given knowingly, even on a slow clock', async () => {
      await phone.edit(lesson(11), { title: 'Keys' }, 'All');
      await settle();
      tablet.skewMs = -YEAR_MS;
      await split({ title: 'Piano' });
      await settle();
      expectOnBoth((device) => [lessons(device), told(device)], [['Keys 16:00 Book', 'Piano 16:00 Book'], []]);
    });
  });

  describe('of two reschedulings of a series', () => {
    const ACTIONS = {
      'all at 18:00': (device) => device.edit(lesson(11), { start: '18:00' }, 'All'),
      '17:00 from the 18th': (device) => device.edit(lesson(18), { start: '17:00' }, 'This and following'),
      '15:00 from the 25th': (device) => device.edit(lesson(25), { start: '15:00' }, 'This and following'),
      'none from the 18th': (device) => device.delete(lesson(18), 'This and following'),
    };
    const [skipped, exam] = ['2027-02-01', '2027-02-08'].map((day) => ({ id: idOnDay(piano.id, day) }));
    const term = ({ plan, prepOf }) =>
      ['01-11', '01-18', '02-01', '02-08']
        .map((day) => plan.itemsOn(`2027-${day}`, ZONE).map((item) => [item.repeat.clock, ...prepOf(item).slice(1)]))
        .join(' | ');
    beforeEach(async () => {
      await phone.delete(skipped);
      await phone.edit(exam, { nextPrep: 'Fee' });
      await settle();
    });

    test.each([
      ['17:00 from the 18th', 'all at 18:00', '18:00 | 18:00 |  | 18:00,Fee', '18:00 | 17:00 |  | 17:00,Fee'],
      ['17:00 from the 18th', '15:00 from the 25th', '16:00 | 16:00 |  | 15:00,Fee', '16:00 | 17:00 |  | 17:00,Fee'],
      ['15:00 from the 25th', '17:00 from the 18th', '16:00 | 17:00 |  | 17:00,Fee', '16:00 | 17:00 |  | 15:00,Fee'],
      ['17:00 from the 18th', 'none from the 18th', '16:00 |  |  | ', '16:00 | 17:00 |  | 17:00,Fee'],
      ['all at 18:00', '17:00 from the 18th', '16:00 | 17:00 |  | 17:00,Fee', '18:00 | 18:00 |  | 18:00,Fee'],
    ])('“%s” gives way to “%s”, with no day doubled, and is offered back', async (first, second, won, putBack) => {
      await ACTIONS[first](phone);
      await ACTIONS[second](tablet);
      await settle();
      expectOnBoth(term, won);
      expect([phone.offer.text, told(tablet)]).toEqual([expect.stringMatching(/^“Piano”/), []]);
      while (phone.offer) await phone.takeOffer();
      await settle();
      expectOnBoth((device) => [term(device), told(device)], [putBack, []]);
    });

    test('a move to another weekday hands back its skipped day, and is put back with one lesson a week', async () => {
      const date = '2027-01-19';
      const days = ({ plan }) =>
        ['01-18', '01-19', '01-25', '01-26', '02-01', '02-02'].filter((day) => plan.itemsOn(`2027-${day}`, ZONE)[0]);
      await phone.edit(lesson(18), ({ repeat }) => ({ date, repeat: repeatOn(repeat, date) }), 'This and following');
      await ACTIONS['all at 18:00'](tablet);
      await settle();
      expectOnBoth(days, ['01-18', '01-25']);
      await phone.takeOffer();
      await settle();
      expectOnBoth((device) => [days(device), told(device)], [['01-19', '01-26'], []]);
    });

    test('several made on one device are offered back as one', async () => {
      for (const name of ['all at 18:00', '17:00 from the 18th']) await ACTIONS[name](phone);
      await phone.edit(phone.plan.itemsOn('2027-01-25', ZONE)[0], { start: '15:00' }, 'This and following');
      await tablet.edit(lesson(25), { start: '09:00' }, 'This and following');
      await settle();
      await phone.takeOffer();
      await settle();
      expectOnBoth((device) => [term(device), told(device)], ['18:00 | 17:00 |  | 15:00,Fee', []]);
    });

    test('the same one made on both counts once', async () => {
      for (const device of [phone, tablet]) await ACTIONS['17:00 from the 18th'](device);
      await settle();
      expectOnBoth((device) => [term(device), told(device)], ['16:00 | 17:00 |  | 17:00,Fee', []]);
    });

    test('a later deletion of it all takes the new piece too', async () => {
      await ACTIONS['17:00 from the 18th'](phone);
      await tablet.delete(lesson(11), 'All');
      await settle();
      expect(onServer()).not.toMatch(/Piano|Fee/);
      expect(phone.offer.action).toBeDefined();
    });
  });

  test('a later deletion leaves nothing on the server, and one tap brings back what it overruled', async () => {
    await phone.edit(dentist, { title: 'Hygienist', nextPrep: 'X-ray' });
    await tablet.delete(dentist);
    await settle();
    expect(onServer()).not.toMatch(/Dentist|Hygienist|Card|Form|X-ray/);
    expect([told(phone), told(tablet)]).toEqual([[expect.stringMatching(/“Hygienist” was deleted/)], []]);

    await phone.takeOffer();
    await settle();
    expectOnBoth(
      (device) => [device.item(dentist).title, device.prepOf(dentist), told(device)],
      ['Hygienist', ['Card', 'Form', 'X-ray'], []],
    );
  });

  test('of two renames the later wins, and the loser is offered its own, after a restart too', async () => {
    await phone.edit(dentist, { title: 'Hygienist' });
    await tablet.edit(dentist, { title: 'Orthodontist' });
    await tablet.move(dentist, THURSDAY);
    await settle();
    expectOnBoth((device) => device.item(dentist).title, 'Orthodontist');
    await phone.restart();
    await phone.sync();
    expect([told(phone), told(tablet)]).toEqual([[expect.stringMatching(/“Orthodontist”.*“Hygienist”/)], []]);

    await phone.takeOffer();
    await settle();
    await phone.restart();
    await phone.sync();
    expectOnBoth(
      (device) => [device.item(dentist), told(device)],
      [expect.objectContaining({ title: 'Hygienist', start: THURSDAY }), []],
    );
  });

  test('a clock that was once a year fast decides no later conflict', async () => {
    phone.skewMs = YEAR_MS;
    await phone.edit(dentist, { title: 'From next year' });
    phone.skewMs = 0;
    await settle();
    await phone.edit(dentist, { title: 'Old' });
    await phone.edit(dentist, { title: 'Older than the tablet’s' });
    await tablet.edit(dentist, { title: 'Newest' });
    await settle();
    expectOnBoth((device) => device.item(dentist).title, 'Newest');
  });

  test('a calendar’s bookkeeping is kept beside an edit, brings nothing back and is never mentioned', async () => {
    const externalRefs = [{ calendarId: 'home', eventId: '7' }];
    await phone.edit(dentist, { title: 'Hygienist' });
    await phone.delete(piano);
    await tablet.act((app) =>
      app.commit(() =>
        [dentist, piano].map((item) => ({ ...put('items', { ...item, externalRefs }), isBookkeeping: true })),
      ),
    );
    await settle();
    expectOnBoth(
      (device) => [device.item(dentist), device.item(piano), told(device)],
      [expect.objectContaining({ title: 'Hygienist', externalRefs }), undefined, []],
    );
  });
});

test('an edit from a clock that is still fast loses to one made after it was uploaded', async () => {
  phone.skewMs = YEAR_MS;
  await phone.edit(dentist, { title: 'From next year' });
  await phone.sync();
  await tablet.edit(dentist, { title: 'Newest' });
  await world.settle();
  expectOnBoth((device) => device.item(dentist).title, 'Newest');
});

test('changing or deleting what has been seen is no conflict, even on a slow clock', async () => {
  tablet.skewMs = -YEAR_MS;
  await phone.edit(dentist, { title: 'Hygienist', nextPrep: 'X-ray' });
  await world.settle();
  await tablet.edit(dentist, { title: 'Orthodontist' });
  await world.settle();
  expectOnBoth((device) => [device.item(dentist).title, told(device)], ['Orthodontist', []]);
  await tablet.delete(dentist);
  await world.settle();
  expectOnBoth((device) => [device.item(dentist), told(device)], [undefined, []]);
});

test.each([
  ['a tick', (device) => device.tick(dentist), /replaced your tick/],
  ['a deletion', (device) => device.delete(dentist), /is back/],
])('%s made on both is not undone on one without the other being told, even on a slow clock', async (_, act, words) => {
  tablet.skewMs = -DAY_MS;
  await act(phone);
  await phone.sync();
  await (phone.item(dentist) ? phone.tick(dentist, false) : phone.undo());
  await act(tablet);
  await world.settle([tablet, phone]);
  expect(told(tablet)).toEqual([expect.stringMatching(words)]);
});

test('Undo takes back only its own edit, after another device’s has arrived', async () => {
  await phone.tick(lesson(18));
  await tablet.move(lesson(18), THURSDAY);
  const { undo } = tablet.app.useUndoStore.getState().offer;
  await world.settle();
  await tablet.act(undo);
  await world.settle();
  expectOnBoth(({ item }) => item(lesson(18)), expect.objectContaining({ date: '2027-01-18', status: 'done' }));
});

test('of several lost edits, each can be closed for good, or all taken back at once', async () => {
  for (const [device, n] of [
    [phone, 1],
    [tablet, 2],
  ]) {
    await device.move(dentist, THURSDAY + n * DAY_MS);
    await device.set({ defaultReminderMin: n });
    await device.edit(lesson(18), { title: `Exam ${n}` });
  }
  await world.settle();
  expect(told(phone)).toEqual([
    expect.stringMatching(/^“Dentist” was changed .* your time \(Fri.* 15/),
    'Another device replaced 2 more changes of yours.',
  ]);
  await phone.act((app) => app.dismissNotice(phone.offer.id));
  await phone.restart();
  await phone.sync();
  await phone.act(() => phone.notices[1].action.run(), 'Use all of mine');
  await world.settle();
  expectOnBoth(
    (device) => [
      device.item(dentist).start,
      device.plan.settings.defaultReminderMin,
      device.item(lesson(18)).title,
      told(device),
    ],
    [THURSDAY + 2 * DAY_MS, 1, 'Exam 1', []],
  );
});

test('an edit goes up though every pull fails, and still overwrites nothing', async () => {
  await phone.move(dentist, THURSDAY);
  await phone.sync();
  tablet.wire = (request, call) => (call === 'pull' ? Promise.reject({ reason: 'unreachable' }) : request());
  await tablet.tick(dentist);
  await tablet.sync();
  expect(world.server.record('items', dentist.id)).toMatchObject({ start: THURSDAY, status: 'done' });
});
