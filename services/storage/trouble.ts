import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../ids';
import { KEY_PREFIX } from './keys';

export type StorageTrouble = 'damaged' | 'newer';

let listener: ((trouble: StorageTrouble) => void) | undefined;

export function onStorageTrouble(next: (trouble: StorageTrouble) => void): void {
  listener = next;
}

export function reportTrouble(trouble: StorageTrouble): void {
  // Pieces open while a screen renders, when no state may be set.
  void Promise.resolve().then(() => listener?.(trouble));
}

/** Keeps a copy of unreadable data under a key that nothing else writes. */
export function setAside(key: string, stored: string): Promise<void> {
  return AsyncStorage.setItem(`${KEY_PREFIX.damaged}${newId()}/${key}`, stored);
}
