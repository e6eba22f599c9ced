import { groupBy, memoise } from '../../../model/collections';
import type { TextSpan } from '../../../model/reading';
import { type Cue, type Remark, type RemarkTime, says } from '../../../model/remark';
import { isAmong, isGeneral, isSameWord, nameWordsOf, type PlacedWord, placedWordsOf, STEM_CHARS } from '../names';
import { levelOf } from './facts/facts';

/** What bears on a clause lies within so many clauses and sentences of it. */
const REACH = { clauses: 12, sentences: 7 };
const MAX_MENTIONS = 8;
const ROOT_CHARS = 5;
const LONG_CHARS = 450;
const SMALL_WORD = /(\b(?:no|an?|the|my|your|our|his|her|their|at|for|with|to|of|in|on|and)|'s) (?:the |an? )?$/;
const OPENS = {
  reason: /^\W*(?:because|as|since|cos|due to|owing to)\b(?!.*, )/i,
  upshot: /^\W*(?:so(?! that (?:it|we|you|I) | \w+ can )|therefore|hence)\b/i,
};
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

/** Something is to be at another time. */
export const PROMPTS: Cue[] = ['moved', 'instead', 'relative', 'sameTime', 'onward', 'once'];
/** Something has gone wrong. */
export const SETBACKS: Cue[] = ['off', 'dropped', 'none', 'not', 'unable', 'excuse', 'shut', 'ending', 'sorry'];

export interface Mention extends RemarkTime {
  clause: Clause;
  /** Rises through the text. */
  order: number;
}

export interface Clause extends Remark {
  index: number;
  paragraph: number;
  stance: string;
  isAsked: boolean;
  mentions: Mention[];
}

export const anySays = (clauses: readonly Remark[], ...cues: Cue[]): boolean =>
  clauses.some((clause) => says(clause, ...cues));

/** The first of these that a clause has a cue for sums it up. */
const STANCES: [string, ...Cue[]][] = [
  ['supposed', 'if', 'supposed'],
  ['denied', 'denied', 'refused'],
  ['off', 'off'],
  ['moved', 'moved', 'instead'],
  ['none', 'none'],
  ['kept', 'same', 'stands', 'back'],
  ['dropped', 'dropped', 'ending', 'shut'],
  ['unable', 'unable', 'not'],
  ['offered', 'proposed', 'relative', 'sameTime'],
  ['excuse', 'excuse'],
  ['added', 'extra', 'booked'],
  ['settled', 'settled', 'agreed'],
];

function stanceOf(remark: Remark, before: Remark[]): string {
  if (anySays(before, 'if')) return 'supposed';
  if (says(remark, 'past') && remark.times.length === 0) return 'past';
  return STANCES.find(([, ...cues]) => says(remark, ...cues))?.[0] ?? 'plain';
}

/** Where one clause stands from another. */
export function placeOf(other: Clause, clause: Clause): number {
  const apart = other.paragraph === clause.paragraph ? Math.min(2, Math.abs(other.sentence - clause.sentence)) : 3;
  return Math.sign(other.index - clause.index) * (1 + apart);
}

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
  /** From 0 for a typed line to 5 for a long letter. */
  readonly length: number;
  private readonly placed: PlacedWord[];
  private readonly byStem: Map<string, string[]>;

  constructor(
    readonly text: string,
    remarks: readonly Remark[],
  ) {
    let [order, paragraph] = [0, 0];
    const inOrder = [...remarks].sort((left, right) => left.source[0].start - right.source[0].start);
    this.clauses = inOrder.map((remark, index) => {
      if (/\n\s*\n/.test(text.slice(inOrder[index - 1]?.source[0].end, remark.source[0].start))) paragraph++;
      const inSentence = (from: number, to: number): Remark[] =>
        inOrder.slice(Math.max(0, from), to).filter(({ sentence }) => sentence === remark.sentence);
      const stance = stanceOf(remark, inSentence(index - 3, index));
      const isAsked = anySays(inSentence(index, index + 2), 'asked');
      const clause: Clause = { ...remark, index, paragraph, stance, isAsked, mentions: [] };
      clause.mentions = remark.times.map((time) => ({ ...time, clause, order: order++ }));
      return clause;
    });
    this.isLong = text.length > LONG_CHARS;
    this.length = levelOf(text.length, 70, 220, LONG_CHARS, 900, 1600);
    this.placed = placedWordsOf(text);
    this.words = new Set(this.placed.map(({ word }) => word));
    this.byStem = groupBy(this.words, (word) => word.slice(0, STEM_CHARS));
  }

  clausesIn(span: TextSpan): Clause[] {
    return within(this.clauses, ({ source }) => source[0], span);
  }

  textOf({ source: [{ start, end }] }: Clause): string {
    return this.text.slice(start, end);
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

  readonly occasionsOf = memoise(({ occasions }: Clause): string[] => nameWordsOf(occasions.join(' ')));

  /** Whether a clause is the reason for another, or follows from one. */
  readonly linkOf = memoise((clause: Clause): 'reason' | 'upshot' | 'none' => {
    const opens = (one: Clause, words: RegExp): boolean => words.test(this.textOf(one));
    if (opens(clause, OPENS.upshot)) return 'upshot';
    const leadsOn = this.sentenceOf(clause).some((one) => one.index > clause.index && opens(one, OPENS.upshot));
    return leadsOn || opens(clause, OPENS.reason) ? 'reason' : 'none';
  });

  /** The small word before a name in a clause: "no swimming", "at swimming". */
  wordBefore({ source: [span] }: Clause, name: string[]): string | undefined {
    const first = this.wordsIn(span).find(({ word }) => !isGeneral(word) && isAmong(word, name));
    const before = first && this.text.slice(span.start, first.start).toLowerCase();
    return before && (SMALL_WORD.exec(before)?.[1] ?? 'word');
  }

  /** The forms in which the text has a word of a name. */
  readonly formsOf = memoise((word: string): string[] =>
    (this.byStem.get(word.slice(0, STEM_CHARS)) ?? []).filter((other) => isSameWord(word, other)),
  );

  /** "Registrar" for "registration". */
  cognatesOf(word: string): string[] {
    const root = word.length < ROOT_CHARS ? word + ' ' : word.slice(0, ROOT_CHARS);
    return (this.byStem.get(word.slice(0, STEM_CHARS)) ?? []).filter((other) => other.startsWith(root));
  }

  has(clause: Clause, word: string): boolean {
    return this.wordsIn(clause.source[0]).some((placed) => isSameWord(word, placed.word));
  }
}
