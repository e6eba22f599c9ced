import { LIMITS } from '../model/limits';
import type { ReadingResult, TextSpan } from '../model/reading';
import type { Capture } from '../model/records';
import type { Draft } from './draft';

export type Read = (text: string) => ReadingResult;

/** Where `part` stands on lines of its own, or -1. Words typed onto its lines could change its meaning. */
function offsetOfLines(text: string, part: string): number {
  const start = part ? text.indexOf(part) : -1;
  if (start < 0) return -1;
  const before = text.slice(0, start).split('\n').at(-1);
  const after = part.endsWith('\n') ? '' : text.slice(start + part.length).split('\n', 1)[0];
  return before?.trim() || after?.trim() ? -1 : start;
}

/** Reads the draft on the device, except for a part whose reading was supplied. */
export function readDraft({ text, supplied }: Draft, read: Read): ReadingResult & { parser: Capture['parser'] } {
  const offset = supplied ? offsetOfLines(text, supplied.text) : -1;
  if (!supplied || offset < 0) return { ...read(text), parser: 'on_device_local' };

  const { parser, reading } = supplied;
  const rest = read(
    text.slice(0, offset) + '\n'.repeat(supplied.text.length) + text.slice(offset + supplied.text.length),
  );
  if (!rest.ok) return { ...rest, parser };
  const shift = ({ start, end }: TextSpan): TextSpan => ({ start: start + offset, end: end + offset });
  const items = [...rest.reading.items, ...reading.items.map((item) => ({ ...item, source: item.source.map(shift) }))];
  if (items.length > LIMITS.captureItems) return { ok: false, limit: 'captureItems', parser };
  return {
    ok: true,
    reading: { items, leftovers: [...rest.reading.leftovers, ...reading.leftovers.map(shift)] },
    parser,
  };
}
