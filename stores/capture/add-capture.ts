import { bookingOf } from '@/core/capture/review/free-times';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import type { Instant } from '@/core/time/zone';
import { newId } from '@/services/ids';
import { ignoringRepeats } from '../second-tap';
import { offerUndo, type UndoOffer } from '../undo-store';
import { acceptPreview } from './accept-preview';
import { emptyDraft, useDraftStore } from './draft-store';
import { currentSurroundings, previewDraft } from './previews';
import { undoCapture } from './undo-capture';

/** Where the screen leads the user next. */
export interface Sequels {
  onAdded?: () => void;
  onUndone?: () => void;
}

/** Resolves to how to take it back, or to null if nothing was done. */
async function accept(preview: Preview, { onUndone }: Sequels): Promise<UndoOffer | null> {
  const captureId = newId();
  const accepted = await acceptPreview(preview, captureId);
  if (!accepted) return null;
  const { message, freshItemIds } = accepted;
  const undo = (): Promise<void> => undoCapture(captureId, { asAdded: accepted.preview.draft, onUndone });
  return { message, freshItemIds, undo };
}

/** Does what the preview shows, and empties the box. */
export const addCapture = ignoringRepeats(async (shown: Preview, sequels: Sequels = {}): Promise<void> => {
  const draft = useDraftStore.getState();
  // The preview may be a keystroke behind.
  const preview = shown.draft === draft ? shown : await previewDraft(draft);
  const changesIn = ({ rows }: Preview): string =>
    JSON.stringify(rows.flatMap(({ effect, isIncluded }) => (isIncluded && 'target' in effect ? effect : [])));
  const isChangeUnseen = changesIn(preview) !== changesIn(shown);
  const offer = !isChangeUnseen && (await accept(preview, sequels));
  if (!offer) return;
  // With no wait between them, these three are drawn as one.
  offerUndo(offer);
  if (useDraftStore.getState().text === draft.text) emptyDraft();
  sequels.onAdded?.();
});

/** Answers "Are you free…?" with a time. The text stays in the box, for the reply and any other rows. */
export const bookSlot = ignoringRepeats(
  async (shown: Preview, question: PreviewRow, start: Instant, sequels: Sequels = {}): Promise<void> => {
    const offer = await accept(bookingOf(shown, question, start, currentSurroundings()), sequels);
    if (offer) offerUndo(offer);
  },
);
