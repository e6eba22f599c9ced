import { act, screen } from '@testing-library/react-native';
import CaptureScreen from '@/app/screens/capture-screen';
import { readText } from '@/core/reading/read-text';
import { runReader } from '@/services/reader/run-reader';
import { setDraftText, startDraft } from '@/stores/capture/draft-store';
import { useReadingStore } from '@/stores/capture/reader-store';
import { useNoticeStore } from '@/stores/notice-store';
import { startPlan } from '@/stores/plan/plan-store';
import { runOnly } from '@/test/support/features';
import { NOW, ZONE } from '@/test/support/records';
import { pass, showAsScreen } from './support/on-screen';

const listOf = (count, task) =>
  Array.from({ length: count }, (_, n) => `- ${task} ${n} on ${n + 1} March at 5pm`).join('\n');

/** On a slow phone, each step uses up a slice. */
function slowDown() {
  let now = NOW;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('two texts that are read a slice at a time, in turns, read as they do at once', async () => {
  const context = { now: NOW, zone: ZONE, locale: 'en-GB' };
  const texts = [
    listOf(9, 'Review paper'),
    'Hi Sam,\n\nThe play is on Friday at 6pm. Bring a cake, and pay by Tuesday.',
  ];
  const finished = jest.fn();
  slowDown();
  void Promise.all(texts.map((text) => runReader({ text, lines: [] }, context))).then(finished);
  await act(async () => undefined);
  expect(finished).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(finished).toHaveBeenCalledWith(texts.map((text) => readText(text, context)));
});

test('a key ends the reading of a long paste, and the next pause brings the preview', async () => {
  const text = `${listOf(12, 'Review paper')}\n- Buy stamp`;
  await runOnly(startPlan, startDraft);
  await showAsScreen(CaptureScreen);
  const readTexts = [];
  useReadingStore.subscribe(({ read }) => readTexts.push(read.text));
  slowDown();
  await act(async () => setDraftText(text));
  await act(async () => setDraftText(`${text}s`));
  await pass(1000);
  await pass(1000);
  expect(screen.getByRole('checkbox', { name: 'Include Buy stamps' })).toBeOnTheScreen();
  expect(readTexts).toEqual([`${text}s`]);
  expect(useNoticeStore.getState().notices).toEqual([]);
});
