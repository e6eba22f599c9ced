import { Platform } from 'react-native';
import { logError } from '../log';

export const MAX_PAGE_BYTES = 3_000_000;
const TIMEOUT_MS = 15_000;

export type PageProblem = 'unreachable' | 'refused' | 'not-a-page' | 'too-large';
type PageResult = { bytes: Uint8Array; charset?: string } | { problem: PageProblem };

/** iOS and Android refuse an app plain HTTP. */
const allowed = (link: string): string => (Platform.OS === 'web' ? link : link.replace(/^http:/i, 'https:'));

async function download(link: string, signal: AbortSignal): Promise<PageResult> {
  const response = await fetch(allowed(link), { signal, credentials: 'omit', headers: { Accept: 'text/html' } });
  if (!response.ok || !response.body) return { problem: 'refused' };
  const type = response.headers.get('Content-Type');
  if (!type?.includes('html')) return { problem: 'not-a-page' };

  const reader = response.body.getReader();
  const bytes = new Uint8Array(MAX_PAGE_BYTES);
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (length + chunk.value.length > MAX_PAGE_BYTES) return { problem: 'too-large' };
    bytes.set(chunk.value, length);
    length += chunk.value.length;
  }
  return { bytes: bytes.subarray(0, length), charset: /charset="?([\w-]+)/i.exec(type)?.[1] };
}

/** Fetched by this device, with no cookies. Nothing in the page is run or loaded. */
export async function fetchPage(link: string, cancelled: AbortSignal): Promise<PageResult> {
  const request = new AbortController();
  const hangUp = (): void => request.abort();
  const timeout = setTimeout(hangUp, TIMEOUT_MS);
  cancelled.addEventListener('abort', hangUp);
  try {
    return await download(link, request.signal);
  } catch (error) {
    logError('fetching a page', error);
    return { problem: 'unreachable' };
  } finally {
    clearTimeout(timeout);
    hangUp();
  }
}
