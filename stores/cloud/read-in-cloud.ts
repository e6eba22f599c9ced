import type { CloudFailure, CloudResult } from '@/core/cloud/endpoint';
import {
  type CloudReading,
  type CloudSource,
  type ParseFailure,
  parseTextEndpoint,
  sizeFailure,
} from '@/core/cloud/parse';
import { trialSchema } from '@/core/cloud/quota';
import { callFunction } from '@/services/cloud/call-function';
import { isCloudSetUp } from '@/services/cloud/settings';
import { newId } from '@/services/ids';
import { readingContext } from '../clock-store';
import { currentAccount } from './account-store';
import { askConsent } from './consent';
import { acceptEntitlement, currentEntitlement, refreshEntitlement } from './entitlement-store';
import { giveUp, noteAnswered, noteSent } from './unanswered-attempts';
import { showUpgradePrompt } from './upgrade-prompt-store';

export type CloudReadResult = CloudResult<CloudReading, ParseFailure>;

export interface CloudReadOptions {
  /** Named in the consent question. */
  fileName?: string;
  /** Aborting resolves at once as `cancelled`, and the run is not counted. */
  signal?: AbortSignal;
  /** Called once there is consent, as the upload starts. */
  onSend?: () => void;
}

const UNANSWERED = ['cancelled', 'timeout', 'offline'];

/** Kept until a reading arrives. The server counts one run for each id and source, so a retry never costs a second. */
let requestId: string | undefined;

function failureBeforeSending(source: CloudSource): CloudFailure<ParseFailure>['reason'] | null {
  if (!isCloudSetUp()) return 'not-set-up';
  return sizeFailure(source) ?? (source.kind === 'photo' && !currentAccount() ? 'sign-in-needed' : null);
}

async function send(source: CloudSource, signal?: AbortSignal): Promise<CloudReadResult> {
  requestId ??= newId();
  const attemptId = newId();
  const deviceTrial = trialSchema.parse(currentEntitlement());
  noteSent(attemptId);
  const result = await Promise.race([
    callFunction(parseTextEndpoint, {
      requestId,
      attemptId,
      consent: true,
      source,
      context: readingContext(),
      deviceTrial,
    }),
    new Promise<CloudFailure<ParseFailure>>((resolve) =>
      signal?.addEventListener('abort', () => resolve({ ok: false, reason: 'cancelled' })),
    ),
  ]);

  if (!result.ok && UNANSWERED.includes(result.reason)) {
    void giveUp(attemptId);
    return result;
  }
  noteAnswered(attemptId);
  if (result.ok) {
    requestId = undefined;
    const { entitlement, ...value } = result.value;
    if (entitlement) acceptEntitlement(entitlement);
    return { ok: true, value };
  }
  if (result.reason === 'quota-spent') await refreshEntitlement().then(showUpgradePrompt);
  else void refreshEntitlement();
  return result;
}

/**
 * The one way that text or a file leaves the device to be read. It asks for consent, keeps the runs left up to date,
 * and opens the upgrade prompt when they are spent. `describeParseFailure` has words for every failure.
 */
export async function readInCloud(
  source: CloudSource,
  { fileName, signal, onSend }: CloudReadOptions = {},
): Promise<CloudReadResult> {
  const reason = failureBeforeSending(source);
  if (reason) return { ok: false, reason };
  if (!(await askConsent(source.kind, fileName))) return { ok: false, reason: 'no-consent' };
  if (signal?.aborted) return { ok: false, reason: 'cancelled' };
  onSend?.();
  return send(source, signal);
}
