import { groupBy } from '../../model/collections';
import {
  type Doubt,
  newReadItem,
  type ReadChange,
  type Reading,
  type ReadItem,
  type ReadQuestion,
  type TextSpan,
} from '../../model/reading';
import { fingerprintOf, sentencesAround, touches, touchesAny, wordsAt } from '../../model/spans';
import type { Day } from '../../time/day';
import type { DraftReading } from '../draft/read-draft';
import type { RowAnchor } from '../draft/row-edit';
import { titleFrom } from '../title-from';
import type { Planned } from './planned';

/** A change that the plan has borne out, with what it is about. */
export interface FoundChange extends ReadChange {
  key: string;
  /** None, where it can't be told which of the choices is meant, if any. */
  targets: Planned[];
  choices: Planned[];
  isTie: boolean;
  /** The reader's item for the same words. */
  twin?: ReadItem;
  /** The series that one weekday of the target's goes on as. */
  sequel?: ReadItem;
  /** It is made, but marked for the user to check. */
  doubt?: Doubt;
}

export interface SettledReading extends Reading {
  changes: (ReadChange | FoundChange)[];
}

/** One thing that a text says: there is this, this has changed, or are you free. Each becomes a row. */
export interface Statement {
  /** The same whenever these words are read again. */
  key: string;
  index: number;
  anchor: RowAnchor;
  /** Its whole sentences, and whether no other item is in them. */
  words: string;
  isAlone: boolean;
  /** What it would add, if it is about nothing in the plan. */
  item: ReadItem;
  /** Whether the reader would add that, offers it, or only heard of it changing. */
  standing: 'item' | 'maybe' | 'none';
  change?: ReadChange | FoundChange;
  /** Where its one time is an item already, its standing is `none`, and only a reply is wanted. */
  question?: ReadQuestion;
}

type Said = Omit<Statement, 'key' | 'index' | 'anchor' | 'words' | 'isAlone'> & Pick<RowAnchor, 'role'>;

/** Something moved is among the items too, at its new time. */
function isTwin(change: ReadChange | FoundChange, item: ReadItem): boolean {
  if ('key' in change) return change.twin === item;
  const { kind, becomes, source } = change;
  const isAtNewTime = (becomes.date ?? item.date) === item.date && (becomes.start ?? item.start) === item.start;
  return kind !== 'cancelled' && isAtNewTime && source.some((span) => touchesAny(item.source, span));
}

/** The old time of a change, or a time that a question offers, is no maybe of its own. */
function isSaidAlready({ date, source }: ReadItem, { changes, questions }: Reading): boolean {
  const overlaps = (other: { source: TextSpan[] }): boolean => source.some((span) => touchesAny(other.source, span));
  return (
    changes.some((change) => (change.was.date ?? date) === date && overlaps(change)) ||
    questions.some((question) => question.choices.some((choice) => choice.date === date) && overlaps(question))
  );
}

function saidIn({ text, reading, picked }: DraftReading, today: Day): Said[] {
  const entries = new Set<Said>([
    ...reading.items.map((item) => ({ role: 'item', standing: 'item', item }) as const),
    ...reading.maybes.map((item) => ({ role: 'item', standing: 'maybe', item }) as const),
  ]);
  const changes = reading.changes.map((change): Said => {
    const twin = [...entries].find(({ item }) => isTwin(change, item));
    if (twin) entries.delete(twin);
    const { was, becomes, source } = change;
    const title = change.title ?? titleFrom(wordsAt(text, source));
    const item = newReadItem({ title, date: was.date ?? today, start: was.start ?? null, ...becomes, source });
    const standing = twin?.standing ?? (change.kind === 'moved' && 'key' in change && becomes.date ? 'item' : 'none');
    const named =
      twin && ('key' in change || change.uid ? twin.item : { ...twin.item, title: change.title ?? twin.item.title });
    return { standing, item: named ?? item, role: 'change', change };
  });
  const questions = reading.questions.flatMap((question): Said[] => {
    const { title, durationMin, source, choices } = question;
    if (!choices[0]) return [];
    const item = newReadItem({ title, durationMin, source, date: choices[0].date, start: choices[0].start });
    const isAnItem =
      choices.length === 1 && reading.items.some(({ date, start }) => date === item.date && start === item.start);
    return [{ role: 'question', standing: isAnItem ? 'none' : 'maybe', item, question }];
  });
  const picks = picked.map((item): Said => ({ role: 'pick', standing: 'item', item }));
  const others = [...entries].filter(({ standing, item }) => standing === 'item' || !isSaidAlready(item, reading));
  return [...changes, ...others, ...picks, ...questions];
}

/** Items can share a heading's words, so each is tied to its own words in the sentence that names it. */
function namingSpan({ title, source }: ReadItem, sentences: TextSpan[], text: string): TextSpan {
  const firstWord = title.toLowerCase().split(' ', 1)[0] ?? '';
  const namesIt = ({ start, end }: TextSpan): boolean => text.slice(start, end).toLowerCase().includes(firstWord);
  const sentence = sentences.reduce((best, next) => (namesIt(best) && !namesIt(next) ? best : next));
  const own = source.filter((span) => touches(span, sentence));
  return { start: (own[0] ?? sentence).start, end: (own.at(-1) ?? sentence).end };
}

export function statementsOf(read: DraftReading, today: Day): Statement[] {
  const { text } = read;
  const placed = saidIn(read, today).map((said) => {
    const sentences = sentencesAround(said.item.source, text);
    return { ...said, span: namingSpan(said.item, sentences, text), words: wordsAt(text, sentences) };
  });
  const [byTitle, byWords] = [groupBy(placed, ({ item }) => item.title), groupBy(placed, ({ words }) => words)];
  return placed.map((one, index) => {
    const { role, span, ...said } = one;
    const { source, ...asRead } = said.item;
    const namesakes = byTitle.get(asRead.title) ?? [];
    const nth = namesakes.filter((other) => other.role === role && other.words === said.words).indexOf(one);
    // An event's text differs in each export. Its sequence tells a move back from the old file pasted again.
    const sequence = (): string => /^SEQUENCE:\d+/m.exec(text.slice(span.start, span.end))?.[0] ?? '';
    const identity =
      (asRead.uid ?? said.change?.uid) ? JSON.stringify(asRead) + sequence() : `${asRead.title} ${said.words}`;
    const key = said.change && 'key' in said.change ? said.change.key : `${role[0]}${fingerprintOf(identity)}.${nth}`;
    const isShared = namesakes.some(
      (other) => other !== one && other.standing === said.standing && touches(other.span, span),
    );
    const isAlone = (byWords.get(said.words) ?? []).every((other) => other === one || other.standing === 'maybe');
    const anchor = { id: `${key} ${span.start}`, role, span, isShared, words: fingerprintOf(said.words), asRead };
    return { ...said, index, key, anchor, isAlone };
  });
}
