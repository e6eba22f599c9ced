import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { CODE, type SignInFailure } from '@/core/cloud/sign-in';
import { MINUTE_MS } from '@/core/time/clock';
import { digest, signInCodes } from '../shared/documents';
import { db } from '../shared/firebase';
import { Refusal } from '../shared/refusal';
import { required } from '../shared/settings';

/** A million codes are quick to try against a plain hash, so the hash is keyed. */
export const CODE_SECRET = defineSecret('CODE_SECRET');

interface StoredCode {
  hash: Buffer;
  triesLeft: number;
  sentAt: number;
  expiresAt: Timestamp;
}

function hashOf(email: string, code: string): Buffer {
  return createHmac('sha256', required(CODE_SECRET)).update(`${email} ${code}`).digest();
}

function refuseEarlyResend(stored: StoredCode | undefined): void {
  const retryAfterSec = stored ? Math.ceil(CODE.resendAfterSec - (Date.now() - stored.sentAt) / 1000) : 0;
  if (retryAfterSec > 0) throw new Refusal<SignInFailure>('retry-after', { retryAfterSec });
}

/** Makes the address's one live code. `admit` may refuse first, which leaves the last code alive. */
export async function issueCode(email: string, admit: () => Promise<unknown>): Promise<string> {
  const doc = signInCodes.doc(digest(email));
  refuseEarlyResend((await doc.get()).data() as StoredCode | undefined);
  await admit();

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  await db.runTransaction(async (transaction) => {
    refuseEarlyResend((await transaction.get(doc)).data() as StoredCode | undefined);
    const sentAt = Date.now();
    const expiresAt = Timestamp.fromMillis(sentAt + CODE.lifeMin * MINUTE_MS);
    transaction.set(doc, { hash: hashOf(email, code), triesLeft: CODE.maxTries, sentAt, expiresAt });
  });
  return code;
}

export async function withdrawCode(email: string): Promise<void> {
  await signInCodes.doc(digest(email)).delete();
}

/** Uses the code up, or one of its tries. */
export async function redeemCode(email: string, code: string): Promise<void> {
  const doc = signInCodes.doc(digest(email));
  // The refusal is returned, since throwing it would roll back the spent try.
  const refusal = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(doc)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) return new Refusal<SignInFailure>('code-expired');
    if (stored.triesLeft === 0) return new Refusal<SignInFailure>('too-many-tries');
    if (timingSafeEqual(stored.hash, hashOf(email, code))) {
      transaction.delete(doc);
      return null;
    }
    const triesLeft = stored.triesLeft - 1;
    transaction.update(doc, { triesLeft });
    return new Refusal<SignInFailure>(triesLeft > 0 ? 'wrong-code' : 'too-many-tries', { triesLeft });
  });
  if (refusal) throw refusal;
}
