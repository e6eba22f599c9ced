import { createQueue, type Queue } from '../queue';

/** One thing at a time may sync the stored plan. */
export const inSyncTurn: Queue = createQueue();

export const afterOwnSyncTurn = (): Promise<void> => inSyncTurn(async () => undefined);
