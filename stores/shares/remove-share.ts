import { EMPTY_DRAFT } from '@/core/capture/draft';
import type { Item } from '@/core/model/records';
import { countOf } from '@/core/model/text';
import type { WaitingShare } from '@/core/shares/share';
import { nounOf } from '@/core/shares/wording';
import { openTab } from '@/services/navigation';
import { keepFile, keptFile } from '@/services/shares/kept-files';
import { restoreDraft } from '../capture/draft-store';
import type { Edit } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { ignoringRepeats } from '../second-tap';
import { removeItem } from '@/core/series/edit-item';
import { offerUndo } from '../undo-store';
import { forgetShare, keepShare } from './inbox-store';

function dismissing(proposals: Item[]): Edit {
  return (plan) =>
    proposals.flatMap((item) => (plan.find('items', item.id)?.status === 'proposal' ? removeItem(plan, item.id) : []));
}

/** Takes a share out of the inbox, with undo. What was already added from it stays in the plan. */
export const removeShare = ignoringRepeats(async ({ share, proposals }: WaitingShare): Promise<void> => {
  if (proposals.length > 0) {
    await saveWithUndo(`Dismissed ${countOf(proposals.length, 'proposal')}`, dismissing(proposals));
    return;
  }
  const base64 = await keptFile(share.id).catch(() => undefined);
  await forgetShare(share);
  offerUndo({
    message: `Removed the shared ${nounOf(share)}`,
    async undo() {
      // If the file cannot be put back, reading the share says so.
      if (base64 !== undefined) await keepFile(share.id, base64).catch(() => undefined);
      await keepShare(share);
    },
  });
});

/** Hands a share's text to the capture box, where it can be corrected, in place of its proposals. */
export const moveToCapture = ignoringRepeats(async ({ share, proposals }: WaitingShare): Promise<void> => {
  if (!(await save(dismissing(proposals)))) return;
  // As a photo's, the text of a file or page stays on this device.
  restoreDraft({ ...EMPTY_DRAFT, text: share.text, source: share.kind === 'text' ? 'typed' : 'photo' });
  openTab('Capture');
  await forgetShare(share);
});
