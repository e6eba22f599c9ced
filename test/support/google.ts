import { randomUUID } from 'node:crypto';
import { OWNER_ACTIONS } from '../google/owner';
import { GOOGLE_URL } from '../google/settings';

type GoogleAccount = { address: string } & Record<keyof typeof OWNER_ACTIONS, (...values) => Promise<any>>;

/** A fresh account on the local calendar server, with the actions of test/google/owner.ts. */
export function newGoogleAccount(): GoogleAccount {
  const address = `sam-${randomUUID().slice(0, 8)}@calendar.test`;
  const remote =
    (action: string) =>
    async (...values) => {
      const response = await fetch(`${GOOGLE_URL}/owner`, {
        method: 'POST',
        body: JSON.stringify({ address, action, values }),
      });
      if (!response.ok) throw new Error(await response.text());
      return response.json();
    };
  return { address, ...Object.fromEntries(Object.keys(OWNER_ACTIONS).map((action) => [action, remote(action)])) };
}

/** `start` and `end` are dates, or times in RFC 3339. */
export function googleEvent(summary: string, start: string, end: string, fields = {}) {
  const form = start.includes('T') ? 'dateTime' : 'date';
  return { summary, start: { [form]: start, timeZone: 'UTC' }, end: { [form]: end, timeZone: 'UTC' }, ...fields };
}
