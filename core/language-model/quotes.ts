import type { TextSpan } from '../model/reading';
import { distanceTo, touches } from '../model/spans';
import { oneLine } from '../model/text';

/** "3:30pm" and "12/3" are one word each, so a quote cannot take half of one. */
const WORD = /[\p{L}\p{M}\p{N}]+(?:(?<=\d)[:./]\d[\p{L}\p{N}]*)*/gu;

const wordsOf = (text: string): string[] => (text.match(WORD) ?? []).map((word) => word.toLowerCase());

/** Finds a model's quotes in the text, word for word, whatever it did to case, spacing and punctuation. */
export class Quotes {
  private readonly words: (TextSpan & { word: string })[];
  private readonly vocabulary: Set<string>;

  constructor(private readonly text: string) {
    this.words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
      word: word.toLowerCase(),
      start: index,
      end: index + word.length,
    }));
    this.vocabulary = new Set(this.words.map(({ word }) => word));
  }

  findAll(quote: string): TextSpan[] {
    const wanted = wordsOf(quote);
    return this.words.flatMap(({ start }, first) => {
      const last = this.words[first + wanted.length - 1];
      const matches = wanted.length > 0 && wanted.every((word, offset) => this.words[first + offset]?.word === word);
      return matches && last ? [{ start, end: last.end }] : [];
    });
  }

  /** The text's own words for some quotes, each from its place nearest to `near`. Null if one is not in the text. */
  wordsNear(near: TextSpan, quotes: string[]): string | null {
    const distance = (span: TextSpan): number => distanceTo([near], span);
    const spans: TextSpan[] = [];
    for (const quote of quotes.filter((words) => words.trim())) {
      const [span] = this.findAll(quote).sort((left, right) => distance(left) - distance(right));
      if (!span) return null;
      // "2-3pm" may be quoted as both the time and the length.
      const same = spans.find((earlier) => touches(earlier, span));
      if (same) Object.assign(same, { start: Math.min(same.start, span.start), end: Math.max(same.end, span.end) });
      else spans.push(span);
    }
    return oneLine(spans.map(({ start, end }) => this.text.slice(start, end)).join(' '));
  }

  usesOnlyItsWords(phrase: string): boolean {
    const words = wordsOf(phrase);
    return words.length > 0 && words.every((word) => this.vocabulary.has(word));
  }
}
