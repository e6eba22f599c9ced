import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { SEEDED } from '@/test/support/arbitraries';
import { editablePlan } from '@/test/support/plan-with';
import { anItem, aPrep, aSeries, ZONE } from '@/test/support/records';
import { put } from '../model/change';
import { take } from '../model/collections';
import { idOnDay } from '../model/occurrence-ids';
import { daysFrom, shiftDay } from '../time/day';
import { toInstant, toWallTime } from '../time/zone';
import { movedTo } from '../timeline/move';
import { putItem, removeItem, removePrep } from './edit-item';
import { editItem } from './edit-series';
import { expand, firstDayOf, movedRule } from './rule';
import { daysOfRule } from './rule-days';
import { undoOf } from './undo';

const listed = (plan, zone = ZONE) =>
  daysFrom('2027-01-04', 100).flatMap((day) =>
    plan.itemsOn(day, zone).map(({ start, title, status }) => {
      const clock = start === null ? '' : ` ${toWallTime(start, zone).clock}`;
      return `${day.slice(5)}${clock} ${title}${status === 'done' ? ' ✓' : ''}`;
    }),
  );

function piano(rule = 'FREQ=WEEKLY;COUNT=4') {
  const series = aSeries('Piano', '2027-01-11 16:00', rule);
  const store = editablePlan({ items: [series], preps: [aPrep(series, 'Music book')] });
  const on = (day) => store.plan.itemsOn(`2027-${day}`, ZONE)[0];
  const edit = (item, reach) => store.apply(editItem(store.plan, item, reach, randomUUID).changes);
  return { series, store, on, edit };
}
const movedOn = (item, day, clock) => movedTo(item, toInstant(`2027-${day}`, clock, ZONE), ZONE);

describe('a rule', () => {
  const rules = fc
    .tuple(
      fc.constantFrom(
        'FREQ=DAILY',
        'FREQ=WEEKLY',
        'FREQ=WEEKLY;BYDAY=SU,TU;WKST=SU',
        'FREQ=WEEKLY;BYDAY=MO,WE,FR',
        'FREQ=MONTHLY',
        'FREQ=MONTHLY;BYDAY=1WE,3WE',
        'FREQ=MONTHLY;BYMONTHDAY=-1',
        'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=2',
        'FREQ=YEARLY',
        'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH',
      ),
      fc.constantFrom('', ';INTERVAL=2', ';INTERVAL=5'),
      fc.constantFrom('', ';COUNT=9', ';UNTIL=20290615'),
    )
    .map((parts) => parts.join(''));

  test('gives the same days in any month as it does counted from its start', () => {
    fc.assert(
      fc.property(rules, fc.nat(500), fc.nat(1200), (rule, startsIn, looksIn) => {
        const first = firstDayOf(rule, shiftDay('2024-01-01', startsIn));
        fc.pre(first !== null);
        const [from, to] = [shiftDay(first, looksIn - 30), shiftDay(first, looksIn + 400)];
        const counted = expand(rule, first, (day) => day <= to).filter((day) => day >= from);
        expect(daysOfRule(rule, first).between(from, to)).toEqual(counted);
      }),
      SEEDED,
    );
  });

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;UNTIL=20200101',
  ])('%s has no first day', (rule) => expect(firstDayOf(rule, '2027-01-07')).toBeNull());

  test.each([
    ['FREQ=WEEKLY;BYDAY=MO,WE', '2027-01-11', '2027-01-14', 'FREQ=WEEKLY;BYDAY=WE,TH'],
    ['FREQ=WEEKLY;BYDAY=TU;UNTIL=20270323', '2027-01-12', '2027-01-13', 'FREQ=WEEKLY;BYDAY=WE;UNTIL=20270324'],
    ['FREQ=MONTHLY;BYDAY=1WE,3WE', '2027-01-20', '2027-01-21', 'FREQ=MONTHLY;BYDAY=1TH,3TH'],
    ['FREQ=MONTHLY;BYDAY=3WE', '2027-01-20', '2027-01-12', 'FREQ=MONTHLY;BYDAY=2TU'],
    ['FREQ=MONTHLY;BYMONTHDAY=15', '2027-01-15', '2027-01-17', 'FREQ=MONTHLY'],
  ])('%s follows a move from %s to %s', (rule, from, to, moved) => expect(movedRule(rule, from, to)).toBe(moved));
});

describe('a series', () => {
  test('keeps its clock through a clock change, which another zone sees as a shift', () => {
    const { plan } = editablePlan({
      items: [aSeries('Call', '2027-03-22 23:30', 'FREQ=WEEKLY;COUNT=2', { durationMin: 20 })],
    });
    expect(listed(plan)).toEqual(['03-22 23:30 Call', '03-29 23:30 Call']);
    expect(listed(plan, 'Asia/Tokyo')).toEqual(['03-23 08:30 Call', '03-30 07:30 Call']);
  });

  test('with no end is there in thirty years, and a search through it ends', () => {
    const { store } = piano('FREQ=WEEKLY');
    expect(store.plan.itemsOn('2057-01-08', ZONE)).toMatchObject([{ title: 'Piano' }]);
    expect([...store.plan.daysWithItems('2027-01-07', ZONE)]).toHaveLength(58);
  });

  test('has a tick and prep of its own for each occurrence', () => {
    const { store, on } = piano();
    const prepOn = (day) => store.plan.prepsOf(on(day).id);
    store.apply([
      putItem(store.plan, { ...on('01-18'), status: 'done' }),
      put('preps', { ...prepOn('01-18')[0], done: true }),
      removePrep(prepOn('01-25')[0]),
    ]);
    expect(listed(store.plan).filter((line) => line.endsWith('✓'))).toEqual(['01-18 16:00 Piano ✓']);
    expect(['01-11', '01-18', '01-25'].map((day) => prepOn(day).map(({ done }) => done))).toEqual([
      [false],
      [true],
      [],
    ]);
  });

  test('lets one occurrence move or go, and a later renaming of all still reaches it', () => {
    const { series, store, on, edit } = piano();
    edit(movedOn(on('01-18'), '02-10', '09:00'), 'one');
    store.apply(removeItem(store.plan, on('01-25').id));
    const renaming = editItem(store.plan, { ...on('01-11'), title: 'Keys' }, 'all', randomUUID).changes;
    store.apply(renaming);
    expect(renaming).toHaveLength(1);
    expect(listed(store.plan)).toEqual(['01-11 16:00 Keys', '02-01 16:00 Keys', '02-10 09:00 Keys']);
    expect(store.plan.find('items', idOnDay(series.id, '2027-01-18'))).toBe(on('02-10'));
  });

  test('splits at "this and following", keeping the count, prep, ticks and skipped days, and undoes whole', () => {
    const { store, on } = piano('FREQ=WEEKLY;COUNT=5');
    store.apply([...removeItem(store.plan, on('02-01').id), putItem(store.plan, { ...on('02-08'), status: 'done' })]);
    const before = listed(store.plan);
    const { changes } = editItem(store.plan, movedOn(on('01-25'), '01-27', '17:30'), 'following', randomUUID);
    store.apply(changes);
    expect(listed(store.plan)).toEqual([
      '01-11 16:00 Piano',
      '01-18 16:00 Piano',
      '01-27 17:30 Piano',
      '02-10 17:30 Piano ✓',
    ]);
    expect(store.plan.prepsOf(on('01-27').id)).toMatchObject([{ text: 'Music book' }]);
    store.apply(undoOf(changes, store.plan));
    expect(listed(store.plan)).toEqual(before);
  });

  test.each([
    ['FREQ=WEEKLY;COUNT=3', '01-18', '01-17', ['01-10', '01-17', '01-24']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=2', '01-25', '01-24', ['01-10', '01-24']],
    ['FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4', '01-13', '01-14', ['01-11', '01-14', '01-18', '01-21']],
  ])('%s moves whole when %s goes to %s', (rule, from, to, days) => {
    const { store, on, edit } = piano(rule);
    edit(movedOn(on(from), to, '16:00'), 'all');
    expect(listed(store.plan)).toEqual(days.map((day) => `${day} 16:00 Piano`));
  });

  test.each([
    ['following', '01-25', 2],
    ['following', '01-11', 0],
    ['all', '01-25', 0],
  ])('deleted with %s from %s leaves %d', (reach, day, left) => {
    const { store, on } = piano();
    store.apply(removeItem(store.plan, on(day).id, reach));
    expect(listed(store.plan)).toHaveLength(left);
  });
});

test('a span is one item on each of its days, across the turn of a year', () => {
  const span = { lastDay: '2027-01-05', arrival: '17:00', leaving: '14:00' };
  const { plan } = editablePlan({ items: [anItem('Cabin', '2026-12-30', { allDay: true, span })] });
  expect([...plan.daysWithItems('2026-12-01', ZONE)]).toEqual(daysFrom('2026-12-30', 7));
});

test('open tasks of earlier days stay, timed or not, and of a series only the latest', () => {
  const items = [
    anItem('Expenses', '2027-01-06 14:00', { kind: 'task' }),
    anItem('Party', '2027-01-05 14:00'),
    anItem('Library', '2026-11-02'),
    aSeries('Bins', '2026-12-01', 'FREQ=WEEKLY'),
    anItem('Later', '2027-01-07'),
  ];
  const open = take(editablePlan({ items }).plan.openTasksBefore('2027-01-07', ZONE), 10);
  expect(open.map(({ title, date }) => `${title} ${date}`)).toEqual([
    'Expenses 2027-01-06',
    'Bins 2027-01-05',
    'Library 2026-11-02',
  ]);
});

test('one occurrence of an event that is made a task stays open, though later ones have passed', () => {
  const { store, on, edit } = piano();
  edit({ ...on('01-11'), kind: 'task' }, 'one');
  expect([...store.plan.openTasksBefore('2027-03-01', ZONE)]).toEqual([on('01-11')]);
});

test('what begins years ahead is found, beside an endless series', () => {
  const span = { lastDay: '2030-05-02', arrival: null, leaving: null };
  const items = [
    anItem('Trip', '2030-05-01', { allDay: true, span }),
    aSeries('Birthday', '2026-02-03', 'FREQ=YEARLY'),
  ];
  expect([...editablePlan({ items }).plan.daysWithItems('2027-01-07', ZONE)]).toEqual([
    '2027-02-03',
    '2028-02-03',
    '2029-02-03',
    '2030-05-01',
    '2030-05-02',
  ]);
});
