import { type RowChanges, withEdits } from '@/core/capture/draft/row-edit';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import { bookingOf } from '@/core/capture/review/free-times';
import type { Share } from '@/core/shares/share';
import type { Instant } from '@/core/time/zone';
import { acceptPreview } from '../capture/accept-preview';
import { currentSurroundings } from '../capture/previews';
import { undoOfferFor } from '../plan/save';
import { ignoringRepeats } from '../second-tap';
import { offerUndo, type UndoOffer } from '../undo-store';
import { keepShare, useInboxStore } from './inbox-store';

export function editShareRows(shareId: string, changes: RowChanges): void {
  const share = useInboxStore.getState().shares.find(({ id }) => id === shareId);
  if (share) void keepShare({ ...share, edits: withEdits(share.edits, changes) });
}

/** Marks a share's changes and questions as dealt with. Taking the offered Undo opens them again. */
export async function closeShareRows(share: Share, offer: UndoOffer | null = null): Promise<void> {
  if (offer) offerUndo({ ...offer, undo: async () => (await offer.undo()) !== false && void (await keepShare(share)) });
  await keepShare({ ...share, openKeys: [], edits: [] });
}

async function accept(preview: Preview, share: Share): Promise<UndoOffer | null> {
  const accepted = await acceptPreview(preview, share.id);
  if (!accepted) return null;
  const { message, freshItemIds, changes } = accepted;
  return { message, freshItemIds, ...undoOfferFor(changes) };
}

export const acceptShareRows = ignoringRepeats(async (share: Share, shown: Preview): Promise<void> => {
  const offer = await accept(shown, share);
  if (offer) await closeShareRows(share, offer);
});

export const bookSharedSlot = ignoringRepeats(
  async (share: Share, shown: Preview, question: PreviewRow, start: Instant): Promise<void> => {
    const offer = await accept(bookingOf(shown, question, start, currentSurroundings()), share);
    if (offer) offerUndo(offer);
  },
);
