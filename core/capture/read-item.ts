import { isDeadline, newItem, resolveTiming, type Timing } from '../model/item';
import { newReadItem, type ReadItem } from '../model/reading';
import type { Item } from '../model/records';
import { packSpans } from '../model/source-spans';
import { asSeries } from '../series/edit-item';
import { daysOfSeries, isSeries, occurrenceOn } from '../series/occurrences';
import { type Day, shiftDay } from '../time/day';
import { toWallTime, type Zone } from '../time/zone';

export type Slot = Pick<Timing, 'date' | 'start'>;

export function slotOf({ date, start }: Pick<Item, 'date' | 'start'>, zone: Zone): Slot {
  const wall = start === null ? null : toWallTime(start, zone);
  return { date: wall?.day ?? date, start: wall?.clock ?? null };
}

/** A read item as it is stored. `fields` gives the rest. */
export function storedItemOf(read: ReadItem, fields: Pick<Item, 'id' | 'createdAt'> & Partial<Item>, zone: Zone): Item {
  const { title, kind, span, repeat, timeWords, place, notes, link, uid } = read;
  const stated = { title, kind, span, timeWords, place, notes, link, uid, sourceSpans: packSpans(read.source) };
  const single = newItem({ ...stated, ...resolveTiming(read, zone), ...fields });
  return repeat ? asSeries(single, repeat.rule, repeat.zone ?? zone) : single;
}

/** A stored item, or one occurrence, as if it had been read from these words. */
export function asReadItem(item: Item, source: ReadItem['source'], zone: Zone): ReadItem {
  const { title, kind, durationMin, allDay, span, timeWords, place, notes, link, uid } = item;
  const repeat = isSeries(item) ? { rule: item.repeat.rule, zone: item.repeat.zone, skipped: [] } : null;
  const details = { title, kind, timeWords, place, notes, link, uid, isDeadline: isDeadline(item) };
  return newReadItem({ ...details, ...slotOf(item, zone), durationMin, allDay, span, repeat, source });
}

/** A series that began long ago is shown on its next day. */
export function comingDayOf(read: ReadItem, today: Day, zone: Zone): Day {
  const stored = read.repeat && read.date < today ? storedItemOf(read, { id: '', createdAt: 0 }, zone) : null;
  if (!stored || !isSeries(stored)) return read.date;
  const days = daysOfSeries(stored);
  let day = days.firstFrom(today);
  while (day && read.repeat?.skipped.includes(day)) day = days.firstFrom(shiftDay(day, 1));
  return day ? slotOf(occurrenceOn(stored, day), zone).date : read.date;
}
