import * as z from 'zod/mini';
import { create } from 'zustand';
import {
  type Draft,
  EMPTY_DRAFT,
  joinDrafts,
  type SuppliedReading,
  withPage,
  withText,
} from '@/core/capture/draft/draft';
import { type RowAnchor, type RowChange, type RowChanges, withEdits } from '@/core/capture/draft/row-edit';
import { storedDraftSchema } from '@/core/capture/draft/stored-draft';
import type { Page } from '@/core/model/page';
import type { Reading, TextSpan } from '@/core/model/reading';
import { logError } from '@/services/log';
import { savedValue } from '@/services/storage/saved-value';
import { readingContext } from '../clock-store';
import { forgetting, inOrder, type Stop } from '../features';
import { dismissNotice, showNotice } from '../notice-store';
import { offerUndo } from '../undo-store';
import { useReadingStore } from './reader-store';

const NOTICE_ID = 'draft-unsaved';
/** Android cannot read back a row much larger than this. */
const MAX_SAVED_CHARS = 500_000;

export const savedDraft = savedValue(
  'draft',
  z.lazy(() => storedDraftSchema),
);

/** What is in the capture box, with the user's changes to its preview. */
export const useDraftStore = create<Draft>(() => EMPTY_DRAFT);

export async function startDraft(): Promise<Stop> {
  useDraftStore.setState((await savedDraft.read()) ?? EMPTY_DRAFT);
  return inOrder(forgetting(useDraftStore), forgetting(useReadingStore));
}

function reportUnsaved(error: unknown): void {
  logError('saving the draft', error);
  showNotice({
    id: NOTICE_ID,
    tone: 'warning',
    text: 'Your draft couldn’t be stored on this device. It stays in the box until you close Dayleaf.',
  });
}

export function changeDraft(change: (draft: Draft) => Draft): void {
  useDraftStore.setState(change);
  const draft = useDraftStore.getState();
  if (draft.text.length <= MAX_SAVED_CHARS) savedDraft.write(draft).then(() => dismissNotice(NOTICE_ID), reportUnsaved);
}

export function setDraftText(text: string): void {
  changeDraft((draft) => withText(draft, text, readingContext()));
}

export function setSpokenText(text: string): void {
  changeDraft((draft) => {
    const next = withText(draft, text, readingContext());
    return next.source === 'typed' ? { ...next, source: 'voice' } : next;
  });
}

export function emptyDraft(): void {
  changeDraft(() => EMPTY_DRAFT);
}

export function clearDraft(): void {
  const cleared = useDraftStore.getState();
  emptyDraft();
  offerUndo({ message: 'Cleared the box', undo: async () => restoreDraft(cleared) });
}

/** Puts an earlier draft back, above anything newer in the box. */
export function restoreDraft(earlier: Draft): void {
  changeDraft((newer) => joinDrafts(earlier, newer));
}

export function editRows(changes: RowChanges): void {
  changeDraft((draft) => ({ ...draft, edits: withEdits(draft.edits, changes) }));
}

export function editRow(anchor: RowAnchor, change: RowChange): void {
  editRows([[anchor, change]]);
}

/** Makes an item of some words. `time` is the day or time in them that it is for. */
export function makeItemOf(span: TextSpan, time: TextSpan | null = null): void {
  const pick = { span: { start: span.start, end: span.end }, time };
  const isOther = (other: unknown): boolean => JSON.stringify(other) !== JSON.stringify(pick);
  changeDraft((draft) => ({ ...draft, picks: [...draft.picks.filter(isOther), pick] }));
}

/** Shows a cloud's or a model's reading of the text in the box, in place of the local one. */
export function supplyReading(supplied: SuppliedReading): void {
  changeDraft((draft) => ({ ...draft, supplied }));
}

/** Adds a photo's page to the box, or replaces the one with its id. `reading` is a language model's. */
export function putPage(id: string, page: Page, reading: Reading | null = null): void {
  changeDraft((draft) => withPage(draft, id, page, reading, readingContext()));
}
