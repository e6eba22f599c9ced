import { create, type StoreApi } from 'zustand';
import { type People, profileInView } from '@/core/account/people';
import { logError, logged } from '@/services/log';
import { createQueue } from '@/services/queue';
import { eraseProfiles, readPeople } from '@/services/storage/people';
import { closeProfile, currentProfileId, openProfile } from '@/services/storage/profile';

/** Unsubscribes, ends or waits out work that is under way, and forgets. It never waits for the user or a server. */
export type Stop = () => unknown;

/** Opens a feature's stored state, and subscribes. It never waits for the user or a server. */
export type Start = () => Stop | Promise<Stop>;

export interface Features {
  /** These start together. */
  beforeFirstScreen: readonly Start[];
  /** These start one after another. */
  afterFirstScreen?: readonly Start[];
}

interface LaunchState {
  stage: 'opening' | 'open' | 'failed';
  /** As they were when the features last started. */
  people: People | null;
  /** Whose things the stores hold. Screens begin afresh when it changes. */
  shownProfileId: string | null;
  features: Features;
  stops: Stop[];
}

export const useLaunchStore = create<LaunchState>(() => ({
  stage: 'opening',
  people: null,
  shownProfileId: null,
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

async function startTogether(starts: readonly Start[]): Promise<boolean> {
  const outcomes = await Promise.allSettled(starts.map(async (start) => start()));
  for (const outcome of outcomes) {
    if (outcome.status === 'fulfilled') setState(({ stops }) => ({ stops: [outcome.value, ...stops] }));
    else logError('starting a feature', outcome.reason);
  }
  return outcomes.every(({ status }) => status === 'fulfilled');
}

async function startAll(): Promise<void> {
  const { beforeFirstScreen, afterFirstScreen = [] } = getState().features;
  const people = await readPeople().catch(logged('finding who is signed in'));
  if (!people) return setState({ stage: 'failed' });
  setState({ people });
  openProfile(profileInView(people).id);
  if (!(await startTogether(beforeFirstScreen))) return setState({ stage: 'failed' });
  setState({ stage: 'open', shownProfileId: currentProfileId() });
  for (const start of afterFirstScreen) await startTogether([start]);
  await eraseProfiles(people.erased).catch(logged('clearing up after an erase'));
}

/** Stops every feature, last first; changes what is stored or whose it is; and starts them all again, come what may. */
export function restartFeatures<T>(change?: () => T): Promise<Awaited<T> | undefined> {
  return inTurn(async (): Promise<Awaited<T> | undefined> => {
    closeProfile();
    await inOrder(...getState().stops)();
    setState({ stops: [] });
    try {
      return await change?.();
    } finally {
      await startAll();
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
