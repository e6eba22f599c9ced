import { type Entitlement, entitlementSchema } from '@/core/cloud/quota';
import { entitlementDoc, userDoc } from './documents';
import { db } from './firebase';
import { Refusal } from './refusal';

/** Changes an account's plan without losing a run that is counted meanwhile. */
export function updateEntitlement(uid: string, change: (current: Entitlement) => Entitlement): Promise<Entitlement> {
  return db.runTransaction(async (transaction) => {
    const [user, stored] = await transaction.getAll(userDoc(uid), entitlementDoc(uid));
    if (!user?.exists) throw new Refusal('account-deleted');
    const entitlement = change(entitlementSchema.parse(stored?.data() ?? {}));
    transaction.set(entitlementDoc(uid), entitlement, { merge: true });
    return entitlement;
  });
}
