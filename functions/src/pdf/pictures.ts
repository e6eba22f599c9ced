import { type Frame, frameAround } from '@/core/model/page';
import { isCentredIn } from '@/core/photo/outlines';
import { sum } from '../photo/numbers';
import type { Pdf } from './open-pdf';

const OBJECT = { path: 2, image: 3, form: 5 };

/** A scan covers more of its page than this. */
const SCAN_SHARE = 0.25;
/** A stamp or a caption covers less of a picture than this. */
const CAPTION_SHARE = 0.02;
/** Lettering that was turned into outlines counts as a picture. A line of it has about this many strokes. */
const OUTLINED_STROKES = 1500;
/** A logo is narrower or smaller than this, and a letterhead keeps to the top or the foot. In shares of the page. */
const INSET = { width: 0.4, area: 0.04, top: 0.2, foot: 0.85 };
/** Paper and its tints are a few shades that fill most of a table. A photograph has all shades. */
const PAPER = { shades: 4, of: 32, share: 0.55 };
/** A file's pictures are decoded only as far as this. Any others may have writing. */
export const DECODED_PIXELS = 20e6;

/** A scan is all picture. An inset is a picture among typed words that may have writing, such as a pasted table. */
export type PictureKind = 'scan' | 'inset' | null;

type Placing = (x: number, y: number) => Frame;

const areaOf = (frames: Frame[]): number => sum(frames.map(({ width, height }) => width * height));

function drawingsOn({ pdfium, results, pointOn }: Pdf, page: number) {
  const drawn = { images: [] as (Frame & { object: number })[], strokes: 0 };
  const visit = (object: number, outer: Placing): void => {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === OBJECT.path) drawn.strokes += pdfium.FPDFPath_CountSegments(object);
    if (type !== OBJECT.image && type !== OBJECT.form) return;
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = results('float', (at) =>
      pdfium.FPDFPageObj_GetMatrix(object, at(0)),
    );
    const place: Placing = (x, y) => outer(a * x + c * y + e, b * x + d * y + f);
    if (type === OBJECT.image) drawn.images.push({ object, ...frameAround([place(0, 0), place(1, 1)]) });
    for (let index = 0; index < pdfium.FPDFFormObj_CountObjects(object); index++)
      visit(pdfium.FPDFFormObj_GetObject(object, index), place);
  };
  for (let index = 0; index < pdfium.FPDFPage_CountObjects(page); index++)
    visit(pdfium.FPDFPage_GetObject(page, index), (x, y) => pointOn(page, x, y));
  return drawn;
}

function mayHaveWriting({ pdfium, results }: Pdf, image: number, budget: { pixels: number }): boolean {
  const [width = 0, height = 0] = results('i32', (at) => pdfium.FPDFImageObj_GetImagePixelSize(image, at(0), at(1)));
  const bitmap = width * height <= budget.pixels && pdfium.FPDFImageObj_GetBitmap(image);
  if (!bitmap) return true;
  budget.pixels -= width * height;
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const length = pdfium.FPDFBitmap_GetStride(bitmap) * pdfium.FPDFBitmap_GetHeight(bitmap);
  const counts = Array<number>(PAPER.of).fill(0);
  for (let at = 0; at < length; at += 101) {
    const shade = Math.floor(((pdfium.pdfium.HEAPU8[start + at] ?? 0) * PAPER.of) / 256);
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
  pdfium.FPDFBitmap_Destroy(bitmap);
  return sum(counts.toSorted((a, b) => b - a).slice(0, PAPER.shades)) > PAPER.share * sum(counts);
}

/** `typed` is where the page has text of its own. */
export function pictureOn(pdf: Pdf, page: number, typed: Frame[], budget: { pixels: number }): PictureKind {
  const { images, strokes } = drawingsOn(pdf, page);
  if (areaOf(typed) < CAPTION_SHARE && (areaOf(images) > SCAN_SHARE || strokes > OUTLINED_STROKES)) return 'scan';
  const insets = images
    .filter(({ top, width, height }) => width > INSET.width && top + height > INSET.top && top < INSET.foot)
    .filter((image) => areaOf(typed.filter((box) => isCentredIn({ box }, image))) < CAPTION_SHARE * areaOf([image]))
    .filter(({ object }) => mayHaveWriting(pdf, object, budget));
  return areaOf(insets) > INSET.area ? 'inset' : null;
}
