import fc from 'fast-check';
import { put } from '@/core/model/change';
import { toInstant } from '@/core/time/zone';
import { sampleEntries, storedRows } from '@/dev/sample-plan';
import { clocks, SEEDED, zonedDays } from '@/test/support/arbitraries';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { NOW, TODAY, ZONE } from '@/test/support/records';
import { useClockStore } from '../clock-store';
import { useNoticeStore } from '../notice-store';
import { allEntries, commit, startPlan } from '../plan/plan-store';
import { startUndo } from '../plan/save';
import { tickItem } from '../plan/ticks';
import { useQuestionStore } from '../question-store';
import { deleteItem } from '../schedule/editing';
import { moveToToday } from '../schedule/move-to-today';
import { pauseUndoDuring, takeUndo, useUndoStore } from '../undo-store';
import { addCapture } from './add-capture';
import { changeDraft, editRow, startDraft, setDraftText, useDraftStore } from './draft-store';
import { previewDraft } from './previews';

jest.useFakeTimers();

let disk;
let asked;
let reply;
useQuestionStore.subscribe(({ questions: [question] }) => {
  if (!question) return;
  asked.push(question.title);
  question.settle(reply ?? question.answers[0]);
});

async function start({ zone = ZONE, day = TODAY, now = NOW, stored = [] } = {}) {
  jest.clearAllTimers();
  jest.setSystemTime(now);
  useClockStore.setState({ zone, now, today: day, locale: 'en-GB' });
  disk = installFaultyStorage(storedRows(stored));
  [asked, reply] = [[], undefined];
  await runOnly(startPlan, startUndo, startDraft);
}

const shown = () => previewDraft(useDraftStore.getState());
const live = (...collections) =>
  allEntries()
    .filter(({ collection, record }) => collections.includes(collection) && record.deletedAt === null)
    .map(({ record }) => record);
const boxText = () => useDraftStore.getState().text;

async function add(text) {
  setDraftText(text);
  return addCapture(await shown());
}

beforeEach(() => start());

test('adding then undoing leaves the plan as it was and the text exactly as typed', async () => {
  const lines = fc
    .tuple(
      fc.constantFrom('Dentist', 'call Zoë 📞', '  Pay <b>rent</b>'),
      fc.constantFrom('today', 'tomorrow', 'Tue', 'Mar 14', ''),
      fc.option(clocks),
      fc.constantFrom('', ', bring the card'),
    )
    .map(([title, day, clock, prep]) => `${title} ${day} ${clock ?? ''}${prep}`);
  await fc.assert(
    fc.asyncProperty(
      zonedDays,
      clocks,
      fc.array(lines, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('\n', '\r\n', '; '),
      async ({ zone, day }, clock, typed, separator) => {
        await start({ zone, day, now: toInstant(day, clock, zone), stored: sampleEntries(5, day, zone) });
        const before = live('items', 'preps');
        setDraftText(typed.join(separator));
        const promised = (await shown()).rows.filter((row) => row.isIncluded);
        await addCapture(await shown());
        const added = live('items').filter((item) => item.captureId);
        expect(added.map(({ title, start }) => [title, start])).toEqual(
          promised.map(({ item, placing }) => [item.title, placing.start]),
        );
        await takeUndo();
        await runOnly(startPlan, startUndo, startDraft);
        expect(new Set(live('items', 'preps'))).toEqual(new Set(before));
        expect(boxText()).toBe(typed.join(separator));
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a timed item gets the default reminder and length, and a deadline rings that morning', async () => {
  await add('Dentist Tue 3pm; book train Fri');
  expect(live('items').map((item) => [item.title, item.reminderOffsetMin, item.durationMin])).toEqual([
    ['Dentist', 15, 60],
    ['Book train', 0, null],
  ]);
});

test('a double tap adds once', async () => {
  setDraftText('Dentist Tue 3pm');
  const preview = await shown();
  await Promise.all([addCapture(preview), addCapture(preview)]);
  await addCapture(preview);
  expect(live('items')).toHaveLength(1);
});

test('a failed write says so and keeps the text', async () => {
  disk.isFull = true;
  await add('Dentist Tue 3pm');
  expect(live('items', 'captures')).toEqual([]);
  expect(boxText()).toBe('Dentist Tue 3pm');
  expect(useNoticeStore.getState().notices.map(({ id }) => id)).toContain('save-failed');
});

test('going back from the overlap warning adds nothing', async () => {
  reply = 'Back';
  await add('Piano Tue 3pm; haircut Tue 3:30pm');
  expect([asked, live('items')]).toEqual([['Times overlap'], []]);
});

test('undo keeps a newer draft', async () => {
  await add('Dentist Tue 3pm');
  setDraftText('Buy milk');
  await takeUndo();
  expect(boxText()).toBe('Dentist Tue 3pm\n\nBuy milk');
});

test('undo above a newer draft keeps the preview’s edits', async () => {
  setDraftText('Dentist Tue 3pm');
  editRow((await shown()).rows[0].anchor, { patch: { title: 'Hygienist' } });
  await addCapture(await shown());
  setDraftText('Buy milk');
  await takeUndo();
  expect((await shown()).rows.map(({ item }) => item.title)).toEqual(['Hygienist', 'Buy milk']);
});

test('an undo that would overwrite a later edit, or refill an erased device, is withdrawn', async () => {
  await add('Book train Fri');
  await moveToToday(live('items')[0]);
  await tickItem(live('items')[0].id, true);
  expect(useUndoStore.getState().offer).toBeNull();
  await deleteItem(live('items')[0]);
  await erasePlanHere();
  expect(useUndoStore.getState().offer).toBeNull();
});

test('undo asks first after an edit, but not after the app’s own bookkeeping', async () => {
  await add('Dentist Tue 3pm');
  await commit(() => [
    {
      ...put('items', { ...live('items')[0], externalRefs: [{ calendarId: 'home', eventId: '1' }] }),
      isBookkeeping: true,
    },
  ]);
  await takeUndo();
  expect(asked).toEqual([]);

  await addCapture(await shown());
  await tickItem(live('items')[0].id, true);
  reply = 'Keep items';
  await takeUndo();
  expect([asked, live('items').length]).toEqual([['Undo and lose your changes?'], 1]);
});

test('undo stays for 30 seconds, which a system prompt does not use up', async () => {
  await add('Dentist Tue 3pm');
  await pauseUndoDuring(async () => jest.advanceTimersByTime(60_000));
  jest.advanceTimersByTime(29_999);
  expect(useUndoStore.getState().offer).not.toBeNull();
  jest.advanceTimersByTime(1);
  expect(useUndoStore.getState().offer).toBeNull();
});

test('a photo’s words are kept off its items, which sync', async () => {
  changeDraft((draft) => ({ ...draft, text: 'Dentist Tue 3pm', source: 'photo' }));
  await addCapture(await shown());
  expect(live('items', 'captures')).toMatchObject([{ source: 'photo', sourceText: null }, { fromFile: true }]);
});
