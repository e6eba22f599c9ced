import { createQueue, type Queue } from '../queue';

/** One thing at a time may sync the stored plan, erase it or change whose it is. */
export const inSyncTurn: Queue = createQueue();
