import { CALL_TIMEOUT_MS, type CloudResult } from '@/core/cloud/endpoint';
import type { AccountKeeper, Cloud } from './firebase';
import { cloudSettings, isCloudSetUp } from './settings';

export type { Cloud };

let keeper: AccountKeeper | undefined;
let loading: Promise<Cloud> | undefined;

export function setAccountKeeper(accountKeeper: AccountKeeper): void {
  keeper = accountKeeper;
}

/** Loads Firebase at first need. Rejects where the cloud isn't set up, or the web build can't fetch the code. */
async function loadCloud(): Promise<Cloud> {
  const settings = cloudSettings();
  if (!settings) throw new Error('This build has no Firebase settings.');
  loading ??= import('./firebase').then(
    ({ connect }) => connect(settings, keeper),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}

async function attempt<Value>(work: (cloud: Cloud) => Promise<Value>): Promise<CloudResult<Value, string>> {
  if (!isCloudSetUp()) return { ok: false, reason: 'not-set-up' };
  const cloud = await loadCloud().catch(() => null);
  if (!cloud) return { ok: false, reason: 'offline' };
  return work(cloud).then((value) => ({ ok: true, value }), cloud.failureOf);
}

/** Runs work against Firebase within a time limit. It never rejects: a failure comes back by name. */
export function withCloud<Value>(
  work: (cloud: Cloud) => Promise<Value>,
  timeoutMs: number = CALL_TIMEOUT_MS,
): Promise<CloudResult<Value, string>> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ ok: false, reason: 'timeout' }), timeoutMs);
    attempt(work)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
