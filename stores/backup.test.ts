import fc from 'fast-check';
import { put, remove } from '@/core/model/change';
import { idOnDay } from '@/core/model/occurrence-ids';
import { DEFAULT_SETTINGS } from '@/core/model/records';
import { asSeries, removeItem } from '@/core/series/edit-item';
import { storedRows } from '@/dev/sample-plan';
import { exportFile, pickFile } from '@/services/backup-files';
import { SEEDED } from '@/test/support/arbitraries';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, aPrep, aRecord, aSeries, entriesOf, NOW, TODAY, ZONE } from '@/test/support/records';
import { backUpToFile, restoreFromFile } from './backup';
import { useNoticeStore } from './notice-store';
import { allEntries, commit, currentPlan, openPlan } from './plan/plan-store';
import { save, saveSettings } from './plan/save';
import { tickItem } from './plan/ticks';
import { useQuestionStore } from './question-store';

jest.mock('@/services/backup-files', () => ({ exportFile: jest.fn(), pickFile: jest.fn() }));
jest.useFakeTimers({ now: NOW });

const dentist = anItem('Dentist "Zoë" 🦷', `${TODAY} 15:00`, { externalRefs: [{ calendarId: 'home', eventId: '7' }] });
const train = anItem('Book train', TODAY);
const form = aPrep(dentist, 'Bring the form');
const swim = aRecord({ name: 'Swim', sessionsPerWeek: 3, minutesPerSession: 30, createdAt: NOW });
const session = aRecord({ planId: swim.id, date: TODAY, minutes: 30, itemId: null });
const settings = { ...DEFAULT_SETTINGS, updatedAt: dentist.updatedAt, wakeStart: '06:00' };
const records = { items: [dentist, train], preps: [form], plans: [swim], sessions: [session], settings: [settings] };

let disk, asked, reply;
useQuestionStore.subscribe(({ questions: [question] }) => {
  if (!question) return;
  asked = question;
  question.settle(reply);
});

const said = () => useNoticeStore.getState().notices.at(-1)?.text;
const undated = (entries) => new Set(entries.map(({ record: { updatedAt, edits, ...record } }) => record));
const stored = () => undated(allEntries());

async function phoneWith(held = {}) {
  jest.clearAllMocks();
  disk = installFaultyStorage(storedRows(entriesOf(held)));
  await openPlan();
  disk.charsWritten = 0;
}

async function backupOf(held) {
  await phoneWith(held);
  await backUpToFile();
  return exportFile.mock.lastCall?.[1];
}

function restore(text, { answer = 'Restore', size = text.length } = {}) {
  [asked, reply] = [undefined, answer];
  pickFile.mockResolvedValue({ size, text: async () => text });
  return restoreFromFile();
}

test('an empty phone gets the whole plan back, for good, and a second restore has nothing to do', async () => {
  const file = await backupOf(records);
  await phoneWith();
  await restore(file);
  expect(said()).toBe('Backup restored. Added 2 items, 1 weekly plan and your settings.');
  await openPlan();
  expect(stored()).toEqual(undated(entriesOf(records)));

  await restore(file);
  expect([asked, said()]).toEqual([undefined, expect.stringMatching(/^Nothing to restore/)]);
});

test('what was deleted comes back with its prep and sessions, without its deleted calendar copy', async () => {
  const file = await backupOf(records);
  await commit((plan) => [...removeItem(plan, dentist.id), remove('plans', swim.id), remove('sessions', session.id)]);
  await restore(file);
  expect(said()).toBe('Backup restored. Brought back 1 item and 1 weekly plan that you deleted.');
  await openPlan();
  const plan = currentPlan();
  expect(plan.find('items', dentist.id)).toMatchObject({
    title: dentist.title,
    start: dentist.start,
    externalRefs: [],
  });
  expect([plan.prepsOf(dentist.id), plan.weeklyPlans(), plan.sessionsInWeekOf(TODAY)]).toMatchObject([
    [{ id: form.id }],
    [{ id: swim.id }],
    [{ id: session.id }],
  ]);
});

test('what was deleted can be left out', async () => {
  const file = await backupOf(records);
  await phoneWith({ items: [dentist] });
  await commit((plan) => removeItem(plan, dentist.id));
  await restore(file, { answer: 'Restore, but not what I deleted' });
  expect(asked.lines).toEqual(['Add 1 item, 1 weekly plan and your settings', 'Bring back 1 item that you deleted']);
  const plan = currentPlan();
  expect([plan.find('items', train.id), plan.find('items', dentist.id), plan.prepsOf(dentist.id)]).toEqual([
    train,
    undefined,
    [],
  ]);
});

test('later edits, removed prep and new items all stay, and an older copy is updated', async () => {
  const file = await backupOf(records);
  const fresh = anItem('Piano', TODAY);
  await phoneWith({ ...records, items: [dentist, fresh, { ...train, title: 'Train?', updatedAt: 1 }] });
  await commit(() => [put('items', { ...dentist, title: 'Hygienist' }), remove('preps', form.id)]);
  await restore(file);
  expect(said()).toBe('Backup restored. Updated 1 item. Kept 1 item as changed since the backup.');
  const titles = [dentist, train, fresh].map(({ id }) => currentPlan().find('items', id).title);
  expect([titles, currentPlan().prepsOf(dentist.id)]).toEqual([['Hygienist', 'Book train', 'Piano'], []]);
});

test('a file never gives cloud consent', async () => {
  const file = await backupOf({ settings: [{ ...settings, cloudConsent: true }] });
  await phoneWith();
  await restore(file);
  expect(currentPlan().settings).toMatchObject({ wakeStart: '06:00', cloudConsent: false });
});

test('a theme picked before a restore is kept, and so are the backup’s waking hours', async () => {
  const file = await backupOf(records);
  for (const pickTheme of [
    () => phoneWith().then(() => saveSettings({ theme: 'dark' })),
    () => phoneWith({ settings: [{ ...DEFAULT_SETTINGS, theme: 'dark', updatedAt: NOW }] }),
  ]) {
    await pickTheme();
    await restore(file);
    expect(currentPlan().settings).toMatchObject({ theme: 'dark', wakeStart: '06:00' });
  }
});

test('a later rename in the backup undoes no tick here', async () => {
  await phoneWith(records);
  jest.advanceTimersByTime(1000);
  await save(() => [put('items', { ...train, title: 'Book bus' })]);
  const file = await backupOf({ items: [currentPlan().find('items', train.id)] });
  jest.setSystemTime(NOW);
  await phoneWith(records);
  await tickItem(train.id, true);
  await restore(file);
  expect(currentPlan().find('items', train.id)).toMatchObject({ title: 'Book bus', status: 'done' });
});

test('a series and a waiting proposal are restored whole, also once deleted', async () => {
  const piano = aSeries('Piano', '2027-01-11 16:00', 'FREQ=WEEKLY');
  const proposal = anItem('Team sync', TODAY, { status: 'proposal' });
  const own = (day, status, changes = {}) => aRecord({ id: idOnDay(piano.id, day), status, changes });
  const occurrences = [own('2027-01-11', 'done', { title: 'Exam' }), own('2027-01-18', 'removed')];
  const preps = [aPrep(proposal, 'Slides'), aPrep(piano, 'Book'), aPrep(occurrences[0], 'Fee')];
  const file = await backupOf({ items: [piano, proposal], occurrences, preps });
  const whole = stored();
  await phoneWith();
  await restore(file);
  expect([stored(), said()]).toEqual([whole, 'Backup restored. Added 1 item and 1 proposal.']);
  await commit((plan) => [piano, proposal].flatMap(({ id }) => removeItem(plan, id)));
  await restore(file);
  expect(stored()).toEqual(whole);
});

test('a format 1 backup restores, and its later copy of an item erases no newer field', async () => {
  const { kind, span, repeat, place, notes, sourceSpans, uid, ...old } = dentist;
  const entries = entriesOf({ ...records, items: [{ ...old, title: 'Hygienist', updatedAt: NOW }] });
  const series = asSeries({ ...dentist, place: 'Mill Lane' }, 'FREQ=YEARLY', ZONE);
  await phoneWith({ items: [series] });
  await restore(JSON.stringify({ format: 'dayleaf-backup', version: 1, savedAt: NOW, entries }));
  expect(stored()).toEqual(undated(entriesOf({ ...records, items: [{ ...series, title: 'Hygienist' }] })));
});

test('an item’s pasted message is restored with it, and a backup holds no other text, and no deletion', async () => {
  const capture = (rawText, fromFile) =>
    aRecord({ rawText, fromFile, parser: 'cloud', status: 'succeeded', itemIds: [], receipt: '', createdAt: NOW });
  const captures = [capture('A mail', false), capture('A photo', true), capture('Undone', false)];
  const items = [
    { ...train, captureId: captures[0].id },
    { ...dentist, captureId: captures[1].id },
  ];
  const file = await backupOf({ items: [...items, aRecord({ deletedAt: NOW })], captures });
  const expected = entriesOf({ items, captures: [captures[0]] });
  expect(JSON.parse(file).entries).toEqual(expected);
  await phoneWith();
  await restore(file);
  expect([stored(), said()]).toEqual([undated(expected), 'Backup restored. Added 2 items.']);
});

test('an empty plan makes no file, and a failed export is shown', async () => {
  expect([await backupOf({}), said()]).toEqual([undefined, expect.stringMatching(/nothing to back up/)]);
  exportFile.mockRejectedValueOnce(new Error('disk full'));
  await backupOf(records);
  expect(said()).toMatch(/couldn’t be made/);
});

test('a backup saved again by an editor, indented and with a byte-order mark, still restores', async () => {
  const file = await backupOf(records);
  await phoneWith();
  await restore(`\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n')}`);
  expect(stored()).toEqual(undated(entriesOf(records)));
});

test.each([
  ['an empty file', () => '', /isn’t a Dayleaf backup/],
  ['another kind of file', () => '%PDF-1.7', /isn’t a Dayleaf backup/],
  ['other JSON', () => '[null]', /isn’t a Dayleaf backup/],
  ['one bad record', (file) => file.replace('"sessionsPerWeek":3', '"sessionsPerWeek":99'), /damaged/],
  ['a deletion', (file) => file.replace('"deletedAt":null', `"deletedAt":${NOW}`), /damaged/],
  ['a newer version', (file) => file.replace('"version":2', '"version":3'), /newer version/],
])('%s changes nothing, and its fault is named', async (_, spoil, fault) => {
  const file = await backupOf(records);
  await phoneWith();
  await restore(spoil(file));
  expect([disk.charsWritten, allEntries(), said()]).toEqual([0, [], expect.stringMatching(fault)]);
});

test('a file cut short anywhere changes nothing', async () => {
  const file = await backupOf(records);
  await phoneWith();
  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), async (length) => {
      await restore(file.slice(0, length));
      expect([allEntries(), said()]).toEqual([[], expect.stringMatching(/^Nothing was changed/)]);
    }),
    SEEDED,
  );
});

test('cancelling, a huge file and a full disk change nothing', async () => {
  const file = await backupOf(records);
  await phoneWith();
  await restore(file, { answer: 'Cancel' });
  expect(said()).toBeUndefined();
  await restore(file, { size: 50_000_001 });
  expect(said()).toMatch(/over 50 MB/);
  disk.isFull = true;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await restore(file);
  expect([allEntries(), said()]).toEqual([[], expect.stringMatching(/isn’t room/)]);
});
