import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { WebCalendarFailure } from '@/core/calendars/endpoints';
import { DAY_MS } from '@/core/time/clock';
import { digest } from '../shared/documents';
import { db } from '../shared/firebase';
import { Refusal } from '../shared/refusal';
import { type CalendarApi, connect, faultOf, refusalFor } from './google';
import { seal, type SealedTokens, type Tokens, unseal } from './sealing';

export { CALENDAR_SECRETS } from './settings';

const MAX_IDLE_MS = 90 * DAY_MS;

interface StoredLink {
  tokens: SealedTokens;
  /** The digest of the Google account's address. */
  account: string;
  usedAt: number;
}

const links = db.collection('calendarLinks');
/** Tokens that belong to nobody any more. Each stays only until Google has revoked it. */
const retired = db.collection('retiredCalendarLinks');

/** Puts `next`, or nothing, in the place of a uid's link. */
async function replaceLink(transaction: Transaction, uid: string, next?: object): Promise<DocumentReference | null> {
  const previous = (await transaction.get(links.doc(uid))).data();
  if (next) transaction.set(links.doc(uid), next);
  else transaction.delete(links.doc(uid));
  if (!previous) return null;
  const retiredLink = retired.doc();
  transaction.create(retiredLink, previous);
  return retiredLink;
}

async function revoke(retiredLink: DocumentReference | null): Promise<void> {
  const link = (await retiredLink?.get())?.data() as StoredLink | undefined;
  if (!link) return;
  // Revoking one token ends all that its Google account gave Dayleaf, so that is left to the account's last link.
  const isLast = (await links.where('account', '==', link.account).limit(1).get()).empty;
  const tokens = unseal(link.tokens);
  try {
    if (isLast && tokens) await (await connect()).oauth.revokeToken(tokens.refresh_token);
  } catch (error) {
    if (faultOf(error) === 'passing') return;
  }
  await retiredLink?.delete();
}

export async function saveCalendarLink(uid: string, address: string, tokens: Tokens): Promise<void> {
  const link: StoredLink = { tokens: seal(tokens), account: digest(address), usedAt: Date.now() };
  await revoke(await db.runTransaction((transaction) => replaceLink(transaction, uid, link)));
}

/** Revokes and deletes all that is held for a uid. Safe to repeat. Its function must list `CALENDAR_SECRETS`. */
export async function deleteCalendarLink(uid: string): Promise<void> {
  await revoke(await db.runTransaction((transaction) => replaceLink(transaction, uid)));
}

/**
 * Hands a guest's calendar link to the account that they signed in to, unless that would cut its other devices off
 * from another Google account. Safe to repeat.
 */
export async function moveCalendarLink(fromUid: string, toUid: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const link = (await transaction.get(links.doc(fromUid))).data();
    if (!link) return;
    const held = (await transaction.get(links.doc(toUid))).data();
    if (held && held.account !== link.account) return void (await replaceLink(transaction, fromUid));
    await replaceLink(transaction, toUid, link);
    transaction.delete(links.doc(fromUid));
  });
}

export async function revokeUnusedLinks(): Promise<void> {
  for (const retiredLink of await retired.listDocuments()) await revoke(retiredLink);
  const idle = links.where('usedAt', '<', Date.now() - MAX_IDLE_MS);
  for (const { id } of (await idle.select().get()).docs) await deleteCalendarLink(id);
}

/** Works in the Google account that a uid linked. */
export async function withCalendars<T>(uid: string, work: (api: CalendarApi) => Promise<T>): Promise<T> {
  const stored = await links.doc(uid).get();
  if (!stored.exists) throw new Refusal<WebCalendarFailure>('not-linked');
  const tokens = unseal(stored.get('tokens'));
  if (!tokens) throw new Refusal<WebCalendarFailure>('access-lost');
  const { oauth, api } = await connect({ ...tokens });
  try {
    return await work(api);
  } catch (error) {
    throw refusalFor(error, 'access-lost');
  } finally {
    const { access_token } = oauth.credentials;
    if (access_token !== tokens.access_token) {
      const renewed = { tokens: seal({ ...tokens, access_token }), usedAt: Date.now() };
      // It fails, as it must, where the link was replaced or removed meanwhile.
      await stored.ref
        .update(renewed, { lastUpdateTime: stored.updateTime })
        .catch(({ code }: { code?: number }) => logger.info('A renewed calendar token was not kept.', { code }));
    }
  }
}
