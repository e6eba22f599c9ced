export type StorageTrouble = 'damaged' | 'newer';

const listeners = new Set<(trouble: StorageTrouble) => void>();

/** Returns a function that stops listening. */
export function onStorageTrouble(listener: (trouble: StorageTrouble) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function reportTrouble(trouble: StorageTrouble): void {
  // Pieces open while a screen renders, when no state may be set.
  void Promise.resolve().then(() => listeners.forEach((listener) => listener(trouble)));
}
