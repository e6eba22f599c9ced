import type { ReadingContext } from '@/core/model/reading';
import { decodePhoto } from './ocr/bitmap';
import { recognise } from './ocr/recognise';
import { readPages } from './read-pages';
import type { PhotoProblem, ReadResult } from './result';

/** Reads a JPEG, PNG or WebP in memory. Rejects with the signal's reason once that is aborted. */
export async function readPhoto(
  bytes: Uint8Array,
  context: ReadingContext,
  signal?: AbortSignal,
): Promise<ReadResult<PhotoProblem>> {
  const photo = await decodePhoto(bytes);
  if (!photo.ok) return photo;
  const boxes = await recognise(photo.bitmap, signal);
  return boxes.length > 0 ? readPages([boxes], context) : { ok: false, problem: 'unreadable' };
}
