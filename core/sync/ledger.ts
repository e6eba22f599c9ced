import * as z from 'zod/mini';
import { type Collection, COLLECTIONS } from '../model/records';
import type { Instant } from '../time/zone';

/** A place in a collection. One batch shares a stamp, so the id is part of it. */
const positionSchema = z.object({ stampMicros: z.number(), id: z.string() });

const cursorSchema = z.object({
  after: z.nullable(positionSchema),
  /** Ahead of `after` during a look back. */
  furthest: z.nullable(positionSchema),
  /** A stretch to read once more, for writes still on their way when it was read. `endedAt` is null until its end. */
  lookBack: z.nullable(z.object({ fromMicros: z.number(), beganAt: z.number(), endedAt: z.nullable(z.number()) })),
});

/** An earlier format's cursors are dropped: what it read, it may have stripped or skipped. */
export const cursorsSchema = z.catch(z.partialRecord(z.enum(COLLECTIONS), cursorSchema), () => ({}));

export type Position = z.infer<typeof positionSchema>;
export type Cursor = z.infer<typeof cursorSchema>;

/** The version of a record that this device last saw on the server. */
export interface Mark {
  /** Its `updatedAt` there. */
  at: Instant;
  /** Its `updatedAt` here, which is later if it replaced a later one. Anything after this is unsent. */
  heldAt: Instant;
  /** The fields in it that are as this device set them. */
  own: string[];
  /** Read under format 1, so the copy here may lack fields. */
  mayBeStripped?: boolean;
}

export const NO_MARK: Mark = { at: -Infinity, heldAt: -Infinity, own: [] };

/** What this device knows of the server, and how far it has read. Losing it costs a repeat, and never a change. */
export interface Ledger {
  markAt(key: string): Mark | undefined;
  setMark(key: string, mark: Mark): void;
  markedKeys(): string[];
  cursors: Partial<Record<Collection, Cursor>>;
  save(): Promise<void>;
}
