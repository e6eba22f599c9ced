import { pattern } from '@/core/reading/patterns';
import { startsWithTaskVerb } from '@/core/reading/words/verbs';
import { type Block, BULLET } from '../layout/blocks';
import { gapBelow, inOneColumn, nextAbove, nextBelow, runsOf, textOf, usualSize } from '../layout/box';
import { fieldOf } from '../layout/fields';
import { headlineOf } from '../layout/headline';
import { hasWhen, isOnlyDay, isOnlyWhen, isSentence, joined, type Phrase, phraseOf, wordCount } from '../layout/phrase';
import { CARRIES_ON, CONTACT, DEADLINE, SALUTATION, STAGE_OF_EVENT } from '../layout/words';
import { meansOf } from './journey';
import { asTheyStand, datesAPlan, isPrep, type Page, type PageKind, textsOf } from './page';

const LIST_HEADING = pattern`^(?:\w+ ){0,2}(?:to[ -]?do'?s?|list|shopping|groceries|jobs|chores|errands|tasks|reminders|this week|don'?t forget|remember)\W*$`;

const isTask = ({ text }: Phrase): boolean => BULLET.test(text) || startsWithTaskVerb(text);

/** Beside a table or a grid, only lines with a date of their own or something to bring are plans. */
export const asSchedule: PageKind = (page) => {
  if (!page.lines.some(({ finished }) => finished)) return undefined;

  const isPlan = (line: Phrase): boolean =>
    datesAPlan(line) && !isOnlyWhen(line) && (line.time !== '' || isSentence(line) || DEADLINE.test(line.rest));
  return asTheyStand(page.lines.filter((line) => line.finished || isPrep(line) || isPlan(line)));
};

/** A line stands closer to the name under it than to the line over it. */
function leadsTheNext(line: Phrase, lines: Phrase[]): boolean {
  const [above, below] = [nextAbove(line, lines), nextBelow(line, lines)];
  return below !== undefined && !isOnlyWhen(below) && (!above || gapBelow(line, below) + 0.2 < gapBelow(above, line));
}

function isTimedThing(line: Phrase): boolean {
  if (!line.time || line.day || isOnlyWhen(line)) return false;
  return !isSentence(line) && !fieldOf(line).label && !STAGE_OF_EVENT.test(line.rest);
}

/** Days as headings, with things at their own times under them. */
export const asAgenda: PageKind = ({ lines }) => {
  const things = lines.filter(isTimedThing);
  const headings = lines.filter((line) => isOnlyDay(line) || (line.day && !line.time && line.text.endsWith(':')));
  const start = lines.findIndex(
    (line, index) => headings.includes(line) && lines.slice(index + 1, index + 3).some((next) => things.includes(next)),
  );
  // In a programme, each date stands under its own name.
  const opening = headings.filter((heading) => leadsTheNext(heading, lines));
  const isProgramme = headings.length > 1 && opening.length === 0 && things.length <= headings.length;
  const hasSeveral = things.length >= 2 || opening.length >= Math.max(2, headings.length);
  if (start < 0 || isProgramme || !hasSeveral) return undefined;

  const end = lines.findLastIndex((line) => things.includes(line));
  const isListed = (line: Phrase, index: number): boolean =>
    index > start &&
    (isTask(line) ||
      (index < end && /^\d/.test(line.text)) ||
      headings.some((heading) => heading === lines[index - 1]));
  const spent = lines.filter((line, index) => hasWhen(line) || isPrep(line) || isListed(line, index));
  return { plans: [textsOf(spent).join('\n')], spent };
};

/** A sticky note is one thing, however many lines it takes. */
function isOneNote(block: Block): boolean {
  const count = (part: 'day' | 'time'): number => block.filter((line) => line[part]).length;
  const [first, ...others] = block;
  const isList =
    block.filter(isTask).length > 1 || (first !== undefined && isOnlyDay(first) && !others.some(isOnlyWhen));
  return !isList && count('day') <= 1 && count('time') <= 1 && block.some(isOnlyWhen) && wordCount(textOf(block)) <= 12;
}

function jottedThings(blocks: Block[]): Phrase[] {
  const lines = blocks.flatMap((block) => {
    const note = block.filter((line) => !isPrep(line));
    return isOneNote(note) ? [phraseOf(note), ...block.filter(isPrep)] : block;
  });
  const daysLead = lines
    .filter(({ text }) => !LIST_HEADING.test(text))
    .slice(0, 1)
    .some(isOnlyDay);
  const finishes = (upper: Phrase, lower: Phrase, thing: Phrase[]): boolean => {
    const repeats = thing.some(({ day, time }) => (day && lower.day) || (time && lower.time));
    if (repeats || !inOneColumn(upper, lower) || BULLET.test(lower.text) || LIST_HEADING.test(upper.text)) return false;
    const next = lines[lines.indexOf(lower) + 1];
    const isHeading =
      isOnlyDay(lower) && next !== undefined && !next.day && !isOnlyWhen(next) && (daysLead || next.time !== '');
    return CARRIES_ON.test(lower.text) || (isOnlyWhen(lower) && !isHeading);
  };
  return joined(runsOf(lines, finishes));
}

function looksPrinted({ all, lines }: Page): boolean {
  const headline = headlineOf(lines);
  const standsOut = headline !== undefined && !hasWhen(headline) && headline.size > 1.4 * usualSize(lines);
  const hasSmallPrint = lines.length < all.length || lines.some((line) => CONTACT.test(line.text) && !isTask(line));
  const isFormOrLetter = lines.some((line) => fieldOf(line).label !== '' || SALUTATION.test(line.text));
  const hasProse = lines.filter(isSentence).length > 1 || lines.some(({ text }) => wordCount(text) > 12);
  return standsOut || hasSmallPrint || isFormOrLetter || hasProse || meansOf(lines) !== undefined;
}

/** Someone's own notes: short lines of one size, with none of the marks of print. Every line is a plan. */
export const asJottings: PageKind = (page) => {
  const things = jottedThings(page.blocks);
  const isOneEvent = things.filter(datesAPlan).length <= 1 && page.lines.some(isOnlyWhen);
  const unexplained = things.filter((thing) => !hasWhen(thing) && !isTask(thing));
  const readsAsList = unexplained.length <= (isOneEvent ? 0 : (2 / 3) * things.length);
  const isTitledList = page.all.slice(0, 2).some(({ text }) => LIST_HEADING.test(text));
  const isOwn = !page.hasDateline && (isTitledList || (readsAsList && !looksPrinted(page)));
  return isOwn ? { plans: [textsOf(things).join('\n')], spent: page.all } : undefined;
};
