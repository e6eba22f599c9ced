import { best } from '../numbers';
import { centreX, centreY, inOneColumn, inOneRow, type TextBox } from './box';

export function without<Box>(boxes: Box[], unwanted: (Box | undefined)[]): Box[] {
  const gone = new Set(unwanted);
  return boxes.filter((box) => !gone.has(box));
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

const nearest =
  (lies: (box: TextBox, other: TextBox) => boolean, edge: 'top' | 'bottom' | 'left' | 'right') =>
  <Box extends TextBox>(box: TextBox, boxes: Box[]): Box | undefined => {
    const thatWay = boxes.filter((other) => lies(box, other));
    return best(thatWay, (other) => (edge === 'top' || edge === 'left' ? -other[edge] : other[edge]));
  };

export const nextBelow = nearest((box, other) => centreY(other) > box.bottom && inOneColumn(box, other), 'top');
export const nextAbove = nearest((box, other) => centreY(other) < box.top && inOneColumn(box, other), 'bottom');
export const nextRight = nearest((box, other) => centreX(other) > box.right && inOneRow(box, other), 'left');
export const nextLeft = nearest((box, other) => centreX(other) < box.left && inOneRow(box, other), 'right');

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
