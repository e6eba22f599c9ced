import { LIMITS } from '../model/limits';
import type { Page } from '../model/page';
import {
  EMPTY_READING,
  type Reading,
  type ReadingContext,
  type ReadingResult,
  type TextResult,
} from '../model/reading';
import { checkReading } from './checking/check-reading';
import { type Clause, readClauses } from './clauses/read-clauses';
import { gatherThings } from './gathering/gather-things';
import { type ClauseReader, notesOf } from './gathering/notes';
import { findLeftovers } from './leftovers';
import { Memo } from './memo';
import { type MentionFinder, mentionFinder } from './mentions/find-mentions';
import type { Mention } from './mentions/when';
import { placeThings } from './resolving/items';
import { findStructure } from './structure/find-structure';
import { unwrap } from './wrapping/unwrap';

export type Reader = (text: string, context: ReadingContext) => TextResult;

/** The two stages that look at one sentence alone, and so can be remembered by its text. */
interface SentenceStages {
  findMentions: MentionFinder;
  readSentence: ClauseReader;
}

/** A text with too many items usually has them in its first part, so that is read first and the refusal is quick. */
const FIRST_PART_CHARS = LIMITS.captureChars / 5;

function runStages(text: string, context: ReadingContext, { findMentions, readSentence }: SentenceStages): Reading {
  const messages = unwrap(text);
  const segments = messages.map((message) => findStructure(message, findMentions));
  const notes = segments.flatMap((ofMessage) => notesOf(ofMessage, readSentence, context));
  const things = gatherThings(notes);
  const items = checkReading(placeThings(things, context), notes, findMentions);
  const leftovers = findLeftovers(segments.flat(), notes, things);
  return { ...EMPTY_READING, items, leftovers };
}

/** A reader for text that is being typed: it remembers the sentences of its last reading and reads only new ones. */
export function createReader(): (text: string, context: ReadingContext) => ReadingResult {
  const knownMentions = new Memo<Mention[]>();
  const knownClauses = new Memo<Clause[]>();

  return (text, context) => {
    if (text.length > LIMITS.captureChars) return { ok: false, limit: 'captureChars' };
    const findMentions = knownMentions.startReading(context.locale, mentionFinder(context.locale));
    const readSentence = knownClauses.startReading(context.locale, (sentence) => readClauses(sentence, findMentions));
    const read = (part: string): ReadingResult => {
      const reading = runStages(part, context, { findMentions, readSentence });
      return reading.items.length > LIMITS.captureItems ? { ok: false, limit: 'captureItems' } : { ok: true, reading };
    };
    const firstPart = text.length > 2 * FIRST_PART_CHARS ? read(text.slice(0, FIRST_PART_CHARS)) : undefined;
    return firstPart?.ok === false ? firstPart : read(text);
  };
}

export function readText(text: string, context: ReadingContext): TextResult {
  return createReader()(text, context);
}

export function readPage({ text }: Page, context: ReadingContext): ReadingResult {
  return createReader()(text, context);
}
