import { createHash, randomBytes } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { CONSENT_RETURN_PATH, PHONE_RETURN_URL } from '@/core/calendars/consent-return';
import type { WebCalendarFailure } from '@/core/calendars/endpoints';
import { MINUTE_MS } from '@/core/time/clock';
import { digest } from '../shared/documents';
import { db } from '../shared/firebase';
import { Refusal } from '../shared/refusal';
import { connect, refusalFor } from './google';
import { saveCalendarLink } from './ownership';
import { OAUTH_CLIENT_ID, WEB_ORIGINS } from './settings';

// A link takes both the code, which only the browser that consented is given, and the identity that started.
// So a consent page passed to someone else links nothing: one of them lacks the code, the other the identity.

const ATTEMPT_LIFE_MS = 15 * MINUTE_MS;
const SCOPES = [
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
  'https://www.googleapis.com/auth/calendar.events',
];

interface Attempt {
  /** The digest of the uid that started it. */
  starter: string;
  codeVerifier: string;
  returnUrl: string;
  expiresAt: Timestamp;
}

const attempts = db.collection('calendarConsents');
const randomText = (): string => randomBytes(32).toString('base64url');

function isOwnApp(returnUrl: string): boolean {
  const origins = WEB_ORIGINS.value().match(/[^\s,]+/g) ?? [];
  return [PHONE_RETURN_URL, ...origins.map((origin) => new URL(CONSENT_RETURN_PATH, origin).href)].includes(returnUrl);
}

export async function startConsent(uid: string, returnUrl: string): Promise<{ consentUrl: string; state: string }> {
  if (!OAUTH_CLIENT_ID.value() || !isOwnApp(returnUrl)) throw new Refusal('not-set-up');
  const [state, codeVerifier] = [randomText(), randomText()];
  const expiresAt = Timestamp.fromMillis(Date.now() + ATTEMPT_LIFE_MS);
  const attempt: Attempt = { starter: digest(uid), codeVerifier, returnUrl, expiresAt };
  await attempts.doc(digest(state)).create(attempt);
  const consentUrl = new URL(
    (await connect()).oauth.generateAuthUrl({
      scope: SCOPES,
      access_type: 'offline',
      prompt: 'select_account consent',
      state,
    }),
  );
  consentUrl.searchParams.set('code_challenge', createHash('sha256').update(codeVerifier).digest('base64url'));
  consentUrl.searchParams.set('code_challenge_method', 'S256');
  return { consentUrl: consentUrl.href, state };
}

/** Where to send the browser that Google sent here, with Google's answer. Null for an unknown attempt. */
export async function returnAddress(state: string, code: string): Promise<string | null> {
  const returnUrl: string | undefined = (await attempts.doc(digest(state)).get()).get('returnUrl');
  return returnUrl ? `${returnUrl}?${new URLSearchParams({ state, code })}` : null;
}

function takeAttempt(uid: string, state: string): Promise<Attempt> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(attempts.doc(digest(state)));
    const attempt = stored.data() as Attempt | undefined;
    if (attempt?.starter !== digest(uid) || attempt.expiresAt.toMillis() <= Date.now()) {
      throw new Refusal<WebCalendarFailure>('consent-expired');
    }
    transaction.delete(stored.ref);
    return attempt;
  });
}

export async function finishConsent(uid: string, state: string, code: string): Promise<void> {
  const { codeVerifier } = await takeAttempt(uid, state);
  const { oauth, api } = await connect();
  try {
    const { access_token, refresh_token, scope = '' } = (await oauth.getToken({ code, codeVerifier })).tokens;
    // Google's page lets the user untick each permission.
    if (!refresh_token || !SCOPES.every((needed) => scope.split(' ').includes(needed))) {
      throw new Refusal<WebCalendarFailure>('consent-partial');
    }
    oauth.setCredentials({ access_token });
    const primary = await api.calendarList.get({ calendarId: 'primary' });
    await saveCalendarLink(uid, String(primary.data.id), { access_token, refresh_token });
  } catch (error) {
    throw refusalFor(error, 'consent-expired');
  }
}
