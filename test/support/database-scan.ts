import { ADMIN_ENV, PROJECT_ID } from '../../dev/local-cloud/addresses';
import { adminAuth } from './cloud';

const EVERY_DOCUMENT = { structuredQuery: { from: [{ allDescendants: true }] } };

/** The documents, in any collection at any depth, and the Auth users that hold any of these in name or content. */
export async function tracesOf(...words: string[]): Promise<string[]> {
  const database = `http://${ADMIN_ENV.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(`${database}/documents:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(EVERY_DOCUMENT),
  });
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  const users = (await adminAuth.listUsers()).users.map((user) => ({ name: `auth/${user.uid}`, user }));
  return [...documents, ...users]
    .filter((stored) => words.some((word) => JSON.stringify(stored).includes(word)))
    .map(({ name }) => name.replace(/^.*\/documents\//, ''));
}
