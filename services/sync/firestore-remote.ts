import type { FirestoreError, Timestamp } from 'firebase/firestore/lite';
import { type Remote, RemoteFailure } from '@/core/sync/ports';
import type { Cloud } from '../cloud/connection';

const PAGE_SIZE = 250;
const REFUSALS = ['permission-denied', 'invalid-argument'];

const toMicros = ({ seconds, nanoseconds }: Timestamp): number => seconds * 1e6 + nanoseconds / 1000;
const isRefusal = (error: unknown): boolean => REFUSALS.includes((error as FirestoreError).code);

/** Firestore holds only valid Unicode, and a length limit can cut an emoji in half. */
function wellFormed(record: object): object {
  const fields = Object.entries(record).map(([name, value]: [string, unknown]) => [
    name,
    typeof value === 'string' ? value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD') : value,
  ]);
  return Object.fromEntries(fields);
}

export function firestoreRemote({ db, firestore }: Pick<Cloud, 'db' | 'firestore'>, uid: string): Remote {
  const { collection, doc, documentId, getDoc, getDocs, limit, orderBy, query, startAfter } = firestore;
  const fromMicros = (micros: number): Timestamp =>
    new firestore.Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
  const user = doc(db, 'users', uid);
  const isDeleted = (): Promise<boolean> =>
    getDoc(user).then(
      (stored) => !stored.exists(),
      () => false,
    );

  return {
    async pull(name, after) {
      const start = after ? [startAfter(fromMicros(after.stampMicros), after.id)] : [];
      const order = [orderBy('syncedAt'), orderBy(documentId())];
      try {
        const { docs } = await getDocs(query(collection(user, name), ...order, ...start, limit(PAGE_SIZE)));
        const rows = docs.map((stored) => {
          const { syncedAt, ...record } = stored.data() as { syncedAt: Timestamp; updatedAt: number };
          return { position: { stampMicros: toMicros(syncedAt), id: stored.id }, record };
        });
        return { rows, hasMore: rows.length === PAGE_SIZE };
      } catch (error) {
        if (!isRefusal(error)) throw new RemoteFailure('unreachable');
        throw new RemoteFailure((await isDeleted()) ? 'account-deleted' : 'refused');
      }
    },

    async push(entries) {
      try {
        const batch = firestore.writeBatch(db);
        for (const { collection: name, record } of entries) {
          batch.set(doc(user, name, record.id), { ...wellFormed(record), syncedAt: firestore.serverTimestamp() });
        }
        await batch.commit();
      } catch (error) {
        throw new RemoteFailure(isRefusal(error) ? 'refused' : 'unreachable');
      }
    },
  };
}
