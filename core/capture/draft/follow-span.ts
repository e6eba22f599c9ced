import type { TextSpan } from '../../model/reading';
import { shifted, spansMatching, touches } from '../../model/spans';

/** One change to a text: the stretch from `start` to `end` of `before` was replaced. */
export interface Retyping extends TextSpan {
  before: string;
  after: string;
  growth: number;
}

export function retypingOf(before: string, after: string): Retyping {
  const texts = { before, after, growth: after.length - before.length };
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start += 1;
  let kept = 0;
  while (kept < shorter && before[before.length - 1 - kept] === after[after.length - 1 - kept]) kept += 1;
  if (start + kept <= shorter) return { ...texts, start, end: before.length - kept };
  // Repeated words leave a choice of places; a whole line is the likeliest thing to be added or removed.
  const isAtLineEnd = start === shorter && (texts.growth > 0 ? after : before)[start] === '\n';
  const lineStart = start === 0 ? 0 : before.lastIndexOf('\n', start - 1) + 1;
  if (!isAtLineEnd && lineStart >= shorter - kept) start = lineStart;
  return { ...texts, start, end: start + before.length - shorter };
}

/** The parts of a span on either side of a retyping, where they are now. */
export function keptParts<T extends TextSpan>(span: T, { start, end, growth }: Retyping): T[] {
  const parts = [
    { ...span, end: Math.min(span.end, start) },
    shifted({ ...span, start: Math.max(span.start, end) }, growth),
  ];
  return parts.filter((part) => part.start < part.end);
}

/** Where a thing's words are after a retyping, or null if something else has taken their place. */
export function followSpan(span: TextSpan, retyping: Retyping): TextSpan | null {
  const { before, after, growth, start, end } = retyping;
  if (span.end <= start) return span;
  if (span.start >= end) return shifted(span, growth);
  const around = { start: Math.min(span.start, start), end: Math.max(span.end, end) + growth };
  const words = before.slice(span.start, span.end);
  const offset = after.slice(around.start, around.end).indexOf(words);
  if (offset >= 0) return shifted(span, around.start + offset - span.start);

  const [first, last = first] = keptParts(span, retyping);
  const lostChars = Math.min(span.end, end) - Math.max(span.start, start);
  const keptWords = spansMatching(/\S+/g, before, span).filter((word) => !touches(word, retyping)).length;
  const isOneWordTyped = !/\S\s+\S/.test(after.slice(start, end + growth));
  const isSameThing = lostChars <= words.length / 2 || keptWords >= (isOneWordTyped ? 1 : 2);
  return first && last && isSameThing ? { start: first.start, end: last.end } : null;
}
