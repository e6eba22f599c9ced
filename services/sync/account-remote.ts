import { type Remote, RemoteFailure } from '@/core/sync/ports';
import { withCloud } from '../cloud/connection';
import { firestoreRemote } from './firestore-remote';

/** Short at first, so that a dropped reply is soon asked for again. The last is time for a full batch on a poor line. */
const TIMEOUTS_MS = [10_000, 20_000, 45_000];

/** An account's records. It loads Firebase at the first request, and tries each three times unless it is stopped. */
export function accountRemote(uid: string, stopped: AbortSignal): Remote {
  function attempt<T>(send: (remote: Remote) => Promise<T>, timeoutMs: number): Promise<T> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        stopped.removeEventListener('abort', giveUp);
        reject(new RemoteFailure('unreachable'));
      };
      if (stopped.aborted) return giveUp();
      stopped.addEventListener('abort', giveUp);
      void withCloud(async (cloud) => {
        await cloud.renewSession();
        await send(firestoreRemote(cloud, uid)).then(resolve, reject);
      }, timeoutMs).then(giveUp);
    });
  }

  async function request<T>(send: (remote: Remote) => Promise<T>): Promise<T> {
    for (const timeoutMs of TIMEOUTS_MS) {
      try {
        return await attempt(send, timeoutMs);
      } catch (error) {
        if ((error as RemoteFailure).reason !== 'unreachable') throw error;
      }
    }
    throw new RemoteFailure('unreachable');
  }

  return {
    pull: (collection, after) => request((remote) => remote.pull(collection, after)),
    fetch: (collection, ids) => request((remote) => remote.fetch(collection, ids)),
    push: (writes) => request((remote) => remote.push(writes)),
  };
}
