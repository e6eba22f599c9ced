import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { readPage } from '../../core/reading/read-text';

// The OCR runtime and pdfjs cannot load inside Jest's sandbox, so this file runs itself as a process to call them.

export interface Job {
  reader: 'readPhoto' | 'readPdfText' | 'readScannedPdf';
  bytes: Buffer;
  abortAfterMs?: number;
}

/** A Thursday. */
export const CONTEXT = { now: Date.parse('2027-01-07T10:00Z'), zone: 'Europe/London', locale: 'en-GB' };

/** Each job's result by its name, and all that the process printed besides. */
export async function runReaders(jobs: Record<string, Job>, env = {}) {
  const running = promisify(execFile)(process.execPath, ['--import', 'tsx', __filename], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...env },
  });
  const sent = Object.entries(jobs).map(([name, job]) => ({ ...job, name, bytes: job.bytes.toString('base64') }));
  running.child.stdin?.end(JSON.stringify(sent));
  const { stdout, stderr } = await running;
  const lines = stdout.trimEnd().split('\n');
  return { results: JSON.parse(lines.pop() ?? ''), logged: lines.join('\n') + stderr };
}

async function answerJobs() {
  const readers = {
    ...require('../../functions/src/photo/read-photo'),
    ...require('../../functions/src/pdf/read-pdf'),
  };
  const results = {};
  for (const { name, reader, bytes, abortAfterMs } of await json(process.stdin)) {
    const signal = abortAfterMs === undefined ? undefined : AbortSignal.timeout(abortAfterMs);
    results[name] = await readers[reader](Buffer.from(bytes, 'base64'), signal).then(
      (page) => page && { ...page, ...readPage(page, CONTEXT) },
      (error) => error.reason ?? error.name,
    );
  }
  console.log(JSON.stringify(results));
}

if (require.main === module) void answerJobs();

/** An item as "2027-01-12 09:30 Museum trip". */
export const slotsOf = ({ reading }) =>
  reading.items.map(({ date, start, durationMin, title }) =>
    [date, start, durationMin && `+${durationMin}`, title].filter(Boolean).join(' '),
  );
