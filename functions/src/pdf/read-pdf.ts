import type { PDFPageProxy } from 'pdfjs-dist';
import { LIMITS } from '@/core/model/limits';
import type { ReadingContext } from '@/core/model/reading';
import { type TextBox, textOf } from '../photo/layout/box';
import { readPages } from '../photo/read-pages';
import type { PdfProblem, ReadResult, Refusal } from '../photo/result';
import { hasPicture, withPdfPages } from './open-pdf';
import { textLayerOf } from './text-layer';

/** A scanner app stamps its name on a page in about this many characters. */
const MAX_STAMP_CHARS = 60;

interface Survey {
  ok: true;
  /** Each page's text layer, or nothing for a scanned page. */
  layers: (TextBox[] | undefined)[];
  /** Half or more of what it says is in pictures. */
  isScanned: boolean;
}

async function survey(
  pages: PDFPageProxy[],
  signal?: AbortSignal,
): Promise<Survey | Refusal<'captureChars' | 'tooManyScannedPages'>> {
  const layers: Survey['layers'] = [];
  let charsLeft: number = LIMITS.captureChars;
  for (const page of pages) {
    const layer = await textLayerOf(page, charsLeft, signal);
    if (!layer) return { ok: false, problem: 'captureChars' };
    charsLeft -= textOf(layer).length;
    layers.push(layer);
  }

  const isTyped = layers.map((layer = []) => textOf(layer).length > MAX_STAMP_CHARS);
  const enoughScans = Math.max(1, isTyped.filter(Boolean).length);
  let scans = 0;
  for (const [index, page] of pages.entries()) {
    signal?.throwIfAborted();
    if (isTyped[index] || !(await hasPicture(page))) continue;
    layers[index] = undefined;
    scans++;
    if (scans >= enoughScans && scans > LIMITS.pdfScannedPages) return { ok: false, problem: 'tooManyScannedPages' };
  }
  return { ok: true, layers, isScanned: scans >= enoughScans };
}

/** Reads a PDF's text layer. It never runs the OCR: a PDF that needs it is refused as `scanned`. */
export function readPdfText(
  bytes: Uint8Array,
  context: ReadingContext,
  signal?: AbortSignal,
): Promise<ReadResult<PdfProblem | 'scanned'>> {
  return withPdfPages(bytes, async (pages): Promise<ReadResult<PdfProblem | 'scanned'>> => {
    const found = await survey(pages, signal);
    if (!found.ok) return found;
    if (found.isScanned) return { ok: false, problem: 'scanned' };
    const remarks = found.layers.flatMap((layer, index) =>
      layer ? [] : `Page ${index + 1} is a picture, and was not read.`,
    );
    return readPages(
      found.layers.map((layer = []) => layer),
      context,
      remarks,
    );
  });
}

/** Reads a PDF's scanned pages with the OCR, and any others from their text layer. */
export function readScannedPdf(
  bytes: Uint8Array,
  context: ReadingContext,
  signal?: AbortSignal,
): Promise<ReadResult<PdfProblem | 'unreadable'>> {
  return withPdfPages(bytes, async (pages): Promise<ReadResult<PdfProblem | 'unreadable'>> => {
    const found = await survey(pages, signal);
    if (!found.ok) return found;
    if (found.layers.filter((layer) => !layer).length > LIMITS.pdfScannedPages)
      return { ok: false, problem: 'tooManyScannedPages' };
    const { recognisePage } = await import('./scanned-page');
    const layers = await Promise.all(pages.map((page, index) => found.layers[index] ?? recognisePage(page, signal)));
    if (layers.flat().length === 0) return { ok: false, problem: 'unreadable' };
    const remarks = layers.flatMap((layer, index) =>
      layer.length > 0 ? [] : `Nothing could be read on page ${index + 1}.`,
    );
    return readPages(layers, context, remarks);
  });
}
