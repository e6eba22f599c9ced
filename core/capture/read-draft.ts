import { LIMITS } from '../model/limits';
import type { ReadItem, TextResult } from '../model/reading';
import type { Capture } from '../model/records';
import { type Draft, joinReadings, type SuppliedReading } from './draft';

export type Read = (text: string) => TextResult;

/** Where `part` stands on lines of its own, or -1. Words typed onto its lines could change its meaning. */
function offsetOfLines(text: string, part: string): number {
  const start = part ? text.indexOf(part) : -1;
  if (start < 0) return -1;
  const before = text.slice(0, start).split('\n').at(-1);
  const after = part.endsWith('\n') ? '' : text.slice(start + part.length).split('\n', 1)[0];
  return before?.trim() || after?.trim() ? -1 : start;
}

/** Some doubts, such as a photo's unclear digit, can't be told from the text. They stay until their own words change. */
function keepingDoubts(result: TextResult, text: string, supplied: SuppliedReading | null): TextResult {
  if (!supplied || !result.ok) return result;
  const identify = ({ date, start, source }: ReadItem, within: string): string =>
    [date, start, ...source.map((span) => within.slice(span.start, span.end))].join('\n');
  const doubted = supplied.reading.items.filter(({ doubts }) => doubts.length > 0);
  const earlier = new Map(doubted.map((item) => [identify(item, supplied.text), item.doubts]));
  const items = result.reading.items.map((item) => ({
    ...item,
    doubts: earlier.get(identify(item, text)) ?? item.doubts,
  }));
  return { ok: true, reading: { ...result.reading, items } };
}

/** Reads the draft on the device, except for a part whose reading was supplied. */
export function readDraft({ text, supplied }: Draft, read: Read): TextResult & { parser: Capture['parser'] } {
  const offset = supplied ? offsetOfLines(text, supplied.text) : -1;
  if (!supplied || offset < 0) return { ...keepingDoubts(read(text), text, supplied), parser: 'on_device_local' };

  const { parser } = supplied;
  const rest = read(
    text.slice(0, offset) + '\n'.repeat(supplied.text.length) + text.slice(offset + supplied.text.length),
  );
  if (!rest.ok) return { ...rest, parser };
  const reading = joinReadings(rest.reading, supplied.reading, offset);
  if (reading.items.length > LIMITS.captureItems) return { ok: false, limit: 'captureItems', parser };
  return { ok: true, reading, parser };
}
