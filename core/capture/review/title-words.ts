import type { Reading, TextSpan } from '../../model/reading';
import { holds, spansMatching, touchesAny } from '../spans';
import { titleFrom } from '../title-from';

const LETTER = /[\p{L}\p{N}&]/u;
const MAX_WORD_CHARS = 30;
/** Words further apart than this are picked singly, without those between. */
const MAX_RUN = 8;
const WORDS_OFFERED = { near: 36, opening: 12, wide: 400 };

/** The words that a title can be picked from, a run for each line: the message's opening, and those around the row's. */
export function wordsToPick(
  text: string,
  source: TextSpan[],
  { times }: Reading,
  isWide: boolean,
): { runs: TextSpan[][]; hasMore: boolean } {
  const all = spansMatching(/\S+/g, text, { start: 0, end: text.length })
    .filter(({ start, end }) => end - start <= MAX_WORD_CHARS && LETTER.test(text.slice(start, end)))
    .filter((word) => isWide || !times.some(({ words }) => holds(words, { ...word, end: word.end - 1 })));
  const own = all.flatMap((word, index) => (touchesAny(source, word) ? index : []));
  const firstAfter = all.findIndex(({ start }) => start >= (source[0]?.start ?? 0));
  const anchors = own.length > 0 ? own.slice(0, WORDS_OFFERED.near) : [firstAfter < 0 ? all.length : firstAfter];
  // A name comes before its date more often than after.
  const distance = (index: number): number =>
    Math.min(...anchors.map((at) => (index < at ? at - index : 3 * (index - at))));
  const nearest = all
    .map((word, index) => ({ word, distance: distance(index) }))
    .sort((left, right) => left.distance - right.distance)
    .slice(0, isWide ? WORDS_OFFERED.wide : WORDS_OFFERED.near);
  const offered = new Set([...all.slice(0, WORDS_OFFERED.opening), ...nearest.map(({ word }) => word)]);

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
