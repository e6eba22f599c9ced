import type { ReadingContext, TextSpan } from '../../model/reading';
import { isIdle } from '../clauses/intent';
import type { Clause } from '../clauses/read-clauses';
import { spanOf } from '../excerpt';
import { isDated } from '../mentions/when';
import { pattern } from '../patterns';
import { type Moment, momentAt, sentAt } from '../resolving/sent-at';
import type { Segment } from '../structure/segment';
import { CHAT_SPEAK } from '../words/messages';
import type { Message } from '../wrapping/message';
import { withTimeLinesJoined } from './time-lines';

/** A clause in its place in the text. */
export interface Note {
  clause: Clause;
  span: TextSpan;
  segment: Segment;
  /** The moment from which its relative words count. */
  now: Moment;
  dated: boolean;
  /** The length of the message that it is part of. */
  messageChars: number;
  /** Whether it is in the user's own jottings, where every line counts, and not in a message from someone. */
  own: boolean;
  /** Whether "I" in it is the user. */
  fromUser: boolean;
  previous?: Note;
}

export type ClauseReader = (text: string) => Clause[];

export const isListed = ({ segment }: Note): boolean => segment.role === 'entry' || segment.role === 'row';

/** Whether a word such as "then" joins the note to what comes before it in its sentence. */
export const isJoinedBy = (word: string, { segment, clause }: Note): boolean =>
  segment.excerpt.text.endsWith(` ${word} `, clause.offset);

export const DAY_BEFORE = pattern`\bthe (?:day|night|evening) before\W*(?:$| to )`;
export const DAY_AFTER = pattern`\bthe (?:(?:next|following) (?:day|morning|evening)|(?:day|morning) after(?! \w{3}))\b`;
export const THAT_DAY = pattern`\b(?:(?:same|that|on the) (?:day|evening|night|afternoon|morning)|(?:by|before) then|beforehand)\b`;
const SPEAKS_TO_READER = pattern`\b(?:your|ur|u|you(?! (?:cards?|notes?))|we|our|confirmed|confirmation|${CHAT_SPEAK})\b|[:;]-?[)(]`;

function isAddressedToReader({ intent, leads, body, text, field, sender }: Clause): boolean {
  if (leads.has('noting') || leads.has('resolving')) return false;
  const isCourtesy =
    intent === 'boilerplate' ||
    (intent === 'smallTalk' && /[.!]$/.test(text)) ||
    leads.has('greeting') ||
    sender !== undefined ||
    field === 'when';
  return isCourtesy || (intent === 'task' || intent === 'prep' ? /\byour\b/i : SPEAKS_TO_READER).test(body);
}

function isConversation({ intent, text, title, agrees, isStatement }: Clause): boolean {
  return (
    isIdle(intent) ||
    intent === 'cancellation' ||
    intent === 'refusal' ||
    (agrees && !title) ||
    /[!?]$/.test(text) ||
    (isStatement && text.endsWith('.'))
  );
}

/** A club's or school's dates: several of them, and no undated job or bullet such as a to-do list has. */
function isListOfDates(notes: Note[]): boolean {
  const dates = notes.filter(
    ({ clause }) => clause.whens[0]?.day?.form === 'date' && clause.title && clause.intent !== 'task',
  );
  return (
    dates.length >= 3 &&
    !notes.some(
      (note) => !note.dated && (note.clause.intent === 'task' || isListed(note) || /^[a-z]/.test(note.clause.text)),
    )
  );
}

/** Jottings are short lines with no full stops. A message from someone greets, chats, or speaks of "you" and "we". */
function isOwnWriting(message: Message, notes: Note[]): boolean {
  if (message.medium !== 'note' || isListOfDates(notes)) return false;
  const unmarked = notes.filter(({ segment }) => segment.role === 'sentence').map(({ clause }) => clause);
  const jottings = notes.filter(
    ({ clause, dated, segment }) =>
      (clause.intent === 'task' ||
        (segment.role === 'entry' && !dated) ||
        (clause.intent === 'label' && dated && clause.title)) &&
      clause.leads.size === 0 &&
      !/[.!?]$/.test(clause.text),
  );
  const conversation = notes.length > 1 ? unmarked.filter(isConversation).length : 0;
  return 2 * unmarked.filter(isAddressedToReader).length + conversation <= jottings.length / 2;
}

export function notesOf(segments: Segment[], read: ClauseReader, context: ReadingContext): Note[] {
  const message = segments[0]?.message;
  if (!message) return [];
  const now = momentAt(message.stamp ? sentAt(message.stamp, read, context) : context.now, context.zone);
  const messageChars = message.lines.reduce((sum, { text }) => sum + text.length, 0);
  const notes: Note[] = [];
  for (const segment of segments) {
    if (segment.role === 'aside') continue;
    for (const clause of read(segment.excerpt.text)) {
      notes.push({
        clause,
        span: spanOf(segment.excerpt, clause.offset, clause.offset + clause.text.length),
        segment,
        now,
        dated:
          clause.whens.some(isDated) ||
          (clause.intent === 'task' && DAY_BEFORE.test(clause.text)) ||
          (clause.intent === 'plan' && /\bdue\b/i.test(clause.text) && THAT_DAY.test(clause.text)),
        messageChars,
        own: false,
        fromUser: false,
        previous: notes.at(-1),
      });
    }
  }
  const own = isOwnWriting(message, notes);
  const fromUser =
    message.medium === 'note'
      ? own || !notes.some(({ clause }) => isAddressedToReader(clause) || clause.agrees || /[!?]$/.test(clause.text))
      : /^(?:me|you)$/i.test(message.sender ?? '');
  for (const note of notes) {
    note.own = own;
    note.fromUser = fromUser;
  }
  return message.medium === 'chat' ? notes : withTimeLinesJoined(notes);
}
