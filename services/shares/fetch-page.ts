export const MAX_PAGE_BYTES = 3_000_000;
const TIMEOUT_MS = 15_000;

export type PageProblem = 'unreachable' | 'refused' | 'not-a-page' | 'too-large';
type PageResult = { html: string } | { problem: PageProblem };

async function download(link: string, signal: AbortSignal): Promise<PageResult> {
  const response = await fetch(link, { signal, credentials: 'omit', headers: { Accept: 'text/html' } });
  if (!response.ok || !response.body) return { problem: 'refused' };
  if (!response.headers.get('Content-Type')?.includes('html')) return { problem: 'not-a-page' };

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let html = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    if (bytes > MAX_PAGE_BYTES) return { problem: 'too-large' };
    html += decoder.decode(chunk.value, { stream: true });
  }
  return { html };
}

/** Fetched by this device, with no cookies. Nothing in the page is run or loaded. */
export async function fetchPage(link: string, cancelled: AbortSignal): Promise<PageResult> {
  const request = new AbortController();
  const hangUp = (): void => request.abort();
  const timeout = setTimeout(hangUp, TIMEOUT_MS);
  cancelled.addEventListener('abort', hangUp);
  try {
    return await download(link, request.signal);
  } catch {
    return { problem: 'unreachable' };
  } finally {
    clearTimeout(timeout);
    hangUp();
  }
}
