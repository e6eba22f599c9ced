import * as z from 'zod/mini';
import { CALL_TIMEOUT_MS } from '@/core/cloud/endpoint';
import { cancelParseEndpoint } from '@/core/cloud/parse';
import { idSchema } from '@/core/model/fields';
import { callFunction } from '@/services/cloud/call-function';
import { onReconnect } from '@/services/network';
import { createQueue } from '@/services/queue';
import { savedValue } from '@/services/storage/saved-value';
import { inOrder, type Stop } from '../features';
import { refreshEntitlement } from './entitlement-store';

const savedAttempts = savedValue('unanswered-attempts', z.array(idSchema));
const inTurn = createQueue();

const readAttempts = async (): Promise<string[]> => (await savedAttempts.read().catch(() => [])) ?? [];

function changeAttempts(change: (ids: string[]) => string[]): void {
  // Full storage must not keep a photo from being read.
  inTurn(async () => savedAttempts.write(change(await readAttempts()))).catch(() => undefined);
}

export function noteSent(attemptId: string): void {
  changeAttempts((ids) => [...ids, attemptId]);
}

export function noteAnswered(attemptId: string): void {
  changeAttempts((ids) => ids.filter((id) => id !== attemptId));
}

/** Tells the server, now or once the connection is back, that an attempt's reply was not received. */
export async function giveUp(attemptId: string): Promise<void> {
  const cancel = async (): Promise<boolean> => {
    const { ok } = await callFunction(cancelParseEndpoint, { attemptId });
    if (!ok) return false;
    noteAnswered(attemptId);
    void refreshEntitlement();
    return true;
  };
  if (await cancel()) return;
  const stopListening = onReconnect(async () => (await cancel()) && stopListening());
}

/** A reading that the app was closed in the middle of uses no run. */
export async function startUnansweredAttempts(): Promise<Stop> {
  const atLaunch = await readAttempts();
  if (atLaunch.length === 0) return inOrder();
  // Until then, another browser tab may still get its reply.
  const timer = setTimeout(async () => {
    for (const attemptId of await readAttempts()) if (atLaunch.includes(attemptId)) await giveUp(attemptId);
  }, CALL_TIMEOUT_MS);
  return () => clearTimeout(timer);
}
