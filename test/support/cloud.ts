// For server and browser tests alike, under dev/cloud.ts.
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Entitlement } from '../../core/cloud/quota';
import { ADMIN_ENV, APP_ENV, FUNCTIONS_URL, INBOX_URL, PROJECT_ID } from '../../dev/local-cloud/addresses';

Object.assign(process.env, ADMIN_ENV);
const fromFunctions = createRequire(join(__dirname, '../../functions/package.json'));
const adminAppOf = (projectId: string) => fromFunctions('firebase-admin/app').initializeApp({ projectId }, projectId);

/** These bypass the rules, as the server does. */
export const adminDbOf = (projectId: string) =>
  fromFunctions('firebase-admin/firestore').getFirestore(adminAppOf(projectId));
export const adminDb = adminDbOf(PROJECT_ID);
export const adminAuth = fromFunctions('firebase-admin/auth').getAuth(adminAppOf(PROJECT_ID));

export interface Session {
  uid: string;
  idToken: string;
  /** As a function's `run()` takes it. */
  auth: { uid: string; token: Record<string, unknown> };
}

async function post(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in by a method of the Auth REST API. */
export async function authenticate(method: string, body = {}): Promise<Session> {
  const api = `http://${ADMIN_ENV.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const url = `${api}/accounts:${method}?key=${APP_ENV.DAYLEAF_FIREBASE_API_KEY}`;
  const { idToken } = await post(url, { ...body, returnSecureToken: true });
  const token = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
  return { uid: token.sub, idToken, auth: { uid: token.sub, token } };
}

/** Calls an emulated function. A refusal rejects with `details: { reason }`, as it does from `run()`. */
export async function callEmulated(name: string, data: unknown, session?: Session, headers = {}) {
  const authorization = session && { Authorization: `Bearer ${session.idToken}` };
  const { result, error } = await post(`${FUNCTIONS_URL}/${name}`, { data }, { ...authorization, ...headers });
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

export const newAddress = () => `parent-${randomUUID().slice(0, 8)}@dayleaf.test`;

export const newGuest = () => authenticate('signUp');

/** Newest first. `requestCode` returns only once the mail is here. */
export async function mailTo(email: string): Promise<{ subject: string; text: string }[]> {
  return (await fetch(`${INBOX_URL}/mail?to=${encodeURIComponent(email)}`)).json();
}

export async function mailedCode(email: string): Promise<string> {
  const code = (await mailTo(email))[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

/** Signs in through the real e-mailed code, optionally from a guest's session. */
export async function signInByCode(email = newAddress(), guest?: Session): Promise<Session & { email: string }> {
  await callEmulated('requestCode', { email });
  const { token } = await callEmulated('verifyCode', { email, code: await mailedCode(email) }, guest);
  return { ...(await authenticate('signInWithCustomToken', { token })), email };
}

export async function uidOf(email: string): Promise<string> {
  return (await adminDb.collection('users').where('email', '==', email).get()).docs[0].id;
}

export async function setEntitlement(uid: string, fields: Partial<Entitlement>): Promise<void> {
  await adminDb.doc(`entitlements/${uid}`).set(fields, { merge: true });
}

export async function entitlementOf(uid: string): Promise<Entitlement | undefined> {
  return (await adminDb.doc(`entitlements/${uid}`).get()).data();
}

/** A trial that began just now, with this many runs used. */
export const trialWith = (trialSuccessCount: number): Partial<Entitlement> => ({
  plan: 'trial',
  trialStartedAt: Date.now(),
  trialSuccessCount,
});
