import * as z from 'zod/mini';
import { create } from 'zustand';
import { CALL_TIMEOUT_MS } from '@/core/cloud/endpoint';
import { cancelParseEndpoint, type CloudSource } from '@/core/cloud/parse';
import { idSchema } from '@/core/model/fields';
import { onReturnToApp } from '@/services/app-state';
import { callFunction } from '@/services/cloud/call-function';
import { newId } from '@/services/ids';
import { logged } from '@/services/log';
import { onReconnect } from '@/services/network';
import { createQueue } from '@/services/queue';
import { currentProfileId } from '@/services/storage/profile';
import { type SavedValue, savedValue } from '@/services/storage/saved-value';
import { forgetting, inOrder, type Stop } from '../features';
import { refreshEntitlement } from './entitlement-store';

const REQUESTS_KEPT = 20;

const savedAttempts = savedValue('unanswered-attempts', z.array(idSchema));
/** The server counts one run for each request id and source, so an id is kept until its reading arrives. */
const savedRequests = savedValue('unread-requests', z.array(z.object({ id: idSchema, sourceChars: z.number() })));
const inTurn = createQueue();

export type LostRun = 'unknown' | 'refunded' | 'counted';

/** By attempt id: what became of the run of a reply that never came. */
export const useLostRunsStore = create<Record<string, LostRun | undefined>>(() => ({}));

/** Resolves to the new list even if it can't be stored: full storage must not keep a photo from being read. */
function changeList<T>(saved: SavedValue<T[]>, change: (list: T[]) => T[]): Promise<T[]> {
  const profileId = currentProfileId();
  return inTurn(async () => {
    const list = change((await saved.read(profileId).catch(logged('reading cloud attempts'))) ?? []);
    await saved.write(list, profileId).catch(logged('saving cloud attempts'));
    return list;
  });
}

export async function beginAttempt(source: CloudSource): Promise<{ requestId: string; attemptId: string }> {
  const attemptId = newId();
  const fresh = { id: newId(), sourceChars: (source.kind === 'text' ? source.text : source.base64).length };
  const isForSource = ({ sourceChars }: typeof fresh): boolean => sourceChars === fresh.sourceChars;
  void changeList(savedAttempts, (ids) => [...ids, attemptId]);
  const requests = await changeList(savedRequests, (list) =>
    list.some(isForSource) ? list : [...list, fresh].slice(-REQUESTS_KEPT),
  );
  return { requestId: (requests.find(isForSource) ?? fresh).id, attemptId };
}

export function noteAnswered(attemptId: string): void {
  void changeList(savedAttempts, (ids) => ids.filter((id) => id !== attemptId));
}

export function noteRead(requestId: string): void {
  void changeList(savedRequests, (list) => list.filter(({ id }) => id !== requestId));
}

/** Tells the server, now or once the connection is back, that an attempt's reply was not received. */
export async function giveUp(attemptId: string): Promise<void> {
  useLostRunsStore.setState({ [attemptId]: 'unknown' });
  const result = await callFunction(cancelParseEndpoint, { attemptId });
  if (!result.ok) return;
  noteAnswered(attemptId);
  useLostRunsStore.setState({ [attemptId]: result.value ?? 'refunded' });
  void refreshEntitlement();
}

function giveUpAgain(): void {
  for (const [attemptId, run] of Object.entries(useLostRunsStore.getState()))
    if (run === 'unknown') void giveUp(attemptId);
}

/** A reading that the app was closed in the middle of is given up on too. */
export async function startUnansweredAttempts(): Promise<Stop> {
  const atStart = (await savedAttempts.read()) ?? [];
  const giveUpInterrupted = async (): Promise<unknown> =>
    Promise.all((await savedAttempts.read())?.filter((id) => atStart.includes(id)).map(giveUp) ?? []);
  // Until then, another browser tab may still get its reply.
  const timer = atStart.length > 0 ? setTimeout(giveUpInterrupted, CALL_TIMEOUT_MS) : undefined;
  return inOrder(
    onReconnect(giveUpAgain),
    onReturnToApp(giveUpAgain),
    () => clearTimeout(timer),
    forgetting(useLostRunsStore),
  );
}
