import { type Frame, frameAround } from '@/core/model/page';
import { best, median } from '../numbers';

/** Words that the OCR was unsure of, and what else they could say. */
export interface UnclearWords {
  words: string;
  other: string | null;
}

/** A run of text on a level page. Units are arbitrary, and y grows downwards. */
export interface TextBox {
  text: string;
  unclear: UnclearWords[];
  /** Where it is in the picture, which may be askew. */
  frame: Frame;
  turn?: number;
  /** The height of one of its lines. */
  size: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const centreX = ({ left, right }: TextBox): number => (left + right) / 2;
export const centreY = ({ top, bottom }: TextBox): number => (top + bottom) / 2;
export const widthOf = ({ left, right }: TextBox): number => right - left;
export const textOf = (boxes: TextBox[]): string => boxes.map(({ text }) => text).join(' ');
export const usualSize = (boxes: TextBox[]): number => median(boxes.map(({ size }) => size));

export function without<Box>(boxes: Box[], unwanted: (Box | undefined)[]): Box[] {
  const gone = new Set(unwanted);
  return boxes.filter((box) => !gone.has(box));
}

export const overlapAcross = (a: TextBox, b: TextBox): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export function inOneColumn(a: TextBox, b: TextBox): boolean {
  return overlapAcross(a, b) > 0.4 * Math.min(widthOf(a), widthOf(b));
}

export function inOneRow(a: TextBox, b: TextBox): boolean {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.55 * Math.min(a.size, b.size);
}

/** Set flush left, flush right or centred on one another. */
export function isInLine(a: TextBox, b: TextBox): boolean {
  const offsets = [a.left - b.left, a.right - b.right, centreX(a) - centreX(b)];
  return Math.min(...offsets.map(Math.abs)) < a.size / 2;
}

export function ofOneSize(a: TextBox, b: TextBox, tolerance = 1.4): boolean {
  return Math.max(a.size, b.size) < tolerance * Math.min(a.size, b.size);
}

/** The white space between two boxes, in lines. */
export function gapBelow(upper: TextBox, lower: TextBox): number {
  return (2 * (lower.top - upper.bottom)) / (upper.size + lower.size);
}

export function gapBeside(first: TextBox, second: TextBox): number {
  return (second.left - first.right) / Math.min(first.size, second.size);
}

export function merge(boxes: TextBox[], text = textOf(boxes)): TextBox {
  const longest = best(boxes, (box) => box.text.length);
  return {
    text,
    turn: longest?.turn,
    unclear: boxes.flatMap(({ unclear }) => unclear),
    frame: frameAround(boxes.map(({ frame }) => frame)),
    size: longest?.size ?? 0,
    left: Math.min(...boxes.map(({ left }) => left)),
    top: Math.min(...boxes.map(({ top }) => top)),
    right: Math.max(...boxes.map(({ right }) => right)),
    bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
  };
}

export type Run<Thing> = [Thing, ...Thing[]];

/** Groups neighbours in a list for as long as each carries on from the one before. */
export function runsOf<Thing>(
  things: Thing[],
  carriesOn: (last: Thing, next: Thing, run: Run<Thing>) => boolean,
): Run<Thing>[] {
  const runs: Run<Thing>[] = [];
  for (const thing of things) {
    const run = runs.at(-1);
    if (run && carriesOn(run.at(-1) ?? run[0], thing, run)) run.push(thing);
    else runs.push([thing]);
  }
  return runs;
}

export const topDown = <Box extends TextBox>(boxes: Box[]): Box[] => boxes.toSorted((a, b) => centreY(a) - centreY(b));

/** Rows from the top, each from the left. */
export function rowsOf<Box extends TextBox>(boxes: Box[]): Run<Box>[] {
  const rows = runsOf(
    topDown(boxes),
    (last, next, [first]) =>
      inOneRow(first, next) && (!inOneColumn(last, next) || centreY(next) - centreY(last) < next.size / 4),
  );
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

export function nextBelow<Box extends TextBox>(box: TextBox, boxes: Box[]): Box | undefined {
  const below = boxes.filter((other) => centreY(other) > box.bottom && inOneColumn(box, other));
  return best(below, ({ top }) => -top);
}

export function nextAbove<Box extends TextBox>(box: TextBox, boxes: Box[]): Box | undefined {
  const above = boxes.filter((other) => centreY(other) < box.top && inOneColumn(box, other));
  return best(above, ({ bottom }) => bottom);
}

export function nextRight<Box extends TextBox>(box: TextBox, boxes: Box[]): Box | undefined {
  const beside = boxes.filter((other) => centreX(other) > box.right && inOneRow(box, other));
  return best(beside, ({ left }) => -left);
}

export function nextLeft<Box extends TextBox>(box: TextBox, boxes: Box[]): Box | undefined {
  const beside = boxes.filter((other) => centreX(other) < box.left && inOneRow(box, other));
  return best(beside, ({ right }) => right);
}

/** Chains each box to the one straight under it, where `links` agrees and neither has a nearer partner. */
export function stacksOf<Box extends TextBox>(boxes: Box[], links: (upper: Box, lower: Box) => boolean): Run<Box>[] {
  const byLast = new Map<Box, Run<Box>>();
  const stacks: Run<Box>[] = [];
  for (const box of topDown(boxes)) {
    const above = nextAbove(box, boxes);
    const stack = above && links(above, box) && nextBelow(above, boxes) === box ? byLast.get(above) : undefined;
    if (stack) stack.push(box);
    else stacks.push([box]);
    byLast.set(box, stack ?? stacks.at(-1) ?? [box]);
  }
  return stacks;
}

/** Groups of boxes from the left, parted wherever a white strip runs down between them all. */
export function columnsOf<Box extends TextBox>(boxes: Box[]): Run<Box>[] {
  let edge = -Infinity;
  return runsOf(
    boxes.toSorted((a, b) => a.left - b.left),
    (last, next) => next.left < (edge = Math.max(edge, last.right)),
  );
}
