import type { Bitmap } from './bitmap';
import { type Corners, LINE_HEIGHT } from './models';

export interface Point {
  x: number;
  y: number;
}

/** A turned rectangle around one line of text: its centre, its size, and the direction of reading in radians. */
export interface Strip extends Point {
  length: number;
  height: number;
  angle: number;
}

const MAX_LINE_WIDTH = 3200;

export function toStrip([a, b, c]: Corners): Strip {
  const [length, height] = [Math.hypot(b.x - a.x, b.y - a.y), Math.hypot(c.x - b.x, c.y - b.y)];
  return { x: (a.x + c.x) / 2, y: (a.y + c.y) / 2, length, height, angle: Math.atan2(b.y - a.y, b.x - a.x) };
}

/** The point that lies so far along and so far below a strip's centre. */
export function pointOf({ x, y, angle }: Point & { angle: number }, along: number, down = 0): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + along * cos - down * sin, y: y + along * sin + down * cos };
}

export const cornersOf = ({ length, height, ...centre }: Strip): Point[] =>
  [-length / 2, length / 2].flatMap((along) => [-height / 2, height / 2].map((down) => pointOf(centre, along, down)));

const blend = (data: Uint8Array, at: number, share: number): number =>
  (data[at] ?? 0) * (1 - share) + (data[at + 3] ?? 0) * share;

/** The strip's pixels, level and at the recogniser's height, as blue, green and red planes from -1 to 1. */
export function cutOut({ data, width, height }: Bitmap, strip: Strip, stretch = 1): Float32Array {
  const natural = Math.round((stretch * LINE_HEIGHT * strip.length) / strip.height / 8) * 8;
  const columns = Math.min(MAX_LINE_WIDTH, Math.max(16, natural));
  const planeSize = columns * LINE_HEIGHT;
  const planes = new Float32Array(3 * planeSize);
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];
  const [stepX, stepY] = [(cos * strip.length) / columns, (sin * strip.length) / columns];
  for (let row = 0, index = 0; row < LINE_HEIGHT; row++) {
    const down = ((row + 0.5) / LINE_HEIGHT - 0.5) * strip.height;
    const startX = strip.x - down * sin - (stepX * (columns - 1)) / 2;
    const startY = strip.y + down * cos - (stepY * (columns - 1)) / 2;
    for (let column = 0; column < columns; column++, index++) {
      const x = Math.max(0, Math.min(width - 1.001, startX + column * stepX));
      const y = Math.max(0, Math.min(height - 1.001, startY + column * stepY));
      const across = x - (x | 0);
      const pixel = 3 * ((y | 0) * width + (x | 0));
      for (let channel = 0; channel < 3; channel++) {
        const above = blend(data, pixel + channel, across);
        const below = blend(data, pixel + channel + 3 * width, across);
        planes[(2 - channel) * planeSize + index] = (above + (below - above) * (y - (y | 0))) / 127.5 - 1;
      }
    }
  }
  return planes;
}

/** The same planes in grey, stretched so that the ink is black and the paper white, or the reverse. */
export function withFullContrast(planes: Float32Array): Float32Array {
  const size = planes.length / 3;
  const grey = planes.slice(0, size).map((blue, at) => blue + (planes[size + at] ?? 0) + (planes[2 * size + at] ?? 0));
  const sample = grey.filter((_, at) => at % 7 === 0).sort();
  const [dark = 0, light = 0] = [0.02, 0.98].map((share) => sample[Math.floor(share * sample.length)]);
  const gain = 1.8 / Math.max(0.1, light - dark);
  return planes.map((_, at) => Math.min(1, Math.max(-1, ((grey[at % size] ?? 0) - dark) * gain - 0.9)));
}
