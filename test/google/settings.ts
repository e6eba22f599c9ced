import { FUNCTIONS_URL, HOST } from '../../dev/local-cloud/addresses';

export const GOOGLE_PORT = 8030;
export const GOOGLE_URL = `http://${HOST}:${GOOGLE_PORT}`;

export const OAUTH_CLIENT = {
  id: 'dayleaf-local',
  secret: 'dayleaf-local-secret',
  redirectUrl: `${FUNCTIONS_URL}/calendarConsent`,
};
