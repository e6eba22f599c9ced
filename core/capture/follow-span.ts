import type { TextSpan } from '../model/reading';

/** The one stretch of `before` that was replaced to give `after`. */
export function replacedSpan(before: string, after: string): TextSpan {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start += 1;
  let kept = 0;
  while (kept < shorter && before[before.length - 1 - kept] === after[after.length - 1 - kept]) kept += 1;
  if (start + kept <= shorter) return { start, end: before.length - kept };
  // Repeated words leave a choice of places; a whole line is the likeliest thing to be added or removed.
  const lineStart = start === 0 ? 0 : before.lastIndexOf('\n', start - 1) + 1;
  if (lineStart >= shorter - kept) start = lineStart;
  return { start, end: start + before.length - shorter };
}

/** Where a span's words are after an edit, or null if they are gone. */
export function followSpan(span: TextSpan, before: string, after: string, replaced: TextSpan): TextSpan | null {
  const growth = after.length - before.length;
  if (span.end <= replaced.start) return span;
  if (span.start >= replaced.end) return { start: span.start + growth, end: span.end + growth };
  const around = { start: Math.min(span.start, replaced.start), end: Math.max(span.end, replaced.end) + growth };
  const words = before.slice(span.start, span.end);
  const offset = after.slice(around.start, around.end).indexOf(words);
  if (offset >= 0) return { start: around.start + offset, end: around.start + offset + words.length };
  const head = Math.max(0, replaced.start - span.start);
  const tail = Math.max(0, span.end - replaced.end);
  // With most of its words gone, or its first word swapped for another, it is a different thing.
  const isRenamed = head === 0 && replaced.end - span.start >= words.search(/\s|$/);
  if (isRenamed || head + tail < words.length / 2) return null;
  return { start: head > 0 ? span.start : around.end - tail, end: tail > 0 ? around.end : replaced.start };
}
