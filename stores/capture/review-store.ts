import { create } from 'zustand';

export type RowPart = 'title' | 'when' | 'target';

interface ReviewState {
  /** The row that is being corrected. `scope` is a share's id, or null for the capture box. */
  open: { scope: string | null; key: string; part: RowPart } | null;
  showsMessage: boolean;
}

export const useReviewStore = create<ReviewState>(() => ({ open: null, showsMessage: false }));

export function openRow(key: string, part: RowPart = 'title', scope: string | null = null): void {
  useReviewStore.setState({ open: { scope, key, part }, showsMessage: false });
}

/** Back to the plain list of rows. */
export function showRows(): void {
  useReviewStore.setState({ open: null, showsMessage: false });
}

export function showMessage(): void {
  useReviewStore.setState({ showsMessage: true });
}
