import { create, createStore } from 'zustand';
import type { Change } from '@/core/model/change';
import type { Entry } from '@/core/model/entry';
import type { Plan } from '@/core/model/plan';
import type { Collection } from '@/core/model/records';
import { stampAll } from '@/core/model/stamp-all';
import type { Instant } from '@/core/time/zone';
import { createEmitter } from '@/services/emitter';
import { logged } from '@/services/log';
import { forEachWithPauses } from '@/services/queue';
import { needOfCommit, needOfMerge } from '@/services/storage/need';
import { onWriteByOtherTab } from '@/services/storage/other-tabs';
import { PlanStorage } from '@/services/storage/plan-storage';
import { viewOf } from '@/services/storage/plan-view';
import { inOrder, type Stop } from '../features';

const SETTLE_DELAY_MS = 2000;
const LARGE_MERGE = 100;

export interface PlanEvent {
  /** `commit` is made on this device; `merge` comes from sync or a backup. */
  origin: 'commit' | 'merge' | 'other-tab';
  entries: readonly Entry[];
  /** For a commit or merge: the version that each entry took the place of, in the same order. */
  replaced?: readonly (Entry | undefined)[];
}

/** Worked out when the save's turn comes, against the plan as it is then. */
export type Edit = (plan: Plan, now: Instant) => Change[];

const storage = new PlanStorage();
const planEvents = createEmitter<PlanEvent>();
const settling = createStore<{ timer?: ReturnType<typeof setTimeout> }>(() => ({}));

/** `plan` is a new object after every change. */
export const usePlanStore = create<{ plan: Plan }>(() => ({ plan: viewOf(storage.index) }));

export function currentPlan(): Plan {
  return usePlanStore.getState().plan;
}

export const onPlanChange = planEvents.listen;

function refresh(): void {
  usePlanStore.setState({ plan: viewOf(storage.index) });
}

/** Nothing is lost if settling fails: the journal stays until it succeeds. */
function settle(): Promise<void> {
  return storage.settle().catch(logged('settling the plan'));
}

function settleSoon(): void {
  clearTimeout(settling.getState().timer);
  settling.setState({ timer: setTimeout(settle, SETTLE_DELAY_MS) });
}

function announce(event: PlanEvent): void {
  if (event.entries.length === 0) return;
  refresh();
  if (event.origin === 'commit' || event.origin === 'merge') settleSoon();
  planEvents.emit(event);
}

export async function openPlan(): Promise<void> {
  await storage.open();
  await storage.claimReserve().catch(logged('claiming room in reserve'));
  refresh();
  settleSoon();
}

export async function startPlan(): Promise<Stop> {
  await openPlan();
  return inOrder(
    onWriteByOtherTab((...write) => announce({ origin: 'other-tab', entries: storage.follow(...write) })),
    () => storage.close(),
    () => clearTimeout(settling.getState().timer),
  );
}

async function saveAndAnnounce(
  origin: 'commit' | 'merge',
  entriesToSave: () => Entry[] | Promise<Entry[]>,
): Promise<Entry[]> {
  let replaced: PlanEvent['replaced'];
  const entries = await storage.save(
    async () => {
      const next = await entriesToSave();
      replaced = next.map(({ collection, record }) => storage.index.known(collection, record.id));
      return next;
    },
    origin === 'commit' ? needOfCommit : needOfMerge,
  );
  announce({ origin, entries, replaced });
  return entries;
}

/** Saves all of an edit or none of it. It rejects when a record is invalid or the write fails. */
export async function commit(edit: Edit): Promise<void> {
  await saveAndAnnounce('commit', () => {
    const now = Date.now();
    const changes = edit(viewOf(storage.index), now);
    return stampAll(changes, (collection, id) => storage.index.known(collection, id)?.record, now);
  });
}

/**
 * Saves those of the validated entries that beat what is here, with their own dates, and returns them. A function runs
 * in the save's turn, so nothing is saved between its reading the plan and the write.
 */
export async function mergeEntries(incoming: readonly Entry[] | (() => Promise<readonly Entry[]>)): Promise<Entry[]> {
  const entries = await saveAndAnnounce('merge', async () =>
    storage.index.winnersAmong(typeof incoming === 'function' ? await incoming() : incoming),
  );
  // So that a download's pages don't pile up in the journal.
  if (entries.length > LARGE_MERGE) await settle();
  return entries;
}

/** Opens every stored piece a few at a time, so that `allEntries` then holds nothing up. */
export function openWholePlan(): Promise<void> {
  return forEachWithPauses([...storage.index.shelfNames()], (shelf) => storage.index.on(shelf));
}

/** Tombstones too. This opens every stored piece, so keep it off the way to first paint. */
export function allEntries(): Entry[] {
  return storage.index.all();
}

export function findEntry(collection: Collection, id: string): Entry | undefined {
  return storage.index.find(collection, id);
}
