import { randomUUID } from 'node:crypto';
import { verifyCodeEndpoint } from '@/core/cloud/sign-in';
import { moveCalendarLink } from '../calendar/ownership';
import { moveTrial } from '../parse/ledger';
import { ACCOUNT_CLAIMS, unlessUserIsGone } from '../shared/caller';
import { digest, emailIndex, userDoc } from '../shared/documents';
import { auth, db } from '../shared/firebase';
import { enforceLimit, type RateLimit } from '../shared/rate-limit';
import { serve } from '../shared/serve';
import { CODE_SECRET, redeemCode } from './codes';

const PER_NETWORK: RateLimit = { name: 'tries-per-network', max: 100, windowMin: 60 };

/** The address's uid. A deleted account's is never used again, so its old tokens stay dead. */
function findOrCreateAccount(email: string): Promise<string> {
  const entry = emailIndex.doc(digest(email));
  return db.runTransaction(async (transaction) => {
    const knownUid: string | undefined = (await transaction.get(entry)).get('uid');
    if (knownUid && (await transaction.get(userDoc(knownUid))).exists) return knownUid;
    const uid = randomUUID();
    transaction.set(entry, { uid }).create(userDoc(uid), { email, createdAt: Date.now() });
    return uid;
  });
}

async function absorbGuest(guestUid: string, uid: string): Promise<void> {
  await Promise.all([moveTrial(guestUid, uid), moveCalendarLink(guestUid, uid)]);
  await unlessUserIsGone(auth.deleteUser(guestUid));
}

export const verifyCode = serve(
  verifyCodeEndpoint,
  { secrets: [CODE_SECRET] },
  async ({ email, code, retryKey, bringsGuest = true }, { caller, network }) => {
    await enforceLimit(PER_NETWORK, network);
    await redeemCode(email, code, retryKey);
    const uid = await findOrCreateAccount(email);
    const token = await auth.createCustomToken(uid, ACCOUNT_CLAIMS);
    if (caller?.kind === 'guest' && bringsGuest) await absorbGuest(caller.uid, uid);
    return { token, account: { uid, email } };
  },
);
