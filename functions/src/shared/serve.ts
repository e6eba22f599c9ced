import './settings';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';
import type { Access, Endpoint } from '@/core/cloud/endpoint';
import { type Caller, identify, networkOf } from './caller';
import { Refusal } from './refusal';

export interface Call<Level extends Access = 'guest'> {
  caller: Level extends 'anyone' ? Caller | null : Caller;
  network: string | undefined;
  /** The token's uid where its user has been deleted, so that an interrupted deletion can be finished. */
  deletedUid: string | undefined;
}

/** A callable function whose caller and request are checked against its endpoint before `handle` runs. */
export function serve<Request, Response, Level extends Access>(
  endpoint: Endpoint<Request, Response, string> & { access: Level },
  options: CallableOptions,
  handle: (request: Request, call: Call<Level>) => Promise<NoInfer<Response>>,
): CallableFunction<unknown, Promise<Response>> {
  return onCall<unknown, Promise<Response>>(options, async ({ auth, data, rawRequest }) => {
    const identity = await identify(auth);
    const caller = typeof identity === 'string' ? null : identity;
    const admitted = { anyone: true, guest: caller !== null, account: caller?.kind === 'account' }[endpoint.access];
    if (!admitted) throw new Refusal(identity === 'deleted' ? 'account-deleted' : 'sign-in-needed');

    const request = endpoint.request.safeParse(data);
    if (!request.success) throw new Refusal('bad-request');
    const deletedUid = identity === 'deleted' ? auth?.uid : undefined;
    return handle(request.data, { caller, network: networkOf(rawRequest), deletedUid } as Call<Level>);
  });
}
