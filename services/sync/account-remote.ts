import { type Remote, RemoteFailure } from '@/core/sync/ports';
import { withCloud } from '../cloud/connection';
import { firestoreRemote } from './firestore-remote';

/** Time for a full batch on a poor connection. */
const REQUEST_TIMEOUT_MS = 45_000;

/** An account's records. It loads Firebase at the first request, and gives up when that takes too long or is stopped. */
export function accountRemote(uid: string, stopped: AbortSignal): Remote {
  function request<T>(send: (remote: Remote) => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        stopped.removeEventListener('abort', giveUp);
        reject(new RemoteFailure('unreachable'));
      };
      if (stopped.aborted) return giveUp();
      stopped.addEventListener('abort', giveUp);
      void withCloud((cloud) => send(firestoreRemote(cloud, uid)).then(resolve, reject), REQUEST_TIMEOUT_MS).then(
        giveUp,
      );
    });
  }
  return {
    pull: (collection, after) => request((remote) => remote.pull(collection, after)),
    push: (entries) => request((remote) => remote.push(entries)),
  };
}
