import {
  CALL_TIMEOUT_MS,
  type CloudFailure,
  type CloudResult,
  COMMON_FAILURES,
  type Endpoint,
} from '@/core/cloud/endpoint';
import { withCloud } from './connection';
import type { Upload } from './upload';

/** As long as the server waits for a request. Until then, an upload may go on while it makes headway. */
const UPLOAD_LIMIT_MS = 300_000;

/** A reason that this version of the app has no words for becomes a server error. */
export function knownFailure<Reason extends string = never>(
  failure: CloudFailure<string>,
  ownReasons: readonly Reason[] = [],
): CloudFailure<Reason> {
  const reason = [...ownReasons, ...COMMON_FAILURES].find((known) => known === failure.reason);
  return { ...failure, reason: reason ?? 'server-error' };
}

/** Calls a Cloud Function and validates its reply. `wait` is a time limit, or an upload to follow. It never rejects. */
export async function callFunction<Request, Response, Reason extends string>(
  { name, access, response, failures }: Endpoint<Request, Response, Reason>,
  request: NoInfer<Request>,
  wait: number | Upload = CALL_TIMEOUT_MS,
): Promise<CloudResult<Response, Reason>> {
  const result = await (typeof wait === 'number'
    ? withCloud((cloud) => cloud.call(name, access, request, wait), wait)
    : withCloud((cloud) => cloud.upload(name, access, request, wait), UPLOAD_LIMIT_MS).then((sent) =>
        sent.ok ? sent.value : sent,
      ));
  if (!result.ok) return knownFailure(result, failures);
  const reply = response.safeParse(result.value);
  return reply.success ? { ok: true, value: reply.data } : { ok: false, reason: 'server-error' };
}
