import { defineSecret, defineString } from 'firebase-functions/params';

export const OAUTH_CLIENT_ID = defineString('CALENDAR_CLIENT_ID', {
  default: '',
  description: 'The id of your Google OAuth web client. Left empty, Google Calendar can’t be linked.',
});

export const REDIRECT_URL = defineString('CALENDAR_REDIRECT_URL', {
  default: '',
  description: 'The address of the calendarConsent function, as registered with that client.',
});

export const WEB_ORIGINS = defineString('CALENDAR_WEB_ORIGINS', {
  default: '',
  description: 'The origins that serve the web app, separated by commas. The phone apps need none.',
});

export const CONSENT_URL = defineString('CALENDAR_CONSENT_URL', {
  default: 'https://accounts.google.com/o/oauth2/v2/auth',
});
export const OAUTH_URL = defineString('CALENDAR_OAUTH_URL', { default: 'https://oauth2.googleapis.com' });
export const API_URL = defineString('CALENDAR_API_URL', { default: 'https://www.googleapis.com' });

export const OAUTH_CLIENT_SECRET = defineSecret('CALENDAR_CLIENT_SECRET');
/** 32 random bytes, as hex. */
export const TOKEN_KEY = defineSecret('CALENDAR_TOKEN_KEY');

/** For the options of every function that opens or revokes a token. */
export const CALENDAR_SECRETS = [OAUTH_CLIENT_SECRET, TOKEN_KEY];
