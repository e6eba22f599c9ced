import { lazily } from '../text/memo';
import { everyMatch } from '../text/patterns';
import type { Mention, When } from './when';

/** What earlier passes found is overwritten with these, so a parser can ask what it stands beside. */
export const FOUND_DAY = '\x01';
export const FOUND_OTHER = '\x02';

const NEARBY_CHARS = 40;
const ACCENTED_LETTER = /[\u00c0-\u024f]/;

export type Parser = (sentence: string, report: (mention: Mention) => void) => void;

export interface Found {
  text: string;
  groups: Partial<Record<string, string>>;
  /** The few words on each side. */
  before: string;
  after: string;
  sentence: string;
}

export type Meaning = When & Pick<Mention, 'inTitle'>;
type Reader = (found: Found) => Meaning | false | undefined;

/**
 * A parser for whole words that match `source`. `read` gives their meaning, or nothing to pass them by.
 * `hint` is a small pattern that any match contains: without it, the large one is neither compiled nor run.
 */
export function phraseParser(source: string, read: Reader, hint: RegExp): Parser {
  const compiled = lazily(() => everyMatch`\b(?:${source})(?!\w)`);
  return (sentence, report) => {
    if (!hint.test(sentence)) return;
    const wholeWords = compiled();
    for (let match = wholeWords.exec(sentence); match; match = wholeWords.exec(sentence)) {
      const { 0: text, index: start, groups = {} } = match;
      const end = start + text.length;
      const before = sentence.slice(Math.max(0, start - NEARBY_CHARS), start);
      const after = sentence.slice(end, end + NEARBY_CHARS);
      const isWhole = !ACCENTED_LETTER.test(before.slice(-1) + after.charAt(0));
      const meaning = isWhole && read({ text, groups, before, after, sentence });
      wholeWords.lastIndex = meaning ? end : start + 1;
      if (!meaning) continue;
      const { inTitle, ...when } = meaning;
      report({ start, end, when, inTitle });
    }
  };
}
