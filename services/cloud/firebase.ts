// The only way in to the firebase package, and loaded only by connection.ts. Were two lazy chunks
// to import it, the web build would move it to the common chunk, which loads before first paint.
import { FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInAnonymously,
  signInWithCustomToken,
} from 'firebase/auth';
import * as firestore from 'firebase/firestore/lite';
import { connectFunctionsEmulator, FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';
import {
  type Access,
  type CloudFailure,
  type CloudResult,
  type CommonFailure,
  refusalSchema,
} from '@/core/cloud/endpoint';
import { createQueue } from '../queue';
import { FIRST_PROFILE } from '../storage/keys';
import { persistence } from './persistence';
import type { CloudSettings } from './settings';
import { callWithUpload, type Upload } from './upload';

export interface Cloud {
  db: firestore.Firestore;
  /** The functions of firebase/firestore/lite. */
  firestore: typeof firestore;
  /** The account's or the guest's. */
  currentUid(): string | undefined;
  call(name: string, access: Access, request: unknown, timeout: number): Promise<unknown>;
  /** A call that carries a file. */
  upload(name: string, access: Access, request: unknown, upload: Upload): Promise<CloudResult<unknown, string>>;
  signIn(token: string): Promise<unknown>;
  signOut(): Promise<void>;
  /** Replaces an expired token, and signs out where the server refuses to. Rejects with no connection. */
  renewSession(): Promise<void>;
  failureOf(error: unknown): CloudFailure<string>;
}

/** The app's own record of who is signed in, which Firebase's session is kept in step with. */
interface AccountKeeper {
  hasAccount: boolean;
  onAccountLost(): void;
}

const FAILURES: Record<string, CommonFailure> = {
  'auth/network-request-failed': 'offline',
  'auth/invalid-refresh-token': 'sign-in-needed',
  'auth/too-many-requests': 'rate-limited',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'sign-in-needed',
};

function failureOf(error: unknown): CloudFailure<string> {
  if (!(error instanceof FirebaseError)) return { ok: false, reason: 'server-error' };
  const refusal = error instanceof FunctionsError && refusalSchema.safeParse(error.details).data;
  if (refusal) return { ok: false, ...refusal };
  // A call that got no reply is "internal" like a crash, and differs only in the HTTP status that ends its message.
  return { ok: false, reason: error.message.endsWith('[0]') ? 'offline' : (FAILURES[error.code] ?? 'server-error') };
}

export async function connect(
  { region, emulatorHost, ...options }: CloudSettings,
  profileId: string,
  keeper: AccountKeeper,
): Promise<Cloud> {
  // Firebase keeps a session under its app's name, and version 1.0 gave none.
  const app = initializeApp(options, profileId === FIRST_PROFILE ? undefined : profileId);
  const auth = initializeAuth(app, { persistence });
  const db = firestore.getFirestore(app);
  const functions = getFunctions(app, region);
  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:9099`, { disableWarnings: true });
    firestore.connectFirestoreEmulator(db, emulatorHost, 8080);
    connectFunctionsEmulator(functions, emulatorHost, 5001);
  }
  await auth.authStateReady();
  // The user signed out while this code could not be fetched.
  if (auth.currentUser?.isAnonymous === false && !keeper.hasAccount) await auth.signOut();
  onAuthStateChanged(auth, (user) => {
    if (!user || user.isAnonymous) keeper.onAccountLost();
  });

  // In turn, so that two calls make one guest, and a late guest never replaces an account.
  const inTurn = createQueue();

  async function renewSession(): Promise<void> {
    await auth.currentUser?.getIdToken().catch(async (error: unknown) => {
      const { reason } = failureOf(error);
      if (reason === 'offline') throw error;
      // Firebase signs out by itself for some refusals of a deleted user's token, but not for this one.
      if (reason === 'sign-in-needed') await auth.signOut();
    });
  }

  async function prepareIdentity(access: Access): Promise<void> {
    // A call would go out with no token if this failed.
    await renewSession();
    if (access === 'guest' && !auth.currentUser) await signInAnonymously(auth);
  }

  return {
    db,
    firestore,
    failureOf,
    renewSession,
    currentUid: () => auth.currentUser?.uid,
    signIn: (token) => inTurn(() => signInWithCustomToken(auth, token)),
    signOut: () => inTurn(() => auth.signOut()),
    async upload(name, access, request, upload) {
      await inTurn(() => prepareIdentity(access));
      const home = emulatorHost
        ? `http://${emulatorHost}:5001/${options.projectId}/${region}`
        : `https://${region}-${options.projectId}.cloudfunctions.net`;
      const result = await callWithUpload(`${home}/${name}`, await auth.currentUser?.getIdToken(), request, upload);
      if (!result.ok && result.reason === 'account-deleted') await auth.signOut();
      return result;
    },
    async call(name, access, request, timeout) {
      await inTurn(() => prepareIdentity(access));
      try {
        return (await httpsCallable(functions, name, { timeout })(request)).data;
      } catch (error) {
        if (failureOf(error).reason === 'account-deleted') await auth.signOut();
        throw error;
      }
    },
  };
}
