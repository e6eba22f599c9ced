import type { PDFPageProxy } from 'pdfjs-dist';
import { LIMITS } from '@/core/model/limits';
import type { Page } from '@/core/model/page';
import { type TextBox, textOf } from '../photo/layout/box';
import { pageOf } from '../photo/layout/page-of';
import { Unreadable } from '../photo/unreadable';
import { hasPicture, withPdfPages } from './open-pdf';
import { textLayerOf } from './text-layer';

/** A scanner app stamps its name on a page in about this many characters. */
const MAX_STAMP_CHARS = 60;

interface Survey {
  /** Each page's text layer, or nothing for a scanned page. */
  layers: (TextBox[] | undefined)[];
  /** Half or more of what it says is in pictures. */
  isScanned: boolean;
}

async function survey(pages: PDFPageProxy[], signal?: AbortSignal): Promise<Survey> {
  const layers: Survey['layers'] = [];
  let charsLeft: number = LIMITS.captureChars;
  for (const page of pages) {
    const layer = await textLayerOf(page, charsLeft, signal);
    if (!layer) throw new Unreadable('text-too-long');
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
    if (scans >= enoughScans && scans > LIMITS.pdfScannedPages) throw new Unreadable('scan-too-long');
  }
  return { layers, isScanned: scans >= enoughScans };
}

/** Reads a PDF's text layer. Null for a PDF that needs the OCR. */
export function readPdfText(bytes: Uint8Array, signal?: AbortSignal): Promise<Page | null> {
  return withPdfPages(bytes, async (pages) => {
    const { layers, isScanned } = await survey(pages, signal);
    if (isScanned) return null;
    const { text, lines } = pageOf(layers.map((layer = []) => layer));
    const remarks = layers.flatMap((layer, index) =>
      layer ? [] : `Page ${index + 1} is a picture, and was not read.`,
    );
    return { text: [text, ...remarks].join('\n\n'), lines };
  });
}

/** Reads a PDF's scanned pages with the OCR, and any others from their text layer. */
export function readScannedPdf(bytes: Uint8Array, signal?: AbortSignal): Promise<Page> {
  return withPdfPages(bytes, async (pages) => {
    const { layers } = await survey(pages, signal);
    if (layers.filter((layer) => !layer).length > LIMITS.pdfScannedPages) throw new Unreadable('scan-too-long');
    const { recognisePage } = await import('./scanned-page');
    const sheets = await Promise.all(pages.map((page, index) => layers[index] ?? recognisePage(page, signal)));
    if (sheets.flat().length === 0) throw new Unreadable('unreadable');
    return pageOf(sheets);
  });
}
