import type { Queue } from '../queue';

/** A browser's tabs share one storage, so they share the turns too. */
export const inSyncTurn: Queue = async (task) => await navigator.locks.request('dayleaf/sync', task);
