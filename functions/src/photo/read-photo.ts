import type { Worker } from 'node:worker_threads';
import type { Page } from '@/core/model/page';
import { Unreadable } from '../shared/unreadable';
import { pageOf } from './layout/page-of';
import { decodePhoto } from './ocr/bitmap';
import { loadOcr, recognise } from './ocr/recognise';

/** Loads the OCR, and gives a function that reads a JPEG, PNG or WebP in memory. */
export async function startOcr(helper: Worker): Promise<(bytes: Uint8Array) => Promise<Page>> {
  const ocr = await loadOcr(helper);
  return async (bytes) => {
    const page = pageOf(await recognise(ocr, await decodePhoto(bytes)));
    if (page.lines.length === 0) throw new Unreadable('unreadable');
    return page;
  };
}
