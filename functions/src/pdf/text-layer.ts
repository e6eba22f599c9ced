import type { PDFPageProxy } from 'pdfjs-dist';
import { cleanLines } from '@/core/reading/wrapping/clean-lines';
import { gapBeside, inOneRow, merge, runsOf, type TextBox } from '../photo/layout/box';
import { best, sum } from '../photo/numbers';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

/** A line's height in ems as the OCR outlines it, so that the layout's measures hold for both. */
const OUTLINE_HEIGHT = 1.25;

function quarterTurnsOf({ transform: [a, b] }: TextItem): number {
  return (((2 * Math.atan2(b, a)) / Math.PI + 4.5) % 4) - 0.5;
}

function toBox({ str, width, transform: [, , c, d, x, y] }: TextItem, quarterTurns: number): TextBox {
  const [cos, sin] = [Math.cos((quarterTurns * Math.PI) / 2), Math.sin((quarterTurns * Math.PI) / 2)];
  const em = Math.hypot(c, d);
  const [left, top, size] = [x * cos + y * sin, x * sin - y * cos - em, OUTLINE_HEIGHT * em];
  return { text: str, size, left, top, right: left + width, bottom: top + size };
}

/** The page is turned the way that most of its text runs. The rest is watermarks and marginal codes. */
function uprightBoxes(items: TextItem[]): TextBox[] {
  const ways = [0, 1, 2, 3].map((turns) =>
    items.filter((item) => Math.abs(quarterTurnsOf(item) - turns) < 0.25).map((item) => toBox(item, turns)),
  );
  return best(ways, (boxes) => sum(boxes.map(({ text }) => text.length))) ?? [];
}

/** A word comes in pieces wherever its font or spacing changes. */
function wholeWords(pieces: TextBox[]): TextBox[] {
  const words = runsOf(pieces, (last, next) => inOneRow(last, next) && Math.abs(gapBeside(last, next)) < 0.12);
  return words.map((word) =>
    merge(
      word,
      cleanLines(word.map(({ text }) => text).join(''))
        .map(({ text }) => text)
        .join(' ')
        .trim(),
    ),
  );
}

/** The text that a page carries as text. It stops reading, and gives nothing, once that passes `maxChars`. */
export async function textLayerOf(
  page: PDFPageProxy,
  maxChars: number,
  signal?: AbortSignal,
): Promise<TextBox[] | undefined> {
  const items: TextItem[] = [];
  let chars = 0;
  const chunks = page.streamTextContent().getReader() as ReadableStreamDefaultReader<TextContent>;
  for (let chunk = await chunks.read(); !chunk.done; chunk = await chunks.read()) {
    signal?.throwIfAborted();
    const words = chunk.value.items.filter((item): item is TextItem => 'str' in item && item.str.trim() !== '');
    chars += sum(words.map(({ str }) => str.length));
    if (chars > maxChars) return undefined;
    items.push(...words);
  }
  return wholeWords(uprightBoxes(items).filter(({ size }) => size > 0));
}
