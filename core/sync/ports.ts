import type { Entry } from '../model/entry';
import type { Collection } from '../model/records';
import type { Instant } from '../time/zone';
import type { Ledger, Position } from './ledger';
import type { Outbox } from './outbox';

export class RemoteFailure extends Error {
  constructor(readonly reason: 'unreachable' | 'refused' | 'account-deleted') {
    super(reason);
  }
}

export interface RemotePage {
  rows: { position: Position; record: { updatedAt: Instant } }[];
  hasMore: boolean;
}

/** An account's records on the server. Both calls reject with a `RemoteFailure`. */
export interface Remote {
  /** In the order that the server stamped them. */
  pull(collection: Collection, after: Position | null): Promise<RemotePage>;
  /** Writes all of the entries or none. */
  push(entries: readonly Entry[]): Promise<void>;
}

/** The records on this device, tombstones included. */
export interface LocalPlan {
  find(collection: Collection, id: string): Entry | undefined;
  /** Saves those that outrank what is here. */
  merge(entries: readonly Entry[]): Promise<unknown>;
}

export interface SyncParts {
  remote: Remote;
  plan: LocalPlan;
  ledger: Ledger;
  outbox: Outbox;
  now(): Instant;
}
