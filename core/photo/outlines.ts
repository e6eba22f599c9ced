import type { Frame, PlacedLine } from '../model/page';
import type { TextSpan } from '../model/reading';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle around some words, in the picture's pixels: its centre, its size, and its turn in degrees. */
export interface Outline extends Point, Size {
  turn: number;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The turned rectangle whose upright bounds are the line's box. Given `words`, only their part of it. */
export function outlineOf(line: PlacedLine, picture: Size, words: TextSpan = line): Outline | null {
  const { box, turn = 0 } = line;
  if (!box) return null;
  const [across, down] = [box.width * picture.width, box.height * picture.height];
  const [cos, sin] = [Math.cos(radians(turn)), Math.sin(radians(turn))];
  const side = (first: number, second: number): number =>
    (first * Math.abs(cos) - second * Math.abs(sin)) / (cos ** 2 - sin ** 2);
  const [length, height] = [side(across, down), side(down, across)];
  const [x, y] = [box.left * picture.width + across / 2, box.top * picture.height + down / 2];
  // Near 45 degrees, many rectangles have the same bounds.
  if (!(length > 0 && height > 0 && length < across + down)) return { x, y, width: across, height: down, turn: 0 };

  const shareAt = (offset: number): number => Math.min(1, Math.max(0, (offset - line.start) / (line.end - line.start)));
  const [from, to] = [shareAt(words.start), shareAt(words.end)];
  const shift = ((from + to) / 2 - 0.5) * length;
  return { x: x + shift * cos, y: y + shift * sin, width: (to - from) * length + height / 2, height, turn };
}

/** Below 0 inside the outline, and lowest along its middle. */
function distanceTo({ x, y, width, height, turn }: Outline, point: Point): number {
  const [cos, sin] = [Math.cos(radians(turn)), Math.sin(radians(turn))];
  const along = Math.abs((point.x - x) * cos + (point.y - y) * sin) - width / 2;
  const off = Math.abs((point.y - y) * cos - (point.x - x) * sin) - height / 2;
  return along <= 0 ? off : Math.hypot(along, Math.max(0, off));
}

/** The line nearest to a point, within `reach` pixels of it. */
export function lineNear(lines: PlacedLine[], picture: Size, point: Point, reach: number): PlacedLine | undefined {
  const distances = lines.map((line) => {
    const outline = outlineOf(line, picture);
    return outline ? distanceTo(outline, point) : Infinity;
  });
  const least = Math.min(...distances);
  return least < reach ? lines[distances.indexOf(least)] : undefined;
}

export function isCentredIn({ box }: Pick<PlacedLine, 'box'>, { left, top, width, height }: Frame): boolean {
  if (!box) return false;
  const [x, y] = [box.left + box.width / 2 - left, box.top + box.height / 2 - top];
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
