import { rowsOf, runsOf } from './arrange';
import { gapBelow, ofOneSize, widthOf } from './box';
import {
  type Cell,
  figuresIn,
  hasDate,
  hasFigure,
  isFigures,
  isMonthHeading,
  opensWithDay,
  type Phrase,
  phraseOf,
  wordCount,
} from './phrase';

const BULLET = /^(?:[-*·•▪●>]|\d\d?[.)](?= \D))\s*/;
const LABEL = /^\p{Lu}[\p{L} ]{1,20}:(?: |$)/u;
const SENTENCE_END = /[.!?:]["'”’)]?$/;
/** No line ends like this but for want of room. */
const UNFINISHED =
  /(?:[&@/–-]|(?:^| )(?:an?|the|of|to|at|on|in|by|and|or|with|for|from|your|our|is|are|be|will|until|between|due|next|this))$/;

const opensWithFigure = (line: Phrase): boolean =>
  opensWithDay(line) || figuresIn(line.text.replace(BULLET, '').split(/[ :]/, 1).join()).length > 0;
export const isUnfinished = ({ text }: Phrase): boolean =>
  UNFINISHED.test(/[a-z]|\bA$/.test(text) ? text : text.toLowerCase()) || text.lastIndexOf('(') > text.lastIndexOf(')');

/** The next line's first word would not have fitted on this one. */
function isFull(line: Phrase, next: Phrase, block: Phrase[]): boolean {
  const nextWord = (widthOf(next) * (next.text.search(/ |$/) + 2)) / next.text.length;
  const measure = Math.max(...block.filter((other) => ofOneSize(other, line, 1.25)).map(widthOf));
  return widthOf(line) + nextWord > 0.97 * measure;
}

function isOneHeadline(upper: Phrase, lower: Phrase, run: Phrase[], block: Phrase[], usualSize: number): boolean {
  const isCapitals = ({ text }: Phrase): boolean => !/\p{Ll}/u.test(text);
  const standsOut = (line: Phrase): boolean =>
    line.size > 1.2 * usualSize || (isCapitals(line) && wordCount(line) <= 3 && !block.every(isCapitals));
  const isDisplay = (line: Phrase): boolean =>
    standsOut(line) && !isFigures(line) && !hasDate(line) && !hasFigure(line.text, 'clock');
  const isShort = wordCount(phraseOf([...run, lower])) <= 12;
  return [upper, lower].every(isDisplay) && ofOneSize(upper, lower, 1.35) && isShort && !/presents?$/i.test(upper.text);
}

function wrapsOnto(upper: Phrase, lower: Phrase, run: Phrase[], block: Phrase[], usualSize: number): boolean {
  const entry = phraseOf(run);
  if ((BULLET.test(lower.text) && !isFigures(lower)) || LABEL.test(lower.text) || !ofOneSize(upper, lower))
    return false;
  if (isUnfinished(upper) || (upper.text.endsWith(',') && opensWithDay(lower))) return true;
  if (isMonthHeading(lower) && !/\d(?:st|nd|rd|th)$| \d\d?$/.test(upper.text)) return false;
  if (SENTENCE_END.test(upper.text)) return /^[a-z]/.test(lower.text) && !upper.text.endsWith(':');
  if (isOneHeadline(upper, lower, run, block, usualSize)) return true;
  if (/^[a-z]+\b(?![.@]\w)/.test(lower.text) && wordCount(upper) >= 6 && /^[A-Z]/.test(entry.text)) return true;
  // A list may set each name under its date.
  const fromTheEnd = block.slice(block.findIndex(hasDate)).reverse();
  const takeTurns =
    fromTheEnd.length > 5 &&
    fromTheEnd.every((line, index) => (isFigures(line) && hasDate(line)) === (index % 2 === 1));
  if (takeTurns && fromTheEnd.includes(upper)) return isFigures(upper);
  const isInDatedList = opensWithDay(entry) && !isFigures(entry) && block.filter(opensWithDay).length > 1;
  if (isInDatedList && lower.figures.join() === 'clock' && !hasFigure(entry.text, 'clock')) return true;
  if (wordCount(entry) < 3 || isFigures(entry) || !isFull(upper, lower, block)) return false;

  const [ahead = []] = runsOf(block.slice(block.indexOf(lower)), (line, next) => isFull(line, next, block));
  const isProse = ahead.some(({ text }) => /\w\w[.!?](?: |$)|[,:]$/.test(text));
  if (/^[a-z]/.test(lower.text)) return !isFigures(upper) && (isProse || !/^[a-z]/.test(entry.text));
  if (hasDate(entry) && hasDate(lower) && !/[.!?](?: |$)/.test(`${entry.text} ${lower.text}`)) return false;
  // In a list whose entries open alike, a line that does not is the rest of the one before.
  const opensEntry = (line: Phrase): boolean =>
    BULLET.test(line.text) || (opensWithFigure(line) && (!isFigures(line) || hasDate(line)));
  if (opensEntry(entry) && block.filter(opensEntry).length > (/^\p{L}/u.test(entry.text) ? 2 : 1))
    return !opensEntry(lower);
  const isHeading = run.length === 1 && (wordCount(upper) < 6 || gapBelow(upper, lower) > 0.6);
  const isSentence = (entry.text.match(/ [a-z]/g) ?? []).length >= 2;
  return isProse && isSentence && !isHeading;
}

/** Rejoins the sentences, entries and headlines that the width of a block broke into lines. */
export function unwrapped(block: Phrase[], usualSize: number): Phrase[] {
  return runsOf(block, (upper, lower, run) => wrapsOnto(upper, lower, run, block, usualSize)).map(phraseOf);
}

/** The things written in one cell. Each has one time at most, before its name or after it. */
export function cellOf(phrases: Phrase[], partingGap = 0.7): Cell {
  const isTimed = ({ text }: Phrase): boolean => hasFigure(text, 'clock');
  const areOfOneGroup = (upper: Phrase, lower: Phrase): boolean => {
    const mayWrap = isFigures(upper) || isUnfinished(upper) || !/^\p{Lu}/u.test(lower.text);
    return gapBelow(upper, lower) < (isFigures(lower) ? 1.2 : mayWrap ? 0.7 : partingGap);
  };
  return runsOf(rowsOf(phrases).map(phraseOf), areOfOneGroup).flatMap((group) => {
    const carriesOn = (last: Phrase, next: Phrase, entry: Phrase[]): boolean => {
      const isMidSentence = last.text.includes('. ') && /^\S+(?: [AP]M)? [a-z]{3}/.test(next.text);
      if (isUnfinished(last) || isMidSentence || !entry.some(isTimed)) return true;
      return isTimed(group[0]) ? !isTimed(next) : !group.slice(group.indexOf(next)).some(isTimed);
    };
    return runsOf(group, carriesOn).map(phraseOf);
  });
}
