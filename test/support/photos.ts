import { createRequire } from 'node:module';
import { join } from 'node:path';

// The drawing tools and the font come with the functions' packages, so a machine needs no fonts of its own.
const fromFunctions = createRequire(join(__dirname, '../../functions/package.json'));
const { createCanvas, GlobalFonts } = fromFunctions('@napi-rs/canvas');
GlobalFonts.registerFromPath(fromFunctions.resolve('@fontsource/arimo/files/arimo-latin-400-normal.woff2'), 'Page');

/** Text on an A4 page of 595 by 842 points; `y` is its baseline, from the top. */
export interface Print {
  text: string;
  x: number;
  y: number;
  size: number;
}

/** Plain lines run down the page. */
export type Page = (string | Print)[];

interface Shot {
  /** Degrees clockwise. */
  turn?: number;
  /** Pixels. */
  blur?: number;
  format?: 'jpeg' | 'png' | 'webp';
}

export const PAGE_SIZE = { width: 595, height: 842 };

/** Two items whatever today is: the museum trip on Tuesday at 09:30 with one prep task, and the concert on Thursday at 18:00. */
export const LETTER = [
  'Dear parents,',
  '',
  'The museum trip is on Tuesday at 9:30am. Please bring a packed lunch.',
  '',
  'The school concert is on Thursday at 6pm.',
  '',
  'Kind regards,',
  'The school office',
];

export function printsOf(page: Page): Print[] {
  return page.map((line, index) =>
    typeof line === 'string' ? { text: line, x: 50, y: 80 + 20 * index, size: 14 } : line,
  );
}

function draw(page: Page, margin: number, { turn = 0, blur = 0, format = 'jpeg' }: Shot): Promise<Buffer> {
  const { width, height } = PAGE_SIZE;
  const sides = [2 * (width + margin), 2 * (height + margin)];
  const canvas = createCanvas(...(Math.round(turn / 90) % 2 ? sides.reverse() : sides));
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#6b4f35';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((turn * Math.PI) / 180);
  pen.scale(2, 2);
  pen.translate(-width / 2, -height / 2);
  pen.fillStyle = '#f6f3ea';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = '#222';
  if (blur) pen.filter = `blur(${blur}px)`;
  for (const { text, x, y, size } of printsOf(page)) {
    pen.font = `${size}px Page`;
    pen.fillText(text, x, y);
  }
  return canvas.encode(format);
}

/** A page lying a little askew on a table. */
export function letterPhoto(page: Page = LETTER, shot: Shot = {}): Promise<Buffer> {
  return draw(page, 80, { turn: 3, ...shot });
}

export function blurredPhoto(page: Page = LETTER): Promise<Buffer> {
  return letterPhoto(page, { blur: 9 });
}

/** A JPEG of the page alone, at two pixels a point. */
export function pageScan(page: Page = LETTER): Promise<Buffer> {
  return draw(page, 0, {});
}
