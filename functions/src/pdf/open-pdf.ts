import { dirname, join } from 'node:path';
import type { PDFPageProxy } from 'pdfjs-dist';
import type { SourceFailure } from '@/core/cloud/parse';
import { LIMITS } from '@/core/model/limits';
import { Unreadable } from '../photo/unreadable';

/** pdfjs takes its fonts, character maps and image decoders as folder paths. */
const assets = (folder: string): string => join(dirname(require.resolve('pdfjs-dist/package.json')), folder, '/');

const PROBLEMS: Record<string, SourceFailure> = {
  PasswordException: 'pdf-locked',
  InvalidPDFException: 'pdf-damaged',
  UnknownErrorException: 'pdf-damaged',
};

/** It is an ES module, which the bundle can load only this way. */
const loadPdfjs = (): Promise<typeof import('pdfjs-dist')> => import('pdfjs-dist/legacy/build/pdf.mjs');

/** Lettering that was turned into outlines counts as a picture. */
const MIN_OUTLINES = 20;

export async function hasPicture(page: PDFPageProxy): Promise<boolean> {
  const [{ OPS }, { fnArray }] = await Promise.all([loadPdfjs(), page.getOperatorList()]);
  page.cleanup();
  const images = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];
  return (
    fnArray.some((step) => images.includes(step)) ||
    fnArray.filter((step) => step === OPS.constructPath).length >= MIN_OUTLINES
  );
}

/** Opens a PDF in memory for the length of `work`. */
export async function withPdfPages<Result>(
  bytes: Uint8Array,
  work: (pages: PDFPageProxy[]) => Promise<Result>,
): Promise<Result> {
  const { getDocument, VerbosityLevel } = await loadPdfjs();
  const task = getDocument({
    // A copy, because pdfjs empties the buffer that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    // Its warnings quote the document.
    verbosity: VerbosityLevel.ERRORS,
    maxImageSize: LIMITS.uploadPixels,
    standardFontDataUrl: assets('standard_fonts'),
    cMapUrl: assets('cmaps'),
    wasmUrl: assets('wasm'),
  });
  try {
    const pdf = await task.promise;
    if (pdf.numPages > LIMITS.pdfTextPages) throw new Unreadable('pdf-too-long');
    return await work(await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))));
  } catch (error) {
    const problem = error instanceof Error && PROBLEMS[error.name];
    throw problem ? new Unreadable(problem, error) : error;
  } finally {
    await task.destroy();
  }
}
