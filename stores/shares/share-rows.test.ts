import { newShare } from '@/core/shares/share';
import { NOW } from '@/test/support/records';
import { takeUndo, useUndoStore } from '../undo-store';
import { useInboxStore } from './inbox-store';
import { closeShareRows } from './share-rows';

jest.useFakeTimers();

test('a share’s rows open again only once its Undo is saved, and until then Undo stays', async () => {
  const share = newShare({ id: 'letter', receivedAt: NOW, kind: 'text', openKeys: ['move'] });
  const state = () => [useInboxStore.getState().shares[0].openKeys, useUndoStore.getState().offer?.message];
  await closeShareRows(share, { message: 'Changed', undo: jest.fn(async () => true).mockResolvedValueOnce(false) });
  await takeUndo();
  expect(state()).toEqual([[], 'Changed']);
  await takeUndo();
  expect(state()).toEqual([['move'], undefined]);
});
