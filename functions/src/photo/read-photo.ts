import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { Page } from '@/core/model/page';
import { Unreadable } from '../shared/unreadable';
import { pageOf } from './layout/page-of';
import { decodePhoto } from './ocr/bitmap';
import { loadDetector, loadRecogniser } from './ocr/models';
import { linesOf } from './ocr/recognise';

/** Loads the OCR, and gives a function that reads a JPEG, PNG or WebP in memory. */
export async function startOcr(helper: Worker): Promise<(bytes: Uint8Array) => Promise<Page>> {
  const [detect, recognise] = await Promise.all([loadDetector(), loadRecogniser(), once(helper, 'message')]);
  return async (bytes) => {
    const page = pageOf(await linesOf({ detect, recognise, helper }, await decodePhoto(bytes)));
    if (page.lines.length === 0) throw new Unreadable('unreadable');
    return page;
  };
}
