import * as z from 'zod/mini';
import { type Collection, COLLECTIONS } from '../model/records';
import type { Instant } from '../time/zone';

/** A place in a collection. One batch shares a stamp, so the id is part of it. */
const positionSchema = z.object({ stampMicros: z.number(), id: z.string() });

const cursorSchema = z.object({
  after: z.nullable(positionSchema),
  /** A stretch to read once more, for writes that were still on their way at `readAt`. */
  lookBack: z.nullable(z.object({ fromMicros: z.number(), readAt: z.number() })),
});

export const cursorsSchema = z.partialRecord(z.enum(COLLECTIONS), cursorSchema);

export const markSchema = z.tuple([z.number(), z.number()]);

export type Position = z.infer<typeof positionSchema>;
export type Cursor = z.infer<typeof cursorSchema>;

/** Names one version of a record. The hash tells apart two that tie. */
export type Mark = [updatedAt: Instant, hash: number];

/**
 * What this device knows of the server: the version of each record that was last seen there, and how far it has read.
 * Whatever differs from its mark is unsent, so losing any of this costs a repeat and never a change.
 */
export interface Ledger {
  markAt(key: string): Mark | undefined;
  setMark(key: string, mark: Mark): void;
  markedKeys(): string[];
  cursors: Partial<Record<Collection, Cursor>>;
  save(): Promise<void>;
}

export function markOf(record: { updatedAt: Instant }): Mark {
  const names = Object.keys(record).sort() as (keyof typeof record)[];
  const text = JSON.stringify(names.map((name) => record[name]));
  let hash = 0x811c9dc5; // FNV-1a
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return [record.updatedAt, hash];
}
