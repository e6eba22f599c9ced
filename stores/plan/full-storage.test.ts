import fc from 'fast-check';
import { put } from '@/core/model/change';
import { groupBy } from '@/core/model/collections';
import { removeItem } from '@/core/series/edit-item';
import { shiftDay } from '@/core/time/day';
import { sampleEntries, storedRows } from '@/dev/sample-plan';
import { PlanStorage } from '@/services/storage/plan-storage';
import { StorageFullError } from '@/services/storage/room';
import { SEEDED } from '@/test/support/arbitraries';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { runOnly } from '@/test/support/features';
import { stuckUnderFormatOne } from '@/test/support/format-one';
import { anItem, NOW, TODAY, ZONE } from '@/test/support/records';
import { takeUndo } from '../undo-store';
import { allEntries, currentPlan, mergeEntries, startPlan } from './plan-store';
import { saveWithUndo, startUndo } from './save';

let disk;

async function settled(action?) {
  const [result] = await Promise.all([action, jest.advanceTimersByTimeAsync(5000)]);
  return result;
}

async function start(rows, room) {
  await runOnly();
  disk = installFaultyStorage(rows);
  disk.quota = disk.used() + room;
  await runOnly(startPlan, startUndo);
}

const fillUp = () => (disk.quota = disk.used());
const itemsIn = (entries) => entries.filter(({ collection, record }) => collection === 'items' && !record.deletedAt);
const items = () => itemsIn(allEntries()).map(({ record }) => record);
const journalKeys = () => [...disk.rows.keys()].filter((key) => key.includes('/journal/'));
const add = (count = 1) =>
  saveWithUndo('', () => Array.from({ length: count }, (_, day) => put('items', anItem('New', shiftDay(TODAY, day)))));
const remove = (...gone) => saveWithUndo('', (plan) => gone.flatMap(({ id }) => removeItem(plan, id)));

async function expectAllStored() {
  const reopened = new PlanStorage();
  await reopened.open();
  const byId = (entries) => groupBy(entries, ({ record }) => record.id);
  expect(Object.fromEntries(byId(reopened.index.all()))).toEqual(Object.fromEntries(byId(allEntries())));
}

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation();
});

test('a restore either is refused whole, or settles and leaves room to go on', async () => {
  const entries = sampleEntries(600, TODAY, ZONE);
  const outcomes = [];
  for (const room of [250_000, 350_000, 380_000, 450_000]) {
    await start([], room);
    const error = await settled(mergeEntries(entries).catch((refusal) => refusal));
    outcomes.push([error instanceof StorageFullError, items().length, journalKeys().length, await add()].join());
    await expectAllStored();
  }
  expect([...new Set(outcomes)]).toEqual(['true,0,0,true', 'false,600,0,true']);
});

test('at the brim, adding is refused, ticking works, and deleting makes room', async () => {
  await start(storedRows(sampleEntries(300, TODAY, ZONE)), 100_000);
  fillUp();
  expect(await add()).toBe(false);
  expect(await settled(saveWithUndo('', () => [put('items', { ...items()[0], status: 'done' })]))).toBe(true);
  for (const item of items().slice(0, 10)) expect(await settled(remove(item))).toBe(true);
  expect(await add()).toBe(true);
});

test('more than the reserve can hold is undone, deleted and brought back at the brim', async () => {
  await start([], 1_000_000);
  await settled(add(700));
  await settled(add(700));
  for (const [step, count] of [
    [takeUndo, 700],
    [() => remove(...items()), 0],
    [takeUndo, 700],
  ]) {
    if (count === 700 && items().length > 0) fillUp();
    await settled(step());
    expect(items()).toHaveLength(count);
    await expectAllStored();
  }
});

test('a device that never had room for the reserve can still delete, and get out', async () => {
  await start(storedRows(sampleEntries(800, TODAY, ZONE)), 0);
  expect(await remove(items()[0])).toBe(true);
  await expectAllStored();
  expect(await settled(remove(...items().slice(0, 600)))).toBe(true);
  expect(await add()).toBe(true);
});

test('whatever is done at the brim, Delete and Undo work, and what shows is what is stored', async () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'move', 'delete'),
    pick: fc.nat(),
    undoes: fc.boolean(),
    waits: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
      await start(storedRows(sampleEntries(60, TODAY, ZONE)), 100_000);
      for (const { kind, pick, undoes, waits } of steps) {
        fillUp();
        const view = () =>
          items()
            .map(({ id, date }) => id + date)
            .sort();
        const [before, item] = [view(), items()[pick % items().length]];
        const move = () => [put('items', { ...item, date: shiftDay(item.date, 9), start: null, durationMin: null })];
        const isSaved = await { add, move: () => saveWithUndo('', move), delete: () => remove(item) }[kind]();
        expect(isSaved || kind === 'add').toBe(true);
        if (waits) await settled();
        fillUp();
        if (isSaved && undoes) await takeUndo();
        if (!isSaved || undoes) expect(view()).toEqual(before);
        await expectAllStored();
      }
    }),
    { ...SEEDED, numRuns: 8 },
  );
});

test('a browser that 1.0 left stuck in a restore opens whole and gets free, even if killed on the way', async () => {
  const rows = stuckUnderFormatOne(1000);
  for (const writes of [1, 150, 400]) {
    await runOnly();
    disk = Object.assign(installFaultyStorage(rows), { writesLeft: writes });
    const quota = fillUp();
    await settled(await runOnly(startPlan));
    await start([...disk.rows], quota - disk.used());
    await settled();
    expect([items().length, currentPlan().itemsOn(TODAY, ZONE).length, journalKeys()]).toEqual([1000, 5, []]);
    expect(await add()).toBe(true);
  }
});
