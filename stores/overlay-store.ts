import { create } from 'zustand';

interface OverlayTurn {
  id: string;
  /** The overlay that it was opened from, if any. */
  parentId: string | null;
}

/** Of those with one parent, the first shows and the others wait. */
export const useOverlayStore = create<{ queue: OverlayTurn[] }>(() => ({ queue: [] }));

/** Returns the function that gives the turn up. */
export function queueOverlay(turn: OverlayTurn): () => void {
  useOverlayStore.setState(({ queue }) => ({ queue: [...queue, turn] }));
  return () => useOverlayStore.setState(({ queue }) => ({ queue: queue.filter((other) => other !== turn) }));
}
