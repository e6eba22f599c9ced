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

/** Until an address's first mail has gone, it has only `sentAt` and `expiresAt`. */
interface StoredCode {
  hash?: Buffer;
  triesLeft: number;
  sentAt: number;
  expiresAt: Timestamp;
  /** The digest of the retry key that it was used with. */
  usedWith?: string;
}

function hashOf(email: string, code: string): Buffer {
  return createHmac('sha256', required(CODE_SECRET)).update(`${email} ${code}`).digest();
}

function refuseEarlyResend(stored: StoredCode | undefined): void {
  const retryAfterSec = stored ? Math.ceil(CODE.resendAfterSec - (Date.now() - stored.sentAt) / 1000) : 0;
  if (retryAfterSec > 0) throw new Refusal<SignInFailure>('retry-after', { retryAfterSec });
}

/** Makes the address's one live code. The last one lives on unless `admit` lets this through and `send` succeeds. */
export async function issueCode(
  email: string,
  admit: () => Promise<unknown>,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const doc = signInCodes.doc(digest(email));
  refuseEarlyResend((await doc.get()).data() as StoredCode | undefined);
  await admit();

  const sentAt = Date.now();
  const expiresAt = Timestamp.fromMillis(sentAt + CODE.lifeMin * MINUTE_MS);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(doc)).data() as StoredCode | undefined;
    refuseEarlyResend(stored);
    transaction.set(doc, { expiresAt, ...stored, sentAt });
  });

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  await send(code).catch(async (error: unknown) => {
    await doc.update({ sentAt: 0 });
    throw error;
  });
  await doc.set({ hash: hashOf(email, code), triesLeft: CODE.maxTries, sentAt, expiresAt });
}

/** Uses the code up, or one of its tries. Only the device that used it can do so again, in case it missed the reply. */
export async function redeemCode(email: string, code: string, retryKey: string | undefined): Promise<void> {
  const doc = signInCodes.doc(digest(email));
  const usedWith = retryKey && digest(retryKey);
  // The refusal is returned, since throwing it would roll back the spent try.
  const refusal = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(doc)).data() as StoredCode | undefined;
    const isUsed = stored?.usedWith !== undefined && stored.usedWith !== usedWith;
    if (!stored?.hash || isUsed || stored.expiresAt.toMillis() <= Date.now())
      return new Refusal<SignInFailure>('code-expired');
    if (stored.triesLeft === 0) return new Refusal<SignInFailure>('too-many-tries');
    if (timingSafeEqual(stored.hash, hashOf(email, code))) {
      if (usedWith) transaction.update(doc, { usedWith, sentAt: 0 });
      else transaction.delete(doc);
      return null;
    }
    const triesLeft = stored.triesLeft - 1;
    transaction.update(doc, { triesLeft });
    return new Refusal<SignInFailure>(triesLeft > 0 ? 'wrong-code' : 'too-many-tries', { triesLeft });
  });
  if (refusal) throw refusal;
}
