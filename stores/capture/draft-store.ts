import { create } from 'zustand';
import {
  type Draft,
  draftSchema,
  EMPTY_DRAFT,
  joinParagraphs,
  type SuppliedReading,
  withPhotoReading,
  withRowEdit,
  withText,
} from '@/core/capture/draft';
import type { RowAnchor, RowChange } from '@/core/capture/row-edit';
import { savedValue } from '@/services/storage/saved-value';
import { forgetting, type Stop } from '../features';
import { dismissNotice, showNotice } from '../notice-store';
import { offerUndo } from '../undo-store';

const NOTICE_ID = 'draft-unsaved';
/** Android cannot read back a row much larger than this. */
const MAX_SAVED_CHARS = 500_000;

export const savedDraft = savedValue('draft', draftSchema);

/** What is in the capture box, with the user's changes to its preview. */
export const useDraftStore = create<Draft>(() => EMPTY_DRAFT);

export async function startDraft(): Promise<Stop> {
  useDraftStore.setState((await savedDraft.read()) ?? EMPTY_DRAFT);
  return forgetting(useDraftStore);
}

export function changeDraft(change: (draft: Draft) => Draft): void {
  useDraftStore.setState(change);
  const draft = useDraftStore.getState();
  if (draft.text.length > MAX_SAVED_CHARS) return;
  savedDraft.write(draft).then(
    () => dismissNotice(NOTICE_ID),
    () =>
      showNotice({
        id: NOTICE_ID,
        tone: 'warning',
        text: 'Your draft couldn’t be stored on this device. It stays in the box until you close Dayleaf.',
      }),
  );
}

export function setDraftText(text: string): void {
  changeDraft((draft) => withText(draft, text));
}

export function clearDraft(): void {
  const cleared = useDraftStore.getState();
  changeDraft(() => EMPTY_DRAFT);
  offerUndo({ message: 'Cleared the box', undo: async () => restoreDraft(cleared) });
}

/** Puts an earlier draft back, above anything newer in the box. */
export function restoreDraft(earlier: Draft): void {
  changeDraft((newer) => {
    if (!newer.text.trim() || newer.text === earlier.text) return earlier;
    const joined = withText(newer, joinParagraphs(earlier.text, newer.text));
    return {
      text: joined.text,
      source: earlier.source === 'photo' ? 'photo' : newer.source,
      edits: [...earlier.edits, ...joined.edits],
      supplied: newer.supplied ?? earlier.supplied,
    };
  });
}

export function editRow(anchor: RowAnchor, change: RowChange): void {
  changeDraft((draft) => withRowEdit(draft, anchor, change));
}

/** Shows a cloud's or a model's reading of the text in the box, in place of the local one. */
export function supplyReading(supplied: SuppliedReading): void {
  changeDraft((draft) => ({ ...draft, supplied }));
}

export function appendPhotoReading(supplied: SuppliedReading): void {
  changeDraft((draft) => withPhotoReading(draft, supplied));
}
