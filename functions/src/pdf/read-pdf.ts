import { LIMITS } from '@/core/model/limits';
import type { ReadingContext } from '@/core/model/reading';
import { readPages } from '../photo/read-pages';
import type { PdfProblem, ReadResult } from '../photo/result';
import { withPdfPages } from './open-pdf';
import { textLayerOf } from './text-layer';

/** Reads a PDF's text layer. It never runs the OCR: a PDF that needs it is refused as `scanned`. */
export function readPdfText(
  bytes: Uint8Array,
  context: ReadingContext,
  signal?: AbortSignal,
): Promise<ReadResult<PdfProblem | 'scanned'>> {
  return withPdfPages(bytes, async (pages): Promise<ReadResult<PdfProblem | 'scanned'>> => {
    const layers = await Promise.all(pages.map(textLayerOf));
    signal?.throwIfAborted();
    if (layers.flat().length > 0) return readPages(layers, context);
    return { ok: false, problem: pages.length > LIMITS.pdfScannedPages ? 'tooManyScannedPages' : 'scanned' };
  });
}

/** Reads a PDF's scanned pages with the OCR. */
export function readScannedPdf(
  bytes: Uint8Array,
  context: ReadingContext,
  signal?: AbortSignal,
): Promise<ReadResult<PdfProblem | 'unreadable'>> {
  return withPdfPages(bytes, async (pages): Promise<ReadResult<PdfProblem | 'unreadable'>> => {
    if (pages.length > LIMITS.pdfScannedPages) return { ok: false, problem: 'tooManyScannedPages' };
    const { recognisePage } = await import('./scanned-page');
    const layers = await Promise.all(pages.map((page) => recognisePage(page, signal)));
    return layers.flat().length > 0 ? readPages(layers, context) : { ok: false, problem: 'unreadable' };
  });
}
