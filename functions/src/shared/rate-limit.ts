import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@/core/time/clock';
import { digest } from './documents';
import { db } from './firebase';
import { Refusal } from './refusal';

export interface RateLimit {
  name: string;
  max: number;
  windowMin: number;
}

/**
 * Counts a call by `subject` (a uid, an address or a network) and refuses it past the limit.
 * Adding first and reading after needs no lock, and parallel calls can never see too low a count.
 */
export async function enforceLimit({ name, max, windowMin }: RateLimit, subject: string | undefined): Promise<void> {
  if (subject === undefined) return;
  const now = Date.now();
  const windowMs = windowMin * MINUTE_MS;
  const windowEnd = now - (now % windowMs) + windowMs;
  const counter = db.collection('rateLimits').doc(digest(name, subject, String(windowEnd)));
  await counter.set({ calls: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEnd) }, { merge: true });
  if ((await counter.get()).get('calls') > max) {
    throw new Refusal('rate-limited', { retryAfterSec: Math.ceil((windowEnd - now) / 1000) });
  }
}
