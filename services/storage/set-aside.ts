import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../ids';
import { FIRST_PROFILE, prefixesOf, profileOfKey } from './keys';

/** Keeps a copy of unreadable data under a key that nothing else writes. */
export function setAside(key: string, stored: string): Promise<void> {
  const { damaged } = prefixesOf(profileOfKey(key) ?? FIRST_PROFILE);
  return AsyncStorage.setItem(`${damaged}${newId()}/${key}`, stored);
}
