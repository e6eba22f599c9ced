import { randomBytes } from 'node:crypto';
import { googleHandler } from '../../test/google/server';
import { GOOGLE_PORT, GOOGLE_URL, OAUTH_CLIENT } from '../../test/google/settings';
import { HOST } from '../local-cloud/addresses';
import { serveOnLoopback, type SideServer } from '../local-cloud/side-server';

/** Expo's first two choices, and the browser tests'. */
const APP_PORTS = [8081, 8082, 8099];

export default {
  settings: {
    CALENDAR_CLIENT_ID: OAUTH_CLIENT.id,
    CALENDAR_REDIRECT_URL: OAUTH_CLIENT.redirectUrl,
    CALENDAR_WEB_ORIGINS: APP_PORTS.flatMap((port) => [`http://localhost:${port}`, `http://${HOST}:${port}`]).join(),
    CALENDAR_CONSENT_URL: `${GOOGLE_URL}/consent`,
    CALENDAR_OAUTH_URL: GOOGLE_URL,
    CALENDAR_API_URL: GOOGLE_URL,
  },
  secrets: { CALENDAR_CLIENT_SECRET: OAUTH_CLIENT.secret, CALENDAR_TOKEN_KEY: randomBytes(32).toString('hex') },
  start: async () => serveOnLoopback(GOOGLE_PORT, await googleHandler()),
} satisfies SideServer;
