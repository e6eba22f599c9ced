import { CALL_TIMEOUT_MS, type CloudResult } from '@/core/cloud/endpoint';
import { logError, logged } from '../log';
import { currentProfileId, untilSwitch } from '../storage/profile';
import { withRoom } from '../storage/room';
import type { Cloud } from './firebase';
import { type CloudSettings, cloudSettings } from './settings';

export type { Cloud };

type Work<Value> = (cloud: Cloud) => Promise<Value>;

/** Each profile has a Firebase session of its own, so no call can go out under another person's name. */
const clouds = new Map<string, Promise<Cloud>>();
/** By profile id, for a profile whose account is signed in. */
const lossListeners = new Map<string, () => void>();

/** Says that the person in view is signed in, until the returned function is called. */
export function expectSession(onLost: () => void): () => void {
  const profileId = currentProfileId();
  lossListeners.set(profileId, onLost);
  return () => lossListeners.delete(profileId);
}

/** Loads Firebase at first need. Rejects where the web build can't fetch the code. */
function loadCloud(settings: CloudSettings, profileId: string): Promise<Cloud> {
  const keeper = { hasAccount: lossListeners.has(profileId), onAccountLost: () => lossListeners.get(profileId)?.() };
  const cloud =
    clouds.get(profileId) ??
    import('./firebase')
      // Firebase takes storage that refuses its trial write for none at all, and would find no session.
      .then(({ connect }) => withRoom(() => connect(settings, profileId, keeper)))
      .catch((error: unknown) => {
        clouds.delete(profileId);
        throw error;
      });
  clouds.set(profileId, cloud);
  return cloud;
}

/** Runs work against a profile's session within a time limit. It never rejects: a failure comes back by name. */
export function withCloudOf<Value>(
  profileId: string,
  work: Work<Value>,
  timeoutMs: number = CALL_TIMEOUT_MS,
  stopped?: AbortSignal,
): Promise<CloudResult<Value, string>> {
  async function attempt(): Promise<CloudResult<Value, string>> {
    const settings = cloudSettings();
    if (!settings) return { ok: false, reason: 'not-set-up' };
    const cloud = !stopped?.aborted && (await loadCloud(settings, profileId).catch(logged('loading Firebase')));
    if (!cloud || stopped?.aborted) return { ok: false, reason: 'offline' };
    try {
      return { ok: true, value: await work(cloud) };
    } catch (error) {
      logError('calling the cloud', error);
      return cloud.failureOf(error);
    }
  }

  return new Promise((resolve) => {
    const end = (result: CloudResult<Value, string>): void => {
      clearTimeout(timer);
      stopped?.removeEventListener('abort', giveUp);
      resolve(result);
    };
    const giveUp = (): void => end({ ok: false, reason: 'timeout' });
    const timer = setTimeout(giveUp, timeoutMs);
    stopped?.addEventListener('abort', giveUp);
    void attempt().then(end);
  });
}

/** For the person in view. A change of account ends the wait at once, so that no reply reaches the next person. */
export function withCloud<Value>(work: Work<Value>, timeoutMs?: number): Promise<CloudResult<Value, string>> {
  return withCloudOf(currentProfileId(), work, timeoutMs, untilSwitch());
}
