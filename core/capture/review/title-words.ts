import type { Reading, ReadItem, TextSpan } from '../../model/reading';
import { distanceTo, holds, sentencesAround, spansMatching, touchesAny, widened } from '../../model/spans';
import { titleFrom } from '../title-from';

const LETTER = /[\p{L}\p{N}&]/u;
const MAX_WORD_CHARS = 30;
/** Words further apart than this are picked singly, without those between. */
const MAX_RUN = 8;
const WORDS_OFFERED = { own: 22, heading: 7, wide: 300 };

/**
 * The words that a title can be picked from, a run for each line: those of the item's sentences, less dates. Where
 * these are few, a short first line or line before may be its heading. `isWide` gives all that are near.
 */
export function wordsToPick(
  text: string,
  { source }: ReadItem,
  { times, items }: Reading,
  isWide: boolean,
): { runs: TextSpan[][]; hasMore: boolean } {
  const all = spansMatching(/\S+/g, text, { start: 0, end: text.length }).filter(
    ({ start, end }) => end - start <= MAX_WORD_CHARS && LETTER.test(text.slice(start, end)),
  );
  const nearest = (words: TextSpan[], count: number): TextSpan[] =>
    [...words].sort((left, right) => distanceTo(source, left) - distanceTo(source, right)).slice(0, count);
  const wordsIn = (spans: TextSpan[]): TextSpan[] =>
    all.filter(
      (word) => touchesAny(spans, word) && !times.some(({ words }) => holds(words, { ...word, end: word.end - 1 })),
    );

  const sentences = sentencesAround(source, text);
  const own = nearest(wordsIn(sentences), WORDS_OFFERED.own);
  const before = all.findLast(({ end }) => end < widened(sentences[0] ?? { start: 0, end: 0 }, text).start);
  const isSpare = (word?: TextSpan): boolean => !items.some((other) => word && touchesAny(other.source, word));
  const headings = [all[0], ...[before].filter(isSpare)]
    .map((word) => (word && own.length < WORDS_OFFERED.own / 2 ? wordsIn([widened(word, text)]) : []))
    .filter((words) => words.length <= WORDS_OFFERED.heading && text[(words.at(-1)?.end ?? 0) - 1] !== ',');
  const offered = new Set(isWide ? nearest(all, WORDS_OFFERED.wide) : [...own, ...headings.flat()]);

  const runs: TextSpan[][] = [];
  for (const [index, word] of all.entries()) {
    if (!offered.has(word)) continue;
    const before = all[index - 1];
    if (!before || !offered.has(before) || text.slice(before.end, word.start).includes('\n')) runs.push([]);
    runs.at(-1)?.push(word);
  }
  return { runs, hasMore: offered.size < all.length };
}

/** A tap drops a picked word. On another, it picks that one, and those between it and a picked one close by. */
export function afterTap(picked: readonly TextSpan[], run: readonly TextSpan[], word: TextSpan): TextSpan[] {
  if (touchesAny(picked, word)) return picked.filter(({ start }) => start !== word.start);
  const at = run.indexOf(word);
  const [from = at] = run
    .flatMap((other, index) => (touchesAny(picked, other) && Math.abs(index - at) <= MAX_RUN ? index : []))
    .sort((left, right) => Math.abs(left - at) - Math.abs(right - at));
  const added = run.slice(Math.min(from, at), Math.max(from, at) + 1).filter((other) => !touchesAny(picked, other));
  return [...picked, ...added].sort((left, right) => left.start - right.start);
}

export function titleOfWords(text: string, picked: readonly TextSpan[]): string {
  return titleFrom(picked.map(({ start, end }) => text.slice(start, end).replace(/[*_"“”]|[.,;:!?]+$/g, '')).join(' '));
}
