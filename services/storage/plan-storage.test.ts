import fc from 'fast-check';
import * as z from 'zod/mini';
import { resolveTiming } from '@/core/model/item';
import { daysFrom, shiftDay } from '@/core/time/day';
import { storedRows } from '@/dev/sample-plan';
import formatOne from '@/test/fixtures/stored-format-1.json';
import { clocks, durations, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { diaryWith } from '@/test/support/diary';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, entriesOf, TODAY, ZONE } from '@/test/support/records';
import { packPieces, unpackPiece } from './piece';
import { PlanStorage } from './plan-storage';
import { viewOf } from './plan-view';
import { savedValue } from './saved-value';
import { onStorageTrouble } from './trouble';

let disk;
let troubles;
beforeEach(() => {
  disk = installFaultyStorage();
  troubles = new Set();
  onStorageTrouble((trouble) => troubles.add(trouble));
});

async function opened() {
  const storage = new PlanStorage();
  await storage.open();
  return storage;
}

async function saveAndSettle(storage, items) {
  await storage.save(() => entriesOf({ items }));
  await storage.settle();
}

const titlesIn = (storage) =>
  storage.index
    .all()
    .map(({ record }) => record.title)
    .sort();
const titlesOn = (storage, day) =>
  viewOf(storage.index)
    .itemsOn(day, ZONE)
    .map(({ title }) => title);
const later = (item, fields) => ({ ...item, ...fields, updatedAt: item.updatedAt + 1000 });
const keyHolding = (text) => [...disk.rows].find(([, value]) => value.includes(text))[0];

test('a kill between any two writes leaves all of a save or none', async () => {
  const dentist = anItem('Dentist', TODAY);
  const long = Array.from({ length: 140 }, (_, index) =>
    anItem('New', shiftDay(TODAY, 1 + (index % 9)), { sourceText: 'x'.repeat(2000) }),
  );
  const outcomes = new Set();
  for (let writes = 0, isFinished = false; !isFinished; writes += 1) {
    disk = installFaultyStorage(storedRows(entriesOf({ items: [dentist] })));
    const storage = await opened();
    expect(titlesOn(storage, TODAY)).toEqual(['Dentist']);
    disk.writesLeft = writes;
    isFinished = await saveAndSettle(storage, [...long, later(dentist, { date: '2027-06-01' })]).then(
      () => true,
      () => false,
    );
    disk.writesLeft = Infinity;
    await (await opened()).settle();
    const restarted = await opened();
    outcomes.add(
      [titlesOn(restarted, TODAY).length, titlesOn(restarted, '2027-06-01').length, titlesIn(restarted).length].join(),
    );
  }
  expect([...outcomes]).toEqual(['1,0,1', '0,1,141']);
  expect(troubles.size).toBe(0);
});

test.each([1, 2, 3])('a deleted item stays deleted after a kill at write %i', async (writes) => {
  const dentist = anItem('Dentist', TODAY);
  disk = installFaultyStorage(storedRows(entriesOf({ items: [dentist] })));
  const storage = await opened();
  expect(titlesOn(storage, TODAY)).toEqual(['Dentist']);
  disk.writesLeft = writes;
  const deletedAt = dentist.updatedAt + 1000;
  await expect(saveAndSettle(storage, [{ id: dentist.id, updatedAt: deletedAt, deletedAt }])).rejects.toThrow('killed');
  disk.writesLeft = Infinity;
  await (await opened()).settle();
  expect(titlesOn(await opened(), TODAY)).toEqual([]);
});

test.each([
  ['cut short', (piece) => piece.slice(0, -40), ['Dentist', 'Holiday']],
  ['not JSON', () => '\u0000 garbage', ['Holiday']],
  ['empty', () => '', ['Holiday']],
  ['null', () => 'null', ['Holiday']],
  ['holding an invalid record', (piece) => piece.replace('"Piano"', '7'), ['Dentist', 'Holiday']],
])('a piece that is %s is set aside and reported, and the rest opens', async (_, damage, kept) => {
  await saveAndSettle(await opened(), [
    anItem('Dentist', TODAY),
    anItem('Piano', TODAY),
    anItem('Holiday', '2027-08-01'),
  ]);
  const key = keyHolding('Piano');
  const damaged = damage(disk.rows.get(key));
  disk.rows.set(key, damaged);

  const storage = await opened();
  expect(titlesIn(storage)).toEqual(kept);
  await saveAndSettle(storage, [anItem('Vet', TODAY)]);
  expect([...troubles]).toEqual(['damaged']);
  expect([...disk.rows].filter(([name]) => name.startsWith('dayleaf/damaged/')).map(([, value]) => value)).toEqual([
    damaged,
  ]);

  troubles.clear();
  expect(titlesIn(await opened())).toEqual([...kept, 'Vet']);
  await Promise.resolve();
  expect(troubles.size).toBe(0);
});

test('a failed write changes nothing, and the next one works', async () => {
  const storage = await opened();
  disk.isFull = true;
  await expect(saveAndSettle(storage, [anItem('Dentist', TODAY)])).rejects.toThrow('full');
  expect(titlesIn(storage)).toEqual([]);
  disk.isFull = false;
  await saveAndSettle(storage, [anItem('Vet', TODAY)]);
  expect(titlesIn(await opened())).toEqual(['Vet']);
});

test('data from a newer version is reported and left untouched', async () => {
  const newer = ['plan/unscheduled/2027-01-04/a', 'journal/1-a/1/1', 'value/draft'].map((key) => [
    `dayleaf/${key}`,
    '{"version":3,"things":[]}',
  ]);
  disk = installFaultyStorage(newer);
  const draft = savedValue('draft', z.string());
  expect(await draft.read()).toBeUndefined();
  await expect(draft.write('text')).rejects.toThrow('newer version');
  await saveAndSettle(await opened(), [anItem('Vet', TODAY)]);
  expect([...disk.rows]).toEqual(expect.arrayContaining(newer));
  expect([...troubles]).toEqual(['newer']);
});

test('a damaged value is set aside before anything replaces it', async () => {
  disk.rows.set('dayleaf/value/draft', '{"version":1,"val');
  const draft = savedValue('draft', z.string());
  expect(await draft.read()).toBeUndefined();
  await draft.write('text');
  expect([...disk.rows.values()].sort()).toEqual(['{"version":1,"val', '{"version":2,"value":"text"}']);
  expect([...troubles]).toEqual(['damaged']);
});

test('two tabs that know nothing of each other erase none of each other’s items', async () => {
  const shared = anItem('Dentist', TODAY);
  await saveAndSettle(await opened(), [shared]);
  const [first, second] = [await opened(), await opened()];
  await Promise.all([saveAndSettle(first, [anItem('Piano', TODAY)]), saveAndSettle(second, [anItem('Vet', TODAY)])]);
  await saveAndSettle(first, [later(shared, { title: 'Hygienist' })]);
  await saveAndSettle(second, [anItem('Gym', TODAY)]);
  expect(titlesIn(await opened())).toEqual(['Gym', 'Hygienist', 'Piano', 'Vet']);
});

test('a deletion that a full tab makes in place reaches another tab', async () => {
  const dentist = anItem('Dentist', TODAY);
  disk = installFaultyStorage(storedRows(entriesOf({ items: [dentist] })));
  disk.quota = disk.used();
  const [first, second, key] = [await opened(), await opened(), keyHolding('Dentist')];
  expect([titlesOn(first, TODAY), titlesOn(second, TODAY)]).toEqual([['Dentist'], ['Dentist']]);
  const deletedAt = dentist.updatedAt + 1000;
  await first.save(() => entriesOf({ items: [{ id: dentist.id, updatedAt: deletedAt, deletedAt }] }));
  second.follow(key, disk.rows.get(key), true);
  expect(titlesOn(second, TODAY)).toEqual([]);
});

test('with 5,000 items on one day, rows stay small and an edit writes little', async () => {
  const items = Array.from({ length: 5000 }, () => anItem('Task', TODAY));
  const storage = await opened();
  await storage.save(() => entriesOf({ items }));
  expect(Math.max(...[...disk.rows.values()].map((row) => row.length))).toBeLessThan(500_000);
  await storage.settle();
  disk.charsWritten = 0;
  await saveAndSettle(storage, [later(items[2500], { title: 'Changed' })]);
  expect(disk.charsWritten).toBeLessThan(50_000);
});

test('no piece of format 1 grows or changes when it is stored again', () => {
  const pieces = Object.entries(formatOne).flatMap(([key, piece]) => (key.startsWith('dayleaf/plan/') ? piece : []));
  for (const piece of pieces) {
    const { entries } = unpackPiece(piece);
    const [again] = packPieces(entries, Infinity);
    expect(again.length).toBeLessThanOrEqual(piece.length);
    expect(unpackPiece(again)).toEqual({ entries, trouble: null });
  }
});

test('every item is found on the days it touches, in any zone', async () => {
  const slots = fc.record({
    offset: fc.integer({ min: -9, max: 9 }),
    start: fc.option(clocks),
    durationMin: durations,
    allDay: fc.constantFrom(false, false, true),
  });
  await fc.assert(
    fc.asyncProperty(zonedDays, zonedDays, fc.array(slots), async ({ day, zone }, elsewhere, taken) => {
      const items = taken.map((slot) =>
        anItem('Item', day, resolveTiming({ ...slot, date: shiftDay(day, slot.offset) }, elsewhere.zone)),
      );
      installFaultyStorage(storedRows(entriesOf({ items })));
      const plan = viewOf((await opened()).index);
      const expected = diaryWith(items, { zone });
      const days = daysFrom(day, 14);
      for (const one of days) expect(new Set(plan.itemsOn(one, zone))).toEqual(new Set(expected.itemsOn(one)));
      expect([...plan.daysWithItems(day, zone)]).toEqual(days.filter((one) => expected.itemsOn(one).length > 0));
    }),
    SEEDED,
  );
});
