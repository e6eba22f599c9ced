import { editedItemsOf, undoingOf } from '@/core/capture/commit/undoing';
import type { Draft } from '@/core/capture/draft/draft';
import { draftOf } from '@/core/capture/receipt';
import type { Capture } from '@/core/model/records';
import { newId } from '@/services/ids';
import { showNotice } from '../notice-store';
import { currentPlan } from '../plan/plan-store';
import { save } from '../plan/save';
import { ask } from '../question-store';
import { ignoringRepeats } from '../second-tap';
import { withdrawUndo } from '../undo-store';
import { restoreDraft } from './draft-store';

const MAX_TITLES = 8;

/** The words again, as if written now. */
export function reuseText(capture: Capture): void {
  restoreDraft({ ...draftOf(capture), writtenAt: Date.now(), older: [], edits: [], supplied: null });
}

async function acceptLosingEdits(capture: Capture): Promise<boolean> {
  const edited = editedItemsOf(capture, currentPlan());
  if (edited.length === 0) return true;
  const answer = await ask({
    title: 'Undo and lose your changes?',
    message: `You changed ${edited.length === 1 ? 'this item' : `${edited.length} items`} after adding. Undo removes everything that the capture added.`,
    lines: edited.slice(0, MAX_TITLES).map(({ title }) => title),
    answers: ['Undo anyway', 'Keep items'],
    dangerous: 'Undo anyway',
  });
  return answer === 'Undo anyway';
}

interface Options {
  /** The whole draft, where its receipt may have had room for only a part. */
  asAdded?: Draft;
  onUndone?: () => void;
}

/** Reverses a capture, and puts its text and corrections back in the box. */
export const undoCapture = ignoringRepeats(async (id: string, { asAdded, onUndone }: Options = {}): Promise<void> => {
  const capture = currentPlan().find('captures', id);
  if (capture?.status !== 'succeeded' || !(await acceptLosingEdits(capture))) return;
  let kept: string[] = [];
  const isSaved = await save((plan) => {
    const { changes, keptTitles } = undoingOf(capture, plan, newId);
    kept = [...new Set(keptTitles)].slice(0, MAX_TITLES);
    return changes;
  });
  if (!isSaved) return;
  restoreDraft(asAdded ?? draftOf(capture));
  withdrawUndo();
  onUndone?.();
  if (kept.length > 0)
    showNotice({
      id: 'undo-kept',
      tone: 'info',
      text: `Changed again since, so left as it is now: ${kept.join(', ')}.`,
    });
});
