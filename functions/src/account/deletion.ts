import { deleteCalendarLink } from '../calendar/ownership';
import { unlessUserIsGone } from '../shared/caller';
import { digest, emailIndex, entitlementDoc, signInCodes, userDoc } from '../shared/documents';
import { auth, db } from '../shared/firebase';

/** A document for each deletion that has begun and not finished, under the account's uid. */
export const deletions = db.collection('deletions');

/** From this one write on, the account can't be read, written or signed in to, and its address is free. */
export function closeAccount(uid: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const user = await transaction.get(userDoc(uid));
    if (!user.exists) return;
    const addressId = digest(user.get('email'));
    transaction
      .set(deletions.doc(uid), { startedAt: Date.now() })
      .delete(user.ref)
      .delete(emailIndex.doc(addressId))
      .delete(signInCodes.doc(addressId));
  });
}

/** Removes all that a closed account leaves. Safe to repeat. */
export async function eraseAccount(uid: string): Promise<void> {
  await Promise.all([deleteCalendarLink(uid), db.recursiveDelete(userDoc(uid))]);
  await entitlementDoc(uid).delete();
  await unlessUserIsGone(auth.deleteUser(uid));
  await deletions.doc(uid).delete();
}
