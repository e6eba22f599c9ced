import { newReadItem, type ReadChange, type ReadItem, type ReadQuestion, type TextSpan } from '../../model/reading';
import type { Day } from '../../time/day';
import type { DraftReading } from '../draft/read-draft';
import type { RowAnchor } from '../draft/row-edit';
import { fingerprintOf, touchesAny, wordsAt } from '../spans';
import { titleFrom } from '../title-from';

/** One thing that a text says: there is this, this has changed, or are you free. Each becomes a row. */
export interface Statement {
  /** The same whenever these words are read again. */
  key: string;
  index: number;
  anchor: RowAnchor;
  words: string;
  /** What it would add, if it is about nothing in the plan. */
  item: ReadItem;
  /** Whether the reader would add that, offers it, or only heard of it changing. */
  standing: 'item' | 'maybe' | 'none';
  change?: ReadChange;
  question?: ReadQuestion;
}

type Said = Omit<Statement, 'key' | 'index' | 'anchor' | 'words'> & Pick<RowAnchor, 'role'>;

/** Something moved is among the items too, at its new time. */
function isTwin({ kind, becomes, source }: ReadChange, item: ReadItem): boolean {
  const isAtNewTime = (becomes.date ?? item.date) === item.date && (becomes.start ?? item.start) === item.start;
  return kind !== 'cancelled' && isAtNewTime && source.some((span) => touchesAny(item.source, span));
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
    return { standing: 'none', item, ...twin, role: 'change', change };
  });
  const questions = reading.questions.flatMap((question): Said[] => {
    const { title, durationMin, source, choices } = question;
    if (!choices[0]) return [];
    const item = newReadItem({ title, durationMin, source, date: choices[0].date, start: choices[0].start });
    return [{ role: 'question', standing: 'maybe', item, question }];
  });
  const picks = picked.map((item): Said => ({ role: 'pick', standing: 'item', item }));
  return [...changes, ...entries, ...picks, ...questions];
}

/** Items can share a heading's words, so each is tied to the words that name it. */
function namingSpan({ title, source }: ReadItem, text: string): TextSpan {
  const firstWord = title.toLowerCase().split(' ', 1)[0] ?? '';
  const namesIt = ({ start, end }: TextSpan): boolean => text.slice(start, end).toLowerCase().includes(firstWord);
  return source.reduce((best, next) => (namesIt(best) && !namesIt(next) ? best : next));
}

/** Gives 0 for a name's first time, 1 for its second, and so on. */
function tally(): (name: string) => number {
  const counts = new Map<string, number>();
  return (name) => {
    const earlier = counts.get(name) ?? 0;
    counts.set(name, earlier + 1);
    return earlier;
  };
}

export function statementsOf(read: DraftReading, today: Day): Statement[] {
  const [nthAtSpot, nthOnDay, nthOfWords] = [tally(), tally(), tally()];
  const placed = saidIn(read, today).map((said) => {
    const span = namingSpan(said.item, read.text);
    return { ...said, span, spot: `${said.role} ${span.start}` };
  });
  const sharedSpots = new Set(placed.map(({ spot }) => spot).filter((spot) => nthAtSpot(spot) > 0));
  return placed.map(({ role, span, spot, ...said }, index) => {
    const { source, ...asRead } = said.item;
    const words = wordsAt(read.text, source);
    const print = fingerprintOf(words);
    // An event's text differs in each export. Its sequence tells a move back from the old file pasted again.
    const sequence = (): string => /^SEQUENCE:\d+/m.exec(read.text.slice(span.start, span.end))?.[0] ?? '';
    const identity = (asRead.uid ?? said.change?.uid) ? fingerprintOf(JSON.stringify(asRead) + sequence()) : print;
    const nth = nthOnDay(`${spot} ${asRead.date}`);
    const anchor = { role, span, isShared: sharedSpots.has(spot), nth, words: print, asRead };
    return { ...said, index, words, anchor, key: `${role[0]}${identity}.${nthOfWords(role + identity)}` };
  });
}
