import { best, quantile } from '../numbers';
import { columnsOf, nextAbove, nextLeft, nextRight, runsOf, stacksOf, without } from './arrange';
import { centreX, gapBelow, gapBeside, inOneRow, ofOneSize, overlapAcross, type TextBox } from './box';
import { type Block, blockOf, type Cell, isFigures, isMonthHeading, opensWithDay, type Phrase } from './phrase';
import { isUnfinished, unwrapped } from './wrapping';

const overlapDown = (a: TextBox, b: TextBox): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

/** Outlines are a little wider than their ink. */
function partedByGutters(blocks: Block[]): Block[][] {
  const inked = blocks.map((one) => ({ ...one, block: one, left: Math.min(centreX(one), one.left + one.size / 2) }));
  return columnsOf(inked).map((column) => column.map(({ block }) => block));
}

/** Columns stand side by side. A chat's bubbles only take turns. */
function sideBySide(blocks: Block[]): Block[][] {
  const takesTurns = (column: Block[], others: Block[]): boolean =>
    !column.some((a) => others.some((b) => overlapDown(a, b) > 0));
  return runsOf(partedByGutters(blocks), (_, next, before) => takesTurns(next, before.flat())).map((run) => run.flat());
}

/** Top to bottom, but a column at a time wherever a gutter runs down between blocks. */
export function inReadingOrder(blocks: Block[]): Block[] {
  if (blocks.length < 2) return blocks;
  const columns = sideBySide(blocks);
  if (columns.length > 1) return columns.flatMap(inReadingOrder);
  const sorted = blocks.toSorted((a, b) => a.top - b.top);
  const bands = runsOf(sorted, (_, next, band) => band.some(({ bottom, size }) => next.top < bottom - size / 3));
  const hasGutter = (some: Block[][]): boolean => partedByGutters(some.flat()).length > 1;
  const sections = runsOf(bands, (_, next, section) => hasGutter(section) && hasGutter([...section, next]));
  if (sections.length > 1) return sections.flatMap((section) => inReadingOrder(section.flat()));
  return (bands.length > 1 ? bands : [sorted.slice(0, 1), sorted.slice(1)]).flatMap(inReadingOrder);
}

/** Nothing comes between a month's name and the list under or beside it. */
export function withMonthsAttached(blocks: Block[]): Block[] {
  const isMonth = (block?: Block): block is Block => block?.rows.flat(2).every(isMonthHeading) ?? false;
  const monthOver = (block: Block): Block | undefined => {
    const beside = nextLeft({ ...block, bottom: block.top + block.size }, blocks);
    if (isMonth(beside) && opensWithDay(block) && gapBeside(beside, block) < 6) return beside;
    const above = nextAbove({ ...block, left: block.left - 3 * block.size, right: centreX(block) }, blocks);
    return isMonth(above) && gapBelow(above, block) < 2 ? above : undefined;
  };
  const months = blocks.map(monthOver).map((month, index, all) => (all.indexOf(month) === index ? month : undefined));
  const rowsFrom = (block?: Block): Cell[][] =>
    block ? [...rowsFrom(months[blocks.indexOf(block)]), ...block.rows] : [];
  return without(blocks, months).map((block) => blockOf(rowsFrom(block)));
}

/** Lines that stand close under one another: a paragraph, a bubble, a sticky note. */
export function blocksOf(phrases: Phrase[]): Block[] {
  const sizes = phrases.map(({ size }) => size);
  const reachesOver = (wide: Phrase, one: Phrase): boolean => !isFigures(one) && overlapAcross(wide, one) > one.size;
  // A line that spans two columns belongs to neither.
  const spansTwo = (wide: Phrase, one: Phrase): boolean =>
    phrases.some((other) => inOneRow(other, one) && ![one, wide].includes(other) && reachesOver(wide, other));
  const isClose = (upper: Phrase, lower: Phrase): boolean => gapBelow(upper, lower) < (isUnfinished(upper) ? 2 : 0.9);
  const stacks = stacksOf(phrases, (a, b) => isClose(a, b) && !spansTwo(a, b) && !spansTwo(b, a));

  // A date or time with nothing over or under it belongs to the words across from it.
  const partnerOf = (figure: Phrase): Phrase | undefined => {
    // A message's stamp hangs a little below its last line.
    const raised = { ...figure, top: figure.top - figure.size / 2 };
    const beside = [nextLeft(raised, phrases), nextRight(raised, phrases)].flatMap((other) => other ?? []);
    const worded = beside.filter((other) => /\p{L}{2}(?!\S*\d)/u.test(other.text) && !isFigures(other));
    const fitting = worded.filter((other) => figure.size < 1.25 * other.size && ofOneSize(figure, other, 2));
    return best(fitting, (other) => overlapAcross(figure, other));
  };
  const isLoneFigure = (one: Phrase): boolean => isFigures(one) && one.lines.length === 1 && !isMonthHeading(one);
  const strays = stacks.filter((stack) => stack.every((one) => isLoneFigure(one) && partnerOf(one)));
  const partners = new Map(strays.flat().map((figure) => [figure, partnerOf(figure)?.lines[0]]));
  const rowsOf = (phrase: Phrase): Cell[][] => {
    const figures = strays.flat().filter((figure) => phrase.lines.some((line) => line === partners.get(figure)));
    const stamps = figures.filter((figure) => figure.size < 0.9 * phrase.size && figure.figures.includes('clock'));
    const cells = [phrase, ...without(figures, stamps)].sort((a, b) => a.left - b.left);
    return [cells.map((cell) => [cell]), ...stamps.map((stamp) => [[stamp]])];
  };
  return without(stacks, strays).map((stack) => blockOf(unwrapped(stack, quantile(sizes, 0.35)).flatMap(rowsOf)));
}
