import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { SEEDED } from '@/test/support/arbitraries';
import { editablePlan } from '@/test/support/plan-with';
import { aPrep, aSeries, ZONE } from '@/test/support/records';
import { netChanges, put } from '../model/change';
import { dayOfItem } from '../model/item';
import { shiftDay, weekdayOf } from '../time/day';
import { toInstant, toWallTime } from '../time/zone';
import { putItem, removeItem } from './edit-item';
import { editItem } from './edit-series';
import { undoOf } from './undo';

const everything = (plan, zone = ZONE) => [
  ...new Set([...plan.daysWithItems('2026-12-01', zone)].flatMap((day) => plan.itemsOn(day, zone))),
];
const ticksOf = (plan, item) => plan.prepsOf(item.id).map(({ text, done }) => `${text}${done ? ' ✓' : ''}`);
const lineOf = (plan, item) =>
  [dayOfItem(item, ZONE), item.start, item.title, item.kind, item.status, ...ticksOf(plan, item)].join(' ');
const listed = (plan) => everything(plan).map((item) => lineOf(plan, item));
const daysOf = (plan, zone = ZONE) => everything(plan, zone).map((item) => dayOfItem(item, zone).slice(5));

const onDay = (item, date, zone = ZONE) => ({
  ...item,
  date,
  start: item.start && toInstant(date, toWallTime(item.start, zone).clock, zone),
});
const withRule = (item, rule) => ({ ...item, repeat: rule && { ...item.repeat, rule } });

function planOf(when, rule, fields) {
  const series = aSeries('Piano', when, rule, fields);
  const store = editablePlan({ items: [series], preps: [aPrep(series, 'Book')] });
  const edit = (item, reach) => {
    const { changes, editedId } = editItem(store.plan, item, reach, randomUUID);
    const made = netChanges(changes, store.plan);
    return { edited: store.apply(made).find('items', editedId ?? ''), undo: undoOf(made, store.plan) };
  };
  return { series, store, edit };
}

const RHYTHMS = [
  'FREQ=DAILY',
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU',
  'FREQ=WEEKLY;BYDAY=MO,WE',
  'FREQ=WEEKLY;BYDAY=TU,TH,SU',
  'FREQ=MONTHLY;BYMONTHDAY=15',
  'FREQ=MONTHLY;BYMONTHDAY=8,20',
  'FREQ=MONTHLY;BYDAY=3WE',
];

/** A series that has been lived in: some occurrences ticked, some with ticked prep and one removed. One is picked. */
const livedIn = fc.record({
  rhythm: fc.constantFrom(...RHYTHMS),
  end: fc.constantFrom(';COUNT=7', ';UNTIL=20270731'),
  startsIn: fc.nat(80),
  clock: fc.constantFrom('', ' 16:00', ' 23:30', ' 01:30'),
  picks: fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()),
});

function live({ rhythm, end, startsIn, clock, picks }) {
  const { store, edit } = planOf(shiftDay('2027-01-11', startsIn) + clock, rhythm + end);
  const pick = (nth) => everything(store.plan).at(picks[nth] % everything(store.plan).length);
  store.apply([putItem(store.plan, { ...pick(0), status: 'done' })]);
  store.apply([put('preps', { ...store.plan.prepsOf(pick(1).id)[0], done: true })]);
  store.apply(removeItem(store.plan, pick(2).id));
  return { store, edit, picked: pick(3), rhythm };
}
const reaches = fc.constantFrom('one', 'following', 'all');
const wideReaches = fc.constantFrom('following', 'all');
const shifts = fc.integer({ min: -6, max: 6 });
const isReached = (item, picked, reach) =>
  reach === 'all' || item.id === picked.id || (reach === 'following' && item.id > picked.id);
const holds = (...property) => fc.assert(fc.property(...property), { ...SEEDED, numRuns: 80 });

test('a new title and kind reach just the occurrences meant, and change nothing else', () =>
  holds(livedIn, reaches, (seed, reach) => {
    const { store, edit, picked } = live(seed);
    const change = { title: 'Keys', kind: picked.kind === 'task' ? 'event' : 'task' };
    const expected = everything(store.plan).map((item) =>
      lineOf(store.plan, isReached(item, picked, reach) ? { ...item, ...change } : item),
    );
    edit({ ...picked, ...change }, reach);
    expect(listed(store.plan)).toEqual(expected);
  }));

test('a delete takes just the occurrences meant', () =>
  holds(livedIn, reaches, (seed, reach) => {
    const { store, picked } = live(seed);
    const kept = everything(store.plan).filter((item) => !isReached(item, picked, reach));
    const expected = kept.map((item) => lineOf(store.plan, item));
    expect(listed(store.apply(removeItem(store.plan, picked.id, reach)))).toEqual(expected);
  }));

test('a moved occurrence lands where it was put, in any zone, with its ticks, and none is lost or added', () =>
  holds(livedIn, reaches, shifts, fc.constantFrom(ZONE, 'Asia/Tokyo'), (seed, reach, shift, zone) => {
    const { store, edit, picked, rhythm } = live(seed);
    const before = everything(store.plan);
    const moved = onDay(picked, shiftDay(dayOfItem(picked, zone), shift), zone);
    const expected = lineOf(store.plan, moved);
    const unreached = before.filter((item) => !isReached(item, picked, reach)).map((item) => lineOf(store.plan, item));
    const { edited } = edit(moved, reach);
    expect(lineOf(store.plan, edited)).toBe(expected);
    expect(listed(store.plan)).toEqual(expect.arrayContaining(unreached));
    const code = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'][weekdayOf(dayOfItem(moved, ZONE)) - 1];
    const joinsAnother = rhythm.includes('DAILY') || new RegExp(`WEEKLY.*BYDAY.*${code}`).test(rhythm);
    if (!joinsAnother) expect(everything(store.plan)).toHaveLength(before.length);
  }));

test('a new rule keeps the edited occurrence, and those that it does not reach', () =>
  holds(
    livedIn,
    wideReaches,
    fc.constantFrom('FREQ=DAILY;INTERVAL=5', 'FREQ=WEEKLY;INTERVAL=3', 'FREQ=MONTHLY', 'FREQ=YEARLY'),
    (seed, reach, rhythm) => {
      const { store, edit, picked } = live(seed);
      const kept = everything(store.plan).filter((item) => item === picked || !isReached(item, picked, reach));
      const expected = kept.map((item) => lineOf(store.plan, item));
      edit(withRule(picked, `${rhythm};UNTIL=20271231`), reach);
      expect(listed(store.plan)).toEqual(expect.arrayContaining(expected));
    },
  ));

test('one that stops repeating stays as it was shown, and the rest that it reaches go', () =>
  holds(livedIn, wideReaches, (seed, reach) => {
    const { store, edit, picked } = live(seed);
    store.apply([putItem(store.plan, { ...picked, title: 'Recital' }), put('preps', aPrep(picked, 'Tie', 1))]);
    const kept = everything(store.plan).filter((item) => item.id === picked.id || !isReached(item, picked, reach));
    const expected = kept.map((item) => lineOf(store.plan, item));
    const { edited } = edit(withRule(store.plan.find('items', picked.id), null), reach);
    expect(edited.repeat).toBeNull();
    expect(listed(store.plan)).toEqual(expected);
  }));

test('undo puts back the whole series, whatever the edit', () =>
  holds(livedIn, reaches, shifts, fc.constantFrom(undefined, null, ...RHYTHMS), (seed, reach, shift, rhythm) => {
    const { store, edit, picked } = live(seed);
    const before = listed(store.plan);
    const moved = onDay(picked, shiftDay(picked.date, shift));
    const { undo } = edit(rhythm === undefined ? moved : withRule(moved, rhythm && `${rhythm};COUNT=5`), reach);
    expect(listed(store.apply(undo))).toEqual(before);
  }));

test.each([
  ['FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4', '01-18', '01-21', 'following', '01-11 01-13 01-20 01-21'],
  ['FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4', '01-13', '01-10', 'following', '01-10 01-11 01-17 01-18'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15;COUNT=4', '01-15', '01-17', 'all', '01-17 02-01 02-17 03-01'],
  ['FREQ=MONTHLY;BYDAY=3TH;UNTIL=20270415', '01-21', '01-20', 'all', '01-20 02-17 03-17 04-21'],
  ['FREQ=YEARLY;BYMONTH=1,7;COUNT=2', '01-11', '01-12', 'all', '01-12 07-12'],
])('%s, with %s moved to %s for %s', (rule, from, to, reach, days) => {
  const { store, edit } = planOf('2027-01-11 16:00', rule);
  edit(onDay(store.plan.itemsOn(`2027-${from}`, ZONE)[0], `2027-${to}`), reach);
  expect(daysOf(store.plan).join(' ')).toBe(days);
});

test('renaming all from the night that the clocks skip its time keeps the time of the others', () => {
  const { store, edit, series } = planOf('2027-03-21 01:30', 'FREQ=WEEKLY;COUNT=3');
  edit({ ...store.plan.itemsOn('2027-03-28', ZONE)[0], title: 'Feed' }, 'all');
  expect(store.plan.find('items', series.id)).toMatchObject({ start: series.start, repeat: series.repeat });
});

test('a rule that is chosen in another zone names that zone’s days', () => {
  const { store, edit } = planOf('2027-01-11 22:00', 'FREQ=WEEKLY');
  const [first] = store.plan.itemsOn('2027-01-12', 'Asia/Tokyo');
  edit({ ...first, repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU,FR;COUNT=3', clock: '07:00', zone: 'Asia/Tokyo' } }, 'all');
  expect(daysOf(store.plan, 'Asia/Tokyo')).toEqual(['01-12', '01-15', '01-19']);
});

test('deleting the last occurrence that is left deletes the series and its prep', () => {
  const { store, series } = planOf('2027-01-11', 'FREQ=WEEKLY;COUNT=2');
  for (const { id } of everything(store.plan)) store.apply(removeItem(store.plan, id));
  expect([store.plan.find('items', series.id), ...store.plan.prepsOf(series.id)]).toEqual([undefined]);
});

test('a stored rule that names no day shows its first, and nothing hangs', () => {
  const series = withRule(aSeries('Odd', '2027-01-11', 'FREQ=DAILY'), 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30');
  expect(daysOf(editablePlan({ items: [series] }).plan)).toEqual(['01-11']);
});
