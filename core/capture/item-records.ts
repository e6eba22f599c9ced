import { type Change, put } from '../model/change';
import { changedFields } from '../model/changed-fields';
import { newItem, resolveTiming } from '../model/item';
import { LIMITS } from '../model/limits';
import type { ReadItem, TextSpan } from '../model/reading';
import type { Item } from '../model/records';
import { packSpans } from '../model/source-spans';
import { shorten } from '../model/text';
import { asSeries, skipDay, withWholeTiming } from '../series/edit-item';
import { isSeries, occurrenceOn, type Series } from '../series/occurrences';
import type { Zone } from '../time/zone';

export function wordsAt(text: string, spans: readonly TextSpan[]): string {
  const words = spans.map(({ start, end }) =>
    text.slice(start, Math.min(end, start + LIMITS.sourceTextChars + 1)).trim(),
  );
  return shorten(words.join(' … '), LIMITS.sourceTextChars);
}

function exceptionChanges(
  series: Series,
  { skipped, changed = [] }: NonNullable<ReadItem['repeat']>,
  zone: Zone,
): Change[] {
  return [
    ...skipped.map((day) => skipDay(series.id, day)),
    ...changed.map(({ day, ...read }) => {
      const usual = occurrenceOn(series, day);
      const own = { ...usual, ...read, ...resolveTiming(read, zone) };
      // The series' zone may be on another day than the reader's.
      if (own.start !== null && own.start === usual.start) own.date = usual.date;
      const changes = withWholeTiming(changedFields(usual, own), own);
      return put('occurrences', { id: own.id, updatedAt: 0, deletedAt: null, status: 'planned', changes });
    }),
  ];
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
  const exceptions = repeat && isSeries(item) ? exceptionChanges(item, repeat, zone) : [];
  const preps = read.prep.map((text, order) =>
    put('preps', { id: newId(), updatedAt: 0, deletedAt: null, itemId: item.id, text, done: false, order }),
  );
  return [put('items', item), ...exceptions, ...preps];
}
