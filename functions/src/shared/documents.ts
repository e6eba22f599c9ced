import { createHash } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { db } from './firebase';

/** Names a document after an address or a uid without holding it. */
export function digest(...parts: string[]): string {
  return parts.reduce((hash, part) => hash.update(part).update('\0'), createHash('sha256')).digest('hex');
}

/** `{ uid }` under the digest of an address. Auth's own look-up can't be trusted: anyone can claim an address there. */
export const emailIndex = db.collection('emailIndex');

/** An address's pending code, under the same id as its entry in the index. */
export const signInCodes = db.collection('signInCodes');

/** `{ email, createdAt }`. An account lives for as long as this exists. */
export const userDoc = (uid: string): DocumentReference => db.collection('users').doc(uid);

export const entitlementDoc = (uid: string): DocumentReference => db.collection('entitlements').doc(uid);
