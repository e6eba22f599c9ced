import { emulators } from '../../firebase.json';

export const PROJECT_ID = 'demo-dayleaf';
export const REGION = 'us-central1';
export const HOST = '127.0.0.1';

export const SMTP_PORT = 2525;
export const INBOX_PORT = 8025;
export const INBOX_URL = `http://${HOST}:${INBOX_PORT}`;
export const FUNCTIONS_URL = `http://${HOST}:${emulators.functions.port}/${PROJECT_ID}/${REGION}`;

/** Points a build of the app at the emulators. */
export const APP_ENV = {
  DAYLEAF_NO_CLOUD: 'false',
  DAYLEAF_FIREBASE_API_KEY: 'demo-key',
  DAYLEAF_FIREBASE_PROJECT_ID: PROJECT_ID,
  DAYLEAF_FIREBASE_APP_ID: 'demo-app',
  DAYLEAF_FIREBASE_REGION: REGION,
  DAYLEAF_EMULATOR_HOST: HOST,
};

/** Points firebase-admin at the emulators. */
export const ADMIN_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${emulators.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${emulators.firestore.port}`,
  METADATA_SERVER_DETECTION: 'none',
};
