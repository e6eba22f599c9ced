import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { intOf } from '@/core/model/fields';
import { parseJson } from '@/core/model/parsing';
import { logged } from '../log';
import { FORMAT_VERSION, keyOfValue } from './keys';
import { onWriteByOtherTab } from './other-tabs';
import { isFromNewerVersion } from './piece';
import { currentProfileId } from './profile';
import { setAside } from './set-aside';
import { reportTrouble } from './trouble';

/**
 * One small value that stays on this device, versioned and validated. Keep it under a megabyte. Each person has their
 * own: a call means that of whoever is in view as it is made, unless it names a profile.
 */
export interface SavedValue<T> {
  read(profileId?: string): Promise<T | undefined>;
  write(value: T, profileId?: string): Promise<void>;
  remove(profileId?: string): Promise<void>;
  /** Returns a function that stops listening. */
  onWriteByOtherTab(listener: (value: T) => void): () => void;
}

export function savedValue<T>(name: string, schema: z.ZodMiniType<T>): SavedValue<T> {
  return valueAt((profileId = currentProfileId()) => keyOfValue(name, profileId), schema);
}

export function valueAt<T>(keyOf: (profileId?: string) => string, schema: z.ZodMiniType<T>): SavedValue<T> {
  const storedSchema = z.object({ version: intOf(1, FORMAT_VERSION), value: z.unknown() });
  const parse = (stored: string): T | undefined =>
    schema.safeParse(storedSchema.safeParse(parseJson(stored)).data?.value).data;
  const unreadable = new Map<string, string>();

  async function clearTheWay(key: string): Promise<void> {
    const stored = unreadable.get(key);
    if (stored === undefined) return;
    if (isFromNewerVersion(stored)) throw new Error(`${key} was saved by a newer version of Dayleaf`);
    await setAside(key, stored);
    await AsyncStorage.removeItem(key);
    unreadable.delete(key);
  }

  return {
    async read(profileId) {
      const key = keyOf(profileId);
      const stored = await AsyncStorage.getItem(key);
      const value = stored === null ? undefined : parse(stored);
      unreadable.delete(key);
      if (stored === null || value !== undefined) return value;
      unreadable.set(key, stored);
      reportTrouble(isFromNewerVersion(stored) ? 'newer' : 'damaged');
      // If this fails now, the next write tries again before it replaces anything.
      await clearTheWay(key).catch(logged('setting a value aside'));
      return undefined;
    },
    async write(value, profileId) {
      const key = keyOf(profileId);
      await clearTheWay(key);
      await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
    },
    remove: (profileId) => AsyncStorage.removeItem(keyOf(profileId)),
    onWriteByOtherTab: (listener) =>
      onWriteByOtherTab((writtenKey, stored) => {
        const value = writtenKey === keyOf() ? parse(stored) : undefined;
        if (value !== undefined) listener(value);
      }),
  };
}
