import { editedItemsOf, undoingChanges } from '@/core/capture/capture-changes';
import { type Draft, EMPTY_DRAFT } from '@/core/capture/draft';
import type { Capture } from '@/core/model/records';
import { openTab } from '@/services/navigation';
import { currentPlan } from '../plan/plan-store';
import { save } from '../plan/save';
import { ask } from '../question-store';
import { ignoringRepeats } from '../second-tap';
import { withdrawUndo } from '../undo-store';
import { restoreDraft } from './draft-store';

const MAX_TITLES = 8;

export function restoreText({ rawText, fromFile }: Capture): void {
  restoreDraft({ ...EMPTY_DRAFT, text: rawText, source: fromFile ? 'photo' : 'typed' });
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

/** `asAdded` brings back the preview's edits with the text. */
export const undoCapture = ignoringRepeats(async (captureId: string, asAdded?: Draft): Promise<void> => {
  const capture = currentPlan().find('captures', captureId);
  if (capture?.status !== 'succeeded' || !(await acceptLosingEdits(capture))) return;
  if (!(await save((plan) => undoingChanges(capture, plan)))) return;
  if (asAdded) restoreDraft(asAdded);
  else restoreText(capture);
  withdrawUndo();
  openTab('Capture');
});
