import { type Entry, parseEntry } from '@/core/model/entry';
import { parseJson } from '@/core/model/parsing';
import { compactRecord } from '@/core/model/upgrade';
import { FORMAT_VERSION } from './keys';
import type { StorageTrouble } from './trouble';

// One entry a line, so that a piece cut short still gives up its whole lines.
const HEAD = `{"version":${FORMAT_VERSION},"entries":[\n`;
const SEPARATOR = ',\n';
const TAIL = '\n]}';

/** Small, because an edit rewrites the piece that held the record. */
export const SHELF_PIECE_CHARS = 10_000;

interface PieceContent {
  entries: Entry[];
  trouble: StorageTrouble | null;
}

const lineOf = ({ collection, record }: Entry): string =>
  JSON.stringify({ collection, record: compactRecord(collection, record) });

const pieceOf = (lines: string[]): string => HEAD + lines.join(SEPARATOR) + TAIL;

export const packPiece = (entries: readonly Entry[]): string => pieceOf(entries.map(lineOf));

/** An entry longer than `maxChars` gets a piece to itself. */
export function packPieces(entries: Iterable<Entry>, maxChars: number): string[] {
  const pieces: string[][] = [];
  let room = 0;
  for (const entry of entries) {
    const line = lineOf(entry);
    if (line.length > room) {
      pieces.push([]);
      room = maxChars;
    }
    pieces.at(-1)?.push(line);
    room -= line.length;
  }
  return pieces.map(pieceOf);
}

/** A check that costs nothing, for pieces that are not needed yet. */
export function looksWhole(piece: string): boolean {
  return /^\{"version":\d+,"entries":\[\n/.test(piece) && !isFromNewerVersion(piece) && piece.endsWith(TAIL);
}

const versionOf = (stored: string): number => Number(/^\{"version":(\d+),/.exec(stored)?.[1]);

export const isFromNewerVersion = (stored: string): boolean => versionOf(stored) > FORMAT_VERSION;
export const isFromOlderVersion = (stored: string): boolean => versionOf(stored) < FORMAT_VERSION;

export function unpackPiece(piece: string): PieceContent {
  if (isFromNewerVersion(piece)) return { entries: [], trouble: 'newer' };
  const listed = (parseJson(piece) as { entries?: unknown } | undefined)?.entries;
  const isWhole = Array.isArray(listed);
  const candidates: unknown[] = isWhole ? listed : piece.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  const entries = candidates.map(parseEntry).filter((entry) => entry !== null);
  return { entries, trouble: isWhole && entries.length === candidates.length ? null : 'damaged' };
}
