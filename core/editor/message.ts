import type { Plan } from '../model/plan';
import type { TextSpan } from '../model/reading';
import type { Item } from '../model/records';
import { unpackSpans } from '../model/source-spans';

/** The text that an item came from, and where its words are. Without its capture, there are only the words. */
export function messageOf(item: Item, plan: Plan): { text: string; spans: TextSpan[]; isWhole: boolean } {
  const words = item.sourceText ?? '';
  const text = item.captureId && plan.find('captures', item.captureId)?.rawText;
  if (!text) return { text: words, spans: [], isWhole: false };
  // Format 1 kept an item's words, but not their place.
  const found = (line: string): TextSpan[] =>
    line && text.includes(line) ? [{ start: text.indexOf(line), end: text.indexOf(line) + line.length }] : [];
  return {
    text,
    spans: item.sourceSpans ? unpackSpans(item.sourceSpans) : words.split(' … ').flatMap(found),
    isWhole: true,
  };
}
