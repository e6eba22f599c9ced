import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { intOf } from '@/core/model/fields';
import { FORMAT_VERSION, KEY_PREFIX } from './keys';
import { onWriteByOtherTab } from './other-tabs';
import { isFromNewerVersion, parseJson } from './piece';
import { setAside } from './set-aside';
import { reportTrouble } from './trouble';

/** One small value that stays on this device, versioned and validated. Keep it under a megabyte. */
export interface SavedValue<T> {
  read(): Promise<T | undefined>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
  /** Returns a function that stops listening. */
  onWriteByOtherTab(listener: (value: T) => void): () => void;
}

export function savedValue<T>(name: string, schema: z.ZodMiniType<T>): SavedValue<T> {
  const key = KEY_PREFIX.value + name;
  const storedSchema = z.object({ version: intOf(1, FORMAT_VERSION), value: z.unknown() });
  const parse = (stored: string): T | undefined =>
    schema.safeParse(storedSchema.safeParse(parseJson(stored)).data?.value).data;
  let unreadable: string | undefined;

  async function clearTheWay(): Promise<void> {
    if (unreadable === undefined) return;
    if (isFromNewerVersion(unreadable)) throw new Error(`${name} was saved by a newer version of Dayleaf`);
    await setAside(key, unreadable);
    await AsyncStorage.removeItem(key);
    unreadable = undefined;
  }

  return {
    async read() {
      const stored = await AsyncStorage.getItem(key);
      const value = stored === null ? undefined : parse(stored);
      unreadable = stored !== null && value === undefined ? stored : undefined;
      if (unreadable !== undefined) reportTrouble(isFromNewerVersion(unreadable) ? 'newer' : 'damaged');
      // If this fails now, the next write tries again before it replaces anything.
      await clearTheWay().catch(() => undefined);
      return value;
    },
    async write(value) {
      await clearTheWay();
      await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
    },
    remove: () => AsyncStorage.removeItem(key),
    onWriteByOtherTab: (listener) =>
      onWriteByOtherTab((writtenKey, stored) => {
        const value = writtenKey === key ? parse(stored) : undefined;
        if (value !== undefined) listener(value);
      }),
  };
}
