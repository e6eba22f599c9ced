import { CALL_TIMEOUT_MS, type CloudResult, refusalSchema } from '@/core/cloud/endpoint';

/** The system counts a byte as sent once it has queued it, and a slow link takes this long to empty that queue. */
const QUEUED_MS = 5000;

export interface Upload {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

function outcomeOf({ status, response }: XMLHttpRequest): CloudResult<unknown, string> {
  const body = response as { result?: unknown; error?: { details?: unknown } } | null;
  if (status === 200) return { ok: true, value: body?.result };
  const refusal = refusalSchema.safeParse(body?.error?.details).data;
  return { ok: false, reason: status === 401 ? 'sign-in-needed' : 'server-error', ...refusal };
}

/**
 * Calls a function by the callable protocol, since the SDK can neither follow an upload nor stop it. The time limit
 * starts again whenever more is sent, so it ends only a link that has stalled or a server that is slow.
 */
export function callWithUpload(
  url: string,
  token: string | undefined,
  data: unknown,
  { signal, onProgress }: Upload,
): Promise<CloudResult<unknown, string>> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const end = (result: CloudResult<unknown, string>): void => {
      clearTimeout(timer);
      resolve(result);
    };
    const hangUp = (): void => {
      request.abort();
      end({ ok: false, reason: 'timeout' });
    };
    const report = (share: number): void => {
      clearTimeout(timer);
      timer = setTimeout(hangUp, CALL_TIMEOUT_MS + (share > 0 ? QUEUED_MS : 0));
      onProgress(share);
    };
    if (signal?.aborted) return hangUp();
    signal?.addEventListener('abort', hangUp);
    request.upload.onprogress = ({ loaded, total }) => total > 0 && report(loaded / total);
    request.onload = () => end(outcomeOf(request));
    request.onerror = () => end({ ok: false, reason: 'offline' });
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('Content-Type', 'application/json');
    if (token) request.setRequestHeader('Authorization', `Bearer ${token}`);
    report(0);
    request.send(JSON.stringify({ data }));
  });
}
