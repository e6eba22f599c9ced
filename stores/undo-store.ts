import { create } from 'zustand';

const UNDO_MS = 30_000;

export interface UndoOffer {
  message: string;
  /** Resolves to false if it couldn't be saved. */
  undo: () => Promise<unknown>;
  /** Highlighted wherever they show, for as long as the offer stands. */
  freshItemIds?: ReadonlySet<string>;
  /** The records that it would put back. A later edit to one ends the offer, or Undo would take that edit with it. */
  recordIds?: ReadonlySet<string>;
}

interface UndoState {
  offer: UndoOffer | null;
  expiry?: ReturnType<typeof setTimeout>;
  pauses: number;
}

export const useUndoStore = create<UndoState>(() => ({ offer: null, pauses: 0 }));

/** Each change starts the 30 seconds afresh. */
function update(change: Partial<UndoState>): void {
  const { offer, pauses, expiry } = { ...useUndoStore.getState(), ...change };
  clearTimeout(expiry);
  useUndoStore.setState({
    offer,
    pauses,
    expiry: offer && pauses === 0 ? setTimeout(withdrawUndo, UNDO_MS) : undefined,
  });
}

export function offerUndo(offer: UndoOffer): void {
  update({ offer });
}

export function withdrawUndo(): void {
  update({ offer: null });
}

export async function takeUndo(): Promise<void> {
  const { offer } = useUndoStore.getState();
  withdrawUndo();
  // One that couldn't be saved is still wanted.
  if (offer && (await offer.undo()) === false) offerUndo(offer);
}

/** For a system prompt that covers the app: the 30 seconds start again after it. */
export async function pauseUndoDuring<T>(interruption: () => Promise<T>): Promise<T> {
  update({ pauses: useUndoStore.getState().pauses + 1 });
  try {
    return await interruption();
  } finally {
    update({ pauses: useUndoStore.getState().pauses - 1 });
  }
}
