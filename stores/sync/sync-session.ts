import { chunksOf } from '@/core/model/collections';
import type { Entry } from '@/core/model/entry';
import { Outbox } from '@/core/sync/outbox';
import { type LocalPlan, type Remote, RemoteFailure } from '@/core/sync/ports';
import { rewindIfMissing } from '@/core/sync/pull';
import { syncRound } from '@/core/sync/round';
import type { SyncStatus, SyncTrouble } from '@/core/sync/status';
import { MINUTE_MS } from '@/core/time/clock';
import { isInBackground } from '@/services/app-state';
import { logError, logged } from '@/services/log';
import { forEachWithPauses } from '@/services/queue';
import { accountRemote } from '@/services/sync/account-remote';
import { savedSyncSwitch } from '@/services/sync/device-state';
import { StoredLedger } from '@/services/sync/stored-ledger';
import { keepLostEdits } from '@/services/sync/stored-lost-edits';
import { inSyncTurn } from '@/services/sync/sync-turn';
import { allEntries, findEntry, mergeEntries, openWholePlan } from '../plan/plan-store';
import { offerLostEdits } from './lost-edits';
import { currentSyncStatus, useSyncStore } from './sync-store';
import { returnTakenAlong } from './taken-along';

const EDIT_DELAY_MS = 500;
/** How long an edit waits behind a read that gets no answer. */
const EDIT_PATIENCE_MS = 3000;
/** An open app reads this often, and before an edit if its last read is older than `beforeEdit`. */
const READ_MS = { idle: 55_000, beforeEdit: 15_000 };
const FIRST_RETRY_MS = 5000;
/** Each try downloads what it then can't store. */
const WHILE_FULL_MS = 5 * MINUTE_MS;
const RECORDS_A_STEP = 50;

const plan: LocalPlan = { find: findEntry, all: allEntries, merge: mergeEntries };

/** Keeps this device's plan in step with one account, until it is stopped. */
export class SyncSession {
  private readonly outbox = new Outbox(plan);
  private readonly stopper = new AbortController();
  private reading = new AbortController();
  private readonly ledger: StoredLedger;
  private comparison: Promise<void> | undefined;
  private waitingTurn: Promise<void> | undefined;
  private wantsNews = false;
  private readAt = 0;
  private failures = 0;
  private settledStatus: SyncStatus = { phase: 'syncing' };
  private editTimer: ReturnType<typeof setTimeout> | undefined;
  private followUpTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly uid: string,
    private readonly onAccountDeleted: () => void,
  ) {
    this.ledger = new StoredLedger(uid);
  }

  /** Fetches what is new and sends what is unsent. It never rejects: the status tells how it went. */
  sync(): Promise<void> {
    if (this.settledStatus.phase !== 'off') this.show({ phase: 'syncing' });
    return this.read();
  }

  /** Fetches what is new, unless it just has. */
  catchUp(): void {
    if (this.isStale()) void this.read();
  }

  noteChanges(entries: readonly Entry[]): void {
    this.outbox.consider(entries);
    if (currentSyncStatus().phase === 'synced') this.show({ phase: 'syncing' });
    clearTimeout(this.editTimer);
    this.editTimer = setTimeout(() => {
      void this.takeTurn();
      this.editTimer = setTimeout(() => this.makeWayForEdits(), EDIT_PATIENCE_MS);
    }, EDIT_DELAY_MS);
  }

  /** It makes no request, and waits for none. */
  async countUnsent(): Promise<number> {
    if (!this.comparison) await inSyncTurn(() => this.ledger.open());
    await this.compareWholePlan();
    return this.outbox.unsent(this.ledger).length;
  }

  stop(): void {
    this.stopper.abort();
    this.reading.abort();
    clearTimeout(this.editTimer);
    clearTimeout(this.followUpTimer);
  }

  private show(status: SyncStatus): void {
    if (!this.stopper.signal.aborted) useSyncStore.setState({ status });
  }

  /** The next turn reads on from where this one is cut short. */
  private makeWayForEdits(): void {
    const { outbox, ledger } = this;
    if (!this.waitingTurn || outbox.unsent(ledger).every(({ record }) => outbox.refusedAt.has(record))) return;
    this.reading.abort();
    this.reading = new AbortController();
  }

  private isStale(): boolean {
    return Math.abs(Date.now() - this.readAt) >= READ_MS.beforeEdit;
  }

  private read(): Promise<void> {
    this.wantsNews = true;
    return this.takeTurn();
  }

  private takeTurn(): Promise<void> {
    return (this.waitingTurn ??= inSyncTurn(async () => {
      this.waitingTurn = undefined;
      if (this.stopper.signal.aborted) return;
      this.settledStatus = await this.work().catch((error: unknown) => this.afterFailure(error));
      const hasMoreToSend = this.settledStatus.phase === 'synced' && this.outbox.unsent(this.ledger).length > 0;
      if (!hasMoreToSend) this.show(this.settledStatus);
      if (!this.stopper.signal.aborted) await returnTakenAlong().catch(logged('returning deleted prep'));
      if (!this.stopper.signal.aborted) await offerLostEdits().catch(logged('offering lost edits'));
    }));
  }

  private async work(): Promise<SyncStatus> {
    const { uid, ledger, outbox } = this;
    if ((await savedSyncSwitch.read()) === false) return { phase: 'off' };
    await ledger.open();
    await this.compareWholePlan();
    const isInStep = !this.wantsNews && this.settledStatus.phase === 'synced';
    if (isInStep && outbox.unsent(ledger).length === 0) return this.settledStatus;

    const reads = !isInStep || this.isStale();
    this.wantsNews = false;
    if (reads) {
      this.readAt = Date.now();
      this.followUpIn(READ_MS.idle);
    }
    const remote: Remote = {
      pull: (collection, after) => accountRemote(uid, this.reading.signal).pull(collection, after),
      fetch: (collection, ids) => accountRemote(uid, this.stopper.signal).fetch(collection, ids),
      push: (writes) => accountRemote(uid, this.stopper.signal).push(writes),
    };
    await syncRound({ remote, plan, ledger, outbox, keepLost: keepLostEdits, now: Date.now }, { reads });
    if (outbox.unsent(ledger).some(({ record }) => outbox.refusedAt.has(record))) throw new RemoteFailure('refused');
    this.failures = 0;
    return { phase: 'synced', at: this.readAt };
  }

  /** Once a session, so that a change is found even if the app was killed the moment it was saved. */
  private compareWholePlan(): Promise<void> {
    const { ledger, outbox } = this;
    return (this.comparison ??= openWholePlan().then(async () => {
      await forEachWithPauses(chunksOf(allEntries(), RECORDS_A_STEP), (entries) => outbox.consider(entries, ledger));
      await forEachWithPauses(chunksOf(ledger.markedKeys(), RECORDS_A_STEP), (keys) =>
        rewindIfMissing(keys, { plan, ledger }),
      );
    }));
  }

  private afterFailure(error: unknown): SyncStatus {
    const reason = error instanceof RemoteFailure ? error.reason : 'storage';
    if (reason === 'account-deleted') this.onAccountDeleted();
    const trouble: SyncTrouble = reason === 'account-deleted' ? 'refused' : reason;
    if (trouble !== 'unreachable') logError('syncing', error);
    this.followUpIn(
      Math.min(FIRST_RETRY_MS * 2 ** this.failures++, trouble === 'storage' ? WHILE_FULL_MS : READ_MS.idle),
    );
    return { phase: 'pending', unsent: this.outbox.unsent(this.ledger).length, trouble };
  }

  /** An app in the background only finishes sending. It syncs when the user returns. */
  private followUpIn(delayMs: number): void {
    clearTimeout(this.followUpTimer);
    if (this.stopper.signal.aborted) return;
    this.followUpTimer = setTimeout(() => {
      if (!isInBackground() || this.outbox.unsent(this.ledger).length > 0) void this.read();
    }, delayMs);
  }
}
