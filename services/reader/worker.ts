import type { ReadingResult } from '@/core/model/reading';
import { readPage } from '@/core/reading/read-text';

export type Reply = { result: ReadingResult } | { error: unknown };

self.onmessage = ({ data, ports: [port] }: MessageEvent<Parameters<typeof readPage>>): void => {
  try {
    port?.postMessage({ result: readPage(...data) } satisfies Reply);
  } catch (error) {
    port?.postMessage({ error } satisfies Reply);
  }
};
