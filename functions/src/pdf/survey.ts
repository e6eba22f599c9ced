import { LIMITS } from '@/core/model/limits';
import type { Page } from '@/core/model/page';
import { type TextBox, textOf } from '../photo/layout/box';
import { pageOf } from '../photo/layout/page-of';
import { sum } from '../photo/numbers';
import { WORD_RARITY } from '../photo/ocr/english';
import { Unreadable } from '../shared/unreadable';
import { openPdf, type Pdf } from './open-pdf';
import { textLayerOf } from './text-layer';

const OBJECT = { path: 2, image: 3, form: 5 };
const INVISIBLE = 3;

/** Names and all, more of a page's words than this are in the dictionary. */
const SPELT_SHARE = 0.8;
/** A logo covers less of its page than this. */
const PICTURE_SHARE = 0.25;
/** A stamp or a caption covers less of its page than this. */
const CAPTION_SHARE = 0.02;
/** Lettering that was turned into outlines counts as a picture. A line of it has about this many strokes. */
const OUTLINED_STROKES = 1500;

export interface PdfSheet {
  /** What it says as text. */
  page: Page;
  /** It may say more in a picture, which only the OCR can read. */
  isPicture: boolean;
}

/** Judged from the size of what is drawn. No picture is decoded. */
function isMostlyDrawn({ pdfium, results }: Pdf, page: number): boolean {
  const pageArea = pdfium.FPDF_GetPageWidthF(page) * pdfium.FPDF_GetPageHeightF(page);
  const drawn = { share: 0, strokes: 0 };
  const visit = (object: number, scale: number): void => {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === OBJECT.path) drawn.strokes += pdfium.FPDFPath_CountSegments(object);
    if (type !== OBJECT.image && type !== OBJECT.form) return;
    const [a = 0, b = 0, c = 0, d = 0] = results('float', (at) => pdfium.FPDFPageObj_GetMatrix(object, at(0)));
    const area = scale * Math.abs(a * d - b * c);
    if (type === OBJECT.image) drawn.share += area / pageArea;
    for (let index = 0; index < pdfium.FPDFFormObj_CountObjects(object); index++) {
      visit(pdfium.FPDFFormObj_GetObject(object, index), area);
    }
  };
  for (let index = 0; index < pdfium.FPDFPage_CountObjects(page); index++) {
    visit(pdfium.FPDFPage_GetObject(page, index), 1);
    if (drawn.share > PICTURE_SHARE || drawn.strokes > OUTLINED_STROKES) return true;
  }
  return false;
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
  const survey = (page: number): PdfSheet => {
    const boxes = textLayerOf(pdf, page, 3 * LIMITS.captureChars);
    charsLeft -= textOf(boxes).length;
    if (charsLeft < 0) throw new Unreadable('text-too-long');
    if (isGarbled(boxes) || isMisread(pdf, page, boxes)) return { page: pageOf([]), isPicture: true };
    const textShare = sum(boxes.map(({ frame }) => frame.width * frame.height));
    return { page: pageOf(boxes), isPicture: textShare < CAPTION_SHARE && isMostlyDrawn(pdf, page) };
  };
  return Array.from({ length: pdf.sheetCount }, (_, sheet) => pdf.withSheet(sheet, survey));
}
