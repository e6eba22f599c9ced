import type { TextSpan } from './reading';

const MAX_SPANS = 12;

export function packSpans(spans: readonly TextSpan[]): string {
  return spans
    .slice(0, MAX_SPANS)
    .map(({ start, end }) => `${start}-${end}`)
    .join(' ');
}

export function unpackSpans(packed: string): TextSpan[] {
  return Array.from(packed.matchAll(/(\d+)-(\d+)/g), ([, start, end]) => ({ start: Number(start), end: Number(end) }));
}
