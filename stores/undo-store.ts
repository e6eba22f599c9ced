import { create } from 'zustand';

const UNDO_MS = 30_000;

export interface UndoOffer {
  message: string;
  undo: () => Promise<unknown>;
  /** Highlighted wherever they show, for as long as the offer stands. */
  freshItemIds?: ReadonlySet<string>;
  /** The records that it would put back. A later edit to one ends the offer, or Undo would take that edit with it. */
  recordIds?: ReadonlySet<string>;
}

export const useUndoStore = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;
let pauses = 0;

function restartExpiry(): void {
  clearTimeout(expiry);
  if (pauses === 0 && useUndoStore.getState().offer) expiry = setTimeout(withdrawUndo, UNDO_MS);
}

export function offerUndo(offer: UndoOffer): void {
  useUndoStore.setState({ offer });
  restartExpiry();
}

export function withdrawUndo(): void {
  useUndoStore.setState({ offer: null });
  restartExpiry();
}

export async function takeUndo(): Promise<void> {
  const { offer } = useUndoStore.getState();
  withdrawUndo();
  // One that couldn't be saved is still wanted.
  if (offer && (await offer.undo()) === false) offerUndo(offer);
}

/** For a system prompt that covers the app: the 30 seconds start again after it. */
export async function pauseUndoDuring<T>(interruption: () => Promise<T>): Promise<T> {
  pauses += 1;
  restartExpiry();
  try {
    return await interruption();
  } finally {
    pauses -= 1;
    restartExpiry();
  }
}
