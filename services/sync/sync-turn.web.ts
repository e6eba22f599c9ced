import { createQueue, type Queue } from '../queue';

const inThisTab = createQueue();

/** A browser's tabs share one storage, so they share the turns too. */
export const inSyncTurn: Queue = async (task) => await navigator.locks.request('dayleaf/sync', () => inThisTab(task));

/** It doesn't wait for another tab's. */
export const afterOwnSyncTurn = (): Promise<void> => inThisTab(async () => undefined);
