import {
  columnsOf,
  gapBelow,
  merge,
  ofOneSize,
  overlapAcross,
  type Run,
  runsOf,
  stacksOf,
  type TextBox,
  topDown,
  widthOf,
} from './box';
import { fieldOf } from './fields';
import { isOnlyWhen, joined, type Phrase, wordCount } from './phrase';
import { SALUTATION, UNFINISHED } from './words';

/** Lines that stand close under one another: a paragraph, a bubble, a sticky note. */
export type Block = Phrase[];

type PlacedBlock = TextBox & { lines: Run<Phrase> };

export const BULLET = /^(?:[-*·•▪●>]|\d\d?[.)](?= \D))\s*/;
const SENTENCE_END = /[.!?:]["')]?$/;

function linesUp(upper: Phrase, lower: Phrase): boolean {
  return !upper.finished && !lower.finished && gapBelow(upper, lower) < (UNFINISHED.test(upper.text) ? 2 : 0.9);
}

/** Top to bottom, but a column at a time wherever a gutter runs down between blocks. */
function inReadingOrder(blocks: PlacedBlock[]): PlacedBlock[] {
  const columns = columnsOf(blocks);
  if (columns.length > 1) return columns.flatMap(inReadingOrder);
  const bands = runsOf(
    blocks.toSorted((a, b) => a.top - b.top),
    (_, next, band) => band.some(({ bottom, size }) => next.top < bottom - size / 3),
  );
  const hasGutter = (some: PlacedBlock[][]): boolean => columnsOf(some.flat()).length > 1;
  const sections = runsOf(bands, (_, next, section) => hasGutter(section) && hasGutter([...section, next]));
  return sections.length > 1 ? sections.flatMap((section) => inReadingOrder(section.flat())) : topDown(blocks);
}

export function blocksOf(phrases: Phrase[]): Block[] {
  // A line that spans two columns belongs to neither.
  const spansTwo = (wide: Phrase, one: Phrase): boolean =>
    phrases.some(
      (other) =>
        other !== one &&
        wordCount(other.rest) > 1 &&
        Math.abs(other.top - one.top) < one.size / 2 &&
        other !== wide &&
        overlapAcross(wide, other) > other.size,
    );
  const stacks = stacksOf(
    phrases,
    (upper, lower) => linesUp(upper, lower) && !spansTwo(upper, lower) && !spansTwo(lower, upper),
  );
  return inReadingOrder(stacks.map((lines) => ({ ...merge(lines), lines }))).map(({ lines }) => lines);
}

const opensWithDay = ({ text, day }: Phrase): boolean => day !== '' && text.replace(BULLET, '').startsWith(day);

function wrapsOnto(upper: Phrase, lower: Phrase, opening: Phrase, block: Block): boolean {
  if (BULLET.test(lower.text) || fieldOf(lower).label || !ofOneSize(upper, lower)) return false;
  const isSetApart = isOnlyWhen(lower) && !block.slice(block.indexOf(lower)).some(({ text }) => /[.,!?]$/.test(text));
  if (isSetApart && !upper.day) return false;
  if (UNFINISHED.test(upper.text)) return !/^(?:Bring|Wear|Please|RSVP)\b/.test(lower.text);
  if (SALUTATION.test(lower.text) || wordCount(opening.text) < 3 || /^to me\b/.test(lower.text)) return false;
  if (SALUTATION.test(upper.text) && wordCount(upper.text) < 5) return false;
  if (SENTENCE_END.test(upper.text) && !/^[a-z\d]/.test(lower.text)) return false;
  if (opensWithDay(opening) && opensWithDay(lower)) return false;

  const nextWord = (widthOf(lower) * (lower.text.search(/ |$/) + 3)) / lower.text.length;
  const isFull =
    widthOf(upper) + nextWord > 0.95 * Math.max(...block.filter((line) => ofOneSize(line, upper, 1.25)).map(widthOf));
  const ahead = block.slice(block.indexOf(lower));
  const isProse = ahead.some(({ text }) => /\w[.!?](?: |$)|[,:]$/.test(text));
  if (/^[a-z]/.test(lower.text))
    return isProse ? isFull || /^[A-Z]/.test(opening.text) : isFull && BULLET.test(opening.text);
  const isHeading = upper === opening && (wordCount(upper.text) < 6 || gapBelow(upper, lower) > 0.6);
  return isFull && !isHeading && !isOnlyWhen(opening) && (isProse || BULLET.test(opening.text));
}

/** Rejoins the sentences that the page's width broke into lines. */
export function unwrapped(block: Block): Block {
  return joined(runsOf(block, (upper, lower, [opening]) => wrapsOnto(upper, lower, opening, block)));
}
