import type { auth, calendar_v3 } from '@googleapis/calendar';
import * as logger from 'firebase-functions/logger';
import type { WebCalendarFailure } from '@/core/calendars/endpoints';
import { Refusal } from '../shared/refusal';
import { required } from '../shared/settings';
import type { Tokens } from './sealing';
import { API_URL, CONSENT_URL, OAUTH_CLIENT_ID, OAUTH_CLIENT_SECRET, OAUTH_URL, REDIRECT_URL } from './settings';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRIES = 2;

export type CalendarApi = calendar_v3.Calendar;

interface Google {
  oauth: InstanceType<typeof auth.OAuth2>;
  api: CalendarApi;
}

interface GoogleError {
  config?: unknown;
  response?: { status: number; data?: { error?: string | { errors?: { domain?: string; reason?: string }[] } } };
}

type Fault = 'access-lost' | 'missing' | 'duplicate' | 'refused' | 'passing';

/** Sorts an error from the SDK by what can be done about it. Any other error is a bug, and is thrown on. */
export function faultOf(error: unknown): Fault {
  const { config, response } = error as GoogleError;
  if (!config) throw error;
  if (!response) return 'passing';
  const { status, data } = response;
  // The token endpoint's other errors are the operator's to mend, and linking again would not help.
  if (typeof data?.error === 'string') return /^invalid_(grant|token)$/.test(data.error) ? 'access-lost' : 'passing';
  const { domain, reason } = data?.error?.errors?.[0] ?? {};
  if (status === 401 || reason === 'insufficientPermissions') return 'access-lost';
  if (status === 404 || status === 410) return 'missing';
  if (reason === 'duplicate') return 'duplicate';
  return (status === 400 || status === 403) && domain !== 'usageLimits' ? 'refused' : 'passing';
}

/** Resolves to null where the request fails in one of these ways. */
export async function unless<T>(faults: Fault[], request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (faults.includes(faultOf(error))) return null;
    throw error;
  }
}

/** The SDK's errors hold the request, with its tokens and titles, so they must never reach the log. */
export function refusalFor(error: unknown, whenAccessIsLost: WebCalendarFailure): Error {
  if (faultOf(error) === 'access-lost') return new Refusal<WebCalendarFailure>(whenAccessIsLost);
  logger.warn('Google Calendar did not serve a request.', { status: (error as GoogleError).response?.status });
  return new Refusal<WebCalendarFailure>('provider-busy');
}

/** Given tokens with no expiry date, the SDK renews the access token when Google turns it down. */
export async function connect(tokens?: Tokens): Promise<Google> {
  const { auth, calendar } = await import('@googleapis/calendar');
  const oauth = new auth.OAuth2({
    clientId: required(OAUTH_CLIENT_ID),
    clientSecret: required(OAUTH_CLIENT_SECRET),
    redirectUri: required(REDIRECT_URL),
    credentials: tokens,
    endpoints: {
      oauth2AuthBaseUrl: required(CONSENT_URL),
      oauth2TokenUrl: `${required(OAUTH_URL)}/token`,
      oauth2RevokeUrl: `${required(OAUTH_URL)}/revoke`,
    },
    transporterOptions: { fetchImplementation: fetch, timeout: REQUEST_TIMEOUT_MS },
  });
  const api = calendar({
    version: 'v3',
    auth: oauth,
    rootUrl: required(API_URL),
    // By default it would retry neither a write nor a rate limit that comes as 403.
    retryConfig: {
      shouldRetry: (error) =>
        (error.config.retryConfig?.currentRetryAttempt ?? 0) < RETRIES && faultOf(error) === 'passing',
    },
  });
  return { oauth, api };
}
