import { addingChanges } from '@/core/capture/capture-changes';
import { EMPTY_DRAFT } from '@/core/capture/draft';
import type { Preview } from '@/core/capture/preview';
import { countOf } from '@/core/model/text';
import { newId } from '@/services/ids';
import { openTab } from '@/services/navigation';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { readingContext } from '../clock-store';
import { currentDiary } from '../plan/diary';
import { acceptClashes } from '../plan/overlap-warning';
import { currentPlan } from '../plan/plan-store';
import { save } from '../plan/save';
import { ignoringRepeats } from '../second-tap';
import { offerUndo } from '../undo-store';
import { changeDraft, useDraftStore } from './draft-store';
import { loadReader, previewDraft } from './reader-store';
import { undoCapture } from './undo-capture';

/** Adds what the preview shows, all or nothing, and leads to Today. */
export const addCapture = ignoringRepeats(async (shown: Preview): Promise<void> => {
  const draft = useDraftStore.getState();
  const context = readingContext();
  // The preview may be a keystroke behind.
  const isCurrent = shown.draft.text === draft.text && shown.draft.edits === draft.edits;
  const preview = isCurrent ? shown : previewDraft(draft, await loadReader(), currentDiary(), context);
  const rows = preview.rows.filter((row) => row.isIncluded);
  if (rows.length === 0) return;
  if (!(await acceptClashes(rows.map((row) => ({ title: row.item.title, with: row.conflicts }))))) return;

  const captureId = newId();
  const circumstances = { captureId, zone: context.zone, targetCalendarId: defaultTargetCalendarId(), newId };
  if (!(await save((plan, now) => addingChanges(preview, plan, { ...circumstances, now })))) return;

  changeDraft((latest) => (latest.text === draft.text ? EMPTY_DRAFT : latest));
  offerUndo({
    message: `Added ${countOf(rows.length, 'item')}`,
    undo: () => undoCapture(captureId, preview.draft),
    freshItemIds: new Set(currentPlan().find('captures', captureId)?.itemIds),
  });
  openTab('Today');
});
