import { StoredLedger } from '@/services/sync/stored-ledger';
import formatOne from '@/test/fixtures/stored-format-1.json';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { NOW, TODAY, ZONE } from '@/test/support/records';
import { defaultTargetCalendarId } from './calendars/default-target';
import { useDraftStore } from './capture/draft-store';
import { currentAccount } from './cloud/account-store';
import { launch } from './launch';
import { useNoticeStore } from './notice-store';
import { allEntries, currentPlan } from './plan/plan-store';
import { useInboxStore } from './shares/inbox-store';

jest.mock('@/services/shares/watch');

test('what a device stored under format 1 opens whole', async () => {
  jest.useFakeTimers({ now: NOW });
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
