import { createStore } from 'zustand';
import type { Page } from '@/core/model/page';
import type { ReadingContext, ReadingResult } from '@/core/model/reading';
import type { Reply } from './worker';

const { getState, setState } = createStore<{ worker?: Worker }>(() => ({}));

function startWorker(): Worker {
  const worker = new Worker(new URL('./worker', window.location.href));
  // One that couldn't be fetched is fetched again by the next reading.
  worker.addEventListener('error', () => setState({ worker: undefined }));
  setState({ worker });
  return worker;
}

/** A browser reads on another thread, so that typing never waits for it. */
export function runReader(page: Page, context: ReadingContext): Promise<ReadingResult> {
  const { port1, port2 } = new MessageChannel();
  const waiting = new AbortController();
  return new Promise<ReadingResult>((resolve, reject) => {
    const { worker = startWorker() } = getState();
    worker.addEventListener('error', () => reject(new Error('The reader did not load.')), { signal: waiting.signal });
    port1.onmessage = ({ data }: MessageEvent<Reply>) => ('result' in data ? resolve(data.result) : reject(data.error));
    worker.postMessage([page, context], [port2]);
  }).finally(() => {
    waiting.abort();
    port1.close();
  });
}
