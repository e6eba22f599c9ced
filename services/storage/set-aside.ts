import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../ids';
import { KEY_PREFIX } from './keys';

/** Keeps a copy of unreadable data under a key that nothing else writes. */
export function setAside(key: string, stored: string): Promise<void> {
  return AsyncStorage.setItem(`${KEY_PREFIX.damaged}${newId()}/${key}`, stored);
}
