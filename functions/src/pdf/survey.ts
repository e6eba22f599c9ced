import { LIMITS } from '@/core/model/limits';
import type { Page } from '@/core/model/page';
import { type TextBox, textOf } from '../photo/layout/box';
import { pageOf } from '../photo/layout/page-of';
import { WORD_RARITY } from '../photo/ocr/english';
import { Unreadable } from '../shared/unreadable';
import { openPdf, type Pdf } from './open-pdf';
import { DECODED_PIXELS, type PictureKind, pictureOn } from './pictures';
import { textLayerOf } from './text-layer';

const INVISIBLE = 3;

/** Names and all, more of a page's words than this are in the dictionary. */
const SPELT_SHARE = 0.8;

export interface PdfSheet {
  /** What it says as text. */
  page: Page;
  /** It may say more in a picture, which only the OCR can read. */
  picture: PictureKind;
}

/** Its font does not say which letters it draws. */
function isGarbled(boxes: TextBox[]): boolean {
  const words = textOf(boxes)
    .split(/[\s/–—-]+/)
    .filter(({ length }) => length > 1);
  const plain = words.filter((word) =>
    /^\W?(?:\p{Lu}?[\p{Ll}'’]+|[\p{Lu}.'’]+|\d[\d:.,]*[a-zA-Z]{0,2})\W{0,3}$/u.test(word),
  );
  return words.length > 10 && plain.length < 0.6 * words.length;
}

/** A scanner hides its own reading of the page behind the picture, and that may be a poor one. */
function isMisread({ pdfium }: Pdf, page: number, boxes: TextBox[]): boolean {
  const words =
    textOf(boxes)
      .toLowerCase()
      .match(/\p{L}{4,}/gu) ?? [];
  if (words.filter((word) => WORD_RARITY.has(word)).length >= SPELT_SHARE * words.length) return false;
  const layer = pdfium.FPDFText_LoadPage(page);
  const middle = pdfium.FPDFText_GetTextObject(layer, Math.floor(pdfium.FPDFText_CountChars(layer) / 2));
  const last = pdfium.FPDFText_GetTextObject(layer, pdfium.FPDFText_CountChars(layer) - 1);
  pdfium.FPDFText_ClosePage(layer);
  return pdfium.FPDFTextObj_GetTextRenderMode(middle || last) === INVISIBLE;
}

export async function surveyPdf(bytes: Uint8Array): Promise<PdfSheet[]> {
  const pdf = await openPdf(bytes);
  let charsLeft: number = LIMITS.captureChars;
  const budget = { pixels: DECODED_PIXELS };
  const survey = (page: number): PdfSheet => {
    const boxes = textLayerOf(pdf, page, 3 * LIMITS.captureChars);
    charsLeft -= textOf(boxes).length;
    if (charsLeft < 0) throw new Unreadable('text-too-long');
    if (isGarbled(boxes) || isMisread(pdf, page, boxes)) return { page: pageOf([]), picture: 'scan' };
    const typed = boxes.map(({ frame }) => frame);
    return { page: pageOf(boxes), picture: pictureOn(pdf, page, typed, budget) };
  };
  return Array.from({ length: pdf.sheetCount }, (_, sheet) => pdf.withSheet(sheet, survey));
}
