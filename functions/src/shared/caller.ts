import { FirebaseAuthError } from 'firebase-admin/auth';
import type { CallableRequest, Request } from 'firebase-functions/https';
import { userDoc } from './documents';
import { auth } from './firebase';

/** Marks a token as minted by `verifyCode`. firestore.rules requires it too. */
export const ACCOUNT_CLAIMS = { emailCode: true };

export interface Caller {
  kind: 'account' | 'guest';
  uid: string;
}

/** Resolves to null where the Auth user is gone, so a deletion is safe to repeat. */
export async function unlessUserIsGone<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** A deleted user's token stays valid for up to an hour, so the token alone is never enough. */
export async function identify(session: CallableRequest['auth']): Promise<Caller | 'signed-out' | 'deleted'> {
  if (!session) return 'signed-out';
  const { uid, token } = session;
  const provider = token.firebase.sign_in_provider;
  if (provider === 'anonymous') return (await unlessUserIsGone(auth.getUser(uid))) ? { kind: 'guest', uid } : 'deleted';
  if (provider !== 'custom' || token.emailCode !== true) return 'signed-out';
  return (await userDoc(uid).get()).exists ? { kind: 'account', uid } : 'deleted';
}

/** The address that Google's front end appended; a client can write the earlier ones. IPv6 counts by its /64. */
export function networkOf(request: Pick<Request, 'headers'>): string | undefined {
  const address = request.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return address?.split('::')[0]?.split(':').slice(0, 4).join(':');
}
