export type StorageTrouble = 'damaged' | 'newer';

let listener: ((trouble: StorageTrouble) => void) | undefined;

export function onStorageTrouble(next: (trouble: StorageTrouble) => void): void {
  listener = next;
}

export function reportTrouble(trouble: StorageTrouble): void {
  // Pieces open while a screen renders, when no state may be set.
  void Promise.resolve().then(() => listener?.(trouble));
}
