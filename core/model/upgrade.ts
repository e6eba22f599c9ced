import type { Collection } from './records';

type Fields = Record<string, unknown>;

const ITEM_NULLS = {
  start: null,
  durationMin: null,
  reminderOffsetMin: null,
  sourceText: null,
  timeWords: null,
  link: null,
  captureId: null,
  planId: null,
  targetCalendarId: null,
  place: null,
  notes: null,
  span: null,
  repeat: null,
  uid: null,
};

/** A 1.0 client drops these from any record that it reads. */
export const SINCE_FORMAT_2 = [
  'kind',
  'span',
  'repeat',
  'rootId',
  'place',
  'notes',
  'sourceSpans',
  'uid',
  'receipt',
  'isLeftOut',
];

/** What each field is taken to be in a record that was stored without it. */
const MISSING_FIELDS: Partial<Record<Collection, (record: Fields) => Fields>> = {
  // Format 1 kept only untimed items in sight once their day had passed.
  items: ({ start, allDay }) => ({ ...ITEM_NULLS, kind: start || allDay ? 'event' : 'task', sourceSpans: '' }),
  captures: () => ({ receipt: '' }),
};

/** Brings a live record of any earlier format, from a device, a backup or the server, up to this one. */
export function upgradeRecord(collection: Collection, record: Fields): Fields {
  const missing = MISSING_FIELDS[collection];
  return missing ? { ...missing(record), ...record } : record;
}

/** The record without the fields that `upgradeRecord` puts back, for where room is short. */
export function compactRecord(collection: Collection, record: Fields): Fields {
  const missing = MISSING_FIELDS[collection]?.(record);
  if (!missing) return record;
  const compact: Fields = {};
  for (const name in record) if (record[name] !== missing[name]) compact[name] = record[name];
  return compact;
}
