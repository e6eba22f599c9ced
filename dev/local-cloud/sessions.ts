import { ADMIN_ENV, PROJECT_ID } from './addresses';

const ACCOUNTS_URL = `http://${ADMIN_ENV.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;

async function callAuthEmulator(method: string, body: object): Promise<{ userInfo?: { localId: string }[] }> {
  const headers = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };
  return (await fetch(`${ACCOUNTS_URL}:${method}`, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

/** The Auth emulator revokes the tokens of the users that it imports, which would sign the app out at each start. */
export async function keepImportedSessions(): Promise<void> {
  const { userInfo = [] } = await callAuthEmulator('query', {});
  await Promise.all(userInfo.map(({ localId }) => callAuthEmulator('update', { localId, validSince: '1' })));
}
