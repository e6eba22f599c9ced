import AsyncStorage from '@react-native-async-storage/async-storage';

/** Backs the AsyncStorage mock with rows that a test can read, damage, fill up or cut off between any two writes. */
export function installFaultyStorage(initialRows = []) {
  const disk = { rows: new Map(initialRows), writesLeft: Infinity, isFull: false, charsWritten: 0, quota: Infinity };
  const sizeOf = (key, value) => (value === undefined ? 0 : key.length + value.length);
  disk.used = () => {
    let sum = 0;
    disk.rows.forEach((value, key) => (sum += sizeOf(key, value)));
    return sum;
  };
  /** As a browser counts. */
  const isOverQuota = (key, value) =>
    disk.quota < Infinity && disk.used() - sizeOf(key, disk.rows.get(key)) + sizeOf(key, value) > disk.quota;
  const spendWrite = () => {
    if (disk.writesLeft-- <= 0) throw new Error('killed');
  };
  AsyncStorage.getAllKeys.mockImplementation(async () => [...disk.rows.keys()]);
  AsyncStorage.multiGet.mockImplementation(async (keys) => keys.map((key) => [key, disk.rows.get(key) ?? null]));
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    for (const [key, value] of rows) {
      if (disk.isFull || isOverQuota(key, value)) throw new Error('database or disk is full');
      spendWrite();
      disk.rows.set(key, value);
      disk.charsWritten += value.length;
    }
  });
  AsyncStorage.multiRemove.mockImplementation(async (keys) => {
    for (const key of keys) {
      spendWrite();
      disk.rows.delete(key);
    }
  });
  return disk;
}
