import { type Entitlement, entitlementSchema } from '@/core/cloud/quota';
import { withCloud } from './connection';

/** The server's record for the account or guest. Null where there is neither, or no answer. */
export async function fetchEntitlement(): Promise<Entitlement | null> {
  const result = await withCloud(async ({ currentUid, db, firestore }) => {
    const uid = currentUid();
    if (!uid) return null;
    const stored = await firestore.getDoc(firestore.doc(db, 'entitlements', uid));
    return currentUid() === uid ? entitlementSchema.parse(stored.data() ?? {}) : null;
  });
  return result.ok ? result.value : null;
}
