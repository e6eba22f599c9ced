import type { TextSpan } from '../../model/reading';

/** Text that may have been cut, joined or rewritten, and still knows where it stood in the original. */
export interface Excerpt {
  text: string;
  /** Where it starts in the text that `origin` knows. */
  offset: number;
  /** The original of the character at an index. */
  origin(index: number): TextSpan;
}

export function excerptOf(text: string): Excerpt {
  return { text, offset: 0, origin: (index) => ({ start: index, end: index + 1 }) };
}

/** New words, all of which stand for one stretch of the original. */
function standingFor(span: TextSpan, text: string): Excerpt {
  return { text, offset: 0, origin: () => span };
}

export function spanOf({ text, offset, origin }: Excerpt, start = 0, end = text.length): TextSpan {
  const [first, last] = [origin(offset + start), origin(offset + end - 1)];
  // A table's cells may have been put in another order.
  return { start: Math.min(first.start, last.start), end: Math.max(first.end, last.end) };
}

export function slice({ text, offset, origin }: Excerpt, start: number, end?: number): Excerpt {
  return { text: text.slice(start, end), offset: offset + start, origin };
}

export function trim(excerpt: Excerpt): Excerpt {
  const { text } = excerpt;
  const { length } = text.trim();
  if (length === text.length) return excerpt;
  const start = text.length - text.trimStart().length;
  return slice(excerpt, start, start + length);
}

/** `separator` must be a global pattern. */
export function split(excerpt: Excerpt, separator: RegExp): Excerpt[] {
  const parts: Excerpt[] = [];
  let start = 0;
  for (const match of excerpt.text.matchAll(separator)) {
    parts.push(slice(excerpt, start, match.index));
    start = match.index + match[0].length;
  }
  parts.push(slice(excerpt, start));
  return parts;
}

function concat(excerpts: Excerpt[]): Excerpt {
  let text = '';
  const parts = excerpts.map((excerpt) => {
    const start = text.length;
    text += excerpt.text;
    return { start, excerpt };
  });
  const origin = (index: number): TextSpan => {
    let [low, high] = [0, parts.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((parts[middle]?.start ?? 0) <= index) low = middle;
      else high = middle - 1;
    }
    const part = parts[low];
    return part ? part.excerpt.origin(part.excerpt.offset + index - part.start) : { start: 0, end: 0 };
  };
  return { text, offset: 0, origin };
}

export function prefixed(words: string, excerpt: Excerpt): Excerpt {
  return concat([standingFor(spanOf(excerpt, 0, 1), words), excerpt]);
}

export function reworded(excerpt: Excerpt, text: string): Excerpt {
  return text === excerpt.text ? excerpt : standingFor(spanOf(excerpt), text);
}

export function join(excerpts: Excerpt[], separator: string): Excerpt {
  return concat(excerpts.flatMap((next) => [standingFor(spanOf(next, 0, 1), separator), next]).slice(1));
}

/** Replaces each match of a global pattern. */
export function rewrite(excerpt: Excerpt, target: RegExp, replace: (found: string) => string): Excerpt {
  if (excerpt.text.search(target) < 0) return excerpt;
  const parts: Excerpt[] = [];
  let start = 0;
  for (const { 0: found, index } of excerpt.text.matchAll(target)) {
    const text = replace(found);
    if (text === found) continue;
    parts.push(slice(excerpt, start, index), standingFor(spanOf(excerpt, index, index + found.length), text));
    start = index + found.length;
  }
  return parts.length === 0 ? excerpt : concat([...parts, slice(excerpt, start)]);
}
