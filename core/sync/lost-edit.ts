import * as z from 'zod/mini';
import { type Change, put } from '../model/change';
import { contentOf, partOf, withContent } from '../model/content';
import { entryKey, parseEntry } from '../model/entry';
import { daySchema } from '../model/fields';
import type { Collection, LiveRecord } from '../model/records';
import { isSkipped } from './skipped-days';

/** A record as this device had it, and the fields of it that were edited here. */
export interface LostRecord {
  collection: Collection;
  record: LiveRecord;
  fields: string[];
}

const fieldsSchema = z.object({ fields: z.array(z.string()) });
const lostRecordSchema = z.custom<LostRecord>(
  (value) => parseEntry(value)?.record.deletedAt === null && fieldsSchema.safeParse(value).success,
);

/** An edit made on this device that gave way to one made on another. */
export const lostEditSchema = z.object({
  id: z.string(),
  /**
   * What befell the first record. `returned`: it was deleted here, and is back. `stranded`: it is a series that no
   * longer has the day that the other records are for.
   */
  kind: z.enum(['changed', 'deleted', 'returned', 'stranded']),
  records: z.tuple([lostRecordSchema], lostRecordSchema),
  /** Of a piece of a series, the day that it was cut at. It may have moved since. */
  from: z.optional(daySchema),
});

export type LostEdit = z.infer<typeof lostEditSchema>;

/** Nothing if no field was edited. The history of captures and an item's calendar refs are the app's own. */
export function lostEdit(kind: LostEdit['kind'], edited: readonly LostRecord[]): LostEdit | undefined {
  const [first, ...others] = edited.map((each) => ({
    ...each,
    fields: each.fields.filter((field) => field !== 'externalRefs'),
  }));
  const named = [first, ...others].find((each) => each?.fields.length && each.collection !== 'captures');
  if (!first || !named) return undefined;
  return {
    id: `${kind} ${entryKey(named.collection, named.record.id)} ${named.record.updatedAt} ${named.fields}`,
    kind,
    records: [first, ...others],
  };
}

/** Sets the edited parts again in the record as it is now, or brings it back. */
export function redo({ collection, record, fields }: LostRecord, current: LiveRecord | undefined): Change {
  if (!current) return put(collection, record);
  if (isSkipped(current)) return put(collection, { ...record, id: current.id });
  const parts = fields.map(partOf);
  const content = contentOf(record);
  const edited = Object.keys({ ...content, ...contentOf(current) }).filter((field) => parts.includes(partOf(field)));
  return put(collection, withContent(current, content, edited));
}
