import { randomUUID } from 'node:crypto';
import { newItem, resolveTiming } from '@/core/model/item';
import { asSeries } from '@/core/series/edit-item';
import { toInstant } from '@/core/time/zone';

export const ZONE = 'Europe/London';
/** A Thursday. */
export const TODAY = '2027-01-07';
export const NOW = toInstant(TODAY, '10:00', ZONE);

const SAVED_AT = toInstant('2027-01-01', '09:00', ZONE);

/** `when` is a day, or a day and a clock: "2027-01-12 15:00". */
export function anItem(title, when, fields = {}) {
  const [date, start = null] = when.split(' ');
  const timing = resolveTiming({ date, start, durationMin: null, allDay: false }, ZONE);
  return newItem({ id: randomUUID(), title, ...timing, createdAt: SAVED_AT, updatedAt: SAVED_AT, ...fields });
}

export const aSeries = (title, when, rule, fields = {}) => asSeries(anItem(title, when, fields), rule, ZONE);

/** Any other record, with an id and dates filled in. */
export const aRecord = (fields) => ({ id: randomUUID(), updatedAt: SAVED_AT, deletedAt: null, ...fields });

export const aPrep = (item, text, order = 0) => aRecord({ itemId: item.id, text, done: false, order });

/** `{ items: [...], preps: [...] }` as entries. */
export const entriesOf = (records) =>
  Object.entries(records).flatMap(([collection, list]) => list.map((record) => ({ collection, record })));
