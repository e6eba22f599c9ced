import { groupBy, memoise } from '../../../model/collections';
import type { TextSpan } from '../../../model/reading';
import { type Cue, type Remark, type RemarkTime, says } from '../../../model/remark';
import { isSameWord, nameWordsOf, type PlacedWord, placedWordsOf, STEM_CHARS } from '../names';

/** What bears on a clause lies within so many clauses and sentences of it. */
const REACH = { clauses: 12, sentences: 7 };
const MAX_MENTIONS = 8;
const LONG_CHARS = 450;
const SAY_NOTHING: Cue[] = [
  'list',
  'every',
  'afterThat',
  'if',
  'supposed',
  'past',
  'asked',
  'agreed',
  'booked',
  'extra',
  'same',
];

export interface Mention extends RemarkTime {
  clause: Clause;
  /** Rises through the text. */
  order: number;
}

export interface Clause extends Remark {
  index: number;
  mentions: Mention[];
}

export const anySays = (clauses: readonly Clause[], ...cues: Cue[]): boolean =>
  clauses.some((clause) => says(clause, ...cues));

export function mayTellOfChange({ cues, prep, laterByMin, mentions }: Clause): boolean {
  const isTelling = ({ role, form, trail }: Mention, at: number): boolean =>
    role !== null || form === 'weekly from' || (trail === "'s" && at < mentions.length - 1);
  return (
    Boolean(laterByMin) || prep.length > 0 || mentions.some(isTelling) || cues.some((cue) => !SAY_NOTHING.includes(cue))
  );
}

/** Of things in text order, those that reach into a span. */
function within<Thing>(things: Thing[], spanOf: (thing: Thing) => TextSpan, { start, end }: TextSpan): Thing[] {
  const countOf = (isBefore: (span: TextSpan) => boolean): number => {
    let [low, high] = [0, things.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (isBefore(spanOf(things[middle] as Thing))) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return things.slice(
    countOf((span) => span.end <= start),
    countOf((span) => span.start < end),
  );
}

/** A text's remarks, and where its words stand. It remembers its answers. */
export class Message {
  readonly clauses: Clause[];
  readonly words: Set<string>;
  /** Much of a long text is about nothing in the plan, and its stray words must count for less. */
  readonly isLong: boolean;
  private readonly placed: PlacedWord[];
  private readonly byStem: Map<string, string[]>;

  constructor(
    readonly text: string,
    remarks: readonly Remark[],
  ) {
    let order = 0;
    const inOrder = [...remarks].sort((left, right) => left.source[0].start - right.source[0].start);
    this.clauses = inOrder.map((remark, index) => {
      const clause: Clause = { ...remark, index, mentions: [] };
      clause.mentions = remark.times.map((time) => ({ ...time, clause, order: order++ }));
      return clause;
    });
    this.isLong = text.length > LONG_CHARS;
    this.placed = placedWordsOf(text);
    this.words = new Set(this.placed.map(({ word }) => word));
    this.byStem = groupBy(this.words, (word) => word.slice(0, STEM_CHARS));
  }

  clausesIn(span: TextSpan): Clause[] {
    return within(this.clauses, ({ source }) => source[0], span);
  }

  wordsIn(span: TextSpan): PlacedWord[] {
    return within(this.placed, (word) => word, span);
  }

  /** In text order, with itself. */
  readonly around = memoise(({ index, sentence }: Clause): Clause[] =>
    this.clauses
      .slice(Math.max(0, index - REACH.clauses), index + REACH.clauses + 1)
      .filter((other) => Math.abs(other.sentence - sentence) <= REACH.sentences),
  );

  /** The nearest first. */
  readonly mentionsAround = memoise((clause: Clause): Mention[] =>
    [...this.around(clause)]
      .sort((left, right) => Math.abs(left.index - clause.index) - Math.abs(right.index - clause.index))
      .flatMap(({ mentions }) => mentions)
      .slice(0, MAX_MENTIONS),
  );

  readonly sentenceOf = memoise((clause: Clause): Clause[] =>
    this.around(clause).filter(({ sentence }) => sentence === clause.sentence),
  );

  readonly subjectWordsOf = memoise(({ subject }: Clause): string[] => nameWordsOf(subject));

  /** The forms in which the text has a word of a name. */
  readonly formsOf = memoise((word: string): string[] =>
    (this.byStem.get(word.slice(0, STEM_CHARS)) ?? []).filter((other) => isSameWord(word, other)),
  );

  has(clause: Clause, word: string): boolean {
    return this.wordsIn(clause.source[0]).some((placed) => isSameWord(word, placed.word));
  }
}
