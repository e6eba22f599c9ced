import type { ReadingContext, TextSpan } from '../../model/reading';
import type { Instant } from '../../time/zone';
import { isIdle } from '../clauses/intent';
import type { Clause } from '../clauses/read-clauses';
import { spanOf } from '../excerpt';
import { isDated } from '../mentions/when';
import { pattern, wordsOf } from '../patterns';
import { sentAt } from '../resolving/sent-at';
import type { Segment } from '../structure/segment';
import type { Message } from '../wrapping/message';

/** A clause in its place in the text. */
export interface Note {
  clause: Clause;
  span: TextSpan;
  segment: Segment;
  /** The moment from which its relative words count. */
  now: Instant;
  dated: boolean;
  /** Whether it is in the user's own jottings, where every line counts, and not in a message from someone. */
  own: boolean;
}

export type ClauseReader = (text: string) => Clause[];

const SPEAKS_TO_READER = pattern`\b(?:your|you(?! (?:cards?|notes?))|we|our)\b`;
const MIN_PROSE_WORDS = 4;

function isAddressedToReader({ intent, leads, text, field, sender }: Clause): boolean {
  if (leads.has('noting') || leads.has('resolving')) return false;
  const isCourtesy = intent === 'boilerplate' || leads.has('greeting') || sender !== undefined || field === 'when';
  return isCourtesy || (intent !== 'task' && intent !== 'prep' && SPEAKS_TO_READER.test(text));
}

function isOwnWriting(message: Message, notes: Omit<Note, 'own'>[]): boolean {
  if (message.medium !== 'note') return false;
  const unmarked = notes.filter(({ segment }) => segment.role === 'sentence').map(({ clause }) => clause);
  const tasks = notes.filter(({ clause }) => clause.intent === 'task' && !clause.leads.has('asking')).length;
  const chat = unmarked.filter(
    ({ intent, text, agrees }) =>
      isIdle(intent) ||
      (agrees && intent !== 'task' && unmarked.length > 1 && text.length < 30) ||
      (intent !== 'task' &&
        /[.!?]$/.test(text) &&
        unmarked.length > 1 &&
        (intent !== 'label' || /[!?]$/.test(text)) &&
        (intent === 'label' || wordsOf(text).length >= MIN_PROSE_WORDS)),
  ).length;
  return unmarked.filter(isAddressedToReader).length * 2 + chat <= tasks / 2;
}

export function notesOf(segments: Segment[], read: ClauseReader, context: ReadingContext): Note[] {
  const message = segments[0]?.message;
  if (!message) return [];
  const now = message.stamp ? sentAt(message.stamp, read, context) : context.now;
  const notes = segments
    .filter(({ role }) => role !== 'aside')
    .flatMap((segment) =>
      read(segment.excerpt.text).map((clause) => ({
        clause,
        span: spanOf(segment.excerpt, clause.offset, clause.offset + clause.text.length),
        segment,
        now,
        dated: clause.whens.some(isDated),
        own: false,
      })),
    );
  const own = isOwnWriting(message, notes);
  for (const note of notes) note.own = own;
  return notes;
}
