import { readBackup } from '@/core/backup/backup-file';
import { parseEntry, splitKey } from '@/core/model/entry';
import { daysThrough } from '@/core/time/day';
import { toWallTime } from '@/core/time/zone';
import { StoredLedger } from '@/services/sync/stored-ledger';
import sample from '@/test/fixtures/stored-format-2.json';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { runOnly } from '@/test/support/features';
import { NOW, TODAY, ZONE } from '@/test/support/records';
import { defaultTargetCalendarId } from './calendars/default-target';
import { useDraftStore } from './capture/draft-store';
import { undoCapture } from './capture/undo-capture';
import { currentAccount } from './cloud/account-store';
import { launch } from './launch';
import { useNoticeStore } from './notice-store';
import { currentPlan, mergeEntries } from './plan/plan-store';
import { useInboxStore } from './shares/inbox-store';

jest.mock('@/services/shares/watch');
jest.useFakeTimers({ now: NOW });

async function launchWith(rows) {
  await runOnly();
  installFaultyStorage(Object.entries(rows));
  await launch();
}

function linesOn(day) {
  const plan = currentPlan();
  return plan.itemsOn(day, ZONE).map(({ id, title, start, kind, status, place }) => {
    const prep = plan.prepsOf(id).map(({ text, done }) => (done ? `${text} ✓` : text));
    const words = [day.slice(5), start && toWallTime(start, ZONE).clock, title, status, kind, place, ...prep];
    return words.filter(Boolean).join(', ');
  });
}

const documents = Object.entries(sample.firestore).map(([path, { syncedAt, baseAt, ...record }]) => ({
  collection: splitKey(path)[0],
  record,
}));

test.each([
  ['a device', () => launchWith(sample.device)],
  ['a backup', () => launchWith({}).then(() => mergeEntries(readBackup(JSON.stringify(sample.backup)).entries))],
  ['Firestore', () => launchWith({}).then(() => mergeEntries(documents.map(parseEntry)))],
])('the plan that %s held under format 2 opens whole', async (_, open) => {
  await open();
  expect([...daysThrough(TODAY, '2027-02-04'), '2027-03-02', '2027-03-03'].flatMap(linesOn)).toEqual([
    '01-07, 16:30, Swimming, planned, event, Bring goggles ✓',
    '01-08, 10:00, Team sync, proposal, event',
    '01-11, Pay the water bill, planned, task',
    '01-13, 16:00, Dentist, planned, event, Oak Clinic',
    '01-21, 16:30, Swimming, planned, event, Bring goggles',
    '01-28, 17:30, Swimming, planned, event, Bring goggles',
    '02-04, 17:30, Swimming, planned, event, Bring goggles',
    '03-02, Conference, planned, event',
    '03-03, Conference, planned, event',
  ]);
  const plan = currentPlan();
  expect([plan.weeklyPlans()[0].name, plan.sessionsInWeekOf(TODAY).length, plan.settings.theme]).toEqual([
    'Running',
    1,
    'dark',
  ]);
});

test('a device of format 2 keeps its account, calendar, draft, shares and ledger, and can undo a capture', async () => {
  await launchWith(sample.device);
  expect(currentAccount().email).toBe('parent@dayleaf.test');
  expect(currentPlan().itemsOn('2027-01-13', ZONE)).toMatchObject([
    { externalRefs: [{ calendarId: defaultTargetCalendarId() }] },
  ]);
  expect(useDraftStore.getState()).toMatchObject({
    text: 'Vet Wed 9am\nHaircut Sat 11am',
    edits: [{ included: false }],
  });
  expect(useInboxStore.getState().shares).toMatchObject([{ text: 'Team sync Friday 10am' }]);
  const ledger = new StoredLedger(currentAccount().uid);
  await ledger.open();
  expect(ledger.markedKeys().sort()).toEqual(Object.keys(sample.firestore).sort());
  expect(useNoticeStore.getState().notices).toEqual([]);

  await undoCapture([...currentPlan().captures()].find(({ rawText }) => rawText.startsWith('Dentist moved')).id);
  expect(linesOn('2027-01-12')).toEqual(['01-12, 15:00, Dentist, planned, event, Oak Clinic']);
});
