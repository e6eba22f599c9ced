import type { TextSpan } from '../model/reading';

/** "3:30pm" and "12/3" are one word each, so a quote cannot take half of one. */
const WORD = /[\p{L}\p{M}\p{N}]+(?:(?<=\d)[:./]\d[\p{L}\p{N}]*)*/gu;

const wordsOf = (text: string): string[] => (text.match(WORD) ?? []).map((word) => word.toLowerCase());

/** Finds a model's quotes in the text, word for word, whatever it did to case, spacing and punctuation. */
export class Quotes {
  private readonly words: (TextSpan & { word: string })[];
  private readonly vocabulary: Set<string>;

  constructor(text: string) {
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

  findNearest(quote: string, near: TextSpan): TextSpan | undefined {
    const distance = ({ start, end }: TextSpan): number => Math.max(0, start - near.end, near.start - end);
    return this.findAll(quote).sort((left, right) => distance(left) - distance(right))[0];
  }

  usesOnlyItsWords(phrase: string): boolean {
    const words = wordsOf(phrase);
    return words.length > 0 && words.every((word) => this.vocabulary.has(word));
  }
}
