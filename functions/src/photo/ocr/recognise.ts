import type { TextBox } from '../layout/box';
import { mean, sum } from '../numbers';
import { type Bitmap, fromBitmap, toBitmap } from './bitmap';
import { findLines } from './find-lines';
import type { ReadLine } from './read-line';
import { type Ocr, readLines } from './share-lines';
import { straighten } from './straighten';
import type { Strip } from './strip';

const LEGIBLE_CONFIDENCE = 0.6;
const SHARP_CONFIDENCE = 0.91;
const CRISP_CONFIDENCE = 0.97;

/** With less of a page legible than this, the part that was read would mislead. */
const LEGIBLE_SHARE = 0.6;

/** About 2,700 characters. */
const DENSE_EXTENT = 900;

/** The length of all the lines, in line heights. */
const extent = (strips: Strip[]): number => sum(strips.map(({ length, height }) => length / height));

/** Blur makes the model skip words unnoticed, but it also shows in its confidence over long lines. */
function isBlurred(lines: ReadLine[]): boolean {
  const long = lines.filter(({ text }) => text.length > 25);
  return extent(long) > extent(lines) / 2 && mean(long.map(({ confidence }) => confidence)) < SHARP_CONFIDENCE;
}

/** The lines of text in an image; none if it is too blurred to trust. */
export async function linesOf(ocr: Ocr, image: Bitmap): Promise<TextBox[]> {
  const found = await findLines(ocr, image);
  if (!found) return [];
  const { page, strips, placeOf } = found;
  const sharpened = await toBitmap(fromBitmap(page).sharpen({ sigma: 1.5 }));
  const views = { plain: page, sharpened, isDense: extent(strips) > DENSE_EXTENT };
  // Finding the lines leaves much behind, and reading them needs the room.
  globalThis.gc?.();
  const lines = await readLines(ocr, views, strips);
  const legible = lines.filter(({ text, confidence }) => text !== '' && confidence >= LEGIBLE_CONFIDENCE);

  // Blur touches every line, and an ornate typeface only some.
  const isSharpInPart =
    legible.filter(({ text, confidence }) => text.length > 14 && confidence > CRISP_CONFIDENCE).length >= 2;
  const isTrusted = isSharpInPart || (extent(legible) >= LEGIBLE_SHARE * extent(lines) && !isBlurred(legible));
  return isTrusted ? straighten(legible.map((line) => ({ ...line, ...placeOf(line) }))) : [];
}
