import type { FirestoreError, QueryConstraint, Timestamp } from 'firebase/firestore/lite';
import type { Collection } from '@/core/model/records';
import { type Remote, RemoteFailure, type RemoteRow } from '@/core/sync/ports';
import type { Cloud } from '../cloud/connection';

const PAGE_SIZE = 250;
/** By the rules, by the SDK's own checks, and by any HTTP 400. */
const REFUSALS = ['permission-denied', 'invalid-argument', 'failed-precondition'];

const toMicros = ({ seconds, nanoseconds }: Timestamp): number => seconds * 1e6 + nanoseconds / 1000;
const isRefusal = (error: unknown): boolean => REFUSALS.includes((error as FirestoreError).code);

/** Firestore holds only valid Unicode, and a length limit can cut an emoji in half. */
function wellFormed(record: object): object {
  return JSON.parse(JSON.stringify(record), (_, value: unknown) =>
    typeof value === 'string' ? value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD') : value,
  );
}

type StoredRecord = RemoteRow['record'] & { syncedAt: Timestamp; baseAt?: number | null };
type Database = Pick<Cloud, 'db' | 'firestore'>;

export function firestoreRemote({ db, firestore }: Database, uid: string): Remote {
  const { collection, doc, documentId, getDocs, limit, orderBy, query, startAfter, where } = firestore;
  const fromMicros = (micros: number): Timestamp =>
    new firestore.Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
  const user = doc(db, 'users', uid);

  async function read(name: Collection, ...constraints: QueryConstraint[]): Promise<RemoteRow[]> {
    try {
      const { docs } = await getDocs(query(collection(user, name), ...constraints));
      return docs.map((stored) => {
        const { syncedAt, baseAt, ...record } = stored.data() as StoredRecord;
        return { collection: name, position: { stampMicros: toMicros(syncedAt), id: stored.id }, record };
      });
    } catch (error) {
      if (!isRefusal(error)) throw new RemoteFailure('unreachable');
      const [account] = await Promise.allSettled([firestore.getDoc(user)]);
      // An account is gone only when the server says so.
      throw new RemoteFailure(
        account.status === 'fulfilled' && !account.value.exists() ? 'account-deleted' : 'refused',
      );
    }
  }

  return {
    async pull(name, after) {
      const start = after ? [startAfter(fromMicros(after.stampMicros), after.id)] : [];
      const rows = await read(name, orderBy('syncedAt'), orderBy(documentId()), ...start, limit(PAGE_SIZE));
      return { rows, hasMore: rows.length === PAGE_SIZE };
    },

    fetch: (name, ids) => read(name, where(documentId(), 'in', ids)),

    async push(writes) {
      try {
        const batch = firestore.writeBatch(db);
        for (const { collection: name, record, baseAt } of writes) {
          batch.set(doc(user, name, record.id), {
            ...wellFormed(record),
            baseAt,
            syncedAt: firestore.serverTimestamp(),
          });
        }
        await batch.commit();
      } catch (error) {
        throw new RemoteFailure(isRefusal(error) ? 'refused' : 'unreachable');
      }
    },
  };
}
