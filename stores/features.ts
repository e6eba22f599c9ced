import { create, type StoreApi } from 'zustand';
import { logError, logged } from '@/services/log';
import { createQueue } from '@/services/queue';
import { closeProfile, openProfile } from '@/services/storage/profile';

/** Unsubscribes, ends or waits out work that is under way, and forgets. It never waits for the user or a server. */
export type Stop = () => unknown;

/** Opens a feature's stored state, and subscribes. It never waits for the user or a server. */
export type Start = () => Stop | Promise<Stop>;

export interface Features {
  beforeFirstScreen: readonly Start[];
  afterFirstScreen?: readonly Start[];
}

interface LaunchState {
  stage: 'opening' | 'open' | 'failed';
  features: Features;
  stops: Stop[];
}

export const useLaunchStore = create<LaunchState>(() => ({
  stage: 'opening',
  features: { beforeFirstScreen: [] },
  stops: [],
}));

const { getState, setState } = useLaunchStore;
const inTurn = createQueue();

/** One stop made of several, run in order. One that fails holds up no other. */
export function inOrder(...stops: Stop[]): () => Promise<void> {
  return async () => {
    for (const stop of stops) await (async () => stop())().catch(logged('stopping a feature'));
  };
}

/** A stop that puts a store back as it began. */
export function forgetting<State>(store: StoreApi<State>): Stop {
  return () => store.setState(store.getInitialState(), true);
}

async function startEach(starts: readonly Start[] = []): Promise<boolean> {
  const outcomes = await Promise.allSettled(starts.map(async (start) => start()));
  for (const outcome of outcomes) {
    if (outcome.status === 'fulfilled') setState(({ stops }) => ({ stops: [outcome.value, ...stops] }));
    else logError('starting a feature', outcome.reason);
  }
  return outcomes.every(({ status }) => status === 'fulfilled');
}

/** Stops every feature, last first; changes what is stored or whose it is; and starts them all again, come what may. */
export function restartFeatures(change: () => unknown): Promise<void> {
  return inTurn(async () => {
    closeProfile();
    await inOrder(...getState().stops)();
    setState({ stops: [] });
    try {
      await change();
    } finally {
      openProfile();
      const { beforeFirstScreen, afterFirstScreen } = getState().features;
      const isOpen = await startEach(beforeFirstScreen);
      setState({ stage: isOpen ? 'open' : 'failed' });
      if (isOpen) await startEach(afterFirstScreen);
    }
  });
}

/** Runs these in place of whatever runs now. */
export function runFeatures(features: Features): Promise<void> {
  return restartFeatures(() => setState({ features }));
}

/** Resolves once no restart is under way. */
export function afterRestart(): Promise<void> {
  return inTurn(async () => undefined);
}
