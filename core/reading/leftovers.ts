import type { TextSpan } from '../model/reading';
import { spanOf } from './excerpt';
import type { Note } from './gathering/notes';
import type { Thing } from './gathering/thing';
import { hasWords } from './patterns';
import type { Segment } from './structure/segment';

/** Stage 8. The text that gave no item, a sentence or line each. */
export function findLeftovers(segments: Segment[], notes: Note[], things: Thing[]): TextSpan[] {
  const used = new Set<number>();
  for (const thing of things) for (const note of thing.notes) used.add(note.span.start);
  const leftovers = segments.filter(({ role }) => role === 'aside').map(({ excerpt }) => spanOf(excerpt));
  let open: { segment: Segment; span: TextSpan } | undefined;
  for (const { segment, span, clause } of notes) {
    if (used.has(span.start) || !hasWords(clause.text)) open = undefined;
    else if (open?.segment === segment) open.span.end = span.end;
    else {
      open = { segment, span: { ...span } };
      leftovers.push(open.span);
    }
  }
  return leftovers.sort((left, right) => left.start - right.start);
}
