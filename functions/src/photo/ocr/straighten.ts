import type { TextBox } from '../layout/box';
import { best, mean, median, sum } from '../numbers';
import type { Strip } from './strip';

type Line = Strip & Pick<TextBox, 'text' | 'unclear' | 'frame' | 'turn'>;

/** Under perspective, the lines of one direction lean by `slope` at the page's middle, and fan out by `fan` a pixel. */
interface Lean {
  slope: number;
  fan: number;
}

const stepsWithin = (limit: number, count: number): number[] =>
  Array.from({ length: 2 * count + 1 }, (_, index) => (limit * (index - count)) / count);

/** Tries the leans that a hand-held photo can have. Of two that fit alike, the milder wins. */
function bestLean(maxSlope: number, reach: number, fit: (lean: Lean) => number): Lean {
  const leans = stepsWithin(maxSlope, 16).flatMap((slope) =>
    stepsWithin(0.16 / reach, 12).map((fan) => ({ slope, fan })),
  );
  const strain = ({ slope, fan }: Lean): number => (slope / maxSlope) ** 2 + ((fan * reach) / 0.16) ** 2;
  return best(leans, (lean) => fit(lean) - 1.5 * strain(lean)) ?? { slope: 0, fan: 0 };
}

const closeness = (distance: number, tolerance: number): number => Math.exp(-((distance / tolerance) ** 2));

/** About how many of the positions coincide with one of their two next neighbours. */
function alignment(positions: number[], tolerance: number): number {
  const sorted = positions.toSorted((a, b) => a - b);
  const near = (index: number, position: number): number =>
    closeness((sorted[index] ?? Infinity) - position, tolerance);
  return sum(sorted.map((position, index) => near(index + 1, position) + near(index + 2, position)));
}

function levelRows(lines: Line[], reach: number, size: number): Line[] {
  const rowOf = ({ x, y }: Line, { slope, fan }: Lean): number => (y - slope * x) / (1 + fan * x);
  // A long line's own slant is good evidence, and a short one's is poor.
  const slantFit = (line: Line, lean: Lean): number => {
    const shape = Math.min(20, line.length / line.height);
    const error = Math.tan(line.angle) - lean.slope - lean.fan * rowOf(line, lean);
    return shape < 3 ? 0 : (shape / 5) * closeness(error, 0.25 / shape);
  };
  const lean = bestLean(0.08, reach, (tried) => {
    const rows = lines.map((line) => rowOf(line, tried));
    return alignment(rows, size / 5) + sum(lines.map((line) => slantFit(line, tried)));
  });
  return lines.map((line) => {
    const [depth, y] = [1 + lean.fan * line.x, rowOf(line, lean)];
    return { ...line, x: line.x / depth, y, length: line.length / depth ** 2, height: line.height / depth };
  });
}

function plumbColumns(lines: Line[], reach: number, size: number): Line[] {
  const edgeOf = ({ x, y, length }: Line, side: number, { slope, fan }: Lean): number =>
    (x + (side * length) / 2 - slope * y) / (1 + fan * y);
  const edges = (side: number, tried: Lean): number[] => lines.map((line) => edgeOf(line, side, tried));
  const lean = bestLean(0.2, reach, (tried) => sum([-1, 0, 1].map((side) => alignment(edges(side, tried), size / 5))));
  return lines.map((line) => ({ ...line, x: edgeOf(line, 0, lean), length: line.length / (1 + lean.fan * line.y) }));
}

function toBox({ text, unclear, frame, turn, x, y, length, height }: Line): TextBox {
  const [left, top] = [x - length / 2, y - height / 2];
  return { text, unclear, frame, turn, size: height, left, top, right: left + length, bottom: top + height };
}

/** Takes the perspective out of a nearly level page, by the lean under which its rows and columns line up best. */
export function straighten(lines: Line[]): TextBox[] {
  const long = lines.filter(({ length, height }) => length > 3 * height);
  const isScreenshot = long.filter(({ angle }) => angle === 0).length >= 0.75 * long.length;
  if (isScreenshot) return lines.map(toBox);
  const [middleX, middleY] = [mean(lines.map(({ x }) => x)), mean(lines.map(({ y }) => y))];
  const centred = lines.map((line) => ({ ...line, x: line.x - middleX, y: line.y - middleY }));
  const reach = Math.max(...centred.map(({ x, y, length }) => Math.hypot(Math.abs(x) + length / 2, y)));
  const size = median(lines.map(({ height }) => height));
  return plumbColumns(levelRows(centred, reach, size), reach, size).map(toBox);
}
