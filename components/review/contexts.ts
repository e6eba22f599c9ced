import { createContext, use } from 'react';
import type { RowChange, RowChanges } from '@/core/capture/draft/row-edit';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import { editRows } from '@/stores/capture/draft-store';

export interface RowsOwner {
  /** A share's id, or null for the capture box. */
  scope: string | null;
  editRows: (changes: RowChanges) => void;
}

export const RowsOwnerContext = createContext<RowsOwner>({ scope: null, editRows });

/** For the few parts of a row that depend on the rest, so that the others need not be drawn again. */
export const PreviewContext = createContext<Preview | null>(null);

export function useWholePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('A row is outside its list');
  return preview;
}

export function useRowEditor({ anchor }: PreviewRow): (change: RowChange) => void {
  const owner = use(RowsOwnerContext);
  return (change) => owner.editRows([[anchor, change]]);
}
