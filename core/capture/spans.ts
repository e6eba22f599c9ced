import { hashOf } from '../model/hash';
import { LIMITS } from '../model/limits';
import type { TextSpan } from '../model/reading';
import { oneLine, shorten } from '../model/text';

export const touches = (left: TextSpan, right: TextSpan): boolean => left.start < right.end && left.end > right.start;

export const touchesAny = (spans: readonly TextSpan[], other: TextSpan): boolean =>
  spans.some((span) => touches(span, other));

export const holds = (outer: TextSpan, inner: TextSpan): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

export function shifted<T extends TextSpan>(span: T, by: number): T {
  return { ...span, start: span.start + by, end: span.end + by };
}

/** Grows a span each way, up to the nearest of some characters. */
export function widened({ start, end }: TextSpan, text: string, stops = '\n'): TextSpan {
  while (start > 0 && !stops.includes(text.charAt(start - 1))) start -= 1;
  while (end < text.length && !stops.includes(text.charAt(end))) end += 1;
  return { start, end };
}

/** Where a pattern, which must be global, matches within a span. */
export function spansMatching(pattern: RegExp, text: string, { start, end }: TextSpan): TextSpan[] {
  return Array.from(text.slice(start, end).matchAll(pattern), ({ index, 0: found }) => ({
    start: start + index,
    end: start + index + found.length,
  }));
}

export function wordsAt(text: string, spans: readonly TextSpan[]): string {
  const words = spans.map(({ start, end }) =>
    text.slice(start, Math.min(end, start + LIMITS.sourceTextChars + 1)).trim(),
  );
  return shorten(words.join(' … '), LIMITS.sourceTextChars);
}

/** Stands for some words, whatever their case and spacing. */
export function fingerprintOf(words: string): string {
  return hashOf(oneLine(words).toLowerCase()).toString(36);
}
