import type { FirestoreError, Timestamp } from 'firebase/firestore/lite';
import { type Remote, RemoteFailure } from '@/core/sync/ports';
import type { Cloud } from '../cloud/connection';

const PAGE_SIZE = 250;
/** By the rules, by the SDK's own checks, and by any HTTP 400. */
const REFUSALS = ['permission-denied', 'invalid-argument', 'failed-precondition'];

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

type Database = Pick<Cloud, 'db' | 'firestore'>;

/** True only when the server says so. */
export function isAccountDeleted({ db, firestore }: Database, uid: string): Promise<boolean> {
  return firestore.getDoc(firestore.doc(db, 'users', uid)).then(
    (user) => !user.exists(),
    () => false,
  );
}

export function firestoreRemote({ db, firestore }: Database, uid: string): Remote {
  const { collection, doc, documentId, getDocs, limit, orderBy, query, startAfter } = firestore;
  const fromMicros = (micros: number): Timestamp =>
    new firestore.Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
  const user = doc(db, 'users', uid);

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
        throw new RemoteFailure((await isAccountDeleted({ db, firestore }, uid)) ? 'account-deleted' : 'refused');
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
