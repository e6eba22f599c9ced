import AsyncStorage from '@react-native-async-storage/async-storage';
import { logged } from '../log';

/** Filler that keeps room free for deleting, undoing, settling and signing out, whatever else is written. */
const RESERVE_KEY = 'dayleaf/reserve';
const RESERVE_CHARS = 64_000;
const TRIAL_KEY = 'dayleaf/room-trial';
/** Enough for the list of people, or Firebase's session. */
const SMALL_WRITE_CHARS = 4000;

export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor() {
    super('This device’s storage is full.');
  }
}

/** A browser names the error; SQLite and iOS say it only in words. */
function isOutOfRoom(error: unknown): boolean {
  const { name, message } = Object(error) as Partial<Error>;
  return /quota|full|space/i.test(`${name} ${message}`);
}

/** False where the write found no room. Any other failure rejects. */
export async function fits(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (isOutOfRoom(error)) return false;
    throw error;
  }
}

const fill = (key: string, chars: number): Promise<boolean> => fits(AsyncStorage.setItem(key, '.'.repeat(chars)));

const reserveChars = async (): Promise<number> => (await AsyncStorage.getItem(RESERVE_KEY))?.length ?? 0;

export const isReserveLow = async (): Promise<boolean> => (await reserveChars()) < RESERVE_CHARS / 2;

/** Grows the reserve as far as there is room. Resolves to whether it is whole. */
export async function keepReserve(): Promise<boolean> {
  let held = await reserveChars();
  if (held === RESERVE_CHARS || (await fill(RESERVE_KEY, RESERVE_CHARS))) return true;
  for (let tooMuch = RESERVE_CHARS; tooMuch - held > 1;) {
    const between = Math.floor((held + tooMuch) / 2);
    if (await fill(RESERVE_KEY, between)) held = between;
    else tooMuch = between;
  }
  return false;
}

const mendReserve = (): Promise<unknown> => keepReserve().catch(logged('keeping room in reserve'));

export async function usingReserve<T>(write: () => Promise<T>): Promise<T> {
  await AsyncStorage.removeItem(RESERVE_KEY);
  return write().finally(mendReserve);
}

/** Like `fits`, for a write that must leave the reserve whole, and `spareChars` besides. */
export async function fitsWithSpare(spareChars: number, write: () => Promise<void>): Promise<boolean> {
  if (spareChars === 0) return (await keepReserve()) && fits(write());
  return (await fill(RESERVE_KEY, RESERVE_CHARS + spareChars)) && fits(write()).finally(mendReserve);
}

/** For a small write that must not fail. It draws on the reserve only if it has to. */
export async function withRoom<T>(write: () => Promise<T>): Promise<T> {
  if (!(await fill(TRIAL_KEY, SMALL_WRITE_CHARS))) return usingReserve(write);
  await AsyncStorage.removeItem(TRIAL_KEY);
  return write();
}
