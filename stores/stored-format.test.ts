import { put } from '@/core/model/change';
import { StoredLedger } from '@/services/sync/stored-ledger';
import formatOne from '@/test/fixtures/stored-format-1.json';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { runOnly } from '@/test/support/features';
import { NOW, TODAY, ZONE } from '@/test/support/records';
import { defaultTargetCalendarId } from './calendars/default-target';
import { useDraftStore } from './capture/draft-store';
import { currentAccount } from './cloud/account-store';
import { launch } from './launch';
import { useNoticeStore } from './notice-store';
import { allEntries, currentPlan } from './plan/plan-store';
import { save } from './plan/save';
import { useInboxStore } from './shares/inbox-store';

jest.mock('@/services/shares/watch');
jest.useFakeTimers({ now: NOW });

test('what a device stored under format 1 opens whole', async () => {
  installFaultyStorage(Object.entries(formatOne));
  await launch();

  const plan = currentPlan();
  const titlesOn = (day) => plan.itemsOn(day, ZONE).map(({ title }) => title);
  expect([...plan.daysWithItems('2027-01-01', ZONE)].flatMap(titlesOn)).toEqual([
    'Return the library books',
    'Piano',
    'Swimming lesson',
    'Book train',
    'Grandma’s birthday',
    'Team sync',
    'Dentist',
  ]);
  expect(plan.itemsOn('2027-01-12', ZONE)).toMatchObject([
    {
      start: Date.parse('2027-01-12T15:00Z'),
      durationMin: 60,
      reminderOffsetMin: 15,
      externalRefs: [{ calendarId: defaultTargetCalendarId() }],
    },
  ]);
  expect(plan.prepsOf(plan.itemsOn(TODAY, ZONE)[0].id)).toMatchObject([{ text: 'Pack goggles', done: true }]);
  expect([...plan.captures()].map(({ status }) => status)).toEqual(['succeeded', 'undone']);
  expect([plan.weeklyPlans()[0].name, plan.sessionsInWeekOf(TODAY).length, plan.settings.theme]).toEqual([
    'Running',
    1,
    'dark',
  ]);
  expect(useDraftStore.getState()).toMatchObject({
    text: 'Vet Wed 9am\nHaircut Sat 11am',
    edits: [{ included: false }],
  });
  expect(useInboxStore.getState().shares).toMatchObject([{ text: 'Team sync Monday 10am' }]);

  const ledger = new StoredLedger(currentAccount().uid);
  await ledger.open();
  expect([allEntries().length, ledger.markedKeys().length]).toEqual([15, 15]);
  expect(useNoticeStore.getState().notices).toEqual([]);
});

test('a kill at any write of the first launch and edit loses nothing of format 1', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const ids = () => allEntries().map(({ record }) => record.id);
  const outcomes = new Set();
  for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
    await runOnly();
    const disk = Object.assign(installFaultyStorage(Object.entries(formatOne)), { writesLeft: writes });
    await launch();
    const [dentist] = currentPlan().itemsOn('2027-01-12', ZONE);
    await save(() => [put('items', { ...dentist, place: 'Mill Lane' })]);
    await jest.advanceTimersByTimeAsync(3000);
    await runOnly();
    wasKilled = disk.writesLeft < 0;

    installFaultyStorage([...disk.rows]);
    await launch();
    const { place } = currentPlan().find('items', dentist.id);
    const sizes = [ids(), useDraftStore.getState().text, useInboxStore.getState().shares].map(({ length }) => length);
    outcomes.add([currentAccount().email, sizes, defaultTargetCalendarId() !== null, place].join());
  }
  expect([...outcomes]).toEqual(['parent@dayleaf.test,15,28,1,true,', 'parent@dayleaf.test,15,28,1,true,Mill Lane']);
});
