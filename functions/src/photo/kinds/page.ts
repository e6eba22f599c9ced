import { pattern } from '@/core/reading/patterns';
import { WEEKDAY } from '@/core/reading/words/calendar';
import { type Block, blocksOf, BULLET, unwrapped } from '../layout/blocks';
import { splitFields } from '../layout/fields';
import { hasWhen, type Phrase, wordCount } from '../layout/phrase';
import { PAPERWORK, PREP, PRICE } from '../layout/words';

export interface Page {
  blocks: Block[];
  /** Every line, in reading order. */
  all: Phrase[];
  /** The lines that may tell of a plan: no opening hours, prices or dates of issue. */
  lines: Phrase[];
  /** It says when it was written, as a letter or a mail does. */
  hasDateline: boolean;
}

export interface Selection {
  /** Paragraphs for the reader to find items in. */
  plans: string[];
  /** The lines that those paragraphs say in full. */
  spent: Phrase[];
}

/** Picks out the plans on one kind of page, and passes on any other. */
export type PageKind = (page: Page) => Selection | undefined;

const RUN_OF_WEEKDAYS = pattern`^${WEEKDAY} ?(?:-|to) ?${WEEKDAY}\b`;
const MAX_PAPERWORK_WORDS = 16;

export function pageOf(phrases: Phrase[], hasDateline: boolean): Page {
  const blocks = blocksOf(phrases).map((block) => unwrapped(block).flatMap(splitFields));
  const all = blocks.flat();
  const areHours = (line: Phrase): boolean =>
    RUN_OF_WEEKDAYS.test(line.day) &&
    line.time !== '' &&
    all.some((other) => other.time && !RUN_OF_WEEKDAYS.test(other.day));
  const isPaperwork = (line: Phrase): boolean =>
    hasWhen(line) && wordCount(line.rest) <= MAX_PAPERWORK_WORDS && (PAPERWORK.test(line.text) || areHours(line));
  const prices = all.filter(({ text }) => PRICE.test(text));
  const isPrice = (line: Phrase): boolean => prices.length >= 3 && prices.includes(line);
  return { blocks, all, hasDateline, lines: all.filter((line) => !line.aside && !isPaperwork(line) && !isPrice(line)) };
}

export const textsOf = (lines: Phrase[]): string[] =>
  lines.map(({ text, finished }) => (finished ? text : text.replace(BULLET, '- ')));

export const asTheyStand = (lines: Phrase[]): Selection => ({ plans: textsOf(lines), spent: lines });

/** The lines that say what to bring or wear, and the lists under them. */
export function prepLinesOf({ blocks }: Page): Phrase[] {
  return blocks.flatMap((block, index) => {
    const heading = block.findIndex(({ text }) => PREP.test(text) && /(?::|\bto (?:bring|pack|wear))$/i.test(text));
    if (heading < 0) return block.filter(({ text, finished }) => !finished && PREP.test(text));
    return [...block.slice(heading), ...(heading === block.length - 1 ? (blocks[index + 1] ?? []) : [])];
  });
}
