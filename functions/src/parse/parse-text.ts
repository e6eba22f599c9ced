import { once } from 'node:events';
import * as z from 'zod/mini';
import { CALL_TIMEOUT_MS } from '@/core/cloud/endpoint';
import {
  cancelParseEndpoint,
  type CloudReading,
  type ParseFailure,
  type ParseRequest,
  type ParseResponse,
  parseTextEndpoint,
  sizeFailure,
  warmParserEndpoint,
} from '@/core/cloud/parse';
import { readingSchema } from '@/core/model/reading';
import { FileReader } from '../files/file-reader';
import { enforceLimit, type RateLimit } from '../shared/rate-limit';
import { Refusal } from '../shared/refusal';
import { type Call, serve } from '../shared/serve';
import { Unreadable } from '../shared/unreadable';
import { LANGUAGE_MODEL, operatorsModel } from './language-model';
import { cancelAttempt, spendRun } from './ledger';

/** Leaves time for the reply to arrive, so a run is not counted after the app has stopped waiting. */
const DEADLINE_MS = CALL_TIMEOUT_MS - 1500;

const PER_ACCOUNT: RateLimit = { name: 'parses-per-account', max: 120, windowMin: 60 };
const PER_GUEST: RateLimit = { name: 'parses-per-guest', max: 40, windowMin: 60 };
/** Anyone can make new guests, so those on one network share a limit too. */
const GUESTS_PER_NETWORK: RateLimit = { name: 'guest-parses-per-network', max: 120, windowMin: 60 };
const CANCELLATIONS: RateLimit = { ...PER_ACCOUNT, name: 'cancellations' };
const WARMINGS: RateLimit = { ...PER_ACCOUNT, name: 'warmings' };

function limitCalls({ caller, network }: Call): Promise<unknown> {
  if (caller.kind === 'account') return enforceLimit(PER_ACCOUNT, caller.uid);
  return Promise.all([enforceLimit(PER_GUEST, caller.uid), enforceLimit(GUESTS_PER_NETWORK, network)]);
}

async function before<T>(deadline: AbortSignal, work: Promise<T>): Promise<T> {
  await Promise.race([Promise.allSettled([work]), deadline.aborted || once(deadline, 'abort')]);
  if (deadline.aborted) throw new Refusal('timeout');
  return work;
}

const files = new FileReader();

/** A reading with only maybes is worth showing, but not worth a run. */
class Unsure extends Error {
  constructor(readonly found: CloudReading) {
    super();
  }
}

function checked(found: CloudReading): CloudReading {
  if (!readingSchema.safeParse(found.reading).success) throw new Error('A reader gave items outside the schema.');
  const { items, changes, questions, maybes } = found.reading;
  if (items.length + changes.length + questions.length > 0) return found;
  throw maybes.length > 0 && found.lines.length > 0 ? new Unsure(found) : new Unreadable('nothing-found');
}

async function parse(request: ParseRequest, call: Call, deadline: AbortSignal): Promise<ParseResponse> {
  const { consent, source, context } = request;
  const tools = { files, model: operatorsModel, context, signal: deadline, until: Date.now() + DEADLINE_MS };
  const failure = consent ? sizeFailure(source) : 'no-consent';
  if (failure) throw new Refusal<ParseFailure>(failure);
  // Every function starts from one bundle, and only this one should pay for loading the reader.
  const [, { openSource }] = await Promise.all([limitCalls(call), import('./readers')]);

  const { isFree, read } = await before(deadline, openSource(source, tools));
  if (isFree) return { ...(await before(deadline, read())), entitlement: null };
  if (source.kind !== 'text' && call.caller.kind !== 'account') throw new Refusal('sign-in-needed');
  return spendRun(call.caller, request, () => before(deadline, read()).then(checked));
}

async function warm({ caller }: Call, deadline: AbortSignal): Promise<null> {
  if (caller.kind !== 'account') throw new Refusal('sign-in-needed');
  await Promise.all([enforceLimit(WARMINGS, caller.uid), files.warm(deadline), import('./readers')]);
  return null;
}

/** Reads text, a photo or a PDF in memory. None of it is stored or logged, and a call has its instance to itself. */
export const parseText = serve(
  {
    ...parseTextEndpoint,
    request: z.union([parseTextEndpoint.request, warmParserEndpoint.request]),
    response: z.nullable(parseTextEndpoint.response),
  },
  // The platform's own time limit includes the upload.
  { cpu: 2, memory: '2GiB', concurrency: 1, maxInstances: 40, timeoutSeconds: 300, secrets: [LANGUAGE_MODEL] },
  async (request, call) => {
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    try {
      return await ('warm' in request ? warm(call, deadline) : parse(request, call, deadline));
    } catch (error) {
      if (error instanceof Unsure) return { ...error.found, entitlement: null };
      throw error instanceof Unreadable ? new Refusal<ParseFailure>(error.reason) : error;
    }
  },
);

export const cancelParse = serve(cancelParseEndpoint, {}, async ({ attemptId }, { caller }) => {
  if (!caller) return null;
  await enforceLimit(CANCELLATIONS, caller.uid);
  return (await cancelAttempt(caller.uid, attemptId)) ? 'counted' : null;
});
