import { type Parser, ParsingResult, type ReferenceWithTimezone } from 'chrono-node/en';
import { LETTERS, pattern } from '../patterns';
import type { When } from './when';

/** What earlier passes found is overwritten with these, so a parser can ask what it stands beside. */
export const FOUND_DAY = '\x01';
export const FOUND_OTHER = '\x02';

const NEARBY_CHARS = 40;
const ENDS_INSIDE_WORD = pattern`[${LETTERS}\d_]$`;

export type Meaning = When & { inTitle?: boolean };

/** A chrono result that carries what its words state, leaving the day and time to be worked out in context. */
export class PhraseResult extends ParsingResult {
  readonly meaning: Meaning;

  constructor(reference: ReferenceWithTimezone, index: number, text: string, meaning: Meaning) {
    super(reference, index, text);
    this.meaning = meaning;
  }
}

export interface Found {
  text: string;
  groups: Partial<Record<string, string>>;
  /** The few words on each side. */
  before: string;
  after: string;
}

/** A chrono parser for whole words that match `source`. `read` gives their meaning, or nothing to pass them by. */
export function phraseParser(source: string, read: (found: Found) => Meaning | undefined): Parser {
  const wholeWords = pattern`\b(?:${source})(?![${LETTERS}\d_])`;
  return {
    pattern: () => wholeWords,
    extract({ text: sentence, reference }, { 0: text, index = 0, groups = {} }) {
      const before = sentence.slice(Math.max(0, index - NEARBY_CHARS), index);
      // After a refusal chrono tries again one character on, which may be inside a word.
      if (ENDS_INSIDE_WORD.test(before.slice(-1))) return null;
      const after = sentence.slice(index + text.length, index + text.length + NEARBY_CHARS);
      const meaning = read({ text, groups, before, after });
      return meaning ? new PhraseResult(reference, index, text, meaning) : null;
    },
  };
}
