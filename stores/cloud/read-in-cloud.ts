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
import { untilSwitch } from '@/services/storage/profile';
import { readingContext } from '../clock-store';
import { currentAccount } from './account-store';
import { askConsent } from './consent';
import { acceptEntitlement, currentEntitlement, refreshEntitlement } from './entitlement-store';
import { beginAttempt, giveUp, noteAnswered, noteRead } from './unanswered-attempts';
import { showUpgradePrompt } from './upgrade-prompt-store';

/** `attemptId` is there when no reply came, so that only `useLostRunsStore` can tell whether a run was used. */
type CloudReadResult = CloudResult<CloudReading, ParseFailure> & { attemptId?: string };

interface CloudReadOptions {
  /** Named in the consent question. */
  fileName?: string;
  /** Aborting resolves at once as `cancelled`, and the run is not counted. */
  signal?: AbortSignal;
  /** Called once there is consent, and again as more of a file has gone, with its share from 0 to 1. */
  onSend?: (sent: number) => void;
}

/** A server error may be a gateway's, over a reply that was on its way. */
const UNANSWERED = ['cancelled', 'timeout', 'offline', 'server-error'];
const CANCELLED = { ok: false, reason: 'cancelled' } as const;

function failureBeforeSending(source: CloudSource): CloudFailure<ParseFailure>['reason'] | null {
  if (!isCloudSetUp()) return 'not-set-up';
  return sizeFailure(source) ?? (source.kind === 'photo' && !currentAccount() ? 'sign-in-needed' : null);
}

async function send(source: CloudSource, { signal, onSend }: CloudReadOptions): Promise<CloudReadResult> {
  const switched = untilSwitch();
  const { requestId, attemptId } = await beginAttempt(source);
  if (switched.aborted || signal?.aborted) return CANCELLED;
  const deviceTrial = trialSchema.parse(currentAccount() ? {} : currentEntitlement());
  const upload = source.kind === 'text' ? undefined : { signal, onProgress: (sent: number) => onSend?.(sent) };
  const result = await Promise.race([
    callFunction(
      parseTextEndpoint,
      {
        requestId,
        attemptId,
        consent: true,
        source,
        context: readingContext(),
        deviceTrial,
      },
      upload,
    ),
    new Promise<CloudFailure<ParseFailure>>((resolve) => signal?.addEventListener('abort', () => resolve(CANCELLED))),
  ]);

  if (switched.aborted) return CANCELLED;
  if (!result.ok && UNANSWERED.includes(result.reason)) {
    void giveUp(attemptId);
    return { ...result, attemptId };
  }
  noteAnswered(attemptId);
  if (result.ok) {
    noteRead(requestId);
    const { entitlement, ...value } = result.value;
    if (entitlement) acceptEntitlement(entitlement);
    return { ok: true, value };
  }
  if (result.reason === 'quota-spent') await refreshEntitlement().then(showUpgradePrompt);
  else void refreshEntitlement();
  return switched.aborted ? CANCELLED : result;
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
  if (signal?.aborted) return CANCELLED;
  onSend?.(0);
  return send(source, { signal, onSend });
}
