import { type Change, put } from '../model/change';
import { newItem, resolveTiming } from '../model/item';
import { LIMITS } from '../model/limits';
import type { ReadItem, TextSpan } from '../model/reading';
import type { Item } from '../model/records';
import { packSpans } from '../model/source-spans';
import { shorten } from '../model/text';
import { asSeries, skipDay } from '../series/edit-item';
import type { Zone } from '../time/zone';

export function wordsAt(text: string, spans: readonly TextSpan[]): string {
  const words = spans.map(({ start, end }) =>
    text.slice(start, Math.min(end, start + LIMITS.sourceTextChars + 1)).trim(),
  );
  return shorten(words.join(' … '), LIMITS.sourceTextChars);
}

/** The changes that store a read item and its prep. `fields` gives the rest of the item. */
export function itemChanges(
  read: ReadItem,
  fields: Pick<Item, 'id' | 'createdAt'> & Partial<Item>,
  zone: Zone,
  newId: () => string,
): Change[] {
  const { title, kind, span, repeat, timeWords, place, notes, link, uid } = read;
  const sourceSpans = packSpans(read.source);
  const stated = { title, kind, span, timeWords, place, notes, link, uid, sourceSpans };
  const single = newItem({ ...stated, ...resolveTiming(read, zone), ...fields });
  const item = repeat ? asSeries(single, repeat.rule, repeat.zone ?? zone) : single;
  const skipped = repeat?.skipped.map((day) => skipDay(item.id, day)) ?? [];
  const preps = read.prep.map((text, order) =>
    put('preps', { id: newId(), updatedAt: 0, deletedAt: null, itemId: item.id, text, done: false, order }),
  );
  return [put('items', item), ...skipped, ...preps];
}
