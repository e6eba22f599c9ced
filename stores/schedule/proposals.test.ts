import fc from 'fast-check';
import { put } from '@/core/model/change';
import { storedRows } from '@/dev/sample-plan';
import { SEEDED } from '@/test/support/arbitraries';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { anItem, aPrep, aRecord, entriesOf, NOW, TODAY, ZONE } from '@/test/support/records';
import { giveOldProposalsDefaults } from '../calendars/old-proposals';
import { useClockStore } from '../clock-store';
import { commit, currentPlan, startPlan } from '../plan/plan-store';
import { startUndo } from '../plan/save';
import { tickItem } from '../plan/ticks';
import { useQuestionStore } from '../question-store';
import { takeUndo } from '../undo-store';
import { deleteItem } from './editing';
import { moveItem, scheduleItem } from './move-item';
import { addProposal, dismissProposal } from './proposals';
import { deleteWeeklyPlan, logSession, saveWeeklyPlan, suggestSlots } from './weekly-plans';

jest.mock('../calendars/default-target', () => ({ defaultTargetCalendarId: () => 'work' }));
jest.useFakeTimers({ now: NOW, advanceTimers: 1 });
useQuestionStore.subscribe(({ questions: [question] }) => question?.settle(question.answers[0]));

const sync = anItem('Team sync', `${TODAY} 14:30`, { status: 'proposal', source: 'share' });
const running = aRecord({ name: 'Running', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const stored = ({ id }) => currentPlan().find('items', id);

function start(records) {
  jest.clearAllTimers();
  useClockStore.setState({ zone: ZONE, now: NOW, today: TODAY });
  installFaultyStorage(storedRows(entriesOf(records)));
  return runOnly(startPlan, startUndo);
}

test('a proposal that 1.0 left gets the defaults, a double tap adds it, and one undo pencils it back', async () => {
  await start({ items: [sync] });
  await giveOldProposalsDefaults();
  await Promise.all([addProposal(sync.id), addProposal(sync.id)]);
  expect(stored(sync)).toMatchObject({ status: 'planned', reminderOffsetMin: 15, targetCalendarId: 'work' });
  await takeUndo();
  expect(stored(sync)).toMatchObject({ status: 'proposal' });
});

test('a proposal keeps “Dayleaf only” and no reminder, whether it was made so or set so', async () => {
  const none = { reminderOffsetMin: null, targetCalendarId: null };
  const lunch = anItem('Lunch', `${TODAY} 12:30`, { status: 'proposal', source: 'share', captureId: 'shared' });
  await start({ items: [sync, lunch] });
  await giveOldProposalsDefaults();
  await commit(() => [put('items', { ...stored(sync), ...none })]);
  await giveOldProposalsDefaults();
  for (const item of [sync, lunch]) {
    await addProposal(item.id);
    expect(stored(item)).toMatchObject({ status: 'planned', ...none });
  }
});

test('an untimed item gets its reminder only when it gets a time', async () => {
  const train = anItem('Book train', TODAY, { status: 'proposal', timeWords: 'tonight' });
  await start({ items: [train] });
  await addProposal(train.id);
  expect(stored(train).reminderOffsetMin).toBeNull();
  await scheduleItem(stored(train), sync.start);
  expect(stored(train)).toMatchObject({ start: sync.start, durationMin: 60, reminderOffsetMin: 15, timeWords: null });
});

test('dismissing takes the prep too, and undo brings both back', async () => {
  await start({ items: [sync], preps: [aPrep(sync, 'Read the notes')] });
  await dismissProposal(sync.id);
  expect([stored(sync), currentPlan().prepsOf(sync.id)]).toEqual([undefined, []]);
  await takeUndo();
  expect([stored(sync).status, currentPlan().prepsOf(sync.id).length]).toEqual(['proposal', 1]);
});

test('a deleted plan takes its proposals and every week’s sessions', async () => {
  const session = aRecord({ planId: running.id, date: '2026-11-03', minutes: 30, itemId: null });
  await start({ plans: [running], sessions: [session], items: [sync] });
  expect(await suggestSlots(running)).toBe(3);
  await deleteWeeklyPlan(running);
  expect(currentPlan().proposals()).toEqual([sync]);
  expect(currentPlan().sessionsInWeekOf(session.date)).toEqual([]);
});

test('nothing done to proposals or weekly plans moves a planned item', async () => {
  const planned = [
    anItem('Dentist', `${TODAY} 14:00`),
    anItem('Book train', '2027-01-05'),
    anItem('Running', '2027-01-05 18:00', { planId: running.id }),
    anItem('Running', `${TODAY} 18:00`, { planId: running.id }),
  ];
  const lastProposal = () => currentPlan().proposals().at(-1)?.id ?? planned[0].id;
  const actions = fc.constantFrom(
    () => addProposal(lastProposal()),
    () => dismissProposal(lastProposal()),
    () => moveItem(currentPlan().proposals().at(-1)?.id ?? 'none', planned[3].start),
    () => suggestSlots(running),
    () => logSession(running),
    () => saveWeeklyPlan({ name: 'Long runs', sessionsPerWeek: 5, minutesPerSession: 90 }, running),
    () => deleteWeeklyPlan(running),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(actions), async (steps) => {
      await start({ plans: [running], items: [sync, ...planned] });
      for (const step of steps) await step();
      expect(planned.map(stored)).toMatchObject(planned.map((item) => ({ date: item.date, start: item.start })));
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('undo never takes a later edit with it, but outlasts a calendar’s bookkeeping', async () => {
  const run = anItem('Running', `${TODAY} 18:00`, { status: 'proposal', planId: running.id });
  await start({ plans: [running], items: [run] });
  await addProposal(run.id);
  await commit(() => [{ ...put('items', stored(run)), isBookkeeping: true }]);
  await takeUndo();
  expect(stored(run).status).toBe('proposal');

  await addProposal(run.id);
  await tickItem(run.id, true);
  await takeUndo();
  expect([stored(run).status, currentPlan().sessionsInWeekOf(TODAY).length]).toEqual(['done', 1]);
});

test('nothing of an erased plan comes back by undo', async () => {
  await start({ items: [sync] });
  await deleteItem(sync);
  await erasePlanHere();
  await takeUndo();
  expect(stored(sync)).toBeUndefined();
});

test('a ticked item takes its session along when it moves, and leaves it logged when it is deleted', async () => {
  const run = anItem('Running', `${TODAY} 08:00`, { planId: running.id });
  const lastWeek = anItem('Running', '2027-01-03 08:00');
  const counts = () => [lastWeek.date, TODAY].map((day) => currentPlan().sessionsInWeekOf(day).length);
  await start({ plans: [running], items: [run] });
  await tickItem(run.id, true);
  await scheduleItem(stored(run), lastWeek.start);
  expect(counts()).toEqual([1, 0]);
  await takeUndo();
  await deleteItem(run);
  expect(counts()).toEqual([0, 1]);
});
