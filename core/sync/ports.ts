import type { Entry } from '../model/entry';
import type { Collection } from '../model/records';
import type { Instant } from '../time/zone';
import type { Ledger, Position } from './ledger';
import type { LostEdit } from './lost-edit';
import type { Outbox } from './outbox';

export class RemoteFailure extends Error {
  constructor(readonly reason: 'unreachable' | 'refused' | 'account-deleted') {
    super(reason);
  }
}

/** Firestore's limit for a query by ids. */
export const MAX_FETCHED_IDS = 30;

export interface RemoteRow {
  collection: Collection;
  position: Position;
  record: { updatedAt: Instant };
}

export interface RemotePage {
  rows: RemoteRow[];
  hasMore: boolean;
}

export type Write = Entry & {
  /** The `updatedAt` of the version that it builds on. The server refuses it if it holds any other. */
  baseAt: Instant | null;
};

/** An account's records on the server. Each call rejects with a `RemoteFailure`. */
export interface Remote {
  /** In the order that the server stamped them. */
  pull(collection: Collection, after: Position | null): Promise<RemotePage>;
  /** At most `MAX_FETCHED_IDS` a call. */
  fetch(collection: Collection, ids: readonly string[]): Promise<RemoteRow[]>;
  /** Writes all of them or none. */
  push(writes: readonly Write[]): Promise<void>;
}

/** The records on this device, tombstones included. */
export interface LocalPlan {
  find(collection: Collection, id: string): Entry | undefined;
  all(): Entry[];
  /** Nothing else is saved between the call of `entriesToSave` and their saving. */
  merge(entriesToSave: () => Promise<Entry[]>): Promise<unknown>;
}

export interface SyncParts {
  remote: Remote;
  plan: LocalPlan;
  ledger: Ledger;
  outbox: Outbox;
  keepLost(edits: readonly LostEdit[]): Promise<void>;
  now(): Instant;
}
