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
import { SALUTATION, SIGNS_OFF, UNFINISHED } from './words';

/** Lines that stand close under one another: a paragraph, a bubble, a sticky note. */
export type Block = Phrase[];

type PlacedBlock = TextBox & { lines: Run<Phrase> };

export const BULLET = /^(?:[-*·•▪●>]|\d\d?[.)](?= \D))\s*/;
const SENTENCE_START = /^(?:It|We|You|There|This|Please|If|Thank)\b/;
const SENTENCE_END = /[.!?]["')]?$/;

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

const opensWith = (part: 'day' | 'time', line: Phrase): boolean =>
  line[part] !== '' && line.text.replace(BULLET, '').startsWith(line[part]);

/** The next line's first word would not have fitted on this one. */
function isFull(line: Phrase, next: Phrase, block: Block): boolean {
  const nextWord = (widthOf(next) * (next.text.search(/ |$/) + 3)) / next.text.length;
  const neighbours = block.filter(
    (other) => ofOneSize(other, line, 1.25) && Math.abs(other.top - line.top) < 4 * line.size,
  );
  const measure = Math.max(...neighbours.map(widthOf));
  return widthOf(line) + nextWord > 0.95 * measure;
}

/** "Art show on 16 March": a whole entry of a list whose bullets were too small to see. */
const isDatedEntry = (line: Phrase): boolean =>
  /\d/.test(line.day) && !opensWith('day', line) && /^[A-Z]/.test(line.text) && !/[.!?](?: |$)|,$/.test(line.text);

/** The words alone show that a new line starts here. */
function isPlainBreak(upper: Phrase, lower: Phrase, opening: Phrase): boolean {
  const isGreeting = SALUTATION.test(upper.text) && wordCount(upper.text) < 5;
  const endsSentence = upper.text.endsWith(':') || (SENTENCE_END.test(upper.text) && !/^[a-z\d]/.test(lower.text));
  const opensMessage = SALUTATION.test(lower.text) || SENTENCE_START.test(lower.text) || /^to me\b/.test(lower.text);
  const areListed =
    (isDatedEntry(opening) && isDatedEntry(lower)) ||
    (['day', 'time'] as const).some((part) => opensWith(part, opening) && opensWith(part, lower));
  return (
    isGreeting || endsSentence || opensMessage || SIGNS_OFF.test(lower.text) || areListed || wordCount(opening.text) < 3
  );
}

function wrapsOnto(upper: Phrase, lower: Phrase, opening: Phrase, block: Block): boolean {
  if (BULLET.test(lower.text) || fieldOf(lower).label || !ofOneSize(upper, lower)) return false;
  const ahead = block.slice(block.indexOf(lower));
  const isDateSetApart = isOnlyWhen(lower) && !upper.day && !ahead.some(({ text }) => /[.,!?]$/.test(text));
  if (isDateSetApart) return false;
  if (UNFINISHED.test(upper.text)) return !/^(?:Bring|Wear|Please|RSVP)\b/.test(lower.text);
  if (isPlainBreak(upper, lower, opening)) return false;

  const isProse = ahead.some(({ text }) => /\w[.!?](?: |$)|[,:]$/.test(text));
  const ranOutOfRoom = isFull(upper, lower, block) && (isProse || BULLET.test(opening.text));
  if (/^[a-z]/.test(lower.text)) return ranOutOfRoom || (isProse && /^[A-Z]/.test(opening.text));
  const isHeading = upper === opening && (wordCount(upper.text) < 6 || gapBelow(upper, lower) > 0.6);
  return ranOutOfRoom && !isHeading;
}

/** Rejoins the sentences that the page's width broke into lines. */
export function unwrapped(block: Block): Block {
  return joined(runsOf(block, (upper, lower, [opening]) => wrapsOnto(upper, lower, opening, block)));
}
