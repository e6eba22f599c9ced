import { pattern } from '@/core/reading/patterns';
import { startsWithTaskVerb } from '@/core/reading/words/verbs';
import { type Block, BULLET } from './blocks';
import { inOneColumn, runsOf, textOf, usualSize } from './box';
import { fieldOf } from './fields';
import { headlineOf } from './headline';
import { hasWhen, isOnlyDay, isOnlyWhen, joined, type Phrase, phraseOf, wordCount } from './phrase';
import { CARRIES_ON, CONTACT, RECEIPT_TOTAL, SALUTATION } from './words';

const LIST_HEADING = pattern`^(?:\w+ ){0,2}(?:to[ -]?do'?s?|list|jobs|chores|errands|tasks|reminders|this week|don'?t forget|remember)\W*$`;
const PRICE = /[$£€]\d|^\d+\.\d\d$/;

const isTimedThing = (line?: Phrase): boolean =>
  line !== undefined && line.time !== '' && line.day === '' && !isOnlyWhen(line);

/** Days as headings, with things at their own times under them. The core reader takes that as it stands. */
export function isAgenda(lines: Phrase[]): boolean {
  const things = lines.filter(
    (line) =>
      isTimedThing(line) &&
      !fieldOf(line).label &&
      !/\b(?:doors?|starts?|show|ends?|depart\w*|arriv\w+|board\w+)\b/i.test(line.rest),
  );
  return (
    things.length >= 2 &&
    lines.some((line, index) => isOnlyDay(line) && things.some((thing) => thing === lines[index + 1]))
  );
}

/** Someone's own jottings: short lines of one size, with none of the marks of print. */
export function areJottings(lines: Phrase[]): boolean {
  if (lines.slice(0, 2).some(({ text }) => LIST_HEADING.test(text))) return true;
  const isPrinted = (line: Phrase): boolean =>
    Boolean(line.finished || line.aside || fieldOf(line).label) ||
    [CONTACT, PRICE, RECEIPT_TOTAL, SALUTATION].some((mark) => mark.test(line.text));
  const headline = headlineOf(lines);
  const plans = lines.filter((line) => hasWhen(line) || startsWithTaskVerb(line.text) || BULLET.test(line.text));
  const standsOut = headline !== undefined && !hasWhen(headline) && headline.size > 1.45 * usualSize(lines);
  return !standsOut && !lines.some(isPrinted) && plans.length >= 0.33 * lines.length;
}

/** A sticky note is one thing, however many lines it takes. */
function isOneNote(block: Block): boolean {
  const count = (part: 'day' | 'time'): number => block.filter((line) => line[part]).length;
  const isList = block.filter(({ text }) => BULLET.test(text) || startsWithTaskVerb(text)).length > 1;
  return (
    !isList &&
    count('day') <= 1 &&
    count('time') <= 1 &&
    block.slice(1).some(isOnlyWhen) &&
    wordCount(textOf(block)) <= 12
  );
}

/** One line for each thing jotted down. */
export function jottedLines(blocks: Block[]): Phrase[] {
  const lines = blocks.flatMap((block) => (isOneNote(block) ? phraseOf(block) : block));
  const finishes = (upper: Phrase, lower: Phrase, thing: Phrase[]): boolean => {
    const repeats = thing.some(({ day, time }) => (day && lower.day) || (time && lower.time));
    if (repeats || !inOneColumn(upper, lower) || BULLET.test(lower.text) || LIST_HEADING.test(upper.text)) return false;
    const next = lines[lines.indexOf(lower) + 1];
    const isHeading =
      isOnlyDay(lower) &&
      next !== undefined &&
      inOneColumn(lower, next) &&
      !isOnlyWhen(next) &&
      lines.slice(0, 2).some(isOnlyDay);
    return CARRIES_ON.test(lower.text) || (isOnlyWhen(lower) && !isHeading);
  };
  return joined(runsOf(lines, finishes));
}
