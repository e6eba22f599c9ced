import type { Anchor } from '../candidates/anchors';
import type { Part } from '../candidates/joins';
import type { When } from '../dates/when';
import type { Clues, Ranked } from '../learned/clues';
import type { Sentence } from '../page/outline';
import type { Range, Token } from '../page/tokens';
import type { Timing } from '../slots/timing';

/** Some of a sentence's words. */
export interface Phrase extends Range {
  sentence: Sentence;
}

/** An anchor with the parts that it took from other dates. */
export interface Timed {
  anchor: Anchor;
  /** For each part that it lacked, who could give it, likeliest first. Null stands for nobody. */
  joins: Partial<Record<Part, Ranked<Anchor | null>[]>>;
  whens: When[];
  /** Of the first of `whens`. */
  timing: Timing;
}

export interface Candidate extends Timed {
  /** Whether it is an item, judged alone. */
  alone: Clues;
  titles: Ranked<Phrase>[];
}

export interface Judged extends Candidate {
  /** Whether it adds an item to those that were kept before it. */
  beside: Clues;
  chance: number;
  isKept: boolean;
  /** The kept item that it only says again, or is a part of. */
  repeats: Judged | undefined;
}

export const giverOf = ({ joins }: Timed, part: Part): Anchor | undefined => joins[part]?.[0]?.value ?? undefined;

export const giversTo = ({ joins }: Timed): Anchor[] => Object.values(joins).flatMap(([best]) => best?.value ?? []);

export function titleTokens({ titles: [best] }: Pick<Candidate, 'titles'>): Token[] {
  return best ? best.value.sentence.tokens.slice(best.value.from, best.value.to) : [];
}
