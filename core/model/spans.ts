import { hashOf } from './hash';
import { LIMITS } from './limits';
import type { TextSpan } from './reading';
import { oneLine, shorten } from './text';

export const touches = (left: TextSpan, right: TextSpan): boolean => left.start < right.end && left.end > right.start;

export const touchesAny = (spans: readonly TextSpan[], other: TextSpan): boolean =>
  spans.some((span) => touches(span, other));

export const holds = (outer: TextSpan, inner: TextSpan): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

/** In characters, from the nearest of some spans. */
export const distanceTo = (spans: readonly TextSpan[], other: TextSpan): number =>
  Math.min(...spans.map(({ start, end }) => Math.max(start - other.end, other.start - end, 0)));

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

/** Ends at a semicolon, or at a stop that neither a small letter nor a digit follows. */
const SENTENCE = /\S.*?(?:;|(?<!\b(?:Dr|Mrs?|Ms|St))[.!?](?=\s+[^\p{Ll}\d\s])|$)/gmu;
/** A line may be a whole letter. */
const MAX_SENTENCE_CHARS = 400;

/** The whole sentences that some spans, in text order, lie in. */
export function sentencesAround(spans: readonly TextSpan[], text: string): TextSpan[] {
  const sentences: TextSpan[] = [];
  for (const span of spans) {
    const from = Math.max(0, span.start - MAX_SENTENCE_CHARS);
    const lines = shifted(widened(shifted(span, -from), text.slice(from, span.end + MAX_SENTENCE_CHARS)), from);
    const [first = span, ...rest] = spansMatching(SENTENCE, text, lines).filter((one) => touches(one, span));
    const { end } = rest.at(-1) ?? first;
    const last = sentences.at(-1);
    if (last && first.start <= last.end + 1) last.end = Math.max(last.end, end);
    else sentences.push({ start: first.start, end });
  }
  return sentences;
}

export function wordsAt(text: string, spans: readonly TextSpan[]): string {
  const words = spans.map(({ start, end }) =>
    text.slice(start, Math.min(end, start + LIMITS.sourceTextChars + 1)).trim(),
  );
  return shorten(words.join(' … '), LIMITS.sourceTextChars);
}

/** Stands for some words, whatever their case and spacing. */
export function fingerprintOf(words: string): string {
  return hashOf(
    oneLine(words)
      .replace(/[.;!]+$/, '')
      .toLowerCase(),
  ).toString(36);
}
