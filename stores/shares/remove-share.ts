import type { Item } from '@/core/model/records';
import { countOf } from '@/core/model/text';
import { removeItem } from '@/core/series/edit-item';
import { nounOf } from '@/core/shares/describe-share';
import { draftOfShare, type WaitingShare } from '@/core/shares/share';
import { shareAsDraft } from '@/core/shares/to-capture';
import { logged } from '@/services/log';
import { keepFile, keptFile } from '@/services/shares/kept-files';
import { restoreDraft } from '../capture/draft-store';
import { currentSurroundings } from '../capture/previews';
import { readOnDevice } from '../capture/reader-store';
import type { Edit } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { ignoringRepeats } from '../second-tap';
import { offerUndo, useUndoStore } from '../undo-store';
import { forgetShare, keepShare } from './inbox-store';
import { closeShareRows } from './share-rows';

function dismissing(proposals: Item[]): Edit {
  return (plan) =>
    proposals.flatMap((item) => (plan.find('items', item.id)?.status === 'proposal' ? removeItem(plan, item.id) : []));
}

/** Takes a share out of the inbox, with undo. What was already added from it stays in the plan. */
export const removeShare = ignoringRepeats(async ({ share, proposals }: WaitingShare): Promise<void> => {
  if (proposals.length > 0) {
    const isSaved = await saveWithUndo(`Dismissed ${countOf(proposals.length, 'proposal')}`, dismissing(proposals));
    if (isSaved && share.openKeys?.length) await closeShareRows(share, useUndoStore.getState().offer);
    return;
  }
  const base64 = await keptFile(share.id).catch(logged('reading a kept file'));
  await forgetShare(share);
  offerUndo({
    message: `Removed the shared ${nounOf(share)}`,
    async undo() {
      // If the file cannot be put back, reading the share says so.
      if (base64 !== undefined) await keepFile(share.id, base64).catch(logged('keeping a file'));
      await keepShare(share);
    },
  });
});

/** Hands a share's text to the capture box, with every edit made so far, in place of its proposals. */
export const moveToCapture = ignoringRepeats(async (waiting: WaitingShare, onMoved: () => void): Promise<void> => {
  const read = await readOnDevice(draftOfShare(waiting.share));
  const { draft, replaced } = shareAsDraft(waiting, read, currentSurroundings());
  if (!(await save(dismissing(replaced)))) return;
  restoreDraft(draft);
  onMoved();
  await forgetShare(waiting.share);
});
