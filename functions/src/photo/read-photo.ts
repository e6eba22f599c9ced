import type { Page } from '@/core/model/page';
import { pageOf } from './layout/page-of';
import { decodePhoto } from './ocr/bitmap';
import { recognise } from './ocr/recognise';
import { Unreadable } from './unreadable';

/** Reads a JPEG, PNG or WebP in memory. */
export async function readPhoto(bytes: Uint8Array, signal?: AbortSignal): Promise<Page> {
  const boxes = await recognise(await decodePhoto(bytes), signal);
  if (boxes.length === 0) throw new Unreadable('unreadable');
  return pageOf([boxes]);
}
