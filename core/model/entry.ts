import * as z from 'zod/mini';
import { canonicalJson } from './changed-fields';
import {
  type Collection,
  COLLECTIONS,
  type LiveRecord,
  RECORD_SCHEMAS,
  type Tombstone,
  tombstoneSchema,
} from './records';
import { upgradeRecord } from './upgrade';

/** A record, live or deleted, with its collection: the unit that is stored, synced and backed up. */
export type Entry = { [C in Collection]: { collection: C; record: LiveRecord<C> | Tombstone } }[Collection];

const envelopeSchema = z.object({ collection: z.enum(COLLECTIONS), record: z.looseObject({}) });

/** Upgrades and validates. Fields that only a later version knows are kept. */
export function parseEntry(value: unknown): Entry | null {
  const envelope = envelopeSchema.safeParse(value).data;
  if (!envelope) return null;
  const { collection } = envelope;
  if (envelope.record.deletedAt !== null) {
    const record = tombstoneSchema.safeParse(envelope.record).data;
    return record ? { collection, record } : null;
  }
  const record = upgradeRecord(collection, envelope.record);
  return RECORD_SCHEMAS[collection].safeParse(record).success ? ({ collection, record } as Entry) : null;
}

export function entryKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

export const keyOf = ({ collection, record }: Entry): string => entryKey(collection, record.id);

export const splitKey = (key: string): [Collection, string] => key.split('/') as [Collection, string];

/**
 * The newer `updatedAt` wins. On a tie a deletion wins, then the greater content,
 * so every device picks the same record.
 */
export function outranks(challenger: Entry['record'], holder: Entry['record']): boolean {
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  if ((challenger.deletedAt === null) !== (holder.deletedAt === null)) return challenger.deletedAt !== null;
  return canonicalJson(challenger) > canonicalJson(holder);
}
