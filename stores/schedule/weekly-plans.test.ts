import { storedRows } from '@/dev/sample-plan';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { runOnly } from '@/test/support/features';
import { anItem, aRecord, entriesOf, NOW, TODAY, ZONE } from '@/test/support/records';
import { useClockStore } from '../clock-store';
import { currentPlan, findEntry, startPlan } from '../plan/plan-store';
import { startWithdrawingSuggestions } from './spent-suggestions';
import { logSession, saveWeeklyPlan } from './weekly-plans';

jest.useFakeTimers({ now: NOW, advanceTimers: 1 });

const running = aRecord({ name: 'Running', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const aRun = (day, fields) =>
  anItem('Running', `${day} 18:00`, { planId: running.id, durationMin: 30, status: 'proposal', ...fields });
const SUGGESTED = [aRun(TODAY), aRun('2027-01-08'), aRun('2027-01-10')];

async function start(items) {
  useClockStore.setState({ zone: ZONE, now: NOW, today: TODAY });
  installFaultyStorage(storedRows(entriesOf({ plans: [running], items })));
  await runOnly(startPlan);
  stop = startWithdrawingSuggestions();
}

let stop;
afterEach(() => stop());

async function proposedDates() {
  await jest.advanceTimersByTimeAsync(10);
  return currentPlan()
    .proposals()
    .map(({ date }) => Number(date.slice(-2)))
    .sort((left, right) => left - right);
}

test('suggestions go as sessions are logged, that day’s first, until none is left at 3/3', async () => {
  await start(SUGGESTED);
  await logSession(running, TODAY);
  expect(await proposedDates()).toEqual([8, 10]);
  await logSession(running, '2027-01-05');
  expect(await proposedDates()).toEqual([8]);
  await logSession(running, '2027-01-04');
  expect(await proposedDates()).toEqual([]);
});

test('a suggestion goes with its day, without outranking a later Add elsewhere; a shared proposal stays', async () => {
  await start([...SUGGESTED, aRun('2026-12-30'), anItem('Shared', '2027-01-02', { status: 'proposal' })]);
  expect(await proposedDates()).toEqual([2, 7, 8, 10]);
  useClockStore.setState({ today: '2027-01-09' });
  expect(await proposedDates()).toEqual([2, 10]);
  expect(findEntry('items', SUGGESTED[0].id).record.updatedAt).toBe(SUGGESTED[0].updatedAt + 1);
});

test('an edited plan’s suggestions follow it, and a planned session keeps its length', async () => {
  const items = [aRun(TODAY), aRun('2027-01-08', { status: 'planned' }), aRun('2027-01-09', { title: 'Parkrun' })];
  await start(items);
  await saveWeeklyPlan({ name: 'Jogging', sessionsPerWeek: 3, minutesPerSession: 45 }, running);
  expect(items.map(({ id }) => currentPlan().find('items', id))).toMatchObject([
    { title: 'Jogging', durationMin: 45 },
    { title: 'Jogging', durationMin: 30 },
    { title: 'Parkrun', durationMin: 45 },
  ]);
});

test('logging an earlier day ticks the session that was planned for it', async () => {
  const planned = aRun('2027-01-05', { status: 'planned' });
  await start([planned]);
  await logSession(running, '2027-01-05');
  expect(currentPlan().find('items', planned.id).status).toBe('done');
  expect(currentPlan().sessionsInWeekOf(TODAY)).toMatchObject([{ date: '2027-01-05', itemId: planned.id }]);
});
