// The entry of an isolate's process, and of the threads that it starts.
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import type { SourceFailure } from '@/core/cloud/parse';
import { Unreadable } from '../shared/unreadable';

const WATCH_EVERY_MS = 10;

type Role = { maxMegabytes: number } | 'reads-lines';

const startThread = (role: Role): Worker => new Worker(__filename, { workerData: role });

/** On a thread of its own, since a decoder can hold the main one for as long as it likes. */
function watch(maxMegabytes: number): void {
  const parent = process.ppid;
  setInterval(() => {
    const isOrphan = process.ppid !== parent;
    if (isOrphan || process.memoryUsage.rss() > maxMegabytes * 1e6) process.kill(process.pid, 'SIGKILL');
  }, WATCH_EVERY_MS);
}

function createJobs() {
  let ocr: ReturnType<typeof import('../photo/read-photo').startOcr> | undefined;
  const loadOcr = (): NonNullable<typeof ocr> =>
    (ocr ??= import('../photo/read-photo').then(({ startOcr }) => startOcr(startThread('reads-lines'))));
  return {
    warm: async () => void (await loadOcr()),
    readPhoto: async (bytes: Uint8Array) => (await loadOcr())(bytes),
    surveyPdf: async (bytes: Uint8Array) => (await import('../pdf/survey')).surveyPdf(bytes),
    drawPdf: async (bytes: Uint8Array, sheets: number[], purpose: 'view' | 'ocr') =>
      (await import('../pdf/draw')).drawPdf(bytes, sheets, purpose),
  };
}

export type Jobs = ReturnType<typeof createJobs>;
export type Job = { name: keyof Jobs; input: unknown[] };
export type Reply = { value: unknown } | { refusal: SourceFailure } | { error: unknown };

function serveJobs(): void {
  const jobs = createJobs() as Record<keyof Jobs, (...input: unknown[]) => Promise<unknown>>;
  const answer = (reply: Reply): unknown => process.send?.(reply);
  const watching = new Promise((done) => startThread({ maxMegabytes: Number(process.argv[2]) }).on('online', done));
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.on('message', ({ name, input }: Job) =>
    watching
      .then(() => jobs[name](...input))
      .then(
        (value) => answer({ value }),
        (error: unknown) => answer(error instanceof Unreadable ? { refusal: error.reason } : { error }),
      )
      // An idle process would keep the file's pixels, and the next file would start with less room.
      .then(() => globalThis.gc?.()),
  );
}

const role = workerData as Role;
if (isMainThread) serveJobs();
else if (role === 'reads-lines') void import('../photo/ocr/share-lines').then(({ helpToRead }) => helpToRead());
else watch(role.maxMegabytes);
