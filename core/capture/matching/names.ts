const FILLERS = new Set('a an and at for in my of on our s the to v vs w with your'.split(' '));
const STEM_CHARS = 4;

/** The words that tell one thing from another. */
export function nameWordsOf(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...new Set(words.filter((word) => !FILLERS.has(word)).map((word) => word.replace(/(?<=\D{3})s$/, '')))];
}

/** "Swim" is "swimming", and "derm" is "dermatology". */
function isSameWord(left: string, right: string): boolean {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  return left === right || (shorter.length >= STEM_CHARS && longer.startsWith(shorter) && !/\d/.test(longer));
}

export const isAmong = (word: string, words: readonly string[]): boolean =>
  words.some((other) => isSameWord(word, other));

/** How much of a name is found in some words, from 0 to 1. */
export function shareIn(name: readonly string[], words: readonly string[]): number {
  return name.length === 0 ? 0 : name.filter((word) => isAmong(word, words)).length / name.length;
}
