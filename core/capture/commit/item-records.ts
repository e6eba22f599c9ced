import { type Change, netChanges, put, unchangedOccurrence } from '../../model/change';
import { changedFields } from '../../model/changed-fields';
import { isDeadline, resolveTiming } from '../../model/item';
import { idOnDay } from '../../model/occurrence-ids';
import type { Plan } from '../../model/plan';
import type { ReadItem } from '../../model/reading';
import type { Item, Occurrence } from '../../model/records';
import { withWholeTiming } from '../../series/edit-item';
import { isSeries, occurrenceOn } from '../../series/occurrences';
import type { Zone } from '../../time/zone';

/** Gives a series the skipped and changed days that were read. With a plan, they replace its own, and ticks stay. */
export function exceptionChanges(series: Item, read: ReadItem['repeat'], zone: Zone, plan?: Plan): Change[] {
  if (!read || !isSeries(series)) return [];
  const held = new Map(plan?.recordsUnder(series.id).occurrences.map((own) => [own.id, own]));
  const own = (id: string, changes: Occurrence['changes'], isSkipped = false): Change => {
    const status = isSkipped ? 'removed' : held.get(id)?.status === 'done' ? 'done' : 'planned';
    return put('occurrences', { ...(held.get(id) ?? unchangedOccurrence(id)), status, changes });
  };
  const changes = [
    ...Array.from(held.keys(), (id) => own(id, {})),
    ...read.skipped.map((day) => own(idOnDay(series.id, day), {}, true)),
    ...(read.changed ?? []).map(({ day, ...stated }) => {
      const usual = occurrenceOn(series, day);
      const item = { ...usual, ...stated, ...resolveTiming({ ...stated, isDeadline: isDeadline(usual) }, zone) };
      // The series' zone may be on another day than the reader's.
      if (item.start !== null && item.start === usual.start) item.date = usual.date;
      return own(item.id, withWholeTiming(changedFields(usual, item), item));
    }),
  ];
  return plan ? netChanges(changes, plan) : changes;
}

export function prepChanges(
  itemId: string,
  texts: readonly string[],
  firstOrder: number,
  newId: () => string,
): Change[] {
  return texts.map((text, index) =>
    put('preps', { id: newId(), updatedAt: 0, deletedAt: null, itemId, text, done: false, order: firstOrder + index }),
  );
}

/** Stores a new item, with the skipped days and prep that were read for it. */
export function itemChanges(item: Item, { repeat, prep }: ReadItem, zone: Zone, newId: () => string): Change[] {
  return [put('items', item), ...exceptionChanges(item, repeat, zone), ...prepChanges(item.id, prep, 0, newId)];
}
