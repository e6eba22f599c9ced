import { erasePlanHere } from '@/test/support/features';
import { anItem, entriesOf, TODAY } from '@/test/support/records';
import { useFirstOpenStore } from './first-open-store';
import { launch } from './launch';
import { showNotice, useNoticeStore } from './notice-store';
import { mergeEntries } from './plan/plan-store';

jest.mock('@/services/shares/watch');
jest.useFakeTimers();
beforeAll(launch);

test('a plan that arrives from another device ends the first open', async () => {
  expect(useFirstOpenStore.getState().isFirstOpen).toBe(true);
  await mergeEntries(entriesOf({ items: [anItem('Book train', TODAY)] }));
  expect(useFirstOpenStore.getState().isFirstOpen).toBe(false);
});

test('erasing the plan takes the notices that name its items', async () => {
  showNotice({ id: 'copy', tone: 'info', text: '“Book train” was deleted from Work.' });
  await erasePlanHere();
  expect(useNoticeStore.getState().notices).toEqual([]);
});
