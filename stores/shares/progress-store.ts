import { create, createStore } from 'zustand';
import { describeParseFailure } from '@/core/cloud/describe-failure';
import { logError } from '@/services/log';
import { onRunsAvailable } from '../cloud/entitlement-store';
import { forgetting, inOrder, type Stop } from '../features';
import { useInboxStore } from './inbox-store';

export interface Progress {
  isReading?: boolean;
  /** The share of a file that has been uploaded. */
  sent?: number;
  /** Why the last try failed, where another may work. */
  setback?: string | null;
  needsSignIn?: boolean;
}

/** By share id. */
export const useProgressStore = create<Record<string, Progress | undefined>>(() => ({}));

/** By share id. */
const attempts = createStore<Record<string, AbortController | undefined>>(() => ({}));

const isInInbox = (shareId: string): boolean => useInboxStore.getState().shares.some(({ id }) => id === shareId);

export function setProgress(shareId: string, progress: Progress): void {
  useProgressStore.setState({ [shareId]: progress });
}

/** Runs one try at a share at a time, and shows how it ended. */
export async function attempt(shareId: string, work: (signal: AbortSignal) => Promise<Progress | void>): Promise<void> {
  if (attempts.getState()[shareId] || !isInInbox(shareId)) return;
  const controller = new AbortController();
  attempts.setState({ [shareId]: controller });
  const outcome = await work(controller.signal).catch((error: unknown) => {
    logError('reading a share', error);
    return { setback: 'That couldn’t be read just now. Try again.' };
  });
  attempts.setState({ [shareId]: undefined });
  setProgress(shareId, (!controller.signal.aborted && outcome) || {});
}

export function cancelAttempt(shareId: string): void {
  attempts.getState()[shareId]?.abort();
}

function dropRefusalsForNoRuns(): void {
  const refusal = describeParseFailure({ reason: 'quota-spent' });
  for (const [shareId, progress] of Object.entries(useProgressStore.getState())) {
    if (progress?.setback === refusal) setProgress(shareId, {});
  }
}

export function startProgress(): Stop {
  // A late result must not bring back a share that was removed.
  const unsubscribe = useInboxStore.subscribe(() => {
    for (const shareId of Object.keys(attempts.getState())) if (!isInInbox(shareId)) cancelAttempt(shareId);
  });
  return inOrder(unsubscribe, onRunsAvailable(dropRefusalsForNoRuns), forgetting(useProgressStore));
}
