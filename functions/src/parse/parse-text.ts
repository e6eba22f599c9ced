import { once } from 'node:events';
import { CALL_TIMEOUT_MS } from '@/core/cloud/endpoint';
import { cancelParseEndpoint, type ParseFailure, parseTextEndpoint, sizeFailure } from '@/core/cloud/parse';
import { readingSchema } from '@/core/model/reading';
import { enforceLimit, type RateLimit } from '../shared/rate-limit';
import { Refusal } from '../shared/refusal';
import { type Call, serve } from '../shared/serve';
import { LANGUAGE_MODEL } from './language-model';
import { cancelAttempt, spendRun } from './ledger';

/** Leaves time for the reply to arrive, so a run is not counted after the app has stopped waiting. */
const DEADLINE_MS = CALL_TIMEOUT_MS - 1500;

const PER_ACCOUNT: RateLimit = { name: 'parses-per-account', max: 120, windowMin: 60 };
const PER_GUEST: RateLimit = { name: 'parses-per-guest', max: 40, windowMin: 60 };
/** Anyone can make new guests, so those on one network share a limit too. */
const GUESTS_PER_NETWORK: RateLimit = { name: 'guest-parses-per-network', max: 120, windowMin: 60 };
const CANCELLATIONS: RateLimit = { ...PER_ACCOUNT, name: 'cancellations' };

function limitCalls({ caller, network }: Call): Promise<unknown> {
  if (caller.kind === 'account') return enforceLimit(PER_ACCOUNT, caller.uid);
  return Promise.all([enforceLimit(PER_GUEST, caller.uid), enforceLimit(GUESTS_PER_NETWORK, network)]);
}

async function before<T>(deadline: AbortSignal, work: Promise<T>): Promise<T> {
  await Promise.race([work.catch(() => undefined), deadline.aborted || once(deadline, 'abort')]);
  if (deadline.aborted) throw new Refusal('timeout');
  return work;
}

/** Reads text, a photo or a PDF in memory. None of it is stored or logged. */
export const parseText = serve(
  parseTextEndpoint,
  { cpu: 2, memory: '2GiB', concurrency: 2, timeoutSeconds: 30, secrets: [LANGUAGE_MODEL] },
  async (request, call) => {
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    const { consent, source, context } = request;
    const failure = consent ? sizeFailure(source) : 'no-consent';
    if (failure) throw new Refusal<ParseFailure>(failure);
    // Every function starts from one bundle, and only this one should pay for loading the readers.
    const [, { readSource, readTextLayer }] = await Promise.all([limitCalls(call), import('./readers')]);

    const textLayer =
      source.kind === 'pdf' && (await before(deadline, readTextLayer(source.base64, context, deadline)));
    if (textLayer) return { ...textLayer, entitlement: null };
    if (source.kind !== 'text' && call.caller.kind !== 'account') throw new Refusal('sign-in-needed');

    return spendRun(call.caller.uid, request, async () => {
      const { reading, ...page } = await before(deadline, readSource(source, context, deadline));
      if (!readingSchema.safeParse(reading).success) throw new Error('A reader gave items outside the schema.');
      if (reading.items.length === 0) throw new Refusal<ParseFailure>('nothing-found');
      return { ...page, reading };
    });
  },
);

export const cancelParse = serve(cancelParseEndpoint, {}, async ({ attemptId }, { caller }) => {
  if (!caller) return null;
  await enforceLimit(CANCELLATIONS, caller.uid);
  await cancelAttempt(caller.uid, attemptId);
  return null;
});
