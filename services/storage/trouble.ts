import { createEmitter } from '../emitter';

export type StorageTrouble = 'damaged' | 'newer';

const troubles = createEmitter<StorageTrouble>();

export const onStorageTrouble = troubles.listen;

export function reportTrouble(trouble: StorageTrouble): void {
  // Pieces open while a screen renders, when no state may be set.
  void Promise.resolve().then(() => troubles.emit(trouble));
}
