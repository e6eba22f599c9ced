import { type Parser, ParsingResult, type ReferenceWithTimezone } from 'chrono-node/en';
import { pattern } from '../patterns';
import type { When } from './when';

/** What earlier passes found is overwritten with these, so a parser can ask what it stands beside. */
export const FOUND_DAY = '\x01';
export const FOUND_OTHER = '\x02';

const NEARBY_CHARS = 40;
const WORD_CHARACTER = /[\w\u00c0-\u024f]/;
const NOTHING = /^(?!)/;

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
  sentence: string;
}

/**
 * A chrono parser for whole words that match `source`. `read` gives their meaning, or nothing to pass them by.
 * A large pattern comes with a small `hint` that any match contains, and is neither compiled nor run without it.
 */
export function phraseParser(source: string, read: (found: Found) => Meaning | undefined, hint?: RegExp): Parser {
  let wholeWords: RegExp | undefined;
  return {
    pattern: ({ text }) => (hint?.test(text) === false ? NOTHING : (wholeWords ??= pattern`\b(?:${source})(?!\w)`)),
    extract({ text: sentence, reference }, { 0: text, index = 0, groups = {} }) {
      const before = sentence.slice(Math.max(0, index - NEARBY_CHARS), index);
      // After a refusal chrono tries again one character on, which may be inside a word.
      if (WORD_CHARACTER.test(before.slice(-1) + sentence.charAt(index + text.length))) return null;
      const after = sentence.slice(index + text.length, index + text.length + NEARBY_CHARS);
      const meaning = read({ text, groups, before, after, sentence });
      return meaning ? new PhraseResult(reference, index, text, meaning) : null;
    },
  };
}
