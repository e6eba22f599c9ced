import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import { type Frame, frameAround } from '@/core/model/page';
import { gapBeside, inOneRow, merge, runsOf, type TextBox } from '../photo/layout/box';
import { best, sum } from '../photo/numbers';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

/** A line's height in ems as the OCR outlines it, so that the layout's measures hold for both. */
const OUTLINE_HEIGHT = 1.25;

function quarterTurnsOf({ transform: [a, b] }: TextItem): number {
  return (((2 * Math.atan2(b, a)) / Math.PI + 4.5) % 4) - 0.5;
}

function frameOf({ width, transform: [a, b, c, d, x, y] }: TextItem, view: PageViewport): Frame {
  const corners = [0, width / Math.hypot(a, b)].flatMap((along) =>
    [1 - OUTLINE_HEIGHT, 1].map((up) => view.convertToViewportPoint(x + along * a + up * c, y + along * b + up * d)),
  );
  return frameAround(
    corners.map(([left, top]) => ({ left: left / view.width, top: top / view.height, width: 0, height: 0 })),
  );
}

function toBox(item: TextItem, quarterTurns: number, view: PageViewport): TextBox {
  const [, , c, d, x, y] = item.transform;
  const [cos, sin] = [Math.cos((quarterTurns * Math.PI) / 2), Math.sin((quarterTurns * Math.PI) / 2)];
  const em = Math.hypot(c, d);
  const [left, top, size] = [x * cos + y * sin, x * sin - y * cos - em, OUTLINE_HEIGHT * em];
  return {
    text: item.str,
    unclear: [],
    frame: frameOf(item, view),
    size,
    left,
    top,
    right: left + item.width,
    bottom: top + size,
  };
}

/** The page is turned the way that most of its text runs. The rest is watermarks and marginal codes. */
function uprightBoxes(items: TextItem[], view: PageViewport): TextBox[] {
  const ways = [0, 1, 2, 3].map((turns) =>
    items.filter((item) => Math.abs(quarterTurnsOf(item) - turns) < 0.25).map((item) => toBox(item, turns, view)),
  );
  return best(ways, (boxes) => sum(boxes.map(({ text }) => text.length))) ?? [];
}

/** A word comes in pieces wherever its font or spacing changes. */
function wholeWords(pieces: TextBox[]): TextBox[] {
  const words = runsOf(pieces, (last, next) => inOneRow(last, next) && Math.abs(gapBeside(last, next)) < 0.12);
  return words.map((word) =>
    merge(
      word,
      word
        .map(({ text }) => text)
        .join('')
        .replace(/[\s\p{C}]+/gu, ' ')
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
  return wholeWords(uprightBoxes(items, page.getViewport({ scale: 1 })).filter(({ size }) => size > 0));
}
