import { type Frame, frameAround } from '@/core/model/page';
import { runsOf } from '../photo/layout/arrange';
import type { TextBox } from '../photo/layout/box';
import { best, median } from '../photo/numbers';
import type { Pdf } from './open-pdf';

/** A line's height in ems as the OCR outlines it, so that the layout's measures hold for both. */
const OUTLINE_HEIGHT = 1.25;
/** In ems. The layout judges any wider gap. */
const WIDEST_SPACE = 0.6;
/** PDFium's mark for a hyphen that ends a line. */
const SOFT_HYPHEN = 2;

/** A character on the page turned its way up, with y growing downwards. */
interface Letter {
  text: string;
  turns: number;
  em: number;
  left: number;
  right: number;
  baseline: number;
}

/** Between the page's own space and the turned one, either way. */
function turned(x: number, y: number, turns: number): [number, number] {
  const [cos, sin] = [Math.cos((turns * Math.PI) / 2), Math.sin((turns * Math.PI) / 2)];
  return [x * cos + y * sin, x * sin - y * cos];
}

function lettersOf({ pdfium, results }: Pdf, layer: number, count: number): Letter[] {
  const letters: Letter[] = [];
  for (let index = 0; index < count; index++) {
    const code = pdfium.FPDFText_GetUnicode(layer, index);
    const text = code === SOFT_HYPHEN ? '-' : String.fromCodePoint(Math.min(code, 0x10ffff));
    if (/\s/.test(text)) {
      const last = letters.at(-1);
      if (last && !/[\r\n]/.test(text)) last.text += ' ';
      continue;
    }
    const [a = 1, b = 0, c = 0, d = 1] = results('float', (at) => pdfium.FPDFText_GetMatrix(layer, index, at(0)));
    const [x = 0, y = 0] = results('double', (at) => pdfium.FPDFText_GetCharOrigin(layer, index, at(0), at(1)));
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = results('float', (at) =>
      pdfium.FPDFText_GetLooseCharBox(layer, index, at(0)),
    );
    const slant = (2 * Math.atan2(b, a)) / Math.PI;
    const turns = (Math.round(slant) + 4) % 4;
    const [left, baseline] = turned(x, y, turns);
    const right = Math.max(turned(x1, y1, turns)[0], turned(x2, y2, turns)[0]);
    const em = Math.abs(pdfium.FPDFText_GetFontSize(layer, index)) * Math.hypot(c, d);
    if (em > 0 && Math.abs(slant - Math.round(slant)) < 0.25) letters.push({ text, turns, em, left, right, baseline });
  }
  return letters;
}

function carriesOn(last: Letter, next: Letter): boolean {
  const em = Math.max(last.em, next.em);
  const widest = last.text.endsWith(' ') ? WIDEST_SPACE : WIDEST_SPACE / 2;
  return (
    next.left >= last.left && next.left - last.right < widest * em && Math.abs(next.baseline - last.baseline) < em / 2
  );
}

/** A symbol font's private characters are bullets. */
const tidied = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Co}/gu, '•')
    .replace(/[\s\p{C}]+/gu, ' ')
    .replace(/(?<=\d) (?=(?:st|nd|rd|th)\b)/g, '')
    .trim();

/** PDFium puts spaces between the letters of a widely spaced headline. Only its wider gaps part words. */
function spelled(run: Letter[]): string {
  const gaps = run.slice(1).map(({ left }, index) => left - (run[index]?.right ?? left));
  const isSpread = run.length > 2 && run.filter(({ text }) => /^\p{L} /u.test(text)).length > 0.6 * run.length;
  const isWithinWord = ({ em }: Letter, index: number): boolean =>
    isSpread && (gaps[index] ?? 0) < median(gaps) + em / 6;
  return run.map((letter, index) => (isWithinWord(letter, index) ? letter.text.trim() : letter.text)).join('');
}

/** The text that a page carries as text, as far as `maxChars` of it. */
export function textLayerOf(pdf: Pdf, page: number, maxChars: number): TextBox[] {
  const { pdfium, pointOn } = pdf;
  const layer = pdfium.FPDFText_LoadPage(page);
  const letters = lettersOf(pdf, layer, Math.min(maxChars, pdfium.FPDFText_CountChars(layer)));
  pdfium.FPDFText_ClosePage(layer);

  // The page is turned the way that most of its text runs. The rest is watermarks and marginal codes.
  const ways = [0, 1, 2, 3].map((way) => letters.filter(({ turns }) => turns === way));
  const boxes = runsOf(best(ways, ({ length }) => length) ?? [], carriesOn).map((run): TextBox => {
    const { em, baseline, turns } = best(run, (letter) => letter.em) ?? run[0];
    const inPicture = (x: number, y: number): Frame => pointOn(page, ...turned(x, y, turns));
    const [left, right, top, size] = [run[0].left, run.at(-1)?.right ?? 0, baseline - em, OUTLINE_HEIGHT * em];
    const frame = frameAround([inPicture(left, top), inPicture(right, top + size)]);
    const text = tidied(spelled(run));
    return { text, unclear: [], frame, size, left, top, right, bottom: top + size };
  });
  const isOnSheet = ({ left, top, width, height }: Frame): boolean =>
    left < 1 && top < 1 && left + width > 0 && top + height > 0;
  return boxes.filter(({ text, frame }) => text && isOnSheet(frame));
}
