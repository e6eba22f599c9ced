import { LIMITS } from '../model/limits';
import type { ReadingContext, ReadingResult } from '../model/reading';
import { type Clause, readClauses } from './clauses/read-clauses';
import { gatherThings } from './gathering/gather-things';
import { type ClauseReader, notesOf } from './gathering/notes';
import { findLeftovers } from './leftovers';
import { Memo } from './memo';
import { type MentionFinder, mentionFinder } from './mentions/find-mentions';
import type { Mention } from './mentions/when';
import { resolveItems } from './resolving/items';
import { findStructure } from './structure/find-structure';
import { unwrap } from './wrapping/unwrap';

export type Reader = (text: string, context: ReadingContext) => ReadingResult;

/** A reader for text that is being typed: it remembers the sentences of its last reading and reads only new ones. */
export function createReader(): Reader {
  const knownMentions = new Memo<Mention[]>();
  const knownClauses = new Memo<Clause[]>();

  return (text, context) => {
    if (text.length > LIMITS.captureChars) return { ok: false, limit: 'captureChars' };
    const findMentions: MentionFinder = knownMentions.startReading(context.locale, mentionFinder(context.locale));
    const read: ClauseReader = knownClauses.startReading(context.locale, (sentence) =>
      readClauses(sentence, findMentions),
    );

    const messages = unwrap(text);
    const segments = messages.map((message) => findStructure(message, findMentions));
    const notes = segments.flatMap((ofMessage) => notesOf(ofMessage, read, context));
    const things = gatherThings(notes, context.zone);
    const items = resolveItems(things, context);
    if (items.length > LIMITS.captureItems) return { ok: false, limit: 'captureItems' };
    return { ok: true, reading: { items, leftovers: findLeftovers(segments.flat(), notes, things) } };
  };
}

export function readText(text: string, context: ReadingContext): ReadingResult {
  return createReader()(text, context);
}
