import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyOf } from '@/core/model/entry';
import { newId } from '../ids';
import { packPieces, SHELF_PIECE_CHARS, unpackPiece } from './piece';
import type { RecordIndex } from './record-index';
import { setAside } from './set-aside';

/**
 * Makes a shelf's stored pieces match the index. A piece is never rewritten in place: its successor gets a new key
 * before it is removed, so neither a kill nor another browser tab can lose a record.
 */
export async function settleShelf(
  index: RecordIndex,
  prefix: string,
  shelf: string,
  storedKeys: readonly string[],
): Promise<void> {
  const inPlace = new Set<string>();
  const replacedKeys: string[] = [];
  for (const [key, piece] of storedKeys.length > 0 ? await AsyncStorage.multiGet(storedKeys) : []) {
    if (piece === null) continue;
    const { entries, trouble } = unpackPiece(piece);
    if (trouble === 'newer') continue;
    if (trouble === 'damaged') await setAside(key, piece);
    const current = entries.filter((entry) => index.place(entry, shelf) && !inPlace.has(keyOf(entry)));
    const isWorthKeeping = !trouble && current.length === entries.length && piece.length > SHELF_PIECE_CHARS / 2;
    if (isWorthKeeping) for (const entry of entries) inPlace.add(keyOf(entry));
    else replacedKeys.push(key);
  }
  const toWrite = index.on(shelf).filter((entry) => !inPlace.has(keyOf(entry)));
  for (const piece of packPieces(toWrite, SHELF_PIECE_CHARS)) {
    await AsyncStorage.setItem(`${prefix}${shelf}/${newId()}`, piece);
  }
  if (replacedKeys.length > 0) await AsyncStorage.multiRemove(replacedKeys);
  index.unsettled.delete(shelf);
}
