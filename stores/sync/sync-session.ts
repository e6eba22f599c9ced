import type { Entry } from '@/core/model/entry';
import { Outbox } from '@/core/sync/outbox';
import { type LocalPlan, RemoteFailure } from '@/core/sync/ports';
import { rewindIfMissing, WRITE_LAG_MS } from '@/core/sync/pull';
import { syncRound } from '@/core/sync/round';
import type { SyncStatus, SyncTrouble } from '@/core/sync/status';
import { MINUTE_MS } from '@/core/time/clock';
import { forEachWithPauses } from '@/services/queue';
import { accountRemote } from '@/services/sync/account-remote';
import { savedSyncSwitch } from '@/services/sync/device-state';
import { StoredLedger } from '@/services/sync/stored-ledger';
import { inSyncTurn } from '@/services/sync/sync-turn';
import { allEntries, findEntry, mergeEntries, openWholePlan } from '../plan/plan-store';
import { currentSyncStatus, useSyncStore } from './sync-store';

const EDIT_DELAY_MS = 500;
const RETRY_MS = { first: 5000, longest: 5 * MINUTE_MS };
const RECORDS_A_STEP = 50;

const plan: LocalPlan = { find: findEntry, merge: mergeEntries };

function inSteps<T>(values: readonly T[]): T[][] {
  const length = Math.ceil(values.length / RECORDS_A_STEP);
  return Array.from({ length }, (_, step) => values.slice(step * RECORDS_A_STEP, (step + 1) * RECORDS_A_STEP));
}

/** Keeps this device's plan in step with one account, until it is stopped. */
export class SyncSession {
  private readonly outbox = new Outbox(plan);
  private readonly stopper = new AbortController();
  private readonly ledger: StoredLedger;
  private comparison: Promise<void> | undefined;
  private waitingTurn: Promise<void> | undefined;
  private wantsNews = false;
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
    this.wantsNews = true;
    return this.takeTurn();
  }

  noteChanges(entries: readonly Entry[]): void {
    this.outbox.consider(entries);
    if (currentSyncStatus().phase === 'synced') this.show({ phase: 'syncing' });
    clearTimeout(this.editTimer);
    this.editTimer = setTimeout(() => this.takeTurn(), EDIT_DELAY_MS);
  }

  /** It makes no request, and waits for none. */
  async countUnsent(): Promise<number> {
    if (!this.comparison) await inSyncTurn(() => this.ledger.open());
    await this.compareWholePlan();
    return this.outbox.unsent(this.ledger).length;
  }

  stop(): void {
    this.stopper.abort();
    clearTimeout(this.editTimer);
    clearTimeout(this.followUpTimer);
  }

  private show(status: SyncStatus): void {
    if (!this.stopper.signal.aborted) useSyncStore.setState({ status });
  }

  private takeTurn(): Promise<void> {
    return (this.waitingTurn ??= inSyncTurn(async () => {
      this.waitingTurn = undefined;
      if (this.stopper.signal.aborted) return;
      this.settledStatus = await this.work().catch((error: unknown) => this.afterFailure(error));
      const hasMoreToSend = this.settledStatus.phase === 'synced' && this.outbox.unsent(this.ledger).length > 0;
      if (!hasMoreToSend) this.show(this.settledStatus);
    }));
  }

  private async work(): Promise<SyncStatus> {
    const { uid, ledger, outbox } = this;
    if ((await savedSyncSwitch.read()) === false) return { phase: 'off' };
    await ledger.open();
    await this.compareWholePlan();
    if (!this.wantsNews && this.settledStatus.phase === 'synced' && outbox.unsent(ledger).length === 0) {
      return this.settledStatus;
    }

    this.wantsNews = false;
    clearTimeout(this.followUpTimer);
    this.show({ phase: 'syncing' });
    await syncRound({ remote: accountRemote(uid, this.stopper.signal), plan, ledger, outbox, now: Date.now });
    if (outbox.unsent(ledger).some(({ record }) => outbox.refusedAt.has(record))) throw new RemoteFailure('refused');
    this.failures = 0;
    if (Object.values(ledger.cursors).some(({ lookBack }) => lookBack)) this.followUpIn(WRITE_LAG_MS);
    return { phase: 'synced', at: Date.now() };
  }

  /** Once a session, so that a change is found even if the app was killed the moment it was saved. */
  private compareWholePlan(): Promise<void> {
    const { ledger, outbox } = this;
    return (this.comparison ??= openWholePlan().then(async () => {
      await forEachWithPauses(inSteps(allEntries()), (entries) => outbox.consider(entries, ledger));
      await forEachWithPauses(inSteps(ledger.markedKeys()), (keys) => rewindIfMissing(keys, { plan, ledger }));
    }));
  }

  private afterFailure(error: unknown): SyncStatus {
    const reason = error instanceof RemoteFailure ? error.reason : 'storage';
    if (reason === 'account-deleted') this.onAccountDeleted();
    const trouble: SyncTrouble = reason === 'account-deleted' ? 'refused' : reason;
    this.followUpIn(Math.min(RETRY_MS.first * 2 ** this.failures++, RETRY_MS.longest));
    return { phase: 'pending', unsent: this.outbox.unsent(this.ledger).length, trouble };
  }

  private followUpIn(delayMs: number): void {
    clearTimeout(this.followUpTimer);
    if (!this.stopper.signal.aborted) this.followUpTimer = setTimeout(() => this.sync(), delayMs);
  }
}
