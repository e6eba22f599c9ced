import { setStringAsync } from 'expo-clipboard';
import { CalendarError } from '@/core/calendars/failures';
import { put } from '@/core/model/change';
import { itemSchema } from '@/core/model/records';
import { logError, readLog } from '@/services/log';
import { installFaultyStorage } from '@/test/support/faulty-storage';
import { anItem, NOW, TODAY } from '@/test/support/records';
import { copyErrorLog } from './error-log';
import { useNoticeStore } from './notice-store';
import { openPlan } from './plan/plan-store';
import { save } from './plan/save';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.useFakeTimers({ now: NOW });
beforeEach(() => void installFaultyStorage());

const notice = () => useNoticeStore.getState().notices.at(-1).text;

async function entries() {
  await jest.advanceTimersByTimeAsync(0);
  return (await readLog()).map((line) => line.replace(/^\S+ /, ''));
}

test('the log holds none of the user’s words, whatever is thrown', async () => {
  const item = anItem('Oncologist', TODAY);
  await openPlan();
  await save(() => [put('items', { ...item, link: 'Oncologist' })]);
  await save(() => JSON.parse('Oncologist'));
  await save(() => itemSchema.parse({ ...item, kind: 'Oncologist' }));
  const quoting = Object.assign(new Error('Oncologist'), { code: 'Oncologist.pdf', reason: 'the Oncologist' });
  for (const thrown of [quoting, 'Oncologist', item, { name: 'Oncologist', code: 'Oncologist' }, null])
    logError('opening a file', thrown);
  expect(await entries()).toEqual([
    'saving an edit: TypeError',
    'saving an edit: SyntaxError',
    'saving an edit: $ZodError',
    'opening a file: Error',
    'opening a file: unknown',
  ]);
});

test('an error that keeps coming pushes out no other', async () => {
  logError('saving the draft', new RangeError());
  for (let round = 0; round < 60; round++) logError('syncing a calendar', new CalendarError('offline'));
  expect(await entries()).toEqual(['saving the draft: RangeError', 'syncing a calendar: Error offline']);
});

test('the log is copied under the app’s version, unless it is empty or the clipboard refuses', async () => {
  await copyErrorLog();
  expect([notice(), setStringAsync.mock.calls]).toEqual(['No errors have been logged on this device.', []]);

  logError('saving the draft', new RangeError());
  await entries();
  await copyErrorLog();
  expect(setStringAsync).toHaveBeenCalledWith(
    'Dayleaf 1.2.3, ios\n2027-01-07T10:00:00.000Z saving the draft: RangeError',
  );
  expect(notice()).toMatch(/^Copied/);

  setStringAsync.mockResolvedValueOnce(false);
  await copyErrorLog();
  expect(notice()).toMatch(/couldn’t be copied/);
});
