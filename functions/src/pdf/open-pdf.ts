import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';
import { LIMITS } from '@/core/model/limits';
import type { Frame } from '@/core/model/page';
import { Unreadable } from '../shared/unreadable';

const NEEDS_PASSWORD = 4;
const MOST_RESULTS = 6;
const GRAIN = 10_000;

/** A document open in PDFium, which is built without scripting. Its memory goes when its process does. */
export interface Pdf {
  pdfium: WrappedPdfiumModule;
  sheetCount: number;
  withSheet<Result>(sheet: number, work: (page: number) => Result): Result;
  /** Gives `call` pointers to a row of numbers, and reads back what it left there. */
  results(type: 'i32' | 'float' | 'double', call: (at: (index: number) => number) => unknown): number[];
  /** Where a point of the page's own space is in its picture. */
  pointOn(page: number, x: number, y: number): Frame;
}

export async function openPdf(bytes: Uint8Array): Promise<Pdf> {
  const wasm = await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  pdfium.PDFiumExt_Init();
  const { malloc } = pdfium.pdfium.wasmExports;
  const [file, scratch] = [malloc(bytes.length), malloc(8 * MOST_RESULTS)];
  pdfium.pdfium.HEAPU8.set(bytes, file);

  const document = pdfium.FPDF_LoadMemDocument(file, bytes.length, '');
  if (!document) throw new Unreadable(pdfium.FPDF_GetLastError() === NEEDS_PASSWORD ? 'pdf-locked' : 'pdf-damaged');
  const sheetCount = pdfium.FPDF_GetPageCount(document);
  if (sheetCount > LIMITS.pdfTextPages) throw new Unreadable('pdf-too-long');
  const results: Pdf['results'] = (type, call) => {
    const at = (index: number): number => scratch + index * (type === 'double' ? 8 : 4);
    call(at);
    return Array.from({ length: MOST_RESULTS }, (_, index) => pdfium.pdfium.getValue(at(index), type));
  };
  return {
    pdfium,
    sheetCount,
    withSheet(sheet, work) {
      const page = pdfium.FPDF_LoadPage(document, sheet);
      if (!page) throw new Unreadable('pdf-damaged');
      const result = work(page);
      pdfium.FPDF_ClosePage(page);
      return result;
    },
    results,
    pointOn(page, x, y) {
      const [left = 0, top = 0] = results('i32', (at) =>
        pdfium.FPDF_PageToDevice(page, 0, 0, GRAIN, GRAIN, 0, x, y, at(0), at(1)),
      );
      return { left: left / GRAIN, top: top / GRAIN, width: 0, height: 0 };
    },
  };
}
